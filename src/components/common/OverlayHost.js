import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { getPaperTheme, useTheme } from '../../theme';
import AppIcon from './AppIcon';
import { OverlayContext } from './OverlayContext';
import ToastHost from './ToastHost';

const PAPER_SETTINGS = { icon: (iconProps) => <AppIcon {...iconProps} /> };

/**
 * Draws sheets, dialogs, menus and toasts over `children`. None of them is a native Modal, so a
 * later sibling of this component, such as the app lock, covers them all.
 */
const OverlayHost = ({ children }) => {
    const theme = useTheme();
    const [overlayIds, setOverlayIds] = useState([]);
    const topOverlayId = overlayIds[overlayIds.length - 1];

    const registerOverlay = useCallback((overlayId) => {
        setOverlayIds((ids) => [...ids, overlayId]);
        return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    }, []);
    const contextValue = useMemo(
        () => ({ topOverlayId, registerOverlay }),
        [topOverlayId, registerOverlay]
    );

    return (
        <GestureHandlerRootView style={styles.fill}>
            <OverlayContext value={contextValue}>
                <PaperProvider theme={getPaperTheme(theme)} settings={PAPER_SETTINGS}>
                    <View
                        aria-hidden={overlayIds.length > 0}
                        collapsable={false}
                        style={styles.fill}
                    >
                        {children}
                    </View>
                </PaperProvider>
            </OverlayContext>
            <ToastHost />
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});

export default OverlayHost;
