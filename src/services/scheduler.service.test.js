import { createTestServices } from '../../tests/support/createTestServices';
import { flushPromises } from '../../tests/support/promises';
import { connectIdleBackend } from '../../tests/support/syncControls';

let device;

beforeEach(async () => {
    device = await createTestServices();
    await connectIdleBackend(device);
    await device.stopApp();
    device.backend.queryDocuments.mockClear();
    await device.sessionService.restoreSession();
    await flushPromises();
});

async function runStartTimer() {
    device.clock.advanceSeconds(0);
    await flushPromises();
}

test('the first poll waits for a timer, so that Home renders first', async () => {
    expect(device.backend.queryDocuments).not.toHaveBeenCalled();

    await runStartTimer();

    expect(device.backend.queryDocuments).toHaveBeenCalled();
});

test('the catalog load waits for a timer, so that Home renders first', async () => {
    expect(device.getState().isCatalogLoaded).toBe(false);

    await runStartTimer();

    expect(device.getState().isCatalogLoaded).toBe(true);
});

test('the time of the last sync survives a crash while offline', async () => {
    await device.syncService.runSync();
    const syncTime = device.clock.getTime();

    device.goOffline();
    await device.restartApp();

    expect(device.getState().storedSyncTime).toBe(syncTime);
});
