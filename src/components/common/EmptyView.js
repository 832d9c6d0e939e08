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
    const buttons = Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.action}>
            {button}
        </View>
    ));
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
            {buttons.length > 0 ? <View style={styles.actions}>{buttons}</View> : null}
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
        alignSelf: 'stretch',
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.sm,
        marginTop: spacing.md,
    },
    action: { minWidth: 140, maxWidth: '100%' },
});

export default EmptyView;
