import { millisecondsInMinute } from 'date-fns/constants';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { hasDelayElapsed } from '../utils/elapsedTime';

const CATALOG_PULL_INTERVAL_MS = 10 * millisecondsInMinute;
/** Pulls that are closer together than this are the polls of an app in the foreground. */
const MAX_POLL_GAP_MS = millisecondsInMinute;
/** Pulled once in each CATALOG_PULL_INTERVAL_MS. Every sync pulls the other collections. */
const PERIODIC_COLLECTIONS = [
    Collection.WORK_ORDERS,
    Collection.USERS,
    Collection.ASSETS,
    Collection.PARTS,
];

/** Decides which change feeds a sync reads. An idle site costs three or four queries. */
export class PullService {
    constructor({ store, clock, workingSetService, catalogService }) {
        this.store = store;
        this.clock = clock;
        this.workingSetService = workingSetService;
        this.catalogService = catalogService;
        /** `{ pulledAt, uploads }` of the last time that the periodic collections became due. */
        this.lastCatalogPull = null;
        this.dueCollections = new Set();
        this.lastPulledAt = 0;
    }

    /** Makes the next pull include the periodic collections. */
    expireCatalog() {
        this.lastCatalogPull = null;
    }

    async pullChanges() {
        const periodicCollections = this.schedulePeriodicCollections();
        // Entries first: an uploaded task whose entries seem unsubmitted would show a conflict.
        await this.workingSetService.pullOwnEntryChanges();
        if (await this.catalogService.pullChanges(Collection.TASKS)) {
            await this.pullPeriodicCollection(Collection.WORK_ORDERS);
        }
        await this.workingSetService.pullRelatedDocuments();
        await this.catalogService.pullChanges(Collection.PROBLEM_REPORTS);
        for (const collection of periodicCollections) {
            if (this.dueCollections.has(collection)) {
                await this.pullPeriodicCollection(collection);
            }
        }
    }

    /** Returns the periodic collections for this pull. Consecutive polls take one each. */
    schedulePeriodicCollections() {
        const { uploads } = this.store.getState();
        const now = this.clock.getTime();
        // An upload changes stock levels.
        const isExpired = this.lastCatalogPull?.uploads !== uploads;
        if (
            isExpired ||
            hasDelayElapsed(this.lastCatalogPull.pulledAt, CATALOG_PULL_INTERVAL_MS, now)
        ) {
            this.dueCollections = new Set(PERIODIC_COLLECTIONS);
            this.lastCatalogPull = { pulledAt: now, uploads };
        }
        const isPoll = !isExpired && !hasDelayElapsed(this.lastPulledAt, MAX_POLL_GAP_MS, now);
        this.lastPulledAt = now;
        const collections = Array.from(this.dueCollections);
        return isPoll ? collections.slice(0, 1) : collections;
    }

    async pullPeriodicCollection(collection) {
        await this.catalogService.pullChanges(collection);
        this.dueCollections.delete(collection);
    }
}
