// What a planner would do in the CMMS. `site` is the result of useCmmsSite.
import { Priority, Role } from '@shiftwrench/functions/shared/constants';
import { lightFormat } from 'date-fns';
import { CmmsRoute, FaultType } from '../../cmms/faults.js';
import { getAppControl } from './appFrame.js';

// Sign-in stays available, because only a signed-in user's panel can end the outage.
const OUTAGE_ROUTES = [CmmsRoute.SUBMISSIONS, CmmsRoute.TASKS, CmmsRoute.ATTACHMENTS];

export function findColleague({ users, userId }, task) {
    return users.find(
        ({ id, role, isActive }) =>
            isActive && role === Role.TECHNICIAN && id !== userId && id !== task.assigneeId
    );
}

/** Resolves to false when the device is not registered for notifications. */
export function emitPush(task) {
    return getAppControl().emitPush({
        taskId: task.id,
        taskTitle: task.title,
        workOrderNumber: task.workOrder.number,
        assetName: task.asset.name,
    });
}

/** Creates an urgent task for the signed-in user on `workOrder`, and returns it. */
export async function assignNewTask({ cmms, userId }, { workOrder, asset }) {
    const title = `Check the noise on ${asset.code}`;
    const task = await cmms.saveRecord('tasks', {
        id: crypto.randomUUID(),
        workOrderId: workOrder.id,
        assetId: asset.id,
        description: title,
        priority: Priority.URGENT,
        dueDate: lightFormat(getAppControl().adapters.clock.getTime(), 'yyyy-MM-dd'),
        assigneeId: userId,
    });
    return { ...task, title, workOrder, asset };
}

export function startOutage({ cmms }) {
    return Promise.all(
        OUTAGE_ROUTES.map((route) =>
            cmms.injectFault({ route, type: FaultType.ERROR_STATUS, count: null })
        )
    );
}
