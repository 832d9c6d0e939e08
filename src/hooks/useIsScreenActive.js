import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { selectIsContentHidden } from '../store/selectors/lock';
import { useSelector } from './useSelector';

/** False while the screen is covered by another screen or the app lock, or is in the background. */
export function useIsScreenActive() {
    const { appLifecycle } = useServices();
    const appState = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState);
    const isFocused = useIsFocused();
    const isContentHidden = useSelector(selectIsContentHidden);
    return isFocused && appState === 'active' && !isContentHidden;
}
