import { v4 as generateUuid } from 'uuid';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { canMoveEntry } from '../domain/entries';
import { assertEntryCapacity } from '../domain/entryLimits';
import { isMediaItem, isReleaseItem, Operation, UNATTEMPTED_FIELDS } from '../domain/outbox';
import { deleteEntry, getEditableEntry, moveEntry } from '../store/changes/entryChanges';
import { acquireTask } from '../store/changes/taskChanges';
import { stopTaskTimer } from '../store/changes/timerChanges';
import { LocalTable } from '../store/initialState';
import { selectEntries } from '../store/selectors/entries';

/** The user's decisions under "Needs your attention". "Send anyway" is in UploadService. */
export class ConflictService {
    constructor({ store }) {
        this.store = store;
    }

    /** Moves the entries to a task that the user holds. They are never copied. */
    reapplyEntries(entryIds, taskId) {
        return this.store.runTransaction((transaction) => {
            const { state } = transaction;
            acquireTask(transaction, taskId);
            const targetEntries = [...selectEntries(state, taskId)];
            const entries = entryIds.map((entryId) => getEditableEntry(state, entryId));
            for (const entry of entries.filter((candidate) => candidate.taskId !== taskId)) {
                if (!canMoveEntry(entry)) {
                    const message = `Entry ${entry.id} of type ${entry.type} cannot change its task`;
                    throw new AppError(ErrorCode.ENTRY_NOT_MOVABLE, message);
                }
                assertEntryCapacity(targetEntries, entry.type);
                targetEntries.push(entry);
                moveEntry(transaction, entry, taskId);
            }
        });
    }

    discardEntries(entryIds) {
        return this.store.runTransaction((transaction) => {
            for (const entryId of entryIds) {
                deleteEntry(transaction, getEditableEntry(transaction.state, entryId));
            }
        });
    }

    retryItem(itemId) {
        return this.updateRefusedItem(itemId, (transaction, item) => {
            const retriedItem = { ...item, ...UNATTEMPTED_FIELDS };
            // The server gives a refused submission id the same answer forever.
            if (isReleaseItem(item)) {
                const request = { ...item.call.request, submissionId: generateUuid() };
                retriedItem.call = { ...item.call, request };
            }
            transaction.putRecord(LocalTable.OUTBOX, retriedItem);
        });
    }

    /** Entries on a task whose creation is discarded remain, and then need attention themselves. */
    discardItem(itemId) {
        return this.updateRefusedItem(itemId, (transaction, item) => {
            const { outbox, taskEntries } = transaction.state;
            if (isMediaItem(item) && item.op === Operation.CREATE) {
                // An entry without its file could never be uploaded.
                deleteEntry(transaction, taskEntries.get(item.entityId));
                return;
            }
            const discardedItems =
                item.op === Operation.UPDATE ? [item] : outbox.getGroup('entityId', item.entityId);
            discardedItems.forEach(({ id }) => transaction.removeRecord(LocalTable.OUTBOX, id));
            if (item.entity === Collection.TASKS && item.op === Operation.CREATE) {
                stopTaskTimer(transaction, item.entityId);
            }
        });
    }

    markNoticeSeen(taskId) {
        return this.store.runTransaction((transaction) => {
            const notice = transaction.state.notices.get(taskId);
            transaction.putRecord(LocalTable.NOTICES, { ...notice, isSeen: true });
        });
    }

    updateRefusedItem(itemId, buildChanges) {
        return this.store.runTransaction((transaction) => {
            const item = transaction.state.outbox.get(itemId);
            if (item?.isRefused) {
                buildChanges(transaction, item);
            }
        });
    }
}
