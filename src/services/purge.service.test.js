import { range } from 'es-toolkit';
import { Collection, SubmissionKind, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { ALEX, buildTimeEntry } from '../../tests/support/builders';
import {
    createTaskDevice,
    getTask,
    OTHER_TASK_ID,
    TASK_ID,
} from '../../tests/support/createTaskDevice';
import { receiveChange } from '../../tests/support/syncControls';
import { addTaskNotice } from '../store/changes/taskChanges';
import { prepareUpload, storeReceipt } from '../store/changes/uploadChanges';

const ENTRY = buildTimeEntry({ taskId: TASK_ID });
const TASK_KEY = `tasks/${TASK_ID}`;
const OTHER_TASK_KEY = `tasks/${OTHER_TASK_ID}`;
const ENTRY_KEY = `taskEntries/${ENTRY.id}`;
const HOURS_IN_30_DAYS = 30 * 24;

/** Resolves to the keys of the tasks, entries and uploads that remain in storage. */
async function purgeAfterHours(device, hours) {
    device.clock.advanceHours(hours);
    await device.purgeService.purgeRecords();
    return [...device.storage.getValues('user-sam').keys()].filter((key) =>
        /^(tasks|taskEntries|uploads)\//.test(key)
    );
}

async function createDeviceAfterUpload() {
    const device = await createTaskDevice(
        { status: TaskStatus.COMPLETED },
        { taskEntries: [ENTRY] }
    );
    await device.store.runTransaction((transaction) => {
        const upload = prepareUpload(transaction, {
            taskId: TASK_ID,
            kind: SubmissionKind.COMPLETION,
        });
        storeReceipt(transaction, upload, { ...upload.request, acceptedAt: transaction.now });
    });
    return device;
}

async function createDeviceAfterReassignment(taskEntries) {
    const device = await createTaskDevice({}, { taskEntries });
    await receiveChange(device, Collection.TASKS, getTask(device), { assigneeId: ALEX.id });
    return device;
}

test('an uploaded task is kept for 24 hours', async () => {
    const device = await createDeviceAfterUpload();

    expect(await purgeAfterHours(device, 23.9)).toEqual(
        expect.arrayContaining([TASK_KEY, ENTRY_KEY])
    );
});

test('an uploaded task, its entries and its receipt are removed after 24 hours', async () => {
    const device = await createDeviceAfterUpload();

    expect(await purgeAfterHours(device, 24)).toEqual([OTHER_TASK_KEY]);
});

test('a completed task that was never uploaded is kept', async () => {
    const device = await createTaskDevice({ status: TaskStatus.COMPLETED });

    expect(await purgeAfterHours(device, HOURS_IN_30_DAYS)).toContain(TASK_KEY);
});

test('an upload with an unknown outcome is kept', async () => {
    const device = await createTaskDevice({ status: TaskStatus.COMPLETED });
    const upload = await device.store.runTransaction((transaction) =>
        prepareUpload(transaction, { taskId: TASK_ID, kind: SubmissionKind.COMPLETION })
    );

    expect(await purgeAfterHours(device, HOURS_IN_30_DAYS)).toContain(`uploads/${upload.id}`);
});

describe('a reassigned task', () => {
    test('is kept with its unsubmitted work', async () => {
        const device = await createDeviceAfterReassignment([ENTRY]);
        await device.conflictService.markNoticesSeen([TASK_ID]);

        expect(await purgeAfterHours(device, HOURS_IN_30_DAYS)).toEqual(
            expect.arrayContaining([TASK_KEY, ENTRY_KEY])
        );
    });

    test('without work is kept while its notice is unseen', async () => {
        const device = await createDeviceAfterReassignment([]);

        expect(await purgeAfterHours(device, 48)).toContain(TASK_KEY);
    });

    test('without work is removed once its notice is seen and 24 hours old', async () => {
        const device = await createDeviceAfterReassignment([]);
        await device.conflictService.markNoticesSeen([TASK_ID]);

        expect(await purgeAfterHours(device, 24)).toEqual([OTHER_TASK_KEY]);
    });
});

test('two purges remove more notices than one storage call can hold', async () => {
    const device = await createTaskDevice();
    const taskIds = range(600).map((index) => `lost-task-${index}`);
    for (const taskId of taskIds) {
        await device.store.runTransaction((transaction) =>
            addTaskNotice(transaction, taskId, ErrorCode.TASK_REASSIGNED)
        );
    }
    await device.conflictService.markNoticesSeen(taskIds);

    await purgeAfterHours(device, 24);
    await purgeAfterHours(device, 0);

    expect(device.getState().notices.getAll()).toEqual([]);
});
