import { LocalTable } from '../initialState';

/** A form's draft goes in the transaction that saves the form, so a crash cannot leave both. */
export function removeDraft(transaction, draftId) {
    if (transaction.state.drafts.get(draftId) !== undefined) {
        transaction.removeRecord(LocalTable.DRAFTS, draftId);
    }
}
