import { millisecondsInMinute } from 'date-fns/constants';
import { Collection, FunctionName, ReportStatus } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import {
    dismissProblemReportSchema,
    problemReportSchema,
} from '@shiftwrench/functions/shared/requestSchemas';
import { Operation, Transport } from '../domain/outbox';
import { buildReportPhotosQuery } from '../domain/queries';
import { isOnOtherSite } from '../domain/site';
import { removeDraft } from '../store/changes/draftChanges';
import { deleteEntry } from '../store/changes/entryChanges';
import { selectEntries } from '../store/selectors/entries';
import { selectOtherDeviceConversions } from '../store/selectors/reports';
import { selectIsManager, selectQueryScope } from '../store/selectors/session';
import { hasDelayElapsed } from '../utils/elapsedTime';
import { assertAssetExists, assertManager, assertReportOpen } from './planningChecks';

/** The delay before the first attempt to resume a conversion, and between attempts. */
const RESUME_DELAY_MS = 10 * millisecondsInMinute;

function assertAssetOnSite(state, assetId, draftSiteId) {
    // The assets of a previous site are usually not loaded.
    const asset = state.assets.get(assetId) ?? { siteId: draftSiteId };
    if (isOnOtherSite(asset, state.profile.siteId)) {
        throw new AppError(
            ErrorCode.REPORT_ON_OTHER_SITE,
            `Asset ${assetId} is on site ${asset.siteId}`,
            { details: { field: 'assetId' } }
        );
    }
}

/** Problem reports. A manager converts one with AssignmentService.createTask. */
export class ProblemReportService {
    constructor({ store, clock, serverService, snapshotService }) {
        this.store = store;
        this.clock = clock;
        this.serverService = serverService;
        this.snapshotService = snapshotService;
        this.lastResumedAt = 0;
    }

    /**
     * The form chooses `reportId`, because its photos are saved as entries before the report.
     * `draftSiteId` is the site on which the form was first opened.
     */
    createReport({ reportId, draftId, draftSiteId, ...input }) {
        return this.store.runTransaction((transaction) => {
            const { state, now } = transaction;
            removeDraft(transaction, draftId);
            if (state.problemReports.get(reportId) !== undefined) {
                return;
            }
            const fields = parseInput(problemReportSchema, input);
            assertAssetExists(state, fields.assetId);
            assertAssetOnSite(state, fields.assetId, draftSiteId);
            transaction.enqueueItem({
                entity: Collection.PROBLEM_REPORTS,
                entityId: reportId,
                taskId: null,
                op: Operation.CREATE,
                payload: {
                    ...fields,
                    // The rules then deny the write if the user has moved to another site.
                    siteId: state.profile.siteId,
                    authorId: state.profile.id,
                    createdAt: now,
                    isDeleted: false,
                    status: ReportStatus.OPEN,
                    resolvedBy: null,
                    resolvedAt: null,
                    convertedTaskId: null,
                    dismissalReason: '',
                },
            });
        });
    }

    /** Deletes a form's draft and photos, unless the report has been saved. */
    discardReportDraft({ reportId, draftId }) {
        return this.store.runTransaction((transaction) => {
            if (transaction.state.problemReports.get(reportId) !== undefined) {
                return;
            }
            for (const photo of selectEntries(transaction.state, reportId)) {
                deleteEntry(transaction, photo);
            }
            removeDraft(transaction, draftId);
        });
    }

    dismissReport({ draftId, ...input }) {
        return this.store.runTransaction((transaction) => {
            const request = parseInput(dismissProblemReportSchema, input);
            assertManager(transaction.state);
            assertReportOpen(transaction.state, request.reportId);
            transaction.retainSnapshot(Collection.PROBLEM_REPORTS, request.reportId);
            transaction.enqueueItem({
                transport: Transport.FUNCTION,
                call: { functionName: FunctionName.DISMISS_PROBLEM_REPORT, request },
                entity: Collection.PROBLEM_REPORTS,
                entityId: request.reportId,
                taskId: null,
                op: Operation.UPDATE,
                payload: {
                    status: ReportStatus.DISMISSED,
                    dismissalReason: request.dismissalReason,
                    resolvedBy: transaction.state.profile.id,
                    resolvedAt: transaction.now,
                },
            });
            removeDraft(transaction, draftId);
        });
    }

    /** The device that started a conversion may be lost, and its report would then get no task. */
    async resumeConversions() {
        const state = this.store.getState();
        const now = this.clock.getTime();
        if (!selectIsManager(state) || !hasDelayElapsed(this.lastResumedAt, RESUME_DELAY_MS, now)) {
            return;
        }
        const stalledReports = selectOtherDeviceConversions(state).filter(
            (report) => now - report.resolvedAt >= RESUME_DELAY_MS
        );
        for (const { id: reportId } of stalledReports) {
            this.lastResumedAt = now;
            await this.serverService.callFunction(FunctionName.RESUME_CONVERSION, { reportId });
        }
    }

    /** No feed carries a colleague's photos, and the catalog holds only open reports. */
    async refreshReport(reportId) {
        const scope = selectQueryScope(this.store.getState());
        await Promise.all([
            this.snapshotService.pullDocument(Collection.PROBLEM_REPORTS, reportId),
            this.snapshotService.pullDocuments(buildReportPhotosQuery({ ...scope, reportId })),
        ]);
    }
}
