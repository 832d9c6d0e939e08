import { chunk, delay } from 'es-toolkit';
import { compareSortKeys, getNaturalSortKey } from './naturalSort';

const INITIAL_RUN_LENGTH = 500;

function mergeRuns(firstRun, secondRun) {
    const mergedRun = [];
    let firstIndex = 0;
    let secondIndex = 0;
    while (firstIndex < firstRun.length && secondIndex < secondRun.length) {
        if (firstRun[firstIndex].key <= secondRun[secondIndex].key) {
            mergedRun.push(firstRun[firstIndex]);
            firstIndex += 1;
        } else {
            mergedRun.push(secondRun[secondIndex]);
            secondIndex += 1;
        }
    }
    return mergedRun.concat(firstRun.slice(firstIndex), secondRun.slice(secondIndex));
}

/** Like `sortNaturally`, as a merge sort that yields to the event loop after each run. */
export async function sortNaturallyInSlices(items, getText) {
    const runs = [];
    for (const runItems of chunk(items, INITIAL_RUN_LENGTH)) {
        const run = runItems.map((item) => ({ item, key: getNaturalSortKey(getText(item)) }));
        runs.push(run.sort((first, second) => compareSortKeys(first.key, second.key)));
        await delay(0);
    }
    while (runs.length > 1) {
        runs.push(mergeRuns(runs.shift(), runs.shift()));
        await delay(0);
    }
    return (runs[0] ?? []).map(({ item }) => item);
}
