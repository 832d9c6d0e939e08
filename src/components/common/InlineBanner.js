import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import TextLink from './TextLink';
import { ICON_BY_TONE } from './toneIcons';

const ALERT_TONES = ['danger', 'warning'];

/** States a lasting condition. The result of an action is a toast instead. */
const InlineBanner = ({
    tone = 'info',
    icon = ICON_BY_TONE[tone],
    title,
    message,
    actionLabel,
    onAction,
    style,
}) => {
    const { tint, border } = useTheme().tones[tone];
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.banner, { backgroundColor: tint, borderColor: border }, style]}>
            <AppIcon name={icon} size={20} tone={tone} allowFontScaling />
            <View style={styles.body}>
                <View
                    accessible
                    role={ALERT_TONES.includes(tone) ? 'alert' : undefined}
                    aria-live="polite"
                    style={styles.text}
                >
                    {title ? (
                        <AppText variant="button" tone={tone}>
                            {title}
                        </AppText>
                    ) : null}
                    {message ? (
                        <AppText variant="secondary" tone={tone}>
                            {message}
                        </AppText>
                    ) : null}
                </View>
                {actionLabel && onAction ? (
                    <TextLink
                        label={actionLabel}
                        variant="button"
                        onPress={onAction}
                        style={styles.action}
                    />
                ) : null}
            </View>
        </View>
    );
};

const createStyles = ({ radii, spacing }) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 10,
        padding: spacing.md,
        borderRadius: radii.control,
        borderWidth: 1,
    },
    body: { flex: 1 },
    text: { justifyContent: 'center', gap: 2, minHeight: 20 },
    action: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        marginTop: -spacing.xs,
        marginBottom: -spacing.md,
    },
});

export default InlineBanner;
