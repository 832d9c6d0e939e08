import { chunk, differenceBy } from 'es-toolkit';
import { Collection, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { Transport } from '../domain/outbox';
import { buildTaskEntriesQuery, MAX_IN_FILTER_LENGTH } from '../domain/queries';
import { addTaskNotice } from '../store/changes/taskChanges';
import { stopTimer } from '../store/changes/timerChanges';
import { selectQueryScope } from '../store/selectors/session';
import { selectOwnTasks, selectTask, selectTaskConflictCode } from '../store/selectors/tasks';

/** Keeps a transaction under the storage limit of 500 keys a call. */
const MAX_DOCUMENTS_PER_TRANSACTION = 250;

function listOwnTasks(state) {
    return selectOwnTasks(state).map(({ id }) => ({
        taskId: id,
        isClaimPending: state.outbox
            .getGroup('entityId', id)
            .some((item) => item.transport === Transport.CLAIM),
    }));
}

function addLossNotices(transaction, previousOwnTasks) {
    const { state } = transaction;
    for (const { taskId, isClaimPending } of previousOwnTasks) {
        const code = selectTaskConflictCode(state, taskId);
        const isOwnUpload =
            code === ErrorCode.TASK_ALREADY_UPLOADED &&
            state.uploads.getGroup('taskId', taskId).length > 0;
        if (code !== null && !isOwnUpload && state.hasStartedWorking) {
            const isLostClaim = isClaimPending && code === ErrorCode.TASK_REASSIGNED;
            addTaskNotice(transaction, taskId, isLostClaim ? ErrorCode.TASK_ALREADY_TAKEN : code);
        }
    }
}

/** Stops a timer whose task the user has lost, or has completed on another device. */
function stopOrphanedTimer(transaction) {
    const { state } = transaction;
    if (state.timer === null) {
        return;
    }
    const { taskId } = state.timer;
    if (
        selectTaskConflictCode(state, taskId) !== null ||
        selectTask(state, taskId).status === TaskStatus.COMPLETED
    ) {
        stopTimer(transaction, { isQuestionDeferred: true });
    }
}

/** Brings server documents into the store, and handles the tasks that the user loses that way. */
export class SnapshotService {
    constructor({ store, serverService }) {
        this.store = store;
        this.serverService = serverService;
    }

    /** Runs a transaction that can take a task from the user without their action. */
    async applyServerChanges(buildChanges) {
        const previousOwnTasks = await this.store.runTransaction((transaction) => {
            buildChanges(transaction);
            return listOwnTasks(transaction.state);
        });
        await this.store.runTransaction((transaction) => {
            addLossNotices(transaction, previousOwnTasks);
            stopOrphanedTimer(transaction);
        });
    }

    async storeDocuments(collection, documents) {
        for (const documentBatch of chunk(documents, MAX_DOCUMENTS_PER_TRANSACTION)) {
            await this.applyServerChanges((transaction) =>
                documentBatch.forEach((document) => transaction.mergeSnapshot(collection, document))
            );
        }
    }

    /** Stores and returns all documents of a query that is ordered by document id. */
    async pullDocuments(query) {
        const documents = await this.serverService.queryAllDocuments(query);
        await this.storeDocuments(query.path, documents);
        return documents;
    }

    /** Stores and returns the document, or null if it is missing. A missing task counts as deleted. */
    async pullDocument(collection, id) {
        const document = await this.serverService.readDocument(collection, id);
        await this.applyServerChanges((transaction) => {
            if (document !== null) {
                transaction.mergeSnapshot(collection, document);
            } else if (collection === Collection.TASKS) {
                transaction.markSnapshotMissing(collection, id);
            }
        });
        return document;
    }

    /** Pulls everyone's entries on the tasks. */
    async pullTaskEntries(taskIds) {
        const scope = selectQueryScope(this.store.getState());
        for (const taskIdBatch of chunk(taskIds, MAX_IN_FILTER_LENGTH)) {
            const snapshots = taskIdBatch.flatMap((taskId) => this.listEntrySnapshots(taskId));
            const query = buildTaskEntriesQuery({ ...scope, taskIds: taskIdBatch });
            const entries = await this.pullDocuments(query);
            // The query omits an entry that its author has moved to another task.
            for (const { id } of differenceBy(snapshots, entries, (entry) => entry.id)) {
                await this.pullDocument(Collection.TASK_ENTRIES, id);
            }
        }
    }

    listEntrySnapshots(taskId) {
        return this.store
            .getState()
            .taskEntries.getGroup('parentId', taskId)
            .map(({ id }) => this.store.getSnapshot(Collection.TASK_ENTRIES, id))
            .filter((snapshot) => snapshot?.taskId === taskId);
    }
}
