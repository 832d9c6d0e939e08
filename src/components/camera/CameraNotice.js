import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useStyles } from '../../theme';
import { AppIcon, AppText } from '../common';

/**
 * Below this height, in dp at font scale 1, the icon is omitted, and so is a message that
 * would push a button out of view.
 */
const MIN_HEIGHT_FOR_ICON = 200;

/** Replaces the camera image and says why. `children` are its buttons. */
const CameraNotice = ({ title, message, children }) => {
    const styles = useStyles(createStyles);
    const { fontScale } = useWindowDimensions();
    const [isCompact, setIsCompact] = useState(false);
    return (
        <ScrollView
            contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
            onLayout={(event) =>
                setIsCompact(event.nativeEvent.layout.height < MIN_HEIGHT_FOR_ICON * fontScale)
            }
            keyboardShouldPersistTaps="always"
        >
            {isCompact ? null : (
                <AppIcon name="camera-off-outline" size={36} tone="onInverseSecondary" />
            )}
            <AppText variant="title" tone="onInverse" role="heading" isCentered>
                {title}
            </AppText>
            {message && !(isCompact && children) ? (
                <AppText
                    variant="secondary"
                    tone="onInverseSecondary"
                    isCentered
                    style={styles.message}
                >
                    {message}
                </AppText>
            ) : null}
            {children ? (
                <View style={[styles.action, !isCompact && styles.spacedAction]}>{children}</View>
            ) : null}
        </ScrollView>
    );
};

const createStyles = ({ spacing }) => ({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.lg,
    },
    compactContent: { paddingVertical: spacing.sm },
    message: { maxWidth: 300 },
    action: { minWidth: 140 },
    spacedAction: { marginTop: spacing.md },
});

export default CameraNotice;
