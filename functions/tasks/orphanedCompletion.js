import { readDocument } from '../database/documents.js';
import { isUserActiveOnSite } from '../database/documentState.js';
import { Collection, TaskStatus } from '../shared/constants.js';

/**
 * Only its assignee can upload a completed task. If that user is disabled or on another site, the
 * task must be assignable again.
 */
export async function checkIsCompletionOrphaned(transaction, task) {
    if (task.status !== TaskStatus.COMPLETED || task.submissionId !== null) {
        return false;
    }
    const assignee = await readDocument(Collection.USERS, task.assigneeId, transaction);
    return !isUserActiveOnSite(assignee, task.siteId);
}
