import { Platform } from 'react-native';
import {
    check,
    checkNotifications,
    openSettings,
    PERMISSIONS,
    request,
    requestNotifications,
    RESULTS,
} from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
    ios: PERMISSIONS.IOS.CAMERA,
    android: PERMISSIONS.ANDROID.CAMERA,
});

const STATUS_BY_RESULT = {
    [RESULTS.GRANTED]: 'granted',
    [RESULTS.LIMITED]: 'granted',
    [RESULTS.DENIED]: 'requestable',
    [RESULTS.BLOCKED]: 'blocked',
    [RESULTS.UNAVAILABLE]: 'unavailable',
};

const METHODS_BY_PERMISSION_NAME = {
    camera: {
        checkResult: () => check(CAMERA_PERMISSION),
        requestResult: () => request(CAMERA_PERMISSION),
    },
    notifications: {
        checkResult: async () => (await checkNotifications()).status,
        requestResult: async () => (await requestNotifications(['alert', 'sound'])).status,
    },
};

export function createPermissions() {
    const lastStatusByName = {};
    return {
        async checkPermission(name) {
            const status = STATUS_BY_RESULT[await METHODS_BY_PERMISSION_NAME[name].checkResult()];
            // Android reveals a blocked permission only to a request; a check calls it requestable.
            if (status !== 'requestable' || lastStatusByName[name] !== 'blocked') {
                lastStatusByName[name] = status;
            }
            return lastStatusByName[name];
        },

        async requestPermission(name) {
            const result = await METHODS_BY_PERMISSION_NAME[name].requestResult();
            lastStatusByName[name] = STATUS_BY_RESULT[result];
            return lastStatusByName[name];
        },

        openSettings: () => openSettings('application'),
    };
}
