// The search index of the assets or the parts. Its `records` are in display order, and are copies
// from the time of the build: a field that is not indexed, such as the stock, can be out of date.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { processInSlices } from '../utils/slicedIteration';
import { sortNaturallyInSlices } from '../utils/slicedSort';
import { findBarcodeMatches, prepareCodeLookup } from './barcode';
import { buildAssetIndex, buildPartIndex, searchParts, searchRecords } from './partSearch';

const DEFINITION_BY_COLLECTION = {
    [Collection.ASSETS]: {
        indexedFields: ['code', 'name', 'location'],
        getSortText: (asset) => asset.name,
        buildTextIndex: buildAssetIndex,
        codeGetters: [(asset) => asset.code],
    },
    [Collection.PARTS]: {
        indexedFields: ['partNumber', 'barcode', 'description'],
        getSortText: (part) => part.partNumber,
        buildTextIndex: buildPartIndex,
        // Many bin labels encode the part number.
        codeGetters: [(part) => part.barcode, (part) => part.partNumber],
    },
};

export const INDEXED_COLLECTIONS = Object.keys(DEFINITION_BY_COLLECTION);

export function findRecordsByCode(collection, scannedText, records) {
    const { codeGetters } = DEFINITION_BY_COLLECTION[collection];
    return findBarcodeMatches(scannedText, records, ...codeGetters);
}

export async function buildCatalogIndex(collection, records) {
    const { getSortText, buildTextIndex, codeGetters } = DEFINITION_BY_COLLECTION[collection];
    const textIndex = await buildTextIndex(await sortNaturallyInSlices(records, getSortText));
    await prepareCodeLookup(textIndex.records, codeGetters);
    return { ...textIndex, collection };
}

/** Resolves to whether the RecordTable `table` has the same records and indexed fields as `index`. */
export async function checkIsIndexCurrent(index, table) {
    if (index.records.length !== table.recordCount) {
        return false;
    }
    const { indexedFields } = DEFINITION_BY_COLLECTION[index.collection];
    const comparedFields = [...indexedFields, 'isDeleted'];
    let isCurrent = true;
    await processInSlices(index.records, (indexedRecord) => {
        const record = table.get(indexedRecord.id);
        isCurrent &&=
            record === indexedRecord ||
            comparedFields.every((field) => record?.[field] === indexedRecord[field]);
    });
    return isCurrent;
}

/** Returns the code matches, then the best text matches. A blank `query` returns every record. */
export function searchCatalogIndex(index, query) {
    if (query.trim() === '') {
        return index.records;
    }
    const codeMatches = findRecordsByCode(index.collection, query, index.records);
    return codeMatches.concat(
        searchRecords(index, query).filter((record) => !codeMatches.includes(record))
    );
}

/** A search ignores case and punctuation, so the exact `partNumber` may not be its first result. */
export function findPartByNumber(partIndex, partNumber) {
    return searchParts(partIndex, partNumber).find((part) => part.partNumber === partNumber);
}
