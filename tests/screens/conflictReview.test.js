import { screen } from '@testing-library/react-native';
import { Collection, SubmissionOutcome, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { buildAssignmentFields } from '@shiftwrench/functions/shared/taskDocument';
import { RouteName } from '../../src/config/routeNames';
import { ALEX, buildTask, buildTimeEntry, SAM } from '../support/builders';
import {
    createTaskDevice,
    getTask,
    getTimeEntries,
    OTHER_TASK_ID,
    TASK_ID,
} from '../support/createTaskDevice';
import { createTestServices } from '../support/createTestServices';
import { addSignature } from '../support/mediaEntries';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { connectIdleBackend, logTime, receiveChange } from '../support/syncControls';

const REASSIGNED = buildAssignmentFields(ALEX.id, 1);
const CLOSED = { isWorkOrderClosed: true };
const ENTRIES = [35, 10].map((minutes) => buildTimeEntry({ taskId: TASK_ID, minutes }));

function changeTask(device, changes, taskId = TASK_ID) {
    return receiveChange(
        device,
        Collection.TASKS,
        device.store.getSnapshot(Collection.TASKS, taskId),
        changes
    );
}

function moveTaskToOtherSite(device) {
    return changeTask(device, { siteId: 'harbor', isDeleted: true });
}

async function openReview(taskFields, prepareDevice) {
    const device = await createTaskDevice(taskFields, { taskEntries: ENTRIES });
    await prepareDevice?.(device);
    const { navigationRef } = await renderApp(device, RouteName.CONFLICT_REVIEW, {
        taskId: TASK_ID,
    });
    return { device, getRouteName: () => navigationRef.getCurrentRoute().name };
}

async function chooseTarget(name = /Tension and track the belt/) {
    await pressButton('Re-apply to: Choose a task');
    await pressButton(name, 'radio');
}

test('lists the comment draft of a lost task without waiting for a sync', async () => {
    const text = 'The outer race is pitted.';

    await openReview({}, async (device) => {
        const scope = { taskId: TASK_ID, commentField: 'text' };
        await device.draftService.saveDraft('comment-draft', { text }, scope);
        await changeTask(device, REASSIGNED);
    });

    expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('the notice of a lost claim', () => {
    let device;
    const queryNotice = () =>
        screen.queryByText('Task already taken', { includeHiddenElements: true });

    beforeEach(async () => {
        device = await createTaskDevice({ assigneeId: null });
        await device.taskService.claimTask(TASK_ID);
        await changeTask(device, REASSIGNED);
    });

    test('reads "Task already taken" and names the task', async () => {
        await renderApp(device);

        expect(screen.getByText('Task already taken')).toBeOnTheScreen();
        expect(screen.getByText('WO-1042 · Replace drive-end bearing')).toBeOnTheScreen();
    });

    test('does not return after it was dismissed and the app restarted', async () => {
        await renderApp(device);
        await pressButton('Dismiss notice');
        screen.unmount();

        await device.restartApp();
        await renderApp(device);

        expect(queryNotice()).toBeNull();
    });

    test('waits until the app is in front', async () => {
        device.appLifecycle.setState('background');
        await renderApp(device);
        expect(queryNotice()).toBeNull();

        await runAndSettle(() => device.appLifecycle.setState('active'));

        expect(queryNotice()).toBeOnTheScreen();
    });

    test('waits until the app is unlocked', async () => {
        const setLocked = (isLocked) =>
            runAndSettle(() =>
                device.store.setState({ lock: { ...device.getState().lock, isLocked } })
            );
        await renderApp(device);
        await setLocked(true);
        expect(queryNotice()).toBeNull();

        await setLocked(false);

        expect(queryNotice()).toBeOnTheScreen();
    });

    test('is followed by the notice of another task', async () => {
        await changeTask(device, CLOSED, OTHER_TASK_ID);
        await renderApp(device);

        await pressButton('Dismiss notice');

        expect(screen.getByText('Work order was closed')).toBeOnTheScreen();
    });

    test('opens the review of its own task when another task also needs attention', async () => {
        await logTime(device, TASK_ID, 30);
        await logTime(device, OTHER_TASK_ID, 10);
        await changeTask(device, CLOSED, OTHER_TASK_ID);
        await renderApp(device);

        await pressButton('Review your changes');

        expect(screen.getByText(/^Someone else took it first/)).toBeOnTheScreen();
    });

    test.each(['Review your changes', 'Review'])(
        'is replaced by Conflict review on "%s"',
        async (buttonName) => {
            await logTime(device, TASK_ID, 30);
            await renderApp(device);

            await pressButton(buttonName);

            expect(screen.getByText(/^Someone else took it first/)).toBeOnTheScreen();
            expect(screen.queryByLabelText('Dismiss notice')).toBeNull();
        }
    );
});

describe('the notice of five tasks lost for one reason', () => {
    beforeEach(async () => {
        const tasks = Array.from({ length: 5 }, () => buildTask());
        const device = await createTestServices({ tasks });
        for (const task of tasks) {
            await changeTask(device, CLOSED, task.id);
        }
        await renderApp(device);
    });

    test('has a plural title', () => {
        expect(screen.getByText('Tasks were closed with their work order')).toBeOnTheScreen();
    });

    test('counts the tasks that it does not name', () => {
        expect(screen.getByText('and 2 more tasks')).toBeOnTheScreen();
    });

    test('is dismissed with one tap', async () => {
        await pressButton('Dismiss notice');

        expect(screen.queryByText('Tasks were closed with their work order')).toBeNull();
    });
});

test.each([
    ['This task is no longer assigned to you', true, REASSIGNED],
    ['This task was already uploaded', true, { status: TaskStatus.UPLOADED }],
    ['This task was deleted', false, { isDeleted: true }],
    ['This work order was closed', false, CLOSED],
])('states "%s" (Send anyway offered: %s)', async (cause, isSendOffered, changes) => {
    await openReview({}, (device) => changeTask(device, changes));

    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(screen.queryByText('Send anyway') !== null).toBe(isSendOffered);
});

test('names the new assignee of a reassigned task', async () => {
    await openReview(REASSIGNED, (device) => receiveChange(device, Collection.USERS, ALEX, {}));

    expect(
        screen.getByText(`Now assigned to ${ALEX.displayName}`, { exact: false })
    ).toBeOnTheScreen();
});

test('work at a previous site can only be kept or discarded', async () => {
    await openReview({}, moveTaskToOtherSite);

    expect(screen.getByText('This task is at your previous site')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Re-apply|Send anyway/ })).toBeNull();
});

test('"Keep for later" closes the review and keeps the work at a previous site', async () => {
    const { device, getRouteName } = await openReview({}, moveTaskToOtherSite);

    await pressButton('Keep for later');

    expect(getRouteName()).toBe(RouteName.HOME);
    expect(getTimeEntries(device)).toHaveLength(ENTRIES.length);
});

test('no choice is available without a selected entry', async () => {
    await openReview(REASSIGNED);

    await pressButton('Select none');

    for (const name of ['Discard', 'Re-apply', 'Send anyway']) {
        expect(screen.getByRole('button', { name })).toBeDisabled();
    }
});

test('a work order that reopens leaves nothing to review', async () => {
    const { device } = await openReview(CLOSED);

    await runAndSettle(() => changeTask(device, { isWorkOrderClosed: false }));

    expect(screen.getByText('Nothing left to review')).toBeOnTheScreen();
});

describe('Re-apply', () => {
    test('asks for the task, moves the entries and closes the review', async () => {
        const { device, getRouteName } = await openReview(CLOSED);

        await pressButton('Re-apply 2 changes');
        await pressButton(/Tension and track the belt/, 'radio');
        await pressButton('Re-apply 2 changes');

        expect(getTimeEntries(device, OTHER_TASK_ID)).toHaveLength(2);
        expect(getRouteName()).toBe(RouteName.HOME);
    });

    test('leaves an unselected entry in the review', async () => {
        const { device } = await openReview(CLOSED);
        await chooseTarget();
        await pressButton(/10 minutes/, 'checkbox');

        await pressButton('Re-apply 1 change');

        expect(getTimeEntries(device, OTHER_TASK_ID)).toMatchObject([{ minutes: 35 }]);
        expect(screen.getByRole('checkbox')).toHaveTextContent(/10 minutes/);
    });

    test('leaves a signature in the review, and says why', async () => {
        await openReview(CLOSED, addSignature);
        await chooseTarget();

        await pressButton('Re-apply 2 changes');

        expect(screen.getByRole('checkbox')).toHaveTextContent(
            /A signature cannot move to another task/
        );
    });

    test('takes the same task back from the queue', async () => {
        const { device } = await openReview({ assigneeId: null });
        await chooseTarget(/Take it back from the queue/);

        await pressButton('Re-apply');

        expect(getTask(device).assigneeId).toBe(SAM.id);
    });

    test('clears a chosen task that the user then loses', async () => {
        const { device } = await openReview(CLOSED);
        await chooseTarget();

        await runAndSettle(() => changeTask(device, CLOSED, OTHER_TASK_ID));
        await pressButton('Re-apply 2 changes');

        expect(screen.getByText('You have no other task')).toBeOnTheScreen();
    });

    test('leads to the queue when the user has no other task', async () => {
        const { getRouteName } = await openReview(CLOSED, (device) =>
            changeTask(device, CLOSED, OTHER_TASK_ID)
        );
        await pressButton('Re-apply 2 changes');

        await pressButton('Open queue');

        expect(getRouteName()).toBe(RouteName.QUEUE);
    });
});

describe('Discard', () => {
    test('keeps the entries when it is not confirmed', async () => {
        const { device } = await openReview(CLOSED);

        await pressButton('Discard');
        await pressButton('Keep');

        expect(getTimeEntries(device)).toEqual(ENTRIES);
    });

    test('deletes only the selected entries', async () => {
        const { device } = await openReview(CLOSED);
        await pressButton(/35 minutes/, 'checkbox');

        await pressButton('Discard');
        await pressButton('Discard work');

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 35 }]);
    });

    test('reports a full disk and keeps the entries', async () => {
        const { device } = await openReview(CLOSED);
        device.storage.isFull = true;

        await pressButton('Discard');
        await pressButton('Discard work');

        expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
        expect(getTimeEntries(device)).toEqual(ENTRIES);
    });
});

describe('Send anyway', () => {
    function openOnlineReview(buildResult) {
        return openReview(REASSIGNED, (device) => {
            device.backend.callFunction.mockImplementation(
                async (_userId, _name, { submissions }) => ({
                    results: submissions.map((request) => ({
                        ...request,
                        ...buildResult(request),
                    })),
                })
            );
            return connectIdleBackend(device);
        });
    }

    test('submits only the selected entries', async () => {
        const { device } = await openOnlineReview((request) => ({
            outcome: SubmissionOutcome.ACCEPTED,
            receipt: request,
        }));
        await pressButton(/10 minutes/, 'checkbox');

        await pressButton('Send anyway');

        expect(screen.getByText('Sent 1 change')).toBeOnTheScreen();
        expect(getTimeEntries(device)).toMatchObject([
            { isSubmitted: true },
            { isSubmitted: false },
        ]);
    });

    test('allows no other choice while its outcome is unknown', async () => {
        await openOnlineReview(() => ({
            outcome: SubmissionOutcome.UNKNOWN,
            error: { code: ErrorCode.CMMS_UNAVAILABLE },
        }));

        await pressButton('Send anyway');

        expect(screen.getByText('Sending your work')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Discard|Re-apply|Send anyway/ })).toBeNull();
    });

    test('needs a connection when offline', async () => {
        await openReview(REASSIGNED);

        expect(screen.getByRole('button', { name: 'Send anyway' })).toBeDisabled();
        expect(screen.getByText('Sending needs a connection')).toBeOnTheScreen();
    });
});

test('a notice moves the open screen down without remounting it', async () => {
    const device = await createTaskDevice();
    await renderApp(device, RouteName.TASK_DETAIL, { taskId: TASK_ID });
    const taskDetail = screen.getByTestId('task-detail');

    await runAndSettle(() => changeTask(device, REASSIGNED));

    expect(screen.getByRole('button', { name: 'Dismiss notice' })).toBeOnTheScreen();
    expect(taskDetail).toBeOnTheScreen();
});

test("an open task's banner waits until its notice is dismissed", async () => {
    const device = await createTaskDevice();
    await renderApp(device, RouteName.TASK_DETAIL, { taskId: TASK_ID });
    await runAndSettle(() => changeTask(device, REASSIGNED));
    expect(screen.queryByText('Assigned to Alex Novak')).toBeNull();

    await pressButton('Dismiss notice');

    expect(screen.getByText('Assigned to Alex Novak')).toBeOnTheScreen();
});
