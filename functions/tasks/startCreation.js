// A validated request is stored as a creation until the CMMS accepts or refuses it. A retry sends
// that creation without validating it again, because the CMMS may already have created the task.
import { attemptAsync } from 'es-toolkit';
import {
    getReference,
    readDocument,
    runTransaction,
    ServerCollection,
} from '../database/documents.js';
import { markReportConverted } from '../reports/reportConversion.js';
import { Collection } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { assertNotRefused, writeRefusal } from './creationRefusals.js';
import { validateTaskCreation } from './validateTaskCreation.js';

const { TASK_CREATIONS } = ServerCollection;

function assertCreatedBy(record, caller) {
    if (record.createdBy !== caller.id) {
        throw new AppError(ErrorCode.INVALID_INPUT, `Task id ${record.id} is already in use`);
    }
}

/** Stores and returns `{ creation }` or `{ refusal }`. Throwing would roll the refusal back. */
async function storeNewRequest(transaction, input, caller) {
    const [error, fields] = await attemptAsync(() =>
        validateTaskCreation(transaction, input, caller)
    );
    if (error instanceof AppError) {
        writeRefusal(transaction, input, error);
        return { refusal: error };
    }
    if (error !== null) {
        throw error;
    }
    const creation = { ...input, ...fields, siteId: caller.siteId, createdBy: caller.id };
    transaction.create(getReference(TASK_CREATIONS, input.taskId), creation);
    // Converting before the CMMS call keeps a second manager's task from reaching the CMMS.
    if (input.problemReportId !== null) {
        markReportConverted(transaction, input.problemReportId, {
            taskId: null,
            createdBy: caller.id,
        });
    }
    return { creation };
}

/** Returns the creation to send to the CMMS, or null when the task has already been created. */
export async function startCreation(input, caller) {
    const { creation, refusal } = await runTransaction(async (transaction) => {
        const storedCreation = await readDocument(TASK_CREATIONS, input.taskId, transaction);
        const task = await readDocument(Collection.TASKS, input.taskId, transaction);
        if (storedCreation !== null || task !== null) {
            assertCreatedBy(storedCreation ?? task, caller);
            return { creation: storedCreation };
        }
        await assertNotRefused(transaction, input);
        return storeNewRequest(transaction, input, caller);
    });
    if (refusal) {
        throw refusal;
    }
    return creation;
}
