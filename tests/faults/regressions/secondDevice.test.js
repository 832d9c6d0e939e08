// Sam works on a phone and a tablet. The tablet learns late, or never, what the phone has done.
import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { CmmsRoute, FaultType } from '../../../dev/cmms/faults';
import { selectEntries, selectUnsubmittedEntries } from '../../../src/store/selectors/entries';
import { selectTask } from '../../../src/store/selectors/tasks';
import { createTestDevice } from '../../support/createTestDevice';
import { buildJpegBytes } from '../../support/sampleImages';
import { logTime } from '../../support/syncControls';
import { createTestSite } from '../../support/testSite';

/** Both devices hold Sam's task with an entry of 30 minutes, and another task in the queue. */
async function setUpDevices() {
    const site = await createTestSite({ tasks: [{}, { assignee: null }] });
    const [taskId, otherTaskId] = site.tasks.map((task) => task.id);
    const phone = await createTestDevice({ user: site.users.sam });
    const entryId = await logTime(phone, taskId, 30);
    await phone.syncService.pushChanges();
    const tablet = await createTestDevice({ user: site.users.sam });
    return { site, phone, tablet, taskId, otherTaskId, entryId };
}

function injectSubmissionFault(site, type, options) {
    return site.cmms.injectFault({ route: CmmsRoute.SUBMISSIONS, type, ...options });
}

test('"Send anyway" of an entry that was uploaded with another task leaves its own task open', async () => {
    const { site, phone, tablet, taskId, otherTaskId, entryId } = await setUpDevices();
    await site.cmms.reassignTask(taskId, site.users.alex.id);
    await tablet.syncService.runSync();
    await phone.conflictService.reapplyEntries([entryId], otherTaskId);
    await phone.taskService.completeTask(otherTaskId);
    await phone.uploadService.uploadAll();

    await tablet.uploadService.sendEntriesAnyway(taskId, [entryId]);

    expect(selectTask(tablet.getState(), taskId).status).toBe(TaskStatus.ASSIGNED);
});

test('an entry that was moved and deleted while the user was signed out is gone at sign-in', async () => {
    const { site, phone, tablet, otherTaskId, entryId } = await setUpDevices();
    await tablet.sessionService.signOut();
    await phone.conflictService.reapplyEntries([entryId], otherTaskId);
    await phone.entryService.deleteEntry({ entryId });
    await phone.taskService.completeTask(otherTaskId, { isConfirmedWithoutTime: true });
    await phone.uploadService.uploadAll();

    await tablet.signIn(site.users.sam);

    expect(selectUnsubmittedEntries(tablet.getState())).toEqual([]);
});

test('a report photo that was deleted before a session was renewed is gone afterwards', async () => {
    const { site, phone, tablet } = await setUpDevices();
    const uri = phone.files.createCacheFile(buildJpegBytes());
    const entryId = await phone.mediaService.addPhoto({ reportId: 'report-1', uri });
    await phone.syncService.pushChanges();
    await tablet.syncService.runSync();
    await phone.mediaService.deleteMediaEntry({ entryId });
    await phone.syncService.pushChanges();

    await tablet.signIn(site.users.sam);

    expect(selectEntries(tablet.getState(), 'report-1')).toEqual([]);
});

test("a colleague's entry leaves the task when its author has moved it", async () => {
    const { site, phone, taskId, otherTaskId, entryId } = await setUpDevices();
    await site.cmms.reassignTask(taskId, site.users.alex.id);
    const alexPhone = await createTestDevice({ user: site.users.alex });
    await phone.conflictService.reapplyEntries([entryId], otherTaskId);
    await phone.syncService.pushChanges();

    await alexPhone.snapshotService.pullTaskEntries([taskId]);

    expect(selectEntries(alexPhone.getState(), taskId)).toEqual([]);
});

describe('a submission that a lost device left unfinished', () => {
    test('is finished by a sync when it is a handover', async () => {
        const { site, phone, tablet, taskId } = await setUpDevices();
        await injectSubmissionFault(site, FaultType.ERROR_STATUS);
        await phone.taskService.releaseTask(taskId);
        await phone.syncService.pushChanges();
        await phone.stopApp();

        await tablet.syncService.runSync();

        expect(selectTask(tablet.getState(), taskId).status).toBe(TaskStatus.QUEUED);
        expect(await site.cmms.getSubmittedEntries()).toMatchObject([{ minutes: 30 }]);
    });

    test('unlocks its entries when the work order has closed', async () => {
        const { site, phone, tablet, taskId, entryId } = await setUpDevices();
        await injectSubmissionFault(site, FaultType.ERROR_STATUS);
        await phone.taskService.completeTask(taskId);
        await phone.uploadService.uploadAll();
        await phone.stopApp();
        await site.cmms.closeWorkOrder(site.workOrders[0].id);

        await tablet.syncService.runSync();

        expect(selectUnsubmittedEntries(tablet.getState())).toMatchObject([
            { id: entryId, submissionId: null },
        ]);
    });

    test('is sent again with a pending edit after the CMMS refuses it', async () => {
        const { site, phone, tablet, taskId, entryId } = await setUpDevices();
        tablet.goOffline();
        await tablet.entryService.updateEntry({ entryId, fields: { minutes: 45 } });
        await injectSubmissionFault(site, FaultType.ERROR_STATUS, { count: null });
        await phone.taskService.completeTask(taskId);
        await phone.uploadService.uploadAll();
        await phone.stopApp();
        await tablet.goOnline();
        await site.cmms.clearFaults();
        await injectSubmissionFault(site, FaultType.REFUSAL);

        await tablet.uploadService.uploadAll();

        expect(await site.cmms.getSubmittedEntries()).toMatchObject([{ minutes: 45 }]);
    });
});
