import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { buildInitialFeed } from '../../src/services/changeFeed.service';
import { DOWNLOADED_COLLECTIONS } from '../../src/store/initialState';
import { ALEX, DEFAULT_ASSET, DEFAULT_WORK_ORDER, MANAGER, SAM, TEST_TIME } from './builders';
import { createTestAdapters } from './createTestAdapters';
import { SESSION_DURATION_MS } from './sessionControls';
import { TestDevice } from './TestDevice';

const REQUEST_METHOD_NAMES = [
    'signIn',
    'getDocument',
    'queryDocuments',
    'countDocuments',
    'commitWrites',
    'claimTask',
    'callFunction',
];

/** Every request fails, as it does on Wi-Fi without internet. */
function createUnreachableBackend() {
    const error = new AppError(ErrorCode.NETWORK_UNREACHABLE, 'The test device has no server');
    return {
        ...Object.fromEntries(
            REQUEST_METHOD_NAMES.map((name) => [name, jest.fn().mockRejectedValue(error)])
        ),
        signOut: jest.fn().mockResolvedValue(),
        dispose: jest.fn(),
    };
}

async function storeDownloadedRecords(device, recordsByTable) {
    const { catalogService, snapshotService, store } = device;
    const { taskEntries = [], ...catalogRecordsByTable } = recordsByTable;
    await catalogService.loadCatalog();
    for (const [tableName, records] of Object.entries(catalogRecordsByTable)) {
        if (DOWNLOADED_COLLECTIONS.includes(tableName)) {
            const download = {
                lastId: null,
                loadedCount: records.length,
                totalCount: records.length,
                isComplete: true,
            };
            await catalogService.storePage(tableName, records, { download });
        } else {
            await catalogService.saveRecords(tableName, records);
        }
    }
    await snapshotService.storeDocuments('taskEntries', taskEntries);
    await device.workingSetService.retainTasks([...store.getStoredIds('tasks')]);
    await store.runTransaction((transaction) => {
        const { signInServerTime } = transaction.state.profile;
        transaction.setValue('entryFeed', buildInitialFeed(signInServerTime));
        transaction.setValue('workingSetTime', signInServerTime);
        transaction.setValue('hasStartedWorking', true);
    });
}

/**
 * Returns an offline TestDevice that needs no emulator, on which `user` has signed in and
 * downloaded the given records: tasks, taskEntries, workOrders, assets, parts, users,
 * problemReports, assetHistory, meterReadings and assetDownloads.
 */
export async function createTestServices({ user = SAM, time = TEST_TIME, ...recordsByTable } = {}) {
    const adapters = createTestAdapters({ isConnected: false, time });
    const device = new TestDevice({ ...adapters, backend: createUnreachableBackend() });
    const profile = {
        ...user,
        signInServerTime: time,
        sessionExpiresAt: time + SESSION_DURATION_MS,
    };
    device.storage.getValues('session').set('profile', JSON.stringify(profile));
    await device.startApp();
    await storeDownloadedRecords(device, {
        users: [SAM, ALEX, MANAGER],
        workOrders: [DEFAULT_WORK_ORDER],
        assets: [DEFAULT_ASSET],
        tasks: [],
        problemReports: [],
        parts: [],
        ...recordsByTable,
    });
    return device;
}
