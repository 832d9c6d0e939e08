import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { CmmsRoute, FaultType } from '../../dev/cmms/faults';
import { getUserMessage } from '../../src/config/userMessages';
import { selectIsFirstDownloadComplete } from '../../src/store/selectors/firstDownload';
import { selectWaitingCount } from '../../src/store/selectors/sync';
import { createTestDevice } from '../support/createTestDevice';
import { createTestSite } from '../support/testSite';

const MAX_FAILED_ATTEMPT_COUNT = 10;

let site;
let device;

beforeEach(async () => {
    [site, device] = await Promise.all([createTestSite(), createTestDevice()]);
});

/** Resolves to the error of the sign-in, or to undefined if it succeeds. */
function getSignInError(credentials) {
    return device.sessionService.signIn(credentials).catch((error) => error);
}

test('a sign-in downloads the site', async () => {
    await device.signIn(site.users.sam);

    expect(selectIsFirstDownloadComplete(device.getState())).toBe(true);
});

test('a username in capitals with a trailing space signs in', async () => {
    const { id, username, password } = site.users.sam;

    await device.signIn({ username: `${username.toUpperCase()} `, password });

    expect(device.getState().profile.id).toBe(id);
});

test('a wrong password reads "Invalid credentials"', async () => {
    const error = await getSignInError({ ...site.users.sam, password: 'wrong' });

    expect(getUserMessage(error)).toBe('Invalid credentials');
});

test('an unknown username reads "Invalid credentials"', async () => {
    const error = await getSignInError({ username: `${site.siteId}-unknown`, password: 'wrong' });

    expect(getUserMessage(error)).toBe('Invalid credentials');
});

test('a disabled account is told to contact the administrator', async () => {
    const error = await getSignInError(site.users.disabled);

    expect(getUserMessage(error)).toBe('Account disabled, contact your administrator');
});

test.each([FaultType.ERROR_STATUS, FaultType.MALFORMED_REPLY])(
    'the CMMS fault %s is an outage',
    async (type) => {
        await site.cmms.injectFault({ route: CmmsRoute.CREDENTIAL_CHECKS, type });

        const error = await getSignInError(site.users.sam);

        expect(error.code).toBe(ErrorCode.CMMS_UNAVAILABLE);
    }
);

test('repeated wrong passwords end in TOO_MANY_ATTEMPTS', async () => {
    const credentials = { ...site.users.sam, password: 'wrong' };
    for (let attemptCount = 0; attemptCount < MAX_FAILED_ATTEMPT_COUNT; attemptCount += 1) {
        await getSignInError(credentials);
    }

    const error = await getSignInError(credentials);

    expect(error.code).toBe(ErrorCode.TOO_MANY_ATTEMPTS);
});

test('a renewal sends the changes that waited, also after a mistyped password', async () => {
    await device.signIn(site.users.sam);
    device.clock.advanceHours(17);
    await device.taskService.startTask(site.tasks[0].id);
    await getSignInError({ ...site.users.sam, password: 'wrong' });
    expect(selectWaitingCount(device.getState())).toBe(1);

    await device.signIn(site.users.sam);

    expect(selectWaitingCount(device.getState())).toBe(0);
});
