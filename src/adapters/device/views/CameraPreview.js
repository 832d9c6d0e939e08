// The back camera's live image, feeding one `output`: photos or barcodes.
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { useStableCallback } from './useStableCallback';

const CameraPreview = ({ output, isActive, isTorchOn, onUnavailable }) => {
    const [device, setDevice] = useState(null);
    const [sessionState, setSessionState] = useState('starting');
    const reportUnavailable = useStableCallback(() => onUnavailable());
    const handleStarted = useStableCallback(() => setSessionState('running'));
    const handleStopped = useStableCallback(() => setSessionState('stopped'));
    // A working camera also reports errors, such as a torch change that a later one has cancelled.
    const handleError = useStableCallback(() => {
        if (sessionState === 'starting') {
            onUnavailable();
        }
    });

    // `useCameraDevice` returns undefined both while loading and when there is no camera.
    useEffect(() => {
        getDefaultCameraDevice('back').then(
            (backCamera) => (backCamera ? setDevice(backCamera) : reportUnavailable()),
            reportUnavailable
        );
    }, [reportUnavailable]);

    if (!device) {
        return null;
    }
    // Android rejects any torch mode, 'off' included, without a torch or a running session.
    const canSetTorch = device.hasTorch && isActive && sessionState === 'running';
    const torchMode = isTorchOn ? 'on' : 'off';
    return (
        <Camera
            style={StyleSheet.absoluteFill}
            device={device}
            outputs={[output]}
            isActive={isActive}
            torchMode={canSetTorch ? torchMode : undefined}
            resizeMode="cover"
            // Android's default SurfaceView ignores clipping and screen transitions.
            implementationMode="compatible"
            enableNativeTapToFocusGesture
            enableNativeZoomGesture
            onStarted={handleStarted}
            onStopped={handleStopped}
            onError={handleError}
        />
    );
};

export default CameraPreview;
