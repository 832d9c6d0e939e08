import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';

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

/** Whether the CMMS still accepts entries on a task with this conflict. */
export function canSendAnyway(conflictCode) {
    return conflictCode !== ErrorCode.TASK_DELETED && conflictCode !== ErrorCode.WORK_ORDER_CLOSED;
}
