import { millisecondsInSecond, minutesInHour, secondsInMinute } from 'date-fns/constants';
import { formatCount } from './numberFormat';

function padToTwoDigits(value) {
    return String(value).padStart(2, '0');
}

function splitMinutes(totalMinutes) {
    return {
        hours: Math.floor(totalMinutes / minutesInHour),
        minutes: totalMinutes % minutesInHour,
    };
}

/** "42m", "1h 05m", "2h" */
export function formatMinutes(totalMinutes) {
    const { hours, minutes } = splitMinutes(Math.round(totalMinutes));
    if (hours === 0) {
        return `${minutes}m`;
    }
    const hoursText = `${hours}h`;
    return minutes === 0 ? hoursText : `${hoursText} ${padToTwoDigits(minutes)}m`;
}

/** "35 minutes", "1 hour 5 minutes": for sentences and screen readers. */
export function formatMinutesInWords(totalMinutes) {
    const { hours, minutes } = splitMinutes(Math.round(totalMinutes));
    if (hours === 0) {
        return formatCount(minutes, 'minute');
    }
    const hoursText = formatCount(hours, 'hour');
    return minutes === 0 ? hoursText : `${hoursText} ${formatCount(minutes, 'minute')}`;
}

/** "0:42:17". A negative `elapsedMs`, from a clock that was set back, reads "0:00:00". */
export function formatTimer(elapsedMs) {
    const totalSeconds = Math.floor(Math.max(elapsedMs, 0) / millisecondsInSecond);
    const { hours, minutes } = splitMinutes(Math.floor(totalSeconds / secondsInMinute));
    return `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(totalSeconds % secondsInMinute)}`;
}
