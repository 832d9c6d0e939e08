import { useEffect, useState } from 'react';
import BarcodePicker from './BarcodePicker.js';
import { subscribeToScans } from './barcodeScans.js';
import { getSceneUrl } from './cameraScenes.js';
import { useHasCamera } from './useHasCamera.js';
import './views.css';

/** A dark camera image. A tap on it opens a dialog in which a code is picked or typed. */
const BarcodeScannerView = ({ isActive, isTorchOn, onScan, onUnavailable }) => {
    const isScanning = useHasCamera(onUnavailable) && isActive;
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    useEffect(() => (isScanning ? subscribeToScans(onScan) : undefined), [isScanning, onScan]);

    const handleSelect = (code) => {
        setIsPickerOpen(false);
        onScan(code);
    };

    if (!isScanning) {
        return <div className="camera-view" />;
    }
    return (
        <>
            <button
                className="camera-view scanner-view"
                aria-label="Simulate a scan"
                data-torch={isTorchOn}
                onClick={() => setIsPickerOpen(true)}
            >
                <img src={getSceneUrl(0)} alt="" />
                <span className="preview-hint">Tap to simulate a scan</span>
            </button>
            {isPickerOpen && (
                <BarcodePicker onSelect={handleSelect} onCancel={() => setIsPickerOpen(false)} />
            )}
        </>
    );
};

export default BarcodeScannerView;
