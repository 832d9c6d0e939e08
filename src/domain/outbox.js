import { compact } from 'es-toolkit';
import { Collection, FunctionName, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { getSequenceNumber } from './snapshots';

/**
 * @typedef {object} OutboxItem
 * @property {string} id
 * @property {number} sequenceNumber Orders the items, and makes a replayed write detectable.
 * @property {string} transport A Transport.
 * @property {string} entity The document's Collection.
 * @property {string} entityId
 * @property {string} op An Operation.
 * @property {object} payload The changed fields. For a function call, its expected effect.
 * @property {string|null} taskId The task that the change belongs to.
 * @property {string} [reportId] The problem report that a photo belongs to.
 * @property {number} [assignmentVersion] The version that a change to a task expects.
 * @property {{ functionName: string, request: object }} [call] For Transport.FUNCTION.
 * @property {number} createdAt
 * @property {number} attempts The count of failed attempts.
 * @property {number|null} lastAttemptAt
 * @property {{ code: string, details: object }|null} lastError
 * @property {boolean} isRefused The server refused it, and it waits for the user's decision.
 * @property {number} [refusalCount] A retry does not reset it, so that the server can distinguish
 *     the new attempt at a task's creation from a late duplicate of the refused one.
 */

export const Transport = Object.freeze({
    WRITE: 'write',
    CLAIM: 'claim',
    FUNCTION: 'function',
    MEDIA: 'media',
});

export const Operation = Object.freeze({ CREATE: 'create', UPDATE: 'update', DELETE: 'delete' });

export const UNATTEMPTED_FIELDS = Object.freeze({
    attempts: 0,
    lastAttemptAt: null,
    lastError: null,
    isRefused: false,
});

/** Firestore rules may make 20 get() calls for a batch, and each write makes one. */
export const MAX_BATCH_SIZE = 20;

export function isMediaItem(item) {
    return item.transport === Transport.MEDIA;
}

export function isFileUploadItem(item) {
    return isMediaItem(item) && item.op === Operation.CREATE;
}

export function isFileRemovalItem(item) {
    return isMediaItem(item) && item.op === Operation.DELETE;
}

function isDocumentCreationItem(item) {
    return !isMediaItem(item) && item.op === Operation.CREATE;
}

export function isClaimItem(item) {
    return item.transport === Transport.CLAIM;
}

export function isAssignmentItem(item) {
    return item.call?.functionName === FunctionName.ASSIGN_TASK;
}

export function isReleaseItem(item) {
    return item.call?.functionName === FunctionName.RELEASE_TASK;
}

export function isItemDelivered(item, snapshot, deviceId) {
    return getSequenceNumber(snapshot, deviceId) >= item.sequenceNumber;
}

/** After a dropped handover, the version that a claim expects can be a colleague's assignment. */
export function canApplyClaim(item, task) {
    return task.assigneeId === null && task.assignmentVersion === item.assignmentVersion;
}

function canApplyUpdate(item, record) {
    if (item.isRefused || record === undefined) {
        return false;
    }
    if (isClaimItem(item)) {
        return canApplyClaim(item, record);
    }
    return item.entity === Collection.TASKS
        ? record.status !== TaskStatus.UPLOADED &&
              record.assignmentVersion === item.assignmentVersion
        : !record.isSubmitted;
}

/**
 * Returns the record that the user sees: `snapshot` with its document's `items` applied. An update
 * that the server has refused, or is certain to refuse, has no effect. A refused creation stays
 * visible, since the item is the only copy of the record.
 */
export function applyOutboxItems(snapshot, items, deviceId) {
    let record = snapshot;
    for (const item of items) {
        if (isMediaItem(item) || isItemDelivered(item, snapshot, deviceId)) {
            continue;
        }
        if (item.op === Operation.CREATE) {
            record ??= { id: item.entityId, ...item.payload };
        } else if (canApplyUpdate(item, record)) {
            record = { ...record, ...item.payload };
        }
    }
    return record;
}

/**
 * Returns the items, oldest first, that are not refused and depend on no other item:
 * - Changes to one document go in order, and so do the transfers of one file.
 * - A file waits for its entry's creation, and everything on a task for the task's creation.
 * - A file's removal waits for its entry's deletion.
 * - A report waits for its photos' entries, so that a manager's conversion finds all of them.
 * - A report's conversion waits for the report and its photos, because it attaches them.
 * - A handover waits for all of the task's entries, because it submits them.
 */
export function findSendableItems(items) {
    const taskIdsWithUnsentEntries = new Set(
        items.filter((item) => item.entity === Collection.TASK_ENTRIES).map((item) => item.taskId)
    );
    const reportIdsWithUnsentPhotos = new Set(compact(items.map((item) => item.reportId)));
    const reportIdsWithUncreatedPhotos = new Set(
        items
            .filter((item) => isDocumentCreationItem(item) && !item.isRefused)
            .map((item) => item.reportId)
    );
    const uncreatedIds = new Set();
    const pendingDocumentIds = new Set();
    const pendingFileIds = new Set();
    const sendableItems = [];
    for (const item of items) {
        const pendingIds = isMediaItem(item) ? pendingFileIds : pendingDocumentIds;
        const isBlocked =
            pendingIds.has(item.entityId) ||
            uncreatedIds.has(item.entityId) ||
            uncreatedIds.has(item.taskId) ||
            uncreatedIds.has(item.payload.problemReportId) ||
            reportIdsWithUncreatedPhotos.has(item.entityId) ||
            reportIdsWithUnsentPhotos.has(item.payload.problemReportId) ||
            (item.op === Operation.DELETE && pendingDocumentIds.has(item.entityId)) ||
            (isReleaseItem(item) && taskIdsWithUnsentEntries.has(item.taskId));
        if (!isBlocked && !item.isRefused) {
            sendableItems.push(item);
        }
        pendingIds.add(item.entityId);
        if (isDocumentCreationItem(item)) {
            uncreatedIds.add(item.entityId);
        }
    }
    return sendableItems;
}

/** Returns the first of `sendableItems` and, if it is a write, the writes that follow it. */
export function takeNextBatch(sendableItems) {
    const candidates = sendableItems.slice(0, MAX_BATCH_SIZE);
    const endIndex = candidates.findIndex((item) => item.transport !== Transport.WRITE);
    return endIndex === -1 ? candidates : candidates.slice(0, Math.max(1, endIndex));
}
