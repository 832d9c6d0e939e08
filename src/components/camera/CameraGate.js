import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useStyles } from '../../theme';
import { ActionButton } from '../common';
import CameraNotice from './CameraNotice';

/**
 * Fills its parent with `renderCamera({ isActive, onUnavailable })` once the camera may be used.
 * Otherwise it displays the reason and `fallbackMessage`, which says what still works.
 */
const CameraGate = ({ renderCamera, fallbackMessage }) => {
    const { permissions } = useServices();
    const styles = useStyles(createStyles);
    const isActive = useIsScreenActive();
    const permissionStatus = useCameraPermission(isActive);
    const [hasCameraFailed, setHasCameraFailed] = useState(false);
    const onUnavailable = useCallback(() => setHasCameraFailed(true), []);
    const { runAction: openSettings } = useAsyncAction(() => permissions.openSettings());

    // Another app may have held the camera, so each return to the screen tries it again.
    useEffect(() => (isActive ? () => setHasCameraFailed(false) : undefined), [isActive]);

    function renderContent() {
        if (permissionStatus === null) {
            return null;
        }
        if (permissionStatus === 'unavailable' || hasCameraFailed) {
            return <CameraNotice title="No camera available" message={fallbackMessage} />;
        }
        if (permissionStatus !== 'granted') {
            return (
                <CameraNotice title="Enable camera in settings" message={fallbackMessage}>
                    <ActionButton label="Open settings" onPress={openSettings} />
                </CameraNotice>
            );
        }
        return renderCamera({ isActive, onUnavailable });
    }

    return <View style={styles.container}>{renderContent()}</View>;
};

const createStyles = ({ colors }) => ({
    container: { flex: 1, overflow: 'hidden', backgroundColor: colors.cameraBackground },
});

export default CameraGate;
