import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { AppLogo, AppText, ScreenContainer } from '../../components/common';
import { useStyles } from '../../theme';

const MAX_WIDTH = 440;
// The heights above the keyboard, in dp at font scale 1, from which a form and its button fit
// under these elements.
const MIN_HEIGHT_FOR_LOGO = 560;
const MIN_HEIGHT_FOR_HEADING = 440;

function useKeyboardHeight() {
    const [keyboardHeight, setKeyboardHeight] = useState(0);
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', (event) =>
                setKeyboardHeight(event.endCoordinates.height)
            ),
            Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);
    return keyboardHeight;
}

const AuthHeading = ({ title, subtitle }) => {
    const styles = useStyles(createStyles);
    const keyboardHeight = useKeyboardHeight();
    const { height, fontScale } = useWindowDimensions();
    const visibleHeight = (height - keyboardHeight) / fontScale;
    if (keyboardHeight > 0 && visibleHeight < MIN_HEIGHT_FOR_HEADING) {
        return null;
    }
    return (
        <View style={styles.heading}>
            {visibleHeight >= MIN_HEIGHT_FOR_LOGO ? (
                <View style={styles.logo}>
                    <AppLogo />
                </View>
            ) : null}
            <AppText variant="heading" isCentered>
                {title}
            </AppText>
            <AppText tone="secondary" isCentered>
                {subtitle}
            </AppText>
        </View>
    );
};

/** A centered column under the logo: the frame of the screens that precede the user's work. */
const AuthLayout = ({ title, subtitle, header, footer, isFooterPlain = true, children }) => {
    const styles = useStyles(createStyles);
    return (
        <ScreenContainer
            background="surface"
            maxWidth={MAX_WIDTH}
            header={header}
            footer={footer ? <View style={styles.footer}>{footer}</View> : null}
            isFooterPlain={isFooterPlain}
            contentStyle={styles.content}
        >
            <AuthHeading title={title} subtitle={subtitle} />
            {children}
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    content: { justifyContent: 'center', paddingHorizontal: spacing.xl },
    heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md },
    logo: { marginBottom: spacing.lg },
    footer: { gap: spacing.md, paddingHorizontal: spacing.sm },
});

export default AuthLayout;
