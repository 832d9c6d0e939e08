import { range } from 'es-toolkit';
import { compareSortKeys, getNaturalSortKey } from './naturalSort';
import { mapInSlices } from './slicedIteration';

const INITIAL_RUN_LENGTH = 100;

function mergeRuns(firstRun, secondRun) {
    let firstIndex = 0;
    let secondIndex = 0;
    return mapInSlices(new Array(firstRun.length + secondRun.length), () => {
        const first = firstRun[firstIndex];
        const second = secondRun[secondIndex];
        if (second === undefined || (first !== undefined && first.key <= second.key)) {
            firstIndex += 1;
            return first;
        }
        secondIndex += 1;
        return second;
    });
}

/** Like `sortNaturally`, as a merge sort that runs in slices. It is not stable. */
export async function sortNaturallyInSlices(items, getText) {
    const runs = await mapInSlices(range(0, items.length, INITIAL_RUN_LENGTH), (startIndex) =>
        items
            .slice(startIndex, startIndex + INITIAL_RUN_LENGTH)
            .map((item) => ({ item, key: getNaturalSortKey(getText(item)) }))
            .sort((first, second) => compareSortKeys(first.key, second.key))
    );
    while (runs.length > 1) {
        runs.push(await mergeRuns(runs.shift(), runs.shift()));
    }
    return mapInSlices(runs[0] ?? [], ({ item }) => item);
}
