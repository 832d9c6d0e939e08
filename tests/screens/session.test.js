// Sign-in, the first download, session renewal and recovery from a failure.
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { RouteName } from '../../src/config/routeNames';
import { ALEX, buildTask, SAM } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { acceptSignIn, CREDENTIALS } from '../support/sessionControls';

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

    describe('with a keyboard that leaves 320 dp', () => {
        beforeEach(() => {
            const height = Dimensions.get('window').height - 320;
            return runAndSettle(() =>
                DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } })
            );
        });

        test('hides the heading', () => {
            expect(screen.queryByText('Sign in to ShiftWrench')).not.toBeOnTheScreen();
        });

        test('shows the heading again when the keyboard closes', async () => {
            await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

            expect(screen.getByText('Sign in to ShiftWrench')).toBeOnTheScreen();
        });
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
        device.serverService.setConnected(true);
        device.store.setState({ workingSetTime: null });

        await renderApp(device);

        expect(screen.getByRole('button', { name: 'Start working' })).toBeDisabled();
    });

    test("offers no start when it pauses before the user's own tasks are in", async () => {
        device.store.setState({ workingSetTime: null });

        await renderApp(device);

        expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
        expect(screen.queryByRole('button', { name: 'Start working' })).toBeNull();
    });

    test('sends a new request on "Try again"', async () => {
        await device.goOnline();
        await renderApp(device);
        device.backend.getDocument.mockClear();

        await pressButton('Try again');

        expect(device.backend.getDocument).toHaveBeenCalled();
    });

    test('says when there is no connection', async () => {
        await renderApp(device);

        expect(screen.getByText('No connection')).toBeOnTheScreen();
    });

    test('offers sign-out while there is no connection', async () => {
        await renderApp(device);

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
