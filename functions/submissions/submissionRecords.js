// What a submission becomes: the CMMS request, the receipt, asset history and the task's new state.
import { mapValues, pick, sumBy, uniq, uniqBy } from 'es-toolkit';
import { buildRemoteKey } from '../media/remoteKey.js';
import { EntryType, SubmissionKind, TaskStatus } from '../shared/constants.js';
import { FIELDS_SCHEMA_BY_ENTRY_TYPE } from '../shared/entrySchemas.js';
import { MAX_NOTE_LENGTH } from '../shared/limits.js';
import { buildHandoverFields, getTaskTitle } from '../shared/taskDocument.js';
import { truncateText } from '../truncateText.js';

const INSTANT_FIELDS = ['createdAt', 'start', 'end', 'takenAt', 'signedAt', 'answeredAt', 'readAt'];
const CMMS_FIELDS = ['siteId', 'taskId', 'userId', 'kind', 'date', 'holdReason', 'holdNote'];

export function filterByType(entries, type) {
    return entries.filter((entry) => entry.type === type);
}

function sumLaborMinutes(entries) {
    return sumBy(filterByType(entries, EntryType.TIME_ENTRY), (entry) => entry.minutes);
}

function buildCmmsEntry(entry) {
    const fields = {
        ...pick(entry, ['id', 'type', 'createdAt']),
        ...FIELDS_SCHEMA_BY_ENTRY_TYPE[entry.type].parse(entry),
        ...(entry.remoteKey && { remoteKey: buildRemoteKey(entry) }),
    };
    return mapValues(fields, (value, field) =>
        INSTANT_FIELDS.includes(field) && value !== null ? new Date(value).toJSON() : value
    );
}

export function buildCmmsSubmission(submission, entries) {
    return { ...pick(submission, CMMS_FIELDS), entries: entries.map(buildCmmsEntry) };
}

export function buildReceipt(submission, entries, { receiptNumber, acceptedAt }) {
    const partUsages = filterByType(entries, EntryType.PART_USAGE);
    return {
        submissionId: submission.id,
        kind: submission.kind,
        receiptNumber,
        acceptedAt,
        entryIds: submission.entryIds,
        laborMinutes: sumLaborMinutes(entries),
        partCount: uniqBy(partUsages, (entry) => entry.partId).length,
        photoCount: filterByType(entries, EntryType.PHOTO).length,
    };
}

/** Returns the asset history item, or null for a submission that records no work. */
export function buildHistoryItem(submission, entries, task) {
    if (entries.length === 0 && submission.kind !== SubmissionKind.COMPLETION) {
        return null;
    }
    return {
        ...pick(submission, ['siteId', 'taskId', 'date', 'technicianName']),
        assetId: task.assetId,
        summary: truncateText(getTaskTitle(task), MAX_NOTE_LENGTH),
        laborMinutes: sumLaborMinutes(entries),
        parts: uniq(filterByType(entries, EntryType.PART_USAGE).map((entry) => entry.partNumber)),
    };
}

/** Returns the task fields that an accepted completion or handover changes. */
export function buildAcceptedTaskFields(submission, task, acceptedAt) {
    const lastSubmissionId = submission.id;
    if (submission.kind === SubmissionKind.COMPLETION) {
        return { status: TaskStatus.UPLOADED, uploadedAt: acceptedAt, lastSubmissionId };
    }
    return { ...buildHandoverFields(task, submission), lastSubmissionId };
}
