import { View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const SEGMENT_INSET = 3;

/** `options` is `[{ value, label, tone, isDisabled }]`. `tone` colors the label when selected. */
const SegmentedControl = ({ label, options, value, onChange }) => {
    const styles = useStyles(createStyles);

    const renderSegment = (option) => {
        const isSelected = option.value === value;
        return (
            <Touchable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                isDisabled={option.isDisabled}
                onPress={() => onChange(option.value)}
                style={[styles.target, option.isDisabled && !isSelected && styles.disabled]}
            >
                <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                    <AppText
                        variant="label"
                        tone={isSelected ? (option.tone ?? 'primary') : 'secondary'}
                        isCentered
                    >
                        {option.label}
                    </AppText>
                </View>
            </Touchable>
        );
    };

    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map(renderSegment)}
        </View>
    );
};

const createStyles = ({ colors, radii, shadows, spacing }) => ({
    track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.mutedFill },
    target: { flex: 1, padding: SEGMENT_INSET },
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        padding: spacing.xs,
        borderRadius: radii.control - SEGMENT_INSET,
    },
    selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
    disabled: { opacity: 0.5 },
});

export default SegmentedControl;
