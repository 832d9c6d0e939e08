import { pick } from 'es-toolkit';
import {
    addUpdatedAt,
    getReference,
    readDocument,
    runTransaction,
    ServerCollection,
} from '../database/documents.js';
import { storeRecords } from '../imports/storeRecords.js';
import {
    findReportAttachmentKeys,
    markReportConverted,
    reopenReport,
} from '../reports/reportConversion.js';
import { Collection, ReportStatus } from '../shared/constants.js';
import { ErrorCode } from '../shared/errors.js';
import { MAX_NAME_LENGTH } from '../shared/limits.js';
import { getTaskTitle } from '../shared/taskDocument.js';
import { truncateText } from '../truncateText.js';
import { writeRefusal } from './creationRefusals.js';

const { TASK_CREATIONS } = ServerCollection;

const CMMS_FIELDS = [
    'siteId',
    'workOrderId',
    'isNewWorkOrder',
    'assetId',
    'description',
    'priority',
    'dueDate',
    'assigneeId',
    'createdBy',
];

function cancelCreation({ taskId, refusalCount }, error) {
    return runTransaction(async (transaction) => {
        const creation = await readDocument(TASK_CREATIONS, taskId, transaction);
        // A concurrent call has finished or cancelled this attempt.
        if (creation?.refusalCount !== refusalCount) {
            return;
        }
        transaction.delete(getReference(TASK_CREATIONS, taskId));
        writeRefusal(transaction, creation, error);
        if (creation.problemReportId !== null) {
            reopenReport(transaction, creation.problemReportId);
        }
    });
}

async function sendCreation(creation, cmms) {
    const { taskId, problemReportId } = creation;
    const attachmentKeys = problemReportId ? await findReportAttachmentKeys(problemReportId) : [];
    try {
        return await cmms.putTask(taskId, {
            ...pick(creation, CMMS_FIELDS),
            workOrderTitle: truncateText(getTaskTitle(creation), MAX_NAME_LENGTH),
            attachmentKeys,
        });
    } catch (error) {
        if (error.code === ErrorCode.CMMS_REFUSED) {
            await cancelCreation(creation, error);
        }
        throw error;
    }
}

async function storeCreatedTask(creation, { task, workOrder }) {
    const { siteId, taskId, createdBy, problemReportId } = creation;
    await storeRecords(siteId, { workOrders: [workOrder], tasks: [task] }, createdBy);
    await runTransaction(async (transaction) => {
        const report =
            problemReportId &&
            (await readDocument(Collection.PROBLEM_REPORTS, problemReportId, transaction));
        // The CMMS may have refused a concurrent duplicate of this call, which reopens the report.
        if (report?.convertedTaskId === null && report.status !== ReportStatus.DISMISSED) {
            markReportConverted(transaction, problemReportId, creation);
        }
        // An import can have stored the task first, without these two fields.
        const fields = addUpdatedAt({ createdBy, problemReportId });
        transaction.update(getReference(Collection.TASKS, taskId), fields);
        transaction.delete(getReference(TASK_CREATIONS, taskId));
    });
}

/** Sends a stored creation to the CMMS and stores the outcome. It is safe to repeat. */
export async function finishCreation(creation, cmms) {
    await storeCreatedTask(creation, await sendCreation(creation, cmms));
}
