import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText, IconButton, ListRow } from '../../../components/common';
import SyncStateBadge from '../../../components/task/SyncStateBadge';
import TaskStatusIndicator from '../../../components/task/TaskStatusIndicator';
import { HOLD_REASON_LABELS } from '../../../config/labels';
import { isTaskOverdue } from '../../../domain/taskListMembership';
import { isTaskHeld } from '../../../domain/workload';
import { useSelector } from '../../../hooks/useSelector';
import { selectWorkOrderLabel } from '../../../store/selectors/displayNames';
import { selectToday } from '../../../store/selectors/session';
import { selectTaskSyncState } from '../../../store/selectors/sync';
import { useStyles } from '../../../theme';
import { formatDueDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/labelFormat';

/** `onOpen` and `onReassign` receive the task's id. */
const TeamTaskRow = ({ task, isSelected, isLast, onOpen, onReassign }) => {
    const styles = useStyles(createStyles);
    const today = useSelector(selectToday);
    const workOrderLabel = useSelector(selectWorkOrderLabel, task.id);
    const assetName = useSelector((state) => state.assets.get(task.assetId)?.name);
    const syncState = useSelector(selectTaskSyncState, task.id);
    const title = getTaskTitle(task);
    const holdLabel = isTaskHeld(task) ? HOLD_REASON_LABELS[task.holdReason] : undefined;

    const reassignButton = (
        <IconButton
            icon="account-arrow-right-outline"
            label={`Reassign: ${title}`}
            variant="tonal"
            style={isSelected && styles.buttonOnSelection}
            onPress={() => onReassign(task.id)}
        />
    );
    return (
        <ListRow
            title={title}
            titleLineCount={2}
            subtitle={joinDetails([workOrderLabel, holdLabel ?? assetName])}
            action={reassignButton}
            hasChevron={false}
            isSelected={isSelected}
            isLast={isLast}
            onPress={() => onOpen(task.id)}
        >
            <View style={styles.details}>
                <TaskStatusIndicator status={task.status} />
                <AppText
                    variant="secondary"
                    tone={isTaskOverdue(task, today) ? 'danger' : 'secondary'}
                >
                    {formatDueDate(task.dueDate, today)}
                </AppText>
                <SyncStateBadge syncState={syncState} />
            </View>
        </ListRow>
    );
};

const createStyles = ({ colors, spacing }) => ({
    buttonOnSelection: { backgroundColor: colors.surface },
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
    },
});

export default memo(TeamTaskRow);
