import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { range } from 'es-toolkit';
import { formatMinutes } from '../utils/durationFormat';
import { parseDuration } from './duration';

test.each([
    '90',
    ' 90 min ',
    '1:30',
    '01:30',
    '1h 30m',
    '1H30',
    '1,5h',
    '1.5 hours',
    '1 hr, 30 mins',
])('"%s" is 90 minutes', (text) => {
    expect(parseDuration(text)).toBe(90);
});

test('decimal hours round to the nearest minute', () => {
    expect(parseDuration('0.33h')).toBe(20);
});

test.each(['', 'soon', '1.30', '1:75', '1:5', '1h 75m', '1.5h 30m', '1,000', '1e2', '1 30'])(
    '"%s" is not a duration',
    (text) => {
        expect(() => parseDuration(text)).toThrow(
            expect.objectContaining({ code: ErrorCode.DURATION_INVALID })
        );
    }
);

test.each(['0', '-5', '1441', '24:01'])('"%s" is out of range', (text) => {
    expect(() => parseDuration(text)).toThrow(
        expect.objectContaining({ code: ErrorCode.MINUTES_OUT_OF_RANGE })
    );
});

test('every formatted duration parses to itself', () => {
    const durations = range(1, 1441);
    expect(durations.map(formatMinutes).map(parseDuration)).toEqual(durations);
});
