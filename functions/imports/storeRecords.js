import { mapValues, orderBy, uniqBy } from 'es-toolkit';
import { RECORD_SCHEMA_BY_COLLECTION } from '../cmms/recordSchemas.js';
import {
    addUpdatedAt,
    getReference,
    readDocuments,
    runTransaction,
} from '../database/documents.js';
import { isWorkOrderClosed } from '../database/documentState.js';
import { writeAssignmentEvent } from '../notifications/assignmentEvents.js';
import { Collection } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { checkIsCompletionOrphaned } from '../tasks/orphanedCompletion.js';
import { resolvePendingAssignment } from './importedAssignment.js';
import { hasContentChanges, mergeRecord } from './mergeRecord.js';

/** Only a user can move. For other records, a second site means that two records share an id. */
function assertSameSite(collection, document, siteId) {
    if (document !== null && document.siteId !== siteId && collection !== Collection.USERS) {
        throw new AppError(
            ErrorCode.INVALID_INPUT,
            `Id "${document.id}" in ${collection} belongs to site "${document.siteId}"; ` +
                'ids must be unique across sites'
        );
    }
}

/** Returns `{ collection, previous, changes, document }` for the newest record of each id. */
async function mergeCollection(transaction, siteId, collection, records) {
    const newestRecords = uniqBy(orderBy(records, ['version'], ['desc']), (record) => record.id);
    const recordIds = newestRecords.map((record) => record.id);
    const documentsById = await readDocuments(collection, recordIds, transaction);
    return newestRecords.map((record) => {
        const previous = documentsById.get(record.id) ?? null;
        assertSameSite(collection, previous, siteId);
        const changes = mergeRecord(collection, previous, { ...record, siteId });
        const document = { ...previous, ...changes, id: record.id };
        return { collection, previous, changes, document };
    });
}

/** A task whose work order has not arrived counts as open. */
async function addWorkOrderState(transaction, taskRecords, workOrderMerges) {
    const workOrderIds = taskRecords.map((record) => record.workOrderId);
    const workOrdersById = await readDocuments(Collection.WORK_ORDERS, workOrderIds, transaction);
    workOrderMerges.forEach(({ document }) => workOrdersById.set(document.id, document));
    return taskRecords.map((record) => {
        const workOrder = workOrdersById.get(record.workOrderId);
        return { ...record, isWorkOrderClosed: workOrder ? isWorkOrderClosed(workOrder) : false };
    });
}

/** A completed task defers its new assignee, except when the current one cannot upload it. */
async function reassignOrphanedCompletion(transaction, merge) {
    const { changes, document } = merge;
    if (document.hasPendingAssignment && (await checkIsCompletionOrphaned(transaction, document))) {
        const fields = resolvePendingAssignment(document);
        return {
            ...merge,
            changes: { ...changes, ...fields },
            document: { ...document, ...fields },
        };
    }
    return merge;
}

async function mergeTasks(transaction, siteId, taskRecords, workOrderMerges) {
    const records = await addWorkOrderState(transaction, taskRecords, workOrderMerges);
    const merges = await mergeCollection(transaction, siteId, Collection.TASKS, records);
    return Promise.all(merges.map((merge) => reassignOrphanedCompletion(transaction, merge)));
}

function writeMerge(transaction, { collection, previous, changes, document }) {
    const reference = getReference(collection, document.id);
    if (previous === null) {
        transaction.create(reference, addUpdatedAt(changes));
    } else if (hasContentChanges(changes)) {
        transaction.update(reference, addUpdatedAt(changes));
    } else if (Object.keys(changes).length > 0) {
        transaction.update(reference, changes);
    }
}

/** Nobody is notified of a task that they created for themselves. */
function shouldNotify({ previous, changes, document }) {
    return previous === null
        ? document.assigneeId !== document.createdBy
        : 'assignmentVersion' in changes;
}

/**
 * Merges CMMS records into Firestore in one transaction, so that a concurrent claim or status
 * change is either seen by the merge or applied after it.
 *
 * @param {string} siteId
 * @param {Object<string, object[]>} recordsByCollection Parsed by RECORD_SCHEMA_BY_COLLECTION.
 * @param {string|null} [assignedBy] The user who made the tasks' assignments; null for the CMMS.
 * @returns {Promise<{writtenCount: number, documents: Object<string, object[]>}>}
 */
export function storeRecords(siteId, recordsByCollection, assignedBy = null) {
    return runTransaction(async (transaction) => {
        const mergesByCollection = {};
        // The schemas list work orders before tasks.
        for (const collection of Object.keys(RECORD_SCHEMA_BY_COLLECTION)) {
            const records = recordsByCollection[collection] ?? [];
            mergesByCollection[collection] =
                collection === Collection.TASKS
                    ? await mergeTasks(transaction, siteId, records, mergesByCollection.workOrders)
                    : await mergeCollection(transaction, siteId, collection, records);
        }

        const allMerges = Object.values(mergesByCollection).flat();
        allMerges.forEach((merge) => writeMerge(transaction, merge));
        const reassignedTasks = mergesByCollection.tasks
            .filter(shouldNotify)
            .map(({ document }) => document);
        writeAssignmentEvent(transaction, reassignedTasks, assignedBy);

        return {
            writtenCount: allMerges.filter(({ changes }) => hasContentChanges(changes)).length,
            documents: mapValues(mergesByCollection, (merges) =>
                merges.map(({ document }) => document)
            ),
        };
    });
}
