// Mocks of the native modules, so that each library's own JavaScript runs in a test. Import this
// file before the libraries, which look their module up once.
import { NativeModules } from 'react-native';

// Metro bundles the package's `react-native` entry. Jest would load `main`, a development build
// with a deep-import warning compiled into it.
jest.mock('react-native-webview', () => jest.requireActual('react-native-webview/src'));

const resolveTo = (value) => jest.fn(async () => value);
const createEmitterMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

export const DOCUMENTS_DIRECTORY = '/app data/documents';

export const releaseEnvironment = {
    FIREBASE_API_KEY: 'release-api-key',
    FIREBASE_PROJECT_ID: 'demo-release',
    FIREBASE_APP_ID: 'release-app-id',
    SENTRY_DSN: 'https://publickey@sentry.invalid/1',
};

export const nativeModules = {
    DevSettings: { ...createEmitterMethods(), addMenuItem: jest.fn() },
    ImagePicker: { launchImageLibrary: jest.fn() },
    ImageResizer: { createResizedImage: jest.fn() },
    NotifeeApiModule: {
        ...createEmitterMethods(),
        getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
        createChannel: resolveTo(),
        displayNotification: resolveTo(),
        cancelAllNotifications: resolveTo(),
        getInitialNotification: resolveTo(null),
    },
    PrivacyScreen: { setEnabled: jest.fn() },
    ReactNativeBiometrics: {
        isSensorAvailable: resolveTo({ available: false }),
        simplePrompt: jest.fn(),
    },
    ReactNativeBlobUtil: {
        ...createEmitterMethods(),
        getConstants: () => ({ DocumentDir: DOCUMENTS_DIRECTORY, CacheDir: '/cache' }),
        exists: (_path, callback) => callback(false, false),
        fetchBlob: jest.fn(),
        fetchBlobForm: jest.fn(),
        cancelRequest: jest.fn(),
    },
    RNAsyncStorage: {
        getKeys: resolveTo([]),
        getValues: jest.fn(async (_name, keys) => keys.map((key) => ({ key, value: null }))),
        setValues: resolveTo([]),
        removeValues: resolveTo(),
    },
    RNBackgroundFetch: { ...createEmitterMethods(), configure: resolveTo(2), finish: jest.fn() },
    RNCConfigModule: { getConfig: () => ({ config: releaseEnvironment }) },
    RNCDatePicker: { open: jest.fn(), dismiss: resolveTo(true) },
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: {
        ...createEmitterMethods(),
        configure: jest.fn(),
        getCurrentState: resolveTo({ type: 'wifi', isConnected: true, details: {} }),
    },
    RNCTimePicker: {},
    RNCWebViewModule: {},
    RNGetRandomValues: {
        getRandomBase64: (byteCount) =>
            require('node:crypto').randomBytes(byteCount).toString('base64'),
    },
    RNKeychainManager: {
        getGenericPasswordForOptions: resolveTo(false),
        setGenericPasswordForOptions: resolveTo({}),
        resetGenericPasswordForOptions: resolveTo(true),
    },
    RNPermissions: {
        check: resolveTo('denied'),
        request: resolveTo('granted'),
        checkNotifications: resolveTo({ status: 'denied', settings: {} }),
        requestNotifications: resolveTo({ status: 'granted', settings: {} }),
        openSettings: resolveTo(),
    },
    RNSentry: {
        ...createEmitterMethods(),
        initNativeSdk: resolveTo(true),
        closeNativeSdk: resolveTo(),
        captureEnvelope: resolveTo(true),
        fetchModules: resolveTo(null),
        fetchNativeDeviceContexts: resolveTo(null),
        fetchNativeRelease: resolveTo({ id: 'com.shiftwrench.app', version: '1.0.0', build: '1' }),
        fetchNativeSdkInfo: resolveTo(null),
        addBreadcrumb: jest.fn(),
        disableNativeFramesTracking: jest.fn(),
        setContext: jest.fn(),
        setExtra: jest.fn(),
        setTag: jest.fn(),
        setUser: jest.fn(),
    },
};

Object.assign(NativeModules, nativeModules);
