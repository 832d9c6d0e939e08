// Sends requests to the Firestore emulator as a Caller, with firestore.rules loaded.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { memoize } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import {
    collection,
    connectFirestoreEmulator,
    deleteDoc,
    doc,
    getDocFromServer,
    getDocsFromServer,
    getFirestore,
    query,
    setDoc,
    setLogLevel,
    updateDoc,
} from 'firebase/firestore';

export const RULES_SOURCE = readFileSync(resolve(__dirname, '../../../firestore.rules'), 'utf8');

export const ALLOWED = 'allowed';
export const DENIED = 'denied';

let testEnvironment;
let serverFirestore;

/**
 * The emulator's `owner` token bypasses the rules. withSecurityRulesDisabled sends the same token,
 * but opens a new connection for each call.
 */
function connectServer({ projectId, emulators }) {
    const firestore = getFirestore(initializeApp({ projectId }, 'server'));
    const { host, port } = emulators.firestore;
    connectFirestoreEmulator(firestore, host, port, { mockUserToken: 'owner' });
    return firestore;
}

/** Registers the hooks that a test file needs before it sends a request. */
export function setUpRulesEnvironment() {
    beforeAll(async () => {
        // The SDK logs every denied write.
        setLogLevel('silent');
        testEnvironment = await initializeTestEnvironment({
            // A separate project triggers no function, and no other worker reloads its rules.
            projectId: `demo-shiftwrench-rules-${process.env.JEST_WORKER_ID}`,
            firestore: { rules: RULES_SOURCE },
        });
        serverFirestore = connectServer(testEnvironment);
    });

    afterAll(() => Promise.all([testEnvironment.cleanup(), deleteApp(serverFirestore.app)]));
}

export function generateDocumentPath(collectionPath) {
    return `${collectionPath}/${randomUUID()}`;
}

/** Merges `fields` into a document with the rules bypassed, as a Cloud Function does. */
export function writeAsServer(path, fields) {
    return setDoc(doc(serverFirestore, path), fields, { merge: true });
}

/** Stores `data` under a new id and returns the document's path. */
export async function seedDocument(collectionPath, data) {
    const path = generateDocumentPath(collectionPath);
    await writeAsServer(path, data);
    return path;
}

/** Returns the caller's Firestore client. The first call stores the caller's user document. */
const connectCaller = memoize(async ({ id, claims, user }) => {
    if (user) {
        await writeAsServer(`${Collection.USERS}/${id}`, user);
    }
    const context = claims
        ? testEnvironment.authenticatedContext(id, claims)
        : testEnvironment.unauthenticatedContext();
    return context.firestore();
});

/** Resolves to ALLOWED or DENIED, as do the functions below. Any other failure rejects. */
export async function attemptRequest(caller, sendRequest) {
    const firestore = await connectCaller(caller);
    try {
        await sendRequest(firestore);
        return ALLOWED;
    } catch (error) {
        if (error.code === 'permission-denied') {
            return DENIED;
        }
        throw error;
    }
}

export function attemptGet(caller, path) {
    return attemptRequest(caller, (firestore) => getDocFromServer(doc(firestore, path)));
}

export function attemptQuery(caller, collectionPath, ...constraints) {
    return attemptRequest(caller, (firestore) =>
        getDocsFromServer(query(collection(firestore, collectionPath), ...constraints))
    );
}

export function attemptSet(caller, path, data) {
    return attemptRequest(caller, (firestore) => setDoc(doc(firestore, path), data));
}

export function attemptCreate(caller, collectionPath, data) {
    return attemptSet(caller, generateDocumentPath(collectionPath), data);
}

export function attemptUpdate(caller, path, fields) {
    return attemptRequest(caller, (firestore) => updateDoc(doc(firestore, path), fields));
}

export function attemptDelete(caller, path) {
    return attemptRequest(caller, (firestore) => deleteDoc(doc(firestore, path)));
}
