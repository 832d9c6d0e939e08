import { useServices } from '../context/ServicesContext';
import { getElapsedMs, isTimerRunning } from '../domain/timer';
import { useCurrentTime } from './useCurrentTime';

/**
 * Returns the clock's time, and renders again whenever the elapsed time of `timer` reaches a
 * multiple of `stepMs`, so that no step is skipped. A null or paused `timer` causes no renders.
 */
export function useTimerTime(timer, stepMs) {
    const { clock } = useServices();
    const delayMs = isTimerRunning(timer)
        ? stepMs - (getElapsedMs(timer, clock.getTime()) % stepMs)
        : null;
    return useCurrentTime(delayMs);
}
