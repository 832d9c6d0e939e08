import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';

import { useServices } from '../context/ServicesContext';
import { isTimerRunning } from '../domain/timer';
import { selectTimeEntries } from '../store/selectors/entries';
import { selectTask } from '../store/selectors/tasks';
import { formatMinutes } from '../utils/durationFormat';
import { truncateText } from '../utils/labelFormat';
import { displayToast } from './toast';
import { useAsyncAction } from './useAsyncAction';

const MAX_TOAST_TITLE_LENGTH = 30;

/**
 * `toggleTimer` starts, pauses or resumes the timer of `taskId`, and `stopTimer` stops the user's
 * timer. Both are stable, and the hook does not subscribe to the store.
 */
export function useTimerControls(taskId) {
    const { store, entryService, timerService } = useServices();

    const { runAction: removeLoggedTime } = useAsyncAction(async (stoppedTimer) => {
        const entry = selectTimeEntries(store.getState(), stoppedTimer.taskId).find(
            ({ start }) => start === stoppedTimer.startedAt
        );
        // The user may have deleted the entry while its toast was visible.
        if (entry) {
            await entryService.deleteEntry({ entryId: entry.id });
            displayToast({ message: `Removed ${formatMinutes(entry.minutes)}` });
        }
    });

    function reportLoggedTime(stoppedTimer, loggedMinutes) {
        if (loggedMinutes === null) {
            return;
        }
        const task = selectTask(store.getState(), stoppedTimer.taskId);
        const title = truncateText(getTaskTitle(task), MAX_TOAST_TITLE_LENGTH);
        displayToast({
            message: `Logged ${formatMinutes(loggedMinutes)} on “${title}”`,
            // A timer that was started by mistake still logs the minimum of 1 minute.
            actionLabel: loggedMinutes === 1 ? 'Remove' : undefined,
            onAction: () => removeLoggedTime(stoppedTimer),
        });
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
