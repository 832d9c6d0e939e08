import { Collection } from '@shiftwrench/functions/shared/constants';
import { addPhoto } from '../../support/mediaEntries';
import { getOutboxItems } from '../../support/outboxItems';
import { createDeferred, flushPromises } from '../../support/promises';
import { logTime } from '../../support/syncControls';
import { startShift } from './startShift';

function runBackgroundFetch(device) {
    const [handleFetch] = device.backgroundFetch.registerHandler.mock.lastCall;
    return handleFetch();
}

test('a launch in the background drains the outbox, files included', async () => {
    const { site, device, taskId } = await startShift();
    device.goOffline();
    const entryId = await logTime(device, taskId, 30);
    await addPhoto(device, { taskId });
    await device.stopApp();
    device.appLifecycle.setState('background');
    device.connectivity.setConnected(true);

    await Promise.all([device.startApp(), runBackgroundFetch(device)]);

    expect(getOutboxItems(device)).toEqual([]);
    expect(await device.serverService.readDocument(Collection.TASK_ENTRIES, entryId)).toMatchObject(
        { minutes: 30 }
    );
    expect(await site.cmms.getAttachments()).toHaveLength(1);
});

describe('a background fetch during a foreground sync', () => {
    /** Suspends the foreground sync in its first call of `methodName`, and starts a fetch. */
    async function startOverlappingSyncs(device, methodName) {
        const requestStart = createDeferred();
        const requestRelease = createDeferred();
        const sendRequest = device.backend[methodName].bind(device.backend);
        const requestSpy = jest
            .spyOn(device.backend, methodName)
            .mockImplementationOnce(async (...args) => {
                requestStart.resolve();
                await requestRelease.promise;
                return sendRequest(...args);
            });
        const foregroundSync = device.goOnline();
        await requestStart.promise;
        const backgroundSync = runBackgroundFetch(device);
        await flushPromises();
        const finishSyncs = () => {
            requestRelease.resolve();
            return Promise.all([foregroundSync, backgroundSync]);
        };
        return { requestSpy, finishSyncs };
    }

    test('sends no write a second time', async () => {
        const { device, taskId } = await startShift();
        device.goOffline();
        await logTime(device, taskId, 30);
        const { requestSpy, finishSyncs } = await startOverlappingSyncs(device, 'commitWrites');

        await finishSyncs();

        expect(requestSpy).toHaveBeenCalledTimes(1);
        expect(getOutboxItems(device)).toEqual([]);
    });

    test('starts no pull until the current one has finished', async () => {
        const { device } = await startShift();

        const { requestSpy, finishSyncs } = await startOverlappingSyncs(device, 'queryDocuments');

        expect(requestSpy).toHaveBeenCalledTimes(1);
        await finishSyncs();
    });
});

test('a background fetch sends nothing for a user who has signed out', async () => {
    const { device, taskId } = await startShift();
    device.goOffline();
    await logTime(device, taskId, 30);
    await device.sessionService.signOut();
    device.connectivity.setConnected(true);
    const requestSpy = jest.spyOn(device.backend, 'sendRequest');

    await runBackgroundFetch(device);

    expect(requestSpy).not.toHaveBeenCalled();
});
