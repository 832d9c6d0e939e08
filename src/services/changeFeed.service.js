import { isEqual } from 'es-toolkit';
import { getCursor } from '../domain/queries';
import { MICROS_PER_MILLISECOND } from '../domain/snapshots';
import { hasDelayElapsed } from '../utils/elapsedTime';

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

/** The initial cursor has no document id. */
function hasUnverifiedDocuments({ cursor, verifiedCursor }) {
    const [, documentId] = cursor;
    return documentId !== undefined && !isEqual(cursor, verifiedCursor);
}

export class ChangeFeedService {
    constructor({ clock, serverService }) {
        this.clock = clock;
        this.serverService = serverService;
        this.pulledPaths = new Set();
        this.pathsToReread = new Set();
    }

    /** Makes each feed's next pull find writes behind its cursor without waiting for the second read. */
    rereadRecentChanges() {
        this.pathsToReread = new Set(this.pulledPaths);
    }

    /**
     * Resolves to whether the feed had new documents. `storePage(documents, feedChanges)` must
     * store the documents no later than the changes to `feed`.
     */
    async pullChanges({ query, feed, storePage }) {
        this.pulledPaths.add(query.path);
        if (this.pathsToReread.delete(query.path) && hasUnverifiedDocuments(feed)) {
            await this.rereadRange({ query, feed, storePage }, feed.cursor);
        }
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
            await this.rereadRange({ query, feed, storePage }, verification.endCursor);
            verifiedCursor = verification.endCursor;
            verification = null;
            await storePage([], { verifiedCursor, verification });
        }
        if (verification === null && !isEqual(verifiedCursor, feed.cursor)) {
            await storePage([], { verification: { endCursor: feed.cursor, scheduledAt: now } });
        }
    }

    rereadRange({ query, feed, storePage }, endCursor) {
        const rangeQuery = { ...query, startAfter: feed.verifiedCursor, endAt: endCursor };
        return this.readRange(rangeQuery, (page) => storePage(page, {}));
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
