import { EntryType } from '@shiftwrench/functions/shared/constants';
import { FIELDS_SCHEMA_BY_ENTRY_TYPE } from '@shiftwrench/functions/shared/entrySchemas';
import { parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import { sum } from 'es-toolkit';
import { parseDecimal } from './decimal';

const SUM_FRACTION_DIGIT_COUNT = 9;

const quantitySchema = FIELDS_SCHEMA_BY_ENTRY_TYPE[EntryType.PART_USAGE].pick({ quantity: true });

/**
 * Parses a typed part quantity.
 *
 * @throws {AppError} QUANTITY_NOT_POSITIVE, QUANTITY_TOO_LARGE, or a code of `parseDecimal`.
 */
export function parseQuantity(text) {
    return parseInput(quantitySchema, { quantity: parseDecimal(text) }).quantity;
}

/** Adds `quantities` without rounding error: 0.1 and 0.2 give 0.3. */
export function sumQuantities(quantities) {
    return Number(sum(quantities).toFixed(SUM_FRACTION_DIGIT_COUNT));
}
