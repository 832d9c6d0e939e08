import { Collection } from '@shiftwrench/functions/shared/constants';
import {
    collection,
    collectionGroup,
    getCountFromServer,
    getDocsFromServer,
    limit,
    orderBy,
    query,
    where,
} from 'firebase/firestore';
import { APP_QUERY_CASES, SITE_COLLECTIONS } from './support/appQueries';
import { OTHER_SITE_ID, OWNER, SITE_ID } from './support/callers';
import {
    ALLOWED,
    DENIED,
    attemptGet,
    attemptQuery,
    attemptRequest,
    generateDocumentPath,
    setUpRulesEnvironment,
} from './support/rulesEnvironment';

setUpRulesEnvironment();

test.each(APP_QUERY_CASES)(
    '$builderName on $collectionName is allowed',
    async ({ query: appQuery }) => {
        const constraints = [
            ...appQuery.filters.map((filter) => where(...filter)),
            ...appQuery.orderBy.map((order) => orderBy(...order)),
            limit(appQuery.limit),
        ];

        expect(await attemptQuery(OWNER, appQuery.path, ...constraints)).toBe(ALLOWED);
    }
);

describe.each(SITE_COLLECTIONS)('a query on %s', (collectionName) => {
    test('without a siteId filter is denied', async () => {
        expect(await attemptQuery(OWNER, collectionName)).toBe(DENIED);
    });

    test('that includes another site is denied', async () => {
        const filter = where('siteId', 'in', [SITE_ID, OTHER_SITE_ID]);

        expect(await attemptQuery(OWNER, collectionName, filter)).toBe(DENIED);
    });
});

test.each([
    ["the caller's site", ALLOWED, SITE_ID],
    ['another site', DENIED, OTHER_SITE_ID],
])('counting the parts of %s is %s', async (_description, expected, siteId) => {
    const countParts = (firestore) =>
        getCountFromServer(
            query(collection(firestore, Collection.PARTS), where('siteId', '==', siteId))
        );

    expect(await attemptRequest(OWNER, countParts)).toBe(expected);
});

test("a collection group query for the site's notifications is denied", async () => {
    const queryNotifications = (firestore) =>
        getDocsFromServer(
            query(
                collectionGroup(firestore, Collection.NOTIFICATIONS),
                where('siteId', '==', SITE_ID)
            )
        );

    expect(await attemptRequest(OWNER, queryNotifications)).toBe(DENIED);
});

test("reading a missing document is denied, like reading another site's", async () => {
    expect(await attemptGet(OWNER, generateDocumentPath(Collection.TASKS))).toBe(DENIED);
});
