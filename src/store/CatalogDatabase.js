import { sumBy } from 'es-toolkit';
import { isCatalogSnapshot } from '../domain/snapshots';
import { SegmentedMap } from '../utils/SegmentedMap';
import { buildStorageKey, parseStorageKey } from './storageKeys';
import { VersionedDatabase } from './VersionedDatabase';

const FEED_TABLE = 'feeds';
const MAX_CHUNK_RECORD_COUNT = 250;
/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a value stays under 500 kB. */
const MAX_CHUNK_LENGTH = 160_000;

/** One table's records in numbered chunks. A record stays in its chunk until that is split. */
class ChunkedTable {
    constructor() {
        /** Each chunk is `{ index, recordsById, textLength }`. */
        this.chunks = [];
        this.chunksByRecordId = new SegmentedMap();
        this.unsavedChunks = new Set();
    }

    appendChunk() {
        const chunk = { index: this.chunks.length, recordsById: new Map(), textLength: 0 };
        this.chunks.push(chunk);
        return chunk;
    }

    insertRecord(chunk, record) {
        chunk.recordsById.set(record.id, record);
        this.chunksByRecordId.set(record.id, chunk);
    }

    putRecord(record) {
        const chunk = this.chunksByRecordId.get(record.id) ?? this.findChunkWithCapacity();
        if (chunk.recordsById.get(record.id) !== record) {
            this.insertRecord(chunk, record);
            this.unsavedChunks.add(chunk);
        }
    }

    removeRecord(id) {
        const chunk = this.chunksByRecordId.get(id);
        if (chunk !== undefined) {
            chunk.recordsById.delete(id);
            this.chunksByRecordId.delete(id);
            this.unsavedChunks.add(chunk);
        }
    }

    findChunkWithCapacity() {
        return (
            this.chunks.findLast((chunk) => chunk.recordsById.size < MAX_CHUNK_RECORD_COUNT) ??
            this.appendChunk()
        );
    }

    /** Returns the chunk's JSON, after moving records to new unsaved chunks until it fits. */
    serializeChunk(chunk) {
        const records = Array.from(chunk.recordsById.values());
        const text = JSON.stringify(records);
        if (text.length <= MAX_CHUNK_LENGTH || records.length === 1) {
            chunk.textLength = text.length;
            return text;
        }
        const newChunk = this.appendChunk();
        for (const record of records.slice(Math.ceil(records.length / 2))) {
            chunk.recordsById.delete(record.id);
            this.insertRecord(newChunk, record);
        }
        this.unsavedChunks.add(newChunk);
        return this.serializeChunk(chunk);
    }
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
        const keys = await this.database.listKeys();
        const chunkCount = keys.filter(
            (key) => parseStorageKey(key).tableName === tableName
        ).length;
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
        await this.database.removeKeys(
            keys.filter((key) => parseStorageKey(key).tableName === FEED_TABLE)
        );
        await this.database.removeKeys(keys);
    }
}
