import { View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';
import TextLink from './TextLink';

const SectionHeader = ({ title, actionLabel, actionAriaLabel, onAction, style }) => {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.header, style]}>
            <AppText variant="label" role="heading" style={styles.title}>
                {title}
            </AppText>
            {actionLabel && onAction ? (
                <TextLink
                    label={actionLabel}
                    aria-label={actionAriaLabel}
                    isTrailing
                    onPress={onAction}
                    style={styles.action}
                />
            ) : null}
        </View>
    );
};

const createStyles = ({ sizes, spacing, typography }) => ({
    header: {
        // The action's touch target overflows the header and must stay above the next sibling.
        zIndex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.sm,
    },
    title: { flex: 1 },
    action: {
        maxWidth: '60%',
        marginVertical: (typography.label.lineHeight - sizes.touchTarget) / 2,
    },
});

export default SectionHeader;
