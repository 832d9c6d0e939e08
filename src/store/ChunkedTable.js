import { SegmentedMap } from '../utils/SegmentedMap';

const MAX_CHUNK_RECORD_COUNT = 250;
/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a value stays under 500 kB. */
const MAX_CHUNK_LENGTH = 160_000;

/** One table's records in numbered chunks. A record stays in its chunk until that is split. */
export class ChunkedTable {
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
