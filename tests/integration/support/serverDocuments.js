// Arranges and inspects Firestore as an administrator.
import { randomUUID } from 'node:crypto';
import {
    Collection,
    EntryType,
    TaskStatus,
    TimeSource,
} from '@shiftwrench/functions/shared/constants';
import { delay } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import { ServerCollection } from '../../../functions/database/documents';
import { adminApp } from './adminApp';

const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 30_000;

export const WORK_DATE = '2027-03-10';
const CREATED_AT = Date.parse('2027-03-10T08:00:00Z');

const DEFAULT_FIELDS_BY_ENTRY_TYPE = {
    [EntryType.TIME_ENTRY]: {
        start: null,
        end: null,
        minutes: 30,
        source: TimeSource.MANUAL,
        workDate: WORK_DATE,
    },
    [EntryType.PART_USAGE]: { partNumber: '6205-2RS', unit: 'ea', quantity: 2, scanned: true },
    [EntryType.PHOTO]: { remoteKey: null, caption: '', takenAt: CREATED_AT },
    [EntryType.REPORT_PHOTO]: { taskId: null, remoteKey: null, caption: '', takenAt: CREATED_AT },
    [EntryType.SIGNATURE]: { signerName: 'Kim Lee', remoteKey: null, signedAt: CREATED_AT },
    [EntryType.METER_READING]: { value: 1200, unit: 'h', readAt: CREATED_AT },
};

const database = getFirestore(adminApp);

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

/** Returns the user's notifications once the trigger has consumed all of the site's events. */
export async function waitForNotifications({ siteId }, user) {
    const deadline = Date.now() + POLL_TIMEOUT_MS;
    while ((await listDocuments(ServerCollection.ASSIGNMENT_EVENTS, siteId)).length > 0) {
        if (Date.now() > deadline) {
            throw new Error(`Site ${siteId} still has events after ${POLL_TIMEOUT_MS} ms`);
        }
        await delay(POLL_INTERVAL_MS);
    }
    return listDocuments(`${Collection.USERS}/${user.id}/${Collection.NOTIFICATIONS}`, siteId);
}
