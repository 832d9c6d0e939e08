// A validated request is stored until the CMMS has answered it. A retry sends the stored request
// without validating it again, because the CMMS may already have created the task.
import { attemptAsync, omit } from 'es-toolkit';
import { assertManager } from '../auth/authorizeCaller.js';
import {
    addUpdatedAt,
    findDocuments,
    getReference,
    readDocument,
    runTransaction,
    ServerCollection,
} from '../database/documents.js';
import { reportError } from '../http/errorResponses.js';
import { storeRecords } from '../imports/storeRecords.js';
import {
    findReportAttachmentKeys,
    markReportConverted,
    reopenReport,
} from '../reports/reportConversion.js';
import { Collection, ReportStatus } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { MAX_NAME_LENGTH } from '../shared/limits.js';
import { getTaskTitle } from '../shared/taskDocument.js';
import { truncateText } from '../truncateText.js';
import { assertNotRefused, writeRefusal } from './creationRefusals.js';
import { validateTaskCreation } from './validateTaskCreation.js';

const { TASK_CREATIONS } = ServerCollection;

/** Returns the request to send to the CMMS, or null when the task has already been created. */
async function startCreation(input, caller) {
    const { taskId, problemReportId } = input;
    const result = await runTransaction(async (transaction) => {
        const startedCreation = await readDocument(TASK_CREATIONS, taskId, transaction);
        const task = await readDocument(Collection.TASKS, taskId, transaction);
        const existing = startedCreation ?? task;
        if (existing !== null && existing.createdBy !== caller.id) {
            throw new AppError(ErrorCode.INVALID_INPUT, `Task id ${taskId} is already in use`);
        }
        if (existing !== null) {
            return { creation: startedCreation };
        }

        await assertNotRefused(transaction, input);
        const [error, fields] = await attemptAsync(() =>
            validateTaskCreation(transaction, input, caller)
        );
        if (error instanceof AppError) {
            // Throwing here would roll back the write.
            writeRefusal(transaction, input, error);
            return { refusal: error };
        }
        if (error !== null) {
            throw error;
        }
        const creation = { ...input, ...fields, siteId: caller.siteId, createdBy: caller.id };
        transaction.create(getReference(TASK_CREATIONS, taskId), creation);
        // Converting before the CMMS call keeps a second manager's task from reaching the CMMS.
        if (problemReportId !== null) {
            markReportConverted(transaction, problemReportId, { ...creation, taskId: null });
        }
        return { creation };
    });
    if (result.refusal) {
        throw result.refusal;
    }
    return result.creation;
}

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
            ...omit(creation, ['id', 'taskId', 'problemReportId', 'refusalCount']),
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

async function finishCreation(creation, { task, workOrder }) {
    const { siteId, taskId, createdBy, problemReportId } = creation;
    await storeRecords(siteId, { workOrders: [workOrder], tasks: [task] }, createdBy);
    // A separate write, since an import can store the task first and knows neither field.
    await runTransaction(async (transaction) => {
        const report =
            problemReportId &&
            (await readDocument(Collection.PROBLEM_REPORTS, problemReportId, transaction));
        // The CMMS may have refused a concurrent duplicate of this call, which reopens the report.
        if (report?.convertedTaskId === null && report.status !== ReportStatus.DISMISSED) {
            markReportConverted(transaction, problemReportId, creation);
        }
        const fields = addUpdatedAt({ createdBy, problemReportId });
        transaction.update(getReference(Collection.TASKS, taskId), fields);
        transaction.delete(getReference(TASK_CREATIONS, taskId));
    });
}

/** Creates a task, and its work order if that is new, in the CMMS and then in Firestore. */
export async function createWorkOrderTask(input, { caller, cmms }) {
    const creation = await startCreation(input, caller);
    if (creation !== null) {
        await finishCreation(creation, await sendCreation(creation, cmms));
    }
    return {};
}

/** Sends the stored task of a report again, for a device that may never repeat its own call. */
export async function resumeConversion({ reportId }, { caller, cmms }) {
    assertManager(caller);
    const filters = { siteId: caller.siteId, problemReportId: reportId };
    for (const creation of await findDocuments(TASK_CREATIONS, filters)) {
        try {
            await finishCreation(creation, await sendCreation(creation, cmms));
        } catch (error) {
            // The caller reads the outcome from the report, which a refusal reopens.
            reportError(error);
        }
    }
    return {};
}
