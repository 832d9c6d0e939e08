import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Vibration } from 'react-native';
import { version } from '../../../package.json';
import { FirebaseBackend } from '../firebase/FirebaseBackend';
import { HttpMediaStore } from '../firebase/HttpMediaStore';
import { PollingPushChannel } from '../firebase/PollingPushChannel';
import { appLifecycle } from './appLifecycle';
import { createBackgroundFetch } from './backgroundFetch';
import { biometrics } from './biometrics';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { files } from './files';
import { fileTransfer } from './fileTransfer';
import { images } from './images';
import { keychainStorage } from './keychainStorage';
import { createLocalNotifications } from './localNotifications';
import { createPermissions } from './permissions';
import { privacyScreen } from './privacyScreen';
import BarcodeScannerView from './views/BarcodeScannerView';
import CameraView from './views/CameraView';
import DatePicker from './views/DatePicker';
import SignatureCanvas from './views/SignatureCanvas';

/** iOS ignores the duration. */
const VIBRATION_DURATION_MS = 50;

/**
 * @param {object} options
 * @param {object} options.backendOptions The options of FirebaseBackend, without `authPersistence`.
 * @param {{ reportError: (error: Error) => void }} options.crashReporter
 * @returns {import('../interfaces').Adapters}
 */
export function createPhoneAdapters({ backendOptions, crashReporter }) {
    const storage = { openDatabase: createAsyncStorage };
    const permissions = createPermissions();
    const backend = new FirebaseBackend({
        ...backendOptions,
        authPersistence: getReactNativePersistence(keychainStorage),
    });
    return {
        appInfo: { version },
        storage,
        clock,
        connectivity: createConnectivity(),
        appLifecycle,
        files,
        permissions,
        biometrics,
        privacyScreen,
        images,
        haptics: { vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS) },
        localNotifications: createLocalNotifications({ crashReporter }),
        backgroundFetch: createBackgroundFetch({ crashReporter }),
        crashReporter,
        backend,
        mediaStore: new HttpMediaStore({ backend, fileTransfer }),
        pushChannel: new PollingPushChannel({ backend, storage, permissions }),
        views: { BarcodeScannerView, CameraView, DatePicker, SignatureCanvas },
    };
}
