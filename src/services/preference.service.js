/** Stores the user's preferences on this device. They persist after sign-out. */
export class PreferenceService {
    constructor({ store }) {
        this.store = store;
    }

    updatePreferences(changes) {
        return this.store.runTransaction((transaction) =>
            transaction.setValue('preferences', { ...transaction.state.preferences, ...changes })
        );
    }
}
