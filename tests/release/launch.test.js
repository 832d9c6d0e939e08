// Boots the release entry point. jest.config.js runs this file once for each platform.
import {
    captureSignInUrl,
    findSignInTitle,
    renderRegisteredApp,
    sendRequest,
} from './phoneRuntime';
import { Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import { nativeModules, releaseEnvironment } from '../support/nativeModules';

require('../../index');

test('reaches the sign-in screen without a network request or an error report', async () => {
    await renderRegisteredApp();

    expect(await findSignInTitle()).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
    expect(nativeModules.RNSentry.captureEnvelope).not.toHaveBeenCalled();
});

test('sends a sign-in to the configured Firebase project', async () => {
    await renderRegisteredApp();

    expect(await captureSignInUrl()).toBe(
        'https://us-central1-demo-release.cloudfunctions.net/exchangeCredentials'
    );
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
