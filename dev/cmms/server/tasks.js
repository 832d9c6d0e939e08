import { WorkOrderStatus } from '@shiftwrench/functions/shared/constants';
import { omit } from 'es-toolkit';
import { HttpError } from './HttpError.js';

function getNextWorkOrderNumber(site) {
    const highestNumber = site
        .listRecords('workOrders')
        .map((workOrder) => Number(workOrder.number.replace(/\D/g, '')))
        .reduce((maximum, number) => Math.max(maximum, number), 0);
    return `WO-${highestNumber + 1}`;
}

function createWorkOrder(site, newTask) {
    return site.saveRecord('workOrders', {
        id: newTask.workOrderId,
        number: getNextWorkOrderNumber(site),
        title: newTask.workOrderTitle,
        assetId: newTask.assetId,
        status: WorkOrderStatus.OPEN,
    });
}

/** Saves the task, and its work order if that is new, or throws the refusal and saves nothing. */
export function createTask(site, taskId, newTask) {
    if (!site.findRecord('assets', newTask.assetId)) {
        throw new HttpError(404, 'ASSET_NOT_FOUND', 'The asset no longer exists.');
    }
    if (newTask.assigneeId !== null && !site.findRecord('users', newTask.assigneeId)?.isActive) {
        throw new HttpError(422, 'ASSIGNEE_UNAVAILABLE', 'That person cannot be assigned work.');
    }
    let workOrder = site.findRecord('workOrders', newTask.workOrderId);
    if (!workOrder && newTask.isNewWorkOrder) {
        workOrder = createWorkOrder(site, newTask);
    }
    if (!workOrder) {
        throw new HttpError(404, 'WORK_ORDER_NOT_FOUND', 'The work order no longer exists.');
    }
    if (workOrder.status === WorkOrderStatus.CLOSED) {
        throw new HttpError(409, 'WORK_ORDER_CLOSED', 'The work order is closed.');
    }
    const taskFields = omit(newTask, ['siteId', 'isNewWorkOrder', 'workOrderTitle']);
    return site.saveRecord('tasks', { ...taskFields, id: taskId });
}
