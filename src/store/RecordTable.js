const NO_RECORDS = Object.freeze([]);

function isLiveRecord(record) {
    return record ? !record.isDeleted : false;
}

/** On Hermes this is several times faster than `Array.from`, which allocates for each step. */
function listValues(map) {
    const values = [];
    map.forEach((value) => values.push(value));
    return values;
}

/** Groups records by one key. A group's array keeps its identity until the group changes. */
class RecordIndex {
    constructor(getKey) {
        this.getKey = getKey;
        this.groupsByKey = new Map();
    }

    getGroup(key) {
        const group = this.groupsByKey.get(key);
        if (group === undefined) {
            return NO_RECORDS;
        }
        group.records ??= listValues(group.recordsById);
        return group.records;
    }

    replaceRecord(id, previousRecord, record) {
        const previousKey = this.findKey(previousRecord);
        const key = this.findKey(record);
        if (previousKey !== undefined && previousKey !== key) {
            this.removeFromGroup(previousKey, id);
        }
        if (key !== undefined) {
            this.invalidateGroup(key).set(id, record);
        }
    }

    removeFromGroup(key, id) {
        const recordsById = this.invalidateGroup(key);
        recordsById.delete(id);
        if (recordsById.size === 0) {
            this.groupsByKey.delete(key);
        }
    }

    findKey(record) {
        return isLiveRecord(record) ? this.getKey(record) : undefined;
    }

    invalidateGroup(key) {
        const recordsById = this.groupsByKey.get(key)?.recordsById ?? new Map();
        this.groupsByKey.set(key, { recordsById, records: null });
        return recordsById;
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
        const indexEntries = Object.entries(getKeyByIndexName).map(([indexName, getKey]) => [
            indexName,
            new RecordIndex(getKey),
        ]);
        return new RecordTable(new Map(), new Map(indexEntries), 0);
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
        this.records ??= listValues(this.recordsById).filter((record) => !record.isDeleted);
        return this.records;
    }

    /** Returns the records that have `key` in the index, without tombstones. */
    getGroup(indexName, key) {
        return this.indexesByName.get(indexName).getGroup(key);
    }

    /** Returns a new array of the index's keys that have a record. */
    listGroupKeys(indexName) {
        return Array.from(this.indexesByName.get(indexName).groupsByKey.keys());
    }

    hasGroup(indexName, key) {
        return this.indexesByName.get(indexName).groupsByKey.has(key);
    }

    countGroups(indexName) {
        return this.indexesByName.get(indexName).groupsByKey.size;
    }

    /** `changedRecordsById` is a Map in which null removes the record. */
    applyChanges(changedRecordsById) {
        let { recordCount } = this;
        changedRecordsById.forEach((record, id) => {
            const previousRecord = this.recordsById.get(id);
            this.indexesByName.forEach((index) => index.replaceRecord(id, previousRecord, record));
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
