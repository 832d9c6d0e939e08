// Classifies the failure of a request.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { canChangeStatus } from '@shiftwrench/functions/shared/statusTransitions';
import { canApplyClaim, isClaimItem, isItemDelivered } from './outbox';
import { isOnOtherSite } from './site';
import { getTaskConflictCode } from './task';

const SESSION_CODES = [ErrorCode.SESSION_EXPIRED, ErrorCode.ACCOUNT_DISABLED, ErrorCode.SIGNED_OUT];

const TRANSIENT_CODES = [
    ErrorCode.NETWORK_UNREACHABLE,
    ErrorCode.SERVER_UNAVAILABLE,
    ErrorCode.CMMS_UNAVAILABLE,
    ErrorCode.MEDIA_TRANSFER_FAILED,
    ErrorCode.TASK_LOCKED,
    ErrorCode.STORAGE_WRITE_FAILED,
];

const TASK_CONFLICT_CODES = [
    ErrorCode.TASK_ALREADY_TAKEN,
    ErrorCode.TASK_REASSIGNED,
    ErrorCode.TASK_DELETED,
    ErrorCode.TASK_ALREADY_UPLOADED,
    ErrorCode.WORK_ORDER_CLOSED,
    ErrorCode.ASSIGNMENT_CHANGED,
];

export function isSessionError(error) {
    return SESSION_CODES.includes(error.code);
}

/** Nothing can be sent until the network returns or the user signs in. It is no item's failure. */
export function isSendingPaused(error) {
    return isSessionError(error) || error.code === ErrorCode.CONNECTION_REQUIRED;
}

/** A refusal is definite: the request had no effect, and repeating it would not help. */
export function isRefusal(error) {
    return (
        error instanceof AppError &&
        !isSendingPaused(error) &&
        !TRANSIENT_CODES.includes(error.code)
    );
}

export function isTaskConflict(error) {
    return TASK_CONFLICT_CODES.includes(error.code);
}

/** Returns the part of an error that can be stored and later passed to getUserMessage. */
export function serializeError(error) {
    return error instanceof AppError
        ? { code: error.code, details: error.details }
        : { code: ErrorCode.SERVER_UNAVAILABLE, details: {} };
}

function getClaimDenialCode(item, task, userId) {
    const conflictCode = getTaskConflictCode(task, userId);
    if (conflictCode !== ErrorCode.TASK_REASSIGNED) {
        return conflictCode;
    }
    return canApplyClaim(item, task) ? ErrorCode.PERMISSION_DENIED : ErrorCode.TASK_ALREADY_TAKEN;
}

function getTaskDenialCode(item, task, userId) {
    const conflictCode = getTaskConflictCode(task, userId);
    if (conflictCode !== null) {
        return conflictCode;
    }
    if (task.assignmentVersion !== item.assignmentVersion) {
        return ErrorCode.ASSIGNMENT_CHANGED;
    }
    if (task.submissionId !== null) {
        return ErrorCode.TASK_LOCKED;
    }
    const { status = task.status } = item.payload;
    return status === task.status || canChangeStatus(task.status, status)
        ? ErrorCode.PERMISSION_DENIED
        : ErrorCode.INVALID_STATUS_TRANSITION;
}

/**
 * Returns the reason that the rules denied `item`, inferred from its `document` as the server has it
 * now (null if missing). Returns null when an earlier attempt had already succeeded.
 */
export function getDenialCode(item, document, { userId, deviceId, siteId }) {
    if (isItemDelivered(item, document, deviceId)) {
        return null;
    }
    if (isOnOtherSite(item.payload, siteId)) {
        return ErrorCode.REPORT_ON_OTHER_SITE;
    }
    if (isClaimItem(item)) {
        return getClaimDenialCode(item, document, userId);
    }
    if (item.entity === Collection.TASKS) {
        return getTaskDenialCode(item, document, userId);
    }
    if (document?.isSubmitted) {
        return ErrorCode.ENTRY_ALREADY_SUBMITTED;
    }
    return document?.submissionId ? ErrorCode.TASK_LOCKED : ErrorCode.PERMISSION_DENIED;
}
