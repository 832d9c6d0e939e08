import { inMemoryPersistence } from 'firebase/auth';
import { v4 as generateUuid } from 'uuid';
import { createFetchFileTransfer } from '../../dev/createFetchFileTransfer';
import { EMULATOR_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../dev/devConfig';
import { FirebaseBackend } from '../../src/adapters/firebase/FirebaseBackend';
import { HttpMediaStore } from '../../src/adapters/firebase/HttpMediaStore';
import { PollingPushChannel } from '../../src/adapters/firebase/PollingPushChannel';
import { createTestAdapters } from './createTestAdapters';
import { TestDevice } from './TestDevice';

/** Returns test adapters with the release backend, media store and push channel on the emulators. */
export function createEmulatorAdapters({ isConnected = true, requestTimeoutMs } = {}) {
    const adapters = createTestAdapters({ isConnected });
    const { files, storage, permissions } = adapters;
    const backend = new FirebaseBackend({
        firebaseOptions: FIREBASE_OPTIONS,
        authPersistence: inMemoryPersistence,
        emulator: { host: LOOPBACK_HOST, ports: EMULATOR_PORTS },
        appName: generateUuid(),
        requestTimeoutMs,
    });
    return {
        ...adapters,
        backend,
        mediaStore: new HttpMediaStore({ backend, fileTransfer: createFetchFileTransfer(files) }),
        pushChannel: new PollingPushChannel({ backend, storage, permissions }),
    };
}

/** Returns a started TestDevice on the emulators. With `user`, it is signed in and downloaded. */
export async function createTestDevice({ user, ...options } = {}) {
    const device = new TestDevice(createEmulatorAdapters(options));
    await device.startApp();
    if (user) {
        await device.signIn(user);
    }
    return device;
}
