import { EntryType } from '@shiftwrench/functions/shared/constants';
import { buildEntry, buildSnapshot, DEFAULT_ASSET, TEST_TIME } from './builders';

export function buildPartEntry(part, fields) {
    return buildEntry({
        type: EntryType.PART_USAGE,
        partId: part.id,
        partNumber: part.partNumber,
        unit: part.unit,
        quantity: 1,
        scanned: false,
        ...fields,
    });
}

export function buildHistoryItem(fields) {
    return buildSnapshot('history', {
        assetId: DEFAULT_ASSET.id,
        taskId: null,
        date: '2026-10-14',
        summary: 'Replaced the mechanical seal',
        laborMinutes: 60,
        parts: [],
        technicianName: 'Alex Novak',
        ...fields,
    });
}

/** By default, the whole history of DEFAULT_ASSET is on the device. */
export function buildAssetDownload(fields) {
    return { id: DEFAULT_ASSET.id, savedAt: TEST_TIME, olderHistoryCursor: null, ...fields };
}

/** Stores `parts` as a page of a download that has `totalCount` parts. */
export function storePartsPage(device, parts, totalCount) {
    const loadedCount = device.getState().parts.getAll().length + parts.length;
    const download = { loadedCount, totalCount, isComplete: loadedCount === totalCount };
    return device.catalogService.storePage('parts', parts, { download });
}
