import { View } from 'react-native';

import { dismissToast } from '../../hooks/toast';
import { THEMES, useStyles } from '../../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import TextLink from './TextLink';
import { ICON_BY_TONE } from './toneIcons';
import Touchable from './Touchable';

const ToastCard = ({ message, tone, actionLabel, onAction }) => {
    const styles = useStyles(createStyles);
    // The card is dark in both themes.
    const iconColor = THEMES.dark.textColors[tone];

    const handleAction = () => {
        dismissToast();
        onAction();
    };

    return (
        <View style={styles.column}>
            <View style={styles.card}>
                <Touchable
                    role="alert"
                    accessibilityHint="Dismisses this message"
                    onPress={dismissToast}
                    style={styles.body}
                >
                    <AppIcon name={ICON_BY_TONE[tone]} size={20} color={iconColor} />
                    <AppText variant="bodyStrong" tone="onInverse" style={styles.message}>
                        {message}
                    </AppText>
                </Touchable>
                {actionLabel ? (
                    <TextLink
                        label={actionLabel}
                        variant="button"
                        tone="onInverseAccent"
                        onPress={handleAction}
                        style={styles.action}
                    />
                ) : null}
            </View>
        </View>
    );
};

const createStyles = ({ colors, radii, shadows, sizes, spacing }) => ({
    column: { width: '100%', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.lg },
    card: {
        flexDirection: 'row',
        borderRadius: radii.panel,
        backgroundColor: colors.inverseSurface,
        boxShadow: shadows.floating,
    },
    body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
    message: { flex: 1 },
    action: { maxWidth: '40%', paddingRight: spacing.lg },
});

export default ToastCard;
