import { EntryType } from '@shiftwrench/functions/shared/constants';
import { FIELDS_SCHEMA_BY_ENTRY_TYPE } from '@shiftwrench/functions/shared/entrySchemas';
import { parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import { isAnswerCleared } from '../domain/checklist';
import { findLatestAnswer, getAnswerDraftId, parseAnswerText } from '../domain/checklistAnswer';
import { removeDraft } from '../store/changes/draftChanges';
import { createEntry, updateEntry } from '../store/changes/entryChanges';
import { prepareTaskForEntry } from '../store/changes/taskChanges';
import { selectCanEditEntry, selectEntries } from '../store/selectors/entries';
import { selectAnswerDrafts, selectCanEditAnswerDraft } from '../store/selectors/inspection';

const ANSWER_SCHEMA = FIELDS_SCHEMA_BY_ENTRY_TYPE[EntryType.CHECKLIST_ANSWER];

function writeAnswer(transaction, { taskId, step, value }) {
    const { state, now } = transaction;
    const entries = selectEntries(state, taskId);
    const latestAnswer = findLatestAnswer(step, entries);
    const isUnchanged = latestAnswer ? value === latestAnswer.value : isAnswerCleared({ value });
    if (isUnchanged) {
        return;
    }
    prepareTaskForEntry(transaction, taskId);
    const fields = parseInput(ANSWER_SCHEMA, {
        stepId: step.id,
        stepLabel: step.label,
        stepType: step.type,
        unit: step.unit,
        value,
        // The greatest `answeredAt` wins, and another device's clock may be ahead of this one.
        answeredAt: Math.max(now, (latestAnswer?.answeredAt ?? 0) + 1),
    });
    const editableEntries = entries.filter((entry) => selectCanEditEntry(state, entry));
    const ownAnswer = findLatestAnswer(step, editableEntries);
    if (ownAnswer === null) {
        createEntry(transaction, { type: EntryType.CHECKLIST_ANSWER, taskId, fields });
    } else {
        updateEntry(transaction, ownAnswer, { value: fields.value, answeredAt: fields.answeredAt });
    }
}

/** Records checklist answers. A typed answer is a draft until one of these methods saves it. */
export class ChecklistService {
    constructor({ store }) {
        this.store = store;
    }

    /** Updates the user's editable answer to `step`, or adds one. A repeated call writes nothing. */
    saveAnswer({ taskId, step, value }) {
        return this.store.runTransaction((transaction) => {
            writeAnswer(transaction, { taskId, step, value });
            removeDraft(transaction, getAnswerDraftId(taskId, step));
        });
    }

    /** A rejection has `details.stepId`. */
    async saveAnswerText({ taskId, step, text }) {
        try {
            await this.saveAnswer({ taskId, step, value: parseAnswerText(step, text) });
        } catch (error) {
            error.details = { ...error.details, stepId: step.id };
            throw error;
        }
    }

    /** Saves the text in the task's fields. Rejects like saveAnswerText if one is invalid. */
    async saveTaskDrafts(taskId) {
        for (const draft of await this.readDrafts()) {
            if (
                draft.values.taskId === taskId &&
                selectCanEditAnswerDraft(this.store.getState(), draft)
            ) {
                await this.saveAnswerText(draft.values);
            }
        }
    }

    /** Saves the drafts of all tasks. One that fails remains a draft, which its task displays. */
    async saveValidDrafts() {
        const drafts = await this.readDrafts();
        await Promise.allSettled(drafts.map((draft) => this.saveAnswerText(draft.values)));
    }

    /** Reads in a transaction, which waits for the write of the last keystroke. */
    readDrafts() {
        return this.store.runTransaction(({ state }) => selectAnswerDrafts(state));
    }
}
