import { screen } from '@testing-library/react-native';
import {
    EntryType,
    HoldReason,
    SubmissionKind,
    TaskStatus,
} from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { RouteName } from '../../src/config/routeNames';
import { prepareUpload } from '../../src/store/changes/uploadChanges';
import { formatTime } from '../../src/utils/dateFormat';
import { ALEX, buildPart, buildTimeEntry, MANAGER, TEST_TIME } from '../support/builders';
import {
    createTaskDevice,
    getTimeEntries,
    OTHER_TASK_ID,
    runTimer,
    TASK_ID,
} from '../support/createTaskDevice';
import { addPhoto } from '../support/mediaEntries';
import { refuseLastItem } from '../support/outboxItems';
import { storePartsPage } from '../support/catalogBuilders';
import { buildTaskInput } from '../support/planning';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { createDeferred } from '../support/promises';
import { buildError, connectIdleBackend, logTime } from '../support/syncControls';

const openSyncStatus = (device) => renderApp(device, RouteName.SYNC_STATUS);

function expectTexts(...texts) {
    texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
}

async function createOnlineDevice(taskFields) {
    const device = await createTaskDevice(taskFields);
    await connectIdleBackend(device);
    return device;
}

/** Returns an online device whose one attempt to send 30 minutes failed with `code`. */
async function createDeviceAfterFailure(code) {
    const device = await createOnlineDevice();
    device.backend.commitWrites.mockRejectedValueOnce(buildError(code));
    await logTime(device, TASK_ID, 30);
    await device.syncService.pushChanges();
    return device;
}

describe('sync pill', () => {
    test('counts the changes being sent, then reads "Synced"', async () => {
        const device = await createOnlineDevice();
        const reply = createDeferred();
        device.backend.commitWrites.mockReturnValue(reply.promise);
        await logTime(device, TASK_ID, 30);
        await renderApp(device);
        expectTexts('Sending · 1');

        await runAndSettle(reply.resolve);

        expectTexts('Synced');
    });

    test('counts a photo and its file as one change while offline', async () => {
        const device = await createTaskDevice();
        await addPhoto(device);

        await renderApp(device);

        expectTexts('Offline · 1');
    });

    test('asks for attention after a refusal', async () => {
        await renderApp(await createDeviceAfterFailure(ErrorCode.INVALID_INPUT));

        expectTexts('Attention · 1');
    });

    test('still reads "Offline" while an item needs attention', async () => {
        const device = await createDeviceAfterFailure(ErrorCode.INVALID_INPUT);
        device.goOffline();

        await renderApp(device);

        expect(
            screen.getByLabelText('Sync status: Offline. 1 item needs your attention')
        ).toBeOnTheScreen();
    });

    test('opens Sync status', async () => {
        await renderApp(await createTaskDevice());

        await pressButton('Sync status: Offline');

        expectTexts('You are offline');
    });

    test('leads to the time of disconnection once the app has synced since its launch', async () => {
        const device = await createTaskDevice();
        device.store.setState({ lastSyncedAt: TEST_TIME });
        await renderApp(device);

        await pressButton('Sync status: Offline');

        expectTexts(`Offline since ${formatTime(TEST_TIME)}`);
    });
});

describe('an expired session', () => {
    async function createExpiredDevice() {
        const device = await createTaskDevice();
        device.clock.advanceHours(17);
        await logTime(device, TASK_ID, 30);
        return device;
    }

    test('has a banner with the unsent count', async () => {
        await renderApp(await createExpiredDevice());

        expectTexts('Sign in · 1', 'Your session has ended', '1 change is waiting to send.');
    });

    test.each([RouteName.MAIN_TABS, RouteName.SYNC_STATUS])(
        'leads from %s to sign-in',
        async (routeName) => {
            const { navigationRef } = await renderApp(await createExpiredDevice(), routeName);

            await pressButton('Sign in');

            expect(navigationRef.getCurrentRoute().name).toBe(RouteName.SESSION_RENEWAL);
        }
    );
});

describe('waiting changes', () => {
    test('a change has its task and an age that advances', async () => {
        const device = await createTaskDevice();
        await logTime(device, TASK_ID, 30);
        await openSyncStatus(device);

        await runAndSettle(() => device.clock.advanceMinutes(5));

        expectTexts('30 minutes', 'WO-1042 · Replace drive-end bearing', '5 min ago');
    });

    test("changes to entries are in the user's words", async () => {
        const taskEntries = [10, 20].map((minutes) => buildTimeEntry({ taskId: TASK_ID, minutes }));
        const device = await createTaskDevice({}, { taskEntries });
        const fields = {
            partId: 'grease',
            partNumber: 'GR-EP2',
            unit: 'kg',
            quantity: 0.25,
            scanned: false,
        };
        await device.entryService.addEntry({ type: EntryType.PART_USAGE, taskId: TASK_ID, fields });
        await device.entryService.updateEntry({
            entryId: taskEntries[0].id,
            fields: { minutes: 15 },
        });
        await device.entryService.deleteEntry({ entryId: taskEntries[1].id });

        await openSyncStatus(device);

        expectTexts('GR-EP2, 0.25 kg', 'Edited: 15 minutes', 'Deleted: 20 minutes');
    });

    test("changes to tasks are in the user's words", async () => {
        const device = await createTaskDevice({ assigneeId: null }, { user: MANAGER });
        await device.taskService.startTask(TASK_ID);
        await device.taskService.setPinned(TASK_ID, true);
        await device.taskService.releaseTask(TASK_ID, { holdReason: HoldReason.NEED_HELP });
        await device.assignmentService.assignTask(OTHER_TASK_ID, ALEX.id);

        await openSyncStatus(device);

        expectTexts(
            'Assigned to you',
            'Status: In progress',
            'Pinned',
            'Returned to the queue',
            'Assigned to Alex Novak'
        );
    });

    test('1,000 changes mount only the rows near the viewport', async () => {
        const device = await createTaskDevice();
        await Promise.all(Array.from({ length: 1000 }, () => logTime(device, TASK_ID, 1)));

        await openSyncStatus(device);

        expectTexts('Waiting to send · 1,000');
        expect(screen.getAllByText('1 minute').length).toBeLessThan(50);
    });

    test('a failed change has its cause and a countdown to its retry', async () => {
        const device = await createDeviceAfterFailure(ErrorCode.SERVER_UNAVAILABLE);
        await openSyncStatus(device);

        await runAndSettle(() => device.clock.advanceSeconds(5));

        expectTexts('The server has a problem right now.', 'Next try in 25 seconds');
    });
});

describe('Try now', () => {
    test('sends a failed change before its retry is due', async () => {
        await openSyncStatus(await createDeviceAfterFailure(ErrorCode.SERVER_UNAVAILABLE));

        await pressButton('Try now');

        expectTexts('Nothing waiting to send', `Last synced ${formatTime(TEST_TIME)}`);
    });

    test.each([
        [false, 'Needs a connection'],
        [true, 'Still no answer from the server'],
    ])('with isConnected %s and no server says "%s"', async (isConnected, expectedMessage) => {
        const device = await createTaskDevice();
        device.connectivity.setConnected(isConnected);
        await openSyncStatus(device);

        await pressButton('Try now');

        expectTexts(expectedMessage);
    });
});

describe('a refused change', () => {
    test('shows the refused value and the reason', async () => {
        const entry = buildTimeEntry({ taskId: TASK_ID });
        const device = await createTaskDevice({}, { taskEntries: [entry] });
        await device.entryService.updateEntry({ entryId: entry.id, fields: { minutes: 50 } });
        await refuseLastItem(device, ErrorCode.ENTRY_ALREADY_SUBMITTED);
        await renderApp(device);

        await pressButton('Review');

        expectTexts('Needs your attention', 'Edited: 50 minutes', /^This was already uploaded/);
    });

    test('is sent by "Try again"', async () => {
        const device = await createDeviceAfterFailure(ErrorCode.INVALID_INPUT);
        await openSyncStatus(device);

        await pressButton('Try again: 30 minutes');

        expectTexts('Nothing waiting to send');
        expect(getTimeEntries(device)).toHaveLength(1);
    });

    test('is discarded only after a confirmation', async () => {
        const device = await createDeviceAfterFailure(ErrorCode.INVALID_INPUT);
        await openSyncStatus(device);
        await pressButton('Discard: 30 minutes');
        expect(getTimeEntries(device)).toHaveLength(1);

        await pressButton('Discard change');

        expect(getTimeEntries(device)).toEqual([]);
    });
});

describe('a refused new task', () => {
    let device;
    let taskId;

    beforeEach(async () => {
        device = await createTaskDevice({}, { user: MANAGER });
        taskId = await device.assignmentService.createTask(
            buildTaskInput({ description: 'Fit a guard', assigneeId: MANAGER.id })
        );
        await refuseLastItem(device, ErrorCode.CMMS_REFUSED);
    });

    test('opens in its form on "Correct task"', async () => {
        await openSyncStatus(device);

        await pressButton(/^Correct task: .*Fit a guard/);

        expect(screen.getByDisplayValue('Fit a guard')).toBeOnTheScreen();
    });

    test('shows the work on it as waiting for a decision', async () => {
        await logTime(device, taskId, 30);
        await connectIdleBackend(device);

        await openSyncStatus(device);

        expectTexts('Waiting for your decision', '30 minutes');
    });
});

test('the time of the last sync is shown after an offline restart', async () => {
    const device = await createOnlineDevice();
    device.goOffline();
    device.appLifecycle.setState('background');
    device.clock.advanceHours(2);
    await device.restartApp();
    device.appLifecycle.setState('active');

    await openSyncStatus(device);

    expectTexts(`Last synced ${formatTime(TEST_TIME)}`);
});

test('a deferred duration question opens its form', async () => {
    const device = await createTaskDevice();
    await runTimer(device, 13 * 60);
    await device.timerService.stopTimer({ isQuestionDeferred: true });
    await openSyncStatus(device);

    await pressButton(/Confirm how long you worked/);

    expectTexts('How long did you work?');
});

test('an upload with an unknown outcome is listed', async () => {
    const device = await createTaskDevice({ status: TaskStatus.COMPLETED });
    await device.store.runTransaction((transaction) =>
        prepareUpload(transaction, { taskId: TASK_ID, kind: SubmissionKind.COMPLETION })
    );

    await openSyncStatus(device);

    expectTexts('Uploads waiting for an answer', 'Replace drive-end bearing');
});

test('a synced device still mentions the completed tasks to upload', async () => {
    await openSyncStatus(await createOnlineDevice({ status: TaskStatus.COMPLETED }));

    expectTexts('You still have 1 completed task to upload from Summary.');
});

test('an unfinished download shows its progress', async () => {
    const device = await createTaskDevice();
    await storePartsPage(device, [buildPart()], 50_000);

    await openSyncStatus(device);

    expectTexts('Parts', '1 of 50,000 · Paused');
});

test('unreadable records are reported', async () => {
    const device = await createTaskDevice();
    device.storage.getValues('user-sam').set('outbox/truncated', '{"id":');
    await device.restartApp();

    await openSyncStatus(device);

    expectTexts('1 saved record could not be read');
});
