import { takeWhile } from 'es-toolkit';
import { Collection, FunctionName } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { isRefusal, isSendingPaused, isTaskConflict, serializeError } from '../domain/failures';
import {
    findSendableItems,
    isMediaItem,
    Operation,
    takeNextBatch,
    Transport,
} from '../domain/outbox';
import { isAttemptDue } from '../domain/retrySchedule';
import { addTaskNotice } from '../store/changes/taskChanges';
import { LocalTable } from '../store/initialState';
import { coalesceCalls } from '../utils/concurrency';

function isAssignmentItem(item) {
    return item.call?.functionName === FunctionName.ASSIGN_TASK;
}

/** Such a change holds no recorded work and can never succeed, so the user is only told. */
function isObsoleteTaskChange(item, error) {
    const isTaskUpdate = item.entity === Collection.TASKS && item.op === Operation.UPDATE;
    return isTaskUpdate && isRefusal(error) && (isTaskConflict(error) || isAssignmentItem(item));
}

/** Removes `item` and the changes to its task that built on it. A later claim stands alone. */
function dropTaskChanges(transaction, item, error) {
    const [, ...laterItems] = transaction.state.outbox.getGroup('entityId', item.entityId);
    const dependentItems = takeWhile(laterItems, ({ transport }) => transport !== Transport.CLAIM);
    for (const { id } of [item, ...dependentItems]) {
        transaction.removeRecord(LocalTable.OUTBOX, id);
    }
    // SnapshotService adds the notice when the user loses the task.
    if (isAssignmentItem(item) || error.code === ErrorCode.ASSIGNMENT_CHANGED) {
        addTaskNotice(transaction, item.entityId, error.code);
    }
}

function recordFailure(transaction, itemId, error) {
    const item = transaction.state.outbox.get(itemId);
    if (item === undefined) {
        return;
    }
    if (isObsoleteTaskChange(item, error)) {
        dropTaskChanges(transaction, item, error);
        return;
    }
    transaction.putRecord(LocalTable.OUTBOX, {
        ...item,
        attempts: item.attempts + 1,
        lastAttemptAt: transaction.now,
        lastError: serializeError(error),
        isRefused: isRefusal(error),
        ...(isRefusal(error) && { refusalCount: (item.refusalCount ?? 0) + 1 }),
    });
}

/** Decides which outbox items to send next, and what a failure means for them. */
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
        const items = findSendableItems(this.store.getState().outbox.getAll());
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
        await this.store.runTransaction((transaction) =>
            items.forEach((item) => recordFailure(transaction, item.id, error))
        );
        // The push continues with the other items only if the server answers something.
        if (error.code === ErrorCode.NETWORK_UNREACHABLE) {
            await this.serverService.verifySession();
        }
    }
}
