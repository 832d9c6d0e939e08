// The outbox items of the tasks that the user has saved and the server has not yet created.
import { createSelector } from 'reselect';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { Operation } from '../../domain/outbox';

export const selectTaskCreations = createSelector([(state) => state.outbox], (outbox) =>
    outbox
        .getAll()
        .filter((item) => item.entity === Collection.TASKS && item.op === Operation.CREATE)
);

export function selectRefusedCreation(state, taskId) {
    return selectTaskCreations(state).find((item) => item.isRefused && item.entityId === taskId);
}

/** The creation, waiting or refused, of a task from the problem report. */
export function selectReportConversion(state, reportId) {
    return selectTaskCreations(state).find((item) => item.payload.problemReportId === reportId);
}
