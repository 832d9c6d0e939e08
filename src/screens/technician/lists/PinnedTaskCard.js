import { compact } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppIcon } from '../../../components/common';
import { useStyles } from '../../../theme';
import TaskListCard from './TaskListCard';

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

/** A card with a drag handle. A screen reader's actions on it call `onMove(taskId, offset)`. */
const PinnedTaskCard = ({ row, isFirst, isLast, onMove, ...cardProps }) => {
    const styles = useStyles(createStyles);
    const moveActions = compact([!isFirst && MOVE_UP_ACTION, !isLast && MOVE_DOWN_ACTION]);

    const dragHandle = (
        <Sortable.Handle>
            <View
                accessible
                role="button"
                aria-label={`Reorder ${row.title}`}
                accessibilityActions={moveActions}
                onAccessibilityAction={({ nativeEvent }) =>
                    onMove(row.id, nativeEvent.actionName === MOVE_UP_ACTION.name ? -1 : 1)
                }
                style={styles.handle}
            >
                <AppIcon name="drag-vertical" tone="tertiary" />
            </View>
        </Sortable.Handle>
    );

    return (
        <TaskListCard
            row={row}
            dragHandle={moveActions.length > 0 ? dragHandle : null}
            {...cardProps}
        />
    );
};

const createStyles = ({ sizes }) => ({
    handle: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
    },
});

export default memo(PinnedTaskCard);
