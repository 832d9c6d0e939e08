import { removeDraft } from '../store/changes/draftChanges';
import { LocalTable } from '../store/initialState';

/** Stores the input of unsaved forms, so that it survives the app being killed. */
export class DraftService {
    constructor({ store }) {
        this.store = store;
    }

    saveDraft(draftId, values) {
        return this.store.runTransaction((transaction) =>
            transaction.putRecord(LocalTable.DRAFTS, { id: draftId, values })
        );
    }

    removeDraft(draftId) {
        return this.store.runTransaction((transaction) => removeDraft(transaction, draftId));
    }
}
