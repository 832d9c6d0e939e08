import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { selectIsContentHidden } from '../store/selectors/lock';
import { useSelector } from './useSelector';

/** False while the app is in the background or under the app lock. */
export function useIsAppVisible() {
    const { appLifecycle } = useServices();
    const appState = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState);
    const isContentHidden = useSelector(selectIsContentHidden);
    return appState === 'active' && !isContentHidden;
}
