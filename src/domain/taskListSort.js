import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { range } from 'es-toolkit';
import { compareSortKeys } from '../utils/naturalSort';
import { isTaskOverdue } from './taskListMembership';
import { PRIORITY_ORDER } from './taskListRow';

export const TaskSort = Object.freeze({ LABOR: 'labor', WORK_ORDER: 'work_order', ASSET: 'asset' });

const URGENCY_RANK_COUNT = 4;

/** The keys are unique, so no two rows compare as equal. */
function compareByWorkOrder(first, second) {
    return first.workOrderSortKey < second.workOrderSortKey ? -1 : 1;
}

function compareByAsset(first, second) {
    return (
        compareSortKeys(first.assetSortKey, second.assetSortKey) ||
        compareByWorkOrder(first, second)
    );
}

function compareByLabor(first, second) {
    return second.laborMinutes - first.laborMinutes || compareByWorkOrder(first, second);
}

function compareByPriority(first, second) {
    return first.priorityRank - second.priorityRank || compareByWorkOrder(first, second);
}

const COMPARATOR_BY_SORT = {
    [TaskSort.LABOR]: compareByLabor,
    [TaskSort.WORK_ORDER]: compareByWorkOrder,
    [TaskSort.ASSET]: compareByAsset,
};

/** Returns a copy of `rows` in the order of `sort`, a TaskSort. */
export function sortTaskRows(rows, sort) {
    return rows.slice().sort(COMPARATOR_BY_SORT[sort]);
}

function getUrgencyRank(task, today) {
    return (task.status === TaskStatus.IN_PROGRESS ? 0 : 2) + (isTaskOverdue(task, today) ? 0 : 1);
}

/** The default order: in progress, overdue, priority, work order number. */
export function sortRowsByUrgency(rows, today) {
    const groups = range(URGENCY_RANK_COUNT * PRIORITY_ORDER.length).map(() => []);
    rows.forEach((row) =>
        groups[getUrgencyRank(row.task, today) * PRIORITY_ORDER.length + row.priorityRank].push(row)
    );
    return groups.flatMap((group) => group.sort(compareByWorkOrder));
}

export function sortRowsByDueDate(rows) {
    const compareRows = (first, second) =>
        compareSortKeys(first.task.dueDate, second.task.dueDate) ||
        compareByPriority(first, second);
    return rows.slice().sort(compareRows);
}

export function sortRowsByPinOrder(rows) {
    const compareRows = (first, second) =>
        first.task.pinOrder - second.task.pinOrder || compareByWorkOrder(first, second);
    return rows.slice().sort(compareRows);
}

/**
 * Returns `pinnedIds` with those in `reorderedIds` in their new order. A pinned task that a filter
 * hides is absent from `reorderedIds` and keeps its index.
 */
export function mergePinnedOrder(pinnedIds, reorderedIds) {
    const remainingIds = reorderedIds.filter((id) => pinnedIds.includes(id));
    return pinnedIds.map((id) => (reorderedIds.includes(id) ? remainingIds.shift() : id));
}
