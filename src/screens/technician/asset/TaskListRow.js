import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { displayToast, ListRow, TextLink } from '../../../components/common';
import SyncStateBadge from '../../../components/task/SyncStateBadge';
import TaskStatusIndicator from '../../../components/task/TaskStatusIndicator';
import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { isTaskClaimable } from '../../../domain/task';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskSyncState } from '../../../store/selectors/sync';
import { selectTaskTitle, selectWorkOrderLabel } from '../../../store/selectors/taskDetail';
import { selectCanWorkOnTask, selectTask, SyncState } from '../../../store/selectors/tasks';

function selectAssigneeLabel(state, assigneeId) {
    if (assigneeId === null) {
        return 'Queued';
    }
    return assigneeId === state.profile.id
        ? 'You'
        : (state.users.get(assigneeId)?.displayName ?? 'A colleague');
}

/** A task that opens on a press and, while queued, can be claimed. `rowProps` go to ListRow. */
const TaskListRow = ({ taskId, ...rowProps }) => {
    const navigation = useNavigation();
    const { taskService } = useServices();
    const task = useSelector(selectTask, taskId);
    const title = useSelector(selectTaskTitle, taskId);
    const workOrderLabel = useSelector(selectWorkOrderLabel, taskId);
    const assigneeLabel = useSelector(selectAssigneeLabel, task?.assigneeId);
    const syncState = useSelector(selectTaskSyncState, taskId);
    const canClaim = useSelector(selectCanWorkOnTask, taskId) && isTaskClaimable(task);
    const { runAction: claimTask } = useAsyncAction(async () => {
        await taskService.claimTask(taskId);
        displayToast({ message: 'Assigned to you and added to Today' });
    });

    if (task === undefined) {
        return null;
    }
    const claimLink = (
        <TextLink label="Assign to me" aria-label={`Assign to me: ${title}`} onPress={claimTask} />
    );
    return (
        <ListRow
            title={title}
            titleLineCount={3}
            subtitle={`${workOrderLabel} · ${assigneeLabel}`}
            trailing={canClaim ? null : <TaskStatusIndicator status={task.status} />}
            action={canClaim ? claimLink : null}
            hasChevron={false}
            onPress={() => navigation.navigate(RouteName.TASK_DETAIL, { taskId })}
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
