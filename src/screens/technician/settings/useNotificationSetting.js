import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSystemSetting } from './useSystemSetting';

/** `permissionStatus` is a status of the Permissions adapter, or undefined until it is known. */
export function useNotificationSetting() {
    const { alertService, permissions, syncService } = useServices();
    const [permissionStatus, reloadPermissionStatus] = useSystemSetting(() =>
        permissions.checkPermission('notifications')
    );
    const { runAction: setNotificationsEnabled } = useAsyncAction(
        async (isEnabled) => {
            await alertService.setNotificationsEnabled(isEnabled);
            reloadPermissionStatus();
            // A sync registers or unregisters the device.
            syncService.runSync();
        },
        { repeatIntervalMs: 0 }
    );
    return { permissionStatus, setNotificationsEnabled };
}
