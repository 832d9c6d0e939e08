import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useStyles } from '../../theme';
import { AppIcon, AppText, IconButton, TextLink } from '../common';

/** Spans the top of the window until it is dismissed. The screen under it stays usable. */
const NoticeBanner = ({ title, lines, actionLabel, onAction, onDismiss }) => {
    const styles = useStyles(createStyles);
    const { top, left, right } = useSafeAreaInsets();
    const isWide = useIsWideLayout();
    useAnnouncement([title, ...lines].join('. '));
    return (
        <View style={[styles.banner, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            <AppIcon name="alert-circle-outline" tone="warning" style={styles.icon} />
            <View style={[styles.fill, isWide && styles.wideBody]}>
                <View accessible role="alert" style={[styles.text, isWide && styles.fill]}>
                    <AppText variant="cardTitle">{title}</AppText>
                    <View style={isWide ? styles.lineRow : styles.lineColumn}>
                        {lines.map((line, index) => (
                            <AppText
                                key={index}
                                style={isWide && styles.fill}
                                variant="secondary"
                                numberOfLines={lines.length > 1 ? 1 : 2}
                            >
                                {line}
                            </AppText>
                        ))}
                    </View>
                </View>
                {onAction ? (
                    <TextLink
                        label={actionLabel}
                        variant="button"
                        onPress={onAction}
                        style={[styles.action, !isWide && styles.stackedAction]}
                    />
                ) : null}
            </View>
            <IconButton
                icon="close"
                label="Dismiss notice"
                iconSize={20}
                onPress={onDismiss}
                style={styles.dismissButton}
            />
        </View>
    );
};

const createStyles = ({ spacing, tones }) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        borderBottomWidth: 1,
        borderColor: tones.warning.border,
        backgroundColor: tones.warning.tint,
    },
    icon: { margin: spacing.md, marginLeft: spacing.lg },
    dismissButton: { marginRight: spacing.xs },
    wideBody: { flexDirection: 'row', gap: spacing.lg },
    text: { gap: 2, paddingVertical: spacing.md },
    lineColumn: { gap: 2 },
    // One row leaves a phone in landscape the height that its navigation rail needs.
    lineRow: { flexDirection: 'row', gap: spacing.md },
    fill: { flex: 1 },
    action: { alignSelf: 'flex-start', maxWidth: '100%' },
    stackedAction: { marginTop: -spacing.md },
});

export default NoticeBanner;
