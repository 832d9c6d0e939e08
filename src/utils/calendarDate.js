// A date string is `yyyy-MM-dd`. It has no time zone and orders with `<`. Conversions use the
// device's zone and never UTC, which would shift the day.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export function toDateString(timestampOrDate) {
    return formatISO(timestampOrDate, { representation: 'date' });
}

/** Returns the Date at which `dateString` starts in the device's zone. */
export function parseDateString(dateString) {
    return parseISO(dateString);
}

export function addDaysToDateString(dateString, dayCount) {
    return toDateString(addDays(parseDateString(dateString), dayCount));
}

/** The result is negative when `endDateString` precedes `startDateString`. */
export function countDaysBetween(startDateString, endDateString) {
    return differenceInCalendarDays(
        parseDateString(endDateString),
        parseDateString(startDateString)
    );
}
