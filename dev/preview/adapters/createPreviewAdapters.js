import { noop } from 'es-toolkit';
import { browserLocalPersistence } from 'firebase/auth';
import { version } from '../../../package.json';
import { FirebaseBackend } from '../../../src/adapters/firebase/FirebaseBackend.js';
import { HttpMediaStore } from '../../../src/adapters/firebase/HttpMediaStore.js';
import { PollingPushChannel } from '../../../src/adapters/firebase/PollingPushChannel.js';
import { createFetchFileTransfer } from '../../createFetchFileTransfer.js';
import { EMULATOR_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../devConfig.js';
import { FakeMediaStore } from '../../FakeMediaStore.js';
import { FakePushChannel } from '../../FakePushChannel.js';
import { getDeviceSettings, useDeviceSettings } from '../deviceSettings.js';
import BarcodeScannerView from '../views/BarcodeScannerView.js';
import CameraView from '../views/CameraView.js';
import DatePicker from '../views/DatePicker.js';
import SignatureCanvas from '../views/SignatureCanvas.js';
import { createAppLifecycle } from './appLifecycle.js';
import { createBackgroundFetch } from './backgroundFetch.js';
import { biometrics } from './biometrics.js';
import { createClock } from './clock.js';
import { connectivity } from './connectivity.js';
import { createFiles } from './files.js';
import { images } from './images.js';
import { localNotifications } from './localNotifications.js';
import { permissions } from './permissions.js';
import { storage } from './storage.js';

function createFakeMediaStore(files) {
    const mediaStore = new FakeMediaStore({ files });
    const applySettings = ({ isMediaFailing, mediaDelayMs }) =>
        Object.assign(mediaStore, { shouldFail: isMediaFailing, delayMs: mediaDelayMs });
    applySettings(getDeviceSettings());
    useDeviceSettings.subscribe(applySettings);
    return mediaStore;
}

/** @returns {import('../../../src/adapters/interfaces.js').Adapters} */
export function createPreviewAdapters() {
    const { usesReleaseAdapters } = getDeviceSettings();
    const clock = createClock();
    const files = createFiles();
    const appLifecycle = createAppLifecycle();
    const backend = new FirebaseBackend({
        firebaseOptions: FIREBASE_OPTIONS,
        authPersistence: browserLocalPersistence,
        emulator: { host: LOOPBACK_HOST, ports: EMULATOR_PORTS },
    });
    return {
        appInfo: { version },
        storage,
        clock,
        connectivity,
        appLifecycle,
        files,
        permissions,
        biometrics,
        privacyScreen: { setEnabled: noop },
        images,
        haptics: { vibrate: noop },
        localNotifications,
        backgroundFetch: createBackgroundFetch({ clock, appLifecycle }),
        crashReporter: { reportError: (error) => console.error(error) },
        backend,
        mediaStore: usesReleaseAdapters
            ? new HttpMediaStore({ backend, fileTransfer: createFetchFileTransfer(files) })
            : createFakeMediaStore(files),
        pushChannel: usesReleaseAdapters
            ? new PollingPushChannel({ backend, storage, permissions })
            : new FakePushChannel({ permissions }),
        views: { BarcodeScannerView, CameraView, SignatureCanvas, DatePicker },
    };
}
