import { WorkOrderStatus } from '../shared/constants.js';

/** Another site's document counts as missing, so that no reply reveals that it exists. */
export function isLiveOnSite(document, siteId) {
    return document !== null && document.siteId === siteId && !document.isDeleted;
}

export function isUserActiveOnSite(user, siteId) {
    return isLiveOnSite(user, siteId) && user.isActive;
}

export function isWorkOrderClosed(workOrder) {
    return workOrder.isDeleted || workOrder.status === WorkOrderStatus.CLOSED;
}
