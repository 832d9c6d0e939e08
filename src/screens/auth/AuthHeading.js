import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { AppLogo, AppText } from '../../components/common';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useStyles } from '../../theme';

// The heights above the keyboard, in dp at font scale 1, from which the content fits under these
// elements.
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

const AuthHeading = ({ title, subtitle, isContentTall }) => {
    const styles = useStyles(createStyles);
    const keyboardHeight = useKeyboardHeight();
    const { height, fontScale } = useWindowDimensions();
    const isShortWindow = useIsShortWindow();
    const visibleHeight = (height - keyboardHeight) / fontScale;
    const hasLogo = visibleHeight >= MIN_HEIGHT_FOR_LOGO && !(isContentTall && isShortWindow);
    if (keyboardHeight > 0 && visibleHeight < MIN_HEIGHT_FOR_HEADING) {
        return null;
    }
    return (
        <View style={styles.heading}>
            {hasLogo ? (
                <View style={styles.logo}>
                    <AppLogo />
                </View>
            ) : null}
            <AppText variant="heading" isCentered>
                {title}
            </AppText>
            {height >= MIN_HEIGHT_FOR_HEADING ? (
                <AppText tone="secondary" isCentered>
                    {subtitle}
                </AppText>
            ) : null}
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md },
    logo: { marginBottom: spacing.lg },
});

export default AuthHeading;
