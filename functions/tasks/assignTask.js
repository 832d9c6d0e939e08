import { assertManager } from '../auth/authorizeCaller.js';
import { addUpdatedAt, getReference, readDocument, runTransaction } from '../database/documents.js';
import { isLiveOnSite } from '../database/documentState.js';
import { writeAssignmentEvent } from '../notifications/assignmentEvents.js';
import { Collection } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { buildReassignmentFields } from '../shared/taskDocument.js';
import { finishSubmission } from '../submissions/processSubmission.js';
import { checkIsCompletionOrphaned } from './orphanedCompletion.js';
import { assertAssigneeAvailable, assertTaskOpen, assertTaskUnfinished } from './taskChecks.js';

function buildLockedError(task) {
    return new AppError(
        ErrorCode.TASK_LOCKED,
        `Task ${task.id} is locked by submission ${task.submissionId}`
    );
}

/** The device that locked the task may never call again, so this call resumes its submission. */
async function finishLockingSubmission(taskId, { caller, cmms }) {
    const task = await readDocument(Collection.TASKS, taskId);
    if (!isLiveOnSite(task, caller.siteId) || task.submissionId === null) {
        return;
    }
    try {
        await finishSubmission(await readDocument(Collection.SUBMISSIONS, task.submissionId), cmms);
    } catch (error) {
        throw error.code === ErrorCode.CMMS_UNAVAILABLE ? buildLockedError(task) : error;
    }
}

/** True if the task already had `assigneeId`, or an earlier delivery of this call assigned it. */
function isAssignmentApplied(task, { assigneeId, assignmentVersion }) {
    return (
        task.assigneeId === assigneeId &&
        [assignmentVersion, assignmentVersion + 1].includes(task.assignmentVersion)
    );
}

async function assertAssignable(transaction, task, assignmentVersion) {
    if (task.assignmentVersion !== assignmentVersion) {
        throw new AppError(
            ErrorCode.ASSIGNMENT_CHANGED,
            `Task ${task.id} has assignmentVersion ${task.assignmentVersion}, not ${assignmentVersion}`
        );
    }
    if (!(await checkIsCompletionOrphaned(transaction, task))) {
        assertTaskUnfinished(task);
    }
    if (task.submissionId !== null) {
        throw buildLockedError(task);
    }
}

/** Assigns the task to `assigneeId`, or queues it, unless `assignmentVersion` is outdated. */
export async function assignTask(assignment, { caller, cmms }) {
    const { taskId, assigneeId, assignmentVersion } = assignment;
    assertManager(caller);
    await finishLockingSubmission(taskId, { caller, cmms });
    await runTransaction(async (transaction) => {
        const task = await readDocument(Collection.TASKS, taskId, transaction);
        if (task?.siteId === caller.siteId && isAssignmentApplied(task, assignment)) {
            return;
        }
        assertTaskOpen(task, taskId, caller.siteId);
        await assertAssignable(transaction, task, assignmentVersion);
        if (assigneeId !== null) {
            const assignee = await readDocument(Collection.USERS, assigneeId, transaction);
            assertAssigneeAvailable(assignee, assigneeId, caller.siteId);
        }
        const fields = buildReassignmentFields(task, assigneeId);
        // This assignment is newer than one that an import deferred while the task was completed.
        const changes = addUpdatedAt({ ...fields, hasPendingAssignment: false });
        transaction.update(getReference(Collection.TASKS, taskId), changes);
        writeAssignmentEvent(transaction, [{ ...task, ...fields }], caller.id);
    });
    return {};
}
