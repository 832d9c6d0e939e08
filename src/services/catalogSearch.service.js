import { createStore } from 'zustand/vanilla';
import {
    buildCatalogIndex,
    checkIsIndexCurrent,
    findRecordsByCode,
    INDEXED_COLLECTIONS,
} from '../domain/catalogIndex';
import { selectIsDownloadComplete } from '../store/selectors/catalog';
import { prepareQueueRows } from '../store/selectors/taskLists';
import { coalesceCalls } from '../utils/concurrency';

/** During a download, the pages of this interval share one build. */
const DOWNLOAD_UPDATE_DELAY_MS = 30_000;

/**
 * Keeps a search index of the assets and one of the parts, for as long as `store` is open. It also
 * prepares the queue for its first opening and search.
 */
export class CatalogSearchService {
    constructor({ store, clock, crashReporter }) {
        this.store = store;
        this.clock = clock;
        /** The index of each collection. It is replaced only when its successor is complete. */
        this.indexStore = createStore(() => ({}));
        /** The RecordTable that each index is known to match. */
        this.indexedTablesByCollection = {};
        this.cancelDelayedUpdate = null;
        /** Resolves when the indexes match the records that the store had at the call. */
        this.requestUpdate = coalesceCalls(() =>
            this.updateIndexes().catch((error) => crashReporter.reportError(error))
        );
        store.subscribe((state, previousState) => this.handleStateChange(state, previousState));
    }

    /** Returns the current records that have the code, also those that are not yet indexed. */
    findScannedRecords(collection, scannedText) {
        const table = this.store.getState()[collection];
        // The index's array outlasts stock changes, and with it the cache of its normalized codes.
        const records =
            this.indexedTablesByCollection[collection] === table
                ? this.getIndex(collection).records
                : table.getAll();
        return findRecordsByCode(collection, scannedText, records).map(({ id }) => table.get(id));
    }

    /** Undefined until the first build has finished. */
    getIndex(collection) {
        return this.indexStore.getState()[collection];
    }

    handleStateChange(state, previousState) {
        if (!state.isCatalogLoaded) {
            return;
        }
        const changedCollections = INDEXED_COLLECTIONS.filter(
            (collection) =>
                state[collection] !== previousState[collection] ||
                state.downloadProgress[collection] !== previousState.downloadProgress[collection]
        );
        if (
            !previousState.isCatalogLoaded ||
            changedCollections.some((collection) => selectIsDownloadComplete(state, collection))
        ) {
            this.requestUpdate();
        } else if (changedCollections.length > 0) {
            this.cancelDelayedUpdate ??= this.clock.scheduleCallback(
                this.requestUpdate,
                DOWNLOAD_UPDATE_DELAY_MS
            );
        }
    }

    async updateIndexes() {
        this.cancelDelayedUpdate?.();
        this.cancelDelayedUpdate = null;
        // A row's search text includes its asset, so the rows are complete only now.
        await prepareQueueRows(this.store.getState());
        for (const collection of INDEXED_COLLECTIONS) {
            await this.updateIndex(collection);
        }
    }

    async updateIndex(collection) {
        const table = this.store.getState()[collection];
        if (this.store.isClosed || this.indexedTablesByCollection[collection] === table) {
            return;
        }
        const index = this.getIndex(collection);
        if (index === undefined || !(await checkIsIndexCurrent(index, table))) {
            const nextIndex = await buildCatalogIndex(
                collection,
                await table.listRecordsInSlices()
            );
            this.indexStore.setState({ [collection]: nextIndex });
        }
        this.indexedTablesByCollection[collection] = table;
    }
}
