import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useLatestRef } from './useLatestRef';

/** Calls `onBack` instead of Android's back action. The most recently enabled handler wins. */
export function useBackHandler(onBack, isEnabled = true) {
    // Subscribing again for each new `onBack` would move this handler ahead of later ones.
    const onBackRef = useLatestRef(onBack);

    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBackRef.current();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled, onBackRef]);
}
