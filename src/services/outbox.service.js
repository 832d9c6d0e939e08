import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { isRefusal, isSendingPaused } from '../domain/failures';
import { isMediaItem, takeNextBatch } from '../domain/outbox';
import { isAttemptDue } from '../domain/retrySchedule';
import { recordFailure } from '../store/changes/outboxChanges';
import { stopOrphanedTimer } from '../store/changes/taskLossChanges';
import { selectSendableItems } from '../store/selectors/sync';
import { coalesceCalls } from '../utils/concurrency';

/** Decides which outbox items to send next and when to try again. */
export class OutboxService {
    constructor({ store, clock, crashReporter, serverService, deliveryService }) {
        this.store = store;
        this.clock = clock;
        this.crashReporter = crashReporter;
        this.serverService = serverService;
        this.deliveryService = deliveryService;
        this.undelayedItemIds = new Set();
        // Two queues, so that a slow file delays no document.
        this.pushDocuments = coalesceCalls(() => this.sendDueItems((item) => !isMediaItem(item)));
        this.pushFiles = coalesceCalls(() => this.sendDueItems(isMediaItem));
    }

    /** Sends everything that is due. Rejects if the server is unreachable or sync is paused. */
    async pushItems() {
        await this.pushDocuments();
        await this.pushFiles();
        // Each transferred file has queued its remoteKey.
        await this.pushDocuments();
    }

    /** Makes every waiting item due for one attempt. */
    skipRetryDelays() {
        const items = this.store.getState().outbox.getAll();
        this.undelayedItemIds = new Set(items.map((item) => item.id));
    }

    async sendDueItems(isInQueue) {
        let batch = this.findNextBatch(isInQueue);
        while (batch.length > 0) {
            await this.sendBatch(batch);
            batch = this.findNextBatch(isInQueue);
        }
    }

    findNextBatch(isInQueue) {
        this.serverService.assertCanSend();
        const now = this.clock.getTime();
        const isDue = (item) => this.undelayedItemIds.has(item.id) || isAttemptDue(item, now);
        const items = selectSendableItems(this.store.getState());
        return takeNextBatch(items.filter((item) => isInQueue(item) && isDue(item)));
    }

    async sendBatch(items) {
        items.forEach((item) => this.undelayedItemIds.delete(item.id));
        try {
            await this.deliveryService.deliverItems(items);
        } catch (error) {
            if (items.length > 1 && isRefusal(error)) {
                for (const item of items) {
                    await this.sendBatch([item]);
                }
            } else {
                await this.handleFailure(items, error);
            }
        }
    }

    async handleFailure(items, error) {
        if (isSendingPaused(error)) {
            throw error;
        }
        if (!(error instanceof AppError)) {
            this.crashReporter.reportError(error);
        }
        await this.store.runTransaction((transaction) => {
            items.forEach((item) => recordFailure(transaction, item.id, error));
            // A refusal undoes a claim, or a manager's assignment to themselves.
            stopOrphanedTimer(transaction);
        });
        // The push continues with the other items only if the server answers something.
        if (error.code === ErrorCode.NETWORK_UNREACHABLE) {
            await this.serverService.verifySession();
        }
    }
}
