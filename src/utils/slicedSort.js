import { range } from 'es-toolkit';
import { buildSortedEntries } from './naturalSort';
import { mapInSlices } from './slicedIteration';

const INITIAL_RUN_LENGTH = 100;

/** A run is a result of `buildSortedEntries`. */
function mergeRuns(firstRun, secondRun) {
    let firstIndex = 0;
    let secondIndex = 0;
    const takeNextEntry = () => {
        const first = firstRun[firstIndex];
        const second = secondRun[secondIndex];
        if (second === undefined || (first !== undefined && first.key <= second.key)) {
            firstIndex += 1;
            return first;
        }
        secondIndex += 1;
        return second;
    };
    return mapInSlices(new Array(firstRun.length + secondRun.length), takeNextEntry);
}

/** Like `sortNaturally`, as a merge sort that runs in slices. It is not stable. */
export async function sortNaturallyInSlices(items, getText) {
    const runs = await mapInSlices(range(0, items.length, INITIAL_RUN_LENGTH), (startIndex) =>
        buildSortedEntries(items.slice(startIndex, startIndex + INITIAL_RUN_LENGTH), getText)
    );
    while (runs.length > 1) {
        runs.push(await mergeRuns(runs.shift(), runs.shift()));
    }
    return mapInSlices(runs[0] ?? [], ({ item }) => item);
}
