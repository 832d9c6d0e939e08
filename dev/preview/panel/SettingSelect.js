import { updateDeviceSettings, useDeviceSettings } from '../deviceSettings.js';

/** `options` is an array of `{ value, label }`. */
const SettingSelect = ({ name, label, options }) => {
    const value = useDeviceSettings((settings) => settings[name]);
    const handleChange = ({ target }) =>
        updateDeviceSettings({ [name]: options[target.selectedIndex].value });
    return (
        <label className="panel-row">
            {label}
            <select value={value} onChange={handleChange}>
                {options.map((option) => (
                    <option key={option.value} value={option.value}>
                        {option.label}
                    </option>
                ))}
            </select>
        </label>
    );
};

export default SettingSelect;
