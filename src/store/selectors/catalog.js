import { orderBy, sortBy, uniq } from 'es-toolkit';
import { createSelector } from 'reselect';
import { isTaskUnfinished } from '../../domain/taskListMembership';
import { selectPreferences } from './preferences';

/** Undefined for a record that is deleted or not on the device. */
export function selectCatalogRecord(state, collection, id) {
    const record = state[collection].get(id);
    return record?.isDeleted ? undefined : record;
}

/** Whether every record of `collection` is in memory. */
export function selectIsDownloadComplete(state, collection) {
    return state.isCatalogLoaded && state.downloadProgress[collection]?.isComplete === true;
}

/** The `{ collection, id }` of each recent record that still exists. A new array on each call. */
export function selectRecentScans(state) {
    return selectPreferences(state).recentScans.filter(({ collection, id }) =>
        selectCatalogRecord(state, collection, id)
    );
}

/** `(state, assetId)`: by due date, an order in which claiming a task does not move its row. */
export const selectUnfinishedAssetTasks = createSelector(
    [(state, assetId) => state.tasks.getGroup('assetId', assetId)],
    (tasks) => sortBy(tasks.filter(isTaskUnfinished), ['dueDate', 'id'])
);

/** Undefined until the asset's history has been downloaded. */
export function selectAssetDownload(state, assetId) {
    return state.assetDownloads.get(assetId);
}

/** `(state, assetId)`: the downloaded history in the order of its query, newest first. */
export const selectAssetHistory = createSelector(
    [(state, assetId) => state.assetHistory.getGroup('assetId', assetId)],
    (historyItems) => orderBy(historyItems, ['date', 'id'], ['desc', 'desc'])
);

/** `(state, assetId)`: the part numbers in the asset's history, most recently used first. */
export const selectUsedPartNumbers = createSelector([selectAssetHistory], (historyItems) =>
    uniq(historyItems.flatMap((item) => item.parts))
);
