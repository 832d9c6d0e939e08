import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { LIST_EDGES, ScreenContainer } from '../../../components/common';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useIsVeryShortWindow } from '../../../hooks/useIsShortWindow';
import { useStyles } from '../../../theme';
import AssignTaskSheet from '../../manager/AssignTaskSheet';
import ActiveFilterChips from './ActiveFilterChips';
import FilterBar from './FilterBar';
import FilterSheet from './FilterSheet';
import ListSearchBar from './ListSearchBar';
import NoResultsView from './NoResultsView';
import TaskList from './TaskList';
import { useReportRowCounts } from './TwoPaneContext';
import { useCardActions } from './useCardActions';
import { useTaskList } from './useTaskList';

/**
 * A task list with its search, filters and sheets. An `overview` node replaces the search
 * toolbar until the user opens that. `banner` is a node above the cards, and `emptyView` is for a
 * list that has no task even without filters.
 */
const TaskListPane = ({
    listName,
    selectedTaskId,
    openTask,
    overview,
    banner,
    emptyView,
    floatingButton,
}) => {
    const styles = useStyles(createStyles);
    const list = useTaskList(listName);
    useReportRowCounts(list);
    const [isSearchOpen, setIsSearchOpen] = useState(false);
    const [isScrolled, setIsScrolled] = useState(false);
    const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
    const [assigningTaskId, setAssigningTaskId] = useState(null);
    const actions = useCardActions({ openTask, openAssignSheet: setAssigningTaskId });

    const openSearch = useCallback(() => setIsSearchOpen(true), []);
    const closeSearch = () => {
        list.setQuery('');
        setIsSearchOpen(false);
    };
    useBackHandler(closeSearch, useIsFocused() && isSearchOpen);

    const isOverviewVisible = Boolean(overview) && !isSearchOpen;
    const isToolbarFixed = !useIsVeryShortWindow() && !isOverviewVisible;
    const hasCustomSettings = list.filterCount > 0 || list.settings.sort !== null;
    const fixedToolbarStyle = [styles.fixedToolbar, isScrolled && styles.divider];
    const toolbar = (
        <View style={isToolbarFixed ? fixedToolbarStyle : styles.toolbar}>
            {isOverviewVisible ? (
                overview
            ) : (
                <ListSearchBar list={list} onClose={isSearchOpen ? closeSearch : undefined} />
            )}
            {hasCustomSettings || !isOverviewVisible ? (
                <FilterBar list={list} onOpenFilters={() => setIsFilterSheetOpen(true)} />
            ) : null}
        </View>
    );

    return (
        <ScreenContainer edges={LIST_EDGES} isScrollable={false} overlay={floatingButton}>
            {isToolbarFixed ? toolbar : null}
            <TaskList
                list={list}
                actions={actions}
                selectedTaskId={selectedTaskId}
                header={
                    <>
                        {isToolbarFixed ? null : toolbar}
                        {list.filterCount > 0 ? <ActiveFilterChips list={list} /> : null}
                        {banner}
                    </>
                }
                emptyView={list.totalCount === 0 ? emptyView : <NoResultsView list={list} />}
                hasFloatingButton={Boolean(floatingButton)}
                onOpenSearch={isOverviewVisible ? openSearch : undefined}
                onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
            />
            {isFilterSheetOpen ? (
                <FilterSheet list={list} onClose={() => setIsFilterSheetOpen(false)} />
            ) : null}
            {assigningTaskId ? (
                <AssignTaskSheet
                    taskId={assigningTaskId}
                    onClose={() => setAssigningTaskId(null)}
                />
            ) : null}
        </ScreenContainer>
    );
};

const createStyles = ({ colors, spacing }) => ({
    toolbar: { gap: spacing.sm, paddingTop: spacing.md },
    fixedToolbar: {
        gap: spacing.sm,
        padding: spacing.lg,
        paddingBottom: spacing.xs,
        borderBottomWidth: 1,
        borderColor: 'transparent',
    },
    divider: { borderColor: colors.border },
});

export default TaskListPane;
