import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppRefreshControl } from '../../../components/common';
import { SectionKey, TaskListName } from '../../../domain/taskList';
import { TaskSort } from '../../../domain/taskListSort';
import { useStyles, useTheme } from '../../../theme';
import { formatRelativeDateHeading } from '../../../utils/dateFormat';
import PinnedTasks from './PinnedTasks';
import TaskListCard from './TaskListCard';
import TaskSectionHeader from './TaskSectionHeader';
import { useTaskRefresh } from './useTaskRefresh';

// FlashList would otherwise scroll after the first visible card when a change of order moves it.
const SCROLL_ANCHORING = { disabled: true };

/** Returns a heading item `{ id, heading }`, if the section has one, and then its TaskRows. */
function buildSectionItems({ key, date, rows }, listName, today) {
    const defaultHeading = listName === TaskListName.HOME ? 'Today' : null;
    const heading = date ? formatRelativeDateHeading(date, today) : defaultHeading;
    return heading ? [{ id: `section:${key}`, heading }, ...rows] : rows;
}

const getItemKey = (item) => item.id;
const getItemType = (item) => (item.heading ? 'heading' : 'task');

/**
 * The virtualized list of Home, Upcoming and Queue. With `onOpenSearch`, the last section's heading
 * has a "Search and filter" link.
 */
const TaskList = ({
    list,
    actions,
    selectedTaskId,
    header,
    emptyView,
    hasFloatingButton,
    onOpenSearch,
    onScroll,
}) => {
    const { runAction: refreshTasks, isRunning: isRefreshing } = useTaskRefresh();
    const styles = useStyles(createStyles);
    const { sizes, spacing } = useTheme();
    const paddingBottom =
        useSafeAreaInsets().bottom +
        (hasFloatingButton ? sizes.floatingButtonClearance : spacing.sm);
    const { listName, sections, settings, appliedQuery, today } = list;
    const listRef = useAnimatedRef();
    useScrollToTop(listRef);
    useEffect(() => {
        listRef.current.scrollToOffset({ offset: 0, animated: false });
    }, [listRef, settings, appliedQuery]);

    const pinnedSection = sections.find((section) => section.key === SectionKey.PINNED);
    const items = useMemo(
        () =>
            sections
                .filter((section) => section.key !== SectionKey.PINNED)
                .flatMap((section) => buildSectionItems(section, listName, today)),
        [sections, listName, today]
    );

    const isEstimateVisible = settings.sort === TaskSort.LABOR;
    const getCardProps = useCallback(
        (row) => ({ row, actions, isEstimateVisible, isSelected: row.id === selectedTaskId }),
        [actions, isEstimateVisible, selectedTaskId]
    );
    const renderItem = useCallback(
        ({ item }) =>
            item.heading ? (
                <View style={styles.headingCell}>
                    <TaskSectionHeader title={item.heading} onOpenSearch={onOpenSearch} />
                </View>
            ) : (
                <View style={styles.cardCell}>
                    <TaskListCard {...getCardProps(item)} />
                </View>
            ),
        [getCardProps, onOpenSearch, styles]
    );

    return (
        <FlashList
            ref={listRef}
            testID="task-list"
            data={items}
            renderItem={renderItem}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            onScroll={onScroll}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
            ListHeaderComponent={
                <View style={styles.header}>
                    {header}
                    {pinnedSection ? (
                        <View>
                            <TaskSectionHeader
                                title="Pinned"
                                onOpenSearch={items.length === 0 ? onOpenSearch : undefined}
                            />
                            <PinnedTasks
                                rows={pinnedSection.rows}
                                listRef={listRef}
                                getCardProps={getCardProps}
                            />
                        </View>
                    ) : null}
                </View>
            }
            ListEmptyComponent={pinnedSection ? null : emptyView}
            refreshControl={
                <AppRefreshControl refreshing={isRefreshing} onRefresh={refreshTasks} />
            }
        />
    );
};

const createStyles = ({ spacing }) => ({
    content: { flexGrow: 1 },
    header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    headingCell: { paddingHorizontal: spacing.lg },
    cardCell: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

export default TaskList;
