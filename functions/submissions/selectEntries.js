// Decides whether a submission may start, and which entries it carries.
import { sortBy } from 'es-toolkit';
import { isLiveOnSite } from '../database/documentState.js';
import {
    EntryType,
    MEDIA_FORMAT_BY_ENTRY_TYPE,
    SubmissionKind,
    TaskStatus,
} from '../shared/constants.js';
import { FIELDS_SCHEMA_BY_ENTRY_TYPE } from '../shared/entrySchemas.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { parseInput } from '../shared/fieldSchemas.js';
import {
    MAX_ENTRIES_PER_SUBMISSION,
    MAX_PHOTO_COUNT,
    MAX_SIGNATURE_COUNT,
} from '../shared/limits.js';
import { assertTaskOpen, assertTaskUnfinished } from '../tasks/taskChecks.js';
import { shouldLockTask } from './submissionDocument.js';
import { filterByType } from './submissionRecords.js';

function assertTaskLockable(task, { kind, userId, assignmentVersion }) {
    if (task.status === TaskStatus.UPLOADED) {
        throw new AppError(ErrorCode.TASK_ALREADY_UPLOADED, `Task ${task.id} is already uploaded`);
    }
    const isHandover = kind === SubmissionKind.HANDOVER;
    const isOutdated = isHandover && assignmentVersion !== task.assignmentVersion;
    if (task.assigneeId !== userId || isOutdated) {
        throw new AppError(
            ErrorCode.TASK_REASSIGNED,
            `The assignment of task ${task.id} to user ${userId} is not current`
        );
    }
    if (isHandover) {
        assertTaskUnfinished(task);
    } else if (task.status !== TaskStatus.COMPLETED) {
        throw new AppError(
            ErrorCode.TASK_NOT_COMPLETED,
            `Task ${task.id} has status "${task.status}", not "${TaskStatus.COMPLETED}"`
        );
    }
}

function isMediaUnsent(entry) {
    return entry.type in MEDIA_FORMAT_BY_ENTRY_TYPE && entry.remoteKey === null;
}

/** Returns the manifest's unsubmitted entries. The manifest of a completion must list them all. */
function matchManifest(request, unsubmittedEntries, entriesById) {
    const manifestIds = new Set(request.entryIds.filter((id) => !entriesById.get(id)?.isSubmitted));
    const entries = unsubmittedEntries.filter((entry) => manifestIds.has(entry.id));
    const isIncomplete =
        request.kind === SubmissionKind.COMPLETION && entries.length < unsubmittedEntries.length;
    if (entries.length < manifestIds.size || isIncomplete) {
        throw new AppError(
            ErrorCode.MANIFEST_MISMATCH,
            `Manifest of ${manifestIds.size} ids matches ${entries.length} of ` +
                `${unsubmittedEntries.length} unsubmitted entries on task ${request.taskId}`
        );
    }
    const unsentEntry = entries.find(isMediaUnsent);
    if (unsentEntry) {
        throw new AppError(ErrorCode.MEDIA_NOT_SENT, `Entry ${unsentEntry.id} has no remoteKey`);
    }
    return entries;
}

function assertEntryCount(entries, maximum, errorCode) {
    if (entries.length > maximum) {
        throw new AppError(errorCode, `Entry count ${entries.length} exceeds ${maximum}`, {
            details: { maximum },
        });
    }
}

/**
 * Returns the entries that `request` submits, oldest first, or throws the reason for its refusal.
 *
 * @param {Submission} request Its `entryIds` is the device's manifest.
 * @param {Task|null} task
 * @param {Map<string, TaskEntry>} entriesById The manifest's entries and the user's on the task.
 */
export function selectEntries(request, task, entriesById) {
    const { siteId, taskId, userId } = request;
    assertTaskOpen(task, taskId, siteId);
    if (shouldLockTask(request)) {
        assertTaskLockable(task, request);
    }

    const unsubmittedEntries = [...entriesById.values()]
        .filter((entry) => isLiveOnSite(entry, siteId) && entry.submissionId === null)
        .filter((entry) => entry.taskId === taskId && entry.authorId === userId);
    const entries =
        request.kind === SubmissionKind.HANDOVER
            ? unsubmittedEntries.filter((entry) => !isMediaUnsent(entry))
            : matchManifest(request, unsubmittedEntries, entriesById);

    assertEntryCount(entries, MAX_ENTRIES_PER_SUBMISSION, ErrorCode.LIMIT_EXCEEDED);
    // Only the task's assignee can still open it and delete the files over the limit.
    if (shouldLockTask(request)) {
        const photos = filterByType(entries, EntryType.PHOTO);
        const signatures = filterByType(entries, EntryType.SIGNATURE);
        assertEntryCount(photos, MAX_PHOTO_COUNT, ErrorCode.PHOTO_LIMIT_REACHED);
        assertEntryCount(signatures, MAX_SIGNATURE_COUNT, ErrorCode.SIGNATURE_LIMIT_REACHED);
    }
    entries.forEach((entry) => parseInput(FIELDS_SCHEMA_BY_ENTRY_TYPE[entry.type], entry));
    return sortBy(entries, ['createdAt', 'id']);
}
