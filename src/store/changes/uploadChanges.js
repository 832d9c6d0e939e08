import { v4 as generateUuid } from 'uuid';
import { Collection, SubmissionKind, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_ENTRIES_PER_SUBMISSION } from '@shiftwrench/functions/shared/limits';
import { isMediaEntry } from '../../domain/entries';
import { isMediaItem } from '../../domain/outbox';
import { toDateString } from '../../utils/calendarDate';
import { LocalTable } from '../initialState';
import { selectUnsubmittedTaskEntries } from '../selectors/entries';
import { selectHasDurationQuestion } from '../selectors/taskDetail';
import { selectUnresolvedUpload } from '../selectors/tasks';

/**
 * Stored before its first request, so that every retry sends the same submission id. A handover is an
 * outbox item until it is accepted.
 *
 * @typedef {object} Upload
 * @property {string} id The submission id.
 * @property {object} request `{ submissionId, taskId, kind, date, entryIds }`.
 * @property {object|null} receipt Null while the outcome is unknown. A refused upload is removed.
 * @property {number} createdAt
 * @property {number|null} resolvedAt
 */

function assertChangesSent(state, taskId, entries) {
    if (selectHasDurationQuestion(state, taskId)) {
        const message = `Task ${taskId} has an unanswered duration question`;
        throw new AppError(ErrorCode.TIMER_DURATION_REQUIRED, message);
    }
    const items = state.outbox.getGroup('taskId', taskId);
    if (items.length === 0) {
        return;
    }
    const code = items.every(isMediaItem) ? ErrorCode.MEDIA_NOT_SENT : ErrorCode.CHANGES_NOT_SENT;
    throw new AppError(code, `Task ${taskId} has ${items.length} outbox items`, {
        details: {
            unsentCount: items.length,
            fileCount: entries.filter(isMediaEntry).length,
            cause: items.find((item) => item.lastError !== null)?.lastError ?? null,
        },
    });
}

/**
 * Returns the task's unresolved Upload, or stores and returns a new one. It carries `entryIds`, or
 * else all of the user's unsubmitted entries on the task.
 */
export function prepareUpload(transaction, { taskId, kind, entryIds }) {
    const { state, now } = transaction;
    const unresolvedUpload = selectUnresolvedUpload(state, taskId);
    if (unresolvedUpload !== undefined) {
        return unresolvedUpload;
    }
    const entries = selectUnsubmittedTaskEntries(state, taskId);
    const manifest = entryIds ?? entries.map((entry) => entry.id);
    if (manifest.length > MAX_ENTRIES_PER_SUBMISSION) {
        const message = `Task ${taskId} has ${manifest.length} entries; the limit is ${MAX_ENTRIES_PER_SUBMISSION}`;
        throw new AppError(ErrorCode.LIMIT_EXCEEDED, message);
    }
    assertChangesSent(state, taskId, entries);
    const submissionId = generateUuid();
    const request = { submissionId, taskId, kind, date: toDateString(now), entryIds: manifest };
    const upload = { id: submissionId, request, receipt: null, createdAt: now, resolvedAt: null };
    transaction.putRecord(LocalTable.UPLOADS, upload);
    return upload;
}

export function storeReceipt(transaction, upload, receipt) {
    const { submissionId } = receipt;
    transaction.putRecord(LocalTable.UPLOADS, { ...upload, receipt, resolvedAt: transaction.now });
    for (const entryId of receipt.entryIds) {
        transaction.patchSnapshot(Collection.TASK_ENTRIES, entryId, {
            submissionId,
            isSubmitted: true,
        });
    }
    // The receipt of entries that were already submitted can be that of another task's completion.
    if (upload.request.kind === SubmissionKind.COMPLETION) {
        transaction.patchSnapshot(Collection.TASKS, upload.request.taskId, {
            status: TaskStatus.UPLOADED,
            uploadedAt: receipt.acceptedAt,
        });
    }
}

/** Stores the accepted handover `item` as an Upload, unless it submitted no entry. */
export function storeHandoverReceipt(transaction, item, receipt) {
    const { submissionId, kind, entryIds } = receipt;
    if (entryIds.length === 0) {
        return;
    }
    const { taskId, date } = item.call.request;
    const request = { submissionId, taskId, kind, date, entryIds };
    storeReceipt(transaction, { id: submissionId, request, createdAt: item.createdAt }, receipt);
}
