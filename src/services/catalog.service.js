import { union } from 'es-toolkit';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { buildChangesQuery, buildDownloadQuery } from '../domain/queries';
import { CatalogDatabase } from '../store/CatalogDatabase';
import { DOWNLOADED_COLLECTIONS, LocalTable } from '../store/initialState';
import { cacheQueueRows } from '../store/selectors/taskLists';
import { createSerialQueue } from '../utils/concurrency';
import { buildInitialFeed } from './changeFeed.service';

/** AssetService fills these one asset at a time. They have no feed. */
const ASSET_TABLES = [
    Collection.ASSET_HISTORY,
    Collection.METER_READINGS,
    LocalTable.ASSET_DOWNLOADS,
];
const CATALOG_TABLES = [...ASSET_TABLES, ...DOWNLOADED_COLLECTIONS];
/** Tasks load after the records that their rows show, so that each row is built once. */
const COLLECTIONS_IN_LOAD_ORDER = union(
    [Collection.USERS, Collection.WORK_ORDERS, Collection.ASSETS],
    DOWNLOADED_COLLECTIONS
);

const INITIAL_DOWNLOAD = { lastId: null, loadedCount: 0, totalCount: null, isComplete: false };

/** Keeps the site's catalog: loads it from storage, downloads it once, then pulls its changes. */
export class CatalogService {
    constructor({
        store,
        storage,
        crashReporter,
        serverService,
        snapshotService,
        changeFeedService,
    }) {
        this.store = store;
        this.storage = storage;
        this.crashReporter = crashReporter;
        this.serverService = serverService;
        this.snapshotService = snapshotService;
        this.changeFeedService = changeFeedService;
        this.siteId = store.getState().profile.siteId;
        this.database = null;
        /** Each is a ChangeFeed with the collection's `download` state. */
        this.feedsByCollection = {};
        this.runOnDatabase = createSerialQueue();
        this.runDownloadStep = createSerialQueue();
    }

    /** Reads the stored catalog into memory, once. */
    loadCatalog() {
        return this.runOnDatabase(async () => {
            if (!this.store.getState().isCatalogLoaded) {
                await this.loadTables();
            }
        });
    }

    /** Downloads the pages that are still missing. */
    async downloadCatalog() {
        await this.loadCatalog();
        for (const collection of DOWNLOADED_COLLECTIONS) {
            while (!this.feedsByCollection[collection].download.isComplete) {
                await this.runDownloadStep(() => this.downloadNextPage(collection));
            }
        }
    }

    /** Resolves to whether the collection had changes. */
    async pullChanges(collection) {
        await this.loadCatalog();
        return this.changeFeedService.pullChanges({
            query: buildChangesQuery({ siteId: this.siteId, collection }),
            feed: this.feedsByCollection[collection],
            storePage: (documents, feedChanges) =>
                this.storePage(collection, documents, feedChanges),
        });
    }

    /** Replaces records of a table that has no feed. A record with `isDeleted` is removed. */
    async saveRecords(tableName, records) {
        await this.loadCatalog();
        await this.runOnDatabase(async () => {
            await this.setRecordsInMemory(tableName, records);
            await this.database.saveRecords(tableName, records);
        });
    }

    async estimateSizeBytes() {
        await this.loadCatalog();
        return this.database.estimateSizeBytes();
    }

    /** Empties the catalog. What the user's own database holds is unaffected. */
    async clearCatalog() {
        await this.loadCatalog();
        const clearTables = async () => {
            this.store.setState({ isCatalogLoaded: false });
            await this.database.clearTables();
            await this.store.runTransaction((transaction) => {
                for (const tableName of CATALOG_TABLES) {
                    transaction.state[tableName]
                        .getAll()
                        .filter(({ id }) => !this.store.isStored(tableName, id))
                        .forEach(({ id }) => transaction.setInMemory(tableName, id, null));
                }
            });
            await this.loadTables();
        };
        await this.runDownloadStep(() => this.runOnDatabase(clearTables));
    }

    /** Resolves when the queued storage operations have finished. */
    waitUntilIdle() {
        return this.runOnDatabase(() => undefined);
    }

    async loadTables() {
        this.database = await CatalogDatabase.open(this.storage, this.siteId);
        for (const tableName of ASSET_TABLES) {
            await this.database.loadTable(tableName, (records) =>
                this.setRecordsInMemory(tableName, records)
            );
        }
        for (const collection of COLLECTIONS_IN_LOAD_ORDER) {
            await this.loadCollection(collection);
        }
        this.store.setState({ isCatalogLoaded: true });
    }

    async loadCollection(collection) {
        const { feed, isIntact } = await this.database.loadTable(collection, (records) =>
            this.loadChunk(collection, records)
        );
        if (!isIntact) {
            const message = `The catalog has an unreadable chunk of ${collection}`;
            this.crashReporter.reportError(new AppError(ErrorCode.STORAGE_UNREADABLE, message));
        }
        this.setFeed(collection, {
            ...buildInitialFeed(this.store.getState().profile.signInServerTime),
            ...feed,
            download: feed && isIntact ? feed.download : INITIAL_DOWNLOAD,
        });
    }

    async loadChunk(collection, records) {
        await this.snapshotService.storeDocuments(collection, records);
        if (collection === Collection.TASKS) {
            cacheQueueRows(this.store.getState(), records);
        }
    }

    async downloadNextPage(collection) {
        const { download } = this.feedsByCollection[collection];
        const query = buildDownloadQuery({ siteId: this.siteId, collection });
        const startAfter = download.lastId === null ? undefined : [download.lastId];
        const documents = await this.serverService.queryDocuments({ ...query, startAfter });
        const loadedCount = download.loadedCount + documents.length;
        const isComplete = documents.length < query.limit;
        const totalCount = isComplete
            ? loadedCount
            : (download.totalCount ?? (await this.serverService.countDocuments(query)));
        const lastId = documents.at(-1)?.id ?? download.lastId;
        await this.storePage(collection, documents, {
            download: { lastId, loadedCount, totalCount, isComplete },
        });
    }

    storePage(collection, documents, feedChanges) {
        return this.runOnDatabase(async () => {
            this.store.assertOpen();
            await this.snapshotService.storeDocuments(collection, documents);
            // The store has kept the newer of each document and its snapshot.
            const snapshots = documents.map(({ id }) => this.store.getSnapshot(collection, id));
            const feed = { ...this.feedsByCollection[collection], ...feedChanges };
            await this.database.saveRecords(collection, snapshots, feed);
            this.setFeed(collection, feed);
        });
    }

    setRecordsInMemory(tableName, records) {
        return this.store.runTransaction((transaction) =>
            records.forEach((record) => transaction.setInMemory(tableName, record.id, record))
        );
    }

    setFeed(collection, feed) {
        this.feedsByCollection[collection] = feed;
        const { downloadProgress } = this.store.getState();
        if (downloadProgress[collection] !== feed.download) {
            this.store.setState({
                downloadProgress: { ...downloadProgress, [collection]: feed.download },
            });
        }
    }
}
