const MAX_VALUE_BYTES = 500_000;
const MAX_KEYS_PER_CALL = 500;

function assertKeyCount(keys) {
    if (keys.length > MAX_KEYS_PER_CALL) {
        throw new Error(`The call has ${keys.length} keys; the limit is ${MAX_KEYS_PER_CALL}`);
    }
}

/** A storage adapter that enforces the app's limits on bytes per value and keys per call. */
export class MemoryStorage {
    constructor() {
        this.valuesByDatabaseName = new Map();
        this.isFull = false;
        /** `{ databaseName, valuesByKey }` for each successful setMany. */
        this.writes = [];
    }

    /** Returns the database's Map of key to text. */
    getValues(databaseName) {
        if (!this.valuesByDatabaseName.has(databaseName)) {
            this.valuesByDatabaseName.set(databaseName, new Map());
        }
        return this.valuesByDatabaseName.get(databaseName);
    }

    openDatabase(databaseName) {
        const values = this.getValues(databaseName);
        return {
            getAllKeys: async () => [...values.keys()],
            getMany: async (keys) => {
                assertKeyCount(keys);
                return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
            },
            setMany: async (valuesByKey) => {
                this.assertWritable(valuesByKey);
                Object.entries(valuesByKey).forEach(([key, value]) => values.set(key, value));
                this.writes.push({ databaseName, valuesByKey });
            },
            removeMany: async (keys) => {
                assertKeyCount(keys);
                keys.forEach((key) => values.delete(key));
            },
        };
    }

    assertWritable(valuesByKey) {
        assertKeyCount(Object.keys(valuesByKey));
        if (this.isFull) {
            throw new Error('database or disk is full');
        }
        for (const [key, value] of Object.entries(valuesByKey)) {
            if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
                throw new Error(`The value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
            }
        }
    }
}
