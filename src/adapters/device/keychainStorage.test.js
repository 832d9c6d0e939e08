import { nativeModules } from '../../../tests/support/nativeModules';
import { keychainStorage } from './keychainStorage';

const keychain = nativeModules.RNKeychainManager;

test('stores a value so that a locked phone can read it without a prompt', async () => {
    await keychainStorage.setItem('authUser', 'tokens');

    const [options, , value] = keychain.setGenericPasswordForOptions.mock.lastCall;
    expect(value).toBe('tokens');
    expect(options).toMatchObject({
        service: 'authUser',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
    });
});

test('returns a stored value', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValueOnce({ password: 'tokens' });

    expect(await keychainStorage.getItem('authUser')).toBe('tokens');
});

test('returns null for a missing key', async () => {
    expect(await keychainStorage.getItem('authUser')).toBeNull();
});

test('removes only the given key', async () => {
    await keychainStorage.removeItem('authUser');

    expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: 'authUser' });
});
