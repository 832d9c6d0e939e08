import { throttle } from 'es-toolkit';
import { useEffect, useMemo } from 'react';

const MIN_REFRESH_INTERVAL_MS = 5000;

/**
 * Calls `refreshData` on mount and on each reconnection. A refresh in which one request fails and
 * another succeeds is itself a reconnection, and would otherwise repeat without a pause.
 */
export function useThrottledRefresh(refreshData, isOnline) {
    const requestRefresh = useMemo(
        () => throttle(refreshData, MIN_REFRESH_INTERVAL_MS),
        [refreshData]
    );
    useEffect(() => requestRefresh.cancel, [requestRefresh]);
    useEffect(() => {
        if (isOnline) {
            requestRefresh();
        }
    }, [isOnline, requestRefresh]);
}
