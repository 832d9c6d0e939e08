import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { addUpdatedAt, getReference, ServerCollection } from '../database/documents.js';

/**
 * Writes the event that triggers notifyAssignee, in the transaction that makes the assignments.
 *
 * @param {object} transaction
 * @param {Task[]} tasks The tasks after their change of assignee.
 * @param {string|null} assignedBy A user id, or null for the CMMS.
 */
export function writeAssignmentEvent(transaction, tasks, assignedBy) {
    const assignments = tasks
        .filter((task) => task.assigneeId !== null && task.assigneeId !== assignedBy)
        .filter((task) => !task.isDeleted && !task.isWorkOrderClosed)
        .map((task) => ({ taskId: task.id, ...pick(task, ['assigneeId', 'assignmentVersion']) }));
    if (assignments.length > 0) {
        transaction.create(
            getReference(ServerCollection.ASSIGNMENT_EVENTS, randomUUID()),
            addUpdatedAt({ siteId: tasks[0].siteId, assignedBy, assignments })
        );
    }
}
