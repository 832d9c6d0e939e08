/** A clock that was set back to before `startTime` counts as elapsed, so that nothing stalls. */
export function hasDelayElapsed(startTime, delayMs, now) {
    return now < startTime || now - startTime >= delayMs;
}
