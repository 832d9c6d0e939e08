import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

const Badge = ({ label, tone = 'neutral', icon, 'aria-label': ariaLabel }) => {
    const { tint, border } = useTheme().tones[tone];
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.badge, { backgroundColor: tint, borderColor: border }]}>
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
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: radii.badge,
        borderWidth: 1,
    },
    label: { flexShrink: 1 },
});

export default Badge;
