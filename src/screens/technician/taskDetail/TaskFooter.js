import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { useWindowDimensions } from 'react-native';

import { ActionButton, displayToast, FooterActions } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useTimerControls } from '../../../hooks/useTimerControls';
import { MAX_FONT_SCALE } from '../../../theme/tokens';
import { TaskSheetName } from './taskSheetNames';

/** Fits the widest of Start, Resume and Put on hold at a font scale of 1. */
const STATUS_BUTTON_WIDTH = 120;

/** The next steps for the task's status. At least one of `canWork` and `canAssign` is true. */
const TaskFooter = ({ task, canWork, canAssign, onOpenSheet, onComplete, onClose }) => {
    const { taskService } = useServices();
    const { fontScale } = useWindowDimensions();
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
    const statusButtonStyle = {
        minWidth: STATUS_BUTTON_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
    };
    return (
        <FooterActions>
            {task.status === TaskStatus.IN_PROGRESS ? (
                <ActionButton
                    label="Put on hold"
                    variant="secondary"
                    onPress={() => onOpenSheet(TaskSheetName.HOLD)}
                    style={statusButtonStyle}
                />
            ) : (
                <ActionButton
                    label={task.status === TaskStatus.ON_HOLD ? 'Resume' : 'Start'}
                    icon="play"
                    variant="tonal"
                    onPress={toggleTimer}
                    style={statusButtonStyle}
                />
            )}
            <ActionButton label="Complete" icon="check" onPress={onComplete} />
        </FooterActions>
    );
};

export default TaskFooter;
