import { useImperativeHandle, useState } from 'react';
import { captureScene, getSceneUrl } from './cameraScenes.js';
import { useHasCamera } from './useHasCamera.js';
import './views.css';

/** Shows a drawn scene, and moves to the next one after each photo. */
const CameraView = ({ ref, isActive, isTorchOn, onUnavailable }) => {
    const hasCamera = useHasCamera(onUnavailable);
    const [sceneIndex, setSceneIndex] = useState(0);

    useImperativeHandle(ref, () => ({
        async capturePhoto() {
            const uri = await captureScene(sceneIndex);
            setSceneIndex(sceneIndex + 1);
            return uri;
        },
    }));

    return (
        <div className="camera-view" data-torch={isTorchOn}>
            {hasCamera && isActive && <img src={getSceneUrl(sceneIndex)} alt="" />}
        </div>
    );
};

export default CameraView;
