import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';

/** `progress` is from 0 to 1. NaN, the result of 0 / 0, displays as 0. */
const ProgressMeter = ({ progress, label, tone = 'accent' }) => {
    const { textColors } = useTheme();
    const styles = useStyles(createStyles);
    const percentage = Math.round(clamp(progress || 0, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
        >
            <View
                style={[
                    styles.fill,
                    { width: `${percentage}%`, backgroundColor: textColors[tone] },
                ]}
            />
        </View>
    );
};

const createStyles = ({ colors, radii }) => ({
    track: { borderRadius: radii.pill, backgroundColor: colors.mutedFill },
    fill: { height: 6, borderRadius: radii.pill },
});

export default ProgressMeter;
