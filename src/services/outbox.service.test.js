import { range } from 'es-toolkit';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { buildAssignmentFields } from '@shiftwrench/functions/shared/taskDocument';
import { ALEX, buildTask, MANAGER, SAM } from '../../tests/support/builders';
import {
    createTaskDevice,
    getTimeEntries,
    runTimer,
    TASK_ID,
} from '../../tests/support/createTaskDevice';
import { addPhoto } from '../../tests/support/mediaEntries';
import { getOutboxItems } from '../../tests/support/outboxItems';
import { acceptSignIn, CREDENTIALS } from '../../tests/support/sessionControls';
import { createDeferred, flushPromises } from '../../tests/support/promises';
import { buildError, connectIdleBackend, logTime } from '../../tests/support/syncControls';
import { selectTaskSyncState } from '../store/selectors/sync';
import { selectNextNotices } from '../store/selectors/syncStatus';
import { SyncState } from '../store/selectors/tasks';

let device;

beforeEach(async () => {
    device = await createTaskDevice();
    await connectIdleBackend(device);
    device.goOffline();
});

/** Logs one entry for each of `minuteValues` while offline, then connects. */
async function sendTimeEntries(minuteValues) {
    for (const minutes of minuteValues) {
        await logTime(device, TASK_ID, minutes);
    }
    await device.goOnline();
    await flushPromises();
}

/** Returns the minutes in each batch that the backend has received. */
function getBatches() {
    return device.backend.commitWrites.mock.calls.map(([, writes]) =>
        writes.map((write) => write.fields.minutes)
    );
}

async function advanceSeconds(seconds) {
    device.clock.advanceSeconds(seconds);
    await flushPromises();
}

test('sends writes oldest first, 20 a batch', async () => {
    await sendTimeEntries(range(1, 46));

    expect(getBatches()).toEqual([range(1, 21), range(21, 41), range(41, 46)]);
});

test('an acknowledged entry stays visible after a restart, before any pull returns it', async () => {
    await sendTimeEntries([30]);
    device.goOffline();

    await device.restartApp();

    expect(getOutboxItems(device)).toEqual([]);
    expect(getTimeEntries(device)).toMatchObject([{ minutes: 30 }]);
});

test('a refused batch is sent singly, and only the refused item remains', async () => {
    device.backend.commitWrites.mockImplementation(async (_userId, writes) => {
        if (writes.some((write) => write.fields.minutes === 2)) {
            throw buildError(ErrorCode.INVALID_INPUT);
        }
    });

    await sendTimeEntries([1, 2, 3]);

    expect(getBatches()).toEqual([[1, 2, 3], [1], [2], [3]]);
    expect(getOutboxItems(device)).toMatchObject([{ payload: { minutes: 2 }, isRefused: true }]);
});

test('a permission refusal stores lastError and gives the task the error state', async () => {
    device.backend.commitWrites.mockRejectedValue(buildError(ErrorCode.PERMISSION_DENIED));
    await device.taskService.startTask(TASK_ID);

    await device.goOnline();

    expect(getOutboxItems(device)).toMatchObject([
        { lastError: { code: ErrorCode.PERMISSION_DENIED } },
    ]);
    expect(selectTaskSyncState(device.getState(), TASK_ID)).toBe(SyncState.ERROR);
});

test('a file transfer in progress delays no document', async () => {
    await device.goOnline();
    jest.spyOn(device.mediaStore, 'put').mockReturnValue(createDeferred().promise);
    const photoId = await addPhoto(device);
    await flushPromises();

    await logTime(device, TASK_ID, 30);
    await flushPromises();

    expect(getOutboxItems(device)).toMatchObject([{ entityId: photoId, transport: 'media' }]);
});

test('an ended session is not counted as a failed attempt', async () => {
    device.backend.commitWrites.mockRejectedValue(buildError(ErrorCode.SESSION_EXPIRED));

    await sendTimeEntries([30]);

    expect(getOutboxItems(device)).toMatchObject([{ attempts: 0, isRefused: false }]);
});

test('an assignment that is dropped with an obsolete status change has a notice', async () => {
    device = await createTaskDevice({ assigneeId: MANAGER.id }, { user: MANAGER });
    await device.taskService.startTask(TASK_ID);
    await device.assignmentService.assignTask(TASK_ID, SAM.id);
    device.backend.commitWrites.mockRejectedValue(buildError(ErrorCode.PERMISSION_DENIED));
    device.backend.getDocument.mockResolvedValue(
        buildTask({ id: TASK_ID, ...buildAssignmentFields(ALEX.id, 1), updatedAtMicros: 2 })
    );

    await device.goOnline();

    expect(selectNextNotices(device.getState())).toMatchObject([
        { id: TASK_ID, code: ErrorCode.TASK_REASSIGNED },
    ]);
});

test("a refused assignment to the manager logs the task's running timer", async () => {
    device = await createTaskDevice({}, { user: MANAGER });
    await device.assignmentService.assignTask(TASK_ID, MANAGER.id);
    await runTimer(device, 10);
    device.backend.callFunction.mockRejectedValue(buildError(ErrorCode.MANAGER_ROLE_REQUIRED));

    await connectIdleBackend(device);

    expect(getTimeEntries(device)).toMatchObject([{ minutes: 10 }]);
});

describe('an item that keeps failing', () => {
    beforeEach(async () => {
        await device.goOnline();
        device.backend.commitWrites.mockRejectedValue(buildError(ErrorCode.SERVER_UNAVAILABLE));
        await logTime(device, TASK_ID, 30);
        await flushPromises();
    });

    test('is retried after 30 s, 2 min and 10 min, then every 30 min', async () => {
        for (const [index, delaySeconds] of [30, 120, 600, 1800, 1800].entries()) {
            await advanceSeconds(delaySeconds - 1);
            expect(getBatches()).toHaveLength(index + 1);

            await advanceSeconds(1);
            expect(getBatches()).toHaveLength(index + 2);
        }
    });

    test('is never dropped', async () => {
        for (let retryCount = 0; retryCount < 25; retryCount += 1) {
            await advanceSeconds(1800);
        }

        expect(getOutboxItems(device)).toMatchObject([{ attempts: 26, isRefused: false }]);
    });

    test('gets one attempt at once from "Try now"', async () => {
        await device.syncService.refreshTasks();

        expect(getBatches()).toHaveLength(2);
    });

    test('gets one attempt at once from "Upload all"', async () => {
        await device.uploadService.uploadAll();

        expect(getBatches()).toHaveLength(2);
    });

    test('gets one attempt at once on signing in', async () => {
        acceptSignIn(device, SAM);

        await device.signIn(CREDENTIALS);

        expect(getBatches()).toHaveLength(2);
    });

    test('gets one attempt at once on reconnecting', async () => {
        device.goOffline();

        await device.goOnline();

        expect(getBatches()).toHaveLength(2);
    });
});
