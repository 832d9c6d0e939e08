// The pipeline of every submission kind: lock the work, post it to the CMMS, store the outcome.
// Each step is safe to repeat, so any device can resume a submission that was interrupted.
import { readDocuments } from '../database/documents.js';
import { Collection, SubmissionOutcome } from '../shared/constants.js';
import { ErrorCode } from '../shared/errors.js';
import { storeAcceptance, storeRefusal } from './settleSubmission.js';
import { startSubmission } from './startSubmission.js';
import { buildCmmsSubmission } from './submissionRecords.js';

/** Returns the accepted or refused submission. When this throws, the locks stay. */
export async function finishSubmission(submission, cmms) {
    // The entries are locked, so every attempt posts the same body.
    const entriesById = await readDocuments(Collection.TASK_ENTRIES, submission.entryIds);
    const entries = [...entriesById.values()];
    try {
        const body = buildCmmsSubmission(submission, entries);
        const acceptance = await cmms.postSubmission(submission.id, body);
        return await storeAcceptance(submission, entries, acceptance);
    } catch (error) {
        if (error.code === ErrorCode.CMMS_REFUSED) {
            return storeRefusal(submission, error);
        }
        throw error;
    }
}

/** Returns the accepted or refused submission for `input`, or throws if the outcome is unknown. */
export async function processSubmission(input, { caller, cmms }) {
    const { submissionId, ...fields } = input;
    const submission = await startSubmission({
        ...fields,
        id: submissionId,
        siteId: caller.siteId,
        userId: caller.id,
        technicianName: caller.displayName,
    });
    if (submission.outcome !== SubmissionOutcome.UNKNOWN) {
        return submission;
    }
    const finishedSubmission = await finishSubmission(submission, cmms);
    if (submission.id === submissionId) {
        return finishedSubmission;
    }
    // That was the caller's earlier submission on this task, whose lock `input` was waiting for.
    return processSubmission(input, { caller, cmms });
}
