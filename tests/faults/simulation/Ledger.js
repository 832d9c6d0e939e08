import { TimeSource } from '@shiftwrench/functions/shared/constants';
import { LedgerEntry } from './LedgerEntry';
import { StatusLedger } from './StatusLedger';
import { getTimerKey, TimerLedger } from './TimerLedger';

/** No user sees the id of a timer's entry, so the timer's start identifies it. */
export function getEntryKey(entry) {
    return entry.source === TimeSource.TIMER ? getTimerKey(entry.start) : entry.id;
}

/** What users were told was saved. It is filled from their input, never from storage or a server. */
export class Ledger {
    constructor() {
        this.entriesByKey = new Map();
        /** `{ description, isDiscarded }` of each task that a user created. */
        this.tasksById = new Map();
        /** `{ authorId, description, dismissalReason }` */
        this.reportsById = new Map();
        /** For each record that has left a device, the users whose token its requests carried. */
        this.senderIdsByRecordId = new Map();
        this.statuses = new StatusLedger();
        this.timers = new TimerLedger(this);
    }

    /** `fields` has type, taskId, authorId and the values that the user entered. */
    addEntry(key, fields, fileBase64 = null) {
        this.entriesByKey.set(key, new LedgerEntry(fields, fileBase64));
    }

    /** `entry` is the entry as the device showed it before the change. */
    addEntryChange(deviceName, entry, fields) {
        this.getEntry(entry).addChange({ deviceName, fields, previousFields: entry });
    }

    getEntry(entry) {
        return this.entriesByKey.get(getEntryKey(entry));
    }

    addTransmission(recordId, userId) {
        const senderIds = this.senderIdsByRecordId.get(recordId) ?? new Set();
        this.senderIdsByRecordId.set(recordId, senderIds.add(userId));
    }
}
