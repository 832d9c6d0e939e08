import { millisecondsInHour } from 'date-fns/constants';
import { differenceBy, memoize, uniq } from 'es-toolkit';
import { Collection } from '@shiftwrench/functions/shared/constants';
import {
    getNextHistoryCursor,
    isLaborChartComplete,
    isOlderThanCursor,
} from '../domain/assetHistory';
import { buildAssetHistoryQuery, buildMeterReadingsQuery } from '../domain/queries';
import { LocalTable } from '../store/initialState';
import { selectAssetDownload, selectAssetHistory } from '../store/selectors/catalog';
import { selectOwnTasks, selectTask } from '../store/selectors/tasks';
import { createSerialQueue } from '../utils/concurrency';
import { hasDelayElapsed } from '../utils/elapsedTime';

const MAX_DOWNLOAD_AGE_MS = 4 * millisecondsInHour;

/** Returns `documents`, and a tombstone for each of `cachedRecords` that is not among them. */
function addTombstones(documents, cachedRecords) {
    const removedRecords = differenceBy(cachedRecords, documents, (record) => record.id);
    return [...documents, ...removedRecords.map((record) => ({ ...record, isDeleted: true }))];
}

function getSavedAt(state, assetId) {
    return selectAssetDownload(state, assetId)?.savedAt ?? 0;
}

/** Lists the assets whose saved history lacks an upload that was accepted since it was saved. */
function listUploadedAssetIds(state) {
    return state.uploads.getAll().flatMap(({ request, receipt, resolvedAt }) => {
        const task = selectTask(state, request.taskId);
        const isMissingFromHistory =
            receipt !== null && state.assetHistory.get(receipt.submissionId) === undefined;
        return task && isMissingFromHistory && getSavedAt(state, task.assetId) <= resolvedAt
            ? [task.assetId]
            : [];
    });
}

/** Downloads an asset's history and meter readings into the catalog. */
export class AssetService {
    constructor({ store, clock, serverService, catalogService }) {
        this.store = store;
        this.clock = clock;
        this.serverService = serverService;
        this.catalogService = catalogService;
        this.siteId = store.getState().profile.siteId;
        /** Takes an asset id. Each download of an asset depends on the cursor of the previous one. */
        this.getAssetQueue = memoize(createSerialQueue);
    }

    /** Refreshes the assets of the user's tasks and uploads whose saved history is out of date. */
    async downloadTaskAssets() {
        await this.catalogService.loadCatalog();
        const state = this.store.getState();
        const now = this.clock.getTime();
        const expiredAssetIds = selectOwnTasks(state)
            .map((task) => task.assetId)
            .filter((assetId) =>
                hasDelayElapsed(getSavedAt(state, assetId), MAX_DOWNLOAD_AGE_MS, now)
            );
        for (const assetId of uniq([...expiredAssetIds, ...listUploadedAssetIds(state)])) {
            await this.refreshAsset(assetId);
        }
    }

    /**
     * Downloads the newest page of history and the recent readings of every meter. Older pages stay
     * on the device, as they were when downloaded, unless `shouldDropOlderPages`.
     */
    refreshAsset(assetId, { shouldDropOlderPages = false } = {}) {
        return this.getAssetQueue(assetId)(async () => {
            const query = buildAssetHistoryQuery({ siteId: this.siteId, assetId });
            const [page, readings] = await Promise.all([
                this.serverService.queryDocuments(query),
                this.readMeterReadings(assetId),
                this.catalogService.loadCatalog(),
            ]);
            const cachedReadings = this.store.getState().meterReadings.getGroup('assetId', assetId);
            await this.catalogService.saveRecords(
                Collection.METER_READINGS,
                addTombstones(readings, cachedReadings)
            );
            const cursor = getNextHistoryCursor(page, query.limit);
            await this.saveNewestPage(assetId, { page, cursor, shouldDropOlderPages });
        });
    }

    /** Like `refreshAsset`, and continues with as many pages as the labor chart needs. */
    async refreshAssetOverview(assetId, options) {
        await this.refreshAsset(assetId, options);
        const { today } = this.store.getState();
        while (!isLaborChartComplete(selectAssetDownload(this.store.getState(), assetId), today)) {
            await this.loadOlderHistory(assetId);
        }
    }

    /** Downloads the next page of history, if there is one. */
    loadOlderHistory(assetId) {
        return this.getAssetQueue(assetId)(async () => {
            const download = selectAssetDownload(this.store.getState(), assetId);
            if (!download?.olderHistoryCursor) {
                return;
            }
            const query = buildAssetHistoryQuery({ siteId: this.siteId, assetId });
            const startAfter = download.olderHistoryCursor;
            const page = await this.serverService.queryDocuments({ ...query, startAfter });
            await this.catalogService.saveRecords(Collection.ASSET_HISTORY, page);
            await this.catalogService.saveRecords(LocalTable.ASSET_DOWNLOADS, [
                { ...download, olderHistoryCursor: getNextHistoryCursor(page, query.limit) },
            ]);
        });
    }

    async saveNewestPage(assetId, { page, cursor, shouldDropOlderPages }) {
        const state = this.store.getState();
        const download = selectAssetDownload(state, assetId);
        const cachedItems = selectAssetHistory(state, assetId);
        // Unless the page reaches the cached items, there may be unknown items between them.
        const shouldKeepOlderPages =
            !shouldDropOlderPages &&
            download !== undefined &&
            cursor !== null &&
            cachedItems.some((item) => item.id === page.at(-1).id);
        const replacedItems = shouldKeepOlderPages
            ? cachedItems.filter((item) => !isOlderThanCursor(item, cursor))
            : cachedItems;
        await this.catalogService.saveRecords(
            Collection.ASSET_HISTORY,
            addTombstones(page, replacedItems)
        );
        const olderHistoryCursor = shouldKeepOlderPages ? download.olderHistoryCursor : cursor;
        await this.catalogService.saveRecords(LocalTable.ASSET_DOWNLOADS, [
            { id: assetId, savedAt: this.clock.getTime(), olderHistoryCursor },
        ]);
    }

    /** After a full page, skips the older readings of its last meter and continues with the next. */
    async readMeterReadings(assetId) {
        const query = buildMeterReadingsQuery({ siteId: this.siteId, assetId });
        let page = await this.serverService.queryDocuments(query);
        const readings = [...page];
        while (page.length === query.limit) {
            const startAfter = [page.at(-1).name];
            page = await this.serverService.queryDocuments({ ...query, startAfter });
            readings.push(...page);
        }
        return readings;
    }
}
