import { millisecondsInSecond } from 'date-fns/constants';

import { getElapsedMs } from '../../domain/timer';
import { useTimerTime } from '../../hooks/useTimerTime';
import { formatTimer } from '../../utils/durationFormat';
import { AppText } from '../common';

/** The elapsed time of an ActiveTimer. Only this text renders again on a tick. */
const TimerText = ({ timer, ...textProps }) => {
    const now = useTimerTime(timer, millisecondsInSecond);
    return (
        <AppText isTabular {...textProps}>
            {formatTimer(getElapsedMs(timer, now))}
        </AppText>
    );
};

export default TimerText;
