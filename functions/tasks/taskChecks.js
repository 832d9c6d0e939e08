import { isLiveOnSite, isUserActiveOnSite } from '../database/documentState.js';
import { TaskStatus } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';

export function assertTaskOpen(task, taskId, siteId) {
    if (!isLiveOnSite(task, siteId)) {
        throw new AppError(ErrorCode.TASK_DELETED, `Task ${taskId} is not on site ${siteId}`);
    }
    if (task.isWorkOrderClosed) {
        throw new AppError(ErrorCode.WORK_ORDER_CLOSED, `Work order ${task.workOrderId} is closed`);
    }
}

export function assertTaskUnfinished(task) {
    if ([TaskStatus.COMPLETED, TaskStatus.UPLOADED].includes(task.status)) {
        throw new AppError(
            ErrorCode.TASK_ALREADY_COMPLETED,
            `Task ${task.id} has status "${task.status}"`
        );
    }
}

export function assertAssigneeAvailable(assignee, assigneeId, siteId) {
    if (!isUserActiveOnSite(assignee, siteId)) {
        throw new AppError(
            ErrorCode.ASSIGNEE_UNAVAILABLE,
            `User ${assigneeId} is not active on site ${siteId}`
        );
    }
}
