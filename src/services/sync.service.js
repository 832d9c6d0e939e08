import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { isSendingPaused, serializeError } from '../domain/failures';
import { selectIsOnline } from '../store/selectors/session';
import { coalesceCalls } from '../utils/concurrency';

/**
 * Runs the steps of a sync. No step overlaps itself, whoever asks for it. The methods never reject:
 * a failure shows in `state.connection` or `state.syncError`.
 */
export class SyncService {
    constructor(dependencies) {
        this.store = dependencies.store;
        this.clock = dependencies.clock;
        this.crashReporter = dependencies.crashReporter;
        this.serverService = dependencies.serverService;
        this.outboxService = dependencies.outboxService;
        this.uploadService = dependencies.uploadService;
        this.problemReportService = dependencies.problemReportService;
        this.workingSetService = dependencies.workingSetService;
        this.changeFeedService = dependencies.changeFeedService;
        this.pullService = dependencies.pullService;
        this.catalogService = dependencies.catalogService;
        this.assetService = dependencies.assetService;
        this.alertService = dependencies.alertService;
        this.purgeService = dependencies.purgeService;
        this.requestExchange = coalesceCalls(() => this.runStep(() => this.exchangeChanges()));
        this.requestDownload = coalesceCalls(() => this.runStep(() => this.downloadOfflineData()));
    }

    /** A sync that skips every delay: retries, the catalog's interval and the feeds' second read. */
    syncNow() {
        this.outboxService.skipRetryDelays();
        this.pullService.expireCatalog();
        this.changeFeedService.rereadRecentChanges();
        return this.runSync();
    }

    /** Like syncNow, but resolves without waiting for files and downloads. For pull to refresh. */
    async refreshTasks() {
        this.syncNow();
        await this.requestExchange();
    }

    async runSync() {
        const hasExchanged = await this.requestExchange();
        if (hasExchanged) {
            await Promise.all([this.pushChanges(), this.requestDownload()]);
        }
        // On an offline start, the purge would otherwise run before Home first renders.
        await this.loadCatalog();
        await this.runStep(() => this.purgeService.purgeRecords());
    }

    pushChanges() {
        return this.runStep(() => this.outboxService.pushItems());
    }

    loadCatalog() {
        return this.runStep(() => this.catalogService.loadCatalog());
    }

    /** Not part of a sync, so that an idle poll writes nothing. */
    async storeSyncTime() {
        const { lastSyncedAt, storedSyncTime } = this.store.getState();
        if (lastSyncedAt !== null && lastSyncedAt !== storedSyncTime) {
            await this.runStep(() =>
                this.store.runTransaction((transaction) =>
                    transaction.setValue('storedSyncTime', lastSyncedAt)
                )
            );
        }
    }

    async exchangeChanges() {
        if (!selectIsOnline(this.store.getState())) {
            await this.serverService.verifySession();
            this.outboxService.skipRetryDelays();
        }
        await this.outboxService.pushDocuments();
        await this.workingSetService.downloadWorkingSet();
        await this.pullService.pullChanges();
        this.store.setState({ lastSyncedAt: this.clock.getTime(), syncError: null });
        await this.runStep(() => this.alertService.fetchNotifications());
        await this.runStep(() => this.uploadService.resolveUploads());
        await this.runStep(() => this.problemReportService.resumeConversions());
    }

    async downloadOfflineData() {
        await this.assetService.downloadTaskAssets();
        await this.catalogService.downloadCatalog();
        // The download can add handed-over tasks to the queue.
        await this.workingSetService.pullRelatedDocuments();
    }

    /** Resolves to whether `runAction` succeeded. */
    async runStep(runAction) {
        try {
            await runAction();
            return true;
        } catch (error) {
            if (!isSendingPaused(error) && error.code !== ErrorCode.NETWORK_UNREACHABLE) {
                this.store.setState({ syncError: serializeError(error) });
            }
            if (!(error instanceof AppError)) {
                this.crashReporter.reportError(error);
            }
            return false;
        }
    }
}
