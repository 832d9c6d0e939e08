import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText, Touchable } from '../components/common';
import TabBadge from './TabBadge';

/** The five one-word labels share 320 dp and cannot wrap. */
const MAX_LABEL_FONT_SCALE = 1.3;

const TabButton = ({ label, icon, badgeCount, isSelected, onPress, style }) => {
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
                <TabBadge count={badgeCount} />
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

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', gap: 2 },
    unselectedLabel: { fontWeight: '400' },
});

export default TabButton;
