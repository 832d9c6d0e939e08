// Sign-in, the first download, session renewal, the app lock and recovery from a failure.
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Dimensions, Keyboard, Platform } from 'react-native';
import { RouteName } from '../../src/config/routeNames';
import { ALEX, buildTask, SAM } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { acceptSignIn, CREDENTIALS, suspendApp } from '../support/sessionControls';

const TASK_TITLE = 'Replace drive-end bearing';
const task = buildTask({ description: TASK_TITLE });

let device;

beforeEach(async () => {
    device = await createTestServices({ tasks: [task] });
});

async function submitPassword() {
    await typeText('Password', CREDENTIALS.password);
    await pressButton('Sign in');
}

describe('sign-in', () => {
    beforeEach(async () => {
        await device.sessionService.signOut();
        device.connectivity.setConnected(true);
        await renderApp(device);
    });

    test('asks for a missing username', async () => {
        await submitPassword();

        expect(screen.getByText('Enter your username.')).toBeOnTheScreen();
    });

    test('gives the space of the heading to the form when the keyboard leaves 320 dp', async () => {
        const height = Dimensions.get('window').height - 320;

        await runAndSettle(() =>
            DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } })
        );

        expect(screen.queryByText('Sign in to ShiftWrench')).not.toBeOnTheScreen();
        await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
        expect(screen.getByText('Sign in to ShiftWrench')).toBeOnTheScreen();
    });

    test.each([
        [ErrorCode.INVALID_CREDENTIALS, 'Invalid credentials'],
        [ErrorCode.ACCOUNT_DISABLED, 'Account disabled, contact your administrator'],
        [ErrorCode.NETWORK_UNREACHABLE, 'No network — first sign-in needs a connection'],
        [ErrorCode.CMMS_UNAVAILABLE, /maintenance system/],
        [ErrorCode.TOO_MANY_ATTEMPTS, /Too many attempts/],
    ])('explains %s and keeps the input', async (code, expectedMessage) => {
        device.backend.signIn.mockRejectedValue(new AppError(code, 'exchangeCredentials failed'));
        await typeText('Username', 'sam');

        await submitPassword();

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
        expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
    });
});

describe('first download', () => {
    function setPartsProgress(parts) {
        const { downloadProgress } = device.getState();
        device.store.setState({ downloadProgress: { ...downloadProgress, parts } });
    }

    beforeEach(() => {
        device.store.setState({ hasStartedWorking: false });
        setPartsProgress({ loadedCount: 200, totalCount: 800, isComplete: false });
    });

    test('shows how much of the current step is downloaded', async () => {
        await renderApp(device);

        expect(screen.getByText('200 of 800')).toBeOnTheScreen();
        expect(screen.getByRole('progressbar', { name: 'Parts' })).toHaveAccessibilityValue({
            now: 25,
        });
    });

    test('opens Home when the download ends', async () => {
        await renderApp(device);

        await runAndSettle(() => setPartsProgress({ loadedCount: 800, isComplete: true }));

        expect(screen.getByText(TASK_TITLE)).toBeOnTheScreen();
    });

    test('lets the user start before the parts are in', async () => {
        await renderApp(device);

        await pressButton('Start working');

        expect(screen.getByText(TASK_TITLE)).toBeOnTheScreen();
    });

    test("does not let the user start before the user's own tasks are in", async () => {
        device.store.setState({ workingSetTime: null });

        await renderApp(device);

        expect(screen.getByRole('button', { name: 'Start working' })).toBeDisabled();
    });

    test('sends a new request on "Try again"', async () => {
        await device.goOnline();
        await renderApp(device);
        device.backend.getDocument.mockClear();

        await pressButton('Try again');

        expect(device.backend.getDocument).toHaveBeenCalled();
    });

    test('offers sign-out while there is no connection', async () => {
        await renderApp(device);
        expect(screen.getByText('No connection')).toBeOnTheScreen();

        await pressButton('Sign out');
        await pressButton('Sign out');

        expect(screen.getByText('Sign in to ShiftWrench')).toBeOnTheScreen();
    });

    test('says why the download failed', async () => {
        device.serverService.setConnected(true);
        device.store.setState({ syncError: { code: ErrorCode.STORAGE_WRITE_FAILED } });

        await renderApp(device);

        expect(screen.getByRole('alert')).toHaveTextContent(/Free some space/);
    });

    test('continues after an expired session is renewed', async () => {
        device.clock.advanceHours(17);
        await device.goOnline();
        await renderApp(device);
        acceptSignIn(device, SAM);

        await submitPassword();

        expect(screen.getByText('Getting ready for offline')).toBeOnTheScreen();
    });
});

describe('session renewal', () => {
    beforeEach(async () => {
        device.clock.advanceHours(17);
        await device.goOnline();
        await device.taskService.startTask(task.id);
        await renderApp(device, RouteName.SESSION_RENEWAL);
    });

    test('says how much is waiting to send', () => {
        expect(screen.getByText(/Sign in to send 1 change\./)).toBeOnTheScreen();
    });

    test('needs only the password, and returns to the previous screen', async () => {
        acceptSignIn(device, SAM);

        await submitPassword();

        expect(screen.getByText(TASK_TITLE)).toBeOnTheScreen();
    });
});

test("a change of user discards the previous user's screens and sheets", async () => {
    await device.goOnline();
    await renderApp(device, RouteName.SETTINGS);
    await pressButton(/Appearance/);
    acceptSignIn(device, ALEX);

    await runAndSettle(() => device.signIn(CREDENTIALS));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect(screen.queryByText(TASK_TITLE, { includeHiddenElements: true })).not.toBeOnTheScreen();
    expect(device.crashReporter.reportError).not.toHaveBeenCalled();
});

describe('app lock', () => {
    function lockApp() {
        return runAndSettle(() => suspendApp(device, 6));
    }

    function unlockApp() {
        device.biometrics.authenticateUser.mockResolvedValueOnce(true);
        return pressButton('Unlock');
    }

    beforeEach(async () => {
        await device.lockService.setLockEnabled(true);
        device.biometrics.authenticateUser.mockResolvedValue(false);
    });

    test('renders no content at launch until it is unlocked', async () => {
        await device.restartApp();
        await renderApp(device);
        expect(
            screen.queryByText(TASK_TITLE, { includeHiddenElements: true })
        ).not.toBeOnTheScreen();

        await unlockApp();

        expect(screen.getByText(TASK_TITLE)).toBeOnTheScreen();
    });

    test('hides an open sheet from screen readers and keeps it open', async () => {
        await renderApp(device, RouteName.SETTINGS);
        await pressButton(/Appearance/);

        await lockApp();

        expect(screen.queryByRole('radio', { name: /Dark/ })).not.toBeOnTheScreen();
        await unlockApp();
        expect(screen.getByRole('radio', { name: /Dark/ })).toBeOnTheScreen();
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
});

describe('a database that cannot be opened', () => {
    let schemaVersion;

    beforeEach(async () => {
        schemaVersion = device.storage.getValues('user-sam').get('schemaVersion');
        device.storage.getValues('user-sam').set('schemaVersion', '999');
        await device.restartApp();
        await renderApp(device);
    });

    test('is explained', () => {
        expect(screen.getByText(/newer version of ShiftWrench/)).toBeOnTheScreen();
    });

    test('opens on "Try again" once the cause is fixed', async () => {
        device.storage.getValues('user-sam').set('schemaVersion', schemaVersion);

        await pressButton('Try again');

        expect(screen.getByText(TASK_TITLE)).toBeOnTheScreen();
    });

    test('does not keep other users from signing in', async () => {
        await pressButton('Sign out');

        expect(screen.getByText('Sign in to ShiftWrench')).toBeOnTheScreen();
    });
});

describe('a rendering error', () => {
    beforeEach(async () => {
        await device.timerService.startTimer(task.id);
        // React prints each error that a boundary catches.
        const printError = jest.spyOn(console, 'error').mockImplementation();
        device.store.setState({ lock: null });
        await renderApp(device);
        printError.mockRestore();
    });

    test('is reported', () => {
        expect(device.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
    });

    test('offers a restart that keeps the running timer', async () => {
        await pressButton('Restart');

        expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
        expect(device.getState().timer).toMatchObject({ taskId: task.id });
    });
});
