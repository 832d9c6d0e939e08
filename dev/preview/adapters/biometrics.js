import { getDeviceSettings } from '../deviceSettings.js';
import { displayPrompt } from '../systemUi/systemState.js';

export const biometrics = {
    checkIsEnrolled: async () => getDeviceSettings().biometrics !== 'notEnrolled',
    async authenticateUser(promptMessage) {
        const mode = getDeviceSettings().biometrics;
        if (mode !== 'prompt') {
            return mode === 'succeed';
        }
        return displayPrompt({
            icon: 'fingerprint',
            title: promptMessage,
            confirmLabel: 'Touch the sensor',
            cancelLabel: 'Cancel',
        });
    },
};
