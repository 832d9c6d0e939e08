import {
    HoldReason,
    Priority,
    SubmissionKind,
    TaskStatus,
} from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { prepareUpload, storeReceipt } from '../../src/store/changes/uploadChanges';
import { formatDateHeading } from '../../src/utils/dateFormat';
import { buildTask, buildTimeEntry, MANAGER, SAM, TEST_TIME } from '../support/builders';
import { buildAnswer, CHECK_STEP, TEXT_STEP } from '../support/checklistSteps';
import { createTestServices } from '../support/createTestServices';
import { refuseLastItem } from '../support/outboxItems';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { closeFilterSheet, getCard, getCardTitles, SEARCH_LABEL } from '../support/taskLists';

const BEARING = 'Replace drive-end bearing';
const BELT = 'Tension the belt';
const FILTERS = 'Change intake filters';
const BEFORE_MIDNIGHT = new Date(2027, 0, 8, 23, 30).getTime();

async function renderHome(records) {
    const device = await createTestServices(records);
    return { device, ...(await renderApp(device)) };
}

function buildPinnedTasks(descriptions) {
    return descriptions.map((description, index) =>
        buildTask({ description, pinned: true, pinOrder: index + 1 })
    );
}

function runMoveAction(title, actionName) {
    return runAndSettle(() =>
        fireEvent(screen.getByLabelText(`Reorder ${title}`), 'accessibilityAction', {
            nativeEvent: { actionName },
        })
    );
}

describe('a card', () => {
    test('shows the work order, priority, asset, status and due date', async () => {
        await renderHome({
            tasks: [buildTask({ priority: Priority.URGENT, dueDate: '2027-01-06' })],
        });

        const card = within(getCard(BEARING));
        expect(card.getByText('WO-1042')).toBeOnTheScreen();
        expect(card.getByText('Urgent')).toBeOnTheScreen();
        expect(card.getByText('Cooling water pump P-101 · Pump house')).toBeOnTheScreen();
        expect(card.getByText('Assigned')).toBeOnTheScreen();
        expect(card.getByText('2 days overdue')).toBeOnTheScreen();
    });

    test('shows the reason and note of a hold', async () => {
        const hold = { holdReason: HoldReason.WAITING_FOR_PARTS, holdNote: 'Due at noon' };
        await renderHome({ tasks: [buildTask({ status: TaskStatus.ON_HOLD, ...hold })] });

        expect(getCard(BEARING)).toHaveTextContent(/Waiting for parts: Due at noon/);
    });

    test('shows the checklist progress', async () => {
        const task = buildTask({ checklist: [CHECK_STEP, TEXT_STEP] });
        const answer = buildAnswer(CHECK_STEP, { taskId: task.id, value: true });
        await renderHome({ tasks: [task], taskEntries: [answer] });

        expect(screen.getByLabelText('Checklist: 1 of 2')).toBeOnTheScreen();
    });

    test('reads "Not sent" after the server refused one of its changes', async () => {
        const { device } = await renderHome({ tasks: [buildTask()] });
        await pressButton(`Start timer for ${BEARING}`);

        await runAndSettle(() => refuseLastItem(device, ErrorCode.PERMISSION_DENIED));

        expect(getCard(BEARING)).toHaveTextContent(/Not sent/);
    });

    test('says so when its asset is not on the device', async () => {
        await renderHome({ tasks: [buildTask()], assets: [] });

        expect(getCard(BEARING)).toHaveTextContent(/Asset not downloaded yet/);
    });

    test('opens Task detail', async () => {
        const task = buildTask();
        const { navigationRef } = await renderHome({ tasks: [task] });

        await pressButton(BEARING);

        expect(navigationRef.getCurrentRoute()).toMatchObject({
            name: RouteName.TASK_DETAIL,
            params: { taskId: task.id },
        });
    });
});

describe('the timer button', () => {
    test('starts the timer in 1 tap', async () => {
        const { device } = await renderHome({ tasks: [buildTask()] });

        await pressButton(`Start timer for ${BEARING}`);
        await runAndSettle(() => device.clock.advanceSeconds(65));

        expect(getCard(BEARING)).toHaveTextContent(/In progress.*0:01:05/);
    });

    test('switches the timer in 1 tap, and the first card shows its logged time', async () => {
        const tasks = [buildTask(), buildTask({ description: BELT })];
        const { device } = await renderHome({ tasks });
        await runAndSettle(() => device.timerService.startTimer(tasks[0].id));
        await runAndSettle(() => device.clock.advanceMinutes(25));

        await pressButton(`Start timer for ${BELT}`);

        expect(device.getState().timer.taskId).toBe(tasks[1].id);
        expect(within(getCard(BEARING)).getByLabelText('25m logged')).toBeOnTheScreen();
    });

    async function switchTimerAfter(elapsedSeconds) {
        const { device } = await renderHome({
            tasks: [buildTask(), buildTask({ description: BELT })],
        });
        await pressButton(`Start timer for ${BEARING}`);
        await runAndSettle(() => device.clock.advanceSeconds(elapsedSeconds));
        await pressButton(`Start timer for ${BELT}`);
    }

    test('the minute that a mistaken start logs is removed from its toast', async () => {
        await switchTimerAfter(3);

        await pressButton('Remove');

        expect(screen.getByLabelText('Logged: 0m')).toBeOnTheScreen();
    });

    test('the toast of a longer time has no "Remove"', async () => {
        await switchTimerAfter(61);

        expect(screen.getByText(`Logged 2m on “${BEARING}”`)).toBeOnTheScreen();
        expect(screen.queryByText('Remove')).not.toBeOnTheScreen();
    });

    test('pauses a running timer', async () => {
        const { device } = await renderHome({ tasks: [buildTask()] });
        await pressButton(`Start timer for ${BEARING}`);
        await runAndSettle(() => device.clock.advanceMinutes(2));

        await pressButton(`Pause timer for ${BEARING}`);
        await runAndSettle(() => device.clock.advanceMinutes(10));

        expect(getCard(BEARING)).toHaveTextContent(/0:02:00/);
    });

    test('ignores a double tap whose second tap lands on another card', async () => {
        const tasks = [buildTask(), buildTask({ description: BELT })];
        const { device } = await renderHome({ tasks });

        await pressButton(`Start timer for ${BELT}`);
        await pressButton(`Start timer for ${BEARING}`);

        expect(device.getState().timer.taskId).toBe(tasks[1].id);
    });
});

describe('pinning', () => {
    test('puts a task above a more urgent one', async () => {
        const tasks = [buildTask({ priority: Priority.URGENT }), buildTask({ description: BELT })];
        await renderHome({ tasks });

        await pressButton(`Pin ${BELT}`);

        expect(getCardTitles()).toEqual([BELT, BEARING]);
    });

    test('is undone by Unpin', async () => {
        await renderHome({ tasks: buildPinnedTasks([BELT]) });

        await pressButton(`Unpin ${BELT}`);

        expect(screen.queryByText('Pinned')).not.toBeOnTheScreen();
        expect(getCardTitles()).toEqual([BELT]);
    });

    test.each([
        ['moveUp', [BELT, BEARING, FILTERS]],
        ['moveDown', [BEARING, FILTERS, BELT]],
    ])('the accessibility action %s reorders the cards', async (actionName, expectedTitles) => {
        await renderHome({ tasks: buildPinnedTasks([BEARING, BELT, FILTERS]) });

        await runMoveAction(BELT, actionName);

        expect(getCardTitles()).toEqual(expectedTitles);
    });

    test('a card that the search hides keeps its index through a reorder', async () => {
        await renderHome({ tasks: buildPinnedTasks(['Grease fan 1', BELT, 'Grease fan 2']) });
        await pressButton('Search and filter');
        await typeText(SEARCH_LABEL, 'grease');

        await runMoveAction('Grease fan 2', 'moveUp');
        await pressButton('Done');

        expect(getCardTitles()).toEqual(['Grease fan 2', BELT, 'Grease fan 1']);
    });

    test('a reorder that cannot be stored is reported and keeps the order', async () => {
        const { device } = await renderHome({ tasks: buildPinnedTasks([BEARING, BELT]) });
        device.storage.isFull = true;

        await runMoveAction(BELT, 'moveUp');

        expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
        expect(getCardTitles()).toEqual([BEARING, BELT]);
    });
});

describe("the day's metrics", () => {
    test('count the open and overdue tasks of Home', async () => {
        const dueDates = ['2027-01-06', '2027-01-08', '2027-01-12'];
        await renderHome({ tasks: dueDates.map((dueDate) => buildTask({ dueDate })) });

        expect(screen.getByLabelText('To do: 2')).toBeOnTheScreen();
        expect(screen.getByLabelText('Overdue: 1')).toBeOnTheScreen();
    });

    test('still count a task as done after its upload', async () => {
        const task = buildTask({ status: TaskStatus.COMPLETED, completedAt: TEST_TIME });
        const device = await createTestServices({ tasks: [task] });
        const kind = SubmissionKind.COMPLETION;
        await device.store.runTransaction((transaction) => {
            const upload = prepareUpload(transaction, { taskId: task.id, kind });
            storeReceipt(transaction, upload, { kind, entryIds: [], acceptedAt: TEST_TIME });
        });

        await renderApp(device);

        expect(screen.getByLabelText('Done: 1')).toBeOnTheScreen();
    });

    test("leave out an earlier day's completions and time", async () => {
        const tasks = [TEST_TIME, new Date(2027, 0, 7, 15).getTime()].map((completedAt) =>
            buildTask({ status: TaskStatus.COMPLETED, completedAt })
        );
        const taskEntries = [
            buildTimeEntry({ taskId: tasks[0].id, minutes: 75 }),
            buildTimeEntry({ taskId: tasks[1].id, minutes: 30, workDate: '2027-01-07' }),
        ];
        await renderHome({ tasks, taskEntries });

        expect(screen.getByLabelText('Done: 1')).toBeOnTheScreen();
        expect(screen.getByLabelText('Logged: 1h 15m')).toBeOnTheScreen();
    });
});

describe('at midnight', () => {
    test("tomorrow's task joins Home and today's becomes overdue", async () => {
        const tasks = [buildTask(), buildTask({ description: BELT, dueDate: '2027-01-09' })];
        const { device } = await renderHome({ tasks, time: BEFORE_MIDNIGHT });

        await runAndSettle(() => device.clock.advanceMinutes(30));

        expect(
            screen.getByText(formatDateHeading('2027-01-09'), { exact: false })
        ).toBeOnTheScreen();
        expect(getCard(BEARING)).toHaveTextContent(/1 day overdue/);
        expect(getCard(BELT)).toHaveTextContent(/Due today/);
    });

    test('a night shift keeps its metrics', async () => {
        const task = buildTask();
        const { device } = await renderHome({ tasks: [task], time: BEFORE_MIDNIGHT });
        await pressButton(`Start timer for ${BEARING}`);
        await runAndSettle(() => device.clock.advanceMinutes(20));
        await runAndSettle(() => device.taskService.completeTask(task.id));

        await runAndSettle(() => device.clock.advanceMinutes(55));

        expect(screen.getByLabelText('Done: 1')).toBeOnTheScreen();
        expect(screen.getByLabelText('Logged: 20m')).toBeOnTheScreen();
    });
});

test.each([
    [7, 'Good morning, Sam'],
    [12, 'Good afternoon, Sam'],
    [18, 'Good evening, Sam'],
])('at %i:00 the greeting is "%s"', async (hour, expectedGreeting) => {
    await renderHome({ time: new Date(2027, 0, 8, hour).getTime() });

    expect(screen.getByText(expectedGreeting)).toBeOnTheScreen();
});

test('the greeting finds the first name in "Rivera, Sam"', async () => {
    await renderHome({ user: { ...SAM, displayName: 'Rivera, Sam' } });

    expect(screen.getByText('Good afternoon, Sam')).toBeOnTheScreen();
});

test('a filter stays visible after the search is closed', async () => {
    const tasks = [buildTask({ priority: Priority.URGENT }), buildTask({ description: BELT })];
    await renderHome({ tasks });
    await pressButton('Search and filter');
    await pressButton('Filters');
    await pressButton('Urgent', 'checkbox');
    await closeFilterSheet();

    await pressButton('Done');

    expect(getCardTitles()).toEqual([BEARING]);
    expect(screen.getByLabelText('Remove filter: Urgent')).toBeOnTheScreen();
});

test('pull to refresh without a server keeps the tasks and says why', async () => {
    await renderHome({ tasks: [buildTask()] });

    await runAndSettle(screen.getByTestId('task-list').props.refreshControl.props.onRefresh);

    expect(screen.getByText('No connection. Showing your saved tasks.')).toBeOnTheScreen();
    expect(getCardTitles()).toEqual([BEARING]);
});

test('an empty Home leads to the upload of the completed tasks', async () => {
    const task = buildTask({ status: TaskStatus.COMPLETED, completedAt: TEST_TIME });
    const { navigationRef } = await renderHome({ tasks: [task] });

    await pressButton('Review and upload');

    expect(navigationRef.getCurrentRoute().name).toBe(RouteName.SUMMARY);
});

test('a manager opens New task from Home', async () => {
    const { navigationRef } = await renderHome({ user: MANAGER });

    await pressButton('New task');

    expect(navigationRef.getCurrentRoute().name).toBe(RouteName.NEW_TASK);
});

test('a technician has no "New task" button', async () => {
    await renderHome();

    expect(screen.getByText('Nothing left for today')).toBeOnTheScreen();
    expect(screen.queryByText('New task')).not.toBeOnTheScreen();
});
