import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import {
    ActionButton,
    EmptyView,
    ListRow,
    ListSection,
    MetricBar,
    ScreenContainer,
} from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectAcceptedUploads, selectSummaryTotals } from '../../../store/selectors/summary';
import { selectAttentionCount } from '../../../store/selectors/sync';
import { selectCompletedTasks } from '../../../store/selectors/tasks';
import { formatMinutes } from '../../../utils/durationFormat';
import { formatCount, formatNumber } from '../../../utils/numberFormat';
import { useReportRowCounts } from '../lists/TwoPaneContext';
import AttentionBanner from '../sync/AttentionBanner';
import CompletedTaskRow from './CompletedTaskRow';
import UploadButton from './UploadButton';
import YourDaySection from './YourDaySection';

/** In a shorter window, "Upload all" scrolls above the tasks, and the totals follow them. */
const MIN_FIXED_FOOTER_HEIGHT = 480;

const ALL_UPLOADED_DISPLAY = {
    icon: 'cloud-check-outline',
    title: 'Completed tasks are uploaded',
    message: 'To upload your work on another task, complete that task first.',
};
const NO_TASKS_DISPLAY = {
    icon: 'clipboard-check-outline',
    title: 'Nothing to upload',
    message: 'Tasks you complete wait here, so you can check them before you upload.',
};

function buildMetrics({ taskCount, laborMinutes, partCount, photoCount }) {
    return [
        { label: 'To upload', value: formatNumber(taskCount) },
        { label: 'Labor', value: formatMinutes(laborMinutes) },
        { label: 'Parts', value: formatNumber(partCount) },
        { label: 'Photos', value: formatNumber(photoCount) },
    ];
}

const SummaryList = ({ selectedTaskId, openTask }) => {
    const navigation = useNavigation();
    const tasks = useSelector(selectCompletedTasks);
    const totals = useShallowSelector(selectSummaryTotals);
    const receiptCount = useSelector(selectAcceptedUploads).length;
    const attentionCount = useSelector(selectAttentionCount);
    // In a short window, "Your day" would push the tasks out of view.
    const isTimelineFirst = !useIsShortWindow();
    const hasFixedFooter = useWindowDimensions().height >= MIN_FIXED_FOOTER_HEIGHT;
    useReportRowCounts({ totalCount: tasks.length });

    const hasTasks = tasks.length > 0;
    const metricBar = hasTasks ? <MetricBar metrics={buildMetrics(totals)} /> : null;
    const uploadButton = hasTasks ? <UploadButton /> : null;
    const isAllUploaded = receiptCount > 0 && attentionCount === 0;

    return (
        <ScreenContainer footer={hasFixedFooter ? uploadButton : null}>
            <AttentionBanner />
            {hasFixedFooter ? metricBar : uploadButton}
            {isTimelineFirst ? <YourDaySection /> : null}
            {hasTasks ? (
                <ListSection title="Completed">
                    {tasks.map((task) => (
                        <CompletedTaskRow
                            key={task.id}
                            task={task}
                            isSelected={task.id === selectedTaskId}
                            onOpen={openTask}
                        />
                    ))}
                </ListSection>
            ) : (
                <EmptyView {...(isAllUploaded ? ALL_UPLOADED_DISPLAY : NO_TASKS_DISPLAY)}>
                    <ActionButton
                        label="See today's tasks"
                        variant="secondary"
                        onPress={() => navigation.navigate(RouteName.HOME)}
                    />
                </EmptyView>
            )}
            {hasFixedFooter ? null : metricBar}
            {isTimelineFirst ? null : <YourDaySection />}
            {receiptCount > 0 ? (
                <ListSection>
                    <ListRow
                        icon="receipt-text-check-outline"
                        title="Receipts"
                        subtitle={`${formatCount(receiptCount, 'upload')} in the last 24 hours`}
                        onPress={() => navigation.navigate(RouteName.RECEIPTS)}
                    />
                </ListSection>
            ) : null}
        </ScreenContainer>
    );
};

export default SummaryList;
