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

/**
 * One user's state and the database behind it, one key a record. A transaction reaches the state
 * only after storage has accepted it, so what the user sees survives a crash.
 */
export class UserStore {
    static async open({ storage, clock, profile }) {
        const database = await VersionedDatabase.open(storage, `user-${profile.id}`);
        const store = new UserStore({ database, clock, profile });
        await store.loadRecords();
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
            }
            this.applyTransaction(transaction);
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

    async loadRecords() {
        const valuesByKey = await this.database.readValues(await this.database.listKeys());
        const transaction = new Transaction(this, this.clock.getTime());
        const outboxItems = [];
        valuesByKey.forEach((value, key) => {
            const { tableName, id } = parseStorageKey(key);
            if (tableName === VALUE_TABLE) {
                transaction.setValue(id, value);
            } else if (tableName === LocalTable.OUTBOX) {
                outboxItems.push(value);
            } else {
                transaction.putRecord(tableName, value);
            }
        });
        outboxItems.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
        outboxItems.forEach((item) => transaction.putRecord(LocalTable.OUTBOX, item));
        // If the counter is unreadable, restarting it would make new items count as delivered.
        if (transaction.values.device === undefined && outboxItems.length > 0) {
            const { sequenceNumber } = outboxItems.at(-1);
            transaction.setValue('device', { id: generateUuid(), sequenceNumber });
        }
        this.applyTransaction(transaction);
        this.setState({ unreadableRecordCount: this.database.unreadableKeys.size });
    }

    applyTransaction({ values, changesByTable, storedValuesByKey }) {
        this.updateStoredIds(storedValuesByKey);
        const state = this.getState();
        const stateChanges = { ...values };
        // Read before the outbox table changes, since a removed item is no longer in it then.
        const changedItems = Array.from(
            changesByTable.get(LocalTable.OUTBOX) ?? [],
            ([id, item]) => item ?? state.outbox.get(id)
        );
        changesByTable.forEach((changedRecordsById, tableName) => {
            const snapshots = this.snapshotsByCollection.get(tableName);
            if (snapshots === undefined) {
                stateChanges[tableName] = state[tableName].applyChanges(changedRecordsById);
                return;
            }
            changedRecordsById.forEach((snapshot, id) =>
                snapshot === null ? snapshots.delete(id) : snapshots.set(id, snapshot)
            );
        });
        for (const collection of WRITABLE_COLLECTIONS) {
            const changedIds = [
                ...(changesByTable.get(collection)?.keys() ?? []),
                ...changedItems
                    .filter((item) => item?.entity === collection)
                    .map((item) => item.entityId),
            ];
            if (changedIds.length > 0) {
                stateChanges[collection] = this.rebuildRecords(
                    collection,
                    changedIds,
                    stateChanges
                );
            }
        }
        if (Object.keys(stateChanges).length > 0) {
            this.setState(stateChanges);
        }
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
