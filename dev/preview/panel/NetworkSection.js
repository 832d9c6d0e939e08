import { useDeviceSettings } from '../deviceSettings.js';
import { restartApp } from './appFrame.js';
import Section from './Section.js';
import SettingSelect from './SettingSelect.js';
import SettingSwitch from './SettingSwitch.js';

const DELAY_OPTIONS = [
    { value: 0, label: 'None' },
    { value: 3000, label: '3 seconds' },
    { value: 20_000, label: '20 seconds' },
];

const NetworkSection = () => {
    const usesReleaseAdapters = useDeviceSettings((settings) => settings.usesReleaseAdapters);
    return (
        <Section icon="wifi" title="Network">
            <SettingSwitch name="isOffline" label="Offline" />
            <SettingSwitch
                name="usesReleaseAdapters"
                label="Release media store and push"
                onChange={restartApp}
            />
            {!usesReleaseAdapters && (
                <>
                    <SettingSwitch name="isMediaFailing" label="Photo transfers fail" />
                    <SettingSelect
                        name="mediaDelayMs"
                        label="Photo transfer delay"
                        options={DELAY_OPTIONS}
                    />
                </>
            )}
        </Section>
    );
};

export default NetworkSection;
