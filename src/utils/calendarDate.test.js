/** @jest-environment ./tests/support/timeZoneEnvironment.js */
/* global setTimeZone */
import {
    addDaysToDateString,
    countDaysBetween,
    parseDateString,
    toDateString,
} from './calendarDate';

describe.each([
    ['Pacific/Kiritimati', '+14:00'],
    ['Asia/Kolkata', '+05:30'],
    ['America/Los_Angeles', '-08:00'],
    ['Pacific/Pago_Pago', '-11:00'],
])('in %s', (timeZone, offset) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each(['00:30', '23:30'])('an instant at %s has its local date', (time) => {
        expect(toDateString(Date.parse(`2027-03-10T${time}${offset}`))).toBe('2027-03-10');
    });

    test('a date string parses to local midnight', () => {
        expect(parseDateString('2027-03-10').getTime()).toBe(
            Date.parse(`2027-03-10T00:00${offset}`)
        );
    });

    test.each([
        ['2026-12-31', 1, '2027-01-01'],
        ['2028-03-01', -1, '2028-02-29'],
        ['2027-11-07', 1, '2027-11-08'],
    ])('%s plus %i days is %s', (date, dayCount, expected) => {
        expect(addDaysToDateString(date, dayCount)).toBe(expected);
    });
});

test('a day of 23 hours counts as one day', () => {
    setTimeZone('America/New_York');
    expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1);
});

test('a date whose midnight is skipped by daylight saving keeps its day', () => {
    setTimeZone('America/Santiago');
    expect(toDateString(parseDateString('2024-09-08'))).toBe('2024-09-08');
});
