import { millisecondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';
import {
    EntryType,
    MEDIA_FORMAT_BY_ENTRY_TYPE,
    TimeSource,
} from '@shiftwrench/functions/shared/constants';

export function filterEntriesByType(entries, type) {
    return entries.filter((entry) => entry.type === type);
}

export function sumLoggedMinutes(entries) {
    return sumBy(filterEntriesByType(entries, EntryType.TIME_ENTRY), (entry) => entry.minutes);
}

export function buildManualTimeFields({ minutes, workDate }) {
    return { start: null, end: null, minutes, source: TimeSource.MANUAL, workDate };
}

/** A timed entry keeps its `start` unless `workDate` changes, and its `end` follows `minutes`. */
export function buildEditedTimeFields(entry, { minutes, workDate }) {
    if (entry.start === null || workDate !== entry.workDate) {
        return buildManualTimeFields({ minutes, workDate });
    }
    const end =
        minutes === entry.minutes ? entry.end : entry.start + minutes * millisecondsInMinute;
    return { minutes, end };
}

/** Returns the totals that a receipt also has. `partCount` counts distinct parts. */
export function summarizeEntries(entries) {
    const partUsages = filterEntriesByType(entries, EntryType.PART_USAGE);
    return {
        laborMinutes: sumLoggedMinutes(entries),
        partCount: new Set(partUsages.map((usage) => usage.partId)).size,
        photoCount: filterEntriesByType(entries, EntryType.PHOTO).length,
        signatureCount: filterEntriesByType(entries, EntryType.SIGNATURE).length,
    };
}

export function isMediaEntry(entry) {
    return entry.type in MEDIA_FORMAT_BY_ENTRY_TYPE;
}

/** A signature attests to the task on which it was collected. */
export function canMoveEntry(entry) {
    return entry.type !== EntryType.SIGNATURE;
}
