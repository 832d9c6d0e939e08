import { ReportStatus } from '@shiftwrench/functions/shared/constants';
import { View } from 'react-native';

import { StatusIndicator } from '../../../components/common';
import PriorityBadge from '../../../components/task/PriorityBadge';
import SyncStateBadge from '../../../components/task/SyncStateBadge';
import { isConversionUnconfirmed } from '../../../domain/problemReport';
import { useSelector } from '../../../hooks/useSelector';
import { selectReportSyncState } from '../../../store/selectors/reports';
import { useStyles } from '../../../theme';

const STATUS_DISPLAY = {
    [ReportStatus.OPEN]: { label: 'Waiting for review', tone: 'info' },
    [ReportStatus.CONVERTED]: { label: 'Task created', tone: 'success' },
    [ReportStatus.DISMISSED]: { label: 'Dismissed', tone: 'neutral' },
};
const UNCONFIRMED_DISPLAY = { label: 'Creating the task', tone: 'warning' };

function getStatusDisplay(report) {
    return isConversionUnconfirmed(report) ? UNCONFIRMED_DISPLAY : STATUS_DISPLAY[report.status];
}

/** A report's priority, outcome and sync state. */
const ReportBadges = ({ report }) => {
    const styles = useStyles(createStyles);
    const syncState = useSelector(selectReportSyncState, report.id);
    return (
        <View style={styles.badges}>
            <PriorityBadge priority={report.priority} />
            <StatusIndicator {...getStatusDisplay(report)} />
            <SyncStateBadge syncState={syncState} />
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

export default ReportBadges;
