import { createContext } from 'react';

/** `{ topOverlayId, registerOverlay(id) }`. `registerOverlay` returns a function that unregisters. */
export const OverlayContext = createContext(null);
