import { TaskStatus } from '@shiftwrench/functions/shared/constants';

/** The list status of a queued task that its assignee returned. It is never stored on a task. */
export const HANDED_OVER_STATUS = 'handed_over';

/** Returns the status that the lists display and filter by: a TaskStatus or HANDED_OVER_STATUS. */
export function getListStatus(task) {
    const isHandedOver = task.status === TaskStatus.QUEUED && task.releasedBy !== null;
    return isHandedOver ? HANDED_OVER_STATUS : task.status;
}
