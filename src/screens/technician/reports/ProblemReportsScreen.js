import { RouteName } from '../../../config/routeNames';
import TwoPaneLayout from '../lists/TwoPaneLayout';
import { useDetailPane } from '../lists/useDetailPane';
import ProblemReportView from './ProblemReportView';
import ReportListPane from './ReportListPane';

const EMPTY_DETAIL_PROPS = {
    icon: 'alert-outline',
    title: 'No report selected',
    message: 'Choose a report from the list to see it here.',
};

const ProblemReportsScreen = () => {
    const { detailParams, openDetail, closeDetail } = useDetailPane();
    const selectedId = detailParams?.reportId ?? null;
    const openReport = (reportId) => openDetail(RouteName.PROBLEM_REPORT, { reportId });

    const detail = selectedId && (
        <ProblemReportView key={selectedId} reportId={selectedId} onClose={closeDetail} />
    );
    return (
        <TwoPaneLayout
            detail={detail}
            emptyDetailProps={EMPTY_DETAIL_PROPS}
            onCloseDetail={closeDetail}
        >
            <ReportListPane selectedId={selectedId} onOpen={openReport} />
        </TwoPaneLayout>
    );
};

export default ProblemReportsScreen;
