import { pressButton } from '../pageActions.js';

function setUserState(control, changes) {
    return control.runInApp(
        ({ userServices }, state) => userServices.store.setState(state),
        changes
    );
}

function buildDownload(loadedCount, totalCount = loadedCount) {
    return { loadedCount, totalCount, isComplete: loadedCount === totalCount };
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'sign-in-busy',
        user: null,
        async prepareScreen(page, control) {
            await control.captureScreen('sign-in');
            await page.getByLabel('Username').fill('sam');
            await pressButton(page, 'Sign in');
            await control.captureScreen('sign-in-missing-password');
            await page.getByLabel('Password', { exact: true }).fill('wrong password');
            control.rejectFunction('exchangeCredentials', 'INVALID_CREDENTIALS');
            await pressButton(page, 'Sign in');
            await page.getByRole('alert').waitFor();
            await control.captureScreen('sign-in-invalid');
            control.rejectFunction('exchangeCredentials', 'TOO_MANY_ATTEMPTS');
            await pressButton(page, 'Sign in');
            await page.getByText('Too many attempts').waitFor();
            await control.captureScreen('sign-in-too-many-attempts');
            control.rejectFunction('exchangeCredentials', 'ACCOUNT_DISABLED');
            await pressButton(page, 'Sign in');
            await page.getByText('Account disabled').waitFor();
            await control.captureScreen('sign-in-account-disabled');
            await control.updateDeviceSettings({ isOffline: true });
            await pressButton(page, 'Sign in');
            await control.captureScreen('sign-in-offline');
            control.setNetwork('pending');
            await control.updateDeviceSettings({ isOffline: false });
            await pressButton(page, 'Sign in');
        },
    },
    {
        name: 'launch-failed',
        user: null,
        async prepareScreen(_page, control) {
            const setSession = ({ services }, session) => services.sessionStore.setState(session);
            await control.runInApp(setSession, { status: 'loading' });
            await control.captureScreen('launch');
            const error = { code: 'STORAGE_UNREADABLE' };
            await control.runInApp(setSession, { status: 'failed', error });
        },
    },
    {
        name: 'rendering-error',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            // React logs the error that this scenario provokes, which would fail the scenario.
            await page.evaluate(() => {
                console.error = () => {};
            });
            // TaskDetail throws while rendering when its route has no parameters.
            await control.openRoute('TaskDetail');
            await page.getByText('Something went wrong').waitFor();
        },
    },
    {
        name: 'first-download-offline',
        user: 'sam',
        network: 'pending',
        async prepareScreen(_page, control) {
            const downloadProgress = {
                tasks: buildDownload(60),
                assets: buildDownload(1260),
                parts: buildDownload(8000, 20140),
            };
            await setUserState(control, { hasStartedWorking: false, downloadProgress });
            await control.captureScreen('first-download');
            await setUserState(control, { syncError: { code: 'STORAGE_WRITE_FAILED' } });
            await control.captureScreen('first-download-failed');
            await setUserState(control, {
                workingSetTime: null,
                downloadProgress: {},
                syncError: null,
            });
            await control.captureScreen('first-download-starting');
            await control.updateDeviceSettings({ isOffline: true });
        },
    },
    {
        name: 'session-renewal-offline',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.advanceClock(17 * 60);
            await control.runInApp(async ({ userServices: { taskService, timerService } }) => {
                await taskService.completeTask('task-1051-1', { isConfirmedWithoutTime: true });
                await timerService.startTimer('task-1042-1');
            });
            await control.captureScreen('tabs-with-all-bars');
            await control.runInApp(({ userServices }) =>
                userServices.serverService.updateConnection({
                    sessionErrorCode: 'ACCOUNT_DISABLED',
                })
            );
            await control.captureScreen('session-account-disabled');
            await control.openRoute('SessionRenewal');
            await control.captureScreen('session-renewal');
            await page.getByLabel('Password', { exact: true }).fill('any password');
            await pressButton(page, 'Sign in');
        },
    },
    {
        name: 'app-lock-failed',
        user: 'sam',
        settings: { biometrics: 'succeed' },
        async prepareScreen(page, control) {
            await control.runInApp(({ userServices }) =>
                userServices.lockService.setLockEnabled(true)
            );
            await control.updateDeviceSettings({ biometrics: 'fail' });
            await control.suspendApp(6);
            await control.captureScreen('app-lock');
            await pressButton(page, 'Unlock');
            await pressButton(page, 'Unlock');
        },
    },
];
