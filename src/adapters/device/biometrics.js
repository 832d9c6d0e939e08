import ReactNativeBiometrics from 'react-native-biometrics';

export const biometrics = {
    async checkIsEnrolled() {
        // With `allowDeviceCredentials`, a passcode alone would count as available.
        const { available } = await new ReactNativeBiometrics().isSensorAvailable();
        return available;
    },

    /** The passcode fallback exists on iOS and from Android 11. */
    async authenticateUser(promptMessage) {
        const prompt = new ReactNativeBiometrics({ allowDeviceCredentials: true });
        try {
            const { success } = await prompt.simplePrompt({ promptMessage });
            return success;
        } catch {
            // Only a cancellation by the user resolves. A lockout or a system cancellation rejects.
            return false;
        }
    },
};
