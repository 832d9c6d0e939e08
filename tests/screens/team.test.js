import { screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { RouteName } from '../../src/config/routeNames';
import { ALEX, buildTask, MANAGER, SAM } from '../support/builders';
import { getTask } from '../support/createTaskDevice';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import {
    DEFAULT_WINDOW,
    resizeWindow,
    TABLET_LANDSCAPE,
    TABLET_PORTRAIT,
} from '../support/windowSize';

const BEARING = buildTask({ status: 'in_progress', estimatedMinutes: 120 });
const BELT = buildTask({
    description: 'Track the belt',
    status: 'on_hold',
    holdReason: 'waiting_for_parts',
    estimatedMinutes: 30,
});
const FILTERS = buildTask({
    description: 'Change intake filters',
    assigneeId: ALEX.id,
    dueDate: '2027-01-06',
    estimatedMinutes: 45,
});
const TASKS = [
    BEARING,
    BELT,
    FILTERS,
    buildTask({ description: 'Grease the fan', status: 'completed', estimatedMinutes: 15 }),
    buildTask({ description: 'Repack the gland', assigneeId: null }),
];

async function renderTeam(options) {
    const device = await createTestServices({ user: MANAGER, tasks: TASKS, ...options });
    await renderApp(device, RouteName.TEAM);
    return device;
}

function getMemberRow(name) {
    return screen.getByRole('heading', { name });
}

function buildUsers(userCount) {
    return range(userCount).map((index) => ({
        ...SAM,
        id: `user-${index}`,
        displayName: `Fitter ${index}`,
    }));
}

describe('Team', () => {
    test("opens from a row on the manager's Home that sums up the team", async () => {
        await renderApp(await createTestServices({ user: MANAGER, tasks: TASKS }));

        await pressButton('1 working · 1 task on hold');

        for (const label of ['In progress: 1', 'On hold: 1', 'Overdue: 1', 'In queue: 1']) {
            expect(screen.getByLabelText(label)).toBeOnTheScreen();
        }
    });

    test("shows each person's load, without their completed tasks", async () => {
        await renderTeam();

        expect(getMemberRow('Sam Rivera')).toHaveTextContent(/2 open · 2h 30m planned.*1 on hold/);
        expect(getMemberRow('Alex Novak')).toHaveTextContent(/1 open · 45m planned.*1 overdue/);
        expect(getMemberRow('Morgan Hale (you)')).toHaveTextContent(/No open tasks/);
    });

    test('keeps showing the tasks of a disabled person', async () => {
        await renderTeam({ users: [SAM, MANAGER, { ...ALEX, isActive: false }] });

        expect(getMemberRow('Alex Novak')).toHaveTextContent(/No longer active/);
        expect(screen.getByText(FILTERS.description)).toBeOnTheScreen();
    });

    test('"On hold" leaves the held tasks with their reasons', async () => {
        await renderTeam();

        await pressButton('On hold', 'radio');

        expect(screen.getAllByRole('button', { name: /^Reassign: / })).toHaveLength(1);
        expect(screen.getByText('WO-1042 · Waiting for parts')).toBeOnTheScreen();
    });

    test('a search without a match offers to show everyone', async () => {
        await renderTeam();
        await typeText('Search people', 'Zed');

        await pressButton('Show everyone');

        expect(getMemberRow('Sam Rivera')).toBeOnTheScreen();
    });

    test("a long list of one person's tasks expands on request", async () => {
        await renderTeam({ tasks: range(6).map(() => buildTask({ assigneeId: ALEX.id })) });

        await pressButton('Show 3 more');

        expect(screen.getAllByText(BEARING.description)).toHaveLength(6);
    });

    test('mounts few rows for 5,000 tasks and 300 people', async () => {
        const users = buildUsers(300);
        const tasks = range(5000).map((index) => buildTask({ assigneeId: `user-${index % 300}` }));
        await renderTeam({ users, tasks });
        expect(screen.getAllByText(BEARING.description).length).toBeLessThan(40);
    });

    test('a search finds the last of 300 people', async () => {
        await renderTeam({ users: buildUsers(300) });

        await typeText('Search people', 'fitter 299');

        expect(getMemberRow('Fitter 299')).toBeOnTheScreen();
    });

    test('is closed to a technician', async () => {
        await renderTeam({ user: SAM });

        expect(screen.getByText('For managers only')).toBeOnTheScreen();
    });
});

describe('a task opened on a tablet', () => {
    beforeEach(async () => {
        await resizeWindow(TABLET_LANDSCAPE);
        await renderTeam();
        await pressButton(BELT.description);
    });
    afterEach(() => resizeWindow(DEFAULT_WINDOW));

    test('is beside the list', () => {
        expect(
            within(screen.getByTestId('task-detail')).getByText(BELT.description)
        ).toBeOnTheScreen();
        expect(getMemberRow('Alex Novak')).toBeOnTheScreen();
    });

    test('adds no second Back button', () => {
        expect(screen.getAllByRole('button', { name: 'Back' })).toHaveLength(1);
    });

    test('has a Close button that empties its pane', async () => {
        await pressButton('Close');

        expect(screen.getByText('No task selected')).toBeOnTheScreen();
    });

    test('has the only header after a rotation to portrait', async () => {
        await resizeWindow(TABLET_PORTRAIT);

        expect(screen.getByRole('heading', { name: BELT.description })).toBeOnTheScreen();
        expect(screen.getAllByRole('button', { name: 'Back' })).toHaveLength(1);
    });
});

describe('reassignment', () => {
    async function openSheet(options) {
        const device = await renderTeam(options);
        await pressButton(`Reassign: ${FILTERS.description}`);
        return device;
    }

    test('offers the other people with their load', async () => {
        await openSheet();

        expect(screen.getByRole('radio', { name: 'Sam Rivera' })).toHaveTextContent(
            /2 open · 2h 30m planned/
        );
        expect(screen.queryByRole('radio', { name: 'Alex Novak' })).not.toBeOnTheScreen();
    });

    test('does not offer a disabled person', async () => {
        await openSheet({ users: [ALEX, MANAGER, { ...SAM, isActive: false }] });

        expect(screen.getByRole('radio', { name: 'Morgan Hale (you)' })).toBeOnTheScreen();
        expect(screen.queryByRole('radio', { name: 'Sam Rivera' })).not.toBeOnTheScreen();
    });

    test('moves the task to the chosen person, offline', async () => {
        await openSheet();

        await pressButton('Sam Rivera', 'radio');
        await pressButton('Assign to Sam Rivera');

        expect(getMemberRow('Sam Rivera')).toHaveTextContent(/3 open · 3h 15m planned/);
        expect(screen.getByText('Pending')).toBeOnTheScreen();
    });

    test('returns the task to the queue', async () => {
        await openSheet();

        await pressButton('Return to the queue', 'radio');
        await pressButton('Return to the queue');

        expect(screen.getByLabelText('In queue: 2')).toBeOnTheScreen();
    });

    test('searches a long list of people', async () => {
        const device = await openSheet({ users: [ALEX, ...buildUsers(200)] });

        await typeText('Search people', '199');
        await pressButton('Fitter 199', 'radio');
        await pressButton('Assign to Fitter 199');

        expect(getTask(device, FILTERS.id).assigneeId).toBe('user-199');
    });

    test('refuses a task that was completed while the sheet was open', async () => {
        const device = await openSheet();
        await pressButton('Sam Rivera', 'radio');
        const completedTask = { ...FILTERS, status: 'completed', updatedAtMicros: 2 };
        await runAndSettle(() => device.snapshotService.storeDocuments('tasks', [completedTask]));

        await pressButton('Assign to Sam Rivera');

        expect(screen.getByRole('alert', { name: /already completed/ })).toBeOnTheScreen();
    });
});

describe('the search field at a width of 320 dp', () => {
    afterEach(() => resizeWindow(DEFAULT_WINDOW));

    test.each([
        [1, 'Search people'],
        [1.5, 'Search'],
    ])('at font scale %d has the placeholder "%s"', async (fontScale, expectedPlaceholder) => {
        await resizeWindow({ width: 320, height: 568, fontScale });
        await renderTeam();

        expect(screen.getByLabelText('Search people')).toHaveProp(
            'placeholder',
            expectedPlaceholder
        );
    });
});
