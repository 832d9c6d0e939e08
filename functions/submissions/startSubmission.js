import { omit } from 'es-toolkit';
import {
    addUpdatedAt,
    findDocuments,
    getReference,
    readDocument,
    readDocuments,
    runTransaction,
    ServerCollection,
} from '../database/documents.js';
import { Collection, SubmissionKind, SubmissionOutcome } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { selectEntries } from './selectEntries.js';
import { getLockId, shouldLockTask } from './submissionDocument.js';

function isSameOperation(submission, request) {
    const fields = ['userId', 'taskId', 'kind'];
    return fields.every((field) => submission[field] === request[field]);
}

function buildRefusedSubmission(request, { code, details }) {
    return { ...request, outcome: SubmissionOutcome.REFUSED, error: { code, details } };
}

/** Returns the submission stored under the request's id, else the user's unfinished one, or null. */
async function readStartedSubmission(transaction, request) {
    const submission = await readDocument(Collection.SUBMISSIONS, request.id, transaction);
    if (submission === null) {
        const lockId = getLockId(request);
        const lock = await readDocument(ServerCollection.SUBMISSION_LOCKS, lockId, transaction);
        return lock && readDocument(Collection.SUBMISSIONS, lock.submissionId, transaction);
    }
    if (!isSameOperation(submission, request)) {
        const details = { field: 'submissionId' };
        return buildRefusedSubmission(request, { code: ErrorCode.INVALID_INPUT, details });
    }
    return submission;
}

/** Returns the accepted submission of the request's last entry, if all are submitted, or null. */
async function readSubmissionOfEntries(transaction, { entryIds, userId }, entriesById) {
    const entries = entryIds.map((id) => entriesById.get(id));
    const isSubmitted = (entry) => entry?.isSubmitted && entry.authorId === userId;
    return entries.length > 0 && entries.every(isSubmitted)
        ? readDocument(Collection.SUBMISSIONS, entries.at(-1).submissionId, transaction)
        : null;
}

/** Returns the task's last accepted submission if `request` repeats it, or null. */
async function readSubmissionOfTask(transaction, request, task) {
    if (!task?.lastSubmissionId) {
        return null;
    }
    const previous = await readDocument(Collection.SUBMISSIONS, task.lastSubmissionId, transaction);
    // A task is completed once, but it can be handed over once for each assignment.
    const isSameAssignment =
        request.kind === SubmissionKind.COMPLETION ||
        previous.assignmentVersion === request.assignmentVersion;
    return isSameOperation(previous, request) && isSameAssignment ? previous : null;
}

function buildSubmission(request, task, entriesById) {
    try {
        const entryIds = selectEntries(request, task, entriesById).map((entry) => entry.id);
        return { ...request, entryIds, outcome: SubmissionOutcome.UNKNOWN };
    } catch (error) {
        if (!(error instanceof AppError)) {
            throw error;
        }
        return buildRefusedSubmission(request, error);
    }
}

function writeLocks(transaction, submission) {
    const lock = addUpdatedAt({ submissionId: submission.id });
    const lockId = getLockId(submission);
    transaction.create(getReference(ServerCollection.SUBMISSION_LOCKS, lockId), lock);
    for (const entryId of submission.entryIds) {
        transaction.update(getReference(Collection.TASK_ENTRIES, entryId), lock);
    }
    if (shouldLockTask(submission)) {
        transaction.update(getReference(Collection.TASKS, submission.taskId), lock);
    }
}

/**
 * Returns the stored submission that equals or precedes `request`. Without one, it stores the
 * request: either with its entries and task locked, or as refused, so that a late duplicate of the
 * call cannot succeed after the user has been told that it failed.
 */
export async function startSubmission(request) {
    const { siteId, taskId, userId } = request;
    // An entry that arrives after this query stays unsubmitted, and visible to its author.
    const unsubmittedEntries = await findDocuments(Collection.TASK_ENTRIES, {
        siteId,
        taskId,
        authorId: userId,
        isSubmitted: false,
        isDeleted: false,
    });
    const entryIds = [...request.entryIds, ...unsubmittedEntries.map((entry) => entry.id)];

    return runTransaction(async (transaction) => {
        const startedSubmission = await readStartedSubmission(transaction, request);
        if (startedSubmission !== null) {
            return startedSubmission;
        }
        const task = await readDocument(Collection.TASKS, taskId, transaction);
        const entriesById = await readDocuments(Collection.TASK_ENTRIES, entryIds, transaction);
        // Another of the user's devices may have submitted the same work under its own id.
        const acceptedSubmission = shouldLockTask(request)
            ? await readSubmissionOfTask(transaction, request, task)
            : await readSubmissionOfEntries(transaction, request, entriesById);
        if (acceptedSubmission !== null) {
            return acceptedSubmission;
        }

        const submission = buildSubmission(request, task, entriesById);
        transaction.create(
            getReference(Collection.SUBMISSIONS, submission.id),
            addUpdatedAt(omit(submission, ['id']))
        );
        if (submission.outcome === SubmissionOutcome.UNKNOWN) {
            writeLocks(transaction, submission);
        }
        return submission;
    });
}
