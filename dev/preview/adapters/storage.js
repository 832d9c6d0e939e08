import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { memoize, zipObject } from 'es-toolkit';
import { openDB } from 'idb';
import { getDeviceSettings } from '../deviceSettings.js';

const STORE_NAME = 'values';

const getConnection = memoize((name) =>
    openDB(name, 1, {
        upgrade: (connection) => connection.createObjectStore(STORE_NAME),
        // An open connection would block the deletion of its database.
        blocking: (currentVersion, blockedVersion, event) => event.target.close(),
    })
);

async function runTransaction(name, mode, createRequests) {
    const connection = await getConnection(name);
    const transaction = connection.transaction(STORE_NAME, mode);
    const requests = createRequests(transaction.store);
    const [results] = await Promise.all([Promise.all(requests), transaction.done]);
    return results;
}

function openDatabase(name) {
    return {
        async getAllKeys() {
            const connection = await getConnection(name);
            return connection.getAllKeys(STORE_NAME);
        },
        async getMany(keys) {
            const values = await runTransaction(name, 'readonly', (store) =>
                keys.map(async (key) => (await store.get(key)) ?? null)
            );
            return zipObject(keys, values);
        },
        async setMany(valuesByKey) {
            if (getDeviceSettings().isStorageFull) {
                throw new AppError(
                    ErrorCode.STORAGE_WRITE_FAILED,
                    `Cannot write to database "${name}" while isStorageFull is true`
                );
            }
            await runTransaction(name, 'readwrite', (store) =>
                Object.entries(valuesByKey).map(([key, value]) => store.put(value, key))
            );
        },
        async removeMany(keys) {
            await runTransaction(name, 'readwrite', (store) =>
                keys.map((key) => store.delete(key))
            );
        },
    };
}

/** Key-value databases on IndexedDB. */
export const storage = { openDatabase };
