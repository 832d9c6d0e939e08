import { useNavigation } from '@react-navigation/native';

import { ActionButton, displayToast } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsOnline, selectSessionErrorCode } from '../../../store/selectors/session';

/** "Try now", or "Sign in" while that is what sync waits for. */
const SyncButton = () => {
    const navigation = useNavigation();
    const { serverService, store, syncService } = useServices();
    const sessionErrorCode = useSelector(selectSessionErrorCode);
    const syncAction = useAsyncAction(async () => {
        serverService.assertCanSend();
        await syncService.refreshTasks();
        if (!selectIsOnline(store.getState())) {
            displayToast({ message: 'Still no answer from the server', tone: 'warning' });
        }
    });

    if (sessionErrorCode !== null) {
        return (
            <ActionButton
                label="Sign in"
                onPress={() => navigation.navigate(RouteName.SESSION_RENEWAL)}
            />
        );
    }
    return (
        <ActionButton
            label="Try now"
            icon="refresh"
            variant="secondary"
            isBusy={syncAction.isRunning}
            onPress={syncAction.runAction}
        />
    );
};

export default SyncButton;
