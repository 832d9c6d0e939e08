// Dates and times follow the device's locale and time zone. A `date` parameter is a `yyyy-MM-dd`
// string or a timestamp, and `today` is a `yyyy-MM-dd` string.
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { countDaysBetween, parseDateString, toDateString } from './calendarDate';
import { formatCount } from './numberFormat';

/** A date further than this from `today` is shown with its year. */
const MAX_DAYS_WITHOUT_YEAR = 180;

const OPTIONS_BY_STYLE = {
    heading: { weekday: 'long', day: 'numeric', month: 'long' },
    dayLongMonth: { day: 'numeric', month: 'long' },
    weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
    dayMonth: { day: 'numeric', month: 'short' },
    dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
    monthYear: { month: 'long', year: 'numeric' },
    monthInitial: { month: 'narrow' },
    time: { hour: 'numeric', minute: '2-digit' },
    hour: { hour: 'numeric' },
};
const DAY_NAME_BY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const formatterByKey = new Map();

function formatInStyle(date, style) {
    const instant = typeof date === 'string' ? parseDateString(date) : new Date(date);
    // A formatter keeps the time zone in which it was created, and the device's zone can change.
    const key = `${style} ${instant.getTimezoneOffset()}`;
    if (!formatterByKey.has(key)) {
        formatterByKey.set(key, new Intl.DateTimeFormat(undefined, OPTIONS_BY_STYLE[style]));
    }
    return formatterByKey.get(key).format(instant);
}

function getDayOffset(date, today) {
    return countDaysBetween(today, typeof date === 'string' ? date : toDateString(date));
}

function formatWithYearIfDistant(date, today, style) {
    const isDistant = Math.abs(getDayOffset(date, today)) > MAX_DAYS_WITHOUT_YEAR;
    return formatInStyle(date, isDistant ? 'dayMonthYear' : style);
}

/** "Friday, 8 January" */
export function formatDateHeading(date) {
    return formatInStyle(date, 'heading');
}

/** "Today, 8 January", "Tomorrow, 9 January", "Monday, 11 January" */
export function formatRelativeDateHeading(date, today) {
    const dayName = DAY_NAME_BY_OFFSET[getDayOffset(date, today)];
    return dayName
        ? `${dayName}, ${formatInStyle(date, 'dayLongMonth')}`
        : formatWithYearIfDistant(date, today, 'heading');
}

/** "Thu 7 Jan" */
export function formatWeekdayDate(date, today) {
    return formatWithYearIfDistant(date, today, 'weekdayDayMonth');
}

/** "14 Oct" */
export function formatDayMonth(date, today) {
    return formatWithYearIfDistant(date, today, 'dayMonth');
}

/** "14 Oct 2026" */
export function formatDayMonthYear(date) {
    return formatInStyle(date, 'dayMonthYear');
}

/** "October 2026" */
export function formatMonthYear(date) {
    return formatInStyle(date, 'monthYear');
}

/** "O" */
export function formatMonthInitial(date) {
    return formatInStyle(date, 'monthInitial');
}

/** "2 days overdue", "Due today", "Due tomorrow", "Due Mon 11 Jan" */
export function formatDueDate(dueDate, today) {
    const dayOffset = getDayOffset(dueDate, today);
    if (dayOffset < 0) {
        return `${formatCount(-dayOffset, 'day')} overdue`;
    }
    const dayName = DAY_NAME_BY_OFFSET[dayOffset];
    return `Due ${dayName?.toLowerCase() ?? formatWeekdayDate(dueDate, today)}`;
}

/** "1:31 PM" */
export function formatTime(timestamp) {
    return formatInStyle(timestamp, 'time');
}

/** "7 AM" */
export function formatHour(timestamp) {
    return formatInStyle(timestamp, 'hour');
}

/** "1:31 PM" on `today`, and "Thu 7 Jan, 1:31 PM" on any other day. */
export function formatTimestamp(timestamp, today) {
    return toDateString(timestamp) === today
        ? formatTime(timestamp)
        : `${formatWeekdayDate(timestamp, today)}, ${formatTime(timestamp)}`;
}

/** "2:10 – 2:45 PM", "11:30 PM – 12:45 AM". Hermes has no `DateTimeFormat.formatRange`. */
export function formatTimeRange(start, end) {
    const startText = formatTime(start);
    const endText = formatTime(end);
    const [dayPeriod] = /\D*$/.exec(endText);
    const isSamePeriod = startText.endsWith(dayPeriod) && toDateString(start) === toDateString(end);
    return `${isSamePeriod ? startText.replace(dayPeriod, '') : startText} – ${endText}`;
}

/** "just now", "5 min ago", "2 hours ago", "3 days ago" */
export function formatAge(timestamp, now) {
    const ageMs = now - timestamp;
    if (ageMs < millisecondsInMinute) {
        return 'just now';
    }
    if (ageMs < millisecondsInHour) {
        return `${Math.floor(ageMs / millisecondsInMinute)} min ago`;
    }
    if (ageMs < millisecondsInDay) {
        return `${formatCount(Math.floor(ageMs / millisecondsInHour), 'hour')} ago`;
    }
    return `${formatCount(Math.floor(ageMs / millisecondsInDay), 'day')} ago`;
}
