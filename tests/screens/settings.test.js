import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { screen } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { selectPreference } from '../../src/store/selectors/preferences';
import { THEMES } from '../../src/theme';
import { buildPart, buildTask, SAM, TEST_TIME } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { buildJpegBytes } from '../support/sampleImages';
import { suspendApp } from '../support/sessionControls';
import { logTime } from '../support/syncControls';

const task = buildTask();
const queuedTask = buildTask({ assigneeId: null });
const completedTask = buildTask({ status: TaskStatus.COMPLETED, completedAt: TEST_TIME });

let device;

beforeEach(async () => {
    device = await createTestServices({
        tasks: [task, queuedTask, completedTask],
        parts: [buildPart()],
    });
});

function openSettings() {
    return renderApp(device, RouteName.SETTINGS);
}

function getSwitch(name) {
    return screen.getByRole('switch', { name });
}

describe('Settings', () => {
    test('names the user, the site and the version', async () => {
        await renderApp(device);

        await pressButton('Settings');

        expect(screen.getByText('Sam Rivera')).toBeOnTheScreen();
        expect(screen.getByText('Technician · Riverside plant')).toBeOnTheScreen();
        expect(screen.getByText('ShiftWrench 1.0.0')).toBeOnTheScreen();
    });

    test('disables the lock and says why when nothing is enrolled', async () => {
        device.biometrics.checkIsEnrolled.mockResolvedValue(false);

        await openSettings();

        expect(getSwitch(/Set up fingerprint or face unlock/)).toBeDisabled();
    });

    test('can turn the lock off after the enrollment was removed', async () => {
        await device.lockService.setLockEnabled(true);
        device.biometrics.checkIsEnrolled.mockResolvedValue(false);
        await openSettings();

        await pressButton(/App lock/, 'switch');

        expect(getSwitch(/App lock/)).not.toBeChecked();
    });

    test('turns notifications off', async () => {
        await openSettings();

        await pressButton(/Notifications/, 'switch');

        expect(getSwitch(/Notifications/)).not.toBeChecked();
    });

    test('leads to the system settings when notifications are blocked', async () => {
        device.permissions.statusByName.notifications = 'blocked';
        await openSettings();

        await pressButton(/Blocked on this device/);

        expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
    });

    test('shows a permission that was granted in the system settings', async () => {
        device.permissions.statusByName.notifications = 'blocked';
        await openSettings();

        device.permissions.statusByName.notifications = 'granted';
        await runAndSettle(() => suspendApp(device, 1));

        expect(getSwitch(/Notifications/)).toBeChecked();
    });

    test('applies the chosen appearance', async () => {
        await openSettings();

        await pressButton(/Appearance/);
        await pressButton(/Dark/, 'radio');

        expect(screen.getByText('Sam Rivera')).toHaveStyle({
            color: THEMES.dark.colors.textPrimary,
        });
    });

    test('opens sync status from the count of waiting changes', async () => {
        await logTime(device, task.id, 30);
        const { navigationRef } = await openSettings();

        await pressButton(/1 waiting/);

        expect(navigationRef.getCurrentRoute().name).toBe(RouteName.SYNC_STATUS);
    });
});

describe('clearing the cache', () => {
    async function clearCache() {
        await openSettings();
        await pressButton(/Cache size/);
        await pressButton('Clear cache');
        await screen.findByText('Cache cleared');
    }

    test('removes the catalog', async () => {
        await clearCache();

        expect(device.getState().parts.getAll()).toEqual([]);
    });

    test('keeps an unsent claim and its photo across a restart', async () => {
        const uri = device.files.createCacheFile(buildJpegBytes());
        const photoId = await device.mediaService.addPhoto({ taskId: queuedTask.id, uri });
        const outboxItems = device.getState().outbox.getAll();

        await clearCache();
        screen.unmount();
        await device.restartApp();

        const { outbox, tasks, taskEntries } = device.getState();
        expect(outbox.getAll()).toEqual(outboxItems);
        expect(tasks.get(queuedTask.id).assigneeId).toBe(SAM.id);
        expect(await device.mediaService.resolveImageUri(taskEntries.get(photoId))).not.toBeNull();
    });

    test('warns offline that lookups stop until the next sync', async () => {
        await openSettings();

        await pressButton(/Cache size/);

        expect(screen.getByText(/cannot scan or look up/)).toBeOnTheScreen();
    });
});

describe('sign-out', () => {
    test('warns about the waiting changes and the completed tasks', async () => {
        await logTime(device, task.id, 30);
        await logTime(device, completedTask.id, 30);
        await openSettings();

        await pressButton('Sign out');

        expect(screen.getByText(/2 changes waiting to send/)).toBeOnTheScreen();
        expect(screen.getByText(/1 task not uploaded/)).toBeOnTheScreen();
    });

    test('leads to an empty sign-in form without an error', async () => {
        await device.timerService.startTimer(task.id);
        await openSettings();

        await pressButton('Sign out');
        await pressButton('Sign out');

        expect(screen.getByLabelText('Username')).toHaveDisplayValue('');
        expect(device.crashReporter.reportError).not.toHaveBeenCalled();
    });

    test('says so when the running timer cannot be saved', async () => {
        await device.timerService.startTimer(task.id);
        await openSettings();
        device.storage.isFull = true;

        await pressButton('Sign out');
        await pressButton('Sign out');

        expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    });
});

describe('notification prompt on Home', () => {
    const PROMPT_TITLE = 'Know when you get work';

    test.each([
        ['Turn on notifications', 1, true],
        ['Not now', 0, false],
    ])(
        '"%s" makes %d permission requests and closes it',
        async (buttonName, requestCount, isEnabled) => {
            device.permissions.statusByName.notifications = 'requestable';
            await renderApp(device);

            await pressButton(buttonName);

            expect(device.permissions.requestPermission).toHaveBeenCalledTimes(requestCount);
            expect(selectPreference(device.getState(), 'areNotificationsEnabled')).toBe(isEnabled);
            expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
        }
    );

    test.each(['granted', 'blocked'])('is absent when the permission is %s', async (status) => {
        device.permissions.statusByName.notifications = status;

        await renderApp(device);

        expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
    });
});
