import { pressButton } from '../pageActions.js';

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'settings-appearance',
        user: 'sam',
        settings: { biometrics: 'succeed' },
        async prepareScreen(page, control) {
            await pressButton(page, 'Settings');
            await page.getByText('Last synced').waitFor();
            await control.updateDeviceSettings({ isOffline: true });
            await control.runInApp(async ({ userServices: { taskService, timerService } }) => {
                await taskService.completeTask('task-1051-1', { isConfirmedWithoutTime: true });
                await timerService.startTimer('task-1042-1');
            });
            await page.getByRole('switch', { name: 'App lock' }).click();
            await control.captureScreen('settings');
            await pressButton(page, 'Sign out');
            await control.captureScreen('settings-sign-out');
            await pressButton(page, 'Cancel');
            await pressButton(page, /^Cache size/);
            await control.captureScreen('settings-clear-cache');
            await pressButton(page, 'Cancel');
            await control.closeTaskWorkOrder('task-1042-1');
            await pressButton(page, 'Dismiss notice');
            await control.captureScreen('settings-needs-attention');
            await pressButton(page, /^Appearance/);
        },
    },
    {
        name: 'settings-sign-out-all-sent',
        user: 'manager',
        settings: { biometrics: 'notEnrolled', notificationsPermission: 'requestable' },
        async prepareScreen(page, control) {
            await control.captureScreen('notification-prompt');
            await control.updateDeviceSettings({ notificationsPermission: 'blocked' });
            await pressButton(page, 'Settings');
            await control.runInApp(({ userServices: { store } }) =>
                store.setState({
                    profile: {
                        ...store.getState().profile,
                        displayName: 'Maria Guadalupe Fernández de la Torre',
                        siteName: 'Riverside bottling and distribution center, north campus',
                    },
                })
            );
            await control.captureScreen('settings-unavailable');
            await pressButton(page, 'Sign out');
        },
    },
];
