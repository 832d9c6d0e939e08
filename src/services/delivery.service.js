import { Collection } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { getDenialCode, isRefusal } from '../domain/failures';
import {
    isClaimItem,
    isFileUploadItem,
    isReleaseItem,
    Operation,
    Transport,
} from '../domain/outbox';
import { removeRemoteFile, updateEntry } from '../store/changes/entryChanges';
import { acknowledgeWrite, deleteEntryLocally } from '../store/changes/outboxChanges';
import { storeHandoverReceipt } from '../store/changes/uploadChanges';
import { LocalTable } from '../store/initialState';

const DENIAL_CODES = [ErrorCode.PERMISSION_DENIED, ErrorCode.TASK_ALREADY_TAKEN];

/** Makes one attempt to deliver outbox items, and removes them if it succeeds. */
export class DeliveryService {
    constructor({ store, serverService, snapshotService, mediaService }) {
        this.store = store;
        this.serverService = serverService;
        this.snapshotService = snapshotService;
        this.mediaService = mediaService;
    }

    /** `items` is one item, or several writes. */
    deliverItems(items) {
        const [item] = items;
        if (items.length > 1) {
            return this.commitWrites(items);
        }
        switch (item.transport) {
            case Transport.FUNCTION:
                return this.callFunction(item);
            case Transport.MEDIA:
                return isFileUploadItem(item) ? this.sendFile(item) : this.removeFile(item);
            default:
                return this.commitWrites(items).catch((error) => this.resolveDenial(item, error));
        }
    }

    async commitWrites(items) {
        const writes = items.map((item) => this.buildWrite(item));
        if (isClaimItem(items[0])) {
            await this.serverService.claimTask(writes[0]);
        } else {
            await this.serverService.commitWrites(writes);
        }
        await this.store.runTransaction((transaction) =>
            items.forEach((item) => acknowledgeWrite(transaction, item))
        );
    }

    buildWrite({ entity, entityId, op, payload, assignmentVersion, sequenceNumber }) {
        const { device, profile } = this.store.getState();
        const isCreation = op === Operation.CREATE;
        return {
            collection: entity,
            id: entityId,
            isCreation,
            fields: {
                ...(isCreation && { siteId: profile.siteId }),
                ...(entity === Collection.TASKS && { assignmentVersion }),
                ...payload,
            },
            deviceId: device.id,
            sequenceNumber,
        };
    }

    /** The rules give one denial for many causes, among them a write that was already delivered. */
    async resolveDenial(item, error) {
        if (!DENIAL_CODES.includes(error.code)) {
            throw error;
        }
        const document = await this.snapshotService.pullDocument(item.entity, item.entityId);
        const { device, profile, taskEntries } = this.store.getState();
        if (document === null && taskEntries.get(item.entityId)?.isDeleted) {
            await this.store.runTransaction((transaction) =>
                deleteEntryLocally(transaction, item.entityId)
            );
            return;
        }
        const sender = { userId: profile.id, deviceId: device.id, siteId: profile.siteId };
        const code = getDenialCode(item, document, sender);
        if (code !== null) {
            throw new AppError(code, `The write to ${item.entity}/${item.entityId} was denied`);
        }
        await this.removeItem(item);
    }

    async callFunction(item) {
        const { op, call, refusalCount = 0 } = item;
        const request = op === Operation.CREATE ? { ...call.request, refusalCount } : call.request;
        let result;
        try {
            result = await this.serverService.callFunction(call.functionName, request);
        } catch (error) {
            if (isRefusal(error)) {
                await this.pullAffectedDocuments(item);
            }
            throw error;
        }
        if (isReleaseItem(item)) {
            await this.store.runTransaction((transaction) =>
                storeHandoverReceipt(transaction, item, result.receipt)
            );
            await this.snapshotService.pullTaskEntries([item.entityId]);
        }
        if (call.request.isNewWorkOrder) {
            await this.snapshotService.pullDocument(
                Collection.WORK_ORDERS,
                call.request.workOrderId
            );
        }
        await this.pullAffectedDocuments(item);
        await this.removeItem(item);
    }

    async pullAffectedDocuments({ entity, entityId, call }) {
        await this.snapshotService.pullDocument(entity, entityId);
        const { problemReportId } = call.request;
        if (problemReportId) {
            await this.snapshotService.pullDocument(Collection.PROBLEM_REPORTS, problemReportId);
        }
    }

    async sendFile(item) {
        const getEntry = () => this.store.getState().taskEntries.get(item.entityId);
        const remoteKey = await this.mediaService.sendFile(getEntry());
        await this.store.runTransaction((transaction) => {
            const entry = getEntry();
            transaction.removeRecord(LocalTable.OUTBOX, item.id);
            if (entry.isDeleted) {
                removeRemoteFile(transaction, entry, remoteKey);
            } else {
                updateEntry(transaction, entry, { remoteKey });
            }
        });
    }

    async removeFile(item) {
        await this.mediaService.removeRemoteFile(item.payload.remoteKey);
        await this.removeItem(item);
    }

    removeItem(item) {
        return this.snapshotService.applyServerChanges((transaction) =>
            transaction.removeRecord(LocalTable.OUTBOX, item.id)
        );
    }
}
