/** @jest-environment ./tests/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { loadWithLocale } from '../../tests/support/deviceLocale';
import { toDateString } from './calendarDate';

const TODAY = '2027-01-08';

const loadFormats = (locale) => loadWithLocale(locale, () => require('./dateFormat'));
// ICU versions differ in the space that they put before AM and PM.
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

describe.each(['Asia/Kolkata', 'America/Los_Angeles'])('in %s', (timeZone) => {
    let formats;

    beforeAll(() => {
        setTimeZone(timeZone);
        formats = loadFormats('en-US');
    });

    test.each([
        ['formatDueDate', '2027-01-06', '2 days overdue'],
        ['formatDueDate', '2027-01-07', '1 day overdue'],
        ['formatDueDate', '2027-01-08', 'Due today'],
        ['formatDueDate', '2027-01-09', 'Due tomorrow'],
        ['formatDueDate', '2027-01-11', 'Due Mon, Jan 11'],
        ['formatDueDate', '2028-01-11', 'Due Jan 11, 2028'],
        ['formatDateHeading', '2027-01-08', 'Friday, January 8'],
        ['formatRelativeDateHeading', '2027-01-08', 'Today, January 8'],
        ['formatRelativeDateHeading', '2027-01-11', 'Monday, January 11'],
        ['formatDayMonth', '2026-10-14', 'Oct 14'],
        ['formatDayMonth', '2025-10-14', 'Oct 14, 2025'],
        ['formatDayMonthYear', '2026-10-14', 'Oct 14, 2026'],
        ['formatMonthYear', '2026-10-01', 'October 2026'],
        ['formatMonthInitial', '2026-10-01', 'O'],
    ])('%s shows %s as "%s"', (functionName, date, expected) => {
        expect(formats[functionName](date, TODAY)).toBe(expected);
    });

    test.each([
        ['formatHour', '2027-01-08T07:00', '7 AM'],
        ['formatTimestamp', '2027-01-08T23:31', '11:31 PM'],
        ['formatTimestamp', '2027-01-07T00:10', 'Thu, Jan 7, 12:10 AM'],
    ])('%s shows %s as "%s"', (functionName, localTime, expected) => {
        expect(normalizeSpaces(formats[functionName](Date.parse(localTime), TODAY))).toBe(expected);
    });

    test.each([
        ['2027-01-07T14:10', '2027-01-07T14:45', '2:10 – 2:45 PM'],
        ['2027-01-07T11:10', '2027-01-07T12:45', '11:10 AM – 12:45 PM'],
        ['2027-01-07T23:30', '2027-01-08T00:45', '11:30 PM – 12:45 AM'],
    ])('the range from %s to %s reads "%s"', (start, end, expected) => {
        const text = formats.formatTimeRange(Date.parse(start), Date.parse(end));
        expect(normalizeSpaces(text)).toBe(expected);
    });
});

test('a date picked at 00:30 in Kolkata reads the same in Los Angeles', () => {
    setTimeZone('Asia/Kolkata');
    const date = toDateString(Date.parse('2027-03-10T00:30+05:30'));

    setTimeZone('America/Los_Angeles');

    expect(loadFormats('en-GB').formatDayMonthYear(date)).toBe('10 Mar 2027');
});

test('a date keeps its day when the time zone changes while the app runs', () => {
    setTimeZone('America/Los_Angeles');
    const { formatDayMonthYear } = loadFormats('en-GB');
    formatDayMonthYear('2027-03-10');

    setTimeZone('Asia/Kolkata');

    expect(formatDayMonthYear('2027-03-10')).toBe('10 Mar 2027');
});

test('a locale with a 24-hour clock has no day period', () => {
    const { formatTimeRange } = loadFormats('de-DE');
    const text = formatTimeRange(Date.parse('2027-01-07T14:10'), Date.parse('2027-01-07T14:45'));
    expect(text).toBe('14:10 – 14:45');
});

test.each([
    [-600, 'just now'],
    [59, 'just now'],
    [300, '5 min ago'],
    [3600, '1 hour ago'],
    [259_200, '3 days ago'],
])('an age of %i seconds reads "%s"', (seconds, expected) => {
    expect(loadFormats('en-US').formatAge(0, seconds * 1000)).toBe(expected);
});
