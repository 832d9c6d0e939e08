import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { buildJpegBytes, SAMPLE_PNG_BASE64 } from './sampleImages';

/**
 * NativeViews for Testing Library. A test finds one by its test id and fires its events:
 * `fireEvent(screen.getByTestId('barcode-scanner'), 'scan', '4006381333931')`.
 */
export function createTestViews(files) {
    const BarcodeScannerView = (props) => <View testID="barcode-scanner" {...props} />;

    const CameraView = ({ ref, ...props }) => {
        useImperativeHandle(ref, () => ({
            capturePhoto: async () => files.createCacheFile(buildJpegBytes()),
        }));
        return <View testID="camera" {...props} />;
    };

    const SignatureCanvas = ({ ref, ...props }) => {
        useImperativeHandle(ref, () => ({
            readSignature: async () => (props.strokes.length > 0 ? SAMPLE_PNG_BASE64 : null),
        }));
        return <View testID="signature-canvas" {...props} />;
    };

    const DatePicker = (props) => <View testID="date-picker" {...props} />;

    return { BarcodeScannerView, CameraView, SignatureCanvas, DatePicker };
}
