import { sortBy } from 'es-toolkit';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { buildPart } from '../../tests/support/builders';
import { MemoryStorage } from '../../tests/support/MemoryStorage';
import { CatalogDatabase } from './CatalogDatabase';

const { PARTS } = Collection;
const FEED = { cursor: [5, 'part'] };

let storage;
let database;

function buildParts(partCount, fields) {
    return Array.from({ length: partCount }, () => buildPart(fields));
}

/** Opens the catalog as a restart does. */
async function loadParts(siteId = 'riverside') {
    const parts = [];
    database = await CatalogDatabase.open(storage, siteId);
    const result = await database.loadTable(PARTS, (records) => parts.push(...records));
    return { ...result, parts };
}

beforeEach(async () => {
    storage = new MemoryStorage();
    await loadParts();
});

test('records and their feed survive a restart', async () => {
    const parts = buildParts(600);

    await database.saveRecords(PARTS, parts, FEED);

    expect(await loadParts()).toEqual({ parts, feed: FEED, isIntact: true });
});

test('a changed record rewrites only its chunk, in one write with the feed', async () => {
    const parts = buildParts(600);
    await database.saveRecords(PARTS, parts);

    await database.saveRecords(PARTS, [{ ...parts[300], qtyOnHand: 9 }], FEED);

    expect(Object.keys(storage.writes.at(-1).valuesByKey)).toEqual(['feeds/parts', 'parts/1']);
});

test('long multi-byte records are split under the value limit', async () => {
    const parts = buildParts(250, { description: '軸'.repeat(4000) });

    await database.saveRecords(PARTS, parts);

    expect(sortBy((await loadParts()).parts, ['id'])).toEqual(sortBy(parts, ['id']));
});

test('a tombstone removes its record', async () => {
    const parts = buildParts(2);
    await database.saveRecords(PARTS, parts);

    await database.saveRecords(PARTS, [{ ...parts[0], isDeleted: true }]);

    expect((await loadParts()).parts).toEqual([parts[1]]);
});

test('records whose write failed are stored by the next write', async () => {
    const parts = buildParts(2);
    storage.isFull = true;
    await expect(database.saveRecords(PARTS, parts, FEED)).rejects.toThrow();
    storage.isFull = false;

    await database.saveRecords(PARTS, parts, FEED);

    expect((await loadParts()).parts).toEqual(parts);
});

describe('an unreadable chunk', () => {
    const parts = buildParts(300);

    beforeEach(async () => {
        await database.saveRecords(PARTS, parts);
        storage.getValues('catalog-riverside').set('parts/0', '[{"id":');
    });

    test('is reported', async () => {
        expect((await loadParts()).isIntact).toBe(false);
    });

    test('does not prevent the others from loading', async () => {
        expect((await loadParts()).parts).toEqual(parts.slice(250));
    });
});

test('another site has its own catalog', async () => {
    await database.saveRecords(PARTS, buildParts(1));

    expect((await loadParts('hillside')).parts).toEqual([]);
});

test('clearTables removes the records and the feed', async () => {
    await database.saveRecords(PARTS, buildParts(1), FEED);

    await database.clearTables();

    expect(await loadParts()).toEqual({ parts: [], feed: undefined, isIntact: true });
});
