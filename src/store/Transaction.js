import { v4 as generateUuid } from 'uuid';
import { Collection, Role } from '@shiftwrench/functions/shared/constants';
import { applyOutboxItems, Transport, UNATTEMPTED_FIELDS } from '../domain/outbox';
import { isNewerSnapshot, isOwnSnapshot } from '../domain/snapshots';
import { LocalTable } from './initialState';
import { buildStorageKey, VALUE_TABLE } from './storageKeys';

/**
 * Collects changes that UserStore commits together. `state` is the state before the transaction,
 * and does not show the changes collected so far.
 */
export class Transaction {
    constructor(store, now) {
        this.store = store;
        this.state = store.getState();
        this.now = now;
        /** The changed single values of the state, such as `timer`, by name. */
        this.values = {};
        /** For each table, a Map of id to record or null. For a collection, these are snapshots. */
        this.changesByTable = new Map();
        /** What the commit writes to the user's database. Null removes a key. */
        this.storedValuesByKey = {};
    }

    setValue(name, value) {
        this.values[name] = value;
        this.storedValuesByKey[buildStorageKey(VALUE_TABLE, name)] = value;
    }

    putRecord(tableName, record) {
        this.setInMemory(tableName, record.id, record);
        this.storedValuesByKey[buildStorageKey(tableName, record.id)] = record;
    }

    removeRecord(tableName, id) {
        this.setInMemory(tableName, id, null);
        this.removeFromStorage(tableName, id);
    }

    /** Changes a record without storing it in the user's database. Null removes it. */
    setInMemory(tableName, id, record) {
        if (!this.changesByTable.has(tableName)) {
            this.changesByTable.set(tableName, new Map());
        }
        this.changesByTable.get(tableName).set(id, record);
    }

    /** Removes a record from the user's database and leaves it in memory. */
    removeFromStorage(tableName, id) {
        this.storedValuesByKey[buildStorageKey(tableName, id)] = null;
    }

    /** Appends an OutboxItem. `fields` needs entity, entityId, op and taskId. */
    enqueueItem(fields) {
        const device = this.values.device ??
            this.state.device ?? { id: generateUuid(), sequenceNumber: 0 };
        const sequenceNumber = device.sequenceNumber + 1;
        this.setValue('device', { id: device.id, sequenceNumber });
        this.putRecord(LocalTable.OUTBOX, {
            id: generateUuid(),
            sequenceNumber,
            transport: Transport.WRITE,
            payload: {},
            createdAt: this.now,
            ...UNATTEMPTED_FIELDS,
            ...fields,
        });
        if (!this.store.isStored(Collection.TASKS, fields.taskId)) {
            this.retainTask(fields.taskId);
        }
    }

    /** Unlike `state`, this shows the snapshots that the transaction has changed. */
    getSnapshot(collection, id) {
        return (
            this.changesByTable.get(collection)?.get(id) ?? this.store.getSnapshot(collection, id)
        );
    }

    /** Returns the record with the transaction's changes to its snapshot and its earlier items. */
    getUpdatedRecord(collection, id) {
        const changedItemsById = this.changesByTable.get(LocalTable.OUTBOX);
        const items = this.state.outbox
            .getGroup('entityId', id)
            .map((item) => (changedItemsById?.has(item.id) ? changedItemsById.get(item.id) : item))
            .filter((item) => item !== null);
        return applyOutboxItems(this.getSnapshot(collection, id), items, this.state.device?.id);
    }

    /** Takes a server document unless the snapshot is newer, and stores it if it is the user's. */
    mergeSnapshot(collection, document) {
        const snapshot = this.getSnapshot(collection, document.id);
        if (!isNewerSnapshot(document, snapshot, this.state.device?.id)) {
            return;
        }
        if (this.isInWorkingSet(collection, document)) {
            this.putRecord(collection, document);
        } else {
            this.setInMemory(collection, document.id, document);
        }
    }

    isInWorkingSet(collection, document) {
        const { profile } = this.state;
        if (
            this.store.isStored(collection, document.id) ||
            isOwnSnapshot(collection, document, profile.id)
        ) {
            return true;
        }
        switch (collection) {
            case Collection.TASK_ENTRIES:
                return this.store.isStored(Collection.TASKS, document.taskId);
            case Collection.PROBLEM_REPORTS:
                // The catalog drops a resolved report, but a manager's list still shows it.
                return profile.role === Role.MANAGER && document.resolvedAt !== null;
            default:
                return false;
        }
    }

    /** Applies a change that the server has confirmed without returning the document. */
    patchSnapshot(collection, id, fields) {
        const snapshot = this.getSnapshot(collection, id);
        if (snapshot !== undefined) {
            this.putRecord(collection, { ...snapshot, ...fields });
        }
    }

    /** With the oldest timestamp, any later read of the document replaces this tombstone. */
    markSnapshotMissing(collection, id) {
        this.patchSnapshot(collection, id, { isDeleted: true, updatedAtMicros: 0 });
    }

    /** Copies a task and what its screens show into the user's database, which loads first. */
    retainTask(taskId) {
        const task = this.getSnapshot(Collection.TASKS, taskId) ?? this.state.tasks.get(taskId);
        if (task === undefined) {
            return;
        }
        this.retainSnapshot(Collection.TASKS, taskId);
        this.retainSnapshot(Collection.WORK_ORDERS, task.workOrderId);
        this.retainSnapshot(Collection.ASSETS, task.assetId);
        for (const entry of this.state.taskEntries.getGroup('parentId', taskId)) {
            this.retainSnapshot(Collection.TASK_ENTRIES, entry.id);
        }
    }

    /** Copies the snapshot into the user's database, unless it is already there. */
    retainSnapshot(collection, id) {
        const snapshot = this.getSnapshot(collection, id);
        if (snapshot !== undefined && !this.store.isStored(collection, id)) {
            this.storedValuesByKey[buildStorageKey(collection, id)] = snapshot;
        }
    }
}
