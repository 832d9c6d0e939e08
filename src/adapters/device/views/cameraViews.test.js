import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { act, renderAsync } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import {
    Camera,
    getDefaultCameraDevice,
    useObjectOutput,
    usePhotoOutput,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import BarcodeScannerView from './BarcodeScannerView';
import CameraView from './CameraView';

jest.mock('react-native-vision-camera', () => ({
    Camera: jest.fn(() => null),
    CommonResolutions: {},
    getDefaultCameraDevice: jest.fn(async () => ({ hasTorch: true })),
    isScannedCode: (object) => 'value' in object,
    useObjectOutput: jest.fn(),
    usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
    useBarcodeScannerOutput: jest.fn(),
}));

const onScan = jest.fn();
const onUnavailable = jest.fn();
const getCameraProps = () => Camera.mock.lastCall[0];

beforeEach(() => {
    jest.clearAllMocks();
});

describe('BarcodeScannerView', () => {
    const renderScanner = (props) =>
        renderAsync(
            <BarcodeScannerView isActive onScan={onScan} onUnavailable={onUnavailable} {...props} />
        );

    function emitFrame(texts) {
        if (Platform.OS === 'ios') {
            useObjectOutput.mock.lastCall[0].onObjectsScanned(texts.map((value) => ({ value })));
        } else {
            useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(
                texts.map((rawValue) => ({ rawValue }))
            );
        }
    }

    test('reports the first barcode of a frame that has text', async () => {
        await renderScanner();

        emitFrame([undefined, 'P-101', 'P-102']);

        expect(onScan.mock.calls).toEqual([['P-101']]);
    });

    test('ignores a frame that arrives while inactive', async () => {
        await renderScanner({ isActive: false });

        emitFrame(['P-101']);

        expect(onScan).not.toHaveBeenCalled();
    });

    test('is unavailable without a back camera', async () => {
        getDefaultCameraDevice.mockResolvedValueOnce(undefined);

        await renderScanner();

        expect(onUnavailable).toHaveBeenCalledTimes(1);
    });

    test('is unavailable when the camera fails to start', async () => {
        await renderScanner();

        getCameraProps().onError(new Error('Camera disabled'));

        expect(onUnavailable).toHaveBeenCalledTimes(1);
    });

    test('stays available when a running camera reports an error', async () => {
        await renderScanner();
        act(() => getCameraProps().onStarted());

        getCameraProps().onError(new Error('Torch change cancelled'));

        expect(onUnavailable).not.toHaveBeenCalled();
    });

    test('turns the torch on once the camera is running', async () => {
        await renderScanner({ isTorchOn: true });
        expect(getCameraProps().torchMode).toBeUndefined();

        act(() => getCameraProps().onStarted());

        expect(getCameraProps().torchMode).toBe('on');
    });

    test('sets no torch mode on a camera without a torch', async () => {
        getDefaultCameraDevice.mockResolvedValueOnce({ hasTorch: false });
        await renderScanner({ isTorchOn: true });

        act(() => getCameraProps().onStarted());

        expect(getCameraProps().torchMode).toBeUndefined();
    });
});

describe('CameraView', () => {
    async function capturePhoto(capturePhotoToFile) {
        const cameraRef = createRef();
        usePhotoOutput.mockReturnValue({ capturePhotoToFile });
        await renderAsync(<CameraView ref={cameraRef} isActive onUnavailable={onUnavailable} />);
        return cameraRef.current.capturePhoto();
    }

    test('resolves to a file URI', async () => {
        expect(await capturePhoto(async () => ({ filePath: '/tmp/a.jpg' }))).toBe(
            'file:///tmp/a.jpg'
        );
    });

    test('rejects a failed capture with CAMERA_FAILED', async () => {
        await expect(
            capturePhoto(() => Promise.reject(new Error('Not attached')))
        ).rejects.toMatchObject({
            code: ErrorCode.CAMERA_FAILED,
        });
    });
});
