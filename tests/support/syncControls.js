// Actions that the sync tests share.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { AppError } from '@shiftwrench/functions/shared/errors';
import { filterEntriesByType } from '../../src/domain/entries';

export function buildError(code) {
    return new AppError(code, `Injected ${code}`);
}

/** Logs `minutes` for today, and resolves to the entry's id. */
export function logTime(device, taskId, minutes) {
    return device.entryService.addManualTime({
        taskId,
        minutes,
        workDate: device.getState().today,
    });
}

/** Connects a device of createTestServices to a backend that has no changes and accepts writes. */
export function connectIdleBackend(device) {
    device.backend.getDocument.mockImplementation(async (_userId, collection, id) =>
        device.store.getSnapshot(collection, id)
    );
    device.backend.queryDocuments.mockResolvedValue([]);
    device.backend.commitWrites.mockResolvedValue();
    return device.goOnline();
}

export async function completeAndUpload(device, taskId) {
    await device.taskService.completeTask(taskId, { isConfirmedWithoutTime: true });
    await device.uploadService.uploadAll();
}

/** Resolves to `{ taskId, userId, minutes }` for each time entry that the site's CMMS holds. */
export async function getSubmittedLabor(site) {
    const entries = filterEntriesByType(
        await site.cmms.getSubmittedEntries(),
        EntryType.TIME_ENTRY
    );
    return entries.map(({ taskId, userId, minutes }) => ({ taskId, userId, minutes }));
}

/** Applies a change to `record` as a sync does. */
export function receiveChange(device, collection, record, changes) {
    const document = { ...record, ...changes, updatedAtMicros: record.updatedAtMicros + 1 };
    return device.catalogService.storePage(collection, [document], {});
}
