import { Collection } from '@shiftwrench/functions/shared/constants';
import { isReportOpen } from '../../domain/problemReport';
import { isTaskClaimable } from '../../domain/task';
import { isWorkOrderOpen } from '../../domain/workOrder';
import { selectIsDownloadComplete } from './catalog';
import { selectTaskConflictCode } from './tasks';

/** `recordId` is the task's id for a new comment, and the entry's id for an edited one. */
export function getCommentDraftId(recordId) {
    return `comment-${recordId}`;
}

/** Undefined when there is no such draft. */
export function selectDraftText(state, draftId) {
    return state.drafts.get(draftId)?.values.text;
}

/** The trimmed draft of a new comment on the task, or '' when there is none. */
export function selectCommentDraftText(state, taskId) {
    return selectDraftText(state, getCommentDraftId(taskId))?.trim() ?? '';
}

/** A record that is absent from an incomplete download may still be open. */
function selectIsRecordClosed(state, collection, id, isOpen) {
    const record = state[collection].get(id);
    return record === undefined
        ? selectIsDownloadComplete(state, collection)
        : record.isDeleted || !isOpen(record);
}

/** Whether the draft's form can no longer be opened. A lock is temporary and does not count. */
export function selectIsDraftUnreachable(state, { scope = {} }) {
    const { entryId, taskId, refusedTaskId, problemReportId, workOrderId } = scope;
    if (entryId) {
        const entry = state.taskEntries.get(entryId);
        return entry === undefined || entry.isDeleted || entry.isSubmitted;
    }
    if (taskId) {
        const isOpen = (task) =>
            isTaskClaimable(task) || selectTaskConflictCode(state, taskId) === null;
        return selectIsRecordClosed(state, Collection.TASKS, taskId, isOpen);
    }
    if (refusedTaskId) {
        return state.outbox.getGroup('entityId', refusedTaskId).length === 0;
    }
    if (problemReportId) {
        return selectIsRecordClosed(
            state,
            Collection.PROBLEM_REPORTS,
            problemReportId,
            isReportOpen
        );
    }
    if (workOrderId) {
        return selectIsRecordClosed(state, Collection.WORK_ORDERS, workOrderId, isWorkOrderOpen);
    }
    return false;
}
