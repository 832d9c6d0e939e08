// Stores the CMMS's response to a submission and removes its locks, each in one transaction.
import { pick } from 'es-toolkit';
import {
    addUpdatedAt,
    findDocuments,
    getReference,
    readDocument,
    readDocuments,
    runTransaction,
    ServerCollection,
} from '../database/documents.js';
import { resolvePendingAssignment } from '../imports/importedAssignment.js';
import { writeAssignmentEvent } from '../notifications/assignmentEvents.js';
import { Collection, EntryType, SubmissionOutcome } from '../shared/constants.js';
import { getLockId, shouldLockTask } from './submissionDocument.js';
import {
    buildAcceptedTaskFields,
    buildHistoryItem,
    buildReceipt,
    filterByType,
} from './submissionRecords.js';

/** Also applies a change of assignee that the CMMS sent while the task was completed or locked. */
function unlockTask(transaction, task, fields) {
    const assignmentFields = resolvePendingAssignment({ ...task, ...fields });
    const changes = { ...fields, ...assignmentFields, submissionId: null };
    transaction.update(getReference(Collection.TASKS, task.id), addUpdatedAt(changes));
    if ('assignmentVersion' in assignmentFields) {
        writeAssignmentEvent(transaction, [{ ...task, ...changes }], null);
    }
}

/**
 * Returns the submission with its final outcome. Of several concurrent calls only the first runs
 * `writeResult`, which returns the changes to the submission, to its entries and to its task.
 */
function settleSubmission(submissionId, writeResult) {
    return runTransaction(async (transaction) => {
        const submission = await readDocument(Collection.SUBMISSIONS, submissionId, transaction);
        if (submission.outcome !== SubmissionOutcome.UNKNOWN) {
            return submission;
        }
        const task = await readDocument(Collection.TASKS, submission.taskId, transaction);
        const { submissionFields, entryFields, taskFields } = await writeResult(transaction, task);

        const submissionReference = getReference(Collection.SUBMISSIONS, submissionId);
        transaction.update(submissionReference, addUpdatedAt(submissionFields));
        transaction.delete(getReference(ServerCollection.SUBMISSION_LOCKS, getLockId(submission)));
        for (const entryId of submission.entryIds) {
            const entryReference = getReference(Collection.TASK_ENTRIES, entryId);
            transaction.update(entryReference, addUpdatedAt(entryFields));
        }
        if (shouldLockTask(submission)) {
            unlockTask(transaction, task, taskFields);
        }
        return { ...submission, ...submissionFields };
    });
}

/** An entry has no `isCounter`, so it is copied from the stored readings of the same meter. */
async function buildMeterReading(entry) {
    const meter = { ...pick(entry, ['siteId', 'assetId', 'name', 'unit']), isDeleted: false };
    const counterReadings = await findDocuments(
        Collection.METER_READINGS,
        { ...meter, isCounter: true },
        { limit: 1 }
    );
    const isCounter = counterReadings.length > 0;
    return { ...meter, ...pick(entry, ['id', 'value', 'readAt']), isCounter };
}

/** The CMMS imports its own copy under the same id, and that copy takes precedence. */
function createMissingRecords(transaction, collection, records, documentsById) {
    for (const { id, ...fields } of records.filter((record) => !documentsById.has(record.id))) {
        transaction.create(
            getReference(collection, id),
            addUpdatedAt({ ...fields, isDeleted: false, importVersion: 0 })
        );
    }
}

function writeStockLevels(transaction, siteId, stockLevels, partsById) {
    for (const { partId, qtyOnHand, version } of stockLevels) {
        const part = partsById.get(partId);
        if (part?.siteId === siteId && version > part.stockVersion) {
            transaction.update(
                getReference(Collection.PARTS, partId),
                addUpdatedAt({ qtyOnHand, stockVersion: version })
            );
        }
    }
}

export async function storeAcceptance(submission, entries, acceptance) {
    const { ASSET_HISTORY, METER_READINGS, PARTS } = Collection;
    const { stockLevels, acceptedAt } = acceptance;
    const meterEntries = filterByType(entries, EntryType.METER_READING);
    const readings = await Promise.all(meterEntries.map(buildMeterReading));
    const readingIds = readings.map((reading) => reading.id);
    const partIds = stockLevels.map((stockLevel) => stockLevel.partId);

    return settleSubmission(submission.id, async (transaction, task) => {
        const historyById = await readDocuments(ASSET_HISTORY, [submission.id], transaction);
        const readingsById = await readDocuments(METER_READINGS, readingIds, transaction);
        const partsById = await readDocuments(PARTS, partIds, transaction);

        const historyItem = buildHistoryItem(submission, entries, task);
        const historyItems = historyItem ? [{ ...historyItem, id: submission.id }] : [];
        createMissingRecords(transaction, ASSET_HISTORY, historyItems, historyById);
        createMissingRecords(transaction, METER_READINGS, readings, readingsById);
        writeStockLevels(transaction, submission.siteId, stockLevels, partsById);

        const receipt = buildReceipt(submission, entries, acceptance);
        return {
            submissionFields: { outcome: SubmissionOutcome.ACCEPTED, receipt },
            entryFields: { isSubmitted: true },
            taskFields: shouldLockTask(submission)
                ? buildAcceptedTaskFields(submission, task, acceptedAt)
                : {},
        };
    });
}

export function storeRefusal(submission, { code, details }) {
    return settleSubmission(submission.id, () => ({
        submissionFields: { outcome: SubmissionOutcome.REFUSED, error: { code, details } },
        entryFields: { submissionId: null },
        taskFields: {},
    }));
}
