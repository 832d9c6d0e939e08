import { IconButton } from '../../../components/common';
import { isTimerRunning } from '../../../domain/timer';
import { useTimerControls } from '../../../hooks/useTimerControls';

function getToggleLabel(timer) {
    if (timer === null) {
        return 'Start timer';
    }
    return isTimerRunning(timer) ? 'Pause timer' : 'Resume timer';
}

/** `timer` is the task's timer or null. `toggleProps` and `stopProps` style the IconButtons. */
const TimerButtons = ({ taskId, timer, toggleProps, stopProps }) => {
    const { toggleTimer, stopTimer } = useTimerControls(taskId);
    // The stop button keeps its position, so that a double tap on start cannot land on it.
    return (
        <>
            <IconButton
                icon={isTimerRunning(timer) ? 'pause' : 'play'}
                label={getToggleLabel(timer)}
                onPress={toggleTimer}
                {...toggleProps}
            />
            <IconButton
                icon="stop"
                label="Stop timer"
                isDisabled={timer === null}
                onPress={stopTimer}
                {...stopProps}
            />
        </>
    );
};

export default TimerButtons;
