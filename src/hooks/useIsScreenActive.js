import { useIsFocused } from '@react-navigation/native';
import { useIsAppVisible } from './useIsAppVisible';

/** False while the screen is covered by another screen or the app lock, or is in the background. */
export function useIsScreenActive() {
    const isAppVisible = useIsAppVisible();
    return useIsFocused() && isAppVisible;
}
