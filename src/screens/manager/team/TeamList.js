import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, AppRefreshControl, EmptyView, ListRow } from '../../../components/common';
import { buildTeamItems, TeamItemType } from '../../../domain/teamList';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectToday } from '../../../store/selectors/session';
import { selectTeamMembers } from '../../../store/selectors/team';
import { useStyles, useTheme } from '../../../theme';
import { formatNumber } from '../../../utils/numberFormat';
import { useReportRowCounts } from '../../technician/lists/TwoPaneContext';
import { useTaskRefresh } from '../../technician/lists/useTaskRefresh';
import AssignTaskSheet from '../AssignTaskSheet';
import TeamMemberRow from './TeamMemberRow';
import TeamOverview from './TeamOverview';
import TeamTaskRow from './TeamTaskRow';

function getToggleLabel(hiddenCount) {
    return hiddenCount > 0 ? `Show ${formatNumber(hiddenCount)} more` : 'Show fewer';
}

/** Every person with their tasks, in one virtualized list. The props come from ListDetailLayout. */
const TeamList = ({ selectedTaskId, openTask }) => {
    const styles = useStyles(createStyles);
    const paddingBottom = useSafeAreaInsets().bottom + useTheme().spacing.lg;
    const members = useShallowSelector(selectTeamMembers);
    const today = useSelector(selectToday);
    const [query, setQuery] = useState('');
    const [filter, setFilter] = useState(null);
    const [expandedMemberIds, setExpandedMemberIds] = useState([]);
    const [reassignedTaskId, setReassignedTaskId] = useState(null);
    const refreshAction = useTaskRefresh();
    const items = useMemo(
        () => buildTeamItems({ members, today, query, filter, expandedMemberIds }),
        [expandedMemberIds, filter, members, query, today]
    );
    useReportRowCounts({ totalCount: members.length, matchCount: items.length });

    function clearFilters() {
        setQuery('');
        setFilter(null);
    }

    function renderItem({ item }) {
        switch (item.type) {
            case TeamItemType.MEMBER:
                return <TeamMemberRow member={item.member} isLast={item.isLast} />;
            case TeamItemType.TASK:
                return (
                    <TeamTaskRow
                        task={item.task}
                        isSelected={item.id === selectedTaskId}
                        isLast={item.isLast}
                        onOpen={openTask}
                        onReassign={setReassignedTaskId}
                    />
                );
            default:
                return (
                    <ListRow
                        title={getToggleLabel(item.hiddenCount)}
                        tone="accent"
                        hasChevron={false}
                        isLast
                        onPress={() => setExpandedMemberIds((ids) => xor(ids, [item.id]))}
                    />
                );
        }
    }

    const noMatchesView = (
        <EmptyView
            icon="magnify"
            variant="unavailable"
            title="Nobody matches"
            message="Try another name or filter."
        >
            <ActionButton label="Show everyone" variant="secondary" onPress={clearFilters} />
        </EmptyView>
    );
    return (
        <>
            <FlashList
                data={items}
                keyExtractor={(item) => `${item.type}:${item.id}`}
                getItemType={(item) => item.type}
                renderItem={renderItem}
                ListHeaderComponent={
                    <TeamOverview
                        query={query}
                        filter={filter}
                        onChangeQuery={setQuery}
                        onChangeFilter={setFilter}
                    />
                }
                ListEmptyComponent={members.length > 0 ? noMatchesView : null}
                refreshControl={
                    <AppRefreshControl
                        refreshing={refreshAction.isRunning}
                        onRefresh={refreshAction.runAction}
                    />
                }
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={[styles.content, { paddingBottom }]}
            />
            {reassignedTaskId ? (
                <AssignTaskSheet
                    taskId={reassignedTaskId}
                    onClose={() => setReassignedTaskId(null)}
                />
            ) : null}
        </>
    );
};

const createStyles = ({ spacing }) => ({
    content: { flexGrow: 1, padding: spacing.lg },
});

export default TeamList;
