import { Collection } from '@shiftwrench/functions/shared/constants';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSelector } from '../../../hooks/useSelector';
import { useThrottledRefresh } from '../../../hooks/useThrottledRefresh';
import { selectAssetDownload } from '../../../store/selectors/catalog';
import { selectCanDownload } from '../../../store/selectors/session';
import { selectTask } from '../../../store/selectors/tasks';
import { hasDelayElapsed } from '../../../utils/elapsedTime';

const MAX_ASSET_DOWNLOAD_AGE_MS = millisecondsInMinute;

export const DownloadStatus = Object.freeze({
    LOADING: 'loading',
    SUCCEEDED: 'succeeded',
    FAILED: 'failed',
});

/**
 * On mount, reconnection and session renewal, pulls the task if the device lacks it, colleagues'
 * entries on it, and its asset's meters and history unless they were just downloaded.
 */
export function useTaskDownload(taskId) {
    const { store, clock, assetService, snapshotService, syncService } = useServices();
    const canDownload = useSelector(selectCanDownload);
    const [downloadStatus, setDownloadStatus] = useState(
        canDownload ? DownloadStatus.LOADING : DownloadStatus.FAILED
    );

    const downloadTask = useCallback(async () => {
        setDownloadStatus(DownloadStatus.LOADING);
        const hasSucceeded = await syncService.runStep(async () => {
            const task =
                selectTask(store.getState(), taskId) ??
                (await snapshotService.pullDocument(Collection.TASKS, taskId));
            if (task === null || task.isDeleted) {
                return;
            }
            await snapshotService.pullTaskEntries([taskId]);
            const savedAt = selectAssetDownload(store.getState(), task.assetId)?.savedAt ?? 0;
            if (hasDelayElapsed(savedAt, MAX_ASSET_DOWNLOAD_AGE_MS, clock.getTime())) {
                await assetService.refreshAsset(task.assetId);
            }
        });
        setDownloadStatus(hasSucceeded ? DownloadStatus.SUCCEEDED : DownloadStatus.FAILED);
    }, [assetService, clock, snapshotService, store, syncService, taskId]);

    useThrottledRefresh(downloadTask, canDownload);

    return { downloadStatus, downloadTask };
}
