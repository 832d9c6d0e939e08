import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { compareSortKeys } from '../utils/naturalSort';
import { isTaskOverdue } from './taskListMembership';

export const TaskSort = Object.freeze({ LABOR: 'labor', WORK_ORDER: 'work_order', ASSET: 'asset' });

function compareByWorkOrder(first, second) {
    return compareSortKeys(first.workOrderSortKey, second.workOrderSortKey);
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

/** The default order: in progress, overdue, priority, work order number. */
export function sortRowsByUrgency(rows, today) {
    const getUrgency = ({ task }) =>
        (task.status === TaskStatus.IN_PROGRESS ? 2 : 0) + (isTaskOverdue(task, today) ? 1 : 0);
    return rows
        .map((row) => ({ row, urgency: getUrgency(row) }))
        .sort(
            (first, second) =>
                second.urgency - first.urgency || compareByPriority(first.row, second.row)
        )
        .map(({ row }) => row);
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
