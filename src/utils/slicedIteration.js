import { delay } from 'es-toolkit';

/**
 * Calls `processItem(item, index)` for each of `items`. It returns the cost of that item, and the
 * iteration yields to the event loop whenever the costs add up to `sliceCost`.
 */
export async function processInSlices(items, sliceCost, processItem) {
    let cost = 0;
    for (let index = 0; index < items.length; index += 1) {
        cost += processItem(items[index], index);
        if (cost >= sliceCost) {
            await delay(0);
            cost = 0;
        }
    }
}
