import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/**
 * @typedef {object} ActiveTimer
 * @property {string} taskId
 * @property {number} startedAt
 * @property {string} workDate The day of `startedAt`.
 * @property {number} resumedAt The start of the latest running interval.
 * @property {number|null} pausedAt Null while the timer runs.
 * @property {number} accumulatedMs The sum of the finished intervals.
 * @property {boolean} hasNegativeInterval The clock was set back during a finished interval.
 */

export const MAX_PLAUSIBLE_DURATION_MS = 12 * millisecondsInHour;

function getRunningIntervalMs(timer, now) {
    return timer.pausedAt === null ? now - timer.resumedAt : 0;
}

/** `timer` may be null. */
export function isTimerRunning(timer) {
    return timer?.pausedAt === null;
}

export function buildRunningTimer({ taskId, workDate, now }) {
    return {
        taskId,
        startedAt: now,
        workDate,
        resumedAt: now,
        pausedAt: null,
        accumulatedMs: 0,
        hasNegativeInterval: false,
    };
}

export function getElapsedMs(timer, now) {
    return timer.accumulatedMs + Math.max(0, getRunningIntervalMs(timer, now));
}

/** Returns the minutes that stopping the timer at `now` would log. */
export function getElapsedMinutes(timer, now) {
    return Math.max(1, Math.ceil(getElapsedMs(timer, now) / millisecondsInMinute));
}

/** Returns the whole minutes that the timer displays, or 0 for a null `timer`. */
export function getDisplayedMinutes(timer, now) {
    return timer === null ? 0 : Math.floor(getElapsedMs(timer, now) / millisecondsInMinute);
}

export function buildPausedTimer(timer, now) {
    return {
        ...timer,
        pausedAt: timer.pausedAt ?? now,
        accumulatedMs: getElapsedMs(timer, now),
        hasNegativeInterval: timer.hasNegativeInterval || getRunningIntervalMs(timer, now) < 0,
    };
}

export function buildResumedTimer(timer, now) {
    if (isTimerRunning(timer)) {
        return timer;
    }
    // If the clock was set back during the pause, this keeps the entry's start before its end.
    const startedAt = Math.min(timer.startedAt, now - timer.accumulatedMs);
    return { ...timer, startedAt, resumedAt: now, pausedAt: null };
}

/** False over the maximum or after the clock was set back. The user then enters the duration. */
export function isDurationPlausible(timer, now) {
    const { hasNegativeInterval, accumulatedMs } = buildPausedTimer(timer, now);
    return !hasNegativeInterval && accumulatedMs <= MAX_PLAUSIBLE_DURATION_MS;
}
