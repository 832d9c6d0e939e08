// Work order view: a work order's asset and tasks, and "Add task to this work order".
import { Collection } from '@shiftwrench/functions/shared/constants';
import { FlashList } from '@shopify/flash-list';

import { ActionButton, ListRow, ScreenContainer, ScreenHeader } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectCatalogRecord } from '../../../store/selectors/catalog';
import { selectIsOnline } from '../../../store/selectors/session';
import {
    selectCanAddWorkOrderTask,
    selectWorkOrderTasks,
} from '../../../store/selectors/workOrders';
import { useStyles } from '../../../theme';
import TaskListRow from '../asset/TaskListRow';
import MissingRecordView from '../scan/MissingRecordView';
import ConnectionNote from './ConnectionNote';
import WorkOrderOverview from './WorkOrderOverview';

const WorkOrderScreen = ({ navigation, route }) => {
    const { workOrderId } = route.params;
    const styles = useStyles(createStyles);
    const workOrder = useSelector(selectCatalogRecord, Collection.WORK_ORDERS, workOrderId);
    const tasks = useSelector(selectWorkOrderTasks, workOrderId);
    const canAddTask = useSelector(selectCanAddWorkOrderTask, workOrderId);
    const isOnline = useSelector(selectIsOnline);

    const header = <ScreenHeader title="Work order" onBack={navigation.goBack} />;
    if (workOrder === undefined) {
        return (
            <ScreenContainer header={header}>
                <MissingRecordView collection={Collection.WORK_ORDERS} onBack={navigation.goBack} />
            </ScreenContainer>
        );
    }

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
                        isFirst={index === 0}
                        isLast={index === tasks.length - 1}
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

export default WorkOrderScreen;
