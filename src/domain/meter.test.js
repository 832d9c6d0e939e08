import { EntryType } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { millisecondsInDay } from 'date-fns/constants';
import { buildMeterSeries, getMeterWarning, MeterWarning, parseReadingValue } from './meter';

const { COUNTER_DECREASED, IMPLAUSIBLE_VALUE } = MeterWarning;

function buildReading(dayIndex, value, fields) {
    return {
        id: `reading-${dayIndex}`,
        assetId: 'pump',
        name: 'Run time',
        unit: 'h',
        value,
        readAt: dayIndex * millisecondsInDay,
        ...fields,
    };
}

function buildEntry(dayIndex, value, fields) {
    return buildReading(dayIndex, value, { type: EntryType.METER_READING, ...fields });
}

function buildSeries(readings, entries = []) {
    return buildMeterSeries({ assetId: 'pump', readings, entries });
}

/** Returns the warning for `value` on the day after one reading a day of `previousValues`. */
function getWarning(previousValues, value, fields) {
    const [series] = buildSeries(
        previousValues.map((previousValue, dayIndex) =>
            buildReading(dayIndex, previousValue, fields)
        )
    );
    return getMeterWarning(series, value, previousValues.length * millisecondsInDay);
}

test('merges readings and entries in time order', () => {
    const [series] = buildSeries([buildReading(3, 30), buildReading(1, 10)], [buildEntry(2, 20)]);
    expect(series.readings.map((reading) => reading.value)).toEqual([10, 20, 30]);
});

test('an uploaded entry appears once', () => {
    expect(buildSeries([buildReading(1, 10)], [buildEntry(1, 10)])[0].readings).toHaveLength(1);
});

test('a counter stays a counter after an entry', () => {
    const [series] = buildSeries([buildReading(1, 10, { isCounter: true })], [buildEntry(2, 20)]);
    expect(series.isCounter).toBe(true);
});

test.each([{ isDeleted: true }, { assetId: 'boiler' }, { type: EntryType.COMMENT }])(
    'ignores an entry with %j',
    (fields) => {
        expect(buildSeries([], [buildEntry(1, 10, fields)])).toEqual([]);
    }
);

test.each([{ name: 'Idle time' }, { unit: 'min' }])(
    'a reading with %j is another meter',
    (fields) => {
        expect(buildSeries([buildReading(1, 10), buildReading(2, 20, fields)])).toHaveLength(2);
    }
);

test.each([
    ['h', [18240], 18239, COUNTER_DECREASED],
    ['h', [18240], 18240, null],
    ['h', [18240], 18264, null],
    ['h', [18240], 18420, IMPLAUSIBLE_VALUE],
    ['cycles', [5000, 5100], 5400, null],
    ['cycles', [5000, 5100], 52000, IMPLAUSIBLE_VALUE],
    ['cycles', [5000, 0, 100], 200, null],
    ['cycles', [5000], 51000, IMPLAUSIBLE_VALUE],
    ['cycles', [0], 800, null],
])(
    'a counter in %s after %j gives for %d the warning %s',
    (unit, previousValues, value, expected) => {
        expect(getWarning(previousValues, value, { unit, isCounter: true })).toBe(expected);
    }
);

test.each([
    [[4.2, 7.4], 8.1, null],
    [[4.2, 7.4], 2.5, null],
    [[4.2, 7.4], 74, IMPLAUSIBLE_VALUE],
    [[-18, -19], -21, null],
    [[-18, -19], 18, IMPLAUSIBLE_VALUE],
    [[0], 3, null],
])('a gauge after %j gives for %d the warning %s', (previousValues, value, expected) => {
    expect(getWarning(previousValues, value, { unit: '°C' })).toBe(expected);
});

test('parses a negative reading with a decimal comma', () => {
    expect(parseReadingValue('-18,5')).toBe(-18.5);
});

test('refuses a reading beyond the limit', () => {
    expect(() => parseReadingValue('9999999999999')).toThrow(
        expect.objectContaining({ code: ErrorCode.READING_OUT_OF_RANGE })
    );
});
