// Problem reports as the user sees them: one whose task is waiting to send counts as converted.
import { orderBy, partition } from 'es-toolkit';
import { createSelector } from 'reselect';
import {
    applyPendingConversion,
    isReportOpen,
    isReportRefusal,
    sortOpenReports,
} from '../../domain/problemReport';
import { selectIsManager } from './session';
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

/** All reports for a manager and their own for a technician. The open ones come first. */
export const selectListedReports = createSelector(
    [selectReports, selectIsManager, (state) => state.profile.id],
    (reports, isManager, userId) => {
        const [openReports, resolvedReports] = partition(
            reports.filter((report) => isManager || report.authorId === userId),
            isReportOpen
        );
        return [
            ...sortOpenReports(openReports),
            ...orderBy(resolvedReports, ['resolvedAt'], ['desc']),
        ];
    }
);

/** Counts the listed reports. A new object on each call. */
export function selectReportCounts(state) {
    const reports = selectListedReports(state);
    const openCount = reports.filter(isReportOpen).length;
    return { openCount, resolvedCount: reports.length - openCount };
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
