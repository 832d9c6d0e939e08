import { NavigationContainer } from '@react-navigation/native';
import { OverlayHost } from '../components/common';
import { useSelector } from '../hooks/useSelector';
import AppLock from '../screens/auth/AppLock';
import FirstDownloadScreen from '../screens/auth/FirstDownloadScreen';
import { selectHasStartedWorking } from '../store/selectors/firstDownload';
import { selectPreference } from '../store/selectors/preferences';
import { getNavigationTheme, ThemeProvider, useTheme } from '../theme';
import SignedInNavigator from './SignedInNavigator';

const SignedInContent = ({ navigationRef }) => {
    const theme = useTheme();
    const hasStartedWorking = useSelector(selectHasStartedWorking);
    if (!hasStartedWorking) {
        return <FirstDownloadScreen />;
    }
    return (
        <NavigationContainer ref={navigationRef} theme={getNavigationTheme(theme)}>
            <SignedInNavigator />
        </NavigationContainer>
    );
};

/**
 * Everything that reads the user's store. The OverlayHost is inside it, so sheets, dialogs and
 * toasts unmount in the same render as the screens when the session closes.
 */
const SignedInRoot = ({ navigationRef }) => {
    const appearance = useSelector(selectPreference, 'appearance');
    return (
        <ThemeProvider colorScheme={appearance}>
            <AppLock>
                <OverlayHost>
                    <SignedInContent navigationRef={navigationRef} />
                </OverlayHost>
            </AppLock>
        </ThemeProvider>
    );
};

export default SignedInRoot;
