import { pick } from 'es-toolkit';
import { reportError } from '../http/errorResponses.js';
import { UPLOAD_DEADLINE_MS } from '../serverLimits.js';
import { SubmissionOutcome } from '../shared/constants.js';
import { ErrorCode } from '../shared/errors.js';
import { processSubmission } from './processSubmission.js';

function buildUnknownResult(code) {
    return { outcome: SubmissionOutcome.UNKNOWN, error: { code, details: {} } };
}

async function uploadTask(input, context) {
    try {
        return pick(await processSubmission(input, context), ['outcome', 'receipt', 'error']);
    } catch (error) {
        return buildUnknownResult(reportError(error).code);
    }
}

/** Submissions run in sequence, because tasks that used the same part contend for its document. */
export async function uploadTasks({ submissions }, context) {
    const deadline = Date.now() + UPLOAD_DEADLINE_MS;
    const results = [];
    for (const input of submissions) {
        const result =
            Date.now() < deadline
                ? await uploadTask(input, context)
                : buildUnknownResult(ErrorCode.CMMS_UNAVAILABLE);
        results.push({ submissionId: input.submissionId, taskId: input.taskId, ...result });
    }
    return { results };
}
