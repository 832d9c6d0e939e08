import { displayToast } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** Returns `claimTask(taskId)`. The action of its toast calls `openTask(taskId)`. */
export function useClaimTask(openTask) {
    const { taskService } = useServices();
    const { runAction: claimTask } = useAsyncAction(async (taskId) => {
        await taskService.claimTask(taskId);
        displayToast({
            message: 'Assigned to you and added to Today',
            actionLabel: 'Open',
            onAction: () => openTask(taskId),
        });
    });
    return claimTask;
}
