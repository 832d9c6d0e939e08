// Problem reports as the user sees them: one whose task is waiting to send counts as converted.
import { orderBy, partition } from 'es-toolkit';
import { createSelector } from 'reselect';
import {
    applyPendingConversion,
    isConversionUnconfirmed,
    isReportDraft,
    isReportOpen,
    isReportRefusal,
    REPORT_RETENTION_MS,
    sortOpenReports,
} from '../../domain/problemReport';
import { parseDateString } from '../../utils/calendarDate';
import { selectIsManager, selectToday } from './session';
import { selectReportConversion, selectTaskCreations } from './taskCreations';
import { SyncState } from './tasks';

const selectReports = createSelector(
    [(state) => state.problemReports, selectTaskCreations],
    (reports, creationItems) =>
        reports.getAll().map((report) => applyPendingConversion(report, creationItems))
);

/** Undefined for a report that is deleted or not on the device. */
export function selectReport(state, reportId) {
    return selectReports(state).find((report) => report.id === reportId);
}

/** Everyone's open reports. */
export const selectOpenReports = createSelector([selectReports], (reports) =>
    sortOpenReports(reports.filter(isReportOpen))
);

/** The open reports, then the recently resolved ones. A technician has only their own. */
export const selectListedReports = createSelector(
    [selectReports, selectIsManager, (state) => state.profile.id, selectToday],
    (reports, isManager, userId, today) => {
        const [openReports, resolvedReports] = partition(
            reports.filter((report) => isManager || report.authorId === userId),
            isReportOpen
        );
        const minResolvedAt = parseDateString(today).getTime() - REPORT_RETENTION_MS;
        const recentReports = resolvedReports.filter(
            ({ resolvedAt }) => resolvedAt >= minResolvedAt
        );
        return [
            ...sortOpenReports(openReports),
            ...orderBy(recentReports, ['resolvedAt'], ['desc']),
        ];
    }
);

/** The report forms that were neither sent nor discarded. A new array on each call. */
export function selectReportDrafts(state) {
    return state.drafts.getAll().filter(isReportDraft);
}

/** Counts the drafts and the listed reports. A new object on each call. */
export function selectReportCounts(state) {
    const reports = selectListedReports(state);
    const openCount = reports.filter(isReportOpen).length;
    const draftCount = selectReportDrafts(state).length;
    return { draftCount, openCount, resolvedCount: reports.length - openCount };
}

/** The reports with an unconfirmed conversion that this device's outbox does not retry. */
export function selectOtherDeviceConversions(state) {
    return selectReports(state)
        .filter(isConversionUnconfirmed)
        .filter((report) => selectReportSyncState(state, report.id) !== SyncState.PENDING);
}

/** Whether the refused task creation `item` names a report that can no longer be converted. */
export function selectIsConversionObsolete(state, item) {
    const { problemReportId } = item.payload;
    const isOpen = selectOpenReports(state).some((report) => report.id === problemReportId);
    return problemReportId !== null && (!isOpen || isReportRefusal(item.lastError));
}

export function selectReportSyncState(state, reportId) {
    const items = [
        ...state.outbox.getGroup('entityId', reportId),
        selectReportConversion(state, reportId),
    ].filter(Boolean);
    if (items.some((item) => item.isRefused)) {
        return SyncState.ERROR;
    }
    return items.length > 0 ? SyncState.PENDING : SyncState.SYNCED;
}
