import { WorkOrderStatus } from '@shiftwrench/functions/shared/constants';

/** `workOrder` may be undefined. */
export function isWorkOrderOpen(workOrder) {
    return workOrder?.status === WorkOrderStatus.OPEN && !workOrder.isDeleted;
}
