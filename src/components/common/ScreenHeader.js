import { useState } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import TextLink from './TextLink';

/** The `header` of a ScreenContainer, which draws its background and applies the safe area. */
const ScreenHeader = ({ title, onBack, onClose, actions, actionLabel, onAction }) => {
    const styles = useStyles(createStyles);
    // The leading side matches the width of the actions, which centers the title.
    const [actionsWidth, setActionsWidth] = useState(0);
    return (
        <View style={styles.header}>
            <View style={[styles.side, { width: actionsWidth }]}>
                {onBack ? (
                    <IconButton icon="arrow-left" label="Back" tone="primary" onPress={onBack} />
                ) : null}
                {onClose ? (
                    <IconButton icon="close" label="Close" tone="primary" onPress={onClose} />
                ) : null}
            </View>
            <AppText
                variant="title"
                role="heading"
                isCentered
                numberOfLines={2}
                style={styles.title}
            >
                {title}
            </AppText>
            <View
                style={styles.side}
                onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
            >
                {actions}
                {actionLabel ? (
                    <TextLink
                        label={actionLabel}
                        variant="button"
                        onPress={onAction}
                        style={styles.textAction}
                    />
                ) : null}
            </View>
        </View>
    );
};

const createStyles = ({ sizes, spacing }) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.headerHeight,
        paddingHorizontal: spacing.xs,
    },
    side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
    title: { flex: 1, paddingVertical: spacing.xs },
    textAction: { paddingHorizontal: spacing.md },
});

export default ScreenHeader;
