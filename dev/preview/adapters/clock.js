import { sortBy } from 'es-toolkit';
import { getDeviceSettings, subscribeToSetting } from '../deviceSettings.js';

/** Real time plus the `clockOffsetMs` setting. Advancing it runs the callbacks that become due. */
export function createClock() {
    const timers = new Set();

    function getTime() {
        return Date.now() + getDeviceSettings().clockOffsetMs;
    }

    function startTimeout(timer) {
        clearTimeout(timer.timeoutId);
        timer.timeoutId = setTimeout(() => {
            timers.delete(timer);
            timer.callback();
        }, timer.dueTime - getTime());
    }

    subscribeToSetting('clockOffsetMs', () =>
        sortBy([...timers], ['dueTime']).forEach(startTimeout)
    );

    return {
        getTime,
        scheduleCallback(callback, delayMs) {
            const timer = { callback, dueTime: getTime() + delayMs };
            timers.add(timer);
            startTimeout(timer);
            return () => {
                clearTimeout(timer.timeoutId);
                timers.delete(timer);
            };
        },
    };
}
