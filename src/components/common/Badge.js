import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

const Badge = ({ label, tone = 'neutral', icon, 'aria-label': ariaLabel }) => {
    const { tones } = useTheme();
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
            {icon ? <AppIcon name={icon} size={14} tone={tone} /> : null}
            <AppText
                variant="badge"
                tone={tone}
                isTabular
                aria-label={ariaLabel}
                style={styles.label}
            >
                {label}
            </AppText>
        </View>
    );
};

const createStyles = ({ radii, spacing }) => ({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        maxWidth: '100%',
        paddingHorizontal: 7,
        paddingVertical: 3,
        borderRadius: radii.badge,
    },
    label: { flexShrink: 1 },
});

export default Badge;
