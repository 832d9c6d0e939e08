// The pin button and the menu of Task detail.
import { useNavigation } from '@react-navigation/native';

import { IconButton, OverflowMenu } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsOnline } from '../../../store/selectors/session';
import {
    selectCanAssignTask,
    selectIsOwnUnfinishedTask,
} from '../../../store/selectors/taskDetail';
import { selectCanAddWorkOrderTask } from '../../../store/selectors/workOrders';
import { TaskSheetName } from './taskSheetNames';

const TaskHeaderActions = ({ task, onOpenSheet }) => {
    const navigation = useNavigation();
    const { taskService } = useServices();
    const isOnline = useSelector(selectIsOnline);
    const isOwnUnfinishedTask = useSelector(selectIsOwnUnfinishedTask, task.id);
    const canAssign = useSelector(selectCanAssignTask, task.id);
    const canAddToWorkOrder =
        useSelector(selectCanAddWorkOrderTask, task.workOrderId) && !task.isWorkOrderClosed;
    const pinAction = useAsyncAction(() => taskService.setPinned(task.id, !task.pinned), {
        repeatIntervalMs: 0,
    });
    const { assetId, workOrderId } = task;

    const menuItems = [
        {
            label: 'Asset history',
            icon: 'history',
            onPress: () => navigation.navigate(RouteName.ASSET, { assetId }),
        },
        canAddToWorkOrder && {
            label: 'Add task to this work order',
            icon: 'playlist-plus',
            hint: isOnline ? undefined : 'Needs a connection',
            isDisabled: !isOnline,
            onPress: () => navigation.navigate(RouteName.NEW_TASK, { workOrderId, assetId }),
        },
        {
            label: 'Report a problem',
            icon: 'alert-outline',
            onPress: () =>
                navigation.navigate(RouteName.NEW_PROBLEM_REPORT, {
                    assetId,
                    sourceTaskId: task.id,
                }),
        },
        isOwnUnfinishedTask && {
            label: 'Return to the queue',
            icon: 'tray-full',
            onPress: () => onOpenSheet(TaskSheetName.RELEASE),
        },
        canAssign && {
            label: task.assigneeId === null ? 'Assign' : 'Reassign',
            icon: 'account-arrow-right-outline',
            onPress: () => onOpenSheet(TaskSheetName.ASSIGN),
        },
    ];
    return (
        <>
            {isOwnUnfinishedTask ? (
                <IconButton
                    icon={task.pinned ? 'pin' : 'pin-outline'}
                    label={task.pinned ? 'Unpin task' : 'Pin task'}
                    tone={task.pinned ? 'accent' : 'secondary'}
                    onPress={pinAction.runAction}
                />
            ) : null}
            <OverflowMenu items={menuItems} />
        </>
    );
};

export default TaskHeaderActions;
