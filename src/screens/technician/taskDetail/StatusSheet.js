import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { canChangeStatus } from '@shiftwrench/functions/shared/statusTransitions';

import { BottomSheet, ListSection, RadioRow } from '../../../components/common';
import { STATUS_DISPLAY } from '../../../config/labels';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectTaskCaption } from '../../../store/selectors/displayNames';

const { QUEUED, ASSIGNED, IN_PROGRESS, ON_HOLD, COMPLETED } = TaskStatus;

/** A queued task is claimed first, so it also has the next statuses of an assigned task. */
function canSelectStatus(task, status) {
    const currentStatus = task.status === QUEUED ? ASSIGNED : task.status;
    return status === currentStatus || canChangeStatus(currentStatus, status);
}

const StatusSheet = ({ task, onHold, onComplete, onClose }) => {
    const { taskService } = useServices();
    const taskCaption = useSelector(selectTaskCaption, task.id);
    const claimAction = useAsyncAction(() => taskService.claimTask(task.id));
    const startAction = useAsyncAction(() => taskService.startTask(task.id));
    const holdHint = canSelectStatus(task, ON_HOLD)
        ? 'Stops the timer, with a reason'
        : 'Only for a task in progress';
    const options = [
        { status: ASSIGNED, hint: 'Yours, not started yet', onSelect: claimAction.runAction },
        {
            status: IN_PROGRESS,
            hint: 'With or without the timer',
            onSelect: startAction.runAction,
        },
        { status: ON_HOLD, hint: holdHint, onSelect: onHold },
        { status: COMPLETED, hint: 'Moves to Summary, ready to upload', onSelect: onComplete },
    ].filter(({ status }) => status !== ASSIGNED || canSelectStatus(task, status));

    const selectOption = ({ status, onSelect }) => {
        onClose();
        if (status !== task.status) {
            onSelect();
        }
    };

    return (
        <BottomSheet title="Change status" subtitle={taskCaption} onClose={onClose}>
            <ListSection>
                {options.map((option) => (
                    <RadioRow
                        key={option.status}
                        title={STATUS_DISPLAY[option.status].label}
                        subtitle={option.hint}
                        isChecked={option.status === task.status}
                        isDisabled={!canSelectStatus(task, option.status)}
                        onPress={() => selectOption(option)}
                    />
                ))}
            </ListSection>
        </BottomSheet>
    );
};

export default StatusSheet;
