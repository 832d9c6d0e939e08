// Field schemas that several documents use. A check's message is the ErrorCode of its failure.
import { z } from 'zod';
import { AppError, ErrorCode } from './errors.js';
import { MAX_DESCRIPTION_LENGTH, MAX_ID_LENGTH, MAX_READING_MAGNITUDE } from './limits.js';

/** An id is also a Firestore document id and a file name, so it has no path separator. */
export const idSchema = z
    .string()
    .max(MAX_ID_LENGTH)
    .regex(/^[A-Za-z0-9][\w.@-]*$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();

/** A calendar date as `yyyy-MM-dd`, without a time zone. */
export const dateSchema = z.iso.date();

export function buildTextSchema(maxLength) {
    return z.string().trim().max(maxLength, ErrorCode.TEXT_TOO_LONG);
}

export const descriptionSchema = buildTextSchema(MAX_DESCRIPTION_LENGTH).min(
    1,
    ErrorCode.DESCRIPTION_EMPTY
);

export const assetIdSchema = z.string(ErrorCode.ASSET_REQUIRED).pipe(idSchema);

export const readingValueSchema = z
    .number(ErrorCode.NUMBER_INVALID)
    .min(-MAX_READING_MAGNITUDE, ErrorCode.READING_OUT_OF_RANGE)
    .max(MAX_READING_MAGNITUDE, ErrorCode.READING_OUT_OF_RANGE);

/**
 * Returns the parsed `input`, or throws an AppError for its first invalid field, with
 * `details.field` and, where the check has one, `details.maximum`.
 */
export function parseInput(schema, input) {
    const result = schema.safeParse(input);
    if (result.success) {
        return result.data;
    }
    const [issue] = result.error.issues;
    const field = issue.path.join('.');
    const code = ErrorCode[issue.message] ?? ErrorCode.INVALID_INPUT;
    throw new AppError(code, `Field "${field}" failed the check "${issue.code}"`, {
        details: { field, maximum: issue.maximum ?? null },
    });
}
