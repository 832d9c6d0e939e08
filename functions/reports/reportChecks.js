import { isLiveOnSite } from '../database/documentState.js';
import { ReportStatus } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';

export function assertReportOpen(report, reportId, siteId) {
    if (!isLiveOnSite(report, siteId)) {
        throw new AppError(
            ErrorCode.REPORT_NOT_FOUND,
            `Report ${reportId} is not on site ${siteId}`
        );
    }
    if (report.status !== ReportStatus.OPEN) {
        throw new AppError(
            ErrorCode.REPORT_ALREADY_RESOLVED,
            `Report ${reportId} has status "${report.status}"`
        );
    }
}
