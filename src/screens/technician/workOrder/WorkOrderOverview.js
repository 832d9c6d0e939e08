import { Collection, WorkOrderStatus } from '@shiftwrench/functions/shared/constants';
import { View } from 'react-native';

import {
    InlineBanner,
    ListSection,
    MetricBar,
    PageHeading,
    SectionHeader,
} from '../../../components/common';
import { calculateWorkload } from '../../../domain/workload';
import { useSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { useStyles } from '../../../theme';
import { formatMinutes } from '../../../utils/durationFormat';
import { formatNumber } from '../../../utils/numberFormat';
import AssetLinkRow from '../asset/AssetLinkRow';
import DownloadNotice from '../scan/DownloadNotice';

function buildMetrics({ openCount, overdueCount, plannedMinutes }) {
    return [
        { label: 'To do', value: formatNumber(openCount) },
        {
            label: 'Overdue',
            value: formatNumber(overdueCount),
            tone: overdueCount > 0 ? 'danger' : undefined,
        },
        { label: 'Planned', value: formatMinutes(plannedMinutes) },
    ];
}

/** Everything in Work order view above its task rows. */
const WorkOrderOverview = ({ workOrder, tasks }) => {
    const { assetId, number, title } = workOrder;
    const styles = useStyles(createStyles);
    const today = useSelector(selectToday);
    const isClosed = workOrder.status === WorkOrderStatus.CLOSED;
    return (
        <View style={styles.overview}>
            <PageHeading
                title={title || number}
                subtitle={`${number} · ${isClosed ? 'Closed' : 'Open'}`}
            />
            {isClosed ? (
                <InlineBanner
                    tone="neutral"
                    icon="lock-outline"
                    title="This work order is closed"
                    message="It takes no more tasks unless it is reopened in the maintenance system."
                />
            ) : (
                <MetricBar metrics={buildMetrics(calculateWorkload(tasks, today))} />
            )}
            <ListSection>
                <AssetLinkRow assetId={assetId} />
            </ListSection>
            <DownloadNotice collections={[Collection.TASKS]} />
            <SectionHeader
                title={tasks.length > 0 ? `Tasks · ${formatNumber(tasks.length)}` : 'Tasks'}
            />
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    overview: { gap: spacing.sm },
});

export default WorkOrderOverview;
