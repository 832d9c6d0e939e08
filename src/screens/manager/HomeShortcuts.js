// The rows on Home that lead to Team and to the problem reports.
import { useNavigation } from '@react-navigation/native';

import { Badge, ListRow, ListSection } from '../../components/common';
import { RouteName } from '../../config/routeNames';
import { useSelector, useShallowSelector } from '../../hooks/useSelector';
import { selectReportCounts } from '../../store/selectors/reports';
import { selectIsManager } from '../../store/selectors/session';
import { selectTeamMetrics } from '../../store/selectors/team';
import { joinDetails } from '../../utils/labelFormat';
import { formatCount, formatNumber } from '../../utils/numberFormat';

function selectTeamSummary(state) {
    if (!state.isCatalogLoaded) {
        return 'Loading…';
    }
    const { workingCount, heldCount, openCount } = selectTeamMetrics(state);
    const activityText =
        workingCount > 0
            ? `${formatNumber(workingCount)} working`
            : formatCount(openCount, 'open task');
    return heldCount > 0
        ? `${activityText} · ${formatCount(heldCount, 'task')} on hold`
        : activityText;
}

function describeReportCount(count, label) {
    return count > 0 ? `${formatNumber(count)}\u00a0${label}` : null;
}

function describeOwnReports({ draftCount, openCount, resolvedCount }) {
    return joinDetails([
        describeReportCount(draftCount, 'unfinished'),
        describeReportCount(openCount, 'open'),
        describeReportCount(resolvedCount, 'handled'),
    ]);
}

const TeamRow = ({ onPress }) => {
    const summary = useSelector(selectTeamSummary);
    return (
        <ListRow icon="account-group-outline" title="Team" subtitle={summary} onPress={onPress} />
    );
};

/** `hasNewTaskRow` adds "New task" to a manager's rows. */
const HomeShortcuts = ({ hasNewTaskRow }) => {
    const navigation = useNavigation();
    const isManager = useSelector(selectIsManager);
    const reportCounts = useShallowSelector(selectReportCounts);
    const { draftCount, openCount, resolvedCount } = reportCounts;
    const openReports = () => navigation.navigate(RouteName.PROBLEM_REPORTS);

    if (isManager) {
        const newBadge = <Badge label={`${formatNumber(openCount)} new`} tone="warning" />;
        return (
            <ListSection>
                {hasNewTaskRow ? (
                    <ListRow
                        icon="plus"
                        title="New task"
                        tone="accent"
                        onPress={() => navigation.navigate(RouteName.NEW_TASK)}
                    />
                ) : null}
                <TeamRow onPress={() => navigation.navigate(RouteName.TEAM)} />
                <ListRow
                    icon="alert-outline"
                    title="Reported problems"
                    subtitle={describeReportCount(draftCount, 'unfinished')}
                    trailing={openCount > 0 ? newBadge : null}
                    onPress={openReports}
                />
            </ListSection>
        );
    }
    if (draftCount + openCount + resolvedCount === 0) {
        return null;
    }
    return (
        <ListSection>
            <ListRow
                icon="alert-outline"
                title="Your reports"
                subtitle={describeOwnReports(reportCounts)}
                onPress={openReports}
            />
        </ListSection>
    );
};

export default HomeShortcuts;
