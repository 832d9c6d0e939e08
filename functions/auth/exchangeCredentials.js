import { pick } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { CredentialOutcome } from '../cmms/responseSchemas.js';
import { storeRecords } from '../imports/storeRecords.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { provisionAuthUser } from './authUsers.js';
import { limitSignInAttempts } from './signInLimiter.js';

const MS_PER_HOUR = 3_600_000;
const PROFILE_FIELDS = ['id', 'username', 'displayName', 'role', 'siteId', 'siteName'];

/** Checks a password with the CMMS and returns a Firebase custom token for a new session. */
export async function exchangeCredentials(credentials, { cmms, address, sessionDurationHours }) {
    const { password, installationId } = credentials;
    const username = credentials.username.normalize('NFKC').toLowerCase();
    const result = await limitSignInAttempts({ username, installationId, address }, () =>
        cmms.checkCredentials(username, password)
    );
    if (result.outcome === CredentialOutcome.INVALID) {
        throw new AppError(ErrorCode.INVALID_CREDENTIALS, 'The CMMS rejected the credentials');
    }
    if (result.outcome === CredentialOutcome.DISABLED) {
        throw new AppError(ErrorCode.ACCOUNT_DISABLED, 'The CMMS reports a disabled account');
    }

    // The stored user takes precedence, because an import may have delivered a newer version.
    const { documents } = await storeRecords(result.user.siteId, { users: [result.user] });
    const [user] = documents.users;
    if (!user.isActive) {
        throw new AppError(ErrorCode.ACCOUNT_DISABLED, `User ${user.id} is not active`);
    }
    await provisionAuthUser(user);

    const serverTime = Date.now();
    const sessionExpiresAt = serverTime + sessionDurationHours * MS_PER_HOUR;
    // Claims in a custom token outlive a demotion, so role and siteId are on the Auth user.
    const customToken = await getAuth().createCustomToken(user.id, { sessionExpiresAt });
    return { customToken, serverTime, sessionExpiresAt, profile: pick(user, PROFILE_FIELDS) };
}
