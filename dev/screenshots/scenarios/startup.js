function waitForSync(page) {
    return page.waitForFunction(
        () => window.previewControl.userServices.store.getState().lastSyncedAt !== null
    );
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    { name: 'startup-technician', user: 'sam', prepareScreen: waitForSync },
    { name: 'startup-manager', user: 'manager', prepareScreen: waitForSync },
    {
        name: 'startup-notification',
        user: 'sam',
        async prepareScreen(page, control) {
            await waitForSync(page);
            await control.emitPush({
                taskId: 'task-1042-1',
                taskTitle: 'Replace drive-end bearing',
                workOrderNumber: 'WO-1042',
                assetName: 'Cooling water pump P-101',
            });
            await page.getByRole('button', { name: 'Dismiss notification' }).waitFor();
        },
    },
];
