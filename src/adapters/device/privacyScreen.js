import { NativeModules, Platform } from 'react-native';

// Android captures its Recents thumbnail before JavaScript can render a cover, so it needs
// PrivacyScreenModule.kt. iOS reports the `inactive` state first, and the app lock covers the app.
export const privacyScreen = {
    setEnabled(isEnabled) {
        if (Platform.OS === 'android') {
            NativeModules.PrivacyScreen.setEnabled(isEnabled);
        }
    },
};
