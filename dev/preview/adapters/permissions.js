import { getDeviceSettings, updateDeviceSettings } from '../deviceSettings.js';
import { displayPrompt, setAppState } from '../systemUi/systemState.js';

const PROMPTS_BY_PERMISSION = {
    camera: { icon: 'camera-outline', title: 'Allow ShiftWrench to use the camera?' },
    notifications: { icon: 'bell-outline', title: 'Allow ShiftWrench to send you notifications?' },
};

const getStatus = (name) => getDeviceSettings()[`${name}Permission`];
const setStatus = (name, status) => updateDeviceSettings({ [`${name}Permission`]: status });

export const permissions = {
    checkPermission: async (name) => getStatus(name),
    async requestPermission(name) {
        if (getStatus(name) === 'requestable') {
            const isAllowed = await displayPrompt({
                ...PROMPTS_BY_PERMISSION[name],
                confirmLabel: 'Allow',
                cancelLabel: 'Don’t allow',
            });
            setStatus(name, isAllowed ? 'granted' : 'blocked');
        }
        return getStatus(name);
    },
    async openSettings() {
        setAppState('background');
        const isAllowed = await displayPrompt({
            icon: 'cog-outline',
            title: 'Allow the camera and notifications for ShiftWrench?',
            confirmLabel: 'Allow',
            cancelLabel: 'Back to the app',
        });
        if (isAllowed) {
            Object.keys(PROMPTS_BY_PERMISSION).forEach((name) => setStatus(name, 'granted'));
        }
        setAppState('active');
    },
};
