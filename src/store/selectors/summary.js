import { orderBy, sumBy } from 'es-toolkit';
import { createSelector } from 'reselect';
import { summarizeEntries } from '../../domain/entries';
import { selectUnsubmittedTaskEntries } from './entries';
import { selectCompletedTasks } from './tasks';

/** `(state, taskId)`: the totals of the entries that an upload of the task would carry. */
export const selectTaskTotals = createSelector([selectUnsubmittedTaskEntries], summarizeEntries);

/** The sums over the tasks on Summary. A new object on each call. */
export function selectSummaryTotals(state) {
    const taskTotals = selectCompletedTasks(state).map((task) => selectTaskTotals(state, task.id));
    return {
        taskCount: taskTotals.length,
        laborMinutes: sumBy(taskTotals, (totals) => totals.laborMinutes),
        partCount: sumBy(taskTotals, (totals) => totals.partCount),
        photoCount: sumBy(taskTotals, (totals) => totals.photoCount),
    };
}

/** Newest first. PurgeService removes each after 24 hours. */
export const selectAcceptedUploads = createSelector([(state) => state.uploads], (uploads) =>
    orderBy(
        uploads.getAll().filter((upload) => upload.receipt !== null),
        ['resolvedAt'],
        ['desc']
    )
);

export function selectUploadRun(state) {
    return state.uploadRun;
}

export function selectUnsentItemCount(state, taskIds) {
    return sumBy(taskIds, (taskId) => state.outbox.getGroup('taskId', taskId).length);
}

/** Whether a task of the latest "Upload all" is still on Summary. */
export function selectCanRetryUpload(state) {
    return selectCompletedTasks(state).some((task) => state.uploadRun?.taskIds.includes(task.id));
}
