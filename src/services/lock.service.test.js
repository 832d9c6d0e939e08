import { createTestServices } from '../../tests/support/createTestServices';
import { acceptSignIn, CREDENTIALS, suspendApp } from '../../tests/support/sessionControls';
import { SAM } from '../../tests/support/builders';
import {
    selectIsContentHidden,
    selectIsLocked,
    selectIsSignOutOffered,
} from '../store/selectors/lock';

/** Returns a device with the lock on, whose prompts fail from now on. */
async function createDeviceWithLock() {
    const device = await createTestServices();
    await device.lockService.setLockEnabled(true);
    device.biometrics.authenticateUser.mockReset().mockResolvedValue(false);
    return device;
}

describe('locking', () => {
    test.each([
        [4.99, false],
        [5, true],
    ])('after %d minutes in the background, isLocked is %s', async (minutes, expectedIsLocked) => {
        const device = await createDeviceWithLock();

        await suspendApp(device, minutes);

        expect(selectIsLocked(device.getState())).toBe(expectedIsLocked);
    });

    test('does not sum separate intervals in the background', async () => {
        const device = await createDeviceWithLock();

        await suspendApp(device, 3);
        await suspendApp(device, 3);

        expect(selectIsContentHidden(device.getState())).toBe(false);
    });

    test('locks when the clock was set backwards in the background', async () => {
        const device = await createDeviceWithLock();

        await suspendApp(device, -1);

        expect(selectIsLocked(device.getState())).toBe(true);
    });

    test('locks at launch', async () => {
        const device = await createDeviceWithLock();

        await device.restartApp();

        expect(selectIsLocked(device.getState())).toBe(true);
    });

    test('does not lock after a sign-in with the password', async () => {
        const device = await createDeviceWithLock();
        await device.sessionService.signOut();
        acceptSignIn(device, SAM);

        await device.sessionService.signIn(CREDENTIALS);

        expect(selectIsLocked(device.getState())).toBe(false);
    });

    test('neither locks nor covers the content while the lock is off', async () => {
        const device = await createTestServices();
        const hiddenValues = [];
        device.store.subscribe((state) => hiddenValues.push(selectIsContentHidden(state)));

        await suspendApp(device, 60);

        expect(new Set(hiddenValues)).toEqual(new Set([false]));
    });

    test('hides the content in every state from leaving the foreground to the lock', async () => {
        const device = await createDeviceWithLock();
        const hiddenValues = [];
        device.store.subscribe((state) => hiddenValues.push(selectIsContentHidden(state)));

        await suspendApp(device, 6);

        expect(new Set(hiddenValues)).toEqual(new Set([true]));
    });

    test('covers the content in the app switcher without locking', async () => {
        const device = await createDeviceWithLock();

        device.appLifecycle.setState('inactive');

        expect(device.getState().lock).toMatchObject({ isCovered: true, isLocked: false });
    });
});

describe('prompting', () => {
    test('waits for the foreground after a launch in the background', async () => {
        const device = await createDeviceWithLock();
        device.appLifecycle.setState('background');
        await device.restartApp();
        expect(device.biometrics.authenticateUser).not.toHaveBeenCalled();

        device.appLifecycle.setState('active');

        expect(device.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
    });

    test('does not prompt again when a cancelled prompt returns the app to the foreground', async () => {
        const device = await createDeviceWithLock();
        await suspendApp(device, 6);

        await suspendApp(device, 0);

        expect(device.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
    });

    test('opens one prompt for a double tap', async () => {
        const { lockService, biometrics } = await createDeviceWithLock();

        await Promise.all([lockService.unlockApp(), lockService.unlockApp()]);

        expect(biometrics.authenticateUser).toHaveBeenCalledTimes(1);
    });

    test('unlocks after a prompt that was interrupted and never reported a result', async () => {
        const device = await createDeviceWithLock();
        device.biometrics.authenticateUser
            .mockReturnValueOnce(new Promise(() => {}))
            .mockResolvedValueOnce(true);
        await suspendApp(device, 6);
        await suspendApp(device, 1);

        await device.lockService.unlockApp();

        expect(selectIsLocked(device.getState())).toBe(false);
    });

    test('does not lock again for the time spent on the passcode screen', async () => {
        const device = await createDeviceWithLock();
        await suspendApp(device, 6);
        device.biometrics.authenticateUser.mockImplementationOnce(async () => {
            device.appLifecycle.setState('background');
            device.clock.advanceMinutes(6);
            return true;
        });

        await device.lockService.unlockApp();
        device.appLifecycle.setState('active');

        expect(selectIsContentHidden(device.getState())).toBe(false);
    });

    test('resets failedAttemptCount after an unlock', async () => {
        const device = await createDeviceWithLock();
        await suspendApp(device, 6);
        await device.lockService.unlockApp();
        device.biometrics.authenticateUser.mockResolvedValueOnce(true);
        await device.lockService.unlockApp();

        await suspendApp(device, 6);

        expect(selectIsSignOutOffered(device.getState())).toBe(false);
    });
});

describe('setLockEnabled', () => {
    test('leaves the lock off when its prompt fails', async () => {
        const { lockService, biometrics } = await createTestServices();
        biometrics.authenticateUser.mockResolvedValue(false);

        await lockService.setLockEnabled(true);

        expect(lockService.isEnabled()).toBe(false);
    });

    test.each([true, false])('passes %s on to the privacy screen', async (lockEnabled) => {
        const { lockService, privacyScreen } = await createTestServices();
        privacyScreen.setEnabled.mockClear();

        await lockService.setLockEnabled(lockEnabled);

        expect(privacyScreen.setEnabled.mock.calls).toEqual([[lockEnabled]]);
    });
});
