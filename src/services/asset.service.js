import { millisecondsInHour } from 'date-fns/constants';
import { differenceBy, uniq } from 'es-toolkit';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { buildAssetHistoryQuery, buildMeterReadingsQuery } from '../domain/queries';
import { hasDelayElapsed } from '../domain/retrySchedule';
import { LocalTable } from '../store/initialState';
import { selectOwnTasks } from '../store/selectors/tasks';

const MAX_DOWNLOAD_AGE_MS = 4 * millisecondsInHour;

/** Returns `documents`, and a tombstone for each of `cachedRecords` that is not among them. */
function addTombstones(documents, cachedRecords) {
    const removedRecords = differenceBy(cachedRecords, documents, (record) => record.id);
    return [...documents, ...removedRecords.map((record) => ({ ...record, isDeleted: true }))];
}

/** Downloads an asset's history and meter readings into the catalog. */
export class AssetService {
    constructor({ store, clock, serverService, catalogService }) {
        this.store = store;
        this.clock = clock;
        this.serverService = serverService;
        this.catalogService = catalogService;
        this.siteId = store.getState().profile.siteId;
    }

    /** Refreshes the assets of the user's tasks that were never saved, or not recently. */
    async downloadTaskAssets() {
        await this.catalogService.loadCatalog();
        const assetIds = uniq(selectOwnTasks(this.store.getState()).map((task) => task.assetId));
        for (const assetId of assetIds) {
            const savedAt = this.store.getState().assetDownloads.get(assetId)?.savedAt ?? 0;
            if (hasDelayElapsed(savedAt, MAX_DOWNLOAD_AGE_MS, this.clock.getTime())) {
                await this.refreshAsset(assetId);
            }
        }
    }

    /** Downloads the newest page of history and the recent readings of every meter. */
    async refreshAsset(assetId) {
        const historyQuery = buildAssetHistoryQuery({ siteId: this.siteId, assetId });
        const [history, readings] = await Promise.all([
            this.serverService.queryDocuments(historyQuery),
            this.readMeterReadings(assetId),
            this.catalogService.loadCatalog(),
        ]);
        const state = this.store.getState();
        await this.catalogService.saveRecords(
            Collection.METER_READINGS,
            addTombstones(readings, state.meterReadings.getGroup('assetId', assetId))
        );
        const hasOlderHistory = history.length === historyQuery.limit;
        const replacedHistory = state.assetHistory
            .getGroup('assetId', assetId)
            .filter((item) => !hasOlderHistory || item.date > history.at(-1).date);
        await this.catalogService.saveRecords(
            Collection.ASSET_HISTORY,
            addTombstones(history, replacedHistory)
        );
        await this.saveDownloadState(
            { id: assetId, savedAt: this.clock.getTime() },
            history,
            historyQuery
        );
    }

    /** Downloads the next page of history. `olderHistoryCursor` must not be null. */
    async loadOlderHistory(assetId) {
        const download = this.store.getState().assetDownloads.get(assetId);
        const query = buildAssetHistoryQuery({ siteId: this.siteId, assetId });
        const startAfter = download.olderHistoryCursor;
        const history = await this.serverService.queryDocuments({ ...query, startAfter });
        await this.catalogService.saveRecords(Collection.ASSET_HISTORY, history);
        await this.saveDownloadState(download, history, query);
    }

    saveDownloadState(download, historyPage, query) {
        const lastItem = historyPage.at(-1);
        const olderHistoryCursor =
            historyPage.length === query.limit ? [lastItem.date, lastItem.id] : null;
        return this.catalogService.saveRecords(LocalTable.ASSET_DOWNLOADS, [
            { ...download, olderHistoryCursor },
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
