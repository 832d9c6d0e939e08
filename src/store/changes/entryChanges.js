// Changes to an entry that several services make inside their transactions.
import { v4 as generateUuid } from 'uuid';
import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { FIELDS_SCHEMA_BY_ENTRY_TYPE } from '@shiftwrench/functions/shared/entrySchemas';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import { isMediaEntry } from '../../domain/entries';
import { isMediaItem, Operation, Transport } from '../../domain/outbox';
import { LocalTable } from '../initialState';
import { selectCanEditEntry } from '../selectors/entries';

function enqueueEntryItem(transaction, entry, itemFields) {
    transaction.enqueueItem({
        entity: Collection.TASK_ENTRIES,
        entityId: entry.id,
        taskId: entry.taskId,
        reportId: entry.reportId,
        ...itemFields,
    });
}

export function getEditableEntry(state, entryId) {
    const entry = state.taskEntries.get(entryId);
    if (entry === undefined || entry.isDeleted) {
        throw new AppError(ErrorCode.ENTRY_NOT_FOUND, `Entry ${entryId} does not exist`);
    }
    if (entry.authorId !== state.profile.id) {
        throw new AppError(ErrorCode.PERMISSION_DENIED, `Entry ${entryId} has another author`);
    }
    if (!selectCanEditEntry(state, entry)) {
        const code = entry.isSubmitted ? ErrorCode.ENTRY_ALREADY_SUBMITTED : ErrorCode.TASK_LOCKED;
        throw new AppError(code, `Entry ${entryId} belongs to a submission`);
    }
    return entry;
}

/** Validates `fields` and returns the entry's id. A photo or signature also queues its file. */
export function createEntry(transaction, { id = generateUuid(), type, taskId, fields }) {
    const payload = {
        ...parseInput(FIELDS_SCHEMA_BY_ENTRY_TYPE[type], fields),
        type,
        taskId,
        authorId: transaction.state.profile.id,
        createdAt: transaction.now,
        isDeleted: false,
        submissionId: null,
        isSubmitted: false,
        // Any other entry has a task, which identifies its site.
        ...(type === EntryType.REPORT_PHOTO && { siteId: transaction.state.profile.siteId }),
    };
    const entry = { ...payload, id };
    enqueueEntryItem(transaction, entry, { op: Operation.CREATE, payload });
    if (isMediaEntry(payload)) {
        const fileItemFields = { op: Operation.CREATE, transport: Transport.MEDIA };
        enqueueEntryItem(transaction, entry, fileItemFields);
    }
    return id;
}

export function createComment(transaction, taskId, text) {
    createEntry(transaction, { type: EntryType.COMMENT, taskId, fields: { text } });
}

export function updateEntry(transaction, entry, payload) {
    enqueueEntryItem(transaction, entry, { op: Operation.UPDATE, payload });
}

/** The entry's unsent items move too, so that an upload of the new task waits for them. */
export function moveEntry(transaction, entry, taskId) {
    for (const item of transaction.state.outbox.getGroup('entityId', entry.id)) {
        transaction.putRecord(LocalTable.OUTBOX, { ...item, taskId });
    }
    updateEntry(transaction, { id: entry.id, taskId }, { taskId });
}

export function removeRemoteFile(transaction, entry, remoteKey) {
    enqueueEntryItem(transaction, entry, {
        op: Operation.DELETE,
        transport: Transport.MEDIA,
        payload: { remoteKey },
    });
}

export function deleteEntry(transaction, entry) {
    enqueueEntryItem(transaction, entry, { op: Operation.DELETE, payload: { isDeleted: true } });
    if (entry.remoteKey) {
        removeRemoteFile(transaction, entry, entry.remoteKey);
    }
    // A failed transfer may have stored the file. It is repeated to learn the key to remove.
    const fileItem = transaction.state.outbox.getGroup('entityId', entry.id).find(isMediaItem);
    if (fileItem !== undefined && (fileItem.attempts === 0 || fileItem.isRefused)) {
        transaction.removeRecord(LocalTable.OUTBOX, fileItem.id);
    }
}
