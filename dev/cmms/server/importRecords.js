import { chunk, groupBy, mapValues, omit } from 'es-toolkit';
import { FUNCTIONS_URL, IMPORT_API_KEY } from '../../devConfig.js';
import { HttpError } from './HttpError.js';
import { RECORD_COLLECTIONS } from './Site.js';

const MAX_RECORDS_PER_CALL = 500;
const IMPORT_TIMEOUT_MS = 120_000;

/** Removes the fields that stay inside the CMMS. */
export function buildImportRecord(record) {
    return omit(record, ['password', 'attachmentKeys']);
}

/** Splits the records into as few request bodies as the limit allows, in import order. */
export function buildImportBatches(siteId, recordsByCollection) {
    const items = RECORD_COLLECTIONS.flatMap((collection) =>
        (recordsByCollection[collection] ?? []).map((record) => ({ collection, record }))
    );
    return chunk(items, MAX_RECORDS_PER_CALL).map((batchItems) => ({
        siteId,
        ...mapValues(
            groupBy(batchItems, (item) => item.collection),
            (collectionItems) => collectionItems.map((item) => buildImportRecord(item.record))
        ),
    }));
}

async function postBatch(batch) {
    const response = await fetch(`${FUNCTIONS_URL}/importRecords`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Api-Key': IMPORT_API_KEY },
        body: JSON.stringify(batch),
        signal: AbortSignal.timeout(IMPORT_TIMEOUT_MS),
    });
    if (!response.ok) {
        const message = `importRecords returned HTTP ${response.status}: ${await response.text()}`;
        throw new HttpError(502, 'IMPORT_FAILED', message);
    }
    return response.json();
}

/**
 * Posts records to the importRecords function, which is the stand-in's only access to Firestore.
 *
 * @param {(fraction: number) => void} [onProgress] Called after each batch.
 * @returns {Promise<{ writtenCount: number, skippedCount: number }>}
 */
export async function importRecords(siteId, recordsByCollection, onProgress) {
    const batches = buildImportBatches(siteId, recordsByCollection);
    const totals = { writtenCount: 0, skippedCount: 0 };
    for (const [index, batch] of batches.entries()) {
        const { writtenCount, skippedCount } = await postBatch(batch);
        totals.writtenCount += writtenCount;
        totals.skippedCount += skippedCount;
        onProgress?.((index + 1) / batches.length);
    }
    return totals;
}
