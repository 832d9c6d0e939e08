import { range } from 'es-toolkit';
import { Collection, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { buildAssignmentFields } from '@shiftwrench/functions/shared/taskDocument';
import { ALEX, buildTask } from '../../tests/support/builders';
import {
    createTaskDevice,
    getTimeEntries,
    runTimer,
    TASK_ID,
} from '../../tests/support/createTaskDevice';
import { createTestServices } from '../../tests/support/createTestServices';
import { selectNextNotices } from '../store/selectors/syncStatus';

const REASSIGNMENT = buildAssignmentFields(ALEX.id, 1);

function receiveTaskChange({ store, snapshotService }, changes, taskIds = [TASK_ID]) {
    const documents = taskIds.map((taskId) => ({
        ...store.getSnapshot(Collection.TASKS, taskId),
        ...changes,
        updatedAtMicros: 2,
    }));
    return snapshotService.storeDocuments(Collection.TASKS, documents);
}

describe('a claim that is lost just before the process is killed', () => {
    let device;

    beforeEach(async () => {
        device = await createTaskDevice({ assigneeId: null });
        await runTimer(device, 10);
        // Storage accepts no write after the first one that changes the state.
        device.store.subscribe(() => {
            device.storage.isFull = true;
        });
        await Promise.allSettled([receiveTaskChange(device, REASSIGNMENT)]);
        await device.restartApp();
    });

    test('has its notice after the restart', () => {
        expect(selectNextNotices(device.getState())).toMatchObject([
            { id: TASK_ID, code: ErrorCode.TASK_ALREADY_TAKEN },
        ]);
    });

    test("has its timer's entry after the restart", () => {
        expect(getTimeEntries(device)).toMatchObject([{ minutes: 10 }]);
    });
});

test('an edit of a task whose claim is unsent adds no notice', async () => {
    const device = await createTaskDevice({ assigneeId: null });
    await device.taskService.claimTask(TASK_ID);

    await receiveTaskChange(device, { description: 'Edited in the CMMS' });

    expect(selectNextNotices(device.getState())).toEqual([]);
});

test('a completion on another device logs the running timer', async () => {
    const device = await createTaskDevice({ status: TaskStatus.IN_PROGRESS });
    await runTimer(device, 10);

    await receiveTaskChange(device, { status: TaskStatus.COMPLETED });

    expect(getTimeEntries(device)).toMatchObject([{ minutes: 10 }]);
});

test('stores more lost tasks and notices than one storage call can hold', async () => {
    const taskIds = range(300).map((index) => `lost-task-${index}`);
    const device = await createTestServices({ tasks: taskIds.map((id) => buildTask({ id })) });
    await runTimer(device, 10, taskIds[0]);

    await receiveTaskChange(device, REASSIGNMENT, taskIds);

    expect(selectNextNotices(device.getState())).toHaveLength(300);
});
