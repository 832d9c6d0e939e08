import { Collection } from '@shiftwrench/functions/shared/constants';
import { View } from 'react-native';

import { ChipGroup, InlineBanner, MetricBar } from '../../../components/common';
import { SearchBar } from '../../../components/form';
import { TeamFilter } from '../../../domain/teamList';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectIsOnline } from '../../../store/selectors/session';
import { selectTeamMetrics } from '../../../store/selectors/team';
import { useStyles } from '../../../theme';
import { formatNumber } from '../../../utils/numberFormat';
import { MAX_QUERY_LENGTH } from '../../../utils/textSearch';
import DownloadNotice from '../../technician/scan/DownloadNotice';

const FILTER_OPTIONS = [
    { value: TeamFilter.IN_PROGRESS, label: 'In progress' },
    { value: TeamFilter.ON_HOLD, label: 'On hold' },
    { value: TeamFilter.OVERDUE, label: 'Overdue' },
];

function buildMetric(label, count, tone) {
    return { label, value: formatNumber(count), tone: count > 0 ? tone : undefined };
}

/** The metrics, search box and filter above the people. */
const TeamOverview = ({ query, filter, onChangeQuery, onChangeFilter }) => {
    const styles = useStyles(createStyles);
    const counts = useShallowSelector(selectTeamMetrics);
    const isOnline = useSelector(selectIsOnline);
    const metrics = [
        buildMetric('In progress', counts.inProgressCount),
        buildMetric('On hold', counts.heldCount, 'warning'),
        buildMetric('Overdue', counts.overdueCount, 'danger'),
        buildMetric('In queue', counts.queuedCount),
    ];
    return (
        <View style={styles.overview}>
            <MetricBar metrics={metrics} />
            {isOnline ? null : (
                <InlineBanner
                    tone="neutral"
                    icon="cloud-off-outline"
                    message="You are offline. This is the team at your last sync."
                />
            )}
            <DownloadNotice collections={[Collection.USERS, Collection.TASKS]} />
            <SearchBar
                placeholder="Search people"
                maxLength={MAX_QUERY_LENGTH}
                value={query}
                onChangeText={onChangeQuery}
            />
            <ChipGroup
                label="Show only"
                options={FILTER_OPTIONS}
                value={filter}
                onChange={onChangeFilter}
            />
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    overview: { gap: spacing.sm },
});

export default TeamOverview;
