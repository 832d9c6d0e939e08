import { useCloseScreen } from '../../../hooks/useCloseScreen';
import ProblemReportView from './ProblemReportView';

const ProblemReportScreen = ({ route }) => {
    const closeScreen = useCloseScreen();
    return <ProblemReportView reportId={route.params.reportId} onClose={closeScreen} />;
};

export default ProblemReportScreen;
