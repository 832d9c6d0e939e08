import { randomUUID } from 'node:crypto';
import { Role } from '@shiftwrench/functions/shared/constants';
import { addHours, subSeconds } from 'date-fns';

export const SITE_ID = `site-${randomUUID()}`;
export const OTHER_SITE_ID = `site-${randomUUID()}`;

/**
 * @typedef {object} Caller
 * @property {string} id
 * @property {object|null} claims The ID token's claims. Null when signed out.
 * @property {object|null} user The `users/{id}` document. Null when it does not exist.
 */

/** Returns an active technician of SITE_ID, with `claims` and `user` over the defaults. */
export function buildCaller({ claims, user } = {}) {
    const membership = { role: Role.TECHNICIAN, siteId: SITE_ID };
    return {
        id: `user-${randomUUID()}`,
        claims: { ...membership, sessionExpiresAt: addHours(Date.now(), 1).getTime(), ...claims },
        user: { ...membership, isActive: true, isDeleted: false, ...user },
    };
}

export const OWNER = buildCaller();
export const COLLEAGUE = buildCaller();
export const MANAGER = buildCaller({
    claims: { role: Role.MANAGER },
    user: { role: Role.MANAGER },
});
export const OTHER_SITE_USER = buildCaller({
    claims: { siteId: OTHER_SITE_ID },
    user: { siteId: OTHER_SITE_ID },
});
export const DISABLED_USER = buildCaller({ user: { isActive: false } });
export const EXPIRED_USER = buildCaller({
    claims: { sessionExpiresAt: subSeconds(Date.now(), 1).getTime() },
});
export const SIGNED_OUT_USER = { ...buildCaller(), claims: null };
