import { chunk, differenceBy } from 'es-toolkit';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { buildTaskEntriesQuery, MAX_IN_FILTER_LENGTH } from '../domain/queries';
import { addLossNotices, stopOrphanedTimer } from '../store/changes/taskLossChanges';
import { selectQueryScope } from '../store/selectors/session';

/** With a notice for each, a transaction stays under the storage limit of 500 keys a call. */
const MAX_DOCUMENTS_PER_TRANSACTION = 240;

/** Brings server documents into the store, and handles the tasks that the user loses that way. */
export class SnapshotService {
    constructor({ store, serverService }) {
        this.store = store;
        this.serverService = serverService;
    }

    /** Runs a transaction that can take a task from the user without their action. */
    applyServerChanges(buildChanges) {
        return this.store.runTransaction((transaction) => {
            buildChanges(transaction);
            addLossNotices(transaction);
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
