import { millisecondsInMinute } from 'date-fns/constants';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { hasDelayElapsed } from '../domain/retrySchedule';

const CATALOG_PULL_INTERVAL_MS = 10 * millisecondsInMinute;
const SLOW_COLLECTIONS = [Collection.USERS, Collection.ASSETS, Collection.PARTS];

/** Decides which change feeds a sync reads. An idle site costs three queries. */
export class PullService {
    constructor({ store, clock, workingSetService, catalogService }) {
        this.store = store;
        this.clock = clock;
        this.workingSetService = workingSetService;
        this.catalogService = catalogService;
        /** `{ pulledAt, uploads }` of the last pull of the slow collections. */
        this.lastCatalogPull = null;
    }

    /** Makes the next pull include the slow collections. */
    expireCatalog() {
        this.lastCatalogPull = null;
    }

    async pullChanges() {
        const { uploads } = this.store.getState();
        const pulledAt = this.clock.getTime();
        // An upload changes stock levels.
        const isCatalogDue =
            this.lastCatalogPull?.uploads !== uploads ||
            hasDelayElapsed(this.lastCatalogPull.pulledAt, CATALOG_PULL_INTERVAL_MS, pulledAt);

        // Entries first: an uploaded task whose entries seem unsubmitted would show a conflict.
        await this.workingSetService.pullOwnEntryChanges();
        const hasTaskChanges = await this.catalogService.pullChanges(Collection.TASKS);
        if (hasTaskChanges || isCatalogDue) {
            await this.catalogService.pullChanges(Collection.WORK_ORDERS);
        }
        await this.workingSetService.pullRelatedDocuments();
        await this.catalogService.pullChanges(Collection.PROBLEM_REPORTS);
        if (isCatalogDue) {
            for (const collection of SLOW_COLLECTIONS) {
                await this.catalogService.pullChanges(collection);
            }
            this.lastCatalogPull = { pulledAt, uploads };
        }
    }
}
