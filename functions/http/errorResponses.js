import * as logger from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';
import { AppError, ErrorCode } from '../shared/errors.js';

const STATUS_BY_ERROR_CODE = {
    [ErrorCode.INVALID_CREDENTIALS]: 'unauthenticated',
    [ErrorCode.SESSION_EXPIRED]: 'unauthenticated',
    [ErrorCode.ACCOUNT_DISABLED]: 'permission-denied',
    [ErrorCode.MANAGER_ROLE_REQUIRED]: 'permission-denied',
    [ErrorCode.PERMISSION_DENIED]: 'permission-denied',
    [ErrorCode.INVALID_INPUT]: 'invalid-argument',
    [ErrorCode.LIMIT_EXCEEDED]: 'invalid-argument',
    [ErrorCode.ENTRY_NOT_FOUND]: 'not-found',
    [ErrorCode.MEDIA_FILE_MISSING]: 'not-found',
    [ErrorCode.TOO_MANY_ATTEMPTS]: 'resource-exhausted',
    [ErrorCode.TASK_LOCKED]: 'aborted',
    [ErrorCode.CMMS_UNAVAILABLE]: 'unavailable',
    [ErrorCode.SERVER_UNAVAILABLE]: 'unavailable',
};

/** HTTP statuses that the callable protocol has no equivalent for. */
const HTTP_STATUS_BY_ERROR_CODE = {
    [ErrorCode.LIMIT_EXCEEDED]: 413,
    [ErrorCode.MEDIA_TOO_LARGE]: 413,
    [ErrorCode.MEDIA_TYPE_UNSUPPORTED]: 415,
};

/**
 * Logs `error` and returns it as an AppError. A library's message can quote the request, so only
 * the type, code and stack frames of such an error are logged.
 */
export function reportError(error) {
    if (error instanceof AppError) {
        logger.warn(error.message, { code: error.code });
        return error;
    }
    const stackFrames = error.stack?.replace(error.message, '').match(/^ {4}at .+$/gm);
    logger.error('Unexpected error', { name: error.name, code: error.code, stackFrames });
    return new AppError(ErrorCode.SERVER_UNAVAILABLE, 'The function failed unexpectedly');
}

export function buildHttpsError({ code, message, details }) {
    const status = STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition';
    return new HttpsError(status, message, { code, details });
}

export function getHttpStatus(error) {
    return HTTP_STATUS_BY_ERROR_CODE[error.code] ?? buildHttpsError(error).httpErrorCode.status;
}
