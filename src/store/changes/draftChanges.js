import { splitCommentText } from '../../domain/commentText';
import { LocalTable } from '../initialState';
import { getCommentDraftId, selectCommentDraftText } from '../selectors/drafts';
import { createComment } from './entryChanges';

/** Call it in the transaction that saves the form, so that a crash cannot leave both. */
export function removeDraft(transaction, draftId) {
    if (transaction.state.drafts.get(draftId) !== undefined) {
        transaction.removeRecord(LocalTable.DRAFTS, draftId);
    }
}

/** Turns the draft of a new comment into a comment, or into several if it exceeds the limit. */
export function saveCommentDraft(transaction, taskId) {
    for (const text of splitCommentText(selectCommentDraftText(transaction.state, taskId))) {
        createComment(transaction, taskId, text);
    }
    removeDraft(transaction, getCommentDraftId(taskId));
}
