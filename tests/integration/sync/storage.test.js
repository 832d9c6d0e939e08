import { chunk } from 'es-toolkit';
import { Collection, Priority } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { buildPart } from '../../support/builders';
import { getTask } from '../../support/createTaskDevice';
import { createTestServices } from '../../support/createTestServices';
import { storePartsPage } from '../../support/catalogBuilders';
import { completeAndUpload, getSubmittedLabor, logTime } from '../../support/syncControls';
import { startShift } from './startShift';

test('20,000 parts survive a restart on storage that limits the size of a value', async () => {
    const device = await createTestServices();
    const parts = Array.from({ length: 20_000 }, () => buildPart());
    for (const page of chunk(parts, 500)) {
        await storePartsPage(device, page, parts.length);
    }

    await device.restartApp();
    await device.catalogService.loadCatalog();

    expect(device.getState().parts.getAll()).toHaveLength(20_000);
});

describe('a full disk', () => {
    test('during an acknowledgement does not double the work', async () => {
        const { site, device, taskId, userId } = await startShift();
        device.goOffline();
        await logTime(device, taskId, 30);
        device.storage.isFull = true;
        await device.goOnline();
        device.storage.isFull = false;

        await device.restartApp();
        await completeAndUpload(device, taskId);

        expect(await getSubmittedLabor(site)).toEqual([{ taskId, userId, minutes: 30 }]);
    });

    async function pullChangeOnFullDisk() {
        const shift = await startShift();
        const { site, device, taskId } = shift;
        await site.cmms.saveRecord(Collection.TASKS, { id: taskId, priority: Priority.URGENT });
        device.storage.isFull = true;
        await device.syncService.runSync();
        return shift;
    }

    test('during a pull is reported', async () => {
        const { device } = await pullChangeOnFullDisk();

        expect(device.getState().syncError.code).toBe(ErrorCode.STORAGE_WRITE_FAILED);
    });

    test('during a pull delays the change until there is space', async () => {
        const { device, taskId } = await pullChangeOnFullDisk();
        device.storage.isFull = false;

        await device.syncService.runSync();

        expect(getTask(device, taskId).priority).toBe(Priority.URGENT);
    });
});

test('an unreadable catalog chunk is downloaded again', async () => {
    const { site, device } = await startShift();
    device.storage.getValues(`catalog-${site.siteId}`).set('parts/0', '[{"id":');

    await device.restartApp();
    await device.syncService.runSync();

    expect(device.getState().parts.getAll()).toHaveLength(site.parts.length);
});
