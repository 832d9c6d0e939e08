import { millisecondsInMinute } from 'date-fns/constants';

import { getDisplayedMinutes } from '../../../domain/timer';
import { useSelector } from '../../../hooks/useSelector';
import { useTimerTime } from '../../../hooks/useTimerTime';
import { selectLoggedMinutes } from '../../../store/selectors/entries';
import { selectTaskTimer } from '../../../store/selectors/taskDetail';

/** `totalMinutes` is everyone's logged time plus `timerMinutes`. Renders again once a minute. */
export function useTaskTime(taskId) {
    const timer = useSelector(selectTaskTimer, taskId);
    const loggedMinutes = useSelector(selectLoggedMinutes, taskId);
    const timerMinutes = getDisplayedMinutes(timer, useTimerTime(timer, millisecondsInMinute));
    return { timer, timerMinutes, totalMinutes: loggedMinutes + timerMinutes };
}
