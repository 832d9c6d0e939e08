import { sortBy } from 'es-toolkit';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { selectHasUnsentWork } from '../../../src/store/selectors/sync';
import { selectOwnTasks } from '../../../src/store/selectors/tasks';
import { addPhoto } from '../../support/mediaEntries';
import { createDeferred } from '../../support/promises';
import { completeAndUpload, getSubmittedLabor, logTime } from '../../support/syncControls';
import { startShift } from './startShift';

async function switchUser(device, user) {
    await device.sessionService.signOut();
    await device.signIn(user);
}

/**
 * Sam signs out after the server has committed a first batch and before its reply arrives. A photo's
 * file and a later entry are still unsent. The reply arrives after Alex has signed in.
 */
async function switchUserDuringSync() {
    const shift = await startShift();
    const { site, device, taskId } = shift;
    device.goOffline();
    await logTime(device, taskId, 30);
    await addPhoto(device, { taskId });
    const commit = createDeferred();
    const reply = createDeferred();
    const commitWrites = device.backend.commitWrites.bind(device.backend);
    jest.spyOn(device.backend, 'commitWrites').mockImplementationOnce((...args) => {
        commit.resolve(commitWrites(...args));
        return reply.promise;
    });
    const interruptedSync = device.goOnline();
    await commit.promise;
    const unsentEntryId = await logTime(device, taskId, 15);

    await switchUser(device, site.users.alex);
    reply.resolve();
    await interruptedSync;
    await device.syncService.syncNow();
    return { ...shift, unsentEntryId };
}

describe('after a sign-out during a sync', () => {
    test("the next user sees none of the first user's work", async () => {
        const { device } = await switchUserDuringSync();

        expect(device.getState().taskEntries.getAll()).toEqual([]);
        expect(selectHasUnsentWork(device.getState())).toBe(false);
    });

    test("the next user sends none of the first user's work", async () => {
        const { site, device, unsentEntryId } = await switchUserDuringSync();

        expect(
            await device.serverService.readDocument(Collection.TASK_ENTRIES, unsentEntryId)
        ).toBeNull();
        expect(await site.cmms.getAttachments()).toEqual([]);
    });

    test("the first user's work arrives once after their next sign-in", async () => {
        const { site, device, taskId, userId } = await switchUserDuringSync();

        await switchUser(device, site.users.sam);
        await completeAndUpload(device, taskId);

        expect(sortBy(await getSubmittedLabor(site), ['minutes'])).toEqual([
            { taskId, userId, minutes: 15 },
            { taskId, userId, minutes: 30 },
        ]);
        expect(await site.cmms.getAttachments()).toHaveLength(1);
    });
});

test('a returning user learns of a closure that another user of the device pulled', async () => {
    const { site, device, taskId, otherTaskId } = await startShift();
    await logTime(device, taskId, 30);
    await switchUser(device, site.users.alex);
    await site.cmms.closeWorkOrder(site.workOrders[0].id);
    await device.syncService.runSync();

    await switchUser(device, site.users.sam);

    expect(selectOwnTasks(device.getState())).toMatchObject([{ id: otherTaskId }]);
});
