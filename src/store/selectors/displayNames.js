// The names by which screens refer to a task, a work order or a user.
import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';
import { getWorkOrderLabel } from '../../config/labels';
import { selectTask } from './tasks';

export function selectWorkOrderLabel(state, taskId) {
    const task = selectTask(state, taskId);
    return getWorkOrderLabel(task, state.workOrders.get(task?.workOrderId));
}

export function selectTaskTitle(state, taskId) {
    const task = selectTask(state, taskId);
    return task === undefined ? 'Deleted task' : getTaskTitle(task);
}

/** "WO-1042 · Replace drive-end bearing" */
export function selectTaskCaption(state, taskId) {
    return `${selectWorkOrderLabel(state, taskId)} · ${selectTaskTitle(state, taskId)}`;
}

/** Null when `userId` is null or the signed-in user. */
export function selectColleagueName(state, userId) {
    return userId === null || userId === state.profile.id
        ? null
        : (state.users.get(userId)?.displayName ?? 'a colleague');
}
