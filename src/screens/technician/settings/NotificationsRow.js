import { ListRow, SwitchRow } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectPreference } from '../../../store/selectors/preferences';
import { useNotificationSetting } from './useNotificationSetting';

const NotificationsRow = () => {
    const { permissions } = useServices();
    const isEnabled = useSelector(selectPreference, 'areNotificationsEnabled');
    // The default keeps the switch from moving when the usual status arrives.
    const { permissionStatus = 'granted', setNotificationsEnabled } = useNotificationSetting();
    const { runAction: openSystemSettings } = useAsyncAction(() => permissions.openSettings());

    if (permissionStatus === 'blocked') {
        return (
            <ListRow
                title="Notifications"
                subtitle="Blocked on this device. Tap to allow them in its settings."
                icon="bell-off-outline"
                iconTone="warning"
                value="Off"
                onPress={openSystemSettings}
            />
        );
    }
    const isUnavailable = permissionStatus === 'unavailable';
    return (
        <SwitchRow
            title="Notifications"
            subtitle={isUnavailable ? 'Not available on this device' : 'New work assigned to you'}
            icon="bell-outline"
            isChecked={isEnabled && permissionStatus === 'granted'}
            isDisabled={isUnavailable}
            onChange={setNotificationsEnabled}
        />
    );
};

export default NotificationsRow;
