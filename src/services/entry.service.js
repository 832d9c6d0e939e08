import { pickBy } from 'es-toolkit';
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { FIELDS_SCHEMA_BY_ENTRY_TYPE } from '@shiftwrench/functions/shared/entrySchemas';
import { parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import { buildEditedTimeFields, buildManualTimeFields } from '../domain/entries';
import { assertDailyMinutes, assertEntryCapacity } from '../domain/entryLimits';
import { removeDraft } from '../store/changes/draftChanges';
import {
    createEntry,
    deleteEntry,
    getEditableEntry,
    updateEntry,
} from '../store/changes/entryChanges';
import { prepareTaskForEntry } from '../store/changes/taskChanges';
import { selectUnsortedEntries } from '../store/selectors/entries';

/** Adds, edits and deletes the user's entries of every type. */
export class EntryService {
    constructor({ store }) {
        this.store = store;
    }

    /**
     * Resolves to the entry's id. A queued task is claimed first. If the user lost the task while
     * the form was open, the entry is still saved, and appears under "Needs your attention".
     */
    addEntry({ id, type, taskId, fields, draftId }) {
        return this.store.runTransaction((transaction) => {
            const { state } = transaction;
            prepareTaskForEntry(transaction, taskId);
            const entryId = createEntry(transaction, { id, type, taskId, fields });
            const otherEntries = selectUnsortedEntries(state, taskId ?? fields.reportId);
            assertEntryCapacity(otherEntries, type);
            if (type === EntryType.TIME_ENTRY) {
                assertDailyMinutes(otherEntries, fields);
            }
            removeDraft(transaction, draftId);
            return entryId;
        });
    }

    addManualTime({ taskId, minutes, workDate, draftId }) {
        const fields = buildManualTimeFields({ minutes, workDate });
        return this.addEntry({ type: EntryType.TIME_ENTRY, taskId, fields, draftId });
    }

    async updateTimeEntry({ entryId, minutes, workDate, draftId }) {
        const entry = getEditableEntry(this.store.getState(), entryId);
        const fields = buildEditedTimeFields(entry, { minutes, workDate });
        await this.updateEntry({ entryId, fields, draftId });
    }

    /** Sends only the `fields` that differ, so that edits from two devices merge by field. */
    updateEntry({ entryId, fields, draftId }) {
        return this.store.runTransaction((transaction) => {
            const entry = getEditableEntry(transaction.state, entryId);
            const schema = FIELDS_SCHEMA_BY_ENTRY_TYPE[entry.type];
            const nextFields = parseInput(schema, { ...entry, ...fields });
            const changedFields = pickBy(nextFields, (value, name) => value !== entry[name]);
            removeDraft(transaction, draftId);
            if (Object.keys(changedFields).length === 0) {
                return;
            }
            // Timers can exceed the daily limit, and shortening such an entry must stay possible.
            if (changedFields.minutes > entry.minutes || 'workDate' in changedFields) {
                const entries = selectUnsortedEntries(transaction.state, entry.taskId);
                assertDailyMinutes(
                    entries.filter(({ id }) => id !== entryId),
                    nextFields
                );
            }
            updateEntry(transaction, entry, changedFields);
        });
    }

    deleteEntry({ entryId, draftId }) {
        return this.store.runTransaction((transaction) => {
            deleteEntry(transaction, getEditableEntry(transaction.state, entryId));
            removeDraft(transaction, draftId);
        });
    }
}
