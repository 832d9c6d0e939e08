import { buildNewTaskFields } from '@shiftwrench/functions/shared/taskDocument';
import { buildTaskRow } from '../../src/domain/taskListRow';

export const YESTERDAY = '2027-01-07';
export const TODAY = '2027-01-08';
export const TOMORROW = '2027-01-09';
export const USER_ID = 'sam';

/** Builds the row of a task that is assigned to USER_ID and due TODAY, unless `fields` differ. */
export function buildTestRow(id, { workOrder, asset, loggedMinutes, ...fields } = {}) {
    const task = buildNewTaskFields({
        id,
        workOrderId: 'work-order',
        assetId: 'asset',
        description: 'Inspect the guard',
        priority: 'normal',
        dueDate: TODAY,
        assigneeId: USER_ID,
        ...fields,
    });
    return buildTaskRow({ task, workOrder, asset, loggedMinutes });
}

export function getIds(rows) {
    return rows.map((row) => row.id);
}
