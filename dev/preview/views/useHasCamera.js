import { useEffect } from 'react';
import { useDeviceSettings } from '../deviceSettings.js';

/** Returns the `hasCamera` setting, and calls `onUnavailable` while it is false. */
export function useHasCamera(onUnavailable) {
    const hasCamera = useDeviceSettings((settings) => settings.hasCamera);
    useEffect(() => {
        if (!hasCamera) {
            onUnavailable();
        }
    }, [hasCamera, onUnavailable]);
    return hasCamera;
}
