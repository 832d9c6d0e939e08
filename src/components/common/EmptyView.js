import { Children } from 'react';
import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

/** Says why there is no content. `children` are the buttons that offer the next step. */
const EmptyView = ({ icon, tone = 'accent', title, message, children, style }) => {
    const { colors, tones } = useTheme();
    // The neutral tint is indistinguishable from the light canvas.
    const circleColor = tone === 'neutral' ? colors.mutedFill : tones[tone].tint;
    const styles = useStyles(createStyles);
    const buttons = Children.toArray(children);
    const renderButton = (button) => (
        <View
            key={button.key}
            style={buttons.length > 1 ? styles.pairedAction : styles.singleAction}
        >
            {button}
        </View>
    );
    return (
        <View style={[styles.container, style]}>
            <View style={[styles.iconCircle, { backgroundColor: circleColor }]}>
                <AppIcon name={icon} size={34} tone={tone} />
            </View>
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

const createStyles = ({ radii, spacing }) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xxl,
    },
    iconCircle: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 72,
        height: 72,
        marginBottom: spacing.sm,
        borderRadius: radii.pill,
    },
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
