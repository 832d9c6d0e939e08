import { displayToast } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectIsOnline } from '../../../store/selectors/session';

/** Returns the action, of `useAsyncAction`, that syncs the tasks at the user's request. */
export function useTaskRefresh() {
    const { store, syncService } = useServices();
    return useAsyncAction(async () => {
        await syncService.refreshTasks();
        if (!selectIsOnline(store.getState())) {
            displayToast({ message: 'No connection. Showing your saved tasks.', tone: 'warning' });
        }
    });
}
