import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const DATE_FORMAT = 'yyyy-MM-dd';

export function getToday() {
    return lightFormat(new Date(), DATE_FORMAT);
}

/** `date` and the result are `yyyy-MM-dd`. */
export function offsetDate(date, dayCount) {
    return lightFormat(addDays(parseISO(date), dayCount), DATE_FORMAT);
}

/** Returns the ISO 8601 instant of `time` (`HH:mm`) on `date`, in the local time zone. */
export function getLocalInstant(date, time) {
    return parseISO(`${date}T${time}`).toISOString();
}
