import { range } from 'es-toolkit';
import { MAX_SEGMENT_SIZE } from '../utils/SegmentedMap';
import { RecordTable } from './RecordTable';

const BEARING = { id: 'bearing', assetId: 'pump' };
const SEAL = { id: 'seal', assetId: 'pump' };
const BELT = { id: 'belt', assetId: 'conveyor' };

function putRecords(table, ...records) {
    return table.applyChanges(new Map(records.map((record) => [record.id, record])));
}

function buildTable() {
    return putRecords(
        RecordTable.create({ assetId: (record) => record.assetId }),
        BEARING,
        SEAL,
        BELT
    );
}

test('an updated record keeps its position', () => {
    const updatedRecord = { ...BEARING, pinned: true };

    const table = putRecords(buildTable(), updatedRecord);

    expect(table.getAll()).toEqual([updatedRecord, SEAL, BELT]);
    expect(table.getGroup('assetId', 'pump')).toEqual([updatedRecord, SEAL]);
});

test('a record whose key changes moves to the other group', () => {
    const movedRecord = { ...BEARING, assetId: 'conveyor' };

    const table = putRecords(buildTable(), movedRecord);

    expect(table.getGroup('assetId', 'pump')).toEqual([SEAL]);
    expect(table.getGroup('assetId', 'conveyor')).toEqual([BELT, movedRecord]);
});

test('null removes a record from the table and its group', () => {
    const table = buildTable().applyChanges(new Map([[BELT.id, null]]));

    expect(table.get(BELT.id)).toBeUndefined();
    expect(table.getGroup('assetId', 'conveyor')).toEqual([]);
});

test('a tombstone is found only by its id', () => {
    const tombstone = { ...BELT, isDeleted: true };

    const table = putRecords(buildTable(), tombstone);

    expect(table.get(BELT.id)).toBe(tombstone);
    expect(table.getAll()).toEqual([BEARING, SEAL]);
    expect(table.getGroup('assetId', 'conveyor')).toEqual([]);
});

test('null is an index key and undefined is not', () => {
    const table = putRecords(buildTable(), { id: 'null-key', assetId: null }, { id: 'no-key' });

    expect(table.getGroup('assetId', null)).toMatchObject([{ id: 'null-key' }]);
    expect(table.getGroup('assetId', undefined)).toEqual([]);
});

test('a change gives a new identity only to the table and the changed group', () => {
    const table = buildTable();
    const pumpGroup = table.getGroup('assetId', 'pump');
    const conveyorGroup = table.getGroup('assetId', 'conveyor');

    const changedTable = putRecords(table, { ...SEAL, pinned: true });

    expect(changedTable).not.toBe(table);
    expect(changedTable.getGroup('assetId', 'pump')).not.toBe(pumpGroup);
    expect(changedTable.getGroup('assetId', 'conveyor')).toBe(conveyorGroup);
});

test('a missing group has a stable identity', () => {
    const table = buildTable();

    expect(table.getGroup('assetId', 'boiler')).toBe(table.getGroup('assetId', 'boiler'));
});

test('a group whose last record is removed is no longer listed or counted', () => {
    const table = buildTable().applyChanges(new Map([[BELT.id, null]]));

    expect(table.listGroupKeys('assetId')).toEqual(['pump']);
    expect(table.countGroups('assetId')).toBe(1);
});

test.each([
    ['an update', { ...BELT }, 3],
    ['a tombstone', { ...BELT, isDeleted: true }, 2],
    ['a removal', null, 2],
])('recordCount is the count of live records after %s', (_name, record, expectedCount) => {
    const table = buildTable().applyChanges(new Map([[BELT.id, record]]));

    expect(table.recordCount).toBe(expectedCount);
});

test.each(['getAll', 'listRecordsInSlices'])(
    '%s lists the live records of every segment in order',
    async (methodName) => {
        const records = range(MAX_SEGMENT_SIZE + 1).map((index) => ({ id: `part-${index}` }));
        const table = putRecords(RecordTable.create(), { ...BELT, isDeleted: true }, ...records);

        expect(await table[methodName]()).toEqual(records);
    }
);
