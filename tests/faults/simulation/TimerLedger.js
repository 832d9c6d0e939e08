import { EntryType } from '@shiftwrench/functions/shared/constants';
import { millisecondsInMinute } from 'date-fns/constants';

/** `start` is epoch milliseconds on a device and ISO 8601 in the CMMS. */
export function getTimerKey(start) {
    return `timer-${new Date(start).getTime()}`;
}

/** Measures each timer by when it was shown as running, and adds its expected entry to the ledger. */
export class TimerLedger {
    constructor(ledger) {
        this.ledger = ledger;
        /** Each is `{ taskId, startedAt, runningSince, elapsedMs }`. */
        this.measurementsBySession = new Map();
    }

    /** `timer` is what the timer bar shows, or null. A timer that disappears must leave an entry. */
    observeTimer({ deviceName, userId, timer, now }) {
        const sessionKey = `${deviceName}/${userId}`;
        const previous = this.measurementsBySession.get(sessionKey);
        const elapsedMs = previous ? previous.elapsedMs + now - (previous.runningSince ?? now) : 0;
        const isSameTimer = previous?.taskId === timer?.taskId;
        if (previous && !isSameTimer) {
            const minutes = Math.max(1, Math.ceil(elapsedMs / millisecondsInMinute));
            this.setMinutes(userId, previous, minutes);
        }
        const measurement = timer && {
            taskId: timer.taskId,
            startedAt: timer.startedAt,
            runningSince: timer.pausedAt === null ? now : null,
            elapsedMs: isSameTimer ? elapsedMs : 0,
        };
        this.measurementsBySession.set(sessionKey, measurement);
    }

    /** Also records the user's answer to a duration question. */
    setMinutes(authorId, { taskId, startedAt }, minutes) {
        const fields = { type: EntryType.TIME_ENTRY, authorId, taskId, minutes };
        this.ledger.addEntry(getTimerKey(startedAt), fields);
    }

    discardTimer(deviceName, { startedAt }) {
        const change = { deviceName, fields: { isDeleted: true }, previousFields: {} };
        this.ledger.entriesByKey.get(getTimerKey(startedAt)).addChange(change);
    }
}
