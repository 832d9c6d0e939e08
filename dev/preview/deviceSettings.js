// The simulated device's condition. It outlives a reload, and the control panel and the app's
// iframe share it through localStorage.
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { DEFAULT_DEVICE_SETTINGS, DEVICE_SETTINGS_KEY } from './previewConfig.js';

export const useDeviceSettings = create(
    persist(() => DEFAULT_DEVICE_SETTINGS, { name: DEVICE_SETTINGS_KEY })
);

export const getDeviceSettings = useDeviceSettings.getState;

export function updateDeviceSettings(changes) {
    useDeviceSettings.setState(changes);
}

/** Calls `listener` with each new value of the setting `name`. Returns an unsubscribe function. */
export function subscribeToSetting(name, listener) {
    return useDeviceSettings.subscribe((settings, previousSettings) => {
        if (settings[name] !== previousSettings[name]) {
            listener(settings[name]);
        }
    });
}

export function synchronizeSettingsAcrossDocuments() {
    window.addEventListener('storage', (event) => {
        if (event.key === DEVICE_SETTINGS_KEY) {
            useDeviceSettings.persist.rehydrate();
        }
    });
}
