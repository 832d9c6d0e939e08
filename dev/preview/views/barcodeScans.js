const listeners = new Set();

export function subscribeToScans(listener) {
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
    };
}

/** Delivers `text` to the active scanner view, as if the camera had read it. */
export function scanBarcode(text) {
    if (listeners.size === 0) {
        throw new Error('scanBarcode requires a BarcodeScannerView with isActive set');
    }
    [...listeners].forEach((listener) => listener(text));
}
