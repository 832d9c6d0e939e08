// A year of past services and meter readings for one asset.
import { range, round } from 'es-toolkit';
import { ASSET_TYPES } from './assetTypes.js';
import { getLocalInstant, offsetDate } from './dates.js';

const HISTORY_DAY_COUNT = 365;
const READING_COUNT = 12;
const READING_INTERVAL_DAYS = 30;
const GAUGE_VARIATION = 0.04;

/** Newest first. The vibration rises because of the bearing that WO-1042 replaces. */
const FIXED_VALUES_BY_ASSET_CODE = {
    'P-101': { Vibration: [7.4, 5.1, 3.9, 3.3], 'Run time': [18_240] },
    'B-1': { 'Steam pressure': [7.1] },
};

export function buildPastServices(asset, { today, technicianNames, random }) {
    const { services } = ASSET_TYPES[asset.type];
    const pastServices = [];
    let ageDays = random.getInteger(8, 50);
    while (ageDays < HISTORY_DAY_COUNT) {
        const [summary, minutes, ...parts] = services[pastServices.length % services.length];
        pastServices.push({
            date: offsetDate(today, -ageDays),
            summary,
            laborMinutes: minutes + 5 * random.getInteger(-1, 3),
            parts,
            technicianName: random.pickItem(technicianNames),
        });
        ageDays += random.getInteger(20, 65);
    }
    return pastServices;
}

/** Returns the meter's values, newest first. */
function buildMeterValues(meter, fixedValues, random) {
    if (!meter.isCounter) {
        return range(READING_COUNT).map((index) => {
            const deviation = GAUGE_VARIATION * (2 * random.getFraction() - 1);
            return fixedValues[index] ?? round(meter.typicalValue * (1 + deviation), 1);
        });
    }
    const latestValue = fixedValues[0] ?? meter.dailyIncrease * random.getInteger(500, 1800);
    return range(READING_COUNT).map((index) => {
        const idleDayCount = index === 0 ? 0 : random.getInteger(0, 6);
        return latestValue - meter.dailyIncrease * (index * READING_INTERVAL_DAYS - idleDayCount);
    });
}

export function buildMeterReadings(asset, { today, random }) {
    return ASSET_TYPES[asset.type].meters.flatMap((meter) => {
        const fixedValues = FIXED_VALUES_BY_ASSET_CODE[asset.code]?.[meter.name] ?? [];
        const latestDate = offsetDate(today, -random.getInteger(1, 4));
        return buildMeterValues(meter, fixedValues, random).map((value, index) => ({
            name: meter.name,
            value,
            unit: meter.unit,
            readAt: getLocalInstant(
                offsetDate(latestDate, -index * READING_INTERVAL_DAYS),
                '09:30'
            ),
            isCounter: meter.isCounter,
        }));
    });
}
