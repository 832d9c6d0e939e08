// Limits that depend on a task's other entries. The limits of one entry are in its schema.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import {
    MAX_MINUTES_PER_TASK_DAY,
    MAX_PHOTO_COUNT,
    MAX_SIGNATURE_COUNT,
} from '@shiftwrench/functions/shared/limits';
import { filterEntriesByType, sumLoggedMinutes } from './entries';

const PHOTO_LIMIT = { maxCount: MAX_PHOTO_COUNT, code: ErrorCode.PHOTO_LIMIT_REACHED };

const COUNT_LIMIT_BY_ENTRY_TYPE = {
    [EntryType.PHOTO]: PHOTO_LIMIT,
    [EntryType.REPORT_PHOTO]: PHOTO_LIMIT,
    [EntryType.SIGNATURE]: {
        maxCount: MAX_SIGNATURE_COUNT,
        code: ErrorCode.SIGNATURE_LIMIT_REACHED,
    },
};

/** Throws if `entries` has no capacity for one more entry of `type`. */
export function assertEntryCapacity(entries, type) {
    const limit = COUNT_LIMIT_BY_ENTRY_TYPE[type];
    if (limit !== undefined && filterEntriesByType(entries, type).length >= limit.maxCount) {
        throw new AppError(limit.code, `The limit of ${limit.maxCount} ${type} entries is reached`);
    }
}

/** Throws if `minutes` would take the task's `otherEntries` over the limit for `workDate`. */
export function assertDailyMinutes(otherEntries, { minutes, workDate }) {
    const loggedMinutes = sumLoggedMinutes(
        otherEntries.filter((entry) => entry.workDate === workDate)
    );
    const remainingMinutes = Math.max(0, MAX_MINUTES_PER_TASK_DAY - loggedMinutes);
    if (minutes > remainingMinutes) {
        throw new AppError(
            ErrorCode.DAILY_MINUTES_EXCEEDED,
            `minutes is ${minutes}, but only ${remainingMinutes} remain on ${workDate}`,
            { details: { field: 'minutes', remainingMinutes } }
        );
    }
}
