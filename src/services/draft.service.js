import { difference } from 'es-toolkit';
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { splitCommentText } from '../domain/commentText';
import { removeDraft } from '../store/changes/draftChanges';
import { createComment } from '../store/changes/entryChanges';
import { LocalTable } from '../store/initialState';
import { selectIsDraftUnreachable } from '../store/selectors/drafts';
import { selectEntriesOfType } from '../store/selectors/entries';

/**
 * The record that a form needs in order to open. Only the first id that is set counts, in the order
 * below. A draft without any is kept until its form saves or discards it.
 *
 * @typedef {object} DraftScope
 * @property {string} [entryId] An entry that is neither submitted nor deleted.
 * @property {string} [taskId] A task that the user holds or can claim.
 * @property {string} [refusedTaskId] A task whose creation is still in the outbox.
 * @property {string} [problemReportId] An open problem report.
 * @property {string} [workOrderId] An open work order.
 * @property {string} [commentField] The key in `values` whose text becomes a comment on `taskId`
 *     when the form can no longer be opened.
 */

/** The task is usually lost or uploaded, so the comment appears under "Needs your attention". */
function recoverDraftText(transaction, { values, scope }) {
    const { state } = transaction;
    const entry = state.taskEntries.get(scope.entryId);
    // The entry may have been re-applied to another task since the draft was stored.
    const taskId = entry?.taskId ?? scope.taskId;
    if (!taskId || !scope.commentField || entry?.isDeleted) {
        return;
    }
    const savedTexts = selectEntriesOfType(state, taskId, EntryType.COMMENT).map(
        ({ text }) => text
    );
    for (const text of difference(splitCommentText(values[scope.commentField]), savedTexts)) {
        createComment(transaction, taskId, text);
    }
}

/** Stores the input of unsaved forms, so that it survives the app being killed. */
export class DraftService {
    constructor({ store }) {
        this.store = store;
        this.openForms = new Set();
    }

    /** @param {DraftScope} [scope] */
    saveDraft(draftId, values, scope = {}) {
        return this.store.runTransaction((transaction) =>
            transaction.putRecord(LocalTable.DRAFTS, { id: draftId, values, scope })
        );
    }

    removeDraft(draftId) {
        return this.store.runTransaction((transaction) => removeDraft(transaction, draftId));
    }

    /**
     * Excludes `draftId` from purgeDrafts until the returned function is called. An open form can
     * still be saved, and a recovered comment would then be a duplicate.
     */
    registerOpenForm(draftId) {
        const form = { draftId };
        this.openForms.add(form);
        return () => {
            this.openForms.delete(form);
        };
    }

    /** Removes the drafts whose form can no longer be opened, and keeps their text as comments. */
    purgeDrafts() {
        return this.store.runTransaction((transaction) => {
            const { state } = transaction;
            const openDraftIds = Array.from(this.openForms, (form) => form.draftId);
            for (const draft of state.drafts.getAll()) {
                if (!openDraftIds.includes(draft.id) && selectIsDraftUnreachable(state, draft)) {
                    recoverDraftText(transaction, draft);
                    removeDraft(transaction, draft.id);
                }
            }
        });
    }
}
