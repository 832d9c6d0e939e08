import { orderBy } from 'es-toolkit';
import { Priority, ReportStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';

const PRIORITY_ORDER = Object.values(Priority);

export function isReportOpen(report) {
    return report.status === ReportStatus.OPEN;
}

/** Whether `error` refused a task because its report can no longer be converted. */
export function isReportRefusal(error) {
    return [ErrorCode.REPORT_ALREADY_RESOLVED, ErrorCode.REPORT_NOT_FOUND].includes(error.code);
}

/** Returns the report as it will be once the server has accepted the task `creationItems`. */
export function applyPendingConversion(report, creationItems) {
    const item = creationItems.find(
        ({ payload, isRefused }) => payload.problemReportId === report.id && !isRefused
    );
    if (item === undefined || !isReportOpen(report)) {
        return report;
    }
    return {
        ...report,
        status: ReportStatus.CONVERTED,
        convertedTaskId: item.entityId,
        resolvedBy: item.payload.createdBy,
        resolvedAt: item.createdAt,
    };
}

/** Most urgent first, then newest first. */
export function sortOpenReports(reports) {
    const getPriorityIndex = (report) => PRIORITY_ORDER.indexOf(report.priority);
    return orderBy(reports, [getPriorityIndex, 'createdAt'], ['asc', 'desc']);
}
