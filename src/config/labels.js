// The user's wording, tone and icon for each enumerated value.
import {
    EntryType,
    HoldReason,
    Priority,
    Role,
    TaskStatus,
} from '@shiftwrench/functions/shared/constants';

export const STATUS_DISPLAY = Object.freeze({
    [TaskStatus.QUEUED]: { label: 'Queued', tone: 'neutral' },
    [TaskStatus.ASSIGNED]: { label: 'Assigned', tone: 'info' },
    [TaskStatus.IN_PROGRESS]: { label: 'In progress', tone: 'accent' },
    [TaskStatus.ON_HOLD]: { label: 'On hold', tone: 'warning' },
    [TaskStatus.COMPLETED]: { label: 'Completed', tone: 'success' },
    [TaskStatus.UPLOADED]: { label: 'Uploaded', tone: 'success' },
});

export const PRIORITY_DISPLAY = Object.freeze({
    [Priority.URGENT]: { label: 'Urgent', tone: 'danger', icon: 'chevron-double-up' },
    [Priority.HIGH]: { label: 'High', tone: 'warning', icon: 'chevron-up' },
    [Priority.NORMAL]: { label: 'Normal', tone: 'neutral' },
    [Priority.LOW]: { label: 'Low', tone: 'neutral', icon: 'chevron-down' },
});

export const PRIORITY_OPTIONS = Object.entries(PRIORITY_DISPLAY).map(([value, { label }]) => ({
    value,
    label,
}));

export const HOLD_REASON_LABELS = Object.freeze({
    [HoldReason.WAITING_FOR_PARTS]: 'Waiting for parts',
    [HoldReason.MACHINE_IN_USE]: 'Machine in use',
    [HoldReason.CALLED_AWAY]: 'Called away',
    [HoldReason.NEED_HELP]: 'Need help',
    [HoldReason.END_OF_SHIFT]: 'End of shift',
});

export const ROLE_LABELS = Object.freeze({
    [Role.TECHNICIAN]: 'Technician',
    [Role.MANAGER]: 'Manager',
});

export const ENTRY_ICONS = Object.freeze({
    [EntryType.TIME_ENTRY]: 'timer-outline',
    [EntryType.PART_USAGE]: 'nut',
    [EntryType.PHOTO]: 'camera-outline',
    [EntryType.COMMENT]: 'comment-text-outline',
    [EntryType.SIGNATURE]: 'draw-pen',
    [EntryType.CHECKLIST_ANSWER]: 'format-list-checks',
    [EntryType.METER_READING]: 'gauge',
    [EntryType.REPORT_PHOTO]: 'camera-outline',
});

/** `workOrder` is undefined until the CMMS has numbered it and the device has downloaded it. */
export function getWorkOrderLabel(task, workOrder) {
    return workOrder?.number ?? (task?.isNewWorkOrder ? 'New work order' : 'Work order');
}
