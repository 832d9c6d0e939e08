import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ListRow, TextLink } from '../../../components/common';
import SyncStateBadge from '../../../components/task/SyncStateBadge';
import TaskStatusIndicator from '../../../components/task/TaskStatusIndicator';
import { RouteName } from '../../../config/routeNames';
import { isTaskClaimable } from '../../../domain/task';
import { isTaskUnfinished } from '../../../domain/taskListMembership';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskTitle, selectWorkOrderLabel } from '../../../store/selectors/displayNames';
import { selectToday } from '../../../store/selectors/session';
import { selectTaskSyncState } from '../../../store/selectors/sync';
import { selectCanWorkOnTask, selectTask, SyncState } from '../../../store/selectors/tasks';
import { formatDueDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/labelFormat';
import { useClaimTask } from '../lists/useClaimTask';

function selectAssigneeLabel(state, assigneeId) {
    if (assigneeId === null) {
        return 'Queued';
    }
    return assigneeId === state.profile.id
        ? 'You'
        : (state.users.get(assigneeId)?.displayName ?? 'A colleague');
}

/**
 * A task that opens on a press and, while queued, can be claimed. `onOpen(taskId)` replaces the
 * navigation to Task detail. `isInWorkOrder` replaces the work order's number with the due date.
 * `rowProps` go to ListRow.
 */
const TaskListRow = ({ taskId, isInWorkOrder = false, onOpen, ...rowProps }) => {
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const task = useSelector(selectTask, taskId);
    const title = useSelector(selectTaskTitle, taskId);
    const workOrderLabel = useSelector(selectWorkOrderLabel, taskId);
    const assigneeLabel = useSelector(selectAssigneeLabel, task?.assigneeId);
    const syncState = useSelector(selectTaskSyncState, taskId);
    const canClaim = useSelector(selectCanWorkOnTask, taskId) && isTaskClaimable(task);
    const openTask = onOpen ?? (() => navigation.navigate(RouteName.TASK_DETAIL, { taskId }));
    const claimTask = useClaimTask(openTask);

    if (task === undefined) {
        return null;
    }
    const dueLabel = isTaskUnfinished(task) ? formatDueDate(task.dueDate, today) : null;
    const claimLink = (
        <TextLink
            label="Assign to me"
            aria-label={`Assign to me: ${title}`}
            onPress={() => claimTask(taskId)}
        />
    );
    return (
        <ListRow
            title={title}
            titleLineCount={3}
            subtitle={joinDetails([isInWorkOrder ? dueLabel : workOrderLabel, assigneeLabel])}
            trailing={canClaim ? null : <TaskStatusIndicator status={task.status} />}
            action={canClaim ? claimLink : null}
            hasChevron={false}
            onPress={() => openTask(taskId)}
            {...rowProps}
        >
            {syncState === SyncState.SYNCED ? null : (
                <View style={styles.badges}>
                    <SyncStateBadge syncState={syncState} />
                </View>
            )}
        </ListRow>
    );
};

const styles = StyleSheet.create({
    badges: { flexDirection: 'row' },
});

export default TaskListRow;
