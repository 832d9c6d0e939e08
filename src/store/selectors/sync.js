import { groupBy, pick, uniqBy } from 'es-toolkit';
import { createSelector } from 'reselect';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { selectUnsubmittedEntries, selectUnsubmittedTaskEntries } from './entries';
import {
    selectCompletedTasks,
    selectIsReleasePending,
    selectOwnTasks,
    selectTaskConflictCode,
    selectUnresolvedUpload,
    SyncState,
} from './tasks';

function selectOutboxItems(state) {
    return state.outbox.getAll();
}

/** One outbox item for each change as the user counts them: all items of an entry are one. */
export const selectWaitingItems = createSelector([selectOutboxItems], (items) =>
    uniqBy(
        items.filter((item) => !item.isRefused),
        (item) => (item.entity === Collection.TASK_ENTRIES ? item.entityId : item.id)
    )
);

export function selectWaitingCount(state) {
    return selectWaitingItems(state).length;
}

export const selectRefusedItems = createSelector([selectOutboxItems], (items) =>
    items.filter((item) => item.isRefused)
);

export const selectUnresolvedUploads = createSelector([(state) => state.uploads], (uploads) =>
    uploads.getAll().filter((upload) => upload.receipt === null)
);

/**
 * `{ taskId, submissionId }` of each submission that locks the user's work, and that no request of
 * this device will finish. A new array on each call.
 */
export function selectOtherDeviceSubmissions(state) {
    const locks = [
        ...selectOwnTasks(state).map(({ id, submissionId }) => ({ taskId: id, submissionId })),
        ...selectUnsubmittedEntries(state).map((entry) => pick(entry, ['taskId', 'submissionId'])),
    ];
    const isRequestedHere = ({ taskId, submissionId }) =>
        selectUnresolvedUpload(state, taskId) !== undefined ||
        state.outbox
            .getGroup('entityId', taskId)
            .some((item) => item.call?.request.submissionId === submissionId);
    return uniqBy(locks, (lock) => lock.submissionId).filter(
        (lock) => lock.submissionId !== null && !isRequestedHere(lock)
    );
}

/** Returns why the user's unsubmitted entries on the task need a decision, or null. */
export function selectEntryConflictCode(state, taskId) {
    const conflictCode = selectTaskConflictCode(state, taskId);
    if (
        conflictCode === null ||
        selectUnsubmittedTaskEntries(state, taskId).length === 0 ||
        selectIsReleasePending(state, taskId) ||
        selectUnresolvedUpload(state, taskId) !== undefined
    ) {
        return null;
    }
    const isLostClaim =
        conflictCode === ErrorCode.TASK_REASSIGNED &&
        state.notices.get(taskId)?.code === ErrorCode.TASK_ALREADY_TAKEN;
    return isLostClaim ? ErrorCode.TASK_ALREADY_TAKEN : conflictCode;
}

/** The ids of the tasks for which selectEntryConflictCode is not null. A new array on each call. */
export function selectConflictTaskIds(state) {
    const entriesByTaskId = groupBy(selectUnsubmittedEntries(state), (entry) => entry.taskId);
    return Object.keys(entriesByTaskId).filter(
        (taskId) => selectEntryConflictCode(state, taskId) !== null
    );
}

/** The number of rows under "Needs your attention". */
export function selectAttentionCount(state) {
    return (
        selectConflictTaskIds(state).length +
        selectRefusedItems(state).length +
        state.durationQuestions.getAll().filter((question) => question.isDeferred).length
    );
}

export function selectTaskSyncState(state, taskId) {
    const items = state.outbox.getGroup('taskId', taskId);
    if (items.some((item) => item.isRefused)) {
        return SyncState.ERROR;
    }
    if (selectEntryConflictCode(state, taskId) !== null) {
        return SyncState.CONFLICT;
    }
    return items.length > 0 ? SyncState.PENDING : SyncState.SYNCED;
}

/** Whether deleting the user's database could lose anything. */
export function selectHasUnsentWork(state) {
    const recordLists = [
        selectOutboxItems(state),
        selectUnsubmittedEntries(state),
        selectCompletedTasks(state),
        selectUnresolvedUploads(state),
        state.drafts.getAll(),
        state.durationQuestions.getAll(),
    ];
    return (
        state.timer !== null ||
        state.unreadableRecordCount > 0 ||
        recordLists.some((records) => records.length > 0)
    );
}
