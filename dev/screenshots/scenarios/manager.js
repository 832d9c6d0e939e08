import { MAX_DESCRIPTION_LENGTH } from '@shiftwrench/functions/shared/limits';
import { pressControl } from '../pageActions.js';

const OVERLONG_DESCRIPTION = ''.padEnd(MAX_DESCRIPTION_LENGTH + 1, 'The guard is loose. ');

async function closeAllWorkOrders(control) {
    const workOrders = await control.runInApp(({ userServices }) =>
        userServices.store.getState().workOrders.getAll()
    );
    for (const { id } of workOrders) {
        await control.receiveDocument('workOrders', { id, status: 'closed' });
    }
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'home-task-draft',
        user: 'manager',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('WorkOrder', { workOrderId: 'wo-1042' });
            await control.captureScreen('work-order-offline');
            await control.openRoute('NewTask', { workOrderId: 'wo-1042' });
            await control.captureScreen('add-task-offline');
            await pressControl(page, 'Close');
            await control.openRoute('NewTask');
            await pressControl(page, 'Save task');
            await control.captureScreen('new-task-missing-asset');
            await pressControl(page, 'Close');
            await control.openRoute('NewTask', { assetId: 'asset-P-101' });
            await page.getByLabel('Description').last().fill('Guard is loose on the motor side');
            await control.captureScreen('new-task-offline');
            await control.startApp();
            await page.getByText('Task not saved yet').waitFor();
        },
    },
    {
        name: 'new-task-date-picker',
        user: 'manager',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('NewTask', { assetId: 'asset-P-101' });
            await pressControl(page, /^Due date/);
        },
    },
    {
        name: 'new-task-discard',
        user: 'manager',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('NewTask', { assetId: 'asset-P-101' });
            await page.getByLabel('Description').fill(OVERLONG_DESCRIPTION);
            await pressControl(page, 'Save task');
            await control.captureScreen('new-task-limit');
            await pressControl(page, 'Close');
        },
    },
    {
        name: 'new-task-refused',
        user: 'manager',
        async prepareScreen(page, control) {
            await control.openRoute('NewTask', { assetId: 'asset-P-101' });
            await pressControl(page, 'Existing', 'radio');
            await control.captureScreen('work-order-picker');
            await page.getByRole('searchbox').last().fill('turbine');
            await control.captureScreen('work-order-picker-no-results');
            await pressControl(page, 'Cancel');
            await page.getByLabel('Description').fill('Guard is loose on the motor side');
            await pressControl(page, 'Save task');
            await control.captureScreen('new-task-missing-work-order');
            await pressControl(page, 'Choose a work order');
            await pressControl(page, /^Pump overhaul/);
            await pressControl(page, /^Assign to:/);
            await control.captureScreen('new-task-assignee');
            await pressControl(page, /^Jo /, 'radio');
            await control.denyTaskReads();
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
        name: 'new-task-not-found',
        user: 'manager',
        async prepareScreen(page, control) {
            await control.openRoute('WorkOrder', { workOrderId: 'wo-deleted' });
            await control.captureScreen('work-order-not-found');
            await control.openRoute('NewTask', { refusedTaskId: 'task-deleted' });
            await control.captureScreen('new-task-nothing-to-correct');
            await pressControl(page, 'Close');
            await control.openRoute('NewTask', { problemReportId: 'report-deleted' });
        },
    },
    {
        name: 'work-order-picker-empty',
        user: 'manager',
        async prepareScreen(page, control) {
            await closeAllWorkOrders(control);
            await control.openRoute('NewTask', { assetId: 'asset-P-101' });
            await pressControl(page, 'Existing', 'radio');
        },
    },
    {
        name: 'work-order-open-task',
        user: 'sam',
        devices: ['tablet-landscape'],
        async prepareScreen(page, control) {
            await control.openRoute('WorkOrder', { workOrderId: 'wo-1042' });
            await pressControl(page, /^Replace drive-end bearing/);
        },
    },
    {
        name: 'work-order-closed',
        user: 'sam',
        async prepareScreen(page, control) {
            await control.openRoute('NewTask', { workOrderId: 'wo-1042' });
            await control.captureScreen('add-task-technician');
            await control.receiveDocument('workOrders', { id: 'wo-998', status: 'closed' });
            await control.closeTaskWorkOrder('task-998-1');
            await control.openRoute('WorkOrder', { workOrderId: 'wo-998' });
        },
    },
];
