// Client of the stand-in CMMS's control API. It runs in Node and in the preview.
import { WorkOrderStatus } from '@shiftwrench/functions/shared/constants';
import { CMMS_URL } from '../devConfig.js';

async function requestJson(method, url, body) {
    const response = await fetch(url, {
        method,
        headers: body ? { 'Content-Type': 'application/json' } : {},
        body: JSON.stringify(body),
    });
    const responseText = await response.text();
    if (!response.ok) {
        throw new Error(`${method} ${url} returned HTTP ${response.status}: ${responseText}`);
    }
    return JSON.parse(responseText);
}

/**
 * Returns `{ dataSetId, sites: [{ siteId, siteName }] }`. The id changes whenever the backend
 * starts from new data, which invalidates everything that a device has stored.
 */
export function getDataSet(cmmsUrl = CMMS_URL) {
    return requestJson('GET', `${cmmsUrl}/control/data-set`);
}

/** Creates and imports a site from `siteId`, `siteName` and an array for each collection. */
export function createSite(siteData, cmmsUrl = CMMS_URL) {
    return requestJson('POST', `${cmmsUrl}/control/sites`, siteData);
}

/** Creates and imports a copy of the demo plant with unique ids and usernames, and returns it. */
export function createDemoSite({ today } = {}, cmmsUrl = CMMS_URL) {
    return requestJson('POST', `${cmmsUrl}/control/demo-sites`, { today });
}

/**
 * Inspects and changes one site. A change resolves after its import. With the option
 * `{ shouldImport: false }` only the CMMS changes, as when its next export has not run yet.
 */
export class CmmsControlClient {
    constructor(siteId, cmmsUrl = CMMS_URL) {
        this.siteUrl = `${cmmsUrl}/control/sites/${siteId}`;
    }

    /** Includes deleted records. */
    getRecords(collection) {
        return requestJson('GET', `${this.siteUrl}/records/${collection}`);
    }

    async getStockLevel(partId) {
        const parts = await this.getRecords('parts');
        return parts.find((part) => part.id === partId).qtyOnHand;
    }

    /** Returns the accepted request bodies, oldest first, each with `submissionId` and `receipt`. */
    getSubmissions() {
        return requestJson('GET', `${this.siteUrl}/submissions`);
    }

    /** Returns each entry, with `taskId` and `userId`, once for every time that it was counted. */
    async getSubmittedEntries() {
        const submissions = await this.getSubmissions();
        return submissions.flatMap(({ entries, taskId, userId }) =>
            entries.map((entry) => ({ ...entry, taskId, userId }))
        );
    }

    /** Returns `[{ fileName, contentType, byteCount, base64 }]`. */
    getAttachments() {
        return requestJson('GET', `${this.siteUrl}/attachments`);
    }

    /** Returns `[{ route, method, recordId, faultType }]` for the site's CMMS API requests. */
    getRequests() {
        return requestJson('GET', `${this.siteUrl}/requests`);
    }

    /** Adds or changes records, given as `{ tasks: [{ id, ...fields }], ... }`. */
    saveRecords(records, options) {
        return requestJson('POST', `${this.siteUrl}/records`, { records, ...options });
    }

    /** Adds or changes the record `fields.id`, and returns it. */
    async saveRecord(collection, fields, options) {
        const savedRecords = await this.saveRecords({ [collection]: [fields] }, options);
        return savedRecords[collection][0];
    }

    deleteRecord(collection, id, options) {
        return this.saveRecord(collection, { id, isDeleted: true }, options);
    }

    closeWorkOrder(id, options) {
        return this.saveRecord('workOrders', { id, status: WorkOrderStatus.CLOSED }, options);
    }

    reopenWorkOrder(id, options) {
        return this.saveRecord('workOrders', { id, status: WorkOrderStatus.OPEN }, options);
    }

    reassignTask(id, assigneeId, options) {
        return this.saveRecord('tasks', { id, assigneeId }, options);
    }

    disableUser(id, options) {
        return this.saveRecord('users', { id, isActive: false }, options);
    }

    moveUser(userId, destinationSiteId) {
        return requestJson('POST', `${this.siteUrl}/user-moves`, { userId, destinationSiteId });
    }

    /** Imports every record again, and returns `{ writtenCount, skippedCount }`. */
    importAllRecords() {
        return requestJson('POST', `${this.siteUrl}/imports`);
    }

    /** @param {import('./faults.js').Fault} fault */
    injectFault(fault) {
        return requestJson('POST', `${this.siteUrl}/faults`, fault);
    }

    clearFaults() {
        return requestJson('DELETE', `${this.siteUrl}/faults`);
    }
}
