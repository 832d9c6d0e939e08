import { Collection, HoldReason, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { RouteName } from '../../src/config/routeNames';
import { formatDayMonth } from '../../src/utils/dateFormat';
import {
    ALEX,
    buildSnapshot,
    buildTask,
    buildTimeEntry,
    DEFAULT_ASSET,
    MANAGER,
    TEST_DATE,
} from '../support/builders';
import { getButton, pressButtonTwice } from '../support/buttons';
import { CHECK_STEP, NUMBER_STEP } from '../support/checklistSteps';
import {
    createTaskDevice,
    getTask,
    getTimeEntries,
    runTimer,
    TASK_ID,
} from '../support/createTaskDevice';
import { refuseLastItem } from '../support/outboxItems';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { connectIdleBackend, logTime } from '../support/syncControls';

const IN_PROGRESS = { status: TaskStatus.IN_PROGRESS };
const NOTE = 'Pump is still locked out.';

/** With `timerMinutes`, the task's timer has been running for that long. */
async function openTask(taskFields, { timerMinutes, taskId = TASK_ID, ...options } = {}) {
    const device = await createTaskDevice(taskFields, options);
    if (timerMinutes !== undefined) {
        await runTimer(device, timerMinutes);
    }
    await renderApp(device, RouteName.TASK_DETAIL, { taskId });
    return device;
}

describe('task facts', () => {
    test("shows the date of the asset's newest service", async () => {
        const assetHistory = ['2026-10-14', '2026-08-02'].map((date) =>
            buildSnapshot('history', { assetId: DEFAULT_ASSET.id, date, parts: [] })
        );

        await openTask({}, { assetHistory });

        expect(
            screen.getByText(`Pump house · serviced ${formatDayMonth('2026-10-14', TEST_DATE)}`)
        ).toBeOnTheScreen();
    });

    test("counts only the unfinished one of the work order's two tasks", async () => {
        await openTask({ status: TaskStatus.COMPLETED });

        expect(screen.getByText('WO-1042 · 1 open task')).toBeOnTheScreen();
    });
});

describe('header actions', () => {
    test('the pin button pins the task', async () => {
        const device = await openTask();

        await pressButton('Pin task');

        expect(getTask(device).pinned).toBe(true);
    });

    test('offline, adding a task to the work order needs a connection', async () => {
        await openTask();

        await pressButton('More actions');

        const menuItem = await screen.findByRole('menuitem', {
            name: /Add task to this work order/,
        });
        expect(menuItem).toBeDisabled();
        expect(menuItem).toHaveTextContent(/Needs a connection/);
    });

    test('online, a task can be added to the work order', async () => {
        const device = await openTask();
        await runAndSettle(() => connectIdleBackend(device));

        await pressButton('More actions');
        await pressButton('Add task to this work order', 'menuitem');

        expect(getButton(/^Work order: WO-1042/)).toBeOnTheScreen();
    });

    test('"Asset history" opens Asset view', async () => {
        await openTask();

        await pressButton('More actions');
        await pressButton('Asset history', 'menuitem');

        expect(screen.getByRole('heading', { name: DEFAULT_ASSET.name })).toBeOnTheScreen();
    });
});

describe('status', () => {
    test('a manual change to "In progress" starts no timer', async () => {
        const device = await openTask();

        await pressButton('Status: Assigned');
        await pressButton('In progress', 'radio');

        expect(getTask(device)).toMatchObject(IN_PROGRESS);
        expect(device.getState().timer).toBeNull();
    });

    test('a completed task still offers time, parts, photos, comments and signatures', async () => {
        await openTask({ status: TaskStatus.COMPLETED });

        expect(
            screen.getAllByRole('button', { name: /^(Time|Part|Photo|Comment|Sign)$/ })
        ).toHaveLength(5);
    });

    test.each([
        ['Assigned to Alex Novak', { assigneeId: ALEX.id }],
        ['Upload in progress', { status: TaskStatus.COMPLETED, submissionId: 'submission-1' }],
        ['It can no longer be changed here', { status: TaskStatus.UPLOADED }],
        ['This work order was closed', { isWorkOrderClosed: true }],
        ['This task was deleted', { isDeleted: true }],
    ])('is read-only under the banner "%s"', async (bannerText, taskFields) => {
        await openTask(taskFields);

        expect(screen.getByText(bannerText, { exact: false })).toBeOnTheScreen();
        expect(
            screen.queryAllByRole('button', { name: /^(Complete|Reopen|Time|Start timer)$/ })
        ).toEqual([]);
    });

    test('offers a review of work recorded on a lost task', async () => {
        await openTask(
            { assigneeId: ALEX.id },
            { taskEntries: [buildTimeEntry({ taskId: TASK_ID })] }
        );

        expect(getButton('Review your changes')).toBeOnTheScreen();
    });

    test('a banner names a colleague who has worked on the task', async () => {
        const taskEntries = [buildTimeEntry({ taskId: TASK_ID, authorId: ALEX.id })];

        await openTask({}, { taskEntries });

        expect(screen.getByText('Worked on by Alex Novak')).toBeOnTheScreen();
    });

    test('a refused change links to its reason', async () => {
        const device = await createTaskDevice();
        await logTime(device, TASK_ID, 30);
        await refuseLastItem(device, ErrorCode.PERMISSION_DENIED);
        await renderApp(device, RouteName.TASK_DETAIL, { taskId: TASK_ID });

        await pressButton('See why');

        expect(await screen.findByText(/not allowed to make this change/)).toBeOnTheScreen();
    });

    test('a task that is not on the device opens when a sync brings it', async () => {
        const task = buildTask({ description: 'Repack the gland' });
        const device = await openTask({}, { taskId: task.id });
        expect(screen.getByText('This task is not on this device yet')).toBeOnTheScreen();

        await runAndSettle(() => device.snapshotService.storeDocuments(Collection.TASKS, [task]));

        expect(screen.getByRole('heading', { name: 'Repack the gland' })).toBeOnTheScreen();
    });
});

describe('a task that is not on the device, after the session has expired', () => {
    const task = buildTask({ description: 'Repack the gland' });
    let device;
    let navigationRef;

    beforeEach(async () => {
        device = await createTaskDevice();
        await connectIdleBackend(device);
        device.serverService.updateConnection({ sessionErrorCode: ErrorCode.SESSION_EXPIRED });
        ({ navigationRef } = await renderApp(device, RouteName.TASK_DETAIL, { taskId: task.id }));
    });

    test('leads to sign-in', async () => {
        await pressButton('Sign in');

        expect(navigationRef.getCurrentRoute().name).toBe(RouteName.SESSION_RENEWAL);
    });

    test('opens when the session is renewed', async () => {
        device.backend.getDocument.mockImplementation(async (_userId, collection, id) =>
            id === task.id ? task : device.store.getSnapshot(collection, id)
        );

        await runAndSettle(() => device.serverService.renewSession(device.getState().profile));

        expect(screen.getByRole('heading', { name: 'Repack the gland' })).toBeOnTheScreen();
    });
});

describe('footer', () => {
    test.each([
        ['Assign to me', 'Assigned', { assigneeId: null }],
        ['Start', 'In progress', {}],
        ['Resume', 'In progress', { status: TaskStatus.ON_HOLD }],
        ['Reopen', 'In progress', { status: TaskStatus.COMPLETED }],
    ])('"%s" changes the status to "%s"', async (buttonName, statusLabel, taskFields) => {
        await openTask(taskFields);

        await pressButton(buttonName);

        expect(getButton(`Status: ${statusLabel}`)).toBeOnTheScreen();
    });

    test("a manager can reassign a technician's task", async () => {
        await openTask({}, { user: MANAGER });

        await pressButton('Reassign');

        expect(await screen.findByRole('radio', { name: /Alex Novak/ })).toBeOnTheScreen();
    });
});

describe('Complete', () => {
    test('is one tap with the timer running', async () => {
        const device = await openTask({}, { timerMinutes: 25 });

        await pressButton('Complete');

        expect(getTask(device).status).toBe(TaskStatus.COMPLETED);
    });

    test('Undo reopens the task and keeps the logged time', async () => {
        const device = await openTask({}, { timerMinutes: 25 });
        await pressButton('Complete');

        await pressButton('Undo');

        expect(getTask(device)).toMatchObject(IN_PROGRESS);
        expect(getTimeEntries(device)).toMatchObject([{ minutes: 25 }]);
    });

    test('the toast names the completed task', async () => {
        await openTask({ description: 'Repack the gland' }, { timerMinutes: 25 });

        await pressButton('Complete');

        expect(screen.getByText('“Repack the gland” moved to Summary')).toBeOnTheScreen();
    });

    test('asks first when no time is logged', async () => {
        const device = await openTask();
        await pressButton('Complete');
        expect(getTask(device).status).toBe(TaskStatus.ASSIGNED);

        await pressButton('Complete anyway');

        expect(getTask(device).status).toBe(TaskStatus.COMPLETED);
    });

    test('scrolls to an open required step', async () => {
        const step = { ...CHECK_STEP, isRequired: true };
        await openTask({ checklist: [step] }, { timerMinutes: 25 });
        View.prototype.measureLayout.mockImplementationOnce((ancestor, onSuccess) =>
            onSuccess(0, 900)
        );

        await pressButton('Complete');

        expect(screen.getByText('Finish the required checklist steps first.')).toBeOnTheScreen();
        expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 780, animated: true });
    });

    test('answering the open required step dismisses its error', async () => {
        await openTask({ checklist: [{ ...CHECK_STEP, isRequired: true }] }, { timerMinutes: 25 });
        await pressButton('Complete');

        await pressButton(CHECK_STEP.label, 'checkbox');

        expect(screen.queryByText('Finish the required checklist steps first.')).toBeNull();
    });
});

describe('timer', () => {
    test('ticks while it runs', async () => {
        const device = await openTask({}, { timerMinutes: 42 });

        await runAndSettle(() => device.clock.advanceSeconds(17));

        expect(screen.getByRole('timer')).toHaveTextContent('0:42:17');
    });

    test('keeps its elapsed time while paused', async () => {
        const device = await openTask({}, { timerMinutes: 42 });
        await pressButton('Pause timer');

        await runAndSettle(() => device.clock.advanceMinutes(10));

        expect(screen.getByRole('timer')).toHaveTextContent('0:42:00');
    });

    test('a forgotten timer logs the duration that the user enters', async () => {
        await openTask({}, { timerMinutes: 13 * 60 });
        await pressButton('Stop timer');

        await typeText('Time worked', '1:30');
        await pressButton('Log time');

        expect(screen.getByText('Time · 1h 30m')).toBeOnTheScreen();
    });

    test('a deferred duration question reopens from its banner with the typed text', async () => {
        await openTask({}, { timerMinutes: 13 * 60 });
        await pressButton('Stop timer');
        await typeText('Time worked', '1:30');
        await pressButton('Later');

        await pressButton('Enter the time');

        expect(screen.getByLabelText('Time worked')).toHaveDisplayValue('1:30');
    });

    test('a forgotten timer can be discarded after a confirmation', async () => {
        const device = await openTask({}, { timerMinutes: 13 * 60 });
        await pressButton('Stop timer');

        await pressButton('Log no time');
        await pressButton('Discard timer');

        expect(device.getState().durationQuestions.getAll()).toEqual([]);
    });
});

describe('manual time', () => {
    async function openEntry() {
        const device = await openTask({}, { taskEntries: [buildTimeEntry({ taskId: TASK_ID })] });
        await pressButton(/Entered for today/);
        return device;
    }

    test('saves a preset duration once on a double tap', async () => {
        const device = await openTask();
        await pressButton('Time');
        await pressButton('45m', 'radio');

        await pressButtonTwice('Save time');

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 45, workDate: TEST_DATE }]);
    });

    test("warns against entering a running timer's time again", async () => {
        await openTask({}, { timerMinutes: 42 });

        await pressButton('Time');

        expect(screen.getByText(/The timer logs its own time/)).toBeOnTheScreen();
    });

    test('edits the duration and the date', async () => {
        const device = await openEntry();

        await typeText('Time worked', '1,5h');
        await pressButton(/^Date:/);
        await runAndSettle(() =>
            fireEvent(screen.getByTestId('date-picker'), 'select', new Date(2027, 0, 7))
        );
        await pressButton('Save time');

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 90, workDate: '2027-01-07' }]);
    });

    test('deletes an entry after a confirmation', async () => {
        const device = await openEntry();

        await pressButton('Delete');
        await pressButton('Delete time');

        expect(getTimeEntries(device)).toEqual([]);
    });

    test('names the limit for 25 hours', async () => {
        await openEntry();

        await typeText('Time worked', '25h');
        await pressButton('Save time');

        expect(screen.getByText('Enter a time from 1 minute to 24 hours.')).toBeOnTheScreen();
    });

    test('reports a full disk and keeps the input', async () => {
        const device = await openEntry();
        await typeText('Time worked', '50');
        device.storage.isFull = true;

        await pressButton('Save time');

        expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Time worked')).toHaveDisplayValue('50');
    });

    test('the sheet stays open when the layout changes to two columns', async () => {
        await openEntry();
        const layoutView = screen.getByTestId('task-detail', { includeHiddenElements: true });

        await runAndSettle(() =>
            layoutView.props.onLayout({ nativeEvent: { layout: { width: 1600 } } })
        );

        expect(screen.getByRole('heading', { name: 'Edit time' })).toBeOnTheScreen();
    });

    test("a colleague's entry has their name and cannot be edited", async () => {
        await openTask(
            {},
            { taskEntries: [buildTimeEntry({ taskId: TASK_ID, authorId: ALEX.id })] }
        );

        expect(screen.getByText('By Alex Novak')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Entered for/ })).not.toBeOnTheScreen();
    });
});

describe('hold and handover', () => {
    test('the reason and note of a hold appear in a banner', async () => {
        await openTask(IN_PROGRESS);
        await pressButton('Put on hold');

        await pressButton('Waiting for parts', 'radio');
        await typeText('Note (optional)', NOTE);
        await pressButton('Put on hold');

        expect(
            screen.getByRole('alert', { name: /On hold · Waiting for parts/ })
        ).toHaveTextContent(NOTE, { exact: false });
    });

    test('closing the sheet with a typed note asks first', async () => {
        await openTask(IN_PROGRESS);
        await pressButton('Put on hold');
        await typeText('Note (optional)', NOTE);

        await pressButton('Close sheet');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('the switch returns the task to the queue', async () => {
        const device = await openTask(IN_PROGRESS);
        await pressButton('Put on hold');

        await pressButton(/Return to the queue/, 'switch');
        await pressButton('Return to the queue');

        expect(getTask(device).status).toBe(TaskStatus.QUEUED);
    });

    test("a handover asks for a forgotten timer's duration first", async () => {
        const device = await openTask({}, { timerMinutes: 13 * 60 });
        await pressButton('More actions');
        await pressButton('Return to the queue', 'menuitem');

        await pressButton('Return to the queue');

        expect(screen.getByText('How long did you work?')).toBeOnTheScreen();
        expect(getTask(device)).toMatchObject(IN_PROGRESS);
    });

    test('a handover is refused while a typed checklist answer is invalid', async () => {
        const device = await openTask({ checklist: [NUMBER_STEP] });
        await typeText(NUMBER_STEP.label, '7..3');
        await pressButton('More actions');
        await pressButton('Return to the queue', 'menuitem');

        await pressButton('Return to the queue');

        expect(screen.getByText(/^A checklist answer is not saved/)).toBeOnTheScreen();
        expect(getTask(device).status).toBe(TaskStatus.ASSIGNED);
    });

    test('the next person sees who handed the task over, and the note', async () => {
        await openTask({
            assigneeId: null,
            releasedBy: ALEX.id,
            holdReason: HoldReason.END_OF_SHIFT,
            holdNote: NOTE,
        });

        expect(screen.getByText('Handed over by Alex Novak · End of shift')).toBeOnTheScreen();
        expect(screen.getByText(NOTE)).toBeOnTheScreen();
    });
});

test('downloads once for reconnections in quick succession', async () => {
    const device = await openTask();
    const pullSpy = jest.spyOn(device.snapshotService, 'pullTaskEntries');

    for (const isConnected of [true, false, true]) {
        await runAndSettle(() => device.serverService.setConnected(isConnected));
    }

    expect(pullSpy).toHaveBeenCalledTimes(1);
});
