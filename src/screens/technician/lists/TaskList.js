import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo } from 'react';
import { RefreshControl, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { displayToast, SectionHeader } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { SectionKey, TaskListName } from '../../../domain/taskList';
import { TaskSort } from '../../../domain/taskListSort';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectIsOnline } from '../../../store/selectors/session';
import { useStyles, useTheme } from '../../../theme';
import { formatRelativeDateHeading } from '../../../utils/dateFormat';
import PinnedTasks from './PinnedTasks';
import TaskListCard from './TaskListCard';

// FlashList would otherwise scroll after the first visible card when a change of order moves it.
const SCROLL_ANCHORING = { disabled: true };

/** Returns a heading item `{ id, heading }`, if the section has one, and then its TaskRows. */
function buildSectionItems({ key, date, rows }, listName, today) {
    if (date) {
        return [{ id: `section:${key}`, heading: formatRelativeDateHeading(date, today) }, ...rows];
    }
    return listName === TaskListName.HOME
        ? [{ id: `section:${key}`, heading: 'Today' }, ...rows]
        : rows;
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
}) => {
    const { store, syncService } = useServices();
    const { colors } = useTheme();
    const styles = useStyles(createStyles);
    const { listName, sections, settings, appliedQuery, today } = list;
    const listRef = useAnimatedRef();
    useScrollToTop(listRef);
    useEffect(() => {
        listRef.current.scrollToOffset({ offset: 0, animated: false });
    }, [listRef, settings, appliedQuery]);

    const refreshAction = useAsyncAction(async () => {
        await syncService.refreshTasks();
        if (!selectIsOnline(store.getState())) {
            displayToast({ message: 'No connection. Showing your saved tasks.', tone: 'warning' });
        }
    });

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
        ({ item }) => (
            <View style={styles.item}>
                {item.heading ? (
                    <SectionHeader
                        title={item.heading}
                        actionLabel="Search and filter"
                        onAction={onOpenSearch}
                        style={styles.heading}
                    />
                ) : (
                    <TaskListCard {...getCardProps(item)} />
                )}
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
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, hasFloatingButton && styles.aboveButton]}
            ListHeaderComponent={
                <View style={styles.header}>
                    {header}
                    {pinnedSection ? (
                        <View>
                            <SectionHeader
                                title="Pinned"
                                actionLabel="Search and filter"
                                onAction={items.length === 0 ? onOpenSearch : undefined}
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
                <RefreshControl
                    refreshing={refreshAction.isRunning}
                    onRefresh={refreshAction.runAction}
                    colors={[colors.accent]}
                    tintColor={colors.accent}
                    progressBackgroundColor={colors.surface}
                />
            }
        />
    );
};

const createStyles = ({ sizes, spacing }) => ({
    content: { flexGrow: 1, paddingBottom: spacing.sm },
    aboveButton: { paddingBottom: sizes.floatingButtonClearance },
    header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    heading: { paddingBottom: 0 },
});

export default TaskList;
