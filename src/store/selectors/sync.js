import { pick, sortBy, uniqBy } from 'es-toolkit';
import { createSelector } from 'reselect';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { findSendableItems } from '../../domain/outbox';
import { isOnOtherSite } from '../../domain/site';
import { selectUnsubmittedEntries, selectUnsubmittedTaskEntries } from './entries';
import {
    selectCompletedTasks,
    selectIsReleasePending,
    selectOwnTasks,
    selectTask,
    selectTaskConflictCode,
    selectUnresolvedUpload,
    SyncState,
} from './tasks';

function sortBySequence(items) {
    return sortBy(items, ['sequenceNumber']);
}

/** One outbox item for each change as the user counts them: all items of an entry are one. */
export const selectWaitingItems = createSelector([(state) => state.outbox], (outbox) =>
    sortBySequence(
        outbox
            .listGroupKeys('waitingChangeId')
            .map((id) => outbox.getGroup('waitingChangeId', id)[0])
    )
);

export function selectWaitingCount(state) {
    return state.outbox.countGroups('waitingChangeId');
}

/** Whether `item` is of an undeleted entry on a previous site's task or unsent problem report. */
function selectIsOtherSiteEntryItem(state, { entity, entityId, taskId, reportId }) {
    const parentRecord = state.outbox.hasGroup('entityId', reportId)
        ? state.problemReports.get(reportId)
        : selectTask(state, taskId);
    return (
        entity === Collection.TASK_ENTRIES &&
        isOnOtherSite(parentRecord, state.profile.siteId) &&
        !state.taskEntries.get(entityId)?.isDeleted
    );
}

/**
 * Omits the entries of a previous site, which wait until the user is moved back or discards them. A
 * new array on each call.
 */
export function selectSendableItems(state) {
    return findSendableItems(
        state.outbox.getAll().filter((item) => !selectIsOtherSiteEntryItem(state, item))
    );
}

/** The items that are refused or wait for a retry. */
export function selectFailedItems(state) {
    return state.outbox.getGroup('hasFailed', true);
}

export const selectRefusedItems = createSelector([selectFailedItems], (items) =>
    sortBySequence(items.filter((item) => item.isRefused))
);

export const selectUnresolvedUploads = createSelector([(state) => state.uploads], (uploads) =>
    uploads.getAll().filter((upload) => upload.receipt === null)
);

/**
 * `{ taskId, submissionId }` of each submission that locks the user's work, and that no request of
 * this device will finish. A new array on each call.
 */
export function selectOtherDeviceSubmissions(state) {
    // After a change of site, the server refuses every request about the previous one.
    const isOnSite = (record) => record.siteId === state.profile.siteId;
    const locks = [
        ...selectOwnTasks(state)
            .filter(isOnSite)
            .map(({ id, submissionId }) => ({ taskId: id, submissionId })),
        ...selectUnsubmittedEntries(state)
            .filter(isOnSite)
            .map((entry) => pick(entry, ['taskId', 'submissionId'])),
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
    return state.taskEntries
        .listGroupKeys('ownUnsubmittedTaskId')
        .filter((taskId) => selectEntryConflictCode(state, taskId) !== null);
}

export const selectDeferredQuestions = createSelector(
    [(state) => state.durationQuestions],
    (questions) => questions.getAll().filter((question) => question.isDeferred)
);

/** The number of rows under "Needs your attention". */
export function selectAttentionCount(state) {
    return (
        selectConflictTaskIds(state).length +
        selectRefusedItems(state).length +
        selectDeferredQuestions(state).length
    );
}

export function selectTaskSyncState(state, taskId) {
    if (selectFailedItems(state).some((item) => item.isRefused && item.taskId === taskId)) {
        return SyncState.ERROR;
    }
    if (selectEntryConflictCode(state, taskId) !== null) {
        return SyncState.CONFLICT;
    }
    return state.outbox.hasGroup('taskId', taskId) ? SyncState.PENDING : SyncState.SYNCED;
}

/** Whether deleting the user's database could lose anything. */
export function selectHasUnsentWork(state) {
    const recordLists = [
        state.outbox.getAll(),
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
