import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useStyles } from '../../theme';
import { AppIcon, AppText, IconButton, TextLink } from '../common';

/** Floats under the header until it is dismissed. The screen behind it stays usable. */
const NoticeCard = ({ title, lines, actionLabel, onAction, onDismiss }) => {
    const styles = useStyles(createStyles);
    const { top, left, right } = useSafeAreaInsets();
    // In the center of a wide window, the card would cover a part of both panes.
    const alignItems = useIsWideLayout() ? 'flex-end' : 'center';
    useAnnouncement([title, ...lines].join('. '));
    return (
        <View style={[styles.layer, { top, left, right, alignItems }]}>
            <View style={styles.card}>
                <AppIcon name="alert-circle-outline" tone="warning" style={styles.icon} />
                <View style={styles.body}>
                    <View accessible role="alert" style={styles.text}>
                        <AppText variant="cardTitle">{title}</AppText>
                        {lines.map((line, index) => (
                            <AppText key={index} variant="secondary" numberOfLines={2}>
                                {line}
                            </AppText>
                        ))}
                    </View>
                    {onAction ? (
                        <TextLink
                            label={actionLabel}
                            variant="button"
                            onPress={onAction}
                            style={styles.action}
                        />
                    ) : null}
                </View>
                <IconButton icon="close" label="Dismiss notice" iconSize={20} onPress={onDismiss} />
            </View>
        </View>
    );
};

const createStyles = ({ colors, radii, shadows, sizes, spacing }) => ({
    layer: {
        position: 'absolute',
        paddingTop: sizes.headerHeight + spacing.sm,
        paddingHorizontal: spacing.sm,
        pointerEvents: 'box-none',
    },
    card: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        width: '100%',
        maxWidth: sizes.maxDialogWidth,
        borderRadius: radii.panel,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.surfaceRaised,
        boxShadow: shadows.floating,
    },
    icon: { margin: spacing.md },
    body: { flex: 1, paddingVertical: spacing.md },
    text: { gap: 2 },
    action: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -spacing.md },
});

export default NoticeCard;
