import { Collection, Priority, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { getTask, getTimeEntries } from '../../support/createTaskDevice';
import { createTestDevice } from '../../support/createTestDevice';
import { getOutboxItems } from '../../support/outboxItems';
import { completeAndUpload, logTime } from '../../support/syncControls';
import { startShift } from './startShift';

describe("one user's two offline devices", () => {
    let phone;
    let tablet;
    let taskId;
    let entryId;

    beforeEach(async () => {
        const shift = await startShift();
        ({ device: phone, taskId } = shift);
        await phone.taskService.startTask(taskId);
        entryId = await logTime(phone, taskId, 30);
        await phone.syncService.pushChanges();
        tablet = await createTestDevice({ user: shift.site.users.sam });
        phone.goOffline();
        tablet.goOffline();
    });

    const editEntry = (device, fields) => device.entryService.updateEntry({ entryId, fields });
    const readFromBoth = (readValue) => [phone, tablet].map((device) => readValue(device, taskId));

    async function syncPhoneThenTablet() {
        await phone.goOnline();
        await tablet.goOnline();
        await phone.syncService.runSync();
    }

    test('keep both edits to different fields of an entry', async () => {
        await editEntry(phone, { minutes: 45 });
        await editEntry(tablet, { workDate: '2027-01-04' });

        await syncPhoneThenTablet();

        const expectedEntries = [{ minutes: 45, workDate: '2027-01-04' }];
        expect(readFromBoth(getTimeEntries)).toMatchObject([expectedEntries, expectedEntries]);
    });

    test('keep both changes to different fields of a task', async () => {
        await phone.taskService.setPinned(taskId, true);
        await tablet.taskService.holdTask(taskId);

        await syncPhoneThenTablet();

        const expectedTask = { pinned: true, status: TaskStatus.ON_HOLD };
        expect(readFromBoth(getTask)).toMatchObject([expectedTask, expectedTask]);
    });

    test('keep the last edit of one field to arrive, whatever their clocks say', async () => {
        await editEntry(tablet, { minutes: 50 });
        phone.clock.advanceHours(3);
        await editEntry(phone, { minutes: 45 });

        await syncPhoneThenTablet();

        expect(readFromBoth(getTimeEntries)).toMatchObject([[{ minutes: 50 }], [{ minutes: 50 }]]);
    });

    test('do not restore a deleted entry by editing it', async () => {
        await phone.entryService.deleteEntry({ entryId });
        await editEntry(tablet, { minutes: 50 });

        await syncPhoneThenTablet();

        expect(readFromBoth(getTimeEntries)).toEqual([[], []]);
        expect(readFromBoth(getOutboxItems)).toEqual([[], []]);
    });

    test('cannot put a completed task on hold', async () => {
        await phone.taskService.completeTask(taskId);
        await tablet.taskService.holdTask(taskId);

        await syncPhoneThenTablet();

        expect(getTask(tablet, taskId).status).toBe(TaskStatus.COMPLETED);
        expect(getOutboxItems(tablet)).toMatchObject([
            { isRefused: true, lastError: { code: ErrorCode.INVALID_STATUS_TRANSITION } },
        ]);
    });

    test('show an edit of an entry that the other has uploaded as refused', async () => {
        await editEntry(tablet, { minutes: 50 });
        await phone.goOnline();
        await completeAndUpload(phone, taskId);

        await tablet.goOnline();

        expect(getTimeEntries(tablet, taskId)).toMatchObject([{ minutes: 30, isSubmitted: true }]);
        expect(getOutboxItems(tablet)).toMatchObject([
            { isRefused: true, lastError: { code: ErrorCode.ENTRY_ALREADY_SUBMITTED } },
        ]);
    });
});

describe('an import that edits a task', () => {
    const importedFields = { description: 'Replace both bearings', priority: Priority.URGENT };

    async function claimAndStartOffline() {
        const shift = await startShift({ assignee: null });
        const { device, taskId, userId } = shift;
        device.goOffline();
        await device.taskService.startTask(taskId);
        await device.taskService.setPinned(taskId, true);
        const expectedTask = {
            ...importedFields,
            assigneeId: userId,
            status: TaskStatus.IN_PROGRESS,
            pinned: true,
        };
        return { ...shift, expectedTask };
    }

    test('merges with a claim, status and pin that arrive after it', async () => {
        const { site, device, taskId, expectedTask } = await claimAndStartOffline();
        await site.cmms.saveRecord(Collection.TASKS, { id: taskId, ...importedFields });

        await device.goOnline();

        expect(getOutboxItems(device)).toEqual([]);
        expect(getTask(device, taskId)).toMatchObject(expectedTask);
    });

    test('keeps a claim, status and pin that arrived before it', async () => {
        const { site, device, taskId, expectedTask } = await claimAndStartOffline();
        await device.goOnline();

        await site.cmms.saveRecord(Collection.TASKS, { id: taskId, ...importedFields });
        await device.syncService.runSync();

        expect(getTask(device, taskId)).toMatchObject(expectedTask);
    });
});
