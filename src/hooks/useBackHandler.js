import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` instead of Android's back action. The most recently enabled handler wins. */
export function useBackHandler(onBack, isEnabled = true) {
    // Subscribing again for each new `onBack` would move this handler ahead of later ones.
    const handleBack = useEffectEvent(() => {
        onBack();
        return true;
    });

    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
        return () => subscription.remove();
    }, [isEnabled]);
}
