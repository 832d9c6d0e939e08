import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';

const CODE_BY_FIREBASE_CODE = {
    'permission-denied': ErrorCode.PERMISSION_DENIED,
    'not-found': ErrorCode.PERMISSION_DENIED,
    'invalid-argument': ErrorCode.INVALID_INPUT,
    unauthenticated: ErrorCode.SESSION_EXPIRED,
    // Firestore Lite and the callables report a failed fetch with these two codes.
    unknown: ErrorCode.NETWORK_UNREACHABLE,
    'functions/internal': ErrorCode.NETWORK_UNREACHABLE,
    'functions/deadline-exceeded': ErrorCode.NETWORK_UNREACHABLE,
    'functions/unauthenticated': ErrorCode.SESSION_EXPIRED,
    'auth/network-request-failed': ErrorCode.NETWORK_UNREACHABLE,
    'auth/timeout': ErrorCode.NETWORK_UNREACHABLE,
    'auth/user-disabled': ErrorCode.ACCOUNT_DISABLED,
    'auth/user-token-expired': ErrorCode.SESSION_EXPIRED,
    'auth/invalid-user-token': ErrorCode.SESSION_EXPIRED,
    'auth/invalid-refresh-token': ErrorCode.SESSION_EXPIRED,
};

/** Converts a Firebase error. Its message is omitted because it can quote the request's fields. */
export function convertFirebaseError(error, operationName) {
    if (error instanceof AppError) {
        return error;
    }
    const code =
        ErrorCode[error.details?.code] ??
        CODE_BY_FIREBASE_CODE[error.code] ??
        ErrorCode.SERVER_UNAVAILABLE;
    return new AppError(code, `${operationName} failed with "${error.code ?? error.name}"`, {
        details: error.details?.details,
    });
}
