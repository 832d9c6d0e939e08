import { isEqual } from 'es-toolkit';
import { getCursor } from '../domain/queries';
import { hasDelayElapsed } from '../domain/retrySchedule';
import { MICROS_PER_MILLISECOND } from '../domain/snapshots';

/**
 * The position in a query that is ordered by `updatedAt`. A write can become visible after one with
 * a later timestamp, so each range is read a second time once it is two minutes old.
 *
 * @typedef {object} ChangeFeed
 * @property {Cursor} cursor Everything up to here was read once.
 * @property {Cursor} verifiedCursor Everything up to here was read twice.
 * @property {{ endCursor: Cursor, scheduledAt: number }|null} verification The next second read.
 */

const VERIFICATION_DELAY_MS = 120_000;

export function buildInitialFeed(serverTime) {
    return {
        cursor: [serverTime * MICROS_PER_MILLISECOND],
        verifiedCursor: [(serverTime - VERIFICATION_DELAY_MS) * MICROS_PER_MILLISECOND],
        verification: null,
    };
}

export class ChangeFeedService {
    constructor({ clock, serverService }) {
        this.clock = clock;
        this.serverService = serverService;
    }

    /**
     * Resolves to whether the feed had new documents. `storePage(documents, feedChanges)` must
     * store the documents no later than the changes to `feed`.
     */
    async pullChanges({ query, feed, storePage }) {
        const cursor = await this.readRange({ ...query, startAfter: feed.cursor }, (page) =>
            storePage(page, { cursor: getCursor(page.at(-1)) })
        );
        await this.verifyRange({ query, feed: { ...feed, cursor }, storePage });
        return cursor !== feed.cursor;
    }

    async verifyRange({ query, feed, storePage }) {
        const now = this.clock.getTime();
        let { verifiedCursor, verification } = feed;
        if (verification && hasDelayElapsed(verification.scheduledAt, VERIFICATION_DELAY_MS, now)) {
            const rangeQuery = {
                ...query,
                startAfter: verifiedCursor,
                endAt: verification.endCursor,
            };
            await this.readRange(rangeQuery, (page) => storePage(page, {}));
            verifiedCursor = verification.endCursor;
            verification = null;
            await storePage([], { verifiedCursor, verification });
        }
        if (verification === null && !isEqual(verifiedCursor, feed.cursor)) {
            await storePage([], { verification: { endCursor: feed.cursor, scheduledAt: now } });
        }
    }

    /** Passes each page that has documents to `onPage`, and resolves to the final cursor. */
    async readRange(query, onPage) {
        let cursor = query.startAfter;
        let page;
        do {
            page = await this.serverService.queryDocuments({ ...query, startAfter: cursor });
            if (page.length > 0) {
                await onPage(page);
                cursor = getCursor(page.at(-1));
            }
        } while (page.length === query.limit);
        return cursor;
    }
}
