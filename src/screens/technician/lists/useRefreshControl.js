import { RefreshControl } from 'react-native';

import { displayToast } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectIsOnline } from '../../../store/selectors/session';
import { useTheme } from '../../../theme';

/** Returns the RefreshControl element with which a pull on a list starts a sync. */
export function useRefreshControl() {
    const { store, syncService } = useServices();
    const { colors } = useTheme();
    const { runAction, isRunning } = useAsyncAction(async () => {
        await syncService.refreshTasks();
        if (!selectIsOnline(store.getState())) {
            displayToast({ message: 'No connection. Showing your saved tasks.', tone: 'warning' });
        }
    });

    return (
        <RefreshControl
            refreshing={isRunning}
            onRefresh={runAction}
            colors={[colors.accent]}
            tintColor={colors.accent}
            progressBackgroundColor={colors.surface}
        />
    );
}
