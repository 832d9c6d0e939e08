import { useWindowDimensions, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { formatBadgeCount } from '../../utils/labelFormat';
import { AppIcon, AppText, Touchable } from '../common';

/** In a narrower window, the top bar has no space for both an icon and a count. */
const MIN_FULL_LAYOUT_WIDTH = 360;

const StatusPill = ({ text, count = 0, icon, tone, hasAlertDot, ...touchableProps }) => {
    const { tones } = useTheme();
    const styles = useStyles(createStyles);
    const { width, fontScale } = useWindowDimensions();
    const hasIcon = count === 0 || width / fontScale >= MIN_FULL_LAYOUT_WIDTH;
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
