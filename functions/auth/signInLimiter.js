// A sliding-window limit on failed sign-ins. A bucket is one document of recent attempt times.
import { randomUUID } from 'node:crypto';
import { mapValues, pickBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { CredentialOutcome } from '../cmms/responseSchemas.js';
import { getReference, readDocuments, ServerCollection } from '../database/documents.js';
import { SIGN_IN_WINDOW_MS } from '../serverLimits.js';
import { assertBelowLimits, hashKey, isExpired, selectBuckets } from './signInBuckets.js';

async function loadAttempts(buckets) {
    const bucketIds = buckets.map((bucket) => bucket.id);
    const documentsById = await readDocuments(ServerCollection.SIGN_IN_ATTEMPTS, bucketIds);
    return buckets.map((bucket) => ({
        ...bucket,
        timeByAttemptId: documentsById.get(bucket.id)?.timeByAttemptId ?? {},
    }));
}

/** Sets or deletes one attempt in each bucket, and deletes the bucket's expired attempts. */
function writeAttempt(buckets, attemptId, value) {
    const expiresAt = new Date(Date.now() + SIGN_IN_WINDOW_MS);
    return Promise.all(
        buckets.map(({ id, timeByAttemptId }) => {
            const expiredAttempts = pickBy(timeByAttemptId, isExpired);
            const deletions = mapValues(expiredAttempts, () => FieldValue.delete());
            return getReference(ServerCollection.SIGN_IN_ATTEMPTS, id).set(
                { timeByAttemptId: { ...deletions, [attemptId]: value }, expiresAt },
                { merge: true }
            );
        })
    );
}

/**
 * Returns the result of `checkCredentials`, or throws TOO_MANY_ATTEMPTS without calling it.
 *
 * @param {{username: string, installationId: string, address: string}} source
 * @param {function(): Promise<{outcome: string}>} checkCredentials
 */
export async function limitSignInAttempts(source, checkCredentials) {
    const { username, installationId } = source;
    const installationKey = hashKey({ username, installationId });
    const installation = getReference(ServerCollection.KNOWN_INSTALLATIONS, installationKey);
    const isKnownInstallation = (await installation.get()).exists;
    const buckets = await loadAttempts(selectBuckets(source, isKnownInstallation));
    const attemptId = randomUUID();
    assertBelowLimits(buckets, attemptId);

    // The attempt counts as failed until its result is known, so parallel calls share the limit.
    await writeAttempt(buckets, attemptId, Date.now());
    let result = null;
    try {
        assertBelowLimits(await loadAttempts(buckets), attemptId);
        result = await checkCredentials();
    } finally {
        if (result === null || result.outcome === CredentialOutcome.VALID) {
            await writeAttempt(buckets, attemptId, FieldValue.delete());
        }
    }
    if (result.outcome === CredentialOutcome.VALID && !isKnownInstallation) {
        await installation.set({ createdAt: Date.now() });
    }
    return result;
}
