import { getAuth } from 'firebase-admin/auth';
import { readDocument } from '../database/documents.js';
import { Collection, Role } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';

const INVALID_TOKEN_CODES = ['auth/argument-error', 'auth/id-token-expired', 'auth/user-not-found'];

/** Returns the claims of an HTTP request's Bearer ID token, or null if it has no valid one. */
export async function readBearerClaims(request) {
    const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    try {
        return idToken ? await getAuth().verifyIdToken(idToken) : null;
    } catch (error) {
        if (INVALID_TOKEN_CODES.includes(error.code)) {
            return null;
        }
        throw error;
    }
}

/** Returns the caller's user document, which is current while `claims` can be an hour old. */
export async function authorizeCaller(claims) {
    if ((claims?.sessionExpiresAt ?? 0) <= Date.now()) {
        throw new AppError(ErrorCode.SESSION_EXPIRED, 'The request has no unexpired session');
    }
    const user = await readDocument(Collection.USERS, claims.uid);
    if (!user?.isActive) {
        throw new AppError(ErrorCode.ACCOUNT_DISABLED, `User ${claims.uid} is not active`);
    }
    if (user.siteId !== claims.siteId) {
        throw new AppError(
            ErrorCode.SESSION_EXPIRED,
            `User ${user.id} is no longer on the session's site ${claims.siteId}`
        );
    }
    return user;
}

export function assertManager(caller) {
    if (caller.role !== Role.MANAGER) {
        throw new AppError(
            ErrorCode.MANAGER_ROLE_REQUIRED,
            `User ${caller.id} has role "${caller.role}", not "${Role.MANAGER}"`
        );
    }
}
