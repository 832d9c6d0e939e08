import { createContext, useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/** `{ topOverlayId, registerOverlay(id) }`. `registerOverlay` returns its cleanup function. */
export const OverlayContext = createContext(null);

/** While `isOpen`, hides the screen and earlier overlays from screen readers. */
export function useOverlayRegistration(isOpen = true) {
    const overlayId = useId();
    const { topOverlayId, registerOverlay } = useContext(OverlayContext);

    useLayoutEffect(() => {
        if (!isOpen) {
            return undefined;
        }
        // This runs before the portal mounts its content, so `autoFocus` there still applies.
        Keyboard.dismiss();
        return registerOverlay(overlayId);
    }, [isOpen, overlayId, registerOverlay]);

    return { isTopOverlay: topOverlayId === overlayId };
}
