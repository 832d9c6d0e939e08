import { Priority } from '@shiftwrench/functions/shared/constants';
import { pick } from 'es-toolkit';

import { selectReport } from '../../../store/selectors/reports';
import { selectIsManager } from '../../../store/selectors/session';
import { selectRefusedCreation } from '../../../store/selectors/taskCreations';
import { selectTask } from '../../../store/selectors/tasks';

function selectRefusedValues(state, taskId) {
    if (selectRefusedCreation(state, taskId) === undefined) {
        return null;
    }
    const task = selectTask(state, taskId);
    return {
        ...pick(task, ['assetId', 'description', 'priority', 'dueDate', 'assigneeId']),
        isNewWorkOrder: task.isNewWorkOrder && selectIsManager(state),
        workOrderId: task.isNewWorkOrder ? null : task.workOrderId,
    };
}

/**
 * Returns the form's values for the route's parameters, or null if the refused task or the report
 * that they name is gone. A null `dueDate` means the day of saving, also in a restored draft.
 */
export function selectInitialValues(state, params) {
    const { assetId, workOrderId = null, problemReportId, refusedTaskId } = params;
    if (refusedTaskId) {
        return selectRefusedValues(state, refusedTaskId);
    }
    const isManager = selectIsManager(state);
    const defaultValues = {
        assetId: assetId ?? state.workOrders.get(workOrderId)?.assetId ?? null,
        isNewWorkOrder: isManager && workOrderId === null,
        workOrderId,
        description: '',
        priority: Priority.NORMAL,
        dueDate: null,
        assigneeId: isManager ? null : state.profile.id,
    };
    if (!problemReportId) {
        return defaultValues;
    }
    const report = selectReport(state, problemReportId);
    return report
        ? { ...defaultValues, ...pick(report, ['assetId', 'description', 'priority']) }
        : null;
}
