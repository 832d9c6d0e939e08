import { SubmissionOutcome } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { CmmsRoute, FaultType } from '../../../dev/cmms/faults';
import { createTestSite } from '../../support/testSite';
import { addEntry, buildHandover, signInUser } from './functionsClient';

let site;
let session;
let submissionId;

/** Leaves a handover that the CMMS has committed and Firestore has not. */
beforeEach(async () => {
    site = await createTestSite();
    session = await signInUser(site.users.sam);
    await addEntry(site);
    await site.cmms.injectFault({ route: CmmsRoute.SUBMISSIONS, type: FaultType.DROP_REPLY });
    const handover = buildHandover(site.tasks[0]);
    submissionId = handover.submissionId;
    await Promise.allSettled([session.callFunction('releaseTask', handover)]);
});

test('finishes the submission without counting its entries again', async () => {
    const { outcome } = await session.callFunction('resumeSubmission', { submissionId });

    expect(outcome).toBe(SubmissionOutcome.ACCEPTED);
    expect(await site.cmms.getSubmittedEntries()).toHaveLength(1);
});

test('reports an unknown outcome while the CMMS is down', async () => {
    await site.cmms.injectFault({ route: CmmsRoute.SUBMISSIONS, type: FaultType.ERROR_STATUS });

    const { outcome } = await session.callFunction('resumeSubmission', { submissionId });

    expect(outcome).toBe(SubmissionOutcome.UNKNOWN);
});

test("refuses a colleague's submission", async () => {
    const colleagueSession = await signInUser(site.users.alex);

    const call = colleagueSession.callFunction('resumeSubmission', { submissionId });

    await expect(call).rejects.toMatchObject({ code: ErrorCode.PERMISSION_DENIED });
});
