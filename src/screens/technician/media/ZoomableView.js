import { useEffect } from 'react';
import { View } from 'react-native';
import {
    GestureDetector,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../../../components/common';
import { useStyles } from '../../../theme';

const BUTTON_SCALE = 2.5;
const MAX_SCALE = 5;

/** Limits `offset` so that content of `length` at `scale` still covers its frame. */
function clampOffset(offset, length, scale) {
    'worklet';
    const maxOffset = (length * (scale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms `children` with a pinch, or with a button for gloved hands. A drag pans while `isZoomed`. */
const ZoomableView = ({ size: { width, height }, isZoomed, onZoomChange, children }) => {
    const styles = useStyles(createStyles);
    const scale = useSharedValue(1);
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);

    useEffect(() => {
        if (!isZoomed) {
            scale.set(withTiming(1));
            offsetX.set(withTiming(0));
            offsetY.set(withTiming(0));
        }
    }, [isZoomed, offsetX, offsetY, scale]);

    const pinchGesture = usePinchGesture({
        onUpdate: ({ scaleChange }) => {
            'worklet';
            scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
        },
        onDeactivate: () => {
            'worklet';
            scheduleOnRN(onZoomChange, scale.get() > 1);
        },
    });
    const panGesture = usePanGesture({
        enabled: isZoomed,
        onUpdate: ({ changeX, changeY }) => {
            'worklet';
            offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
            offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
        },
    });
    const gesture = useSimultaneousGestures(pinchGesture, panGesture);
    const zoomStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: clampOffset(offsetX.get(), width, scale.get()) },
            { translateY: clampOffset(offsetY.get(), height, scale.get()) },
            { scale: scale.get() },
        ],
    }));

    function toggleZoom() {
        scale.set(withTiming(isZoomed ? 1 : BUTTON_SCALE));
        onZoomChange(!isZoomed);
    }

    return (
        <View style={styles.frame}>
            <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
                <View collapsable={false}>
                    <Animated.View style={zoomStyle}>{children}</Animated.View>
                </View>
            </GestureDetector>
            <IconButton
                icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
                label={isZoomed ? 'Zoom out' : 'Zoom in'}
                variant="filled"
                onPress={toggleZoom}
                style={styles.button}
            />
        </View>
    );
};

const createStyles = ({ colors, spacing }) => ({
    frame: { overflow: 'hidden' },
    button: {
        position: 'absolute',
        right: spacing.lg,
        bottom: spacing.md,
        backgroundColor: colors.mutedFill,
    },
});

export default ZoomableView;
