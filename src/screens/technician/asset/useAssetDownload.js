import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { useThrottledRefresh } from '../../../hooks/useThrottledRefresh';
import { selectAssetDownload } from '../../../store/selectors/catalog';
import { selectCanDownload } from '../../../store/selectors/session';

/**
 * Refreshes the asset's history and meters on mount and on each reconnection, without a toast on
 * failure. `reloadAction` and `olderHistoryAction` are the user's requests, from `useAsyncAction`.
 */
export function useAssetDownload(assetId) {
    const { assetService } = useServices();
    const download = useSelector(selectAssetDownload, assetId);
    const canDownload = useSelector(selectCanDownload);

    const {
        runAction: refreshAsset,
        isRunning: isRefreshing,
        error: refreshError,
    } = useAsyncAction(() => assetService.refreshAssetOverview(assetId), {
        isErrorInline: true,
        repeatIntervalMs: 0,
    });
    const reloadAction = useAsyncAction(() =>
        assetService.refreshAssetOverview(assetId, { shouldDropOlderPages: true })
    );
    const olderHistoryAction = useAsyncAction(() => assetService.loadOlderHistory(assetId), {
        repeatIntervalMs: 0,
    });

    useThrottledRefresh(refreshAsset, canDownload);

    return { download, canDownload, isRefreshing, refreshError, reloadAction, olderHistoryAction };
}
