import { TaskStatus } from '@shiftwrench/functions/shared/constants';

/** The list status of a queued task that was returned with a reason or note. It is never stored. */
export const HANDED_OVER_STATUS = 'handed_over';

/** Returns the status that the lists display and filter by: a TaskStatus or HANDED_OVER_STATUS. */
export function getListStatus(task) {
    const hasNote = task.holdReason !== null || task.holdNote !== '';
    const isHandedOver = task.status === TaskStatus.QUEUED && task.releasedBy !== null && hasNote;
    return isHandedOver ? HANDED_OVER_STATUS : task.status;
}
