import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '../theme';

const ENTER_DISTANCE = 96;
const DRAG_ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 900;

/** A sheet's entrance and drag-to-close. `withTiming` follows the system's reduce-motion setting. */
export function useSheetMotion(onClose) {
    const enterProgress = useSharedValue(0);
    const dragDistance = useSharedValue(0);

    useEffect(() => {
        enterProgress.set(
            withTiming(1, { duration: DURATIONS_MS.enter, easing: Easing.out(Easing.cubic) })
        );
    }, [enterProgress]);

    const dragGesture = usePanGesture({
        activeOffsetY: DRAG_ACTIVATION_DISTANCE,
        onUpdate: ({ translationY }) => {
            'worklet';
            dragDistance.set(Math.max(0, translationY));
        },
        onDeactivate: ({ canceled, translationY, velocityY }) => {
            'worklet';
            if (!canceled && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) {
                scheduleOnRN(onClose);
                // `onClose` may keep the sheet open to ask about unsaved input.
                dragDistance.set(withDelay(DURATIONS_MS.exit, withTiming(0)));
            } else {
                dragDistance.set(withTiming(0));
            }
        },
    });

    const backdropStyle = useAnimatedStyle(() => ({ opacity: enterProgress.get() }));
    const sheetStyle = useAnimatedStyle(() => ({
        transform: [
            { translateY: (1 - enterProgress.get()) * ENTER_DISTANCE + dragDistance.get() },
        ],
    }));

    return { dragGesture, backdropStyle, sheetStyle };
}
