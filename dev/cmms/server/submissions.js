import {
    EntryType,
    SubmissionKind,
    WorkOrderStatus,
} from '@shiftwrench/functions/shared/constants';
import { MAX_NOTE_LENGTH } from '@shiftwrench/functions/shared/limits';
import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';
import { round, sumBy, uniq } from 'es-toolkit';
import { HttpError } from './HttpError.js';

const FIRST_RECEIPT_NUMBER = 20_481;
const STOCK_DECIMAL_COUNT = 6;

function filterEntries(submission, entryType) {
    return submission.entries.filter((entry) => entry.type === entryType);
}

function findRefusal(site, taskId) {
    const task = site.findRecord('tasks', taskId);
    if (!task) {
        return { status: 404, code: 'TASK_DELETED', message: 'The task was deleted.' };
    }
    if (site.findRecord('workOrders', task.workOrderId)?.status !== WorkOrderStatus.OPEN) {
        return { status: 409, code: 'WORK_ORDER_CLOSED', message: 'The work order is closed.' };
    }
    return null;
}

/** Returns the new level of each part used. Stock stops at zero. */
function deductStock(site, submission) {
    const stockLevelByPartId = new Map();
    for (const { partId, quantity } of filterEntries(submission, EntryType.PART_USAGE)) {
        const part = site.findRecord('parts', partId);
        if (part) {
            const qtyOnHand = Math.max(0, round(part.qtyOnHand - quantity, STOCK_DECIMAL_COUNT));
            const { version } = site.saveRecord('parts', { id: partId, qtyOnHand });
            stockLevelByPartId.set(partId, { partId, qtyOnHand, version });
        }
    }
    return [...stockLevelByPartId.values()];
}

function saveHistoryItem(site, submissionId, submission) {
    const task = site.findRecord('tasks', submission.taskId);
    const timeEntries = filterEntries(submission, EntryType.TIME_ENTRY);
    const partUsages = filterEntries(submission, EntryType.PART_USAGE);
    site.saveRecord('assetHistory', {
        id: submissionId,
        assetId: task.assetId,
        taskId: task.id,
        date: submission.date,
        summary: getTaskTitle(task).slice(0, MAX_NOTE_LENGTH),
        laborMinutes: sumBy(timeEntries, (entry) => entry.minutes),
        parts: uniq(partUsages.map((entry) => entry.partNumber)),
        technicianName: site.findRecord('users', submission.userId)?.displayName ?? '',
    });
}

function saveMeterReading(site, { id, assetId, name, value, unit, readAt }) {
    const isCounter = site
        .listRecords('meterReadings')
        .filter((reading) => reading.assetId === assetId)
        .some((reading) => reading.name === name && reading.unit === unit && reading.isCounter);
    site.saveRecord('meterReadings', { id, assetId, name, value, unit, readAt, isCounter });
}

function commitSubmission(site, submissionId, submission) {
    if (submission.kind === SubmissionKind.COMPLETION || submission.entries.length > 0) {
        saveHistoryItem(site, submissionId, submission);
    }
    for (const entry of filterEntries(submission, EntryType.METER_READING)) {
        saveMeterReading(site, entry);
    }
    const receipt = {
        receiptNumber: `R-${FIRST_RECEIPT_NUMBER + site.submissionByKey.size}`,
        acceptedAt: new Date().toISOString(),
        stockLevels: deductStock(site, submission),
    };
    site.submissionByKey.set(submissionId, { ...submission, submissionId, receipt });
    return receipt;
}

/**
 * Returns the receipt or throws the refusal. A repeated `idempotencyKey` gets its first outcome.
 *
 * Entry ids are deliberately not compared: an entry sent under two keys is counted twice, which is
 * how tests detect a duplicate.
 */
export function processSubmission(site, idempotencyKey, submission, injectedRefusal) {
    const acceptedSubmission = site.submissionByKey.get(idempotencyKey);
    if (acceptedSubmission) {
        return acceptedSubmission.receipt;
    }
    const refusal =
        site.refusalByKey.get(idempotencyKey) ??
        injectedRefusal ??
        findRefusal(site, submission.taskId);
    if (refusal) {
        site.refusalByKey.set(idempotencyKey, refusal);
        throw new HttpError(refusal.status, refusal.code, refusal.message);
    }
    return commitSubmission(site, idempotencyKey, submission);
}
