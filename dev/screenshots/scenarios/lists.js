import { pressControl } from '../pageActions.js';

const SEARCH_LABEL = 'Task, work order or asset';

function pressFirstButton(page, name) {
    return page.getByRole('button', { name }).first().click();
}

function openTab(page, name) {
    return pressControl(page, name, 'tab');
}

/** Two pinned tasks, one of them timed, and a held task with logged time. */
function recordMorningWork(control) {
    return control.runInApp(async ({ userServices, advanceClock }) => {
        const { taskService, timerService } = userServices;
        await advanceClock(9 * 60);
        await timerService.startTimer('task-987-1');
        await advanceClock(24);
        await taskService.holdTask('task-987-1', {
            holdReason: 'waiting_for_parts',
            holdNote: 'New lacing arrives after lunch',
        });
        await taskService.setPinned('task-1042-1', true);
        await taskService.setPinned('task-1058-1', true);
        await timerService.startTimer('task-1042-1');
        await advanceClock(42);
    });
}

function setTaskDownload(control, download) {
    return control.runInApp(({ userServices: { store } }, tasks) => {
        store.setState({ downloadProgress: { ...store.getState().downloadProgress, tasks } });
    }, download);
}

function setSyncError(control, error) {
    return control.runInApp(
        ({ userServices }, syncError) => userServices.store.setState({ syncError }),
        error
    );
}

/** Gives the unfinished tasks of `assigneeId` to a colleague. Null is the queue. */
async function reassignUnfinishedTasks(control, assigneeId) {
    const tasks = await control.runInApp(
        ({ userServices }, key) => userServices.store.getState().tasks.getGroup('assigneeId', key),
        assigneeId
    );
    for (const task of tasks.filter(({ status }) => status !== 'completed')) {
        await control.reassignTask(task.id, 'user-alex');
    }
}

async function receiveLongNames(control) {
    await control.receiveDocument('tasks', {
        id: 'task-987-1',
        assetId: 'asset-P-101',
        description:
            'Replace the drive-end and non-drive-end bearings, realign the coupling and record the vibration',
    });
    await control.receiveDocument('assets', {
        id: 'asset-P-101',
        name: 'Secondary cooling water circulation pump P-101, standby',
        location: 'Pump house, lower level, behind the heat exchangers',
    });
    await control.receiveDocument('workOrders', {
        id: 'wo-1042',
        title: 'Annual overhaul of the secondary cooling water circulation pumps',
    });
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'home-filtered',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await recordMorningWork(control);
            await control.captureScreen('home');
            await pressControl(page, 'Search and filter');
            await page.getByRole('searchbox', { name: SEARCH_LABEL }).fill('turbine');
            await control.captureScreen('home-no-results');
            await page.getByRole('searchbox', { name: SEARCH_LABEL }).fill('bearing');
            await control.captureScreen('home-search');
            await pressControl(page, 'Filters');
            await pressControl(page, 'Urgent', 'checkbox');
            await pressControl(page, /^Show \d/);
            await pressControl(page, 'Done');
        },
    },
    {
        name: 'home-reordered',
        user: 'sam',
        network: 'offline',
        devices: ['phone'],
        async prepareScreen(page, control) {
            await recordMorningWork(control);
            const handle = page.getByRole('button', { name: 'Reorder Replace drive-end bearing' });
            await handle.hover();
            const { x, y } = await handle.boundingBox();
            await page.mouse.down();
            await control.captureScreen('home-dragging');
            await page.mouse.move(x, y + 180, { steps: 20 });
            await page.mouse.up();
            await page.waitForFunction(() => {
                const { tasks } = window.previewControl.userServices.store.getState();
                return tasks.get('task-1042-1').pinOrder > tasks.get('task-1058-1').pinOrder;
            });
        },
    },
    {
        name: 'home-rotated',
        user: 'sam',
        network: 'offline',
        devices: ['tablet-landscape'],
        async prepareScreen(page, control) {
            await recordMorningWork(control);
            await control.captureScreen('home-no-selection');
            await page.getByTestId('task-card-title').first().click();
            await control.captureScreen('home-two-panes');
            const { width, height } = page.viewportSize();
            await page.setViewportSize({ width: height, height: width });
        },
    },
    {
        name: 'home-sorted-by-labor',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.receiveDocument('tasks', { id: 'task-987-1', assetId: 'asset-missing' });
            await control.runInApp(async ({ userServices, advanceClock }) => {
                const { store, timerService } = userServices;
                await timerService.startTimer('task-987-1');
                await advanceClock(12);
                await timerService.pauseTimer();
                await store.runTransaction((transaction) =>
                    transaction.putRecord('outbox', {
                        ...transaction.state.outbox.getAll()[0],
                        lastError: { code: 'PERMISSION_DENIED', details: {} },
                        isRefused: true,
                    })
                );
            });
            await control.captureScreen('home-change-refused');
            await pressControl(page, 'Search and filter');
            await pressControl(page, 'Filters');
            await page.getByTestId('picker').selectOption({ label: 'Labor' });
            await pressControl(page, /^Show \d/);
        },
    },
    {
        name: 'queue-assign-failed',
        user: 'manager',
        async prepareScreen(page, control) {
            await control.captureScreen('home-manager');
            await openTab(page, 'Queue');
            await control.captureScreen('queue-manager');
            await pressFirstButton(page, /^Assign: /);
            await pressControl(page, /^Jo /, 'radio');
            await control.captureScreen('queue-assign');
            await control.updateDeviceSettings({ isStorageFull: true });
            await pressControl(page, /^Assign to Jo /);
        },
    },
    {
        name: 'queue-storage-full',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await openTab(page, 'Queue');
            await pressFirstButton(page, /^Assign to me: /);
            await control.captureScreen('queue-claimed');
            await control.advanceClock(1);
            await control.updateDeviceSettings({ isStorageFull: true });
            await pressControl(page, 'Assign to me: Find the air leak at the dryer');
        },
    },
    {
        name: 'queue-no-results',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.runInApp(({ userServices }) =>
                userServices.taskService.releaseTask('task-987-1', {
                    holdReason: 'end_of_shift',
                    holdNote: 'Tension is set. It still drifts left at the tail pulley.',
                })
            );
            await openTab(page, 'Upcoming');
            await control.captureScreen('upcoming');
            await openTab(page, 'Queue');
            await control.captureScreen('queue');
            await pressControl(page, 'Filters');
            await pressControl(page, 'Urgent', 'checkbox');
            await pressControl(page, 'High', 'checkbox');
            await pressControl(page, 'Pick dates', 'radio');
            await control.captureScreen('filter-sheet-dates');
            await pressControl(page, 'Next 7 days', 'radio');
            await control.captureScreen('filter-sheet');
            await pressControl(page, /^Show \d/);
            await control.captureScreen('queue-filtered');
            await page.getByRole('searchbox', { name: SEARCH_LABEL }).fill('turbine');
        },
    },
    {
        name: 'work-order-long-text',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await receiveLongNames(control);
            await control.captureScreen('home-long-text');
            await pressFirstButton(page, /^Start timer/);
            await pressControl(page, /^Stop timer/);
            await control.captureScreen('home-time-logged');
            await page.getByRole('alert').waitFor({ state: 'detached' });
            await openTab(page, 'Queue');
            await pressControl(page, 'Filters');
            await pressControl(page, /^Work order/);
            await control.captureScreen('work-order-picker-filter');
            await pressControl(page, /^Annual overhaul/);
            await control.captureScreen('filter-sheet-work-order');
            await pressControl(page, /^Show \d/);
            await control.openRoute('WorkOrder', { workOrderId: 'wo-1042' });
        },
    },
    {
        name: 'queue-empty',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.runInApp(async ({ userServices, advanceClock }) => {
                await userServices.timerService.startTimer('task-1042-1');
                await advanceClock(42);
                await userServices.taskService.completeTask('task-1042-1');
            });
            await reassignUnfinishedTasks(control, 'user-sam');
            await pressControl(page, 'Dismiss notice');
            await control.captureScreen('home-empty');
            await openTab(page, 'Upcoming');
            await control.captureScreen('upcoming-empty');
            await openTab(page, 'Queue');
            await setTaskDownload(control, {
                loadedCount: 500,
                totalCount: 5000,
                isComplete: false,
            });
            await control.captureScreen('queue-partial');
            await setSyncError(control, { code: 'STORAGE_WRITE_FAILED' });
            await control.captureScreen('queue-partial-failed');
            await reassignUnfinishedTasks(control, null);
            await control.captureScreen('queue-download-failed');
            await setSyncError(control, null);
            await control.captureScreen('queue-not-downloaded');
            await setTaskDownload(control, undefined);
            await control.captureScreen('queue-loading');
            await setTaskDownload(control, { loadedCount: 0, totalCount: 0, isComplete: true });
        },
    },
];
