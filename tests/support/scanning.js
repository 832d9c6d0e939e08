import { fireEvent, screen } from '@testing-library/react-native';
import { runAndSettle } from './renderApp';

/** The camera keeps running under a sheet, and the hardware scanner's input is invisible. */
const QUERY_OPTIONS = { includeHiddenElements: true };

export function findCameraScanner() {
    return screen.findByTestId('barcode-scanner', QUERY_OPTIONS);
}

export function queryHardwareScannerInput() {
    return screen.queryByTestId('hardware-scanner-input', QUERY_OPTIONS);
}

/** Reports `text` in one camera frame. */
export async function scanBarcode(text) {
    const scanner = await findCameraScanner();
    await runAndSettle(() => {
        fireEvent(scanner, 'scan', text);
    });
}

/** Types `text` and Enter. */
export function typeWithHardwareScanner(text) {
    return runAndSettle(() => {
        fireEvent(queryHardwareScannerInput(), 'submitEditing', { nativeEvent: { text } });
    });
}
