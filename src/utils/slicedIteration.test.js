import { range } from 'es-toolkit';
import { mapInSlices, processInSlices } from './slicedIteration';

let now = 0;
let setTimeoutSpy;

beforeEach(() => {
    // Ends the slice of the previous test.
    now += 1000;
    jest.spyOn(Date, 'now').mockImplementation(() => now);
    setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
});

afterEach(() => jest.restoreAllMocks());

function processItems(itemCount, itemDurationMs) {
    return processInSlices(range(itemCount), () => {
        now += itemDurationMs;
    });
}

test('maps every item in order across slices', async () => {
    const results = await mapInSlices(['a', 'b', 'c'], (item, index) => {
        now += 5;
        return `${item}${index}`;
    });

    expect(results).toEqual(['a0', 'b1', 'c2']);
});

test.each([
    [80, 1],
    [20, 4],
])('%d items of %d ms take ten slices', async (itemCount, itemDurationMs) => {
    await processItems(itemCount, itemDurationMs);

    expect(setTimeoutSpy).toHaveBeenCalledTimes(10);
});

test('consecutive loops share a slice until its time has elapsed', async () => {
    for (const itemCount of [4, 4, 4]) {
        await processItems(itemCount, 1);
    }

    expect(setTimeoutSpy).toHaveBeenCalledTimes(2);
});

test('slices keep their duration after the clock is set back', async () => {
    await processItems(1, 1);
    setTimeoutSpy.mockClear();
    now -= 500;

    await processItems(80, 1);

    expect(setTimeoutSpy).toHaveBeenCalledTimes(10);
});
