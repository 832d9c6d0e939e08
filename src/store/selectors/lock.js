const MAX_UNLOCK_ATTEMPT_COUNT = 3;

export function selectIsLocked(state) {
    return state.lock.isLocked;
}

/** True while the lock screen or the app switcher's cover is over the content. */
export function selectIsContentHidden(state) {
    return state.lock.isLocked || state.lock.isCovered;
}

export function selectIsSignOutOffered(state) {
    return state.lock.failedAttemptCount >= MAX_UNLOCK_ATTEMPT_COUNT;
}
