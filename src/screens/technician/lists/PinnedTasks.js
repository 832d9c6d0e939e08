import { without } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Sortable from 'react-native-sortables';

import { useServices } from '../../../context/ServicesContext';
import { mergePinnedOrder, sortRowsByPinOrder } from '../../../domain/taskListSort';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLatestRef } from '../../../hooks/useLatestRef';
import { selectOwnTaskRows } from '../../../store/selectors/taskLists';
import { useTheme } from '../../../theme';
import { formatCountOfTotal } from '../../../utils/labelFormat';
import PinnedTaskCard from './PinnedTaskCard';

const DRAGGED_CARD_SCALE = 1.03;

function getRowIds(rows) {
    return rows.map((row) => row.id);
}

/** The pinned cards, reorderable. `listRef` is the animated ref of the list that a drag scrolls. */
const PinnedTasks = ({ rows, listRef, getCardProps }) => {
    const { store, taskService } = useServices();
    const { spacing } = useTheme();
    const rowsRef = useLatestRef(rows);
    // The grid keeps the order of a drop, so after a failed save it mounts again in the stored order.
    const [failureCount, setFailureCount] = useState(0);

    const { runAction: saveOrder } = useAsyncAction(
        async (visibleIds, toIndex) => {
            const pinnedRows = selectOwnTaskRows(store.getState()).filter((row) => row.task.pinned);
            const pinnedIds = getRowIds(sortRowsByPinOrder(pinnedRows));
            try {
                await taskService.reorderPinnedTasks(mergePinnedOrder(pinnedIds, visibleIds));
            } catch (error) {
                setFailureCount(failureCount + 1);
                throw error;
            }
            AccessibilityInfo.announceForAccessibility(
                `Moved to position ${formatCountOfTotal(toIndex + 1, visibleIds.length)}`
            );
        },
        { repeatIntervalMs: 0 }
    );

    const moveTask = useCallback(
        (taskId, offset) => {
            const visibleIds = getRowIds(rowsRef.current);
            const toIndex = visibleIds.indexOf(taskId) + offset;
            const reorderedIds = without(visibleIds, taskId);
            reorderedIds.splice(toIndex, 0, taskId);
            saveOrder(reorderedIds, toIndex);
        },
        [rowsRef, saveOrder]
    );

    const lastIndex = rows.length - 1;
    const renderItem = useCallback(
        ({ item, index }) => (
            <PinnedTaskCard
                {...getCardProps(item)}
                isFirst={index === 0}
                isLast={index === lastIndex}
                onMove={moveTask}
            />
        ),
        [getCardProps, lastIndex, moveTask]
    );

    return (
        <Sortable.Grid
            key={failureCount}
            data={rows}
            renderItem={renderItem}
            onDragEnd={({ data, toIndex }) => saveOrder(getRowIds(data), toIndex)}
            scrollableRef={listRef}
            rowGap={spacing.sm}
            customHandle
            dragActivationDelay={0}
            overDrag="none"
            enableActiveItemSnap={false}
            activeItemScale={DRAGGED_CARD_SCALE}
            itemEntering={null}
            itemExiting={null}
        />
    );
};

export default PinnedTasks;
