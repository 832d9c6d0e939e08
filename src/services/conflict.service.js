import { chunk } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';
import { Collection, TimeSource } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { canMoveEntry } from '../domain/entries';
import { assertDailyMinutes, assertEntryCapacity } from '../domain/entryLimits';
import {
    isFileRemovalItem,
    isMediaItem,
    isReleaseItem,
    Operation,
    UNATTEMPTED_FIELDS,
} from '../domain/outbox';
import { canReapplyEntries } from '../domain/task';
import { deleteEntry, getEditableEntry, moveEntry } from '../store/changes/entryChanges';
import { acquireTask } from '../store/changes/taskChanges';
import { stopTaskTimer } from '../store/changes/timerChanges';
import { LocalTable } from '../store/initialState';
import { selectEntries } from '../store/selectors/entries';
import { selectRefusedItems } from '../store/selectors/sync';
import { selectTaskConflictCode } from '../store/selectors/tasks';

/** Keeps a transaction under the storage limit of 500 keys a call. */
const MAX_RECORDS_PER_TRANSACTION = 100;

function assertEntryMovable(state, entry, targetEntries) {
    const conflictCode = selectTaskConflictCode(state, entry.taskId);
    if (!canReapplyEntries(conflictCode)) {
        throw new AppError(
            conflictCode,
            `Entry ${entry.id} cannot move to site ${state.profile.siteId}`
        );
    }
    if (!canMoveEntry(entry)) {
        const message = `Entry ${entry.id} of type ${entry.type} cannot change its task`;
        throw new AppError(ErrorCode.ENTRY_NOT_MOVABLE, message);
    }
    assertEntryCapacity(targetEntries, entry.type);
    if (entry.source === TimeSource.MANUAL) {
        assertDailyMinutes(targetEntries, entry);
    }
}

/** Returns the refused `item` and the items of its document that cannot be sent without it. */
function findDiscardedItems(outbox, item) {
    if (isMediaItem(item) || item.op === Operation.UPDATE) {
        return [item];
    }
    const items = outbox.getGroup('entityId', item.entityId);
    return item.op === Operation.CREATE ? items : [item, ...items.filter(isFileRemovalItem)];
}

/** Entries on a discarded task remain, and then need attention themselves. */
function discardCreation(transaction, item) {
    const { state } = transaction;
    if (item.entity === Collection.TASKS) {
        stopTaskTimer(transaction, item.entityId);
    } else if (item.entity === Collection.PROBLEM_REPORTS) {
        selectEntries(state, item.entityId).forEach((photo) => deleteEntry(transaction, photo));
    } else if (isMediaItem(item)) {
        // An entry without its file could never be uploaded.
        const entry = state.taskEntries.get(item.entityId);
        if (entry !== undefined && !entry.isDeleted && !entry.isSubmitted) {
            deleteEntry(transaction, entry);
        }
    }
}

function markNoticeSeen(transaction, taskId) {
    const notice = transaction.state.notices.get(taskId);
    if (notice !== undefined && !notice.isSeen) {
        transaction.putRecord(LocalTable.NOTICES, { ...notice, isSeen: true });
    }
}

/** The user's decisions under "Needs your attention". "Send anyway" is in UploadService. */
export class ConflictService {
    constructor({ store }) {
        this.store = store;
    }

    /** Moves the entries to a task that the user holds or can claim. They are never copied. */
    reapplyEntries(entryIds, taskId) {
        return this.updateEntries(entryIds, (transaction, entries) => {
            acquireTask(transaction, taskId);
            const targetEntries = [...selectEntries(transaction.state, taskId)];
            for (const entry of entries.filter((candidate) => candidate.taskId !== taskId)) {
                assertEntryMovable(transaction.state, entry, targetEntries);
                targetEntries.push(entry);
                moveEntry(transaction, entry, taskId);
            }
        });
    }

    discardEntries(entryIds) {
        return this.updateEntries(entryIds, (transaction, entries) =>
            entries.forEach((entry) => deleteEntry(transaction, entry))
        );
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

    /** Call it after a sign-in, which can have moved the user back to the site of these reports. */
    async retryOtherSiteReports() {
        for (const { id, lastError } of selectRefusedItems(this.store.getState())) {
            if (lastError.code === ErrorCode.REPORT_ON_OTHER_SITE) {
                await this.retryItem(id);
            }
        }
    }

    discardItem(itemId) {
        return this.updateRefusedItem(itemId, (transaction, item) => {
            for (const { id } of findDiscardedItems(transaction.state.outbox, item)) {
                transaction.removeRecord(LocalTable.OUTBOX, id);
            }
            if (item.op === Operation.CREATE) {
                discardCreation(transaction, item);
            }
        });
    }

    async markNoticesSeen(taskIds) {
        for (const idBatch of chunk(taskIds, MAX_RECORDS_PER_TRANSACTION)) {
            await this.store.runTransaction((transaction) =>
                idBatch.forEach((taskId) => markNoticeSeen(transaction, taskId))
            );
        }
    }

    async updateEntries(entryIds, buildChanges) {
        for (const idBatch of chunk(entryIds, MAX_RECORDS_PER_TRANSACTION)) {
            await this.store.runTransaction((transaction) => {
                const entries = idBatch.map((id) => getEditableEntry(transaction.state, id));
                buildChanges(transaction, entries);
            });
        }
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
