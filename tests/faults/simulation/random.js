import { createHash } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { SeededRandom } from '../../../dev/cmms/demo/SeededRandom';

/** Hashes `seed`, because SeededRandom gives correlated sequences for related seeds. */
export function createRandom(seed) {
    return new SeededRandom(createHash('sha256').update(String(seed)).digest().readUInt32BE());
}

/** Returns an independent generator, so that one consumer's draws do not shift another's. */
export function forkRandom(random) {
    return createRandom(random.getFraction());
}

/** `weightedItems` is an array of `[item, weight]`. */
export function pickWeightedItem(random, weightedItems) {
    let remainingWeight = random.getFraction() * sumBy(weightedItems, ([, weight]) => weight);
    const [item] = weightedItems.find(([, weight]) => {
        remainingWeight -= weight;
        return remainingWeight < 0;
    });
    return item;
}
