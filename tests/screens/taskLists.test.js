import { HoldReason, Priority, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { buildAssignmentFields } from '@shiftwrench/functions/shared/taskDocument';
import { screen } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { formatRelativeDateHeading } from '../../src/utils/dateFormat';
import {
    ALEX,
    buildAsset,
    buildTask,
    buildTimeEntry,
    buildWorkOrder,
    DEFAULT_ASSET,
    DEFAULT_WORK_ORDER,
    MANAGER,
    SAM,
    TEST_DATE,
} from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import {
    chooseSort,
    closeFilterSheet,
    getCard,
    getCardTitles,
    SEARCH_LABEL,
} from '../support/taskLists';
import {
    DEFAULT_WINDOW,
    resizeWindow,
    TABLET_LANDSCAPE,
    TABLET_PORTRAIT,
} from '../support/windowSize';

const BEARING = 'Replace drive-end bearing';
const BELT = 'Tension the belt';
const GLAND = 'Repack the gland';

const CONVEYOR = buildAsset({ code: 'CV-3', name: 'Infeed conveyor CV-3' });
const BELT_WORK_ORDER = buildWorkOrder({ number: 'WO-987', assetId: CONVEYOR.id });

/** In order of urgency and of due date: BEARING, BELT, GLAND. */
function buildRecords(assigneeId) {
    const taskFieldsList = [
        { description: BEARING, priority: Priority.URGENT, dueDate: '2027-01-09' },
        {
            description: BELT,
            priority: Priority.HIGH,
            dueDate: '2027-01-12',
            assetId: CONVEYOR.id,
            workOrderId: BELT_WORK_ORDER.id,
        },
        { description: GLAND, priority: Priority.HIGH, dueDate: '2027-02-01' },
    ];
    return {
        assets: [DEFAULT_ASSET, CONVEYOR],
        workOrders: [DEFAULT_WORK_ORDER, BELT_WORK_ORDER],
        tasks: taskFieldsList.map((fields) => buildTask({ ...fields, assigneeId })),
    };
}

async function renderList(routeName, records) {
    const device = await createTestServices(records);
    await renderApp(device, routeName);
    return device;
}

function renderQueue(overrides) {
    return renderList(RouteName.QUEUE, { ...buildRecords(null), ...overrides });
}

function renderUpcoming(overrides) {
    return renderList(RouteName.UPCOMING, { ...buildRecords(SAM.id), ...overrides });
}

function setTaskDownload(device, tasks) {
    const downloadProgress = { ...device.getState().downloadProgress, tasks };
    return runAndSettle(() => device.store.setState({ downloadProgress }));
}

async function applyFilter(name, role = 'checkbox') {
    await pressButton(/^Filters/);
    await pressButton(name, role);
    await closeFilterSheet();
}

describe('Queue', () => {
    test('a task is claimed in 2 taps from Home', async () => {
        const task = buildTask({ assigneeId: null });
        const device = await renderList(RouteName.HOME, { tasks: [task] });

        await pressButton('Queue', 'tab');
        await pressButton(`Assign to me: ${BEARING}`);

        expect(device.getState().tasks.get(task.id).assigneeId).toBe(SAM.id);
    });

    test('a double tap does not claim the card that moves up', async () => {
        await renderQueue();

        await pressButton(`Assign to me: ${BEARING}`);
        await pressButton(`Assign to me: ${BELT}`);

        expect(getCardTitles()).toEqual([BELT, GLAND]);
    });

    test('a claim that cannot be stored is reported and leaves the card', async () => {
        const device = await renderQueue();
        device.storage.isFull = true;

        await pressButton(`Assign to me: ${BEARING}`);

        expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
        expect(getCardTitles()).toContain(BEARING);
    });

    test('a handed-over card names the colleague, the reason and the note', async () => {
        const handover = {
            releasedBy: ALEX.id,
            holdReason: HoldReason.END_OF_SHIFT,
            holdNote: 'Guard is off',
        };
        await renderQueue({ tasks: [buildTask({ assigneeId: null, ...handover })] });

        expect(getCard(BEARING)).toHaveTextContent(/From Alex Novak · End of shift: Guard is off/);
    });

    test('a task that was returned without a reason or note reads "Queued"', async () => {
        await renderQueue({ tasks: [buildTask({ assigneeId: null, releasedBy: ALEX.id })] });

        expect(getCard(BEARING)).toHaveTextContent(/Queued/);
    });

    test.each([
        ['Queued', BEARING],
        ['Handed over', BELT],
    ])('the status filter "%s" keeps "%s"', async (statusLabel, expectedTitle) => {
        const [bearingTask, beltTask] = buildRecords(null).tasks;
        const handover = { releasedBy: ALEX.id, holdNote: 'Guard is off' };
        await renderQueue({ tasks: [bearingTask, { ...beltTask, ...handover }] });

        await applyFilter(statusLabel);

        expect(getCardTitles()).toEqual([expectedTitle]);
        expect(getCard(expectedTitle)).toHaveTextContent(statusLabel, { exact: false });
    });

    test('"Assign" offers a manager the people of the site', async () => {
        await renderQueue({ user: MANAGER });

        await pressButton(`Assign: ${BELT}`);

        expect(screen.getByRole('radio', { name: /Alex/ })).toBeOnTheScreen();
    });

    test('a claim that arrives while "Assign" is open makes the manager choose again', async () => {
        const task = buildTask({ assigneeId: null });
        const claimedTask = { ...task, ...buildAssignmentFields(SAM.id, 1), updatedAtMicros: 2 };
        const device = await renderQueue({ user: MANAGER, tasks: [task] });
        await pressButton(`Assign: ${BEARING}`);
        await pressButton(/Alex/, 'radio');

        await runAndSettle(() => device.snapshotService.storeDocuments('tasks', [claimedTask]));

        expect(screen.getByText(/Assigned to Sam Rivera/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Choose a person' })).toBeDisabled();
    });

    test('a technician has only "Assign to me"', async () => {
        await renderQueue();

        expect(screen.getAllByText('Assign to me')).toHaveLength(3);
        expect(screen.queryByText('Assign')).not.toBeOnTheScreen();
    });

    test.each([
        ['Loading the queue…', undefined],
        ['Queue not downloaded yet', { loadedCount: 0, totalCount: null, isComplete: false }],
        ['The queue is empty', { loadedCount: 0, totalCount: 0, isComplete: true }],
    ])('without tasks it reads "%s" when the download is %j', async (expectedText, download) => {
        const device = await renderQueue({ tasks: [] });

        await setTaskDownload(device, download);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('a partly downloaded queue says so above its cards', async () => {
        const device = await renderQueue();
        const download = { loadedCount: 500, totalCount: 5000, isComplete: false };

        await setTaskDownload(device, download);

        expect(screen.getByText('This is only part of the queue')).toBeOnTheScreen();
        expect(getCardTitles()).toHaveLength(3);
    });

    test.each([
        ['with tasks', undefined],
        ['without tasks', { tasks: [] }],
    ])('%s, "Try again" syncs after a failed download', async (_, records) => {
        const device = await renderQueue(records);
        const refreshSpy = jest.spyOn(device.syncService, 'refreshTasks').mockResolvedValue();
        await setTaskDownload(device, { loadedCount: 500, totalCount: 5000, isComplete: false });
        await runAndSettle(() => device.store.setState({ syncError: new Error('Write failed') }));

        await pressButton('Try again');

        expect(refreshSpy).toHaveBeenCalledTimes(1);
    });
});

describe('Upcoming', () => {
    const TOMORROW_HEADING = formatRelativeDateHeading('2027-01-09', TEST_DATE);

    test('groups the tasks by due date', async () => {
        await renderUpcoming();

        expect(screen.getByRole('heading', { name: TOMORROW_HEADING })).toBeOnTheScreen();
        expect(getCardTitles()).toEqual([BEARING, BELT, GLAND]);
    });

    test('drops the date headings once a sort is chosen', async () => {
        await renderUpcoming();

        await pressButton('Sort: Due date');
        await chooseSort('Asset');
        await closeFilterSheet();

        expect(screen.queryByText(TOMORROW_HEADING)).not.toBeOnTheScreen();
        expect(getCardTitles()).toEqual([BEARING, GLAND, BELT]);
    });

    test("loses tomorrow's task at midnight", async () => {
        const device = await renderUpcoming();

        await runAndSettle(() => device.clock.advanceHours(11));

        expect(getCardTitles()).toEqual([BELT, GLAND]);
    });

    test('filters by status', async () => {
        const [bearingTask, beltTask] = buildRecords(SAM.id).tasks;
        await renderUpcoming({ tasks: [bearingTask, { ...beltTask, status: TaskStatus.ON_HOLD }] });

        await applyFilter('On hold');

        expect(getCardTitles()).toEqual([BELT]);
    });
});

describe('search, filters and sort', () => {
    test.each([' BELT ', 'wo987', 'conveyor'])('the query "%s" finds one task', async (query) => {
        await renderQueue();

        await typeText(SEARCH_LABEL, query);

        expect(getCardTitles()).toEqual([BELT]);
        expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    });

    test('filters combine', async () => {
        await renderQueue();

        await applyFilter('High');
        await applyFilter('Next 7 days', 'radio');

        expect(getCardTitles()).toEqual([BELT]);
        expect(screen.getByText('Filters · 2')).toBeOnTheScreen();
    });

    test('the work order filter takes its value from the picker', async () => {
        await renderQueue();
        await pressButton('Filters');

        await pressButton('Work order');
        await pressButton(/WO-987/);
        await closeFilterSheet();

        expect(getCardTitles()).toEqual([BELT]);
    });

    test('a picked date limits the due range', async () => {
        const tasks = [buildTask({ assigneeId: null }), buildRecords(null).tasks[1]];
        await renderQueue({ tasks });
        await pressButton('Filters');
        await pressButton('Pick dates', 'radio');

        await pressButton('Due by: Any date');
        await pressButton('Done');
        await closeFilterSheet();

        expect(getCardTitles()).toEqual([BEARING]);
    });

    test("a filter's chip removes only that filter", async () => {
        await renderQueue();
        await applyFilter('High');
        await applyFilter('Next 7 days', 'radio');

        await pressButton('Remove filter: High');

        expect(getCardTitles()).toEqual([BEARING, BELT]);
    });

    test('the values of one filter share a chip', async () => {
        await renderQueue();

        await applyFilter('Urgent');
        await applyFilter('High');

        expect(screen.getByLabelText('Remove filter: Urgent, High')).toBeOnTheScreen();
    });

    test('an empty result offers to clear the search and the filters', async () => {
        await renderQueue();
        await applyFilter('Urgent');
        await typeText(SEARCH_LABEL, 'belt');

        await pressButton('Clear search and filters');

        expect(getCardTitles()).toEqual([BEARING, BELT, GLAND]);
    });

    test('the labor sort puts the most logged or planned time first', async () => {
        const [bearingTask, beltTask, glandTask] = buildRecords(null).tasks;
        await renderQueue({
            tasks: [bearingTask, { ...beltTask, estimatedMinutes: 45 }, glandTask],
            taskEntries: [buildTimeEntry({ taskId: glandTask.id, authorId: ALEX.id, minutes: 90 })],
        });

        await pressButton('Sort: Suggested');
        await chooseSort('Labor');
        await closeFilterSheet();

        expect(getCardTitles()).toEqual([GLAND, BELT, BEARING]);
    });

    test('Reset restores the default filters and sort', async () => {
        await renderQueue();
        await pressButton('Filters');
        await pressButton('High', 'checkbox');
        await chooseSort('Work order');

        await pressButton('Reset');
        await closeFilterSheet();

        expect(getCardTitles()).toEqual([BEARING, BELT, GLAND]);
    });

    test('the filters and the sort survive a restart', async () => {
        const device = await renderQueue();
        await pressButton('Filters');
        await pressButton('High', 'checkbox');
        await chooseSort('Asset');

        screen.unmount();
        await device.restartApp();
        await device.catalogService.loadCatalog();
        await renderApp(device, RouteName.QUEUE);

        expect(getCardTitles()).toEqual([GLAND, BELT]);
    });

    test("one list's filter does not apply to another list", async () => {
        await renderUpcoming();
        await pressButton('Queue', 'tab');
        await applyFilter('Urgent');

        await pressButton('Upcoming', 'tab');

        expect(getCardTitles()).toEqual([BEARING, BELT, GLAND]);
    });
});

describe('the detail pane without a selection', () => {
    const PLACEHOLDER_TITLE = 'No task selected';

    beforeEach(() => resizeWindow(TABLET_LANDSCAPE));
    afterEach(() => resizeWindow(DEFAULT_WINDOW));

    test('has a placeholder beside a list of tasks', async () => {
        await renderUpcoming();

        expect(screen.getByText(PLACEHOLDER_TITLE)).toBeOnTheScreen();
    });

    test('has no placeholder beside an empty list', async () => {
        await renderUpcoming({ tasks: [] });

        expect(screen.queryByText(PLACEHOLDER_TITLE)).not.toBeOnTheScreen();
    });

    test('has no placeholder beside a search without a match', async () => {
        await renderUpcoming();

        await typeText(SEARCH_LABEL, 'turbine');

        expect(screen.queryByText(PLACEHOLDER_TITLE)).not.toBeOnTheScreen();
    });
});

describe('on a tablet', () => {
    beforeEach(async () => {
        await resizeWindow(TABLET_LANDSCAPE);
        await renderUpcoming();
        await pressButton(BELT);
    });

    afterEach(() => resizeWindow(DEFAULT_WINDOW));

    test('a card opens its task beside the list', () => {
        expect(screen.getByRole('button', { name: BELT, selected: true })).toBeOnTheScreen();
        expect(screen.getByRole('heading', { name: BELT })).toBeOnTheScreen();
    });

    test('the selection survives a rotation there and back', async () => {
        await resizeWindow(TABLET_PORTRAIT);
        await resizeWindow(TABLET_LANDSCAPE);

        expect(screen.getByRole('button', { name: BELT, selected: true })).toBeOnTheScreen();
    });

    test('an open form survives a rotation', async () => {
        await pressButton('Comment');
        await typeText('Your comment', 'Lacing is worn');

        await resizeWindow(TABLET_PORTRAIT);

        expect(screen.getByDisplayValue('Lacing is worn')).toBeOnTheScreen();
    });

    test('in portrait the task covers the list', async () => {
        await resizeWindow(TABLET_PORTRAIT);

        expect(screen.getByRole('heading', { name: BELT })).toBeOnTheScreen();
        expect(getCardTitles()).toEqual([]);
    });

    test("in portrait the task's header replaces the top bar", async () => {
        await resizeWindow(TABLET_PORTRAIT);

        expect(screen.queryByRole('button', { name: 'Settings' })).not.toBeOnTheScreen();
    });

    test('Back restores the top bar', async () => {
        await resizeWindow(TABLET_PORTRAIT);

        await pressButton('Back');

        expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    });

    test('Back uncovers the list', async () => {
        await resizeWindow(TABLET_PORTRAIT);

        await pressButton('Back');

        expect(getCardTitles()).toEqual([BEARING, BELT, GLAND]);
    });
});
