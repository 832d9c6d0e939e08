import {
    addUpdatedAt,
    getReference,
    readDocument,
    readDocuments,
    runTransaction,
    ServerCollection,
} from '../database/documents.js';
import { Collection } from '../shared/constants.js';
import { MAX_NAME_LENGTH } from '../shared/limits.js';
import { getTaskTitle } from '../shared/taskDocument.js';
import { truncateText } from '../truncateText.js';

const { ASSIGNMENT_EVENTS } = ServerCollection;

async function buildNotifications({ siteId, assignedBy, assignments }) {
    const taskIds = assignments.map((assignment) => assignment.taskId);
    const tasksById = await readDocuments(Collection.TASKS, taskIds);
    const workOrderIds = Array.from(tasksById.values(), (task) => task.workOrderId);
    const assetIds = Array.from(tasksById.values(), (task) => task.assetId);
    const [workOrdersById, assetsById] = await Promise.all([
        readDocuments(Collection.WORK_ORDERS, workOrderIds),
        readDocuments(Collection.ASSETS, assetIds),
    ]);

    return assignments.map(({ taskId, assigneeId, assignmentVersion }) => {
        const task = tasksById.get(taskId);
        const collectionPath = `${Collection.USERS}/${assigneeId}/${Collection.NOTIFICATIONS}`;
        return {
            reference: getReference(collectionPath, `${taskId}_${assignmentVersion}`),
            fields: {
                siteId,
                isDeleted: false,
                taskId,
                taskTitle: truncateText(getTaskTitle(task), MAX_NAME_LENGTH),
                // A task can be imported before its work order and its asset.
                workOrderNumber: workOrdersById.get(task.workOrderId)?.number ?? '',
                assetName: assetsById.get(task.assetId)?.name ?? '',
                priority: task.priority,
                assignedBy,
            },
        };
    });
}

/**
 * Replaces an assignment event with its notifications in one transaction. A repeated delivery
 * finds no event, and a device sees all the notifications of a bulk assignment together.
 */
export async function notifyAssignee(eventId) {
    const event = await readDocument(ASSIGNMENT_EVENTS, eventId);
    if (event === null) {
        return;
    }
    const notifications = await buildNotifications(event);
    await runTransaction(async (transaction) => {
        if ((await readDocument(ASSIGNMENT_EVENTS, eventId, transaction)) === null) {
            return;
        }
        for (const { reference, fields } of notifications) {
            transaction.set(reference, addUpdatedAt(fields));
        }
        transaction.delete(getReference(ASSIGNMENT_EVENTS, eventId));
    });
}
