// A bucket counts the recent failed sign-ins of one source against a limit.
import { createHash } from 'node:crypto';
import {
    MAX_FAILURES_PER_ADDRESS,
    MAX_FAILURES_PER_KNOWN_INSTALLATION,
    MAX_FAILURES_PER_USERNAME,
    MAX_FAILURES_PER_USERNAME_AND_ADDRESS,
    SIGN_IN_WINDOW_MS,
} from '../serverLimits.js';
import { AppError, ErrorCode } from '../shared/errors.js';

/** Keys are hashed, since people sometimes type their password as the username. */
export function hashKey(key) {
    return createHash('sha256').update(JSON.stringify(key)).digest('hex');
}

/** A known installation shares no bucket, so no other source can exhaust its limit. */
export function selectBuckets({ username, installationId, address }, isKnownInstallation) {
    if (isKnownInstallation) {
        const id = hashKey({ username, installationId });
        return [{ id, limit: MAX_FAILURES_PER_KNOWN_INSTALLATION }];
    }
    return [
        { id: hashKey({ username, address }), limit: MAX_FAILURES_PER_USERNAME_AND_ADDRESS },
        { id: hashKey({ username }), limit: MAX_FAILURES_PER_USERNAME },
        { id: hashKey({ address }), limit: MAX_FAILURES_PER_ADDRESS },
    ];
}

export function isExpired(attemptTime) {
    return attemptTime <= Date.now() - SIGN_IN_WINDOW_MS;
}

/** Throws TOO_MANY_ATTEMPTS if a bucket is full without the attempt `attemptId`. */
export function assertBelowLimits(buckets, attemptId) {
    for (const { limit, timeByAttemptId } of buckets) {
        const otherAttempts = Object.entries(timeByAttemptId).filter(
            ([id, time]) => id !== attemptId && !isExpired(time)
        );
        if (otherAttempts.length >= limit) {
            throw new AppError(
                ErrorCode.TOO_MANY_ATTEMPTS,
                `Sign-in failed ${limit} times within ${SIGN_IN_WINDOW_MS} ms`,
                { details: { retryAfterMs: SIGN_IN_WINDOW_MS } }
            );
        }
    }
}
