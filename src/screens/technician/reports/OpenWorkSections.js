import { ListSection } from '../../../components/common';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectOpenReports } from '../../../store/selectors/reports';
import { selectReportConversion } from '../../../store/selectors/taskCreations';
import { formatNumber } from '../../../utils/numberFormat';
import OpenTasksSection from '../asset/OpenTasksSection';
import ReportRow from './ReportRow';

const MAX_REPORT_ROW_COUNT = 5;

function selectOtherOpenReports(state, assetId, reportId) {
    return selectOpenReports(state).filter(
        (report) => report.assetId === assetId && report.id !== reportId
    );
}

/** The asset's open tasks and reports, any of which report `reportId` might duplicate. */
const OpenWorkSections = ({ assetId, reportId }) => {
    const reports = useShallowSelector(selectOtherOpenReports, assetId, reportId);
    const conversion = useSelector(selectReportConversion, reportId);
    return (
        <>
            <OpenTasksSection
                assetId={assetId}
                excludedTaskId={conversion?.entityId}
                title="Already open on this asset"
            />
            {reports.length > 0 ? (
                <ListSection title={`Already reported · ${formatNumber(reports.length)}`}>
                    {reports.slice(0, MAX_REPORT_ROW_COUNT).map((report) => (
                        <ReportRow key={report.id} report={report} />
                    ))}
                </ListSection>
            ) : null}
        </>
    );
};

export default OpenWorkSections;
