import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * Returns the camera's permission status, or null until it is known. The user is asked once per
 * mount. The status is read whenever `isActive` becomes true, since it changes outside the app.
 */
export function useCameraPermission(isActive) {
    const { permissions, crashReporter } = useServices();
    const [permissionStatus, setPermissionStatus] = useState(null);
    const hasRequestedRef = useRef(false);

    useEffect(() => {
        async function resolvePermission() {
            const status = await permissions.checkPermission('camera');
            if (status !== 'requestable' || hasRequestedRef.current) {
                return status;
            }
            hasRequestedRef.current = true;
            return permissions.requestPermission('camera');
        }

        if (isActive) {
            resolvePermission().then(setPermissionStatus, (error) => {
                crashReporter.reportError(error);
                setPermissionStatus('unavailable');
            });
        }
    }, [crashReporter, isActive, permissions]);

    return permissionStatus;
}
