// Checks that refuse a request at once when the device already knows that the server would.
// A record that is not on the device is validated by the server, unless stated otherwise.
import { WorkOrderStatus } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { isReportOpen } from '../domain/problemReport';
import { getTaskConflictCode } from '../domain/task';
import { isTaskUnfinished } from '../domain/taskListMembership';
import { selectReport } from '../store/selectors/reports';
import { selectIsManager, selectIsOnline } from '../store/selectors/session';
import { selectTask } from '../store/selectors/tasks';
import { selectIsUserAssignable } from '../store/selectors/team';
import { selectHasOwnWorkOrderTask } from '../store/selectors/workOrders';

function buildFieldError(field, code, message) {
    return new AppError(code, message, { details: { field } });
}

export function assertManager(state) {
    if (!selectIsManager(state)) {
        const message = `User ${state.profile.id} does not have the manager role`;
        throw new AppError(ErrorCode.MANAGER_ROLE_REQUIRED, message);
    }
}

export function assertAssetExists(state, assetId) {
    if (state.assets.get(assetId)?.isDeleted) {
        throw buildFieldError('assetId', ErrorCode.ASSET_NOT_FOUND, `Asset ${assetId} is deleted`);
    }
}

/** An `assigneeId` of null is the queue. */
export function assertAssigneeAvailable(state, assigneeId) {
    if (assigneeId !== null && !selectIsUserAssignable(state, assigneeId)) {
        const message = `User ${assigneeId} is not active on site ${state.profile.siteId}`;
        throw buildFieldError('assigneeId', ErrorCode.ASSIGNEE_UNAVAILABLE, message);
    }
}

function assertCanAddTask(state, workOrderId) {
    const workOrder = state.workOrders.get(workOrderId);
    const buildError = (code, problem) =>
        buildFieldError('workOrderId', code, `Work order ${workOrderId} ${problem}`);
    if (workOrder?.isDeleted) {
        throw buildError(ErrorCode.WORK_ORDER_NOT_FOUND, 'is deleted');
    }
    if (workOrder?.status === WorkOrderStatus.CLOSED) {
        throw buildError(ErrorCode.WORK_ORDER_CLOSED, 'is closed');
    }
    if (!selectIsManager(state) && !selectHasOwnWorkOrderTask(state, workOrderId)) {
        throw buildError(ErrorCode.PERMISSION_DENIED, `has no task of user ${state.profile.id}`);
    }
    if (!selectIsOnline(state)) {
        throw buildError(ErrorCode.CONNECTION_REQUIRED, 'accepts a new task only online');
    }
}

/** The task must be on the device. */
export function assertTaskAssignable(state, taskId) {
    const task = selectTask(state, taskId);
    if (task === undefined || !isTaskUnfinished(task)) {
        const code =
            getTaskConflictCode(task, task?.assigneeId) ?? ErrorCode.TASK_ALREADY_COMPLETED;
        throw new AppError(code, `Task ${taskId} is finished, closed or deleted`);
    }
}

/** The report must be on the device. */
export function assertReportOpen(state, reportId) {
    const report = selectReport(state, reportId);
    if (report === undefined) {
        throw new AppError(ErrorCode.REPORT_NOT_FOUND, `Report ${reportId} does not exist`);
    }
    if (!isReportOpen(report)) {
        const message = `Report ${reportId} has status "${report.status}"`;
        throw new AppError(ErrorCode.REPORT_ALREADY_RESOLVED, message);
    }
}

export function assertCanCreateTask(state, request) {
    const { assetId, workOrderId, isNewWorkOrder, assigneeId, problemReportId } = request;
    const isForColleague = ![null, state.profile.id].includes(assigneeId);
    if (isNewWorkOrder || isForColleague || problemReportId !== null) {
        assertManager(state);
    }
    if (problemReportId !== null) {
        assertReportOpen(state, problemReportId);
    }
    assertAssetExists(state, assetId);
    if (!isNewWorkOrder) {
        assertCanAddTask(state, workOrderId);
    }
    assertAssigneeAvailable(state, assigneeId);
}
