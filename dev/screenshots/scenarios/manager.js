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
            'Coupling guard rattles at full speed. Two of its four bolts are missing and the bracket is cracked along the weld.',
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
];

function pressControl(page, name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).last().click();
}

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

async function receiveTeamActivity(control) {
    const [firstTaskId, secondTaskId] = await control.runInApp(({ userServices }) =>
        userServices.store
            .getState()
            .tasks.getGroup('assigneeId', 'user-alex')
            .map((task) => task.id)
    );
    await control.receiveDocument('tasks', { id: firstTaskId, status: 'in_progress' });
    await control.receiveDocument('tasks', {
        id: secondTaskId,
        status: 'on_hold',
        holdReason: 'waiting_for_parts',
    });
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'team-many-people',
        user: 'manager',
        async prepareScreen(page, control) {
            await receiveReports(control);
            await receiveTeamActivity(control);
            await control.captureScreen('team-home-shortcuts');
            await control.openRoute('Team');
            await control.captureScreen('team');
            await page
                .getByRole('button', { name: /^Reassign: / })
                .first()
                .click();
            await pressControl(page, /^Jo /, 'radio');
            await control.captureScreen('team-reassign');
            await page.getByRole('button', { name: 'Close sheet' }).dispatchEvent('click');
            await page.getByRole('searchbox').last().fill('Zed');
            await control.captureScreen('team-no-results');
            await pressControl(page, 'Show everyone');
            const names = [
                'Ana Ruiz',
                'Bo Chen',
                'Ines Castellanos-Montgomery',
                'Ravi Rao',
                'Uma Vik',
            ];
            for (const [index, displayName] of names.entries()) {
                const user = { id: `user-extra-${index}`, displayName, isActive: true };
                await control.receiveDocument('users', user);
            }
            await page
                .getByRole('button', { name: /^Reassign: / })
                .first()
                .click();
        },
    },
    {
        name: 'team-two-panes',
        user: 'manager',
        network: 'offline',
        devices: ['tablet-landscape'],
        async prepareScreen(page, control) {
            await receiveTeamActivity(control);
            await control.openRoute('Team');
            await pressControl(page, /Waiting for parts/);
        },
    },
    {
        name: 'new-task-offline',
        user: 'manager',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('ProblemReports');
            await control.captureScreen('reports-empty');
            await control.openRoute('ProblemReport', { reportId: 'report-missing' });
            await control.captureScreen('report-not-downloaded');
            await control.openRoute('WorkOrder', { workOrderId: 'wo-1042' });
            await control.captureScreen('work-order-offline');
            await control.openRoute('NewTask');
            await pressControl(page, 'Save task');
            await control.captureScreen('new-task-missing-asset');
            await pressControl(page, 'Close');
            await control.openRoute('NewTask', { assetId: 'asset-P-101' });
            await page.getByLabel('Description').last().fill('Guard is loose on the motor side');
        },
    },
    {
        name: 'new-task-refused',
        user: 'manager',
        async prepareScreen(page, control) {
            await control.openRoute('NewTask', { assetId: 'asset-P-101' });
            await pressControl(page, 'Existing', 'radio');
            await control.captureScreen('work-order-picker');
            await pressControl(page, /WO-1042/);
            await page.getByLabel('Description').fill('Guard is loose on the motor side');
            await pressControl(page, /^Assign to:/);
            await control.captureScreen('new-task-assignee');
            await pressControl(page, /^Jo /, 'radio');
            await control.rejectFunction('createWorkOrderTask', 'WORK_ORDER_CLOSED');
            await pressControl(page, 'Save task');
            await page.getByText(/^Task assigned to/).click();
            const refusedTaskId = await control.runInApp(async ({ userServices }) => {
                await userServices.syncService.pushChanges();
                return userServices.store.getState().outbox.getAll()[0].entityId;
            });
            await control.openRoute('NewTask', { refusedTaskId });
        },
    },
    {
        name: 'report-conversion-pending',
        user: 'manager',
        network: 'offline',
        async prepareScreen(page, control) {
            await receiveReports(control);
            await control.openRoute('ProblemReports');
            await control.captureScreen('reports-manager');
            await pressControl(page, /^Belt jammed/);
            await control.captureScreen('report-open');
            await pressControl(page, 'Dismiss');
            await pressControl(page, 'Dismiss report');
            await control.captureScreen('report-dismiss');
            await page.getByRole('button', { name: 'Close sheet' }).dispatchEvent('click');
            await pressControl(page, 'Create task');
            await control.captureScreen('new-task-from-report');
            await pressControl(page, 'Save task');
            await page.getByText('Task is in the queue').click();
        },
    },
    {
        name: 'report-form',
        user: 'sam',
        async prepareScreen(page, control) {
            await receiveReports(control);
            await control.captureScreen('reports-home-shortcut');
            await control.openRoute('ProblemReport', { reportId: 'report-drip' });
            await control.captureScreen('report-dismissed');
            await control.openRoute('NewTask', { workOrderId: 'wo-1042' });
            await control.captureScreen('add-task-technician');
            await control.receiveDocument('workOrders', { id: 'wo-998', status: 'closed' });
            await control.closeTaskWorkOrder('task-998-1');
            await control.openRoute('WorkOrder', { workOrderId: 'wo-998' });
            await control.captureScreen('work-order-closed');
            await control.openRoute('NewProblemReport', { assetId: 'asset-CV-3' });
            await page.getByLabel('What is wrong?').fill('Belt edge is fraying at the splice');
            await control.runInApp(async ({ userServices, captureScene }) => {
                const uri = await captureScene(0);
                const [{ values }] = userServices.store.getState().drafts.getAll();
                await userServices.mediaService.addPhoto({ reportId: values.reportId, uri });
            });
        },
    },
];
