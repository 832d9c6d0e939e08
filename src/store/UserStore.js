import { compact } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { applyOutboxItems } from '../domain/outbox';
import { toDateString } from '../utils/calendarDate';
import { createSerialQueue } from '../utils/concurrency';
import { buildInitialState, LocalTable, WRITABLE_COLLECTIONS } from './initialState';
import { buildStorageKey, parseStorageKey, VALUE_TABLE } from './storageKeys';
import { Transaction } from './Transaction';
import { VersionedDatabase } from './VersionedDatabase';

const PREFERENCES_KEY = buildStorageKey(VALUE_TABLE, 'preferences');

/** Returns the outbox items that `changesByTable` adds, changes or removes from `outbox`. */
function listChangedItems(changesByTable, outbox) {
    const changedItemsById = changesByTable.get(LocalTable.OUTBOX) ?? [];
    return compact(Array.from(changedItemsById, ([id, item]) => item ?? outbox.get(id)));
}

/** Returns the ids of the collection's records whose snapshot or outbox items change. */
function listAffectedIds(collection, changesByTable, changedItems) {
    const ids = changedItems
        .filter((item) => item.entity === collection)
        .map((item) => item.entityId);
    changesByTable.get(collection)?.forEach((_snapshot, id) => ids.push(id));
    return ids;
}

/**
 * One user's state and the database behind it, one key a record. A transaction reaches the state
 * only after storage has accepted it, so what the user sees survives a crash.
 */
export class UserStore {
    static async open({ storage, clock, profile }) {
        const name = `user-${profile.id}`;
        const { database, valuesByKey } = await VersionedDatabase.open(storage, name);
        const store = new UserStore({ database, clock, profile });
        store.loadRecords(valuesByKey);
        return store;
    }

    constructor({ database, clock, profile }) {
        const today = toDateString(clock.getTime());
        const stateStore = createStore(() => buildInitialState({ profile, today }));
        this.getState = stateStore.getState;
        this.getInitialState = stateStore.getInitialState;
        this.subscribe = stateStore.subscribe;
        /** For the values that exist in memory only. Everything else needs a transaction. */
        this.setState = stateStore.setState;

        this.database = database;
        this.clock = clock;
        this.runExclusive = createSerialQueue();
        this.isClosed = false;
        this.storedIdsByTable = new Map();
        /** The snapshots under the outbox. In other collections, the record is the snapshot. */
        this.snapshotsByCollection = new Map(WRITABLE_COLLECTIONS.map((name) => [name, new Map()]));
    }

    /**
     * Calls the synchronous `buildChanges(transaction)` after all earlier transactions, and commits
     * its changes in one storage call. Resolves to its result. If it throws, nothing changes.
     */
    runTransaction(buildChanges) {
        return this.runExclusive(async () => {
            this.assertOpen();
            const transaction = new Transaction(this, this.clock.getTime());
            const result = buildChanges(transaction);
            if (Object.keys(transaction.storedValuesByKey).length > 0) {
                await this.database.writeValues(transaction.storedValuesByKey);
                this.updateStoredIds(transaction.storedValuesByKey);
            }
            this.updateState(transaction);
            return result;
        });
    }

    getSnapshot(collection, id) {
        return (this.snapshotsByCollection.get(collection) ?? this.getState()[collection]).get(id);
    }

    isStored(tableName, id) {
        return this.getStoredIds(tableName).has(id);
    }

    /** Returns the Set of the table's ids that the user's database holds. */
    getStoredIds(tableName) {
        if (!this.storedIdsByTable.has(tableName)) {
            this.storedIdsByTable.set(tableName, new Set());
        }
        return this.storedIdsByTable.get(tableName);
    }

    compactDatabase() {
        return this.runExclusive(() => {
            this.assertOpen();
            return this.database.removeNullKeys();
        });
    }

    /** Finishes the queued transactions and rejects later ones, which discards late results. */
    close() {
        return this.runExclusive(() => {
            this.isClosed = true;
        });
    }

    assertOpen() {
        if (this.isClosed) {
            throw new AppError(ErrorCode.SIGNED_OUT, `Database ${this.database.name} is closed`);
        }
    }

    /** Deletes everything except the preferences. The store must be closed. */
    async deleteRecords() {
        const keys = await this.database.listKeys();
        await this.database.removeKeys(keys.filter((key) => key !== PREFERENCES_KEY));
    }

    /** Fills the state from `valuesByKey`, the contents of the database. */
    loadRecords(valuesByKey) {
        const transaction = new Transaction(this, this.clock.getTime());
        const values = { unreadableRecordCount: this.database.unreadableKeys.size };
        const outboxItems = [];
        valuesByKey.forEach((value, key) => {
            const { tableName, id } = parseStorageKey(key);
            this.getStoredIds(tableName).add(id);
            if (tableName === VALUE_TABLE) {
                values[id] = value;
            } else if (tableName === LocalTable.OUTBOX) {
                outboxItems.push(value);
            } else {
                transaction.setInMemory(tableName, id, value);
            }
        });
        outboxItems.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
        outboxItems.forEach((item) => transaction.setInMemory(LocalTable.OUTBOX, item.id, item));
        // If the counter is unreadable, restarting it would make new items count as delivered.
        if (values.device === undefined && outboxItems.length > 0) {
            const { sequenceNumber } = outboxItems.at(-1);
            values.device = { id: generateUuid(), sequenceNumber };
        }
        this.updateState({ values, changesByTable: transaction.changesByTable });
    }

    updateState({ values, changesByTable }) {
        const state = this.getState();
        const stateChanges = { ...values };
        // Read before the outbox table changes, since a removed item is no longer in it then.
        const changedItems = listChangedItems(changesByTable, state.outbox);
        changesByTable.forEach((changedRecordsById, tableName) => {
            if (WRITABLE_COLLECTIONS.includes(tableName)) {
                this.updateSnapshots(tableName, changedRecordsById);
            } else {
                stateChanges[tableName] = state[tableName].applyChanges(changedRecordsById);
            }
        });
        for (const collection of WRITABLE_COLLECTIONS) {
            const ids = listAffectedIds(collection, changesByTable, changedItems);
            if (ids.length > 0) {
                stateChanges[collection] = this.rebuildRecords(collection, ids, stateChanges);
            }
        }
        if (Object.keys(stateChanges).length > 0) {
            this.setState(stateChanges);
        }
    }

    updateSnapshots(collection, changedSnapshotsById) {
        const snapshotsById = this.snapshotsByCollection.get(collection);
        changedSnapshotsById.forEach((snapshot, id) => {
            if (snapshot === null) {
                snapshotsById.delete(id);
            } else {
                snapshotsById.set(id, snapshot);
            }
        });
    }

    updateStoredIds(storedValuesByKey) {
        for (const key of Object.keys(storedValuesByKey)) {
            const { tableName, id } = parseStorageKey(key);
            if (storedValuesByKey[key] === null) {
                this.getStoredIds(tableName).delete(id);
            } else {
                this.getStoredIds(tableName).add(id);
            }
        }
    }

    /** Returns the collection's table with the outbox applied again to each of `ids`. */
    rebuildRecords(collection, ids, stateChanges) {
        const state = this.getState();
        const { outbox = state.outbox, device = state.device } = stateChanges;
        const recordsById = new Map();
        for (const id of ids) {
            const items = outbox.getGroup('entityId', id);
            const record = applyOutboxItems(this.getSnapshot(collection, id), items, device?.id);
            recordsById.set(id, record ?? null);
        }
        return state[collection].applyChanges(recordsById);
    }
}
