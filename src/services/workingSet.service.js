import { chunk, difference, uniq } from 'es-toolkit';
import { Collection } from '@shiftwrench/functions/shared/constants';
import {
    buildOwnEntryChangesQuery,
    buildOwnReportsQuery,
    buildOwnTasksQuery,
    buildUnsubmittedEntriesQuery,
} from '../domain/queries';
import { selectQueryScope } from '../store/selectors/session';
import {
    selectOwnTasks,
    selectQueuedTasks,
    selectTaskConflictCode,
} from '../store/selectors/tasks';
import { buildInitialFeed } from './changeFeed.service';

const MAX_CONCURRENT_READS = 10;

/**
 * Pulls the working set: the user's tasks and entries, and the work orders and assets that those
 * tasks name. The user's database holds it, so Home does not wait for the catalog.
 */
export class WorkingSetService {
    constructor({ store, serverService, snapshotService, changeFeedService }) {
        this.store = store;
        this.serverService = serverService;
        this.snapshotService = snapshotService;
        this.changeFeedService = changeFeedService;
        /** The assignmentVersion of each task when its related documents were last pulled. */
        this.pulledVersionsByTaskId = new Map();
    }

    /**
     * Reads the working set once for each sign-in. The catalog's feeds cannot replace this: another
     * user of the device may have advanced them in the meantime.
     */
    async downloadWorkingSet() {
        const state = this.store.getState();
        const { signInServerTime } = state.profile;
        if (state.workingSetTime === signInServerTime && state.entryFeed !== null) {
            return;
        }
        const scope = selectQueryScope(state);
        const storedTaskIds = [...this.store.getStoredIds(Collection.TASKS)];
        const [tasks, entries, reports] = await Promise.all([
            this.snapshotService.pullDocuments(buildOwnTasksQuery(scope)),
            this.serverService.queryAllDocuments(buildUnsubmittedEntriesQuery(scope)),
            this.serverService.queryDocuments(buildOwnReportsQuery(scope)),
            this.snapshotService.pullTaskEntries(storedTaskIds),
        ]);
        const ownTaskIds = tasks.map((task) => task.id);
        await this.pullDocumentsById(Collection.TASKS, difference(storedTaskIds, ownTaskIds));
        await this.storeOwnEntries(entries);
        await this.snapshotService.storeDocuments(Collection.PROBLEM_REPORTS, reports);
        await this.pullRelatedDocuments();
        await this.store.runTransaction((transaction) => {
            // An existing feed continues, since the download omits entries that were deleted.
            transaction.setValue(
                'entryFeed',
                state.entryFeed ?? buildInitialFeed(signInServerTime)
            );
            transaction.setValue('workingSetTime', signInServerTime);
        });
    }

    /** Pulls what the user's other devices, and submissions, have done to the user's entries. */
    pullOwnEntryChanges() {
        const state = this.store.getState();
        return this.changeFeedService.pullChanges({
            query: buildOwnEntryChangesQuery(selectQueryScope(state)),
            feed: state.entryFeed,
            storePage: async (entries, feedChanges) => {
                await this.storeOwnEntries(entries);
                await this.store.runTransaction((transaction) =>
                    transaction.setValue('entryFeed', {
                        ...transaction.state.entryFeed,
                        ...feedChanges,
                    })
                );
            },
        });
    }

    /**
     * Pulls the work order, asset and colleagues' entries of each task that is new to the user. A
     * handed-over task in the queue gets its entries too, since it can be claimed offline.
     */
    async pullRelatedDocuments() {
        const state = this.store.getState();
        const isNewTask = ({ id, assignmentVersion }) =>
            this.store.getSnapshot(Collection.TASKS, id) !== undefined &&
            this.pulledVersionsByTaskId.get(id) !== assignmentVersion;
        const handedOverTasks = selectQueuedTasks(state).filter((task) => task.releasedBy !== null);
        const ownTasks = selectOwnTasks(state).filter(isNewTask);
        const tasks = [...ownTasks, ...handedOverTasks.filter(isNewTask)];
        const workOrderIds = ownTasks.map((task) => task.workOrderId);
        const assetIds = ownTasks.map((task) => task.assetId);
        await Promise.all([
            this.pullMissingDocuments(Collection.WORK_ORDERS, workOrderIds),
            this.pullMissingDocuments(Collection.ASSETS, assetIds),
            this.snapshotService.pullTaskEntries(tasks.map((task) => task.id)),
        ]);
        await this.retainTasks(ownTasks.map((task) => task.id));
        tasks.forEach((task) => this.pulledVersionsByTaskId.set(task.id, task.assignmentVersion));
    }

    /** Leaves the download screen. The rest of the catalog downloads in the background. */
    startWorking() {
        return this.store.runTransaction((transaction) =>
            transaction.setValue('hasStartedWorking', true)
        );
    }

    /** Reads an entry's task first if it seems to be lost, so that a stale task shows no conflict. */
    async storeOwnEntries(entries) {
        const state = this.store.getState();
        const conflictTaskIds = entries
            .filter((entry) => entry.taskId !== null && !entry.isSubmitted && !entry.isDeleted)
            .map((entry) => entry.taskId)
            .filter((taskId) => selectTaskConflictCode(state, taskId) !== null);
        await this.pullDocumentsById(Collection.TASKS, conflictTaskIds);
        await this.retainTasks(uniq(conflictTaskIds));
        await this.snapshotService.storeDocuments(Collection.TASK_ENTRIES, entries);
    }

    pullMissingDocuments(collection, ids) {
        const missingIds = ids.filter((id) => this.store.getSnapshot(collection, id) === undefined);
        return this.pullDocumentsById(collection, missingIds);
    }

    async pullDocumentsById(collection, ids) {
        for (const idBatch of chunk(uniq(ids), MAX_CONCURRENT_READS)) {
            await Promise.all(
                idBatch.map((id) => this.snapshotService.pullDocument(collection, id))
            );
        }
    }

    async retainTasks(taskIds) {
        for (const taskId of taskIds) {
            await this.store.runTransaction((transaction) => transaction.retainTask(taskId));
        }
    }
}
