import { SubmissionKind, SubmissionOutcome } from '../shared/constants.js';
import { AppError } from '../shared/errors.js';
import { processSubmission } from './processSubmission.js';

/** Submits the caller's entries on the task and returns the task to the queue. */
export async function releaseTask(input, context) {
    const { outcome, receipt, error } = await processSubmission(
        { ...input, kind: SubmissionKind.HANDOVER, entryIds: [] },
        context
    );
    if (outcome === SubmissionOutcome.REFUSED) {
        throw new AppError(error.code, `Handover ${input.submissionId} was refused`, {
            details: error.details,
        });
    }
    return { receipt };
}
