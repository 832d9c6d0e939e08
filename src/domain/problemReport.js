import { millisecondsInDay } from 'date-fns/constants';
import { orderBy } from 'es-toolkit';
import { ReportStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { PRIORITY_ORDER } from './taskListRow';

/** How long a device keeps and lists a resolved report. */
export const REPORT_RETENTION_MS = 14 * millisecondsInDay;

const DRAFT_ID_PREFIX = 'problemReport:';

export function isReportOpen(report) {
    return report.status === ReportStatus.OPEN;
}

/** Whether the server has started the conversion and the CMMS has not yet created the task. */
export function isConversionUnconfirmed(report) {
    return report.status === ReportStatus.CONVERTED && report.convertedTaskId === null;
}

/** Each set of route parameters has its own draft, so that an older draft never replaces a prefill. */
export function getReportDraftId({ assetId, sourceTaskId, description }) {
    return DRAFT_ID_PREFIX + [assetId, sourceTaskId, description].join(':');
}

export function isReportDraft(draft) {
    return draft.id.startsWith(DRAFT_ID_PREFIX);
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
