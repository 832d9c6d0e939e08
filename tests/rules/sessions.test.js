import { Collection, Role } from '@shiftwrench/functions/shared/constants';
import { MANAGER, OTHER_SITE_ID, OWNER, buildCaller } from './support/callers';
import { seedTask } from './support/documents';
import {
    ALLOWED,
    DENIED,
    attemptDelete,
    attemptGet,
    attemptSet,
    attemptUpdate,
    setUpRulesEnvironment,
    writeAsServer,
} from './support/rulesEnvironment';

function getUserPath(caller) {
    return `${Collection.USERS}/${caller.id}`;
}

setUpRulesEnvironment();

describe('a session', () => {
    test.each([
        ['is disabled', { isActive: false }],
        ['moves to another site', { siteId: OTHER_SITE_ID }],
    ])('ends at once when its user %s', async (_description, userFields) => {
        const caller = buildCaller();
        const path = await seedTask();
        expect(await attemptGet(caller, path)).toBe(ALLOWED);

        await writeAsServer(getUserPath(caller), userFields);

        expect(await attemptGet(caller, path)).toBe(DENIED);
    });

    test("does not reach its user's new site with the previous site's token", async () => {
        const caller = buildCaller({ user: { siteId: OTHER_SITE_ID } });
        const path = await seedTask({ siteId: OTHER_SITE_ID });

        expect(await attemptGet(caller, path)).toBe(DENIED);
    });

    test.each(['siteId', 'sessionExpiresAt'])('requires the %s claim', async (claim) => {
        const caller = buildCaller({ claims: { [claim]: undefined } });

        expect(await attemptGet(caller, await seedTask())).toBe(DENIED);
    });

    test('requires a user document', async () => {
        const caller = { ...buildCaller(), user: null };

        expect(await attemptGet(caller, await seedTask())).toBe(DENIED);
    });
});

describe.each([
    ['a technician', OWNER, Role.MANAGER],
    ['a manager', MANAGER, Role.TECHNICIAN],
])('%s', (_description, caller, otherRole) => {
    test('reads their own user document', async () => {
        expect(await attemptGet(caller, getUserPath(caller))).toBe(ALLOWED);
    });

    test.each([
        ['role', otherRole],
        ['siteId', OTHER_SITE_ID],
        ['siteName', 'Another site'],
        ['username', 'another.name'],
        ['displayName', 'Another Name'],
        ['isActive', false],
        ['isDeleted', true],
        ['paidFeatures', ['reports']],
    ])('cannot write their own %s', async (field, value) => {
        expect(await attemptUpdate(caller, getUserPath(caller), { [field]: value })).toBe(DENIED);
    });

    test('cannot delete their own user document', async () => {
        expect(await attemptDelete(caller, getUserPath(caller))).toBe(DENIED);
    });
});

test('a user cannot create their own user document', async () => {
    const caller = { ...buildCaller(), user: null };

    expect(await attemptSet(caller, getUserPath(caller), OWNER.user)).toBe(DENIED);
});

test('a disabled user cannot enable their own account', async () => {
    const caller = buildCaller({ user: { isActive: false } });

    expect(await attemptUpdate(caller, getUserPath(caller), { isActive: true })).toBe(DENIED);
});

// The app reads this document to distinguish an ended session from a missing document.
test.each([
    ['disabled', { user: { isActive: false } }],
    ['moved to another site', { user: { siteId: OTHER_SITE_ID } }],
    ['past sessionExpiresAt', { claims: { sessionExpiresAt: 0 } }],
])('a user who is %s cannot read their own user document', async (_description, overrides) => {
    const caller = buildCaller(overrides);

    expect(await attemptGet(caller, getUserPath(caller))).toBe(DENIED);
});
