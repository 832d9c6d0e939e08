import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';

import { useServices } from '../context/ServicesContext';
import { isTimerRunning } from '../domain/timer';
import { selectTask } from '../store/selectors/tasks';
import { formatMinutes } from '../utils/durationFormat';
import { displayToast } from './toast';
import { useAsyncAction } from './useAsyncAction';

/**
 * `toggleTimer` starts, pauses or resumes the timer of `taskId`, and `stopTimer` stops the user's
 * timer. Both are stable, and the hook does not subscribe to the store.
 */
export function useTimerControls(taskId) {
    const { store, timerService } = useServices();

    function reportLoggedTime(stoppedTimer, loggedMinutes) {
        if (loggedMinutes !== null) {
            const title = getTaskTitle(selectTask(store.getState(), stoppedTimer.taskId));
            displayToast({ message: `Logged ${formatMinutes(loggedMinutes)} on “${title}”` });
        }
    }

    const toggleAction = useAsyncAction(async () => {
        const { timer } = store.getState();
        if (timer?.taskId === taskId && isTimerRunning(timer)) {
            await timerService.pauseTimer();
        } else {
            reportLoggedTime(timer, await timerService.startTimer(taskId));
        }
    });
    const stopAction = useAsyncAction(async () => {
        const { timer } = store.getState();
        reportLoggedTime(timer, await timerService.stopTimer());
    });

    return { toggleTimer: toggleAction.runAction, stopTimer: stopAction.runAction };
}
