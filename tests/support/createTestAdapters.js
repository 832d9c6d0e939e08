import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { FakeMediaStore } from '../../dev/FakeMediaStore';
import { FakePushChannel } from '../../dev/FakePushChannel';
import { FakeClock } from './FakeClock';
import { MemoryFiles } from './MemoryFiles';
import { MemoryStorage } from './MemoryStorage';
import { isJpeg } from './sampleImages';

function createObservable(initialValue) {
    const listeners = new Set();
    let value = initialValue;
    return {
        getValue: () => value,
        setValue(nextValue) {
            value = nextValue;
            listeners.forEach((listener) => listener(value));
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
    };
}

function createConnectivity(isConnected) {
    const { getValue, setValue, subscribe } = createObservable(isConnected);
    return { checkIsConnected: async () => getValue(), setConnected: setValue, subscribe };
}

function createAppLifecycle() {
    const { getValue, setValue, subscribe } = createObservable('active');
    return { getState: getValue, setState: setValue, subscribe };
}

function createPermissions() {
    const statusByName = { camera: 'granted', notifications: 'granted' };
    return {
        statusByName,
        checkPermission: async (name) => statusByName[name],
        requestPermission: jest.fn(async (name) => {
            if (statusByName[name] === 'requestable') {
                statusByName[name] = 'granted';
            }
            return statusByName[name];
        }),
        openSettings: jest.fn().mockResolvedValue(),
    };
}

function createImages(files) {
    return {
        pickImages: jest.fn().mockResolvedValue([]),
        resizeImage: jest.fn(async (uri) => {
            const bytes = await files.readBytes(uri);
            if (bytes === null || !isJpeg(bytes)) {
                throw new AppError(ErrorCode.IMAGE_UNREADABLE, `"${uri}" is not a JPEG`);
            }
            return { uri: files.createCacheFile(bytes), sizeBytes: bytes.length };
        }),
    };
}

function createLocalNotifications() {
    const { setValue, subscribe } = createObservable();
    const displayedNotifications = [];
    return {
        displayedNotifications,
        displayNotification: async (notification) => displayedNotifications.push(notification),
        cancelNotifications: async () => displayedNotifications.splice(0),
        subscribeToPresses: subscribe,
        pressNotification: (notification) => setValue(notification.data),
    };
}

/** Returns in-memory Adapters, except `backend` and `views`, with controls for tests. */
export function createTestAdapters({ isConnected, time }) {
    const files = new MemoryFiles();
    const permissions = createPermissions();
    return {
        appInfo: { version: '1.0.0' },
        storage: new MemoryStorage(),
        clock: new FakeClock(time),
        connectivity: createConnectivity(isConnected),
        appLifecycle: createAppLifecycle(),
        files,
        permissions,
        biometrics: {
            checkIsEnrolled: jest.fn().mockResolvedValue(true),
            authenticateUser: jest.fn().mockResolvedValue(true),
        },
        privacyScreen: { setEnabled: jest.fn() },
        images: createImages(files),
        haptics: { vibrate: jest.fn() },
        localNotifications: createLocalNotifications(),
        backgroundFetch: { registerHandler: jest.fn().mockResolvedValue() },
        // An error without a code is a defect, so it is printed.
        crashReporter: {
            reportError: jest.fn((error) => error instanceof AppError || console.error(error)),
        },
        mediaStore: new FakeMediaStore({ files }),
        pushChannel: new FakePushChannel({ permissions }),
    };
}
