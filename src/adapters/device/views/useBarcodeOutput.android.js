// The ML Kit scanner is linked on Android only.
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

/** A constant, because the library recreates the output when this array changes identity. */
const BARCODE_FORMATS = ['all-formats'];

/** Returns a camera output that calls `onFrame` with the texts of the barcodes in a frame. */
export function useBarcodeOutput(onFrame) {
    return useBarcodeScannerOutput({
        barcodeFormats: BARCODE_FORMATS,
        onBarcodeScanned: (barcodes) => onFrame(barcodes.map((barcode) => barcode.rawValue)),
        // An error concerns one frame, which then counts as empty.
        onError: () => onFrame([]),
    });
}
