import { randomUUID } from 'node:crypto';
import { HttpError } from './HttpError.js';
import { Site } from './Site.js';

/** The stand-in CMMS's sites, in memory. The constructor accepts the result of `toJSON`. */
export class CmmsDatabase {
    constructor({ dataSetId = randomUUID(), sites = [] } = {}) {
        this.dataSetId = dataSetId;
        this.siteById = new Map();
        sites.forEach((siteData) => this.addSite(siteData));
    }

    addSite(siteData) {
        if (this.siteById.has(siteData.siteId)) {
            throw new HttpError(409, 'SITE_EXISTS', `Site "${siteData.siteId}" already exists`);
        }
        const site = new Site(siteData);
        this.siteById.set(site.siteId, site);
        return site;
    }

    getSite(siteId) {
        const site = this.siteById.get(siteId);
        if (!site) {
            throw new HttpError(404, 'SITE_NOT_FOUND', `Site "${siteId}" does not exist`);
        }
        return site;
    }

    listSites() {
        return [...this.siteById.values()];
    }

    /** Returns `{ site, user }` or null. Usernames are case-insensitive and unique across sites. */
    findAccount(username) {
        const hasUsername = (user) =>
            !user.isDeleted && user.username.toLowerCase() === username.toLowerCase();
        for (const site of this.listSites()) {
            const user = site.listRecords('users').find(hasUsername);
            if (user) {
                return { site, user };
            }
        }
        return null;
    }

    toJSON() {
        return { dataSetId: this.dataSetId, sites: this.listSites() };
    }
}
