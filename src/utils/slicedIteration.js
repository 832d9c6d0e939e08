// Long loops that let the UI run in between. On phones a timer fires with the next frame, so a
// slice is bounded by time: a fast phone does more work in each, and a slow one still renders.
import { delay } from 'es-toolkit';

const SLICE_DURATION_MS = 8;

/** Shared by all loops, so that consecutive short ones do not add up to one long block. */
let sliceEndTime = 0;

/** Yields to the event loop. Call it before an indivisible step, which then gets a whole slice. */
export async function startNextSlice() {
    await delay(0);
    sliceEndTime = Date.now() + SLICE_DURATION_MS;
}

/** Processes at least one item, and returns the index of the next. */
function processSlice(items, startIndex, processItem) {
    let index = startIndex;
    do {
        processItem(items[index], index);
        index += 1;
    } while (index < items.length && Date.now() < sliceEndTime);
    return index;
}

/** Calls `processItem(item, index)` for each of `items`. */
export async function processInSlices(items, processItem) {
    let index = 0;
    while (index < items.length) {
        // `remainingMs` exceeds a slice after the device's clock was set back.
        const remainingMs = sliceEndTime - Date.now();
        if (remainingMs <= 0 || remainingMs > SLICE_DURATION_MS) {
            await startNextSlice();
        }
        index = processSlice(items, index, processItem);
    }
}

export async function mapInSlices(items, mapItem) {
    const results = [];
    await processInSlices(items, (item, index) => results.push(mapItem(item, index)));
    return results;
}
