import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { ActionButton, ListRow, ScreenContainer } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsOnline } from '../../../store/selectors/session';
import {
    selectCanAddWorkOrderTask,
    selectWorkOrderTasks,
} from '../../../store/selectors/workOrders';
import { useStyles } from '../../../theme';
import TaskListRow from '../asset/TaskListRow';
import { useReportRowCounts } from '../lists/TwoPaneContext';
import ConnectionNote from './ConnectionNote';
import WorkOrderOverview from './WorkOrderOverview';

/** The list pane of Work order view. `selectedTaskId` and `openTask` are from ListDetailLayout. */
const WorkOrderPane = ({ workOrder, header, selectedTaskId, openTask }) => {
    const workOrderId = workOrder.id;
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const tasks = useSelector(selectWorkOrderTasks, workOrderId);
    const canAddTask = useSelector(selectCanAddWorkOrderTask, workOrderId);
    const isOnline = useSelector(selectIsOnline);
    useReportRowCounts({ totalCount: tasks.length });

    const footer = (
        <>
            {isOnline ? null : <ConnectionNote />}
            <ActionButton
                label="Add task to this work order"
                icon="playlist-plus"
                isDisabled={!isOnline}
                onPress={() => navigation.navigate(RouteName.NEW_TASK, { workOrderId })}
            />
        </>
    );
    return (
        <ScreenContainer header={header} footer={canAddTask ? footer : null} isScrollable={false}>
            <FlashList
                data={tasks}
                keyExtractor={(task) => task.id}
                renderItem={({ item: task, index }) => (
                    <TaskListRow
                        taskId={task.id}
                        isInWorkOrder
                        isSelected={task.id === selectedTaskId}
                        isFirst={index === 0}
                        isLast={index === tasks.length - 1}
                        onOpen={openTask}
                    />
                )}
                ListHeaderComponent={<WorkOrderOverview workOrder={workOrder} tasks={tasks} />}
                ListEmptyComponent={
                    <ListRow icon="check-circle-outline" title="No open tasks" isFirst isLast />
                }
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
            />
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    content: { padding: spacing.lg },
});

export default WorkOrderPane;
