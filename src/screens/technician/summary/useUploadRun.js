import { omit, union } from 'es-toolkit';
import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectUploadRun } from '../../../store/selectors/summary';

function mergeUploadRuns(earlierRun, latestRun) {
    return {
        ...latestRun,
        taskIds: union(earlierRun.taskIds, latestRun.taskIds),
        resultsByTaskId: {
            ...omit(earlierRun.resultsByTaskId, latestRun.taskIds),
            ...latestRun.resultsByTaskId,
        },
    };
}

/**
 * `uploadRun` is the latest "Upload all", or null. After `retryUpload`, it still includes the
 * results of the tasks that were not retried.
 */
export function useUploadRun() {
    const { taskService, uploadService } = useServices();
    const latestRun = useSelector(selectUploadRun);
    const [earlierRun, setEarlierRun] = useState(null);
    const uploadRun = earlierRun === null ? latestRun : mergeUploadRuns(earlierRun, latestRun);

    const retryAction = useAsyncAction(async () => {
        setEarlierRun(uploadRun);
        await taskService.saveCompletedTaskDrafts();
        await uploadService.uploadAll();
    });

    return { uploadRun, retryUpload: retryAction.runAction };
}
