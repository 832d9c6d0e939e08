import { EntryType } from '@shiftwrench/functions/shared/constants';
import { FIELDS_SCHEMA_BY_ENTRY_TYPE } from '@shiftwrench/functions/shared/entrySchemas';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import { minutesInHour } from 'date-fns/constants';
import { normalizeNumericText } from '../utils/textNormalization';

const HOUR_UNIT = '(?:h|hrs?|hours?)';
const MINUTE_UNIT = '(?:m|mins?|minutes?)';

const MINUTES_PATTERN = new RegExp(`^(-?\\d+) ?${MINUTE_UNIT}?$`); // 90, 90 min
/** Each pattern captures the hours, then the minutes if it has any. */
const HOURS_PATTERNS = [
    /^(\d*):([0-5]\d)$/, // 1:30
    new RegExp(`^(\\d+) ?${HOUR_UNIT},? ?([0-5]?\\d) ?${MINUTE_UNIT}?$`), // 1h 30m, 1h30
    new RegExp(`^(\\d+|\\d*[.,]\\d{1,2}) ?${HOUR_UNIT}$`), // 2h, 1,5h
];

const minutesSchema = FIELDS_SCHEMA_BY_ENTRY_TYPE[EntryType.TIME_ENTRY].pick({ minutes: true });

function convertToMinutes(text) {
    if (MINUTES_PATTERN.test(text)) {
        return parseInt(text, 10);
    }
    const pattern = HOURS_PATTERNS.find((candidate) => candidate.test(text));
    if (pattern === undefined) {
        throw new AppError(ErrorCode.DURATION_INVALID, 'Parameter "text" is not a duration');
    }
    const [, hours, minutes = '0'] = pattern.exec(text);
    return Math.round(Number(hours.replace(',', '.')) * minutesInHour) + Number(minutes);
}

/**
 * Parses a typed duration to the whole minutes of one time entry. A bare integer is minutes.
 * A bare decimal is refused, because "1.30" may mean 1.3 hours or 1 hour 30 minutes.
 *
 * @throws {AppError} DURATION_INVALID or MINUTES_OUT_OF_RANGE.
 */
export function parseDuration(text) {
    const normalizedText = normalizeNumericText(text).toLowerCase().replace(/\s+/g, ' ');
    return parseInput(minutesSchema, { minutes: convertToMinutes(normalizedText) }).minutes;
}
