import { sortBy } from 'es-toolkit';
import { createSelector } from 'reselect';
import { isWorkOrderOpen } from '../../domain/workOrder';
import { sortNaturally } from '../../utils/naturalSort';
import { selectIsManager } from './session';

/** In the natural order of their numbers. */
export const selectOpenWorkOrders = createSelector([(state) => state.workOrders], (workOrders) =>
    sortNaturally(workOrders.getAll().filter(isWorkOrderOpen), (workOrder) => workOrder.number)
);

/** `(state, workOrderId)`: the tasks that are not yet uploaded, by due date. */
export const selectWorkOrderTasks = createSelector(
    [(state, workOrderId) => state.tasks.getGroup('workOrderId', workOrderId)],
    (tasks) => sortBy(tasks, ['dueDate', 'id'])
);

export function selectHasOwnWorkOrderTask(state, workOrderId) {
    return state.tasks
        .getGroup('workOrderId', workOrderId)
        .some((task) => task.assigneeId === state.profile.id);
}

export function selectCanAddWorkOrderTask(state, workOrderId) {
    return (
        isWorkOrderOpen(state.workOrders.get(workOrderId)) &&
        (selectIsManager(state) || selectHasOwnWorkOrderTask(state, workOrderId))
    );
}
