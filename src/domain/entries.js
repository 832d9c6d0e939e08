import { sumBy } from 'es-toolkit';
import { EntryType, MEDIA_FORMAT_BY_ENTRY_TYPE } from '@shiftwrench/functions/shared/constants';

export function filterEntriesByType(entries, type) {
    return entries.filter((entry) => entry.type === type);
}

export function sumLoggedMinutes(entries) {
    return sumBy(filterEntriesByType(entries, EntryType.TIME_ENTRY), (entry) => entry.minutes);
}

/** Returns the figures that a receipt also has. `partCount` counts distinct parts. */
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
