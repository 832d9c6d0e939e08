import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Icon from '../Icon.js';
import { DEVICE_PROFILES } from '../previewConfig.js';
import { APP_FRAME_NAME } from './appFrame.js';

const LABELS_BY_PROFILE = {
    'small-phone': 'Small phone',
    phone: 'Phone',
    'tablet-portrait': 'Tablet',
};
// The panel, the toolbar, the bezel and their margins.
const RESERVED_WIDTH_PX = 460;
const RESERVED_HEIGHT_PX = 110;

/** The app runs in an iframe, so its window dimensions are those of the device. */
const DeviceFrame = () => {
    const [profileName, setProfileName] = useState('phone');
    const [isRotated, setIsRotated] = useState(false);
    const windowSize = useWindowDimensions();

    const profile = DEVICE_PROFILES[profileName];
    const width = isRotated ? profile.height : profile.width;
    const height = isRotated ? profile.width : profile.height;
    const scale = Math.min(
        1,
        (windowSize.width - RESERVED_WIDTH_PX) / width,
        (windowSize.height - RESERVED_HEIGHT_PX) / height
    );

    return (
        <div className="device-area">
            <div className="device-toolbar">
                {Object.entries(LABELS_BY_PROFILE).map(([name, label]) => (
                    <button
                        key={name}
                        aria-pressed={name === profileName}
                        onClick={() => setProfileName(name)}
                    >
                        {label}
                    </button>
                ))}
                <button aria-pressed={isRotated} onClick={() => setIsRotated(!isRotated)}>
                    <Icon name="screen-rotation" size={15} /> Rotate
                </button>
            </div>
            <div className="device-frame" style={{ width: width * scale, height: height * scale }}>
                <iframe
                    name={APP_FRAME_NAME}
                    title="ShiftWrench"
                    src="?view=app"
                    style={{ width, height, transform: `scale(${scale})` }}
                />
            </div>
        </div>
    );
};

export default DeviceFrame;
