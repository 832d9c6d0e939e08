import { isEqual, uniqWith } from 'es-toolkit';

import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectRecentScans } from '../../../store/selectors/catalog';

const MAX_RECENT_SCAN_COUNT = 8;

/** Returns `addRecentScan({ collection, id })`, which makes that record the first recent one. */
export function useAddRecentScan() {
    const { store, preferenceService } = useServices();
    const { runAction: addRecentScan } = useAsyncAction(
        (scan) => {
            const scans = uniqWith([scan, ...selectRecentScans(store.getState())], isEqual);
            const recentScans = scans.slice(0, MAX_RECENT_SCAN_COUNT);
            return preferenceService.updatePreferences({ recentScans });
        },
        { repeatIntervalMs: 0 }
    );
    return addRecentScan;
}
