import { memoize } from 'es-toolkit';
import { addDaysToDateString } from '../utils/calendarDate';
import { buildSearchText, matchesSearchTerms, parseSearchQuery } from '../utils/textSearch';
import { getListStatus } from './listStatus';
import { PRIORITY_ORDER } from './taskListRow';

export const DuePreset = Object.freeze({
    OVERDUE: 'overdue',
    TODAY: 'today',
    TOMORROW: 'tomorrow',
    NEXT_7_DAYS: 'next_7_days',
    CUSTOM: 'custom',
});

/**
 * An empty array or null accepts every task. A preset is stored by name, so that it follows the
 * current day.
 *
 * @typedef {object} TaskFilters
 * @property {string[]} statuses
 * @property {string[]} priorities
 * @property {string|null} duePreset A DuePreset.
 * @property {string|null} dueFrom Inclusive `yyyy-MM-dd`, used with the `custom` preset.
 * @property {string|null} dueTo Inclusive `yyyy-MM-dd`, used with the `custom` preset.
 * @property {string|null} assetId
 * @property {string|null} workOrderId
 */

/** @type {TaskFilters} */
export const EMPTY_TASK_FILTERS = Object.freeze({
    statuses: [],
    priorities: [],
    duePreset: null,
    dueFrom: null,
    dueTo: null,
    assetId: null,
    workOrderId: null,
});

/** Returns the inclusive `[from, to]` dates of the due filter. Null leaves that end open. */
function getDueRange({ duePreset, dueFrom, dueTo }, today) {
    switch (duePreset) {
        case DuePreset.OVERDUE:
            return [null, addDaysToDateString(today, -1)];
        case DuePreset.TODAY:
            return [today, today];
        case DuePreset.TOMORROW:
            return [addDaysToDateString(today, 1), addDaysToDateString(today, 1)];
        case DuePreset.NEXT_7_DAYS:
            return [today, addDaysToDateString(today, 7)];
        case DuePreset.CUSTOM:
            return dueFrom && dueTo && dueFrom > dueTo ? [dueTo, dueFrom] : [dueFrom, dueTo];
        default:
            return [null, null];
    }
}

/** Counts status, priority, due date, asset and work order as one filter each. */
export function countActiveFilters(filters) {
    const { statuses, priorities, duePreset, dueFrom, dueTo, assetId, workOrderId } = filters;
    const dueFilter = duePreset === DuePreset.CUSTOM ? (dueFrom ?? dueTo) : duePreset;
    const values = [statuses.length, priorities.length, dueFilter, assetId, workOrderId];
    return values.filter(Boolean).length;
}

export function filterTaskRows(rows, filters, today) {
    const { statuses, priorities, assetId, workOrderId } = filters;
    const [dueFrom, dueTo] = getDueRange(filters, today);
    const isAcceptedByRank = PRIORITY_ORDER.map((priority) => priorities.includes(priority));
    const activePredicates = [
        priorities.length > 0 && ((row) => isAcceptedByRank[row.priorityRank]),
        assetId && (({ task }) => task.assetId === assetId),
        workOrderId && (({ task }) => task.workOrderId === workOrderId),
        statuses.length > 0 && (({ task }) => statuses.includes(getListStatus(task))),
        dueFrom && (({ task }) => task.dueDate >= dueFrom),
        dueTo && (({ task }) => task.dueDate <= dueTo),
    ].filter(Boolean);
    return activePredicates.reduce(
        (matchingRows, predicate) => matchingRows.filter(predicate),
        rows
    );
}

/** Built on first use and not with the row, which keeps a long list quick to open. */
export const getRowSearchText = memoize(
    ({ task, workOrder, asset }) =>
        buildSearchText([workOrder?.number, asset?.name, asset?.code, task.description]),
    { cache: new WeakMap() }
);

/** Returns the rows that match every term of `query`, in their given order. */
export function searchTaskRows(rows, query) {
    const terms = parseSearchQuery(query);
    if (terms.length === 0) {
        return rows;
    }
    return rows.filter((row) => matchesSearchTerms(getRowSearchText(row), terms));
}
