import { memoize } from 'es-toolkit';
import { createSelector, createSelectorCreator, lruMemoize } from 'reselect';
import { Collection, SubmissionKind } from '@shiftwrench/functions/shared/constants';
import { getChecklistProgress } from '../../domain/checklist';
import { sumLoggedMinutes } from '../../domain/entries';
import { EMPTY_TASK_FILTERS, getRowSearchText } from '../../domain/taskListFilter';
import { isHomeTask, isTaskOverdue, isUpcomingTask } from '../../domain/taskListMembership';
import { buildTaskRow } from '../../domain/taskListRow';
import { processInSlices } from '../../utils/slicedIteration';
import { selectEntries, selectLoggedMinutes } from './entries';
import { selectPreferences } from './preferences';
import { selectCompletedTasks, selectOwnTasks, selectQueuedTasks, selectTask } from './tasks';

/** A null `sort` is the list's default order. */
export const DEFAULT_LIST_SETTINGS = Object.freeze({ sort: null, filters: EMPTY_TASK_FILTERS });

const NO_RECORDS = Object.freeze([]);

function hasSameElements(first, second) {
    return first.length === second.length && first.every((value, index) => value === second[index]);
}

/** Such a selector returns its previous array for as long as the elements are the same. */
const createArraySelector = createSelectorCreator({
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: hasSameElements },
});

const sumGroupMinutes = memoize(sumLoggedMinutes, { cache: new WeakMap() });

const rowsByTask = new WeakMap();

function getTaskRow(task, loggedMinutes, { workOrders, assets }) {
    const workOrder = workOrders.get(task.workOrderId);
    const asset = assets.get(task.assetId);
    const row = rowsByTask.get(task);
    if (
        row?.loggedMinutes !== loggedMinutes ||
        row.workOrder !== workOrder ||
        row.asset !== asset
    ) {
        rowsByTask.set(task, buildTaskRow({ task, workOrder, asset, loggedMinutes }));
    }
    return rowsByTask.get(task);
}

/** The selector does not recompute when a task of another assignee, or its entries, change. */
function createRowsSelector(selectTasks, selectAssigneeId) {
    const selectTimeEntryGroups = createArraySelector(
        [(state) => state.taskEntries, (state) => state.tasks, selectAssigneeId],
        (entries, tasks, assigneeId) =>
            entries
                .listGroupKeys('timeEntryTaskId')
                .filter((taskId) => tasks.get(taskId)?.assigneeId === assigneeId)
                .map((taskId) => entries.getGroup('timeEntryTaskId', taskId))
    );
    return createArraySelector(
        [selectTasks, selectTimeEntryGroups, (state) => state.workOrders, (state) => state.assets],
        (tasks, timeEntryGroups, workOrders, assets) => {
            const minutesByTaskId = new Map(
                timeEntryGroups.map((entries) => [entries[0].taskId, sumGroupMinutes(entries)])
            );
            const tables = { workOrders, assets };
            return tasks.map((task) => getTaskRow(task, minutesByTaskId.get(task.id) ?? 0, tables));
        }
    );
}

export const selectOwnTaskRows = createRowsSelector(selectOwnTasks, (state) => state.profile.id);

const selectLoadedQueueRows = createRowsSelector(selectQueuedTasks, () => null);

/** The download progress of the site's tasks. Undefined while stored tasks or assets are loading. */
export function selectTaskDownload({ downloadProgress }) {
    return downloadProgress[Collection.ASSETS] && downloadProgress[Collection.TASKS];
}

/** Empty while the stored catalog loads, since each of its chunks would sort the queue again. */
export function selectQueuedTaskRows(state) {
    return selectTaskDownload(state) === undefined ? NO_RECORDS : selectLoadedQueueRows(state);
}

/** Caches the row of each queued task of `tasks`, so that the queue need not build all at once. */
export function cacheQueueRows(state, tasks) {
    tasks
        .filter((task) => task.assigneeId === null)
        .forEach((task) => getTaskRow(task, selectLoggedMinutes(state, task.id), state));
}

/** Caches the queue's rows and their search texts in slices, before the user opens the queue. */
export function prepareQueueRows(state) {
    return processInSlices(selectQueuedTasks(state), (task) =>
        getRowSearchText(getTaskRow(task, selectLoggedMinutes(state, task.id), state))
    );
}

export function selectListSettings(state, listName) {
    return selectPreferences(state).listSettingsByName[listName] ?? DEFAULT_LIST_SETTINGS;
}

/** `(state, task)` */
export const selectChecklistProgress = createSelector(
    [
        (_state, task) => task.checklist,
        (state, task) => (task.checklist.length > 0 ? selectEntries(state, task.id) : NO_RECORDS),
    ],
    getChecklistProgress
);

export function selectQueuedCount(state) {
    return selectQueuedTasks(state).length;
}

/** A new object on each call. */
export function selectOwnTaskCounts(state) {
    const { profile, today } = state;
    const countTasks = (predicate) => selectOwnTasks(state).filter(predicate).length;
    return {
        todoCount: countTasks((task) => isHomeTask(task, profile.id, today)),
        overdueCount: countTasks((task) => isTaskOverdue(task, today)),
        upcomingCount: countTasks((task) => isUpcomingTask(task, profile.id, today)),
        completedCount: selectCompletedTasks(state).length,
    };
}

/** When the user completed each task that awaits upload or has a receipt. A new array on each call. */
export function selectCompletionTimes(state) {
    const uploadedTaskTimes = state.uploads
        .getAll()
        .filter((upload) => upload.receipt?.kind === SubmissionKind.COMPLETION)
        .map((upload) => selectTask(state, upload.request.taskId)?.completedAt ?? upload.createdAt);
    return [...selectCompletedTasks(state).map((task) => task.completedAt), ...uploadedTaskTimes];
}
