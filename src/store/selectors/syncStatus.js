// What the sync pill, Sync status and Conflict review show.
import { minBy } from 'es-toolkit';
import { createSelector } from 'reselect';
import { getNextAttemptTime } from '../../domain/retrySchedule';
import { isTaskClaimable } from '../../domain/task';
import { DOWNLOADED_COLLECTIONS } from '../initialState';
import { selectIsOnline, selectSessionErrorCode } from './session';
import { selectWaitingCount } from './sync';
import { selectIsTaskLocked, selectOwnTasks, selectTask } from './tasks';

export const SyncStatus = Object.freeze({
    SIGN_IN_REQUIRED: 'signInRequired',
    OFFLINE: 'offline',
    /** The server answers, but an outbox item has failed and waits for its next attempt. */
    RETRYING: 'retrying',
    SENDING: 'sending',
    /** `state.syncError` has the reason. */
    FAILED: 'failed',
    /** No sync has finished since the app started. */
    CONNECTING: 'connecting',
    SYNCED: 'synced',
});

const MAX_DISPLAYED_NOTICE_COUNT = 3;

function isAwaitingRetry(item) {
    return item.attempts > 0 && !item.isRefused;
}

/** The time of the earliest scheduled retry, or null. */
export const selectNextAttemptTime = createSelector([(state) => state.outbox], (outbox) => {
    const nextItem = minBy(outbox.getAll().filter(isAwaitingRetry), getNextAttemptTime);
    return nextItem === undefined ? null : getNextAttemptTime(nextItem);
});

export function selectSyncStatus(state) {
    if (selectSessionErrorCode(state) !== null) {
        return SyncStatus.SIGN_IN_REQUIRED;
    }
    if (!selectIsOnline(state)) {
        return SyncStatus.OFFLINE;
    }
    if (selectNextAttemptTime(state) !== null) {
        return SyncStatus.RETRYING;
    }
    if (state.syncError !== null) {
        return SyncStatus.FAILED;
    }
    if (selectWaitingCount(state) > 0) {
        return SyncStatus.SENDING;
    }
    return state.lastSyncedAt === null ? SyncStatus.CONNECTING : SyncStatus.SYNCED;
}

export const selectDeferredQuestions = createSelector(
    [(state) => state.durationQuestions],
    (questions) => questions.getAll().filter((question) => question.isDeferred)
);

/** The collection that is being downloaded, or undefined. */
export function selectDownloadingCollection({ isCatalogLoaded, downloadProgress }) {
    return isCatalogLoaded
        ? DOWNLOADED_COLLECTIONS.find((collection) => !downloadProgress[collection].isComplete)
        : undefined;
}

/** The first few unseen notices that have the same code. */
export const selectNextNotices = createSelector([(state) => state.notices], (notices) =>
    notices
        .getAll()
        .filter((notice) => !notice.isSeen)
        .filter((notice, _index, [firstNotice]) => notice.code === firstNotice.code)
        .slice(0, MAX_DISPLAYED_NOTICE_COUNT)
);

/** The tasks that can take the entries of `taskId`, itself included if queued. A new array. */
export function selectReapplyTargets(state, taskId) {
    const ownTasks = selectOwnTasks(state).filter(({ id }) => !selectIsTaskLocked(state, id));
    const task = selectTask(state, taskId);
    return isTaskClaimable(task) ? [task, ...ownTasks] : ownTasks;
}
