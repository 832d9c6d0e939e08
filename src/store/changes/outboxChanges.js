// Records the outcome of an attempt to deliver an outbox item.
import { takeWhile } from 'es-toolkit';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { isRefusal, isTaskConflict, serializeError } from '../../domain/failures';
import { isAssignmentItem, isClaimItem, isItemDelivered, Operation } from '../../domain/outbox';
import { LocalTable } from '../initialState';
import { addTaskNotice } from './taskChanges';

/** Moves a committed write from the outbox into its document's snapshot. */
export function acknowledgeWrite(transaction, item) {
    const deviceId = transaction.state.device.id;
    const emptySnapshot = { id: item.entityId, updatedAtMicros: 0 };
    const snapshot =
        transaction.getSnapshot(item.entity, item.entityId) ??
        (item.op === Operation.CREATE ? emptySnapshot : undefined);
    if (snapshot !== undefined && !isItemDelivered(item, snapshot, deviceId)) {
        transaction.putRecord(item.entity, {
            ...snapshot,
            ...item.payload,
            sequenceNumberByDeviceId: {
                ...snapshot.sequenceNumberByDeviceId,
                [deviceId]: item.sequenceNumber,
            },
        });
    }
    transaction.removeRecord(LocalTable.OUTBOX, item.id);
}

/** After a change of site, an entry on the previous site can be deleted only on the device. */
export function deleteEntryLocally(transaction, entryId) {
    transaction.markSnapshotMissing(Collection.TASK_ENTRIES, entryId);
    for (const item of transaction.state.outbox.getGroup('entityId', entryId)) {
        transaction.removeRecord(LocalTable.OUTBOX, item.id);
    }
}

/** Such a change holds no recorded work and can never succeed, so it only gets a notice. */
function isObsoleteTaskChange(item, error) {
    const isTaskUpdate = item.entity === Collection.TASKS && item.op === Operation.UPDATE;
    return isTaskUpdate && isRefusal(error) && (isTaskConflict(error) || isAssignmentItem(item));
}

/** Removes `item` and the changes to its task that built on it. A later claim stands alone. */
function dropTaskChanges(transaction, item, error) {
    const [, ...laterItems] = transaction.state.outbox.getGroup('entityId', item.entityId);
    const droppedItems = [item, ...takeWhile(laterItems, (laterItem) => !isClaimItem(laterItem))];
    for (const { id } of droppedItems) {
        transaction.removeRecord(LocalTable.OUTBOX, id);
    }
    // addLossNotices covers the other causes, in which the user loses the task.
    if (droppedItems.some(isAssignmentItem) || error.code === ErrorCode.ASSIGNMENT_CHANGED) {
        addTaskNotice(transaction, item.entityId, error.code);
    }
}

export function recordFailure(transaction, itemId, error) {
    const item = transaction.state.outbox.get(itemId);
    if (item === undefined) {
        return;
    }
    if (isObsoleteTaskChange(item, error)) {
        dropTaskChanges(transaction, item, error);
        return;
    }
    transaction.putRecord(LocalTable.OUTBOX, {
        ...item,
        attempts: item.attempts + 1,
        lastAttemptAt: transaction.now,
        lastError: serializeError(error),
        isRefused: isRefusal(error),
        ...(isRefusal(error) && { refusalCount: (item.refusalCount ?? 0) + 1 }),
    });
}
