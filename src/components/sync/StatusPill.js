import { View } from 'react-native';

import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useStyles, useTheme } from '../../theme';
import { formatBadgeCount } from '../../utils/labelFormat';
import { AppIcon, AppText, Touchable } from '../common';

const StatusPill = ({ text, count = 0, icon, tone, hasAlertDot, ...touchableProps }) => {
    const { tones } = useTheme();
    const styles = useStyles(createStyles);
    // In a compact window, the top bar has no space for both an icon and a count.
    const hasIcon = !useIsCompactWindow() || count === 0;
    return (
        <Touchable style={styles.target} {...touchableProps}>
            <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
                {hasIcon ? <AppIcon name={icon} size={17} tone={tone} /> : null}
                <AppText variant="label" tone={tone} isTabular>
                    {count > 0 ? `${text} · ${formatBadgeCount(count)}` : text}
                </AppText>
                {hasAlertDot ? <View style={styles.alertDot} /> : null}
            </View>
        </Touchable>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    target: { justifyContent: 'center' },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: 32,
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
    alertDot: {
        position: 'absolute',
        top: -2,
        right: -2,
        width: 12,
        height: 12,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.danger,
    },
});

export default StatusPill;
