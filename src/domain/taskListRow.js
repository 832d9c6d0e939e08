import { Priority } from '@shiftwrench/functions/shared/constants';
import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';
import { getNaturalSortKey } from '../utils/naturalSort';

export const PRIORITY_ORDER = [Priority.URGENT, Priority.HIGH, Priority.NORMAL, Priority.LOW];
const LAST_SORT_KEY = '\uffff';

/**
 * A task with what its card shows, and with its sort keys computed once.
 *
 * @typedef {object} TaskRow
 * @property {string} id The task's id.
 * @property {Task} task
 * @property {object|undefined} workOrder Undefined until it is downloaded or the CMMS creates it.
 * @property {object|undefined} asset Undefined until it is downloaded.
 * @property {string} title
 * @property {number} loggedMinutes
 * @property {number} laborMinutes `loggedMinutes`, or the estimate when nothing is logged.
 * @property {number} priorityRank 0 for urgent.
 * @property {string} workOrderSortKey Unique, so that it breaks the ties of every sort.
 * @property {string} assetSortKey
 */

function getSortKey(text) {
    return text ? getNaturalSortKey(text) : LAST_SORT_KEY;
}

/** @returns {TaskRow} */
export function buildTaskRow({ task, workOrder, asset, loggedMinutes = 0 }) {
    return {
        id: task.id,
        task,
        workOrder,
        asset,
        title: getTaskTitle(task),
        loggedMinutes,
        laborMinutes: loggedMinutes > 0 ? loggedMinutes : (task.estimatedMinutes ?? 0),
        priorityRank: PRIORITY_ORDER.indexOf(task.priority),
        workOrderSortKey: [getSortKey(workOrder?.number), task.dueDate, task.id].join('\t'),
        assetSortKey: getSortKey(asset?.name),
    };
}
