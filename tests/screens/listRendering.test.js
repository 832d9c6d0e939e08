// Counts the renders and list computations that a change causes.
import { fireEvent, screen } from '@testing-library/react-native';
import { range, uniq } from 'es-toolkit';
import AppText from '../../src/components/common/AppText';
import TaskCard from '../../src/components/task/TaskCard';
import { RouteName } from '../../src/config/routeNames';
import { buildTaskList, TaskListName } from '../../src/domain/taskList';
import { buildTaskRow } from '../../src/domain/taskListRow';
import { RecordTable } from '../../src/store/RecordTable';
import { buildAsset, buildTask, TEST_DATE } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { connectIdleBackend } from '../support/syncControls';
import { getCardTitles, SEARCH_LABEL } from '../support/taskLists';

function mockExport(modulePath, exportName) {
    const actualModule = jest.requireActual(modulePath);
    return { __esModule: true, ...actualModule, [exportName]: jest.fn(actualModule[exportName]) };
}

jest.mock('../../src/components/common/AppText', () =>
    mockExport('../../src/components/common/AppText', 'default')
);
jest.mock('../../src/components/task/TaskCard', () =>
    mockExport('../../src/components/task/TaskCard', 'default')
);
jest.mock('../../src/domain/taskList', () =>
    mockExport('../../src/domain/taskList', 'buildTaskList')
);
jest.mock('../../src/domain/taskListRow', () =>
    mockExport('../../src/domain/taskListRow', 'buildTaskRow')
);

/** FlashList's Jest setup measures a list as 900 dp and each card as 100 dp. */
const CARD_HEIGHT = 100;
const MAX_MOUNTED_CARD_COUNT = 30;

/** Mounts Home with three tasks and a running timer on the first, and Queue in front of it. */
async function renderLists({ queuedCount = 20 } = {}) {
    const ownTasks = range(3).map((index) => buildTask({ description: `Inspect pump ${index}` }));
    const queuedTasks = range(queuedCount).map((index) =>
        buildTask({
            id: `queued-${String(index).padStart(4, '0')}`,
            description: `Grease point ${index}`,
            assigneeId: null,
        })
    );
    const device = await createTestServices({ tasks: [...ownTasks, ...queuedTasks] });
    await device.timerService.startTimer(ownTasks[0].id);
    await renderApp(device, RouteName.QUEUE);
    jest.clearAllMocks();
    return { device, ownTasks };
}

function addTime(device, task) {
    return runAndSettle(() =>
        device.entryService.addManualTime({ taskId: task.id, minutes: 15, workDate: TEST_DATE })
    );
}

function getRenderedTaskIds() {
    return uniq(TaskCard.mock.calls.map(([props]) => props.row.id));
}

test('a timer tick renders only timer text', async () => {
    const { device } = await renderLists();

    await runAndSettle(() => device.clock.advanceSeconds(1));

    expect(uniq(AppText.mock.calls.map(([props]) => props.children))).toEqual(['0:00:01']);
    expect(getRenderedTaskIds()).toEqual([]);
});

test('an edit renders only its own card', async () => {
    const { device, ownTasks } = await renderLists();

    await addTime(device, ownTasks[1]);

    expect(getRenderedTaskIds()).toEqual([ownTasks[1].id]);
});

test('an edit of a pinned task renders only its own card', async () => {
    const { device, ownTasks } = await renderLists();
    await runAndSettle(() => device.taskService.setPinned(ownTasks[0].id, true));
    await runAndSettle(() => device.taskService.setPinned(ownTasks[1].id, true));
    TaskCard.mockClear();

    await addTime(device, ownTasks[1]);

    expect(getRenderedTaskIds()).toEqual([ownTasks[1].id]);
});

test("edits of the user's own task do not rebuild the queue", async () => {
    const { device, ownTasks } = await renderLists();

    await addTime(device, ownTasks[1]);
    await runAndSettle(() => device.taskService.startTask(ownTasks[1].id));

    const listNames = buildTaskList.mock.calls.map(([options]) => options.listName);
    expect(uniq(listNames)).toEqual([TaskListName.HOME]);
});

test('a download of unrelated assets rebuilds no list', async () => {
    const { device } = await renderLists();

    await runAndSettle(() => device.catalogService.storePage('assets', [buildAsset()], {}));

    expect(buildTaskList).not.toHaveBeenCalled();
});

test('an idle poll renders nothing', async () => {
    const { device } = await renderLists();
    await runAndSettle(() => connectIdleBackend(device));
    jest.clearAllMocks();

    await runAndSettle(() => device.syncService.runSync());

    expect(device.backend.queryDocuments).toHaveBeenCalled();
    expect(AppText).not.toHaveBeenCalled();
});

test('an offline edit lists neither the outbox nor all tasks or entries', async () => {
    const { device, ownTasks } = await renderLists();
    const getAllSpy = jest.spyOn(RecordTable.prototype, 'getAll');

    await addTime(device, ownTasks[1]);

    const isListed = (tableName) => getAllSpy.mock.contexts.includes(device.getState()[tableName]);
    expect(['outbox', 'tasks', 'taskEntries'].filter(isListed)).toEqual([]);
    getAllSpy.mockRestore();
});

test('the first opening of the queue builds no row', async () => {
    const tasks = [buildTask({ description: 'Grease the fan', assigneeId: null })];
    const device = await createTestServices({ tasks });
    await device.catalogSearchService.requestUpdate();
    buildTaskRow.mockClear();

    await renderApp(device, RouteName.QUEUE);

    expect(getCardTitles()).toEqual(['Grease the fan']);
    expect(buildTaskRow).not.toHaveBeenCalled();
});

describe('with 5,000 queued tasks', () => {
    beforeEach(() => renderLists({ queuedCount: 5000 }));

    test('only the cards near the top are mounted', () => {
        expect(getCardTitles()[0]).toBe('Grease point 0');
        expect(getCardTitles().length).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
    });

    test('scrolling replaces the mounted cards', async () => {
        const nativeEvent = {
            contentOffset: { x: 0, y: 50 * CARD_HEIGHT },
            contentSize: { width: 400, height: 5000 * CARD_HEIGHT },
            layoutMeasurement: { width: 400, height: 900 },
        };

        await runAndSettle(() =>
            fireEvent.scroll(screen.getByTestId('task-list'), { nativeEvent })
        );

        expect(getCardTitles()).toContain('Grease point 52');
        expect(getCardTitles().length).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
    });

    test('a claim builds only the row of the claimed task', async () => {
        await pressButton('Assign to me: Grease point 0');

        expect(buildTaskRow.mock.calls.map(([{ task }]) => task.id)).toEqual(['queued-0000']);
    });

    test('a search finds the last task without building a row', async () => {
        await typeText(SEARCH_LABEL, 'point 4999');

        expect(getCardTitles()).toEqual(['Grease point 4999']);
        expect(buildTaskRow).not.toHaveBeenCalled();
    });
});
