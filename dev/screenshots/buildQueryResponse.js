import { Collection } from '@shiftwrench/functions/shared/constants';
import { mapValues, orderBy } from 'es-toolkit';

/** The app replaces an asset's records with the result, so an empty result would delete them. */
const REPLACED_COLLECTIONS = [Collection.ASSET_HISTORY, Collection.METER_READINGS];

/** Converts a JSON value to a Value of the Firestore REST API. */
function encodeValue(value) {
    if (value === null || value === undefined) {
        return { nullValue: null };
    }
    if (Array.isArray(value)) {
        return { arrayValue: { values: value.map(encodeValue) } };
    }
    if (typeof value === 'object') {
        return { mapValue: { fields: mapValues(value, encodeValue) } };
    }
    return typeof value === 'number' ? { doubleValue: value } : { [`${typeof value}Value`]: value };
}

async function readAssetRecords(frame, collectionId, assetId) {
    await frame.waitForFunction(
        () => window.previewControl?.userServices?.store.getState().isCatalogLoaded
    );
    const records = await frame.evaluate(
        ([table, id]) =>
            window.previewControl.userServices.store.getState()[table].getGroup('assetId', id),
        [collectionId, assetId]
    );
    return orderBy(records, ['date'], ['desc']);
}

/** Answers a Playwright `request` for runQuery as a server would whose data has not changed. */
export async function buildQueryResponse({ structuredQuery: { from, where, startAt } }, request) {
    const readTime = new Date().toISOString();
    const [{ collectionId }] = from;
    if (!REPLACED_COLLECTIONS.includes(collectionId) || startAt) {
        return [{ readTime }];
    }
    const { fieldFilter } = where.compositeFilter.filters.find(
        (filter) => filter.fieldFilter?.field.fieldPath === 'assetId'
    );
    // The read fails when the page restarts or closes, and the request then needs no response.
    const records = await readAssetRecords(
        request.frame(),
        collectionId,
        fieldFilter.value.stringValue
    ).catch(() => null);
    if (records === null) {
        return null;
    }
    const [parentPath] = decodeURIComponent(request.url()).match(/projects\/.*\/documents/);
    const results = records.map(({ id, ...record }) => {
        const fields = {
            ...mapValues(record, encodeValue),
            updatedAt: { timestampValue: readTime },
        };
        const name = `${parentPath}/${collectionId}/${id}`;
        return { document: { name, fields, updateTime: readTime }, readTime };
    });
    return [...results, { readTime }];
}
