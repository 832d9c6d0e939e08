import { updateDeviceSettings, useDeviceSettings } from '../deviceSettings.js';

const SettingSwitch = ({ name, label, onChange }) => {
    const isOn = useDeviceSettings((settings) => settings[name]);
    const handleChange = () => {
        updateDeviceSettings({ [name]: !isOn });
        onChange?.();
    };
    return (
        <label className="panel-row">
            {label}
            <input type="checkbox" role="switch" checked={isOn} onChange={handleChange} />
        </label>
    );
};

export default SettingSwitch;
