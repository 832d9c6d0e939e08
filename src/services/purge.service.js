import { millisecondsInDay } from 'date-fns/constants';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { REPORT_RETENTION_MS } from '../domain/problemReport';
import { LocalTable } from '../store/initialState';
import { selectEntries } from '../store/selectors/entries';
import { selectTask, selectTaskConflictCode } from '../store/selectors/tasks';

const RETENTION_MS = millisecondsInDay;
/** Keeps a purge under the storage limit of 500 keys a call. The next sync continues it. */
const MAX_REMOVALS_PER_PURGE = 400;

function isTaskNeeded(state, taskId, now) {
    const isEntryNeeded = (entry) =>
        entry.authorId === state.profile.id &&
        (!entry.isSubmitted || now - entry.createdAt < RETENTION_MS);
    return (
        selectTaskConflictCode(state, taskId) === null ||
        state.timer?.taskId === taskId ||
        state.notices.get(taskId) !== undefined ||
        selectEntries(state, taskId).some(isEntryNeeded) ||
        [state.outbox, state.uploads, state.durationQuestions].some(
            (table) => table.getGroup('taskId', taskId).length > 0
        )
    );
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
        await this.store.runTransaction((transaction) => this.removeExpiredRecords(transaction));
        await this.store.runTransaction((transaction) => this.removeUnusedSnapshots(transaction));
        await this.store.compactDatabase();
        await this.mediaService.removeUnusedFiles();
    }

    removeExpiredRecords(transaction) {
        const { state, now } = transaction;
        state.uploads
            .getAll()
            .filter((upload) => upload.receipt !== null && now - upload.resolvedAt >= RETENTION_MS)
            .forEach((upload) => transaction.removeRecord(LocalTable.UPLOADS, upload.id));
        state.notices
            .getAll()
            .filter((notice) => notice.isSeen && now - notice.createdAt >= RETENTION_MS)
            .forEach((notice) => transaction.removeRecord(LocalTable.NOTICES, notice.id));
    }

    removeUnusedSnapshots(transaction) {
        const snapshots = this.findUnusedSnapshots(transaction).slice(0, MAX_REMOVALS_PER_PURGE);
        for (const { collection, snapshot } of snapshots) {
            // A snapshot left in memory stops an older read that is still in flight from applying.
            transaction.removeFromStorage(collection, snapshot.id);
        }
    }

    /** Lists entries before tasks, so that a partial purge leaves no entry without its task. */
    findUnusedSnapshots({ state, now }) {
        const taskIds = [
            ...this.store.getStoredIds(Collection.TASKS),
            ...state.outbox.getAll().map((item) => item.taskId),
        ];
        const neededTasks = [...new Set(taskIds)]
            .filter((taskId) => selectTask(state, taskId) && isTaskNeeded(state, taskId, now))
            .map((taskId) => selectTask(state, taskId));
        const collectIds = (field) => new Set(neededTasks.map((task) => task[field]));
        const [neededTaskIds, workOrderIds, assetIds] = ['id', 'workOrderId', 'assetId'].map(
            collectIds
        );
        const isEntryNeeded = (entry) => {
            if (entry.taskId === null) {
                return now - entry.createdAt < REPORT_RETENTION_MS;
            }
            const isUnsentWork =
                entry.authorId === state.profile.id && !entry.isSubmitted && !entry.isDeleted;
            return isUnsentWork || neededTaskIds.has(entry.taskId);
        };
        const isNeededByCollection = {
            [Collection.TASK_ENTRIES]: isEntryNeeded,
            [Collection.TASKS]: (task) => neededTaskIds.has(task.id),
            [Collection.WORK_ORDERS]: (workOrder) => workOrderIds.has(workOrder.id),
            [Collection.ASSETS]: (asset) => assetIds.has(asset.id),
            [Collection.PROBLEM_REPORTS]: (report) =>
                report.resolvedAt === null || now - report.resolvedAt < REPORT_RETENTION_MS,
        };
        return Object.entries(isNeededByCollection).flatMap(([collection, isNeeded]) =>
            [...this.store.getStoredIds(collection)]
                .filter((id) => state.outbox.getGroup('entityId', id).length === 0)
                .map((id) => ({ collection, snapshot: this.store.getSnapshot(collection, id) }))
                .filter(({ snapshot }) => !isNeeded(snapshot))
        );
    }
}
