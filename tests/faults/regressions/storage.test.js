import { selectTask } from '../../../src/store/selectors/tasks';
import { createTestDevice } from '../../support/createTestDevice';
import { logTime } from '../../support/syncControls';
import { createTestSite } from '../../support/testSite';

async function restartWithUnreadableValue(device, name) {
    const databaseName = `user-${device.getState().profile.id}`;
    await device.stopApp();
    device.storage.getValues(databaseName).set(`values/${name}`, '{"trunc');
    await device.startApp();
}

test('an edit made after the sequence counter became unreadable reaches the CMMS', async () => {
    const site = await createTestSite();
    const taskId = site.tasks[0].id;
    const device = await createTestDevice({ user: site.users.sam });
    device.goOffline();
    const entryId = await logTime(device, taskId, 30);
    await restartWithUnreadableValue(device, 'device');
    await device.entryService.updateEntry({ entryId, fields: { minutes: 45 } });
    await device.taskService.completeTask(taskId);
    await device.goOnline();

    await device.uploadService.uploadAll();

    expect(await site.cmms.getSubmittedEntries()).toMatchObject([{ minutes: 45 }]);
});

test('sync still pulls changes after the entry cursor became unreadable', async () => {
    const site = await createTestSite();
    const taskId = site.tasks[0].id;
    const device = await createTestDevice({ user: site.users.sam });
    await site.cmms.reassignTask(taskId, site.users.alex.id);
    await restartWithUnreadableValue(device, 'entryFeed');

    await device.syncService.runSync();

    expect(selectTask(device.getState(), taskId).assigneeId).toBe(site.users.alex.id);
});
