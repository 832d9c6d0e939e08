import { formatMinutes, formatMinutesInWords, formatTimer } from './durationFormat';

test.each([
    [0, '0m'],
    [42, '42m'],
    [65, '1h 05m'],
    [120, '2h'],
    [1290, '21h 30m'],
])('%i minutes read "%s"', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
});

test.each([
    [1, '1 minute'],
    [65, '1 hour 5 minutes'],
    [120, '2 hours'],
])('%i minutes read "%s" in words', (minutes, expected) => {
    expect(formatMinutesInWords(minutes)).toBe(expected);
});

test.each([
    [-5000, '0:00:00'],
    [2_537_999, '0:42:17'],
    [230_400_000, '64:00:00'],
])('a timer at %i ms reads "%s"', (elapsedMs, expected) => {
    expect(formatTimer(elapsedMs)).toBe(expected);
});
