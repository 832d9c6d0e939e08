import { pressButton, scrollToHeading } from '../pageActions.js';

const ASSET_ID = 'asset-P-101';
const WORK_ORDER_ID = 'wo-1042';
const QUEUED_TASK_DESCRIPTIONS = ['Check the guard', 'Clean the strainer', 'Repaint the base'];

async function receiveLongTexts(control) {
    await control.receiveDocument('assets', {
        id: ASSET_ID,
        code: 'RIV-UTIL-CW-PMP-000101-A',
        name: 'Primary closed-loop cooling water circulation pump, east header P-101',
        location: 'Pump house, lower level, behind the chemical dosing skid',
    });
    await control.receiveDocument('workOrders', {
        id: WORK_ORDER_ID,
        number: 'WO-2027-RIV-0001042',
        title: 'Annual overhaul of the east header pumps during the planned shutdown',
    });
    await control.receiveDocument('tasks', {
        id: 'task-1042-1',
        description:
            'Replace the drive-end and non-drive-end bearings, renew both lip seals, realign the coupling and record the vibration at full speed',
    });
}

function markHistoryAsPartial(control) {
    return control.runInApp(
        ({ userServices, adapters }, assetId) =>
            userServices.catalogService.saveRecords('assetDownloads', [
                {
                    id: assetId,
                    savedAt: adapters.clock.getTime(),
                    olderHistoryCursor: ['2020-01-01', 'history-1'],
                },
            ]),
        ASSET_ID
    );
}

async function receiveQueuedTasks(control) {
    const queuedTask = await control.runInApp(({ userServices }) =>
        userServices.store.getSnapshot('tasks', 'task-1042-2')
    );
    for (const [index, description] of QUEUED_TASK_DESCRIPTIONS.entries()) {
        await control.receiveDocument('tasks', {
            ...queuedTask,
            id: `task-queued-${index}`,
            description,
        });
    }
}

function saveHandoverHistory(control) {
    return control.runInApp(
        ({ userServices: { store, catalogService } }, assetId) =>
            catalogService.saveRecords('assetHistory', [
                {
                    id: 'history-handover',
                    assetId,
                    taskId: 'task-1042-2',
                    date: store.getState().today,
                    summary: 'Repack the gland',
                    technicianName: 'Alex Novak',
                    laborMinutes: 95,
                    parts: [],
                },
            ]),
        ASSET_ID
    );
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'asset-long-text',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('Asset', { assetId: ASSET_ID });
            await control.captureScreen('asset');
            await scrollToHeading(page, /^Labor/);
            await control.captureScreen('asset-history');
            await markHistoryAsPartial(control);
            await page.getByRole('button', { name: 'Show older history' }).scrollIntoViewIfNeeded();
            await control.captureScreen('asset-older-history');
            await control.openRoute('Asset', { assetId: 'asset-removed' });
            await control.captureScreen('asset-missing');
            await pressButton(page, 'Go back');
            await receiveLongTexts(control);
            await control.runInApp(({ userServices }) =>
                userServices.timerService.startTimer('task-1042-1')
            );
            await control.captureScreen('home-long-number');
            await control.openRoute('WorkOrder', { workOrderId: WORK_ORDER_ID });
            await control.captureScreen('work-order-long-number');
            await control.openRoute('NewTask', { workOrderId: WORK_ORDER_ID });
            await control.captureScreen('add-task-long-text');
            await control.openRoute('Asset', { assetId: ASSET_ID });
        },
    },
    {
        name: 'asset-unfinished-work',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await receiveQueuedTasks(control);
            await saveHandoverHistory(control);
            await control.runInApp(({ userServices }) =>
                userServices.catalogService.storePage('tasks', [], {
                    download: { loadedCount: 500, totalCount: 5000, isComplete: false },
                })
            );
            await control.openRoute('Asset', { assetId: ASSET_ID });
            await page.getByText('More may appear here.').scrollIntoViewIfNeeded();
            await control.captureScreen('asset-tasks-downloading');
            await scrollToHeading(page, /^Labor/);
        },
    },
    {
        name: 'asset-loading',
        user: 'manager',
        async prepareScreen(page, control) {
            await control.receiveDocument('assets', {
                id: 'asset-new',
                code: 'F-9',
                name: 'Extraction fan F-9',
                location: 'Welding bay',
            });
            await control.openRoute('Asset', { assetId: 'asset-new' });
            await page.getByText('No services yet').waitFor();
            await control.captureScreen('asset-no-services');
            await control.setNetwork('pending');
            await control.openRoute('Asset', { assetId: ASSET_ID });
            await scrollToHeading(page, /^History/);
        },
    },
    {
        name: 'asset-history-failed',
        user: 'manager',
        async prepareScreen(page, control) {
            await page.route(/:runQuery/, (route, request) =>
                request.postData()?.includes('assetHistory')
                    ? route.fulfill({
                          status: 503,
                          json: {},
                          headers: { 'Access-Control-Allow-Origin': '*' },
                      })
                    : route.fallback()
            );
            await control.openRoute('Asset', { assetId: ASSET_ID });
            await page.getByRole('heading', { name: 'The history did not load' }).waitFor();
            await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'work-order-task',
        user: 'manager',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('Asset', { assetId: ASSET_ID });
            await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
            await control.captureScreen('asset-not-downloaded');
            await control.openRoute('WorkOrder', { workOrderId: 'wo-removed' });
            await control.captureScreen('work-order-missing');
            await control.openRoute('WorkOrder', { workOrderId: WORK_ORDER_ID });
            await pressButton(page, /^Repack the gland/);
        },
    },
];
