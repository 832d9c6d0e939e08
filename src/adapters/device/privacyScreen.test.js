import { NativeModules, Platform } from 'react-native';
import { privacyScreen } from './privacyScreen';

beforeEach(() => {
    NativeModules.PrivacyScreen = { setEnabled: jest.fn() };
});

test.each([true, false])('passes isEnabled=%s to the native module on Android', (isEnabled) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    privacyScreen.setEnabled(isEnabled);

    expect(NativeModules.PrivacyScreen.setEnabled).toHaveBeenCalledWith(isEnabled);
});

test('does not call the native module on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    privacyScreen.setEnabled(true);

    expect(NativeModules.PrivacyScreen.setEnabled).not.toHaveBeenCalled();
});
