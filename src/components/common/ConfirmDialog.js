import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStyles, useTheme } from '../../theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import FooterActions from './FooterActions';
import ModalPortal from './ModalPortal';

/** `children` follow the message. `alternativeButton` is a third choice, and stacks all three. */
const ConfirmDialog = ({
    isVisible = true,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    onConfirm,
    onCancel,
    alternativeButton,
    children,
}) => {
    const { colors, sizes, spacing } = useTheme();
    const styles = useStyles(createStyles);
    const windowWidth = useWindowDimensions().width;
    const padding = useIsNarrowWindow() ? spacing.lg : spacing.xl;
    useAnnouncement(isVisible ? title : null);

    if (!isVisible) {
        return null;
    }
    const width = Math.min(sizes.maxDialogWidth, windowWidth - 2 * padding);
    const cancelButton = (
        <ActionButton label={cancelLabel} variant="secondary" onPress={onCancel} />
    );
    const confirmButton = (
        <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
        />
    );
    return (
        <ModalPortal>
            <Dialog
                visible
                theme={{ colors: { backdrop: colors.backdrop } }}
                onDismiss={onCancel}
                style={[styles.dialog, { width }]}
            >
                <ScrollView
                    alwaysBounceVertical={false}
                    contentContainerStyle={[styles.body, { paddingHorizontal: padding }]}
                >
                    <AppText variant="title" role="heading">
                        {title}
                    </AppText>
                    {message ? <AppText tone="secondary">{message}</AppText> : null}
                    {children}
                </ScrollView>
                <View style={[styles.actions, { padding }]}>
                    {alternativeButton ? (
                        <>
                            {confirmButton}
                            {alternativeButton}
                            {cancelButton}
                        </>
                    ) : (
                        <FooterActions hasMainAction={!isDestructive} style={styles.buttonPair}>
                            {cancelButton}
                            {confirmButton}
                        </FooterActions>
                    )}
                </View>
            </Dialog>
        </ModalPortal>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    dialog: {
        alignSelf: 'center',
        maxHeight: '90%',
        marginHorizontal: 0,
        borderRadius: radii.sheet,
        borderWidth: 1,
        borderColor: colors.border,
        // Paper's own surface color follows the root theme, not a nested ThemeProvider.
        backgroundColor: colors.surface,
    },
    body: { gap: spacing.md },
    actions: { gap: spacing.sm },
    // When the pair stacks, the cancel button is last, as it is in a stack of three.
    buttonPair: { flexWrap: 'wrap-reverse' },
});

export default ConfirmDialog;
