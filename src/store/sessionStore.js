import { createStore } from 'zustand/vanilla';

export const SessionStatus = Object.freeze({
    LOADING: 'loading',
    /** The stored session could not be opened. `error` has the reason. */
    FAILED: 'failed',
    SIGNED_OUT: 'signedOut',
    SIGNED_IN: 'signedIn',
});

/** `userServices` is the signed-in user's store and services. */
export function createSessionStore() {
    return createStore(() => ({ status: SessionStatus.LOADING, userServices: null, error: null }));
}
