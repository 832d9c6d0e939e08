import { range } from 'es-toolkit';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { createTestServices } from '../../tests/support/createTestServices';
import { buildError, connectIdleBackend } from '../../tests/support/syncControls';

const POLLED_PATHS = ['taskEntries', 'tasks', 'problemReports'];
const PERIODIC_PATHS = ['workOrders', 'users', 'assets', 'parts'];
const POLL_INTERVAL_SECONDS = 30;

/** Returns the path of each query of a pull that starts after `seconds`. */
async function pullPathsAfter({ clock, backend, pullService }, seconds) {
    clock.setTime(clock.getTime() + seconds * 1000);
    backend.queryDocuments.mockClear();
    await pullService.pullChanges();
    return backend.queryDocuments.mock.calls.map(([, query]) => query.path);
}

/** Returns a device that has just pulled everything, and has no second read of a feed pending. */
async function createIdleDevice() {
    const device = await createTestServices();
    await connectIdleBackend(device);
    await pullPathsAfter(device, 600);
    return device;
}

test('an idle poll makes three queries', async () => {
    const device = await createIdleDevice();

    expect(await pullPathsAfter(device, POLL_INTERVAL_SECONDS)).toEqual(POLLED_PATHS);
});

test('an idle poll writes nothing to storage', async () => {
    const device = await createIdleDevice();
    device.storage.writes = [];

    await device.syncService.runSync();

    expect(device.storage.writes).toEqual([]);
});

test('after ten minutes of polling, each poll adds one periodic collection', async () => {
    const device = await createIdleDevice();
    const addedPaths = [];

    for (const seconds of range(24).fill(POLL_INTERVAL_SECONDS)) {
        addedPaths.push((await pullPathsAfter(device, seconds)).slice(POLLED_PATHS.length));
    }

    expect(addedPaths.slice(-6)).toEqual([
        [],
        ['workOrders'],
        ['users'],
        ['assets'],
        ['parts'],
        [],
    ]);
});

test('the first pull after ten minutes in the background includes every periodic collection', async () => {
    const device = await createIdleDevice();

    expect(await pullPathsAfter(device, 600)).toEqual([...POLLED_PATHS, ...PERIODIC_PATHS]);
});

test('a pull after expireCatalog includes every periodic collection', async () => {
    const device = await createIdleDevice();

    device.pullService.expireCatalog();

    expect(await pullPathsAfter(device, 1)).toEqual([...POLLED_PATHS, ...PERIODIC_PATHS]);
});

test('periodic collections stay due when a pull fails', async () => {
    const device = await createIdleDevice();
    const code = ErrorCode.NETWORK_UNREACHABLE;
    device.backend.queryDocuments.mockRejectedValueOnce(buildError(code));
    await expect(pullPathsAfter(device, 600)).rejects.toMatchObject({ code });

    expect(await pullPathsAfter(device, 60)).toEqual([...POLLED_PATHS, ...PERIODIC_PATHS]);
});
