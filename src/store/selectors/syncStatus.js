// What the sync pill, Sync status and Conflict review show.
import { createSelector } from 'reselect';
import { getNextAttemptTime } from '../../domain/retrySchedule';
import { isTaskClaimable } from '../../domain/task';
import { DOWNLOADED_COLLECTIONS } from '../initialState';
import { selectIsOnline, selectSessionErrorCode } from './session';
import {
    selectAttentionCount,
    selectFailedItems,
    selectSendableItems,
    selectWaitingCount,
} from './sync';
import { selectIsTaskLocked, selectOwnTasks, selectTask } from './tasks';

export const SyncStatus = Object.freeze({
    SIGN_IN_REQUIRED: 'signInRequired',
    OFFLINE: 'offline',
    /** The server answers, but an outbox item has failed and waits for its next attempt. */
    RETRYING: 'retrying',
    SENDING: 'sending',
    /** Every waiting item depends on a refused one, or belongs to the user's previous site. */
    BLOCKED: 'blocked',
    /** `state.syncError` has the reason. */
    FAILED: 'failed',
    /** No sync has finished since the app started. */
    CONNECTING: 'connecting',
    SYNCED: 'synced',
});

/** The first condition avoids a scan of the outbox after most edits. */
function selectIsOutboxBlocked(state) {
    return selectAttentionCount(state) > 0 && selectSendableItems(state).length === 0;
}

/** The time of the earliest scheduled retry, or null. */
export const selectNextAttemptTime = createSelector([selectFailedItems], (items) => {
    const attemptTimes = items.filter((item) => !item.isRefused).map(getNextAttemptTime);
    return attemptTimes.length === 0 ? null : Math.min(...attemptTimes);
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
        return selectIsOutboxBlocked(state) ? SyncStatus.BLOCKED : SyncStatus.SENDING;
    }
    return state.lastSyncedAt === null ? SyncStatus.CONNECTING : SyncStatus.SYNCED;
}

/** The collection that is being downloaded, or undefined. */
export function selectDownloadingCollection({ isCatalogLoaded, downloadProgress }) {
    return isCatalogLoaded
        ? DOWNLOADED_COLLECTIONS.find((collection) => !downloadProgress[collection].isComplete)
        : undefined;
}

/** The unseen notices that have the same code as the first of them. */
export const selectNextNotices = createSelector([(state) => state.notices], (notices) => {
    const unseenNotices = notices.getAll().filter((notice) => !notice.isSeen);
    return unseenNotices.filter((notice) => notice.code === unseenNotices[0].code);
});

export function selectHasVisibleNotice(state, taskId) {
    return selectNextNotices(state).some((notice) => notice.id === taskId);
}

/** The tasks that can take the entries of `taskId`, itself included if queued. A new array. */
export function selectReapplyTargets(state, taskId) {
    const ownTasks = selectOwnTasks(state).filter(({ id }) => !selectIsTaskLocked(state, id));
    const task = selectTask(state, taskId);
    return isTaskClaimable(task) ? [task, ...ownTasks] : ownTasks;
}
