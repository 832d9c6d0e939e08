export const MAX_SEGMENT_SIZE = 10_000;

/**
 * A map that keeps its entries, in insertion order, in several Maps of a limited size. Hermes
 * rehashes a growing Map in one step, which takes longer than a frame at 50,000 keys.
 */
export class SegmentedMap {
    constructor() {
        /** Only the last segment receives new keys. */
        this.segments = [new Map()];
    }

    get(key) {
        return this.findSegment(key).get(key);
    }

    set(key, value) {
        const segment = this.findSegment(key);
        segment.set(key, value);
        if (segment.size === MAX_SEGMENT_SIZE && segment === this.segments.at(-1)) {
            this.segments.push(new Map());
        }
    }

    delete(key) {
        this.findSegment(key).delete(key);
    }

    /** Returns the segment that has `key`, or else the last one. */
    findSegment(key) {
        const { segments } = this;
        let index = 0;
        while (index < segments.length - 1 && !segments[index].has(key)) {
            index += 1;
        }
        return segments[index];
    }
}
