import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, useStyles } from '../../theme';
import ListRow from './ListRow';

const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

const SwitchIndicator = ({ isChecked, isDisabled }) => {
    const styles = useStyles(createStyles);
    const thumbOffset = isChecked ? THUMB_TRAVEL : 0;
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(thumbOffset, { duration: DURATIONS_MS.toggle }) }],
    }));
    return (
        <View
            style={[styles.track, isChecked && styles.checkedTrack, isDisabled && styles.disabled]}
        >
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
    );
};

/** The whole row is the control; the indicator only displays its state. */
const SwitchRow = ({ isChecked, onChange, ...rowProps }) => (
    <ListRow
        role="switch"
        aria-checked={isChecked}
        hasChevron={false}
        onPress={() => onChange(!isChecked)}
        trailing={<SwitchIndicator isChecked={isChecked} isDisabled={rowProps.isDisabled} />}
        {...rowProps}
    />
);

const createStyles = ({ colors, radii, shadows }) => ({
    track: {
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
        padding: THUMB_INSET,
        borderRadius: radii.pill,
        backgroundColor: colors.controlBorder,
    },
    checkedTrack: { backgroundColor: colors.accentFill },
    disabled: { opacity: 0.4 },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.textOnFill,
        boxShadow: shadows.raised,
    },
});

export default SwitchRow;
