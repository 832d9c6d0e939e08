import { assertManager } from '../auth/authorizeCaller.js';
import { findDocuments, readDocument } from '../database/documents.js';
import { isLiveOnSite, isWorkOrderClosed } from '../database/documentState.js';
import { assertReportOpen } from '../reports/reportChecks.js';
import { Collection, Role } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { assertAssigneeAvailable } from './taskChecks.js';

/** A technician may only add to the work order of a task they hold, for themselves or the queue. */
async function assertPermitted(input, caller) {
    const { workOrderId, isNewWorkOrder, assigneeId, problemReportId } = input;
    if (isNewWorkOrder || problemReportId !== null || ![null, caller.id].includes(assigneeId)) {
        assertManager(caller);
    }
    if (caller.role === Role.MANAGER) {
        return;
    }
    const filters = { workOrderId, assigneeId: caller.id, isDeleted: false };
    const heldTasks = await findDocuments(Collection.TASKS, filters, { limit: 1 });
    if (heldTasks.length === 0) {
        throw new AppError(
            ErrorCode.PERMISSION_DENIED,
            `User ${caller.id} holds no task of work order ${workOrderId}`
        );
    }
}

function assertWorkOrderOpen(workOrder, workOrderId, siteId) {
    if (!isLiveOnSite(workOrder, siteId)) {
        throw new AppError(
            ErrorCode.WORK_ORDER_NOT_FOUND,
            `Work order ${workOrderId} is not on site ${siteId}`
        );
    }
    if (isWorkOrderClosed(workOrder)) {
        throw new AppError(ErrorCode.WORK_ORDER_CLOSED, `Work order ${workOrderId} is closed`);
    }
}

/**
 * Throws the reason for refusing `input`, or returns `{ isNewWorkOrder }`, which is false once an
 * earlier task has created the work order.
 */
export async function validateTaskCreation(transaction, input, caller) {
    const { assetId, workOrderId, assigneeId, problemReportId } = input;
    const { siteId } = caller;
    await assertPermitted(input, caller);

    if (problemReportId !== null) {
        const report = await readDocument(Collection.PROBLEM_REPORTS, problemReportId, transaction);
        assertReportOpen(report, problemReportId, siteId);
    }
    if (!isLiveOnSite(await readDocument(Collection.ASSETS, assetId, transaction), siteId)) {
        throw new AppError(ErrorCode.ASSET_NOT_FOUND, `Asset ${assetId} is not on site ${siteId}`);
    }
    if (assigneeId !== null) {
        const assignee = await readDocument(Collection.USERS, assigneeId, transaction);
        assertAssigneeAvailable(assignee, assigneeId, siteId);
    }
    const workOrder = await readDocument(Collection.WORK_ORDERS, workOrderId, transaction);
    const isNewWorkOrder = input.isNewWorkOrder && workOrder === null;
    if (!isNewWorkOrder) {
        assertWorkOrderOpen(workOrder, workOrderId, siteId);
    }
    return { isNewWorkOrder };
}
