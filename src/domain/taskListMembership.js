import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { isTaskOpen } from './task';

/** An unfinished task is queued, assigned, in progress or on hold. */
export function isTaskUnfinished(task) {
    return isTaskOpen(task) && task.status !== TaskStatus.COMPLETED;
}

export function isTaskOverdue(task, today) {
    return task.dueDate < today && isTaskUnfinished(task);
}

export function isHomeTask(task, userId, today) {
    if (task.assigneeId !== userId || !isTaskUnfinished(task)) {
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
    return task.assigneeId === userId && task.dueDate > today && isTaskUnfinished(task);
}

export function isQueueTask(task) {
    return task.assigneeId === null && isTaskUnfinished(task);
}
