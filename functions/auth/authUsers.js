import { chunk, isEqual, pick } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';

const MAX_USERS_PER_LOOKUP = 100;

function buildClaims(user) {
    return pick(user, ['role', 'siteId']);
}

/** Creates the Auth user on the first sign-in, and sets its claims from the user document. */
export async function provisionAuthUser(user) {
    try {
        await getAuth().createUser({ uid: user.id });
    } catch (error) {
        if (error.code !== 'auth/uid-already-exists') {
            throw error;
        }
    }
    await getAuth().setCustomUserClaims(user.id, buildClaims(user));
}

/** Corrects the outdated claims of those `users` who have signed in before. */
export async function updateClaims(users) {
    const claimsByUserId = new Map(users.map((user) => [user.id, buildClaims(user)]));
    for (const userIds of chunk([...claimsByUserId.keys()], MAX_USERS_PER_LOOKUP)) {
        const { users: authUsers } = await getAuth().getUsers(userIds.map((uid) => ({ uid })));
        await Promise.all(
            authUsers
                .filter(({ uid, customClaims }) => !isEqual(customClaims, claimsByUserId.get(uid)))
                .map(({ uid }) => getAuth().setCustomUserClaims(uid, claimsByUserId.get(uid)))
        );
    }
}
