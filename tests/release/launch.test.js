// Boots the release entry point. jest.config.js runs this file once for each platform.
import { nativeModules, releaseEnvironment } from '../support/nativeModules';
import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';

// The camera libraries reach their native code through Nitro instead of NativeModules.
jest.mock('react-native-nitro-modules', () => ({
    NitroModules: {
        createHybridObject: jest.fn(() => ({
            createDeviceFactory: async () => ({
                cameraDevices: [],
                addOnCameraDevicesChangedListener: jest.fn(),
            }),
        })),
    },
    getHostComponent: (name) => name,
}));

const sendRequest = jest.fn(() => {
    throw new Error('Unexpected network request');
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** The first render transforms the modules that React Native loads lazily. */
const RENDER_TIMEOUT_MS = 60_000;

Object.assign(global, {
    fetch: sendRequest,
    XMLHttpRequest: sendRequest,
    WebSocket: sendRequest,
    // Sentry and react-native-get-random-values detect a device's runtime by these two.
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() },
    nativeCallSyncHook: jest.fn(),
});
// Globals of Node that the app cannot rely on under Hermes.
['crypto', 'structuredClone', 'TextDecoder'].forEach((name) => delete global[name]);

require('../../index');

test('reaches the sign-in screen without a network request or an error report', async () => {
    const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === 'ShiftWrench');
    const Root = getRoot();

    await renderAsync(<Root />);

    const title = await screen.findByText(
        'Sign in to ShiftWrench',
        {},
        { timeout: RENDER_TIMEOUT_MS }
    );
    expect(title).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
    expect(nativeModules.RNSentry.captureEnvelope).not.toHaveBeenCalled();
});

test('initializes Sentry with the configured DSN', () => {
    expect(nativeModules.RNSentry.initNativeSdk).toHaveBeenCalledWith(
        expect.objectContaining({ dsn: releaseEnvironment.SENTRY_DSN })
    );
});

test('tracks unhandled promise rejections', () => {
    expect(global.HermesInternal.enablePromiseRejectionTracker).toHaveBeenCalled();
});

test('schedules the background fetch', () => {
    expect(nativeModules.RNBackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

test('loads the ML Kit scanner on Android only', () => {
    const objectNames = NitroModules.createHybridObject.mock.calls.flat();

    expect(objectNames.includes('BarcodeScannerFactory')).toBe(Platform.OS === 'android');
});
