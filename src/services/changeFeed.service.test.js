import { sortBy } from 'es-toolkit';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { TEST_TIME } from '../../tests/support/builders';
import { FakeClock } from '../../tests/support/FakeClock';
import { buildError } from '../../tests/support/syncControls';
import { buildInitialFeed, ChangeFeedService } from './changeFeed.service';

const PAGE_SIZE = 2;

/** As in Firestore, a cursor without an id is after every document with its timestamp. */
function isAfterCursor({ updatedAtMicros, id }, [cursorMicros, cursorId]) {
    return updatedAtMicros === cursorMicros
        ? cursorId !== undefined && id > cursorId
        : updatedAtMicros > cursorMicros;
}

/** Returns a feed that starts at TEST_TIME, over an in-memory collection. */
function createFeed() {
    const documents = [];
    const clock = new FakeClock(TEST_TIME);
    const queryDocuments = jest.fn(async ({ startAfter, endAt = [Infinity], limit }) =>
        sortBy(documents, ['updatedAtMicros', 'id'])
            .filter(
                (document) => isAfterCursor(document, startAfter) && !isAfterCursor(document, endAt)
            )
            .slice(0, limit)
    );
    const service = new ChangeFeedService({ clock, serverService: { queryDocuments } });
    let feed = buildInitialFeed(TEST_TIME);
    return {
        clock,
        queryDocuments,
        service,
        commitDocument(id, offsetMicros) {
            documents.push({ id, updatedAtMicros: TEST_TIME * 1000 + offsetMicros });
        },
        async pullIds() {
            const ids = [];
            const storePage = async (page, feedChanges) => {
                ids.push(...page.map((document) => document.id));
                feed = { ...feed, ...feedChanges };
            };
            await service.pullChanges({ query: { limit: PAGE_SIZE }, feed, storePage });
            return ids;
        },
    };
}

test('pages through documents that share a timestamp', async () => {
    const { commitDocument, pullIds } = createFeed();
    ['a', 'b', 'c', 'd', 'e'].forEach((id) => commitDocument(id, 10));

    expect(await pullIds()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('a pull continues after the previous one', async () => {
    const { commitDocument, pullIds } = createFeed();
    commitDocument('first', 10);
    await pullIds();
    commitDocument('second', 20);

    expect(await pullIds()).toEqual(['second']);
});

test('a write from just before the sign-in arrives with the second read', async () => {
    const { clock, commitDocument, pullIds } = createFeed();
    await pullIds();
    commitDocument('late', -10);
    clock.advanceMinutes(2);

    expect(await pullIds()).toEqual(['late']);
});

describe('a write that becomes visible behind the cursor', () => {
    let feed;

    beforeEach(async () => {
        feed = createFeed();
        feed.commitDocument('visible', 20);
        await feed.pullIds();
        feed.commitDocument('late', 10);
    });

    test('is not read within two minutes', async () => {
        feed.clock.advanceSeconds(119);

        expect(await feed.pullIds()).toEqual([]);
    });

    test('arrives with the second read, two minutes later, despite a pull in between', async () => {
        feed.clock.advanceSeconds(119);
        await feed.pullIds();

        feed.clock.advanceSeconds(1);

        expect(await feed.pullIds()).toContain('late');
    });

    test('arrives at once after rereadRecentChanges', async () => {
        feed.service.rereadRecentChanges();

        expect(await feed.pullIds()).toContain('late');
    });

    test('is read once for each rereadRecentChanges', async () => {
        feed.service.rereadRecentChanges();
        await feed.pullIds();

        expect(await feed.pullIds()).toEqual([]);
    });

    test('arrives after the clock was set back', async () => {
        feed.clock.setTime(TEST_TIME - 3_600_000);

        expect(await feed.pullIds()).toContain('late');
    });

    test('arrives after a failed second read', async () => {
        feed.clock.advanceMinutes(2);
        feed.queryDocuments
            .mockResolvedValueOnce([])
            .mockRejectedValueOnce(buildError(ErrorCode.NETWORK_UNREACHABLE));
        await expect(feed.pullIds()).rejects.toThrow();

        expect(await feed.pullIds()).toContain('late');
    });

    test('is not read a third time', async () => {
        feed.clock.advanceMinutes(2);
        await feed.pullIds();
        feed.clock.advanceMinutes(2);
        feed.queryDocuments.mockClear();

        expect(await feed.pullIds()).toEqual([]);
        expect(feed.queryDocuments).toHaveBeenCalledTimes(1);
    });
});
