import Section from './Section.js';
import SettingSelect from './SettingSelect.js';
import SettingSwitch from './SettingSwitch.js';

const PERMISSION_OPTIONS = [
    { value: 'requestable', label: 'Not asked yet' },
    { value: 'granted', label: 'Allowed' },
    { value: 'blocked', label: 'Denied' },
    { value: 'unavailable', label: 'Unavailable' },
];

const BIOMETRICS_OPTIONS = [
    { value: 'prompt', label: 'Show a prompt' },
    { value: 'succeed', label: 'Always match' },
    { value: 'fail', label: 'Never match' },
    { value: 'notEnrolled', label: 'Not enrolled' },
];

const HardwareSection = () => (
    <Section icon="cellphone-cog" title="Device">
        <SettingSelect
            name="cameraPermission"
            label="Camera permission"
            options={PERMISSION_OPTIONS}
        />
        <SettingSelect
            name="notificationsPermission"
            label="Notifications"
            options={PERMISSION_OPTIONS}
        />
        <SettingSelect name="biometrics" label="Biometrics" options={BIOMETRICS_OPTIONS} />
        <SettingSwitch name="hasCamera" label="Has a camera" />
        <SettingSwitch name="isStorageFull" label="Storage is full" />
    </Section>
);

export default HardwareSection;
