import { Collection } from '@shiftwrench/functions/shared/constants';
import { buildCatalogIndex, findPartByNumber, findRecordsByCode } from './catalogIndex';

test('a scan finds an asset by its code', () => {
    const assets = [{ code: 'P-101' }, { code: 'P-1010' }];
    expect(findRecordsByCode(Collection.ASSETS, 'p-101', assets)).toEqual([assets[0]]);
});

test('a scan finds a part by its number when no barcode matches', () => {
    const parts = [{ partNumber: '6205-2RS', barcode: '' }];
    expect(findRecordsByCode(Collection.PARTS, '6205-2rs', parts)).toEqual(parts);
});

test('finds each of several part numbers that differ only in punctuation', async () => {
    const parts = ['1234', '1-234', '12-34', '123-4'].map((partNumber) => ({ partNumber }));
    const partIndex = await buildCatalogIndex(Collection.PARTS, parts);

    expect(parts.map((part) => findPartByNumber(partIndex, part.partNumber))).toEqual(parts);
});
