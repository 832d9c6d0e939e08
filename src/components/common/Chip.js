import { View } from 'react-native';

import { useStyles } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

/** A 36 dp pill in a 48 dp touch target. A selected chip without an `icon` shows a check mark. */
const Chip = ({ label, icon, isSelected = false, role = 'button', ...touchableProps }) => {
    const styles = useStyles(createStyles);
    const tone = isSelected ? 'accent' : 'primary';
    const iconName = icon ?? (isSelected ? 'check' : null);
    return (
        <Touchable
            role={role}
            aria-checked={role === 'button' ? undefined : isSelected}
            style={styles.target}
            {...touchableProps}
        >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
                {iconName ? <AppIcon name={iconName} size={16} tone={tone} /> : null}
                <AppText variant="label" tone={tone} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: 36,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.surface,
    },
    selectedPill: { borderColor: colors.accent, backgroundColor: colors.accentTint },
    label: { flexShrink: 1, fontWeight: '500' },
});

export default Chip;
