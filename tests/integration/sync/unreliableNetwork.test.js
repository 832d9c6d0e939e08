import { EntryType, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { selectSyncStatus, SyncStatus } from '../../../src/store/selectors/syncStatus';
import { selectOwnTasks } from '../../../src/store/selectors/tasks';
import { getTask, getTimeEntries } from '../../support/createTaskDevice';
import { createTestDevice } from '../../support/createTestDevice';
import { getOutboxItems } from '../../support/outboxItems';
import { createDeferred } from '../../support/promises';
import {
    buildError,
    completeAndUpload,
    getSubmittedLabor,
    logTime,
} from '../../support/syncControls';
import { createTestSite } from '../../support/testSite';
import { startShift } from './startShift';

const SHORT_TIMEOUT_MS = 200;

/** The server commits the next call of the backend's `methodName`, and its reply is lost. */
function dropNextReply({ backend }, methodName) {
    const sendRequest = backend[methodName].bind(backend);
    jest.spyOn(backend, methodName).mockImplementationOnce(async (...args) => {
        await sendRequest(...args);
        throw buildError(ErrorCode.NETWORK_UNREACHABLE);
    });
}

/** Every request stays pending until the backend's own timeout. Returns the spy. */
function dropAllRequests({ backend }) {
    const sendRequest = backend.sendRequest.bind(backend);
    return jest
        .spyOn(backend, 'sendRequest')
        .mockImplementation((operationName) =>
            sendRequest(operationName, () => createDeferred().promise, SHORT_TIMEOUT_MS)
        );
}

test.each([
    ['the outbox', 'commitWrites'],
    ['the upload', 'callFunction'],
])(
    '30 minutes and 2 bearings count once when the reply to %s is lost',
    async (_title, methodName) => {
        const { site, device, taskId, userId } = await startShift();
        const [{ id: partId, partNumber, unit, qtyOnHand }] = site.parts;
        device.goOffline();
        await logTime(device, taskId, 30);
        const fields = { partId, partNumber, unit, quantity: 2, scanned: true };
        await device.entryService.addEntry({ type: EntryType.PART_USAGE, taskId, fields });
        dropNextReply(device, methodName);

        await device.goOnline();
        await completeAndUpload(device, taskId);
        await device.syncService.syncNow();

        expect(getTask(device, taskId).status).toBe(TaskStatus.UPLOADED);
        expect(await getSubmittedLabor(site)).toEqual([{ taskId, userId, minutes: 30 }]);
        expect(await site.cmms.getStockLevel(partId)).toBe(qtyOnHand - 2);
    }
);

test('"Upload all" twice at once makes one request', async () => {
    const { site, device, taskId } = await startShift();
    await logTime(device, taskId, 30);
    await device.taskService.completeTask(taskId);
    const functionSpy = jest.spyOn(device.backend, 'callFunction');

    await Promise.all([device.uploadService.uploadAll(), device.uploadService.uploadAll()]);

    expect(functionSpy).toHaveBeenCalledTimes(1);
    expect(await getSubmittedLabor(site)).toHaveLength(1);
});

describe('on Wi-Fi without internet', () => {
    test('a save resolves while its request is still pending', async () => {
        const { device, taskId } = await startShift();
        dropAllRequests(device);

        await logTime(device, taskId, 30);

        expect(getTimeEntries(device, taskId)).toHaveLength(1);
        expect(selectSyncStatus(device.getState())).toBe(SyncStatus.SENDING);
    });

    test('a request timeout changes the status to offline', async () => {
        const { device, taskId } = await startShift();
        dropAllRequests(device);
        await logTime(device, taskId, 30);

        await device.syncService.pushChanges();

        expect(selectSyncStatus(device.getState())).toBe(SyncStatus.OFFLINE);
    });

    test('the first poll that gets a reply sends the outbox without its retry delay', async () => {
        const { device, taskId } = await startShift();
        const requestSpy = dropAllRequests(device);
        await logTime(device, taskId, 30);
        await device.syncService.pushChanges();
        requestSpy.mockRestore();

        await device.syncService.runSync();

        expect(getOutboxItems(device)).toEqual([]);
        expect(selectSyncStatus(device.getState())).toBe(SyncStatus.SYNCED);
    });

    test('a restart and a refresh keep all 12 tasks', async () => {
        const site = await createTestSite({ tasks: Array(12).fill({}) });
        const device = await createTestDevice({ user: site.users.sam });
        dropAllRequests(device);

        await device.restartApp();
        await device.syncService.refreshTasks();

        expect(selectOwnTasks(device.getState())).toHaveLength(12);
    });
});
