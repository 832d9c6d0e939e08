import { MAX_PHOTO_COUNT } from '@shiftwrench/functions/shared/limits';
import { useRef, useState } from 'react';

import { getUserMessage } from '../../../config/userMessages';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { formatCountOfTotal } from '../../../utils/labelFormat';

function describePickErrors(errors, pickedCount) {
    if (errors.length === 0) {
        return null;
    }
    const cause = getUserMessage(errors[0]);
    return pickedCount === 1
        ? cause
        : `${formatCountOfTotal(errors.length, pickedCount)} photos could not be added. ${cause}`;
}

/**
 * Adds photos from the camera of `cameraRef`, or from the library. `parentIds` is `{ taskId }` or
 * `{ reportId }`, and `photoCount` the number of photos that it already has.
 */
export function usePhotoCapture(parentIds, photoCount) {
    const { haptics, images, mediaService } = useServices();
    const cameraRef = useRef(null);
    const [pickErrorMessage, setPickErrorMessage] = useState(null);

    async function addCapturedPhoto() {
        const uri = await cameraRef.current.capturePhoto();
        await mediaService.addPhoto({ ...parentIds, uri });
        haptics.vibrate();
    }

    async function addPickedPhotos() {
        const uris = await images.pickImages(MAX_PHOTO_COUNT - photoCount);
        const errors = await mediaService.addPhotos({ ...parentIds, uris });
        setPickErrorMessage(describePickErrors(errors, uris.length));
    }

    const { runAction, isRunning, errorMessage } = useAsyncAction(
        (addPhotos) => {
            setPickErrorMessage(null);
            return addPhotos();
        },
        { isErrorInline: true }
    );

    return {
        cameraRef,
        isSaving: isRunning,
        errorMessage: errorMessage ?? pickErrorMessage,
        capturePhoto: () => runAction(addCapturedPhoto),
        pickPhotos: () => runAction(addPickedPhotos),
    };
}
