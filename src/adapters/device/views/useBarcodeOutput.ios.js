import { useCallback } from 'react';
import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

/** AVFoundation reports UPC-A as EAN-13 with a leading zero. */
const BARCODE_TYPES = [
    'aztec',
    'codabar',
    'code-39',
    'code-93',
    'code-128',
    'data-matrix',
    'ean-8',
    'ean-13',
    'interleaved-2-of-5',
    'itf-14',
    'pdf-417',
    'qr',
    'upc-e',
];

/** Returns a camera output that calls `onFrame` with the texts of the barcodes in a frame. */
export function useBarcodeOutput(onFrame) {
    const onObjectsScanned = useCallback(
        (objects) => onFrame(objects.filter(isScannedCode).map((code) => code.value)),
        [onFrame]
    );
    return useObjectOutput({ types: BARCODE_TYPES, onObjectsScanned });
}
