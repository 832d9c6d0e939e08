import { millisecondsInDay } from 'date-fns/constants';
import { uniq } from 'es-toolkit';
import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { REPORT_RETENTION_MS } from '../domain/problemReport';
import { LocalTable } from '../store/initialState';
import { selectEntries } from '../store/selectors/entries';
import { selectTask, selectTaskConflictCode } from '../store/selectors/tasks';

const RETENTION_MS = millisecondsInDay;
/** Keeps a transaction under the storage limit of 500 keys a call. The next sync continues. */
const MAX_REMOVALS_PER_TRANSACTION = 400;

function isTaskNeeded(state, taskId, now) {
    const isUnsubmittedOrRecent = (entry) =>
        entry.authorId === state.profile.id &&
        (!entry.isSubmitted || now - entry.createdAt < RETENTION_MS);
    return (
        selectTaskConflictCode(state, taskId) === null ||
        state.timer?.taskId === taskId ||
        state.notices.get(taskId) !== undefined ||
        selectEntries(state, taskId).some(isUnsubmittedOrRecent) ||
        [state.outbox, state.uploads, state.durationQuestions].some((table) =>
            table.hasGroup('taskId', taskId)
        )
    );
}

/** Includes the tasks whose creation is unsent, which have no snapshot. */
function listNeededTasks({ store, state, now }) {
    const taskIds = uniq([
        ...store.getStoredIds(Collection.TASKS),
        ...state.outbox.listGroupKeys('taskId'),
    ]);
    return taskIds
        .map((taskId) => selectTask(state, taskId))
        .filter((task) => task !== undefined && isTaskNeeded(state, task.id, now));
}

function isEntryNeeded({ state, now }, entry, neededTaskIds) {
    if (entry.type === EntryType.REPORT_PHOTO) {
        return now - entry.createdAt < REPORT_RETENTION_MS;
    }
    const isUnsubmittedWork =
        entry.authorId === state.profile.id && !entry.isSubmitted && !entry.isDeleted;
    return isUnsubmittedWork || neededTaskIds.has(entry.taskId);
}

/** Lists entries before tasks, so that a partial purge leaves no entry without its task. */
function findUnusedSnapshots(transaction) {
    const { store, state, now } = transaction;
    const neededTasks = listNeededTasks(transaction);
    const taskIds = new Set(neededTasks.map((task) => task.id));
    const workOrderIds = new Set(neededTasks.map((task) => task.workOrderId));
    const assetIds = new Set(neededTasks.map((task) => task.assetId));
    const isNeededByCollection = {
        [Collection.TASK_ENTRIES]: (entry) => isEntryNeeded(transaction, entry, taskIds),
        [Collection.TASKS]: (task) => taskIds.has(task.id),
        [Collection.WORK_ORDERS]: (workOrder) => workOrderIds.has(workOrder.id),
        [Collection.ASSETS]: (asset) => assetIds.has(asset.id),
        [Collection.PROBLEM_REPORTS]: (report) =>
            report.resolvedAt === null || now - report.resolvedAt < REPORT_RETENTION_MS,
    };
    return Object.entries(isNeededByCollection).flatMap(([collection, isNeeded]) =>
        [...store.getStoredIds(collection)]
            .filter((id) => !state.outbox.hasGroup('entityId', id))
            .filter((id) => !isNeeded(store.getSnapshot(collection, id)))
            .map((id) => ({ collection, id }))
    );
}

function removeUnusedSnapshots(transaction) {
    const snapshots = findUnusedSnapshots(transaction).slice(0, MAX_REMOVALS_PER_TRANSACTION);
    for (const { collection, id } of snapshots) {
        // A snapshot left in memory stops an older read that is still in flight from applying.
        transaction.removeFromStorage(collection, id);
    }
}

function isUploadExpired(upload, now) {
    return upload.receipt !== null && now - upload.resolvedAt >= RETENTION_MS;
}

function isNoticeExpired(notice, now) {
    return notice.isSeen && now - notice.createdAt >= RETENTION_MS;
}

/** Removes what the user no longer needs from their database. Unsent work is always needed. */
export class PurgeService {
    constructor({ store, draftService, mediaService }) {
        this.store = store;
        this.draftService = draftService;
        this.mediaService = mediaService;
    }

    async purgeRecords() {
        // First, because an obsolete draft's text becomes an entry, which keeps its task needed.
        await this.draftService.purgeDrafts();
        await this.removeExpiredRecords(LocalTable.UPLOADS, isUploadExpired);
        await this.removeExpiredRecords(LocalTable.NOTICES, isNoticeExpired);
        await this.store.runTransaction(removeUnusedSnapshots);
        await this.store.compactDatabase();
        await this.mediaService.removeUnusedFiles();
    }

    removeExpiredRecords(tableName, isExpired) {
        return this.store.runTransaction((transaction) =>
            transaction.state[tableName]
                .getAll()
                .filter((record) => isExpired(record, transaction.now))
                .slice(0, MAX_REMOVALS_PER_TRANSACTION)
                .forEach((record) => transaction.removeRecord(tableName, record.id))
        );
    }
}
