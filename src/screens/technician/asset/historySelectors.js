import { uniqBy } from 'es-toolkit';

import { isTaskUnfinished } from '../../../domain/taskListMembership';
import { selectAssetHistory } from '../../../store/selectors/catalog';
import { selectTask } from '../../../store/selectors/tasks';

/** A handover or "Send anyway" adds a history item while its task is still open. */
export function selectIsUnfinishedWork(state, historyItem) {
    const task = selectTask(state, historyItem.taskId);
    return task !== undefined && isTaskUnfinished(task);
}

/** The newest history item of each finished task, newest first. Each call returns a new array. */
export function selectAssetServices(state, assetId) {
    const finishedItems = selectAssetHistory(state, assetId).filter(
        (item) => !selectIsUnfinishedWork(state, item)
    );
    return uniqBy(finishedItems, (item) => item.taskId ?? item.id);
}

export function selectLastServiceDate(state, assetId) {
    return selectAssetServices(state, assetId)[0]?.date;
}
