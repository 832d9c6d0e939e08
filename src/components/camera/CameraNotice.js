import { ScrollView } from 'react-native';

import { useStyles } from '../../theme';
import { AppIcon, AppText } from '../common';

/** Replaces the camera image and says why. `children` are its buttons. */
const CameraNotice = ({ title, message, children }) => {
    const styles = useStyles(createStyles);
    return (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="always">
            <AppIcon name="camera-off-outline" size={36} tone="onInverseSecondary" />
            <AppText variant="title" tone="onInverse" role="heading" isCentered>
                {title}
            </AppText>
            {children}
            {message ? (
                <AppText
                    variant="secondary"
                    tone="onInverseSecondary"
                    isCentered
                    style={styles.message}
                >
                    {message}
                </AppText>
            ) : null}
        </ScrollView>
    );
};

const createStyles = ({ spacing }) => ({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        padding: spacing.lg,
    },
    message: { maxWidth: 300 },
});

export default CameraNotice;
