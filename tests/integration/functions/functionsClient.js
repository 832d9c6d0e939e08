// Calls the emulated functions over HTTP, and arranges and inspects Firestore as an administrator.
import { randomUUID } from 'node:crypto';
import { Collection, EntryType, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { delay } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
    EMULATOR_PORTS,
    FIREBASE_OPTIONS,
    FUNCTIONS_URL,
    IMPORT_API_KEY,
    LOOPBACK_HOST,
} from '../../../dev/devConfig';

const AUTH_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;
const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 30_000;

export const WORK_DATE = '2027-03-10';
const CREATED_AT = Date.parse('2027-03-10T08:00:00Z');

const adminApp = initializeApp({ projectId: FIREBASE_OPTIONS.projectId }, randomUUID());
const database = getFirestore(adminApp);

afterAll(async () => {
    await database.terminate();
    await deleteApp(adminApp);
});

async function postJson(url, value, headers) {
    const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(value),
    });
    return { status: response.status, body: await response.json() };
}

/** Resolves with the callable's result, or rejects with its `{ code, details }`. */
export async function callFunction(name, data, headers) {
    const { body } = await postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers);
    if (body.error) {
        throw Object.assign(new Error(body.error.message), body.error.details);
    }
    return body.result;
}

export function postImport(body, apiKey = IMPORT_API_KEY) {
    return postJson(`${FUNCTIONS_URL}/importRecords`, body, { 'X-Api-Key': apiKey });
}

export function exchangeCredentials({ username, password, installationId = randomUUID() }) {
    return callFunction('exchangeCredentials', { username, password, installationId });
}

async function createSession(token) {
    const url = `${AUTH_URL}/accounts:signInWithCustomToken?key=${FIREBASE_OPTIONS.apiKey}`;
    const { body } = await postJson(url, { token, returnSecureToken: true });
    const headers = { Authorization: `Bearer ${body.idToken}` };
    return {
        headers,
        claims: await getAuth(adminApp).verifyIdToken(body.idToken),
        callFunction: (name, data) => callFunction(name, data, headers),
    };
}

/** Returns `{ headers, claims, callFunction }`. */
export async function signInUser(user) {
    return createSession((await exchangeCredentials(user)).customToken);
}

export async function createExpiredSession(user) {
    await exchangeCredentials(user);
    const claims = { sessionExpiresAt: Date.now() - 1 };
    return createSession(await getAuth(adminApp).createCustomToken(user.id, claims));
}

export async function readClaims(userId) {
    return (await getAuth(adminApp).getUser(userId)).customClaims;
}

export async function readDocument(collection, id) {
    return (await database.collection(collection).doc(id).get()).data();
}

export function writeDocument(collection, id, fields) {
    return database.collection(collection).doc(id).set(fields, { merge: true });
}

export async function listDocuments(collectionPath, siteId) {
    const { docs } = await database.collection(collectionPath).where('siteId', '==', siteId).get();
    return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

export function readTask(task) {
    return readDocument(Collection.TASKS, task.id);
}

export function completeTask(task) {
    return writeDocument(Collection.TASKS, task.id, { status: TaskStatus.COMPLETED });
}

const DEFAULT_FIELDS_BY_ENTRY_TYPE = {
    [EntryType.TIME_ENTRY]: {
        start: null,
        end: null,
        minutes: 30,
        source: 'manual',
        workDate: WORK_DATE,
    },
    [EntryType.PART_USAGE]: { partNumber: '6205-2RS', unit: 'ea', quantity: 2, scanned: true },
    [EntryType.PHOTO]: { remoteKey: null, caption: '', takenAt: CREATED_AT },
    [EntryType.REPORT_PHOTO]: { taskId: null, remoteKey: null, caption: '', takenAt: CREATED_AT },
    [EntryType.SIGNATURE]: { signerName: 'Kim Lee', remoteKey: null, signedAt: CREATED_AT },
    [EntryType.METER_READING]: { value: 1200, unit: 'h', readAt: CREATED_AT },
};

/** Stores an entry by Sam on the site's first task, and returns its id. */
export async function addEntry(site, type = EntryType.TIME_ENTRY, overrides = {}) {
    const entryId = randomUUID();
    await writeDocument(Collection.TASK_ENTRIES, entryId, {
        siteId: site.siteId,
        type,
        taskId: site.tasks[0].id,
        authorId: site.users.sam.id,
        createdAt: CREATED_AT,
        isDeleted: false,
        submissionId: null,
        isSubmitted: false,
        ...DEFAULT_FIELDS_BY_ENTRY_TYPE[type],
        ...overrides,
    });
    return entryId;
}

export function buildHandover(task, overrides) {
    return {
        submissionId: randomUUID(),
        taskId: task.id,
        assignmentVersion: 1,
        date: WORK_DATE,
        holdReason: 'end_of_shift',
        holdNote: 'Guard is off',
        ...overrides,
    };
}

/** Returns the user's notifications once the trigger has consumed all of the site's events. */
export async function waitForNotifications({ siteId }, user) {
    const deadline = Date.now() + POLL_TIMEOUT_MS;
    while ((await listDocuments('assignmentEvents', siteId)).length > 0) {
        if (Date.now() > deadline) {
            throw new Error(`Site ${siteId} still has events after ${POLL_TIMEOUT_MS} ms`);
        }
        await delay(POLL_INTERVAL_MS);
    }
    return listDocuments(`${Collection.USERS}/${user.id}/${Collection.NOTIFICATIONS}`, siteId);
}
