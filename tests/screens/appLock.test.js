import { screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { RouteName } from '../../src/config/routeNames';
import { buildTask, SAM } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { suspendApp } from '../support/sessionControls';

const TASK_TITLE = 'Replace drive-end bearing';
const task = buildTask({ description: TASK_TITLE });

let device;

function lockApp() {
    return runAndSettle(() => suspendApp(device, 6));
}

function unlockApp() {
    device.biometrics.authenticateUser.mockResolvedValueOnce(true);
    return pressButton('Unlock');
}

beforeEach(async () => {
    device = await createTestServices({ tasks: [task] });
    await device.lockService.setLockEnabled(true);
    device.biometrics.authenticateUser.mockResolvedValue(false);
});

test('renders no content at launch until it is unlocked', async () => {
    await device.restartApp();
    await renderApp(device);
    expect(screen.queryByText(TASK_TITLE, { includeHiddenElements: true })).not.toBeOnTheScreen();

    await unlockApp();

    expect(screen.getByText(TASK_TITLE)).toBeOnTheScreen();
});

describe('with an open sheet', () => {
    beforeEach(async () => {
        await renderApp(device, RouteName.SETTINGS);
        await pressButton(/Appearance/);
        await lockApp();
    });

    test('hides the sheet from screen readers', () => {
        expect(screen.queryByRole('radio', { name: /Dark/ })).not.toBeOnTheScreen();
    });

    test('shows the sheet again after the unlock', async () => {
        await unlockApp();

        expect(screen.getByRole('radio', { name: /Dark/ })).toBeOnTheScreen();
    });
});

test('shows only the logo in the app switcher', async () => {
    await renderApp(device);

    await runAndSettle(() => device.appLifecycle.setState('inactive'));

    expect(screen.getByLabelText('ShiftWrench')).toBeOnTheScreen();
    expect(screen.queryByText(TASK_TITLE)).not.toBeOnTheScreen();
});

test('dismisses the keyboard', async () => {
    await renderApp(device);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await lockApp();

    expect(dismissKeyboard).toHaveBeenCalled();
});

test("leaves the app on Android's back button and closes no screen", async () => {
    await renderApp(device);
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');

    await lockApp();

    platformOverride.restore();
    const [, handleBackPress] = addListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
});

test('offers sign-out after the third failed attempt', async () => {
    await renderApp(device);
    await lockApp();
    await pressButton('Unlock');
    expect(screen.queryByRole('button', { name: 'Sign out' })).not.toBeOnTheScreen();

    await pressButton('Unlock');
    await pressButton('Sign out');

    expect(screen.getByText('Sign in to ShiftWrench')).toBeOnTheScreen();
});

test('opens a pressed notification only after the unlock', async () => {
    await device.restartApp();
    device.localNotifications.pressNotification({ data: { userId: SAM.id, taskId: task.id } });
    const { navigationRef } = await renderApp(device);
    expect(screen.getByText('ShiftWrench is locked')).toBeOnTheScreen();

    await unlockApp();

    expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: RouteName.TASK_DETAIL,
        params: { taskId: task.id },
    });
});
