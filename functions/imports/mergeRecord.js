import { isEqual, omit, pickBy } from 'es-toolkit';
import { Collection } from '../shared/constants.js';
import { buildNewTaskFields } from '../shared/taskDocument.js';
import { mergeImportedAssignee } from './importedAssignment.js';

function mergeTaskFields(task, fields) {
    if (task !== null) {
        return {
            ...omit(fields, ['assigneeId', 'createdBy']),
            ...mergeImportedAssignee(task, fields.assigneeId),
        };
    }
    const newTask = buildNewTaskFields(fields);
    return {
        ...newTask,
        importedAssigneeId: newTask.assigneeId,
        importedAssignmentVersion: newTask.assignmentVersion,
        hasPendingAssignment: false,
        lastSubmissionId: null,
    };
}

/** Stock has its own version, because a submission's receipt updates it without the other fields. */
function mergePartFields(part, fields, version) {
    const hasNewerStock = part !== null && part.stockVersion > version;
    return hasNewerStock ? omit(fields, ['qtyOnHand']) : { ...fields, stockVersion: version };
}

function mergeFields(collection, document, fields, version) {
    switch (collection) {
        case Collection.TASKS:
            return mergeTaskFields(document, fields);
        case Collection.PARTS:
            return mergePartFields(document, fields, version);
        case Collection.USERS:
            return { ...fields, isActive: fields.isActive && !fields.isDeleted };
        default:
            return fields;
    }
}

/** Returns the fields that `record` changes in the stored `document`, which is null when new. */
export function mergeRecord(collection, document, record) {
    const { version } = record;
    if (document !== null && version < document.importVersion) {
        return {};
    }
    const fields = mergeFields(collection, document, omit(record, ['id', 'version']), version);
    return pickBy(
        { ...fields, importVersion: version },
        (value, field) => !isEqual(value, document?.[field])
    );
}

/** Returns false when `changes` holds only version numbers, which devices need not download. */
export function hasContentChanges(changes) {
    return Object.keys(omit(changes, ['importVersion', 'stockVersion'])).length > 0;
}
