import { mapValues, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { RECORD_SCHEMA_BY_COLLECTION } from '../cmms/recordSchemas.js';
import { MAX_IMPORT_RECORD_COUNT, MAX_REPORTED_ISSUE_COUNT } from '../serverLimits.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { idSchema } from '../shared/fieldSchemas.js';

// Strict, so that a misspelled collection name is reported instead of being skipped.
const importBodySchema = z.strictObject({
    siteId: idSchema,
    ...mapValues(RECORD_SCHEMA_BY_COLLECTION, (schema) => z.array(schema).nullish()),
});

function countRecords(body) {
    return sumBy(Object.keys(RECORD_SCHEMA_BY_COLLECTION), (collection) =>
        Array.isArray(body?.[collection]) ? body[collection].length : 0
    );
}

/** Returns `{ siteId, recordsByCollection, recordCount }`, or throws with `details.issues`. */
export function parseImportBody(body) {
    const recordCount = countRecords(body);
    if (recordCount > MAX_IMPORT_RECORD_COUNT) {
        throw new AppError(
            ErrorCode.LIMIT_EXCEEDED,
            `Body has ${recordCount} records; the maximum is ${MAX_IMPORT_RECORD_COUNT}`
        );
    }
    const result = importBodySchema.safeParse(body);
    if (!result.success) {
        const issues = result.error.issues
            .slice(0, MAX_REPORTED_ISSUE_COUNT)
            .map(({ path, message }) => ({ path: path.join('.'), message }));
        throw new AppError(
            ErrorCode.INVALID_INPUT,
            `Import body has ${result.error.issues.length} invalid fields`,
            { details: { issues } }
        );
    }
    const { siteId, ...recordsByCollection } = result.data;
    return { siteId, recordsByCollection, recordCount };
}
