import { format } from 'date-fns';
import { useEffect, useState } from 'react';
import { updateDeviceSettings, useDeviceSettings } from '../deviceSettings.js';
import { getAppControl } from './appFrame.js';
import CommandButton from './CommandButton.js';
import Section from './Section.js';

const MINUTES_BY_LABEL = { '+1 min': 1, '+15 min': 15, '+1 h': 60, '+1 day': 1440 };

const ClockSection = () => {
    const clockOffsetMs = useDeviceSettings((settings) => settings.clockOffsetMs);
    const [realTime, setRealTime] = useState(Date.now);
    useEffect(() => {
        const intervalId = setInterval(() => setRealTime(Date.now()), 1000);
        return () => clearInterval(intervalId);
    }, []);

    return (
        <Section
            icon="clock-outline"
            title="Clock"
            detail={format(realTime + clockOffsetMs, 'EEE, MMM d, p')}
        >
            <div className="button-group">
                {Object.entries(MINUTES_BY_LABEL).map(([label, minutes]) => (
                    <CommandButton key={label} onRun={() => getAppControl().advanceClock(minutes)}>
                        {label}
                    </CommandButton>
                ))}
                <CommandButton
                    isDisabled={clockOffsetMs === 0}
                    onRun={() => updateDeviceSettings({ clockOffsetMs: 0 })}
                >
                    Reset
                </CommandButton>
            </div>
        </Section>
    );
};

export default ClockSection;
