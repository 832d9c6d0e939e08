import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withSequence,
    withTiming,
} from 'react-native-reanimated';
import { AppText } from '../components/common';
import { DURATIONS_MS, useStyles } from '../theme';
import { formatBadgeCount } from '../utils/labelFormat';

const PULSE_SCALE = 1.3;
/** Completing a task closes its screen, which covers the tabs for about this long. */
const PULSE_DELAY_MS = 300;

/** Pulses when `count` rises. `withTiming` follows the system's reduce-motion setting. */
const TabBadge = ({ count }) => {
    const styles = useStyles(createStyles);
    const scale = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    const previousCountRef = useRef(count);

    useEffect(() => {
        if (count > previousCountRef.current) {
            const pulse = withSequence(
                withTiming(PULSE_SCALE, { duration: DURATIONS_MS.enter }),
                withTiming(1, { duration: DURATIONS_MS.exit })
            );
            scale.set(withDelay(PULSE_DELAY_MS, pulse));
        }
        previousCountRef.current = count;
    }, [count, scale]);

    if (count === 0) {
        return null;
    }
    return (
        <View style={styles.anchor}>
            <Animated.View testID="tab-badge" style={[styles.badge, pulseStyle]}>
                <AppText variant="badge" tone="onFill" allowFontScaling={false}>
                    {formatBadgeCount(count)}
                </AppText>
            </Animated.View>
        </View>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    // Wider than the tab's icon, which would otherwise limit the badge's width.
    anchor: { position: 'absolute', top: -5, left: 4, width: 40, alignItems: 'center' },
    badge: {
        alignItems: 'center',
        minWidth: 20,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.accentFill,
    },
});

export default TabBadge;
