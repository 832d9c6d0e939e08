import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ThemeProvider, useTheme } from '../../theme';
import { OverlayContext } from './OverlayContext';

/**
 * Renders `children` in the OverlayHost and hides everything under them from screen readers.
 * Paper's Portal drops React context, so the theme, navigation and route are provided again.
 */
const ModalPortal = ({ children }) => {
    const overlayId = useId();
    const { topOverlayId, registerOverlay } = useContext(OverlayContext);
    const { colorScheme } = useTheme();
    const navigation = useContext(NavigationContext);
    const route = useContext(NavigationRouteContext);

    useLayoutEffect(() => {
        // This runs before the portal mounts `children`, so their `autoFocus` still applies.
        Keyboard.dismiss();
        return registerOverlay(overlayId);
    }, [overlayId, registerOverlay]);

    return (
        <Portal>
            <NavigationContext value={navigation}>
                <NavigationRouteContext value={route}>
                    <ThemeProvider colorScheme={colorScheme}>
                        <View
                            aria-hidden={topOverlayId !== overlayId}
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
