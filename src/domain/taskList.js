// Combines membership, order, filters, search and grouping into the three task lists.
import { groupBy, partition } from 'es-toolkit';
import { weakMapMemoize } from 'reselect';
import { EMPTY_TASK_FILTERS, filterTaskRows, searchTaskRows } from './taskListFilter';
import { isHomeTask, isQueueTask, isUpcomingTask } from './taskListMembership';
import {
    sortRowsByDueDate,
    sortRowsByPinOrder,
    sortRowsByUrgency,
    sortTaskRows,
} from './taskListSort';

export const TaskListName = Object.freeze({ HOME: 'home', UPCOMING: 'upcoming', QUEUE: 'queue' });

export const SectionKey = Object.freeze({ PINNED: 'pinned', MAIN: 'main' });

/**
 * @typedef {object} TaskSection
 * @property {string} key A SectionKey, or the due date of a day's section.
 * @property {string} [date] The due date of a day's section.
 * @property {TaskRow[]} rows Never empty.
 */

const PREDICATE_BY_LIST_NAME = {
    [TaskListName.HOME]: isHomeTask,
    [TaskListName.UPCOMING]: isUpcomingTask,
    [TaskListName.QUEUE]: isQueueTask,
};

// Cached by the identity of `rows`, so that a keystroke or a filter change does not sort again.
const getSortedListRows = weakMapMemoize((rows, listName, userId, today, sort) => {
    const isListTask = PREDICATE_BY_LIST_NAME[listName];
    const listRows = rows.filter((row) => isListTask(row.task, userId, today));
    if (sort !== null) {
        return sortTaskRows(listRows, sort);
    }
    return listName === TaskListName.UPCOMING
        ? sortRowsByDueDate(listRows)
        : sortRowsByUrgency(listRows, today);
});

function groupRows(rows, listName, sort) {
    if (listName === TaskListName.HOME) {
        const [pinnedRows, otherRows] = partition(rows, (row) => row.task.pinned);
        return [
            { key: SectionKey.PINNED, rows: sortRowsByPinOrder(pinnedRows) },
            { key: SectionKey.MAIN, rows: otherRows },
        ];
    }
    if (listName === TaskListName.UPCOMING && sort === null) {
        const rowsByDate = groupBy(rows, (row) => row.task.dueDate);
        return Object.keys(rowsByDate).map((date) => ({ key: date, date, rows: rowsByDate[date] }));
    }
    return [{ key: SectionKey.MAIN, rows }];
}

/**
 * Builds the list `listName` from `rows`, which may include tasks of other lists. A null `sort`
 * selects the list's default order.
 *
 * @returns {{ sections: TaskSection[], matchCount: number, totalCount: number }} `totalCount` is
 *     the row count without `filters` and `query`.
 */
export function buildTaskList({
    listName,
    rows,
    userId,
    today,
    sort = null,
    filters = EMPTY_TASK_FILTERS,
    query = '',
}) {
    const listRows = getSortedListRows(rows, listName, userId, today, sort);
    const matchingRows = searchTaskRows(filterTaskRows(listRows, filters, today), query);
    const sections = groupRows(matchingRows, listName, sort);
    return {
        sections: sections.filter((section) => section.rows.length > 0),
        matchCount: matchingRows.length,
        totalCount: listRows.length,
    };
}
