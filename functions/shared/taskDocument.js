import { TaskStatus } from './constants.js';

/**
 * @typedef {object} ChecklistStep
 * @property {string} id
 * @property {string} type A StepType.
 * @property {string} label
 * @property {boolean} isRequired
 * @property {string} unit Empty unless `type` is `number`.
 * @property {number|null} minValue
 * @property {number|null} maxValue
 */

/**
 * @typedef {object} Task
 * @property {string} id
 * @property {string} workOrderId
 * @property {string} assetId
 * @property {string} description Its first line is the title.
 * @property {string} priority A Priority.
 * @property {string} dueDate `yyyy-MM-dd`.
 * @property {number|null} estimatedMinutes
 * @property {ChecklistStep[]} checklist
 * @property {string} createdBy
 * @property {string|null} problemReportId The report that a manager converted into this task.
 * @property {string} status A TaskStatus.
 * @property {string|null} assigneeId
 * @property {number} assignmentVersion Increases with each change of assignee.
 * @property {string|null} claimedDate The day on which the assignee took it from the queue.
 * @property {boolean} pinned
 * @property {number} pinOrder
 * @property {string|null} holdReason A HoldReason. It outlasts a handover until work resumes.
 * @property {string} holdNote
 * @property {string|null} releasedBy The user who handed the task over with the hold fields.
 * @property {number|null} completedAt
 * @property {number|null} uploadedAt
 * @property {string|null} submissionId The submission that locks the task.
 * @property {boolean} isWorkOrderClosed
 * @property {boolean} isDeleted
 * @property {Object<string, number>} sequenceNumberByDeviceId
 */

/** Returns the fields that every change of assignee writes. */
export function buildAssignmentFields(assigneeId, previousAssignmentVersion) {
    return {
        assigneeId,
        status: assigneeId === null ? TaskStatus.QUEUED : TaskStatus.ASSIGNED,
        assignmentVersion: previousAssignmentVersion + 1,
        claimedDate: null,
        pinned: false,
        pinOrder: 0,
        completedAt: null,
    };
}

/** Returns the fields that a manager's or the CMMS's change of assignee writes. */
export function buildReassignmentFields(task, assigneeId) {
    return {
        ...buildAssignmentFields(assigneeId, task.assignmentVersion),
        // The hold fields of a held task come from its assignee, not from a handover.
        releasedBy: task.status === TaskStatus.ON_HOLD ? null : task.releasedBy,
    };
}

/** Returns the fields that a handover by the task's assignee writes. */
export function buildHandoverFields(task, { holdReason, holdNote }) {
    const note = holdNote || holdReason;
    // Starting work clears the hold fields, so those of an assigned task are a predecessor's.
    const isNoteInherited =
        task.status === TaskStatus.ASSIGNED &&
        note !== null &&
        note === (task.holdNote || task.holdReason);
    return {
        ...buildAssignmentFields(null, task.assignmentVersion),
        holdReason,
        holdNote,
        releasedBy: isNoteInherited ? task.releasedBy : task.assigneeId,
    };
}

/** Returns every field of a new task: `fields` over the defaults. Its assignmentVersion is 1. */
export function buildNewTaskFields(fields) {
    return {
        ...buildAssignmentFields(fields.assigneeId, 0),
        estimatedMinutes: null,
        checklist: [],
        problemReportId: null,
        holdReason: null,
        holdNote: '',
        releasedBy: null,
        uploadedAt: null,
        submissionId: null,
        isWorkOrderClosed: false,
        isDeleted: false,
        sequenceNumberByDeviceId: {},
        ...fields,
    };
}

export function getTaskTitle(task) {
    return task.description.split('\n', 1)[0].trim();
}
