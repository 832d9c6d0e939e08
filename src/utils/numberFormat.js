// Numbers follow the device's locale. Formatters are slow to construct, so each is created on
// first use and cached.
import { memoize, once } from 'es-toolkit';

const MAX_FRACTION_DIGIT_COUNT = 6;
const BYTE_UNITS = ['B', 'kB', 'MB', 'GB'];
const BYTE_UNIT_FACTOR = 1000;

const getNumberFormatter = memoize(
    (maximumFractionDigits) => new Intl.NumberFormat(undefined, { maximumFractionDigits })
);

/** "18,240", "0.25" */
export function formatNumber(value, maxFractionDigitCount = MAX_FRACTION_DIGIT_COUNT) {
    return getNumberFormatter(maxFractionDigitCount).format(value);
}

/** Returns "," in a locale that uses a decimal comma, and "." in any other. */
export const getDecimalSeparator = once(() => (formatNumber(0.5).includes(',') ? ',' : '.'));

/** "18240.5": ungrouped and unrounded, so that a prefilled field parses to the same `value`. */
export function formatNumberInput(value) {
    const text = value.toLocaleString('en-US', {
        useGrouping: false,
        maximumSignificantDigits: 15,
    });
    return text.replace('.', getDecimalSeparator());
}

/** "0.25 kg", or "0.25" when `unit` is empty. */
export function formatQuantity(value, unit) {
    return unit ? `${formatNumber(value)} ${unit}` : formatNumber(value);
}

/** "1 part", "2 parts" */
export function formatCount(count, singularText, pluralText = `${singularText}s`) {
    return `${formatNumber(count)} ${count === 1 ? singularText : pluralText}`;
}

/** "18.4 MB" */
export function formatByteSize(byteCount) {
    let size = byteCount;
    let unitIndex = 0;
    while (Math.round(size) >= BYTE_UNIT_FACTOR && unitIndex < BYTE_UNITS.length - 1) {
        size /= BYTE_UNIT_FACTOR;
        unitIndex += 1;
    }
    return `${formatNumber(size, 1)} ${BYTE_UNITS[unitIndex]}`;
}
