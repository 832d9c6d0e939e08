import { randomUUID } from 'node:crypto';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { CmmsRoute, FaultType } from '../../../dev/cmms/faults';
import { createTestSite } from '../../support/testSite';
import { expectErrorCode } from '../support/expectErrorCode';
import {
    callFunction,
    createExpiredSession,
    exchangeCredentials,
    readClaims,
    signInUser,
} from '../support/functionsClient';

const FAILURE_LIMIT = 10;

async function failSignIn(credentials, attemptCount) {
    for (const index of range(attemptCount)) {
        await expectErrorCode(
            exchangeCredentials({ ...credentials, password: `wrong-${index}` }),
            ErrorCode.INVALID_CREDENTIALS
        );
    }
}

let site;
let sam;

async function setUpSite() {
    site = await createTestSite({ tasks: [{ assignee: null }] });
    sam = site.users.sam;
}

describe('exchangeCredentials', () => {
    beforeAll(setUpSite);

    test('returns the profile', async () => {
        const { profile } = await exchangeCredentials(sam);

        expect(profile).toEqual({
            id: sam.id,
            username: sam.username,
            displayName: 'Sam Rivera',
            role: 'technician',
            siteId: site.siteId,
            siteName: site.siteName,
        });
    });

    test('starts a 16-hour session', async () => {
        const { serverTime, sessionExpiresAt } = await exchangeCredentials(sam);

        expect(sessionExpiresAt - serverTime).toBe(16 * millisecondsInHour);
    });

    test('puts the role, site and expiry in the ID token', async () => {
        const { claims } = await signInUser(site.users.manager);

        expect(claims).toMatchObject({
            role: 'manager',
            siteId: site.siteId,
            sessionExpiresAt: expect.any(Number),
        });
    });

    test('accepts a username with capitals and surrounding spaces', async () => {
        const username = ` ${sam.username.toUpperCase()}\u00a0`;

        const { profile } = await exchangeCredentials({ ...sam, username });

        expect(profile.id).toBe(sam.id);
    });

    test('refuses a disabled account', async () => {
        await expectErrorCode(exchangeCredentials(site.users.disabled), ErrorCode.ACCOUNT_DISABLED);
    });

    test('refuses an oversized body', async () => {
        await expectErrorCode(
            exchangeCredentials({ ...sam, password: 'x'.repeat(20_000) }),
            ErrorCode.LIMIT_EXCEEDED
        );
    });
});

describe('the sign-in limit', () => {
    beforeEach(setUpSite);

    test('does not count a CMMS outage as a failed attempt', async () => {
        await failSignIn(sam, FAILURE_LIMIT - 1);
        await site.cmms.injectFault({
            route: CmmsRoute.CREDENTIAL_CHECKS,
            type: FaultType.ERROR_STATUS,
        });

        await expectErrorCode(exchangeCredentials(sam), ErrorCode.CMMS_UNAVAILABLE);
        await expect(exchangeCredentials(sam)).resolves.toHaveProperty('customToken');
    });

    test('passes at most 10 of 14 parallel attempts to the CMMS', async () => {
        await Promise.allSettled(
            range(14).map(() => exchangeCredentials({ ...sam, password: 'wrong' }))
        );

        expect((await site.cmms.getRequests()).length).toBeLessThanOrEqual(FAILURE_LIMIT);
    });

    test('limits a known installation by its own failures', async () => {
        const credentials = { ...sam, installationId: randomUUID() };
        await exchangeCredentials(credentials);

        await failSignIn(credentials, FAILURE_LIMIT);

        await expectErrorCode(exchangeCredentials(credentials), ErrorCode.TOO_MANY_ATTEMPTS);
    });
});

describe('after 10 failures from unknown installations, the sign-in limit', () => {
    const installationId = randomUUID();

    beforeAll(async () => {
        await setUpSite();
        await exchangeCredentials({ ...sam, installationId });
        await failSignIn(sam, FAILURE_LIMIT);
    });

    test('refuses that username in any capitalization', async () => {
        await expectErrorCode(
            exchangeCredentials({ ...sam, username: sam.username.toUpperCase() }),
            ErrorCode.TOO_MANY_ATTEMPTS
        );
    });

    test("accepts the user's known installation", async () => {
        const { profile } = await exchangeCredentials({ ...sam, installationId });

        expect(profile.id).toBe(sam.id);
    });

    test('accepts a colleague at the same address', async () => {
        const { profile } = await exchangeCredentials(site.users.alex);

        expect(profile.id).toBe(site.users.alex.id);
    });
});

describe('a callable', () => {
    beforeEach(setUpSite);

    function expectRefusal(session, code) {
        const assignment = { taskId: site.tasks[0].id, assigneeId: sam.id, assignmentVersion: 1 };
        return expectErrorCode(session.callFunction('assignTask', assignment), code);
    }

    test('refuses a signed-out caller', async () => {
        await expectRefusal({ callFunction }, ErrorCode.SESSION_EXPIRED);
    });

    test('refuses an expired session', async () => {
        await expectRefusal(await createExpiredSession(sam), ErrorCode.SESSION_EXPIRED);
    });

    test('refuses a user who was disabled after sign-in', async () => {
        const session = await signInUser(sam);

        await site.cmms.disableUser(sam.id);

        await expectRefusal(session, ErrorCode.ACCOUNT_DISABLED);
    });

    test('refuses a user who moved to another site after sign-in', async () => {
        const session = await signInUser(sam);
        const otherSite = await createTestSite({ tasks: [] });

        await site.cmms.moveUser(sam.id, otherSite.siteId);

        await expectRefusal(session, ErrorCode.SESSION_EXPIRED);
    });

    test('treats a demoted manager as a technician', async () => {
        const session = await signInUser(site.users.manager);

        await site.cmms.saveRecord('users', { id: site.users.manager.id, role: 'technician' });

        await expectRefusal(session, ErrorCode.MANAGER_ROLE_REQUIRED);
    });
});

test("an imported role change updates the Auth user's claims", async () => {
    await setUpSite();
    await exchangeCredentials(sam);

    await site.cmms.saveRecord('users', { id: sam.id, role: 'manager' });

    expect(await readClaims(sam.id)).toEqual({ role: 'manager', siteId: site.siteId });
});
