import { Children } from 'react';
import { View } from 'react-native';

import { useIsShortWindow, useIsVeryShortWindow } from '../../hooks/useIsShortWindow';
import { useStyles } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

const ICON_TONE_BY_VARIANT = { empty: 'accent', unavailable: 'neutral', error: 'danger' };

/**
 * Says why there is no content. `children` are the buttons that offer the next step. `variant` is
 * 'empty' when there are no records, 'error' after a failure, and otherwise 'unavailable': no
 * match, not found, not downloaded, not permitted or not selected.
 */
const EmptyView = ({ icon, variant = 'empty', title, message, children, style }) => {
    const styles = useStyles(createStyles);
    const isCompact = useIsShortWindow();
    const buttons = Children.toArray(children);
    // The icon would push the buttons out of a very short window.
    const hasIcon = !useIsVeryShortWindow() || buttons.length === 0;
    const renderButton = (button) => (
        <View
            key={button.key}
            style={buttons.length > 1 ? styles.pairedAction : styles.singleAction}
        >
            {button}
        </View>
    );
    return (
        <View style={[styles.container, isCompact && styles.compactContainer, style]}>
            {hasIcon ? (
                <View style={[styles.circle, styles[variant], isCompact && styles.compactCircle]}>
                    <AppIcon
                        name={icon}
                        size={isCompact ? 28 : 34}
                        tone={ICON_TONE_BY_VARIANT[variant]}
                    />
                </View>
            ) : null}
            <AppText variant="title" role="heading" isCentered>
                {title}
            </AppText>
            {message ? (
                <AppText variant="secondary" isCentered style={styles.message}>
                    {message}
                </AppText>
            ) : null}
            {buttons.length > 0 ? (
                <View style={styles.actions}>{buttons.map(renderButton)}</View>
            ) : null}
        </View>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xxl,
    },
    compactContainer: { paddingVertical: spacing.lg },
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 72,
        height: 72,
        marginBottom: spacing.sm,
        borderRadius: radii.pill,
    },
    compactCircle: { width: 56, height: 56, marginBottom: 0 },
    empty: { backgroundColor: colors.accentTint },
    unavailable: { backgroundColor: colors.mutedFill },
    error: { backgroundColor: colors.dangerTint },
    message: { maxWidth: 320 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.sm,
        width: '100%',
        maxWidth: 320,
        marginTop: spacing.md,
    },
    singleAction: { minWidth: 140, maxWidth: '100%' },
    pairedAction: { flexGrow: 1, maxWidth: '100%' },
});

export default EmptyView;
