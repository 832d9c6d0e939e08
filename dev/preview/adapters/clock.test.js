import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { updateDeviceSettings } from '../deviceSettings.js';
import { createClock } from './clock.js';

// Node has no localStorage for the settings.
jest.mock('zustand/middleware', () => ({ persist: (createState) => createState }));
jest.useFakeTimers();

test('advancing the clock runs the callbacks that become due, earliest first', () => {
    const clock = createClock();
    const calledDelays = [];
    for (const minutes of [9, 5, 60]) {
        clock.scheduleCallback(() => calledDelays.push(minutes), minutesToMilliseconds(minutes));
    }

    updateDeviceSettings({ clockOffsetMs: minutesToMilliseconds(10) });
    jest.advanceTimersByTime(1);

    expect(calledDelays).toEqual([5, 9]);
});
