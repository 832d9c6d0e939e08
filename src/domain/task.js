import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { isOnOtherSite } from './site';

const UNSUBMITTABLE_CONFLICT_CODES = [
    ErrorCode.TASK_DELETED,
    ErrorCode.TASK_ON_OTHER_SITE,
    ErrorCode.WORK_ORDER_CLOSED,
];

/** An open task can still be worked on or uploaded by someone. */
export function isTaskOpen(task) {
    return !task.isDeleted && !task.isWorkOrderClosed && task.status !== TaskStatus.UPLOADED;
}

export function isTaskClaimable(task) {
    return task !== undefined && isTaskOpen(task) && task.assigneeId === null;
}

/** Returns the reason that `userId` does not hold `task`, or null if they hold it. */
export function getTaskConflictCode(task, userId) {
    if (!task || task.isDeleted) {
        return ErrorCode.TASK_DELETED;
    }
    if (task.isWorkOrderClosed) {
        return ErrorCode.WORK_ORDER_CLOSED;
    }
    if (task.status === TaskStatus.UPLOADED) {
        return ErrorCode.TASK_ALREADY_UPLOADED;
    }
    return task.assigneeId === userId ? null : ErrorCode.TASK_REASSIGNED;
}

/**
 * Like getTaskConflictCode, for the signed-in `profile`. The rules deny the tasks of a user's
 * previous site, so their snapshots are marked as deleted although the tasks exist.
 */
export function getProfileConflictCode(task, profile) {
    return task?.isDeleted && isOnOtherSite(task, profile.siteId)
        ? ErrorCode.TASK_ON_OTHER_SITE
        : getTaskConflictCode(task, profile.id);
}

/** An entry cannot change its site. */
export function canReapplyEntries(conflictCode) {
    return conflictCode !== ErrorCode.TASK_ON_OTHER_SITE;
}

/** Whether the server still accepts the user's entries on a task with this conflict. */
export function canSendAnyway(conflictCode) {
    return !UNSUBMITTABLE_CONFLICT_CODES.includes(conflictCode);
}
