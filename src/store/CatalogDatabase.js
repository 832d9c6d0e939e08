import { sumBy } from 'es-toolkit';
import { isCatalogSnapshot } from '../domain/snapshots';
import { ChunkedTable } from './ChunkedTable';
import { buildStorageKey, parseStorageKey } from './storageKeys';
import { VersionedDatabase } from './VersionedDatabase';

const FEED_TABLE = 'feeds';

function filterTableKeys(keys, tableName) {
    return keys.filter((key) => parseStorageKey(key).tableName === tableName);
}

/**
 * A site's server data, shared by the users of a device. Each table is stored in chunks, with the
 * feed that fills it. The caller serializes all calls.
 */
export class CatalogDatabase {
    static async open(storage, siteId) {
        const name = `catalog-${siteId}`;
        const { database } = await VersionedDatabase.open(storage, name, { keys: [] });
        return new CatalogDatabase(database);
    }

    constructor(database) {
        this.database = database;
        this.tablesByName = new Map();
    }

    /**
     * Passes the table's chunks one at a time to `onRecords`. Resolves to `{ feed, isIntact }`,
     * where `isIntact` is false if a chunk was unreadable.
     */
    async loadTable(tableName, onRecords) {
        const chunkCount = filterTableKeys(await this.database.listKeys(), tableName).length;
        const table = new ChunkedTable();
        this.tablesByName.set(tableName, table);
        while (table.chunks.length < chunkCount) {
            const chunk = table.appendChunk();
            const key = buildStorageKey(tableName, chunk.index);
            const text = (await this.database.readTexts([key]))[key] ?? null;
            const records = this.database.parseValue(key, text);
            if (records === null) {
                table.unsavedChunks.add(chunk);
                continue;
            }
            chunk.textLength = text.length;
            records.forEach((record) => table.insertRecord(chunk, record));
            await onRecords(records);
        }
        const feedKey = buildStorageKey(FEED_TABLE, tableName);
        const feed = (await this.database.readValues([feedKey])).get(feedKey);
        return { feed, isIntact: table.unsavedChunks.size === 0 };
    }

    /** Stores `records` and `feed` in one write. Records that are closed or deleted are removed. */
    async saveRecords(tableName, records, feed = null) {
        const table = this.tablesByName.get(tableName);
        for (const record of records) {
            if (isCatalogSnapshot(tableName, record)) {
                table.putRecord(record);
            } else {
                table.removeRecord(record.id);
            }
        }
        const textsByKey = { [buildStorageKey(FEED_TABLE, tableName)]: JSON.stringify(feed) };
        // Set.forEach also visits the chunks that a split adds during the loop.
        table.unsavedChunks.forEach((chunk) => {
            textsByKey[buildStorageKey(tableName, chunk.index)] = table.serializeChunk(chunk);
        });
        await this.database.writeTexts(textsByKey);
        table.unsavedChunks.clear();
    }

    /** Counts one byte a character, which is exact for ASCII. */
    estimateSizeBytes() {
        const chunks = [...this.tablesByName.values()].flatMap((table) => table.chunks);
        return sumBy(chunks, (chunk) => chunk.textLength);
    }

    /** Removes the feeds first: a feed without its records would never download them again. */
    async clearTables() {
        const keys = await this.database.listKeys();
        await this.database.removeKeys(filterTableKeys(keys, FEED_TABLE));
        await this.database.removeKeys(keys);
    }
}
