import { sortBy, sumBy } from 'es-toolkit';
import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { isTaskOverdue, isTaskUnfinished } from './taskListMembership';

/**
 * @typedef {object} Workload Totals over unfinished tasks.
 * @property {number} openCount
 * @property {number} inProgressCount
 * @property {number} heldCount
 * @property {number} overdueCount
 * @property {number} plannedMinutes A task without `estimatedMinutes` adds 0.
 */

const STATUS_ORDER = [TaskStatus.IN_PROGRESS, TaskStatus.ON_HOLD, TaskStatus.ASSIGNED];

export function isTaskInProgress(task) {
    return task.status === TaskStatus.IN_PROGRESS;
}

export function isTaskHeld(task) {
    return task.status === TaskStatus.ON_HOLD;
}

/** @returns {Workload} */
export function calculateWorkload(tasks, today) {
    const unfinishedTasks = tasks.filter(isTaskUnfinished);
    return {
        openCount: unfinishedTasks.length,
        inProgressCount: unfinishedTasks.filter(isTaskInProgress).length,
        heldCount: unfinishedTasks.filter(isTaskHeld).length,
        overdueCount: unfinishedTasks.filter((task) => isTaskOverdue(task, today)).length,
        plannedMinutes: sumBy(unfinishedTasks, (task) => task.estimatedMinutes ?? 0),
    };
}

/** Returns one assignee's unfinished tasks: in progress, on hold, then the rest, each by due date. */
export function listUnfinishedTasks(tasks) {
    const getStatusIndex = (task) => STATUS_ORDER.indexOf(task.status);
    return sortBy(tasks.filter(isTaskUnfinished), [getStatusIndex, 'dueDate', 'id']);
}
