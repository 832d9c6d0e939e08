import CameraPreview from './CameraPreview';
import { useBarcodeOutput } from './useBarcodeOutput';
import { useStableCallback } from './useStableCallback';

const BarcodeScannerView = ({ isActive, onScan, ...previewProps }) => {
    const handleFrame = useStableCallback((barcodeTexts) => {
        // A barcode with binary content has no text. Frames still arrive while the camera stops.
        const text = barcodeTexts.find(Boolean);
        if (isActive && text) {
            onScan(text);
        }
    });
    const output = useBarcodeOutput(handleFrame);
    return <CameraPreview {...previewProps} isActive={isActive} output={output} />;
};

export default BarcodeScannerView;
