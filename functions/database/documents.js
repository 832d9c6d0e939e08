// Firestore access. A document is read as its fields plus `id`, or as null when it is missing.
import { uniq } from 'es-toolkit';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

/** Collections that no client can read or write. */
export const ServerCollection = Object.freeze({
    ASSIGNMENT_EVENTS: 'assignmentEvents',
    CREATION_REFUSALS: 'creationRefusals',
    KNOWN_INSTALLATIONS: 'knownInstallations',
    SIGN_IN_ATTEMPTS: 'signInAttempts',
    SUBMISSION_LOCKS: 'submissionLocks',
    TASK_CREATIONS: 'taskCreations',
});

export function getReference(collectionPath, id) {
    return getFirestore().collection(collectionPath).doc(id);
}

export function runTransaction(updateFunction) {
    return getFirestore().runTransaction(updateFunction);
}

/** Adds the timestamp by which devices pull a change. */
export function addUpdatedAt(fields) {
    return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

function convertSnapshot(snapshot) {
    return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** `reader` is a transaction, or the database for a read outside one. */
export async function readDocument(collectionPath, id, reader = getFirestore()) {
    const [snapshot] = await reader.getAll(getReference(collectionPath, id));
    return convertSnapshot(snapshot);
}

/** Returns a Map of the documents that exist, by id, in the order of `ids`. */
export async function readDocuments(collectionPath, ids, reader = getFirestore()) {
    if (ids.length === 0) {
        return new Map();
    }
    const references = uniq(ids).map((id) => getReference(collectionPath, id));
    const snapshots = await reader.getAll(...references);
    return new Map(
        snapshots
            .filter((snapshot) => snapshot.exists)
            .map((snapshot) => [snapshot.id, convertSnapshot(snapshot)])
    );
}

/**
 * Returns the documents whose fields equal `valueByField`. An array matches any of its values.
 * Equality filters need no composite index.
 */
export async function findDocuments(collectionPath, valueByField, { limit } = {}) {
    let query = getFirestore().collection(collectionPath);
    for (const [field, value] of Object.entries(valueByField)) {
        query = query.where(field, Array.isArray(value) ? 'in' : '==', value);
    }
    const snapshot = await (limit ? query.limit(limit) : query).get();
    return snapshot.docs.map(convertSnapshot);
}
