import { MAX_ENTRIES_PER_SUBMISSION } from '@shiftwrench/functions/shared/limits';
import { SubmissionKind } from '@shiftwrench/functions/shared/constants';
import { range } from 'es-toolkit';
import { prepareUpload } from '../../../src/store/changes/uploadChanges';
import { selectTask } from '../../../src/store/selectors/tasks';
import { buildTask, buildTimeEntry, TEST_DATE } from '../../support/builders';
import { createTestDevice } from '../../support/createTestDevice';
import { createTestServices } from '../../support/createTestServices';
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
    const entryId = await device.entryService.addManualTime({
        taskId,
        minutes: 30,
        workDate: TEST_DATE,
    });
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

test('some entries of a task can be sent when all of them exceed the limit of a submission', async () => {
    const task = buildTask({ assigneeId: null });
    const taskId = task.id;
    const taskEntries = range(MAX_ENTRIES_PER_SUBMISSION + 1).map(() => buildTimeEntry({ taskId }));
    const { store } = await createTestServices({ tasks: [task], taskEntries });
    const entryIds = [taskEntries[0].id];

    const upload = await store.runTransaction((transaction) =>
        prepareUpload(transaction, { taskId, kind: SubmissionKind.ENTRIES_ONLY, entryIds })
    );

    expect(upload.request.entryIds).toEqual(entryIds);
});
