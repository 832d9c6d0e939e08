import { nativeModules } from '../../../tests/support/nativeModules';
import { biometrics } from './biometrics';

const { isSensorAvailable, simplePrompt } = nativeModules.ReactNativeBiometrics;

test('does not count a passcode as enrolled biometrics', async () => {
    isSensorAvailable.mockImplementationOnce(async (options) => ({
        available: options.allowDeviceCredentials,
    }));

    expect(await biometrics.checkIsEnrolled()).toBe(false);
});

test('accepts the passcode in the prompt', async () => {
    simplePrompt.mockImplementationOnce(async (options) => ({
        success: options.allowDeviceCredentials,
    }));

    expect(await biometrics.authenticateUser('Unlock')).toBe(true);
});

test('resolves to false when the prompt is cancelled', async () => {
    simplePrompt.mockResolvedValueOnce({ success: false, error: 'User cancellation' });

    expect(await biometrics.authenticateUser('Unlock')).toBe(false);
});

test('resolves to false after a lockout', async () => {
    simplePrompt.mockRejectedValueOnce(new Error('Too many attempts'));

    expect(await biometrics.authenticateUser('Unlock')).toBe(false);
});
