import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';

/** CameraGate mounts this only while the camera is usable, which `onMountChange` reports. */
const Viewfinder = ({ onMountChange, ...cameraProps }) => {
    const { views } = useServices();
    useEffect(() => {
        onMountChange(true);
        return () => onMountChange(false);
    }, [onMountChange]);
    return <views.CameraView {...cameraProps} />;
};

export default Viewfinder;
