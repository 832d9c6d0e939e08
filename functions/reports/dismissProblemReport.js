import { assertManager } from '../auth/authorizeCaller.js';
import { addUpdatedAt, getReference, readDocument, runTransaction } from '../database/documents.js';
import { Collection, ReportStatus } from '../shared/constants.js';
import { assertReportOpen } from './reportChecks.js';

export async function dismissProblemReport({ reportId, dismissalReason }, { caller }) {
    assertManager(caller);
    await runTransaction(async (transaction) => {
        const report = await readDocument(Collection.PROBLEM_REPORTS, reportId, transaction);
        const isRepeat =
            report?.status === ReportStatus.DISMISSED && report.resolvedBy === caller.id;
        if (isRepeat) {
            return;
        }
        assertReportOpen(report, reportId, caller.siteId);
        transaction.update(
            getReference(Collection.PROBLEM_REPORTS, reportId),
            addUpdatedAt({
                status: ReportStatus.DISMISSED,
                resolvedBy: caller.id,
                resolvedAt: Date.now(),
                dismissalReason,
            })
        );
    });
    return {};
}
