import { uniq } from 'es-toolkit';
import { SegmentedMap } from '../utils/SegmentedMap';

/** Finds `records` by `getCode(record)`, which several can share. It can be built in steps. */
export class CodeIndex {
    constructor(records, getCode) {
        this.records = records;
        this.getCode = getCode;
        /** For each code, the index of the last record that has it. */
        this.lastIndexesByCode = new SegmentedMap();
        /** For each indexed record, the index of the previous one with its code, or undefined. */
        this.previousIndexes = [];
    }

    indexRecordsUpTo(endIndex) {
        for (let index = this.previousIndexes.length; index < endIndex; index += 1) {
            const code = this.getCode(this.records[index]);
            this.previousIndexes.push(this.lastIndexesByCode.get(code));
            this.lastIndexesByCode.set(code, index);
        }
    }

    /** Returns the records that have one of `codes`, in their given order. */
    findRecords(codes) {
        this.indexRecordsUpTo(this.records.length);
        const indexes = [];
        for (const code of uniq(codes)) {
            let index = this.lastIndexesByCode.get(code);
            while (index !== undefined) {
                indexes.push(index);
                index = this.previousIndexes[index];
            }
        }
        return indexes.sort((first, second) => first - second).map((index) => this.records[index]);
    }
}
