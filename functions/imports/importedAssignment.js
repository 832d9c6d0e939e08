// Both the CMMS and the app assign tasks. Three server-only task fields track the CMMS's side:
// - importedAssigneeId: the assignee in the CMMS's latest record.
// - importedAssignmentVersion: the task's assignmentVersion when that assignee took effect.
// - hasPendingAssignment: true until that assignee has taken effect or has been superseded.
import { TaskStatus } from '../shared/constants.js';
import { buildReassignmentFields } from '../shared/taskDocument.js';

/** Returns the fields that put the CMMS's pending change of assignee into effect. */
export function resolvePendingAssignment(task) {
    if (!task.hasPendingAssignment) {
        return {};
    }
    const { importedAssigneeId, importedAssignmentVersion, assignmentVersion } = task;
    // Clearing the assignee revokes only the CMMS's own assignment, never a later one.
    const isSuperseded =
        importedAssigneeId === null && importedAssignmentVersion !== assignmentVersion;
    if (isSuperseded || task.status === TaskStatus.UPLOADED) {
        return { hasPendingAssignment: false };
    }
    if (importedAssigneeId === task.assigneeId) {
        return { hasPendingAssignment: false, importedAssignmentVersion: assignmentVersion };
    }
    const assignmentFields = buildReassignmentFields(task, importedAssigneeId);
    return {
        ...assignmentFields,
        hasPendingAssignment: false,
        importedAssignmentVersion: assignmentFields.assignmentVersion,
    };
}

/**
 * Returns the fields that an imported `assigneeId` changes. A completed or locked task keeps its
 * assignee until the CMMS has answered its submission.
 */
export function mergeImportedAssignee(task, assigneeId) {
    const fields = {
        importedAssigneeId: assigneeId,
        hasPendingAssignment: task.hasPendingAssignment || assigneeId !== task.importedAssigneeId,
    };
    if (task.submissionId !== null || task.status === TaskStatus.COMPLETED) {
        return fields;
    }
    return { ...fields, ...resolvePendingAssignment({ ...task, ...fields }) };
}
