import { mapValues } from 'es-toolkit';
import { SegmentedMap } from '../utils/SegmentedMap';
import { startNextSlice } from '../utils/slicedIteration';

const NO_RECORDS = Object.freeze([]);

/** False for a tombstone, null and undefined. */
function isLiveRecord(record) {
    return record ? !record.isDeleted : false;
}

/** On Hermes, `forEach` is several times faster than `Array.from`, which allocates for each step. */
function listLiveRecords(recordsById) {
    const records = [];
    recordsById.forEach((record) => {
        if (!record.isDeleted) {
            records.push(record);
        }
    });
    return records;
}

/** Groups records by one key. A group's array keeps its identity until the group changes. */
class RecordIndex {
    constructor(getKey) {
        this.getKey = getKey;
        /** Each group is `{ recordsById, records }`. `records` is null until it is read. */
        this.groupsByKey = new Map();
    }

    getGroup(key) {
        const group = this.groupsByKey.get(key);
        if (group === undefined) {
            return NO_RECORDS;
        }
        group.records ??= listLiveRecords(group.recordsById);
        return group.records;
    }

    replaceRecord(id, previousRecord, record) {
        const previousKey = isLiveRecord(previousRecord) ? this.getKey(previousRecord) : undefined;
        const key = isLiveRecord(record) ? this.getKey(record) : undefined;
        if (previousKey !== undefined && previousKey !== key) {
            this.removeFromGroup(previousKey, id);
        }
        if (key !== undefined) {
            this.putInGroup(key, id, record);
        }
    }

    putInGroup(key, id, record) {
        let group = this.groupsByKey.get(key);
        if (group === undefined) {
            group = { recordsById: new Map(), records: null };
            this.groupsByKey.set(key, group);
        }
        group.recordsById.set(id, record);
        group.records = null;
    }

    removeFromGroup(key, id) {
        const group = this.groupsByKey.get(key);
        group.recordsById.delete(id);
        group.records = null;
        if (group.recordsById.size === 0) {
            this.groupsByKey.delete(key);
        }
    }
}

/**
 * Immutable records by id, with indexes. A change costs the same at any table size, because it
 * mutates the maps and returns a new table object over them. Selectors detect a change by that new
 * identity. An earlier table object is not a copy of the earlier state.
 */
export class RecordTable {
    /** `getKeyByIndexName` has a function for each index. An undefined key omits the record. */
    static create(getKeyByIndexName = {}) {
        const indexesByName = mapValues(getKeyByIndexName, (getKey) => new RecordIndex(getKey));
        return new RecordTable(new SegmentedMap(), indexesByName, 0);
    }

    constructor(recordsById, indexesByName, recordCount) {
        this.recordsById = recordsById;
        this.indexesByName = indexesByName;
        /** The length of `getAll()`. */
        this.recordCount = recordCount;
        this.records = null;
    }

    /** Also returns a tombstone, so that work on a deleted task can name that task. */
    get(id) {
        return this.recordsById.get(id);
    }

    /** Returns the records in insertion order, without tombstones. */
    getAll() {
        this.records ??= [].concat(...this.recordsById.segments.map(listLiveRecords));
        return this.records;
    }

    /** Like `getAll`, without blocking the UI. The result can include changes made after the call. */
    async listRecordsInSlices() {
        let records = [];
        for (const segment of this.recordsById.segments) {
            await startNextSlice();
            records = records.concat(listLiveRecords(segment));
        }
        return records;
    }

    /** Returns the records that have `key` in the index, without tombstones. */
    getGroup(indexName, key) {
        return this.indexesByName[indexName].getGroup(key);
    }

    /** Returns a new array of the index's keys that have a record. */
    listGroupKeys(indexName) {
        return Array.from(this.indexesByName[indexName].groupsByKey.keys());
    }

    hasGroup(indexName, key) {
        return this.indexesByName[indexName].groupsByKey.has(key);
    }

    countGroups(indexName) {
        return this.indexesByName[indexName].groupsByKey.size;
    }

    /** `changedRecordsById` is a Map in which null removes the record. */
    applyChanges(changedRecordsById) {
        const indexes = Object.values(this.indexesByName);
        let { recordCount } = this;
        changedRecordsById.forEach((record, id) => {
            const previousRecord = this.recordsById.get(id);
            indexes.forEach((index) => index.replaceRecord(id, previousRecord, record));
            recordCount += (isLiveRecord(record) ? 1 : 0) - (isLiveRecord(previousRecord) ? 1 : 0);
            if (record === null) {
                this.recordsById.delete(id);
            } else {
                this.recordsById.set(id, record);
            }
        });
        return new RecordTable(this.recordsById, this.indexesByName, recordCount);
    }
}
