import { useContext, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { RepeatedScanFilter } from '../../domain/RepeatedScanFilter';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { OverlayContext } from '../common/OverlayContext';
import CameraGate from './CameraGate';
import HardwareScannerInput from './HardwareScannerInput';
import ScannerOverlay from './ScannerOverlay';

/**
 * Calls `onScan(text)` once for each code from the camera or a hardware scanner. It reports nothing
 * while a sheet or dialog is open, unless it `isInSheet` itself. While `isOtherInputFocused`, a
 * hardware scanner types into that input instead.
 * `ref.clearScans()` makes the camera report a code that is still in view again.
 */
const BarcodeScanner = ({
    ref,
    hint,
    frameShape = 'square',
    isInSheet,
    isOtherInputFocused,
    onScan,
}) => {
    const { clock, haptics, views } = useServices();
    const { topOverlayId } = useContext(OverlayContext);
    const isScreenActive = useIsScreenActive();
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [scanFilter] = useState(() => new RepeatedScanFilter());
    const isCovered = topOverlayId !== undefined && !isInSheet;
    const isListening = isScreenActive && !isCovered;

    useImperativeHandle(ref, () => ({ clearScans: () => scanFilter.clearScans() }));

    useEffect(() => {
        if (isScreenActive) {
            scanFilter.restartTimeouts(clock.getTime());
        } else {
            setIsTorchOn(false);
        }
    }, [clock, isScreenActive, scanFilter]);

    function reportScan(text) {
        haptics.vibrate();
        onScan(text);
    }

    function handleCameraScan(text) {
        // Checked under a sheet too, so a label that stays in view is not scanned when it closes.
        const isRepeat = scanFilter.checkIsRepeat(text, clock.getTime());
        if (isListening && !isRepeat) {
            scanFilter.recordScan(text, clock.getTime());
            reportScan(text);
        }
    }

    const renderCamera = (cameraProps) => (
        <>
            <views.BarcodeScannerView
                {...cameraProps}
                isTorchOn={isTorchOn}
                onScan={handleCameraScan}
            />
            <ScannerOverlay
                hint={hint}
                frameShape={frameShape}
                isTorchOn={isTorchOn}
                onToggleTorch={() => setIsTorchOn(!isTorchOn)}
            />
        </>
    );

    return (
        <View style={styles.scanner}>
            <CameraGate
                renderCamera={renderCamera}
                fallbackMessage="You can still search or use a handheld scanner."
            />
            <HardwareScannerInput
                isEnabled={isListening && !isOtherInputFocused}
                onScan={reportScan}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    scanner: { flex: 1 },
});

export default BarcodeScanner;
