import { SwitchRow } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectPreference } from '../../../store/selectors/preferences';
import { useSystemSetting } from './useSystemSetting';

const AppLockRow = () => {
    const { lockService } = useServices();
    const isEnabled = useSelector(selectPreference, 'lockEnabled');
    const [isAvailable = true] = useSystemSetting(() => lockService.checkIsAvailable());
    const { runAction: setLockEnabled } = useAsyncAction(
        (lockEnabled) => lockService.setLockEnabled(lockEnabled),
        { repeatIntervalMs: 0 }
    );
    return (
        <SwitchRow
            title="App lock"
            subtitle={
                isAvailable
                    ? 'Locks after 5 minutes away'
                    : 'Set up fingerprint or face unlock on this device first'
            }
            icon="fingerprint"
            isChecked={isEnabled}
            // A lock that is already on can always be turned off.
            isDisabled={!isAvailable && !isEnabled}
            onChange={setLockEnabled}
        />
    );
};

export default AppLockRow;
