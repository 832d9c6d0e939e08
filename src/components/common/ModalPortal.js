import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ThemeProvider, useTheme } from '../../theme';
import { useOverlayRegistration } from './OverlayContext';

/**
 * Renders `children` in the OverlayHost and hides everything under them from screen readers.
 * Paper's Portal drops React context, so the theme, navigation and route are provided again.
 */
const ModalPortal = ({ children }) => {
    const { isTopOverlay } = useOverlayRegistration();
    const { colorScheme } = useTheme();
    const navigation = useContext(NavigationContext);
    const route = useContext(NavigationRouteContext);

    return (
        <Portal>
            <NavigationContext value={navigation}>
                <NavigationRouteContext value={route}>
                    <ThemeProvider colorScheme={colorScheme}>
                        <View
                            aria-hidden={!isTopOverlay}
                            collapsable={false}
                            style={StyleSheet.absoluteFill}
                        >
                            {children}
                        </View>
                    </ThemeProvider>
                </NavigationRouteContext>
            </NavigationContext>
        </Portal>
    );
};

export default ModalPortal;
