// Every collection, operation and kind of caller.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { limit, where } from 'firebase/firestore';
import { ServerCollection } from '../../functions/database/documents';
import {
    COLLEAGUE,
    DISABLED_USER,
    EXPIRED_USER,
    MANAGER,
    OTHER_SITE_USER,
    OWNER,
    SIGNED_OUT_USER,
    SITE_ID,
} from './support/callers';
import {
    buildEntry,
    buildReport,
    buildServerDocument,
    buildTask,
    buildUpdate,
} from './support/documents';
import {
    ALLOWED,
    DENIED,
    attemptCreate,
    attemptDelete,
    attemptGet,
    attemptQuery,
    attemptUpdate,
    setUpRulesEnvironment,
    writeAsServer,
    generateDocumentPath,
} from './support/rulesEnvironment';

// The last four callers own the document, so only their session can be the cause of a denial.
const CALLER_CASES = [
    { name: 'owner', caller: OWNER, owner: OWNER },
    { name: 'colleague', caller: COLLEAGUE, owner: OWNER },
    { name: 'manager', caller: MANAGER, owner: OWNER },
    { name: 'other site', caller: OTHER_SITE_USER, owner: OTHER_SITE_USER },
    { name: 'disabled', caller: DISABLED_USER, owner: DISABLED_USER },
    { name: 'expired', caller: EXPIRED_USER, owner: EXPIRED_USER },
    { name: 'signed out', caller: SIGNED_OUT_USER, owner: SIGNED_OUT_USER },
];

const SITE_MEMBERS = ['owner', 'colleague', 'manager'];

/** The callers that may perform each operation. An operation that is not listed has none. */
const ACCESS_BY_COLLECTION = {
    [Collection.TASKS]: { read: SITE_MEMBERS, update: ['owner'] },
    [Collection.TASK_ENTRIES]: { read: SITE_MEMBERS, create: ['owner'], update: ['owner'] },
    [Collection.PROBLEM_REPORTS]: { read: SITE_MEMBERS, create: ['owner'], update: ['owner'] },
    [Collection.USERS]: { read: SITE_MEMBERS },
    [Collection.NOTIFICATIONS]: { read: ['owner'] },
    [Collection.WORK_ORDERS]: { read: SITE_MEMBERS },
    [Collection.ASSETS]: { read: SITE_MEMBERS },
    [Collection.PARTS]: { read: SITE_MEMBERS },
    [Collection.ASSET_HISTORY]: { read: SITE_MEMBERS },
    [Collection.METER_READINGS]: { read: SITE_MEMBERS },
    [Collection.SUBMISSIONS]: {},
    ...Object.fromEntries(Object.values(ServerCollection).map((name) => [name, {}])),
    unknownCollection: {},
};

function getCollectionPath(collectionName, owner) {
    return collectionName === Collection.NOTIFICATIONS
        ? `${Collection.USERS}/${owner.id}/${collectionName}`
        : collectionName;
}

function buildOwnedDocument(collectionName, owner) {
    switch (collectionName) {
        case Collection.TASKS:
            return buildTask({ assigneeId: owner.id });
        case Collection.TASK_ENTRIES:
            return buildEntry({ authorId: owner.id });
        case Collection.PROBLEM_REPORTS:
            return buildReport({ authorId: owner.id });
        default:
            return buildServerDocument();
    }
}

setUpRulesEnvironment();

test('the matrix lists every collection', () => {
    expect(Object.keys(ACCESS_BY_COLLECTION)).toEqual(
        expect.arrayContaining(Object.values(Collection))
    );
});

describe.each(Object.entries(ACCESS_BY_COLLECTION))('%s', (collectionName, access) => {
    describe.each(CALLER_CASES)('caller: $name', ({ name, caller, owner }) => {
        const collectionPath = getCollectionPath(collectionName, owner);
        const data = buildOwnedDocument(collectionName, owner);
        const path = generateDocumentPath(collectionPath);
        const getExpectedOutcome = (operation) =>
            access[operation]?.includes(name) ? ALLOWED : DENIED;

        beforeAll(() => writeAsServer(path, data));

        test(`get is ${getExpectedOutcome('read')}`, async () => {
            expect(await attemptGet(caller, path)).toBe(getExpectedOutcome('read'));
        });

        test(`list is ${getExpectedOutcome('read')}`, async () => {
            const constraints = [where('siteId', '==', SITE_ID), limit(1)];

            expect(await attemptQuery(caller, collectionPath, ...constraints)).toBe(
                getExpectedOutcome('read')
            );
        });

        test(`create is ${getExpectedOutcome('create')}`, async () => {
            expect(await attemptCreate(caller, collectionPath, data)).toBe(
                getExpectedOutcome('create')
            );
        });

        test(`update is ${getExpectedOutcome('update')}`, async () => {
            expect(await attemptUpdate(caller, path, buildUpdate())).toBe(
                getExpectedOutcome('update')
            );
        });

        test('delete is denied', async () => {
            expect(await attemptDelete(caller, path)).toBe(DENIED);
        });
    });
});
