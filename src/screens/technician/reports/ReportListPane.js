// The site's problem reports for a manager, and a technician's own with their outcomes.
import { useNavigation } from '@react-navigation/native';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { FlashList } from '@shopify/flash-list';

import {
    ActionButton,
    AppRefreshControl,
    EmptyView,
    ScreenContainer,
    ScreenHeader,
    SectionHeader,
} from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { isReportOpen } from '../../../domain/problemReport';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectIsDownloadComplete } from '../../../store/selectors/catalog';
import { selectListedReports, selectReportDrafts } from '../../../store/selectors/reports';
import { selectIsManager } from '../../../store/selectors/session';
import { useStyles } from '../../../theme';
import { formatNumber } from '../../../utils/numberFormat';
import { useReportRowCounts } from '../lists/TwoPaneContext';
import DownloadNotice from '../scan/DownloadNotice';
import ReportDraftsSection from './ReportDraftsSection';
import ReportRow from './ReportRow';

const MANAGER_TEXT = {
    title: 'Reported problems',
    openTitle: 'New',
    emptyMessage: 'When someone reports a problem, you can turn it into a task here.',
};
const TECHNICIAN_TEXT = {
    title: 'Your reports',
    openTitle: 'Open',
    emptyMessage: 'Problems that you report appear here, with what a manager decided.',
};

const ReportListPane = ({ selectedId, onOpen }) => {
    const navigation = useNavigation();
    const closeScreen = useCloseScreen();
    const { syncService } = useServices();
    const styles = useStyles(createStyles);
    const reports = useShallowSelector(selectListedReports);
    const hasDrafts = useSelector((state) => selectReportDrafts(state).length > 0);
    const hasAllReports = useSelector(selectIsDownloadComplete, Collection.PROBLEM_REPORTS);
    const text = useSelector(selectIsManager) ? MANAGER_TEXT : TECHNICIAN_TEXT;
    const refreshAction = useAsyncAction(() => syncService.refreshTasks());
    const openCount = reports.filter(isReportOpen).length;
    useReportRowCounts({ totalCount: reports.length });

    function renderReport({ item: report, index }) {
        const isFirst = index === 0 || index === openCount;
        const isLast = index === openCount - 1 || index === reports.length - 1;
        const title = isReportOpen(report)
            ? `${text.openTitle} · ${formatNumber(openCount)}`
            : 'Recently handled';
        return (
            <>
                {isFirst ? <SectionHeader title={title} style={styles.sectionHeader} /> : null}
                <ReportRow
                    report={report}
                    isSelected={report.id === selectedId}
                    isFirst={isFirst}
                    isLast={isLast}
                    onPress={() => onOpen(report.id)}
                />
            </>
        );
    }

    const header = <ScreenHeader title={text.title} onBack={closeScreen} />;
    const footer = (
        <ActionButton
            label="Report a problem"
            icon="alert-outline"
            variant="secondary"
            onPress={() => navigation.navigate(RouteName.NEW_PROBLEM_REPORT)}
        />
    );
    const downloadNotice = <DownloadNotice collections={[Collection.PROBLEM_REPORTS]} />;

    if (reports.length === 0 && !hasDrafts) {
        return (
            <ScreenContainer
                header={header}
                footer={footer}
                isRefreshing={refreshAction.isRunning}
                onRefresh={refreshAction.runAction}
            >
                {downloadNotice}
                {hasAllReports ? (
                    <EmptyView
                        icon="check-circle-outline"
                        title="No reported problems"
                        message={text.emptyMessage}
                    />
                ) : null}
            </ScreenContainer>
        );
    }
    return (
        <ScreenContainer header={header} footer={footer} isScrollable={false}>
            <FlashList
                data={reports}
                keyExtractor={(report) => report.id}
                renderItem={renderReport}
                ListHeaderComponent={
                    <>
                        {downloadNotice}
                        <ReportDraftsSection />
                    </>
                }
                ListHeaderComponentStyle={hasAllReports ? null : styles.headerWithNotice}
                refreshControl={
                    <AppRefreshControl
                        refreshing={refreshAction.isRunning}
                        onRefresh={refreshAction.runAction}
                    />
                }
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
            />
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    content: { padding: spacing.lg, paddingTop: spacing.sm },
    headerWithNotice: { paddingTop: spacing.sm },
    sectionHeader: { paddingTop: spacing.lg },
});

export default ReportListPane;
