import { range } from 'es-toolkit';
import { MAX_SEGMENT_SIZE, SegmentedMap } from './SegmentedMap';

const KEYS = range(2 * MAX_SEGMENT_SIZE + 1);

let map;

const listKeys = () => map.segments.flatMap((segment) => [...segment.keys()]);

beforeEach(() => {
    map = new SegmentedMap();
    KEYS.forEach((key) => map.set(key, `value ${key}`));
});

test('no segment exceeds the maximum size', () => {
    const sizes = map.segments.map((segment) => segment.size);

    expect(sizes).toEqual([MAX_SEGMENT_SIZE, MAX_SEGMENT_SIZE, 1]);
});

test.each([0, MAX_SEGMENT_SIZE, 2 * MAX_SEGMENT_SIZE])('returns the value of key %d', (key) => {
    expect(map.get(key)).toBe(`value ${key}`);
});

test('setting a key of a full segment replaces its value', () => {
    map.set(0, 'new value');

    expect(map.get(0)).toBe('new value');
});

test('setting a key again keeps the insertion order', () => {
    map.set(0, 'new value');

    expect(listKeys()).toEqual(KEYS);
});

test('a key that is deleted from a full segment has no value', () => {
    map.delete(0);

    expect(map.get(0)).toBeUndefined();
});
