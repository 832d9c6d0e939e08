import { EntryType } from '@shiftwrench/functions/shared/constants';
import { parseInput, readingValueSchema } from '@shiftwrench/functions/shared/fieldSchemas';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { groupBy, last, sortBy, sumBy, uniqBy, windowed } from 'es-toolkit';
import { sortNaturally } from '../utils/naturalSort';
import { foldText } from '../utils/textNormalization';
import { parseDecimal } from './decimal';

export const MeterWarning = Object.freeze({
    COUNTER_DECREASED: 'counter_decreased',
    IMPLAUSIBLE_VALUE: 'implausible_value',
});

const HOUR_UNIT_PATTERN = /^(h|hrs?|hours?)$/i;
/** A counter may advance at this multiple of its average rate. */
const MAX_RATE_FACTOR = 5;
/** A gauge may leave its known range by this fraction of its magnitude, or by that range's width. */
const GAUGE_TOLERANCE = 0.5;

/**
 * @typedef {object} MeterSeries
 * @property {string} key
 * @property {string} name
 * @property {string} unit
 * @property {boolean} isCounter True for a meter that only increases, such as run time.
 * @property {{ id: string, value: number, readAt: number }[]} readings Oldest first, never empty.
 * @property {{ id: string, value: number, readAt: number }} latestReading
 */

/** Readings in different units are not comparable, so the unit is part of a meter's identity. */
export function getMeterKey({ name, unit }) {
    return `${foldText(name.trim())}\t${unit.trim()}`;
}

/**
 * Returns one series for each meter of the asset, ordered by name. The CMMS stores an uploaded
 * entry as a reading with the entry's id, and that reading then replaces the entry.
 *
 * @returns {MeterSeries[]}
 */
export function buildMeterSeries({ assetId, readings, entries }) {
    const readingEntries = entries.filter((entry) => entry.type === EntryType.METER_READING);
    const assetReadings = uniqBy([...readings, ...readingEntries], ({ id }) => id).filter(
        (reading) => reading.assetId === assetId && !reading.isDeleted
    );
    const readingsByKey = groupBy(sortBy(assetReadings, ['readAt', 'id']), getMeterKey);
    const seriesList = Object.entries(readingsByKey).map(([key, meterReadings]) => ({
        key,
        name: meterReadings[0].name,
        unit: meterReadings[0].unit,
        isCounter: meterReadings.some((reading) => reading.isCounter),
        readings: meterReadings,
        latestReading: last(meterReadings),
    }));
    return sortNaturally(seriesList, (series) => series.name);
}

/** @throws {AppError} READING_OUT_OF_RANGE, or a code of `parseDecimal`. */
export function parseReadingValue(text) {
    return parseInput(readingValueSchema, parseDecimal(text));
}

function getMaxCounterIncrease({ unit, readings, latestReading }, readAt) {
    // The extra day allows for a previous reading that was recorded later than it was taken.
    const elapsedMs = Math.max(readAt - latestReading.readAt, 0) + millisecondsInDay;
    if (HOUR_UNIT_PATTERN.test(unit)) {
        return elapsedMs / millisecondsInHour;
    }
    // A decrease in the history is a replaced or reset counter.
    const knownIncrease = sumBy(windowed(readings, 2), ([previous, next]) =>
        Math.max(next.value - previous.value, 0)
    );
    const knownMs = latestReading.readAt - readings[0].readAt;
    if (knownIncrease === 0 || knownMs === 0) {
        return latestReading.value > 0 ? latestReading.value * MAX_RATE_FACTOR : Infinity;
    }
    return (knownIncrease / knownMs) * elapsedMs * MAX_RATE_FACTOR;
}

function isGaugeValuePlausible({ readings }, value) {
    const values = readings.map((reading) => reading.value);
    const minValue = Math.min(...values);
    const maxValue = Math.max(...values);
    const magnitude = Math.max(Math.abs(minValue), Math.abs(maxValue));
    const margin = Math.max(maxValue - minValue, magnitude * GAUGE_TOLERANCE);
    return margin === 0 || (value >= minValue - margin && value <= maxValue + margin);
}

/** Returns the MeterWarning for a new `value` of `series`, or null. A warning does not block. */
export function getMeterWarning(series, value, readAt) {
    const increase = value - series.latestReading.value;
    if (series.isCounter && increase < 0) {
        return MeterWarning.COUNTER_DECREASED;
    }
    const isPlausible = series.isCounter
        ? increase <= getMaxCounterIncrease(series, readAt)
        : isGaugeValuePlausible(series, value);
    return isPlausible ? null : MeterWarning.IMPLAUSIBLE_VALUE;
}
