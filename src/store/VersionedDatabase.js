import { chunk, range } from 'es-toolkit';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';

/** Android's SQLite refuses a statement with more than 999 keys. */
const MAX_KEYS_PER_CALL = 500;
const SCHEMA_VERSION_KEY = 'schemaVersion';
const UNREADABLE_KEY_PREFIX = 'unreadable/';

/**
 * JSON values on a KeyValueDatabase. Storage cannot set and remove in one transaction, so a write
 * removes a key by setting it to null, and `removeNullKeys` deletes such keys later.
 */
export class VersionedDatabase {
    /**
     * Resolves to `{ database, valuesByKey }`, with the values of `keys`, or of all keys if it is
     * omitted. They share a storage call with the version, because a start waits for each call.
     *
     * `migrations[n]` upgrades version n + 1. It takes the database and resolves to the values to
     * write, which are committed together with the new version number.
     */
    static async open(storage, name, { keys, migrations = [] } = {}) {
        const database = new VersionedDatabase(storage.openDatabase(name), name);
        const valueKeys = keys ?? (await database.listKeys());
        const valuesByKey = await database.readValues(valueKeys.concat(SCHEMA_VERSION_KEY));
        const storedVersion = valuesByKey.get(SCHEMA_VERSION_KEY);
        const currentVersion = migrations.length + 1;
        const isNewDatabase =
            storedVersion === undefined && !database.unreadableKeys.has(SCHEMA_VERSION_KEY);
        if (isNewDatabase) {
            database.deferredTextsByKey[SCHEMA_VERSION_KEY] = String(currentVersion);
        } else if (storedVersion !== currentVersion) {
            await database.runMigrations(storedVersion, currentVersion, migrations);
            return VersionedDatabase.open(storage, name, { keys, migrations });
        }
        valuesByKey.delete(SCHEMA_VERSION_KEY);
        return { database, valuesByKey };
    }

    constructor(keyValueDatabase, name) {
        this.keyValueDatabase = keyValueDatabase;
        this.name = name;
        this.nullKeys = new Set();
        this.unreadableKeys = new Set();
        /** Added to the next write, so that opening and reading work on a full disk. */
        this.deferredTextsByKey = {};
    }

    async runMigrations(storedVersion, currentVersion, migrations) {
        if (!range(1, currentVersion).includes(storedVersion)) {
            throw new AppError(
                ErrorCode.STORAGE_VERSION_UNSUPPORTED,
                `Database ${this.name} has schemaVersion ${storedVersion}; the maximum is ${currentVersion}`
            );
        }
        for (let version = storedVersion; version < currentVersion; version += 1) {
            const valuesByKey = await migrations[version - 1](this);
            await this.writeValues({ ...valuesByKey, [SCHEMA_VERSION_KEY]: version + 1 });
        }
    }

    /** Returns the keys of the values. It also adds each backup's key to `unreadableKeys`. */
    async listKeys() {
        const keys = await this.runRead(() => this.keyValueDatabase.getAllKeys());
        const isBackupKey = (key) => key.startsWith(UNREADABLE_KEY_PREFIX);
        for (const backupKey of keys.filter(isBackupKey)) {
            this.unreadableKeys.add(backupKey.slice(UNREADABLE_KEY_PREFIX.length));
        }
        return keys.filter((key) => key !== SCHEMA_VERSION_KEY && !isBackupKey(key));
    }

    /**
     * Returns a Map of the values that exist. A value that is not JSON is added to
     * `unreadableKeys`, and is copied to a backup key before any write can replace it.
     */
    async readValues(keys) {
        const valuesByKey = new Map();
        for (const keyBatch of chunk(keys, MAX_KEYS_PER_CALL)) {
            const textsByKey = await this.readTexts(keyBatch);
            keyBatch.forEach((key) => {
                const value = this.parseValue(key, textsByKey[key] ?? null);
                if (value !== null) {
                    valuesByKey.set(key, value);
                }
            });
        }
        return valuesByKey;
    }

    /** Writes all of `valuesByKey` or none, in one storage call. */
    async writeValues(valuesByKey) {
        const keys = Object.keys(valuesByKey);
        const textsByKey = {};
        for (const key of keys) {
            textsByKey[key] = JSON.stringify(valuesByKey[key]);
        }
        await this.writeTexts(textsByKey);
        for (const key of keys) {
            if (valuesByKey[key] === null) {
                this.nullKeys.add(key);
            } else {
                this.nullKeys.delete(key);
            }
        }
    }

    /** Like writeValues, for values that are already JSON. */
    async writeTexts(textsByKey) {
        const allTextsByKey = { ...this.deferredTextsByKey, ...textsByKey };
        await this.runWrite(() => this.keyValueDatabase.setMany(allTextsByKey));
        this.deferredTextsByKey = {};
    }

    async removeKeys(keys) {
        for (const keyBatch of chunk(keys, MAX_KEYS_PER_CALL)) {
            await this.runWrite(() => this.keyValueDatabase.removeMany(keyBatch));
        }
    }

    /** The caller must not write while this runs. */
    async removeNullKeys() {
        await this.removeKeys([...this.nullKeys]);
        this.nullKeys.clear();
    }

    /** Returns null for a `text` that is null or is not JSON. */
    parseValue(key, text) {
        if (text === 'null') {
            this.nullKeys.add(key);
        }
        try {
            return JSON.parse(text);
        } catch {
            this.unreadableKeys.add(key);
            this.deferredTextsByKey[UNREADABLE_KEY_PREFIX + key] = text;
            return null;
        }
    }

    readTexts(keys) {
        return this.runRead(() => this.keyValueDatabase.getMany(keys));
    }

    runRead(readStorage) {
        return readStorage().catch((cause) => {
            const message = `Reading database ${this.name} failed`;
            throw new AppError(ErrorCode.STORAGE_UNREADABLE, message, { cause });
        });
    }

    runWrite(writeStorage) {
        return writeStorage().catch((cause) => {
            const message = `Writing database ${this.name} failed`;
            throw new AppError(ErrorCode.STORAGE_WRITE_FAILED, message, { cause });
        });
    }
}
