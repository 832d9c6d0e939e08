import { TaskStatus } from './constants.js';

const { QUEUED, ASSIGNED, IN_PROGRESS, ON_HOLD, COMPLETED, UPLOADED } = TaskStatus;

/**
 * The status changes that a client may write. firestore.rules holds the same table. Only the
 * functions set `uploaded` or return a task to `queued`.
 */
const NEXT_STATUSES_BY_STATUS = Object.freeze({
    [QUEUED]: [ASSIGNED],
    [ASSIGNED]: [IN_PROGRESS, COMPLETED],
    [IN_PROGRESS]: [ON_HOLD, COMPLETED],
    [ON_HOLD]: [IN_PROGRESS, COMPLETED],
    [COMPLETED]: [IN_PROGRESS],
    [UPLOADED]: [],
});

export function canChangeStatus(status, nextStatus) {
    return NEXT_STATUSES_BY_STATUS[status].includes(nextStatus);
}
