import { getNextAttemptTime, getRetryDelayMs, isAttemptDue } from './retrySchedule';

const FAILED_ITEM = { attempts: 1, lastAttemptAt: 100_000 };

test.each([
    [1, 30],
    [2, 120],
    [3, 600],
    [4, 1800],
    [500, 1800],
])('the delay after failure %i is %i seconds', (attemptCount, expectedSeconds) => {
    expect(getRetryDelayMs(attemptCount)).toBe(expectedSeconds * 1000);
});

test('the next attempt counts from the last one', () => {
    expect(getNextAttemptTime(FAILED_ITEM)).toBe(130_000);
});

test('an item that has not failed is due', () => {
    expect(isAttemptDue({ attempts: 0, lastAttemptAt: null }, 0)).toBe(true);
});

test.each([
    ['is not due before its delay ends', 129_999, false],
    ['is due when its delay ends', 130_000, true],
    ['is due after the clock was set back', 99_999, true],
])('a failed item %s', (_title, now, isDue) => {
    expect(isAttemptDue(FAILED_ITEM, now)).toBe(isDue);
});
