import { uniqBy } from 'es-toolkit';
import { createSelector } from 'reselect';
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { sumQuantities } from '../../domain/quantity';
import { selectEntriesOfType } from './entries';

export function sumEntryQuantities(entries) {
    return sumQuantities(entries.map((entry) => entry.quantity));
}

export function selectPartEntries(state, taskId) {
    return selectEntriesOfType(state, taskId, EntryType.PART_USAGE);
}

/**
 * `(state, taskId)`: one `{ partId, partNumber, unit, quantity, entries }` for each part on the
 * task. Each addition stays an entry of its own, so additions from two devices both count.
 */
export const selectPartTotals = createSelector([selectPartEntries], (partEntries) =>
    uniqBy(partEntries, (entry) => entry.partId).map(({ partId, partNumber, unit }) => {
        const entries = partEntries.filter((entry) => entry.partId === partId);
        return { partId, partNumber, unit, quantity: sumEntryQuantities(entries), entries };
    })
);
