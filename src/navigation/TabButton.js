import { View } from 'react-native';
import { AppIcon, AppText, Touchable } from '../components/common';
import { useStyles } from '../theme';
import { formatBadgeCount } from '../utils/labelFormat';

/** The five one-word labels share 320 dp and cannot wrap. */
const MAX_LABEL_FONT_SCALE = 1.3;

const TabButton = ({ label, icon, badgeCount, isSelected, onPress, style }) => {
    const styles = useStyles(createStyles);
    const tone = isSelected ? 'accent' : 'tertiary';
    return (
        <Touchable
            role="tab"
            label={label}
            aria-selected={isSelected}
            aria-valuetext={badgeCount > 0 ? `${badgeCount} to upload` : undefined}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={onPress}
            style={[styles.button, style]}
        >
            <View>
                <AppIcon name={icon} size={24} tone={tone} />
                {badgeCount > 0 ? (
                    <View style={styles.badgeAnchor}>
                        <View style={styles.badge}>
                            <AppText variant="badge" tone="onFill" allowFontScaling={false}>
                                {formatBadgeCount(badgeCount)}
                            </AppText>
                        </View>
                    </View>
                ) : null}
            </View>
            <AppText
                variant="badge"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={!isSelected && styles.unselectedLabel}
            >
                {label}
            </AppText>
        </Touchable>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    button: { alignItems: 'center', justifyContent: 'center', gap: 2 },
    // Wider than the icon, which would otherwise limit the badge's width.
    badgeAnchor: { position: 'absolute', top: -5, left: 14, width: 40, alignItems: 'flex-start' },
    badge: {
        alignItems: 'center',
        minWidth: 20,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.accentFill,
    },
    unselectedLabel: { fontWeight: '400' },
});

export default TabButton;
