import { pressButton } from '../pageActions.js';

const REPORT_DEFAULTS = {
    sourceTaskId: null,
    status: 'open',
    resolvedBy: null,
    resolvedAt: null,
    convertedTaskId: null,
    dismissalReason: '',
    sequenceNumberByDeviceId: {},
};

const REPORTS = [
    {
        id: 'report-belt',
        assetId: 'asset-CV-3',
        authorId: 'user-sam',
        sourceTaskId: 'task-987-1',
        priority: 'urgent',
        description: 'Belt jammed at the tail pulley',
    },
    {
        id: 'report-guard',
        assetId: 'asset-P-101',
        authorId: 'user-alex',
        priority: 'normal',
        description:
            'Coupling guard rattles at full speed. Two of its four bolts are missing and the bracket is cracked along the weld. It started after the night shift restarted the pump.\n\nI tied the guard back with wire, but it still touches the coupling when the standby pump cuts in.',
    },
    {
        id: 'report-bearing',
        assetId: 'asset-P-101',
        authorId: 'user-sam',
        priority: 'high',
        description: 'Drive-end bearing runs hot',
        status: 'converted',
        resolvedBy: 'user-morgan',
        convertedTaskId: 'task-1042-1',
    },
    {
        id: 'report-drip',
        assetId: 'asset-P-101',
        authorId: 'user-sam',
        priority: 'low',
        description: 'Slow drip from the gland',
        status: 'dismissed',
        resolvedBy: 'user-morgan',
        dismissalReason: 'A drip every few seconds keeps the packing cool.',
    },
    {
        id: 'report-gauge',
        assetId: 'asset-P-101',
        authorId: 'user-sam',
        priority: 'normal',
        description: 'Discharge gauge glass is cracked',
        status: 'converted',
        resolvedBy: 'user-morgan',
    },
];

async function receiveReports(control) {
    await control.advanceClock(9 * 60);
    const now = await control.runInApp(({ adapters }) => adapters.clock.getTime());
    for (const [index, report] of REPORTS.entries()) {
        await control.receiveDocument('problemReports', {
            ...REPORT_DEFAULTS,
            createdAt: now - index * 5 * 3_600_000,
            resolvedAt: report.resolvedBy ? now - index * 600_000 : null,
            ...report,
        });
    }
}

function addDraftPhotos(control) {
    return control.runInApp(async ({ userServices, captureScene }) => {
        for (const sceneIndex of [0, 1, 2]) {
            const uri = await captureScene(sceneIndex);
            const [{ values }] = userServices.store.getState().drafts.getAll();
            await userServices.mediaService.addPhoto({ reportId: values.reportId, uri });
        }
    });
}

/** The rules deny every request for a report that is missing or on another site. */
function denyReportRequests(page) {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    return page.route(/:(batchGet|commit)/, (route, request) =>
        request.postData()?.includes('/documents/problemReports/')
            ? route.fulfill({ status: 403, json: {}, headers })
            : route.fallback()
    );
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'report-conversion-pending',
        user: 'manager',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('ProblemReports');
            await control.captureScreen('reports-empty');
            await control.openRoute('ProblemReport', { reportId: 'report-missing' });
            await control.captureScreen('report-not-downloaded');
            await pressButton(page, 'Go back');
            await pressButton(page, 'Back');
            await receiveReports(control);
            await control.openRoute('ProblemReports');
            await control.captureScreen('reports-manager');
            await pressButton(page, /^Coupling guard/);
            await control.captureScreen('report-long-text');
            await pressButton(page, /^(Back|Close)$/);
            await pressButton(page, /^Belt jammed/);
            await control.captureScreen('report-open');
            await pressButton(page, 'Dismiss');
            await pressButton(page, 'Dismiss report');
            await control.captureScreen('report-dismiss');
            await page.getByRole('button', { name: 'Close sheet' }).dispatchEvent('click');
            await pressButton(page, 'Create task');
            await control.captureScreen('new-task-from-report');
            await pressButton(page, 'Save task');
            await page.getByText('Task is in the queue').waitFor({ state: 'hidden' });
        },
    },
    {
        name: 'report-loading',
        user: 'manager',
        async prepareScreen(_page, control) {
            await control.runInApp(({ userServices }) => userServices.syncService.runSync());
            await control.openRoute('ProblemReport', { reportId: 'report-missing' });
        },
    },
    {
        name: 'reports-downloading',
        user: 'manager',
        async prepareScreen(page, control) {
            await denyReportRequests(page);
            await control.denyTaskReads();
            await control.openRoute('ProblemReport', { reportId: 'report-missing' });
            await page.getByText('Report not found').waitFor();
            await control.captureScreen('report-not-found');
            await pressButton(page, 'Go back');

            await receiveReports(control);
            await control.rejectFunction('createWorkOrderTask', 'CMMS_REFUSED', {
                reason: 'The cost center is locked.',
            });
            await control.openRoute('ProblemReport', { reportId: 'report-belt' });
            await pressButton(page, 'Create task');
            await pressButton(page, 'Save task');
            await page.getByRole('button', { name: 'Correct task' }).waitFor();
            await page.getByText('Task is in the queue').waitFor({ state: 'hidden' });
            await control.captureScreen('report-conversion-refused');

            await control.updateDeviceSettings({ isOffline: true });
            await control.runInApp(({ userServices }) =>
                userServices.catalogService.clearCatalog()
            );
            await control.openRoute('ProblemReports');
        },
    },
    {
        name: 'report-other-site',
        user: 'sam',
        settings: { isOffline: true },
        async prepareScreen(page, control) {
            await denyReportRequests(page);
            await control.runInApp(
                async ({ userServices: { store } }, payload) => {
                    await store.runTransaction((transaction) =>
                        transaction.enqueueItem({
                            entity: 'problemReports',
                            entityId: payload.id,
                            taskId: null,
                            op: 'create',
                            payload,
                        })
                    );
                },
                { ...REPORT_DEFAULTS, ...REPORTS[0], siteId: 'harbor', createdAt: Date.now() }
            );
            await control.updateDeviceSettings({ isOffline: false });
            await control.openRoute('SyncStatus');
            await page.getByText('Needs your attention', { exact: true }).waitFor();
        },
    },
    {
        name: 'report-with-photos',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('ProblemReports');
            await control.captureScreen('reports-technician-empty');
            await pressButton(page, 'Report a problem');
            await pressButton(page, 'Send report');
            await control.captureScreen('report-form-no-asset');
            await pressButton(page, 'Close');
            await receiveReports(control);
            await control.openRoute('ProblemReport', { reportId: 'report-drip' });
            await control.captureScreen('report-dismissed');
            await control.openRoute('ProblemReport', { reportId: 'report-gauge' });
            await control.captureScreen('report-conversion-unconfirmed');
            await control.openRoute('NewProblemReport', { assetId: 'asset-CV-3' });
            await pressButton(page, 'Send report');
            await control.captureScreen('report-form-empty');
            await page.getByLabel('What is wrong?').fill('Belt edge is fraying at the splice');
            await addDraftPhotos(control);
            await control.captureScreen('report-form');
            await control.updateDeviceSettings({ isStorageFull: true });
            await pressButton(page, 'Send report');
            await control.captureScreen('report-form-save-failed');
            await control.updateDeviceSettings({ isStorageFull: false });

            await control.startApp();
            await page.getByRole('button', { name: /^Your reports/ }).waitFor();
            await control.captureScreen('reports-home-shortcut');
            await pressButton(page, /^Your reports/);
            await control.captureScreen('reports-technician');
            await pressButton(page, /^Belt edge/);
            await pressButton(page, 'Send report');
            await pressButton(page, /^Belt edge.*By you/);
            await page.getByText(/^Report saved/).waitFor({ state: 'hidden' });
        },
    },
];
