// Rules for snapshots: the device's copies of server documents.
import { Collection, ReportStatus, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { isTaskOpen } from './task';
import { isWorkOrderOpen } from './workOrder';

export const MICROS_PER_MILLISECOND = 1000;

/** Returns the number of the last write by `deviceId` that the snapshot contains. */
export function getSequenceNumber(snapshot, deviceId) {
    return snapshot?.sequenceNumberByDeviceId?.[deviceId] ?? 0;
}

function isFinal(snapshot) {
    return snapshot.isSubmitted === true || snapshot.status === TaskStatus.UPLOADED;
}

/**
 * An acknowledged write or a receipt changes the stored snapshot without a new `updatedAtMicros`.
 * A read that started before that change is therefore older, whatever its timestamp.
 */
export function isNewerSnapshot(incoming, stored, deviceId) {
    return (
        stored === undefined ||
        (incoming.updatedAtMicros > stored.updatedAtMicros &&
            getSequenceNumber(incoming, deviceId) >= getSequenceNumber(stored, deviceId) &&
            (isFinal(incoming) || !isFinal(stored)))
    );
}

/** Whether the site's catalog keeps the snapshot for offline use. */
export function isCatalogSnapshot(collection, snapshot) {
    switch (collection) {
        case Collection.TASKS:
            return isTaskOpen(snapshot);
        case Collection.WORK_ORDERS:
            return isWorkOrderOpen(snapshot);
        case Collection.PROBLEM_REPORTS:
            return !snapshot.isDeleted && snapshot.status === ReportStatus.OPEN;
        default:
            return !snapshot.isDeleted;
    }
}

/** Whether the snapshot is the user's own current work, which their database keeps. */
export function isOwnSnapshot(collection, snapshot, userId) {
    switch (collection) {
        case Collection.TASKS:
            return snapshot.assigneeId === userId && isTaskOpen(snapshot);
        case Collection.TASK_ENTRIES:
        case Collection.PROBLEM_REPORTS:
            return snapshot.authorId === userId;
        default:
            return false;
    }
}
