import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { LedgerEntry } from './LedgerEntry';

const { QUEUED, ASSIGNED, COMPLETED, UPLOADED } = TaskStatus;

function getAssignmentKey({ id, assigneeId, assignmentVersion }) {
    return `${id}/${assigneeId}/${assignmentVersion}`;
}

/** The status changes that users saved, by assignment, since a new assignment resets the status. */
export class StatusLedger {
    constructor() {
        this.entriesByAssignmentKey = new Map();
        this.excludedIds = new Set();
    }

    /** `task` is the task as `device` showed it before the change, which claims a queued task. */
    addStatusChange(device, task, status) {
        if (status === task.status) {
            return;
        }
        const key = getAssignmentKey({
            id: task.id,
            assigneeId: device.getUserId(),
            assignmentVersion: task.assignmentVersion + (task.status === QUEUED ? 1 : 0),
        });
        const entry = this.getEntry(key);
        entry.addChange({ deviceName: device.name, fields: { status }, previousFields: task });
        this.entriesByAssignmentKey.set(key, entry);
    }

    /** Stops checking a task, or a work order's tasks, whose changes the app may rightly drop. */
    excludeRecord(id) {
        this.excludedIds.add(id);
    }

    isExcluded(task) {
        return this.excludedIds.has(task.id) || this.excludedIds.has(task.workOrderId);
    }

    /** Returns the correct statuses for the final assignment of `task`. */
    getExpectedStatuses(task) {
        if (task.assigneeId === null) {
            return [QUEUED];
        }
        const entry = this.getEntry(getAssignmentKey(task));
        const statuses = entry.getExpectedValues('status');
        // One device can upload a completed task before another's reopening arrives.
        const wasCompleted = entry.changes.some(({ fields }) => fields.status === COMPLETED);
        return wasCompleted ? [...statuses, UPLOADED] : statuses;
    }

    getEntry(assignmentKey) {
        return (
            this.entriesByAssignmentKey.get(assignmentKey) ?? new LedgerEntry({ status: ASSIGNED })
        );
    }
}
