// Values on both sides of each limit, keyed by label. The shared schema decides which are valid,
// so a test fails when a schema and firestore.rules disagree.
import { MAX_ID_LENGTH, MAX_READING_MAGNITUDE } from '@shiftwrench/functions/shared/limits';
import { keyBy } from 'es-toolkit';
import { ALLOWED, DENIED } from './rulesEnvironment';

/** Labels each value with its literal. */
export function buildSamples(...values) {
    return keyBy(values, (value) => (typeof value === 'string' ? `"${value}"` : String(value)));
}

export function buildEnumSamples(enumeration) {
    return buildSamples(...Object.values(enumeration), 'unknown', null);
}

export function buildTextSamples(maxLength) {
    return {
        ...buildSamples('', '  ', 5, null),
        [`${maxLength} letters`]: 'a'.repeat(maxLength),
        [`${maxLength + 1} letters`]: 'a'.repeat(maxLength + 1),
        [`${maxLength} emoji`]: '🔧'.repeat(maxLength),
    };
}

export const BOOLEAN_SAMPLES = buildSamples(true, false, 'true', null);

export const TIMESTAMP_SAMPLES = buildSamples(0, Number.MAX_SAFE_INTEGER, -1, 1.5, null);

export const ID_SAMPLES = {
    ...buildSamples('P-1_a.b@c', '', '.hidden', 'a/b', null),
    [`${MAX_ID_LENGTH} letters`]: 'a'.repeat(MAX_ID_LENGTH),
    [`${MAX_ID_LENGTH + 1} letters`]: 'a'.repeat(MAX_ID_LENGTH + 1),
};

export const DATE_SAMPLES = {
    ...buildSamples('2027-08-09', '2027-12-31', '2028-02-29', '2000-02-29'),
    ...buildSamples('2027-02-29', '2100-02-29', '2027-04-31', '2027-13-01', '2027-03-00'),
    ...buildSamples('2027-3-1', '2027-03-10T09:00:00Z', 20270310, null),
};

export const READING_SAMPLES = {
    ...buildSamples(MAX_READING_MAGNITUDE, MAX_READING_MAGNITUDE + 0.5),
    ...buildSamples(-MAX_READING_MAGNITUDE, -MAX_READING_MAGNITUDE - 0.5),
    ...buildSamples(0, -12.5, NaN, '12', null),
};

/** Returns a row for each sample of each field of `objectSchema`. */
export function buildFieldCases(objectSchema, samplesByField) {
    return Object.entries(objectSchema.shape).flatMap(([field, fieldSchema]) => {
        if (!samplesByField[field]) {
            throw new Error(`samplesByField has no samples for the field "${field}"`);
        }
        return Object.entries(samplesByField[field]).map(([label, value]) => ({
            field,
            label,
            value,
            expected: fieldSchema.safeParse(value).success ? ALLOWED : DENIED,
        }));
    });
}
