import { millisecondsInMinute } from 'date-fns/constants';
import { TaskStatus, TimeSource } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { ALEX, buildTimeEntry, SAM, TEST_DATE, TEST_TIME } from '../../tests/support/builders';
import {
    createTaskDevice,
    getTask,
    getTimeEntries,
    TASK_ID,
} from '../../tests/support/createTaskDevice';
import { getOutboxItems } from '../../tests/support/outboxItems';
import { selectConflictTaskIds } from '../store/selectors/sync';

const ENTRY_ID = 'entry-time';
const DRAFT_ID = 'draft-time';
const PREVIOUS_DATE = '2027-01-07';
const TIMED_FIELDS = {
    start: TEST_TIME,
    end: TEST_TIME + 30 * millisecondsInMinute,
    source: TimeSource.TIMER,
};

/** The first of the time entries has ENTRY_ID. Each has 30 minutes by default. */
function createDeviceWithEntries(firstFields, ...otherFieldSets) {
    const taskEntries = [{ id: ENTRY_ID, ...firstFields }, ...otherFieldSets].map((fields) =>
        buildTimeEntry({ taskId: TASK_ID, ...fields })
    );
    return createTaskDevice({}, { taskEntries });
}

function addTime(device, input) {
    return device.entryService.addManualTime({
        taskId: TASK_ID,
        minutes: 30,
        workDate: TEST_DATE,
        ...input,
    });
}

function editTime(device, input) {
    return device.entryService.updateTimeEntry({
        entryId: ENTRY_ID,
        minutes: 30,
        workDate: TEST_DATE,
        ...input,
    });
}

describe('addManualTime', () => {
    test.each([1, 1440])('stores %i minutes across a restart', async (minutes) => {
        const device = await createTaskDevice();

        await addTime(device, { minutes });
        await device.restartApp();

        expect(getTimeEntries(device)).toMatchObject([{ minutes, source: TimeSource.MANUAL }]);
    });

    test.each([0, -5, 1441, 1.5, NaN])('refuses %d minutes', async (minutes) => {
        await expect(addTime(await createTaskDevice(), { minutes })).rejects.toMatchObject({
            code: ErrorCode.MINUTES_OUT_OF_RANGE,
        });
    });

    test("counts a colleague's entries toward the daily limit", async () => {
        const device = await createDeviceWithEntries({ minutes: 1420, authorId: ALEX.id });

        await expect(addTime(device, { minutes: 21 })).rejects.toMatchObject({
            code: ErrorCode.DAILY_MINUTES_EXCEEDED,
            details: { remainingMinutes: 20 },
        });
    });

    test('applies the daily limit to each workDate separately', async () => {
        const device = await createDeviceWithEntries({ minutes: 1440 });

        await addTime(device, { workDate: PREVIOUS_DATE });

        expect(getTimeEntries(device)).toHaveLength(2);
    });

    test('claims a queued task', async () => {
        const device = await createTaskDevice({ assigneeId: null });

        await addTime(device);

        expect(getTask(device).assigneeId).toBe(SAM.id);
    });

    test('keeps time entered on a lost task for review', async () => {
        const device = await createTaskDevice({ assigneeId: ALEX.id });

        await addTime(device);

        expect(selectConflictTaskIds(device.getState())).toEqual([TASK_ID]);
    });

    test('refuses a task whose upload is unresolved', async () => {
        const device = await createTaskDevice({
            status: TaskStatus.COMPLETED,
            submissionId: 'submission-1',
        });

        await expect(addTime(device)).rejects.toMatchObject({ code: ErrorCode.TASK_LOCKED });
    });

    test('removes the draft', async () => {
        const device = await createTaskDevice();
        await device.draftService.saveDraft(DRAFT_ID, { durationText: '30' });

        await addTime(device, { draftId: DRAFT_ID });

        expect(device.getState().drafts.getAll()).toEqual([]);
    });

    test('keeps the draft and adds nothing when the disk is full', async () => {
        const device = await createTaskDevice();
        await device.draftService.saveDraft(DRAFT_ID, { durationText: '30' });
        device.storage.isFull = true;

        await expect(addTime(device, { draftId: DRAFT_ID })).rejects.toMatchObject({
            code: ErrorCode.STORAGE_WRITE_FAILED,
        });
        expect(getTimeEntries(device)).toEqual([]);
        expect(device.getState().drafts.getAll()).toHaveLength(1);
    });
});

describe('updateTimeEntry', () => {
    test('sends only the changed field', async () => {
        const device = await createDeviceWithEntries();

        await editTime(device, { minutes: 45 });

        expect(getOutboxItems(device).map((item) => item.payload)).toEqual([{ minutes: 45 }]);
    });

    test('sends nothing for an unchanged entry', async () => {
        const device = await createDeviceWithEntries(TIMED_FIELDS);

        await editTime(device);

        expect(getOutboxItems(device)).toEqual([]);
    });

    test("moves a timed entry's end with its minutes", async () => {
        const device = await createDeviceWithEntries(TIMED_FIELDS);

        await editTime(device, { minutes: 10 });

        expect(getTimeEntries(device)).toMatchObject([
            { start: TEST_TIME, end: TEST_TIME + 10 * millisecondsInMinute },
        ]);
    });

    test('makes a timed entry manual when its workDate changes', async () => {
        const device = await createDeviceWithEntries(TIMED_FIELDS);

        await editTime(device, { workDate: PREVIOUS_DATE });

        expect(getTimeEntries(device)).toMatchObject([
            { start: null, end: null, source: TimeSource.MANUAL },
        ]);
    });

    test('refuses to move an entry to a full day', async () => {
        const device = await createDeviceWithEntries(
            {},
            { minutes: 1440, workDate: PREVIOUS_DATE }
        );

        await expect(editTime(device, { workDate: PREVIOUS_DATE })).rejects.toMatchObject({
            code: ErrorCode.DAILY_MINUTES_EXCEEDED,
        });
    });

    test('shortens an entry on a day that is over the limit', async () => {
        const device = await createDeviceWithEntries(TIMED_FIELDS, { minutes: 1440 });

        await editTime(device, { minutes: 20 });

        expect(device.getState().taskEntries.get(ENTRY_ID).minutes).toBe(20);
    });

    test.each([
        [ErrorCode.PERMISSION_DENIED, { authorId: ALEX.id }],
        [ErrorCode.ENTRY_ALREADY_SUBMITTED, { submissionId: 'submission-1', isSubmitted: true }],
        [ErrorCode.ENTRY_NOT_FOUND, { isDeleted: true }],
    ])('rejects with %s for an entry with %j', async (code, entryFields) => {
        const device = await createDeviceWithEntries(entryFields);

        await expect(editTime(device, { minutes: 45 })).rejects.toMatchObject({ code });
    });
});

test('deleteEntry releases its minutes from the daily limit', async () => {
    const device = await createDeviceWithEntries({ minutes: 1440 });

    await device.entryService.deleteEntry({ entryId: ENTRY_ID });
    await addTime(device);

    expect(getTimeEntries(device)).toMatchObject([{ minutes: 30 }]);
});
