import * as Keychain from 'react-native-keychain';

const ACCOUNT_NAME = 'firebase-auth';

/**
 * Where Firebase Auth keeps its tokens, one keychain item a key. Reading needs no prompt and works
 * while the phone is locked, so a background fetch can authenticate.
 */
export const keychainStorage = {
    async getItem(key) {
        const credentials = await Keychain.getGenericPassword({ service: key });
        return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
        await Keychain.setGenericPassword(ACCOUNT_NAME, value, {
            service: key,
            accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
    },

    async removeItem(key) {
        await Keychain.resetGenericPassword({ service: key });
    },
};
