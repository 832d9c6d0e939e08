import { useEffect, useReducer } from 'react';
import { useServices } from '../context/ServicesContext';

/** Returns the clock's time, and renders again every `intervalMs` unless that is null. */
export function useCurrentTime(intervalMs) {
    const { clock } = useServices();
    const [tickCount, incrementTickCount] = useReducer((count) => count + 1, 0);
    useEffect(
        () =>
            intervalMs === null
                ? undefined
                : clock.scheduleCallback(incrementTickCount, intervalMs),
        [clock, intervalMs, tickCount]
    );
    return clock.getTime();
}
