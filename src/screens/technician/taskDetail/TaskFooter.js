import { TaskStatus } from '@shiftwrench/functions/shared/constants';

import { ActionButton, displayToast, FooterActions } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useTimerControls } from '../../../hooks/useTimerControls';
import { TaskSheetName } from './taskSheetNames';

/** The next steps for the task's status. At least one of `canWork` and `canAssign` is true. */
const TaskFooter = ({ task, canWork, canAssign, onOpenSheet, onComplete, onClose }) => {
    const { taskService } = useServices();
    const { toggleTimer } = useTimerControls(task.id);
    const claimAction = useAsyncAction(async () => {
        await taskService.claimTask(task.id);
        displayToast({ message: 'Assigned to you and added to Today' });
    });
    const reopenAction = useAsyncAction(async () => {
        await taskService.startTask(task.id);
        displayToast({ message: 'Reopened and moved to Today' });
    });
    const openAssignSheet = () => onOpenSheet(TaskSheetName.ASSIGN);

    if (!canWork) {
        return <ActionButton label="Reassign" variant="secondary" onPress={openAssignSheet} />;
    }
    if (task.status === TaskStatus.QUEUED) {
        return (
            <FooterActions>
                {canAssign ? (
                    <ActionButton label="Assign" variant="secondary" onPress={openAssignSheet} />
                ) : null}
                <ActionButton
                    label="Assign to me"
                    icon="account-arrow-left-outline"
                    onPress={claimAction.runAction}
                />
            </FooterActions>
        );
    }
    if (task.status === TaskStatus.COMPLETED) {
        return (
            <FooterActions>
                <ActionButton
                    label="Reopen"
                    icon="restore"
                    variant="secondary"
                    onPress={reopenAction.runAction}
                />
                <ActionButton label="Done" onPress={onClose} />
            </FooterActions>
        );
    }
    // Complete keeps its position in each status, so that a double tap on Start cannot land on it.
    return (
        <FooterActions>
            {task.status === TaskStatus.IN_PROGRESS ? (
                <ActionButton
                    label="Put on hold"
                    variant="secondary"
                    onPress={() => onOpenSheet(TaskSheetName.HOLD)}
                />
            ) : (
                <ActionButton
                    label={task.status === TaskStatus.ON_HOLD ? 'Resume' : 'Start'}
                    icon="play"
                    variant="tonal"
                    onPress={toggleTimer}
                />
            )}
            <ActionButton label="Complete" icon="check" onPress={onComplete} />
        </FooterActions>
    );
};

export default TaskFooter;
