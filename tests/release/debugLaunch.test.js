// Boots the debug entry point. jest.config.js runs this file once for each platform.
import { captureSignInUrl, findSignInTitle, renderRegisteredApp } from './phoneRuntime';
import { DevSettings } from 'react-native';
import { FUNCTIONS_URL } from '../../dev/devConfig';
import { nativeModules } from '../support/nativeModules';

const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem');

require('../../dev/index');

test('reaches the sign-in screen', async () => {
    await renderRegisteredApp();

    expect(await findSignInTitle()).toBeOnTheScreen();
});

test('sends a sign-in to the emulator even when .env names a release project', async () => {
    await renderRegisteredApp();

    expect(await captureSignInUrl()).toBe(`${FUNCTIONS_URL}/exchangeCredentials`);
});

test('does not initialize Sentry', () => {
    expect(nativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

test("adds the fakes' controls to the Dev Menu", () => {
    const titles = addMenuItem.mock.calls.map(([title]) => title);

    expect(titles).toEqual(['Emit an assignment push', 'Toggle media failures']);
});
