import { readDocument } from '../database/documents.js';
import { reportError } from '../http/errorResponses.js';
import { Collection, SubmissionOutcome } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { finishSubmission } from './processSubmission.js';

/** Finishes a submission that the caller started on a device that may never call again. */
export async function resumeSubmission({ submissionId }, { caller, cmms }) {
    const submission = await readDocument(Collection.SUBMISSIONS, submissionId);
    if (submission?.userId !== caller.id || submission.siteId !== caller.siteId) {
        throw new AppError(
            ErrorCode.PERMISSION_DENIED,
            `User ${caller.id} has no submission ${submissionId} on site ${caller.siteId}`
        );
    }
    if (submission.outcome !== SubmissionOutcome.UNKNOWN) {
        return { outcome: submission.outcome };
    }
    try {
        const { outcome } = await finishSubmission(submission, cmms);
        return { outcome };
    } catch (error) {
        reportError(error);
        return { outcome: SubmissionOutcome.UNKNOWN };
    }
}
