import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { useEffect, useReducer, useState } from 'react';

import { getUserMessage } from '../../../config/userMessages';
import { useServices } from '../../../context/ServicesContext';
import { useSelector } from '../../../hooks/useSelector';
import { selectCanDownload } from '../../../store/selectors/session';

const OFFLINE_CODES = [ErrorCode.CONNECTION_REQUIRED, ErrorCode.NETWORK_UNREACHABLE];
const LOADING_RESULT = { uri: null, notice: null };

const NOT_SENT_NOTICE = {
    icon: 'progress-clock',
    title: 'Not sent yet',
    shortTitle: 'Not sent',
    message:
        'This image is still on the device that recorded it, and appears here once that device syncs.',
};
const OFFLINE_NOTICE = {
    icon: 'cloud-off-outline',
    title: 'You are offline',
    shortTitle: 'Offline',
    message: 'This image is not on your device. It loads when the connection is back.',
};

function buildFailureNotice(error) {
    if (OFFLINE_CODES.includes(error.code)) {
        return OFFLINE_NOTICE;
    }
    return {
        icon: 'image-broken-variant',
        title: 'The image did not load',
        shortTitle: 'Failed',
        message: getUserMessage(error),
        isFailure: true,
    };
}

/**
 * Loads the file of a photo or signature, and tries again when the connection changes. `notice`
 * says why there is no `uri`. Both are null while it loads.
 */
export function useMediaImage({ id, type, remoteKey }) {
    const { mediaService } = useServices();
    const canDownload = useSelector(selectCanDownload);
    const [result, setResult] = useState(LOADING_RESULT);
    const [retryCount, incrementRetryCount] = useReducer((count) => count + 1, 0);

    useEffect(() => {
        let isCurrent = true;
        mediaService.resolveImageUri({ id, type, remoteKey }).then(
            (uri) => isCurrent && setResult({ uri, notice: uri === null ? NOT_SENT_NOTICE : null }),
            (error) => isCurrent && setResult({ uri: null, notice: buildFailureNotice(error) })
        );
        return () => {
            isCurrent = false;
        };
    }, [mediaService, id, type, remoteKey, canDownload, retryCount]);

    function reloadImage() {
        setResult(LOADING_RESULT);
        incrementRetryCount();
    }

    function handleImageError() {
        setResult({
            uri: null,
            notice: buildFailureNotice({ code: ErrorCode.MEDIA_FILE_MISSING }),
        });
    }

    return { ...result, reloadImage, handleImageError };
}
