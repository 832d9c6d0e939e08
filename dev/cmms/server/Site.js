import { mapValues } from 'es-toolkit';
import { FaultQueue } from './FaultQueue.js';

/** In import order: a record follows the records that it refers to. */
export const RECORD_COLLECTIONS = [
    'users',
    'assets',
    'workOrders',
    'tasks',
    'parts',
    'assetHistory',
    'meterReadings',
];

/** Everything that the stand-in CMMS holds for one site. */
export class Site {
    /** @param {object} siteData `siteId`, `siteName` and an array for each record collection. */
    constructor(siteData) {
        this.siteId = siteData.siteId;
        this.siteName = siteData.siteName;
        this.recordsByCollection = Object.fromEntries(
            RECORD_COLLECTIONS.map((collection) => [
                collection,
                new Map(siteData[collection]?.map((record) => [record.id, record])),
            ])
        );
        this.submissionByKey = new Map(siteData.submissionEntries);
        this.refusalByKey = new Map(siteData.refusalEntries);
        this.attachmentByFileName = new Map(siteData.attachmentEntries);
        this.faults = new FaultQueue();
        this.requestLog = [];
    }

    findRecordOrTombstone(collection, id) {
        return this.recordsByCollection[collection].get(id);
    }

    /** Returns undefined for a missing or deleted record. */
    findRecord(collection, id) {
        const record = this.findRecordOrTombstone(collection, id);
        return record?.isDeleted ? undefined : record;
    }

    /** Includes deleted records. */
    listRecords(collection) {
        return [...this.recordsByCollection[collection].values()];
    }

    listAllRecords() {
        return mapValues(this.recordsByCollection, (recordById) => [...recordById.values()]);
    }

    /** Merges `fields` into the record `fields.id`, or creates it, and increments its version. */
    saveRecord(collection, fields) {
        const recordById = this.recordsByCollection[collection];
        const previousRecord = recordById.get(fields.id);
        const version = (previousRecord?.version ?? 0) + 1;
        const record = { ...previousRecord, ...fields, version };
        recordById.set(record.id, record);
        return record;
    }

    /** Returns the user's record at `destinationSite`. */
    moveUser(user, destinationSite) {
        this.recordsByCollection.users.delete(user.id);
        destinationSite.recordsByCollection.users.set(user.id, user);
        return destinationSite.saveRecord('users', {
            id: user.id,
            siteName: destinationSite.siteName,
        });
    }

    /** The constructor restores a site from this value. Faults and the request log are omitted. */
    toJSON() {
        return {
            siteId: this.siteId,
            siteName: this.siteName,
            ...this.listAllRecords(),
            submissionEntries: [...this.submissionByKey],
            refusalEntries: [...this.refusalByKey],
            attachmentEntries: [...this.attachmentByFileName],
        };
    }
}
