import { TaskStatus } from '@shiftwrench/functions/shared/constants';

/** An open task still needs work: it is queued, assigned, in progress or on hold. */
export function isTaskOpen(task) {
    return (
        !task.isDeleted &&
        !task.isWorkOrderClosed &&
        task.status !== TaskStatus.COMPLETED &&
        task.status !== TaskStatus.UPLOADED
    );
}

export function isTaskOverdue(task, today) {
    return task.dueDate < today && isTaskOpen(task);
}

export function isHomeTask(task, userId, today) {
    if (task.assigneeId !== userId || !isTaskOpen(task)) {
        return false;
    }
    return (
        task.dueDate <= today ||
        task.status === TaskStatus.IN_PROGRESS ||
        task.status === TaskStatus.ON_HOLD ||
        task.pinned ||
        task.claimedDate === today
    );
}

export function isUpcomingTask(task, userId, today) {
    return task.assigneeId === userId && task.dueDate > today && isTaskOpen(task);
}

export function isQueueTask(task) {
    return task.assigneeId === null && isTaskOpen(task);
}
