// The user's wording for each ErrorCode. A function builds it from the error's details.
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import {
    MAX_MEDIA_BYTES,
    MAX_PART_QUANTITY,
    MAX_PHOTO_COUNT,
    MAX_SIGNATURE_COUNT,
} from '@shiftwrench/functions/shared/limits';
import { formatMinutes } from '../utils/durationFormat';
import {
    formatByteSize,
    formatCount,
    formatNumber,
    formatNumberInput,
} from '../utils/numberFormat';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Your saved work is safe. Try again.';

function appendCause(message, cause) {
    return cause ? `${message} ${getUserSentence(cause)}` : message;
}

const MESSAGE_BY_CODE = {
    [ErrorCode.INVALID_CREDENTIALS]: 'Invalid credentials',
    [ErrorCode.ACCOUNT_DISABLED]: 'Account disabled, contact your administrator',
    [ErrorCode.TOO_MANY_ATTEMPTS]: 'Too many attempts. Try again in a few minutes.',
    [ErrorCode.FIRST_SIGN_IN_OFFLINE]: 'No network — first sign-in needs a connection',
    [ErrorCode.SESSION_EXPIRED]: 'Your session has ended. Sign in again to send your work.',
    [ErrorCode.SIGNED_OUT]: 'You are signed out.',
    [ErrorCode.MANAGER_ROLE_REQUIRED]: 'Only a manager can do this.',

    [ErrorCode.NETWORK_UNREACHABLE]: 'The connection dropped.',
    [ErrorCode.CONNECTION_REQUIRED]: 'Needs a connection',
    [ErrorCode.SERVER_UNAVAILABLE]: 'The server has a problem right now.',
    [ErrorCode.CMMS_UNAVAILABLE]: 'The maintenance system is not answering right now.',
    [ErrorCode.CMMS_REFUSED]: ({ reason }) =>
        reason
            ? `The maintenance system refused it: ${reason}`
            : 'The maintenance system refused it.',
    [ErrorCode.PERMISSION_DENIED]: 'You are not allowed to make this change.',
    [ErrorCode.INVALID_INPUT]: 'Something is missing or not valid. Check it and try again.',
    [ErrorCode.LIMIT_EXCEEDED]: 'This is too much to send at once.',

    [ErrorCode.STORAGE_WRITE_FAILED]:
        'Could not save. Free some space on this device and try again.',
    [ErrorCode.STORAGE_UNREADABLE]:
        'The work saved on this device could not be read. Nothing was deleted.',
    [ErrorCode.STORAGE_VERSION_UNSUPPORTED]:
        'Your work was saved by a newer version of ShiftWrench. Update the app to open it.',

    [ErrorCode.TASK_ALREADY_TAKEN]: 'Task already taken',
    [ErrorCode.TASK_REASSIGNED]: 'This task is no longer assigned to you',
    [ErrorCode.TASK_DELETED]: 'This task was deleted',
    [ErrorCode.TASK_ON_OTHER_SITE]: 'This task is at your previous site',
    [ErrorCode.TASK_ALREADY_UPLOADED]: 'This task was already uploaded',
    [ErrorCode.WORK_ORDER_CLOSED]: 'This work order was closed',
    [ErrorCode.TASK_LOCKED]: 'This task is being uploaded and cannot be changed right now.',
    [ErrorCode.TASK_NOT_COMPLETED]: 'This task was reopened. Complete it to upload it.',
    [ErrorCode.TASK_ALREADY_COMPLETED]: 'This task is already completed',
    [ErrorCode.WORK_ORDER_NOT_FOUND]: 'This work order no longer exists.',
    [ErrorCode.ASSET_NOT_FOUND]: 'Asset not found',
    [ErrorCode.ASSIGNEE_UNAVAILABLE]: 'That person can no longer take tasks at this site',
    [ErrorCode.ASSIGNMENT_CHANGED]: 'This task changed hands before your change arrived',
    [ErrorCode.INVALID_STATUS_TRANSITION]:
        "The task's status has changed, so this is no longer possible.",
    [ErrorCode.REQUIRED_STEP_OPEN]: 'Finish the required checklist steps first.',

    [ErrorCode.TIME_CONFIRMATION_REQUIRED]: 'No time is logged on this task.',
    [ErrorCode.TIMER_DURATION_REQUIRED]: 'Confirm how long you worked on this task first.',
    [ErrorCode.DURATION_INVALID]: () => `Enter a time such as 90, 1:30 or ${formatNumber(1.5)}h.`,
    [ErrorCode.MINUTES_OUT_OF_RANGE]: 'Enter a time from 1 minute to 24 hours.',
    [ErrorCode.DAILY_MINUTES_EXCEEDED]: ({ remainingMinutes = 0 }) =>
        `A task can have at most 24 hours a day. That day has ${formatMinutes(remainingMinutes)} left.`,

    [ErrorCode.NUMBER_EMPTY]: 'Enter a number.',
    [ErrorCode.NUMBER_INVALID]: () =>
        `Use only digits and one decimal mark, such as ${formatNumber(12.5)}.`,
    [ErrorCode.NUMBER_AMBIGUOUS]: ({ groupedValue = 1250, decimalValue = 1.25 }) =>
        `That could be thousands or decimals. Write ${formatNumberInput(groupedValue)} or ${formatNumberInput(decimalValue)}.`,
    [ErrorCode.QUANTITY_NOT_POSITIVE]: 'The quantity must be more than 0.',
    [ErrorCode.QUANTITY_TOO_LARGE]: `The quantity can be at most ${MAX_PART_QUANTITY}.`,
    [ErrorCode.READING_OUT_OF_RANGE]: 'That number is too large for a reading.',
    [ErrorCode.TEXT_TOO_LONG]: ({ maximum }) =>
        maximum ? `Use at most ${formatNumber(maximum)} characters.` : 'The text is too long.',
    [ErrorCode.COMMENT_EMPTY]: 'Write a comment first.',
    [ErrorCode.DESCRIPTION_EMPTY]: 'Enter a description.',
    [ErrorCode.REASON_EMPTY]: 'Enter a reason.',
    [ErrorCode.ASSET_REQUIRED]: 'Choose an asset.',

    [ErrorCode.PHOTO_LIMIT_REACHED]: `The limit is ${MAX_PHOTO_COUNT} photos. Delete one to make room.`,
    [ErrorCode.SIGNATURE_LIMIT_REACHED]: `The limit is ${MAX_SIGNATURE_COUNT} signatures. Delete one to make room.`,
    [ErrorCode.SIGNER_NAME_EMPTY]: "Enter the signer's name.",
    [ErrorCode.SIGNATURE_EMPTY]: 'Draw the signature first.',
    [ErrorCode.IMAGE_UNREADABLE]: 'That image could not be read. Try another one.',
    [ErrorCode.CAMERA_FAILED]: 'The camera could not take the photo. Try again.',
    [ErrorCode.MEDIA_TOO_LARGE]: () =>
        `The file is larger than ${formatByteSize(MAX_MEDIA_BYTES)}.`,
    [ErrorCode.MEDIA_TYPE_UNSUPPORTED]: 'Only JPEG and PNG images can be sent.',
    [ErrorCode.MEDIA_FILE_MISSING]: 'The image could not be found.',
    [ErrorCode.MEDIA_TRANSFER_FAILED]: 'The transfer was interrupted.',

    [ErrorCode.ENTRY_NOT_FOUND]: 'This was already deleted.',
    [ErrorCode.ENTRY_ALREADY_SUBMITTED]: 'This was already uploaded and can no longer be changed.',
    [ErrorCode.ENTRY_NOT_MOVABLE]: 'A signature cannot move to another task.',
    [ErrorCode.CHANGES_NOT_SENT]: ({ cause }) => appendCause('Some changes did not send.', cause),
    [ErrorCode.MEDIA_NOT_SENT]: ({ unsentCount, fileCount, cause }) =>
        unsentCount <= fileCount
            ? appendCause(
                  `${formatNumber(unsentCount)} of ${formatCount(fileCount, 'image')} did not send.`,
                  cause
              )
            : appendCause('A photo or signature has not been sent yet.', cause),
    [ErrorCode.MANIFEST_MISMATCH]: 'This task just changed on another device. Try again.',

    [ErrorCode.REPORT_NOT_FOUND]: 'This report no longer exists.',
    [ErrorCode.REPORT_ALREADY_RESOLVED]: 'Another manager has already handled this report.',
    [ErrorCode.REPORT_ON_OTHER_SITE]:
        'This report is for your previous site. To send it, ask your administrator to move you back.',
};

/** `error` is an AppError, a stored `{ code, details }` or an unexpected error. */
export function getUserMessage(error) {
    const message = MESSAGE_BY_CODE[error.code] ?? UNEXPECTED_ERROR_MESSAGE;
    return typeof message === 'function' ? message(error.details ?? {}) : message;
}

/** The message with a final period, for use beside other sentences. */
export function getUserSentence(error) {
    const message = getUserMessage(error);
    return /[.!?]$/.test(message) ? message : `${message}.`;
}
