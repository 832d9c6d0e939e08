import { chunk, partition } from 'es-toolkit';
import {
    addUpdatedAt,
    findDocuments,
    getReference,
    readDocuments,
    runTransaction,
} from '../database/documents.js';
import { isWorkOrderClosed } from '../database/documentState.js';
import { Collection } from '../shared/constants.js';

const MAX_VALUES_PER_IN_FILTER = 30;
const MAX_TASKS_PER_TRANSACTION = 250;

async function findOutdatedTaskIds(workOrders, isClosed) {
    const workOrderIds = workOrders.map((workOrder) => workOrder.id);
    const taskPages = await Promise.all(
        chunk(workOrderIds, MAX_VALUES_PER_IN_FILTER).map((ids) =>
            findDocuments(Collection.TASKS, { workOrderId: ids, isWorkOrderClosed: !isClosed })
        )
    );
    return taskPages.flat().map((task) => task.id);
}

/** Reads the work orders again, since a concurrent import may have changed them. */
async function updateTasks(transaction, taskIds) {
    const tasks = [...(await readDocuments(Collection.TASKS, taskIds, transaction)).values()];
    const workOrderIds = tasks.map((task) => task.workOrderId);
    const workOrdersById = await readDocuments(Collection.WORK_ORDERS, workOrderIds, transaction);
    for (const task of tasks.filter(({ workOrderId }) => workOrdersById.has(workOrderId))) {
        const isClosed = isWorkOrderClosed(workOrdersById.get(task.workOrderId));
        transaction.update(
            getReference(Collection.TASKS, task.id),
            addUpdatedAt({ isWorkOrderClosed: isClosed })
        );
    }
}

/** Sets or clears `isWorkOrderClosed` on the stored tasks of `workOrders`. */
export async function propagateWorkOrderStatus(workOrders) {
    const [closedWorkOrders, openWorkOrders] = partition(workOrders, isWorkOrderClosed);
    const taskIdGroups = await Promise.all([
        findOutdatedTaskIds(closedWorkOrders, true),
        findOutdatedTaskIds(openWorkOrders, false),
    ]);
    for (const taskIds of chunk(taskIdGroups.flat(), MAX_TASKS_PER_TRANSACTION)) {
        await runTransaction((transaction) => updateTasks(transaction, taskIds));
    }
}
