import { createSelector } from 'reselect';
import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { isReleaseItem } from '../../domain/outbox';
import { getProfileConflictCode, isTaskClaimable } from '../../domain/task';

export const SyncState = Object.freeze({
    SYNCED: 'synced',
    PENDING: 'pending',
    CONFLICT: 'conflict',
    ERROR: 'error',
});

export function selectTask(state, taskId) {
    return state.tasks.get(taskId);
}

/** The user's open tasks, including the completed ones that are not yet uploaded. */
export function selectOwnTasks(state) {
    return state.tasks.getGroup('assigneeId', state.profile.id);
}

export function selectQueuedTasks(state) {
    return state.tasks.getGroup('assigneeId', null);
}

/** The tasks on Summary, in order of completion. */
export const selectCompletedTasks = createSelector([selectOwnTasks], (tasks) =>
    tasks
        .filter((task) => task.status === TaskStatus.COMPLETED)
        .sort((first, second) => first.completedAt - second.completedAt)
);

export function selectTaskConflictCode(state, taskId) {
    return getProfileConflictCode(selectTask(state, taskId), state.profile);
}

/** The task's upload whose outcome is unknown, if any. */
export function selectUnresolvedUpload(state, taskId) {
    return state.uploads.getGroup('taskId', taskId).find((upload) => upload.receipt === null);
}

/** A task is read-only while an upload of it, from any device, has an unknown outcome. */
export function selectIsTaskLocked(state, taskId) {
    return (
        selectUnresolvedUpload(state, taskId) !== undefined ||
        (selectTaskConflictCode(state, taskId) === null &&
            selectTask(state, taskId).submissionId !== null)
    );
}

export function selectIsReleasePending(state, taskId) {
    return state.outbox
        .getGroup('entityId', taskId)
        .some((item) => isReleaseItem(item) && !item.isRefused);
}

/** Whether the user can record work on the task. Doing so on a queued task claims it. */
export function selectCanWorkOnTask(state, taskId) {
    const isAvailable =
        selectTaskConflictCode(state, taskId) === null ||
        isTaskClaimable(selectTask(state, taskId));
    return isAvailable && !selectIsTaskLocked(state, taskId);
}
