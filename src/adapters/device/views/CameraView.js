import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import CameraPreview from './CameraPreview';

const CameraView = ({ ref, ...previewProps }) => {
    // Photos are stored at 1600 px, so the sensor's full resolution would only slow the capture.
    const photoOutput = usePhotoOutput({
        targetResolution: CommonResolutions.QHD_4_3,
        containerFormat: 'jpeg',
    });

    useImperativeHandle(ref, () => ({
        async capturePhoto() {
            try {
                const { filePath } = await photoOutput.capturePhotoToFile({}, {});
                return encodeURI(`file://${filePath}`);
            } catch (cause) {
                throw new AppError(ErrorCode.CAMERA_FAILED, 'Photo capture failed', { cause });
            }
        },
    }));

    return <CameraPreview {...previewProps} output={photoOutput} />;
};

export default CameraView;
