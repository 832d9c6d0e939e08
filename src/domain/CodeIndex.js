import { uniq } from 'es-toolkit';

/** Finds `records` by `getCode(record)`, which several can share. It can be built in steps. */
export class CodeIndex {
    constructor(records, getCode) {
        this.records = records;
        this.getCode = getCode;
        this.shardsByLastCharacter = {};
        /** For each indexed record, the index of the previous one with its code, or undefined. */
        this.previousIndexes = [];
    }

    /**
     * Returns the Map of codes to their last record index that `code` belongs in. A single Map of
     * 50,000 codes would block Hermes for more than a frame when it rehashes.
     */
    getShard(code) {
        const lastCharacter = code.slice(-1);
        this.shardsByLastCharacter[lastCharacter] ??= new Map();
        return this.shardsByLastCharacter[lastCharacter];
    }

    indexRecordsUpTo(endIndex) {
        for (let index = this.previousIndexes.length; index < endIndex; index += 1) {
            const code = this.getCode(this.records[index]);
            const shard = this.getShard(code);
            this.previousIndexes.push(shard.get(code));
            shard.set(code, index);
        }
    }

    /** Returns the records that have one of `codes`, in their given order. */
    findRecords(codes) {
        this.indexRecordsUpTo(this.records.length);
        const indexes = [];
        for (const code of uniq(codes)) {
            let index = this.getShard(code).get(code);
            while (index !== undefined) {
                indexes.push(index);
                index = this.previousIndexes[index];
            }
        }
        return indexes.sort((first, second) => first - second).map((index) => this.records[index]);
    }
}
