import { Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useStyles } from '../../theme';

/** The base of every control. `feedback` is its pressed state: 'dim', 'highlight' or 'scale'. */
const Touchable = ({
    label,
    role = 'button',
    feedback = 'dim',
    isDisabled,
    style,
    ...pressableProps
}) => {
    const styles = useStyles(createStyles);
    const isMotionReduced = useReducedMotion();
    const pressedStyle = feedback === 'scale' && isMotionReduced ? styles.dim : styles[feedback];
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={Boolean(isDisabled)}
            style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
            {...pressableProps}
        />
    );
};

const createStyles = ({ colors, sizes }) => ({
    target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
    dim: { opacity: 0.6 },
    highlight: { backgroundColor: colors.mutedFill },
    scale: { opacity: 0.85, transform: [{ scale: 0.98 }] },
});

export default Touchable;
