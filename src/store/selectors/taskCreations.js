// The outbox items of the tasks that the user has saved and the server has not yet created.
import { Collection } from '@shiftwrench/functions/shared/constants';

export function selectTaskCreations(state) {
    return state.outbox.getGroup('createdEntity', Collection.TASKS);
}

export function selectRefusedCreation(state, taskId) {
    return selectTaskCreations(state).find((item) => item.isRefused && item.entityId === taskId);
}

/** The creation, waiting or refused, of a task from the problem report. */
export function selectReportConversion(state, reportId) {
    return selectTaskCreations(state).find((item) => item.payload.problemReportId === reportId);
}
