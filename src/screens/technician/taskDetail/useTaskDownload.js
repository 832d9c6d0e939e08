import { Collection } from '@shiftwrench/functions/shared/constants';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSelector } from '../../../hooks/useSelector';
import { selectIsOnline } from '../../../store/selectors/session';
import { selectTask } from '../../../store/selectors/tasks';

export const DownloadStatus = Object.freeze({
    LOADING: 'loading',
    SUCCEEDED: 'succeeded',
    FAILED: 'failed',
});

/**
 * On mount and on reconnection, pulls colleagues' entries on the task, and also the task and its
 * asset's history if the device lacks them.
 */
export function useTaskDownload(taskId) {
    const { store, assetService, snapshotService, syncService } = useServices();
    const isOnline = useSelector(selectIsOnline);
    const [downloadStatus, setDownloadStatus] = useState(
        isOnline ? DownloadStatus.LOADING : DownloadStatus.FAILED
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
            if (store.getState().assetDownloads.get(task.assetId) === undefined) {
                await assetService.refreshAsset(task.assetId);
            }
        });
        setDownloadStatus(hasSucceeded ? DownloadStatus.SUCCEEDED : DownloadStatus.FAILED);
    }, [assetService, snapshotService, store, syncService, taskId]);

    useEffect(() => {
        if (isOnline) {
            downloadTask();
        }
    }, [downloadTask, isOnline]);

    return { downloadStatus, downloadTask };
}
