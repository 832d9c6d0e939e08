import { Collection } from '@shiftwrench/functions/shared/constants';
import { zipObject } from 'es-toolkit';
import { EMULATOR_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../../dev/devConfig';
import { buildChangesQuery } from '../../../src/domain/queries';

const DOCUMENTS_PATH = `projects/${FIREBASE_OPTIONS.projectId}/databases/(default)/documents`;
const COMMIT_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/v1/${DOCUMENTS_PATH}:commit`;

const CHECKED_COLLECTIONS = [
    Collection.TASKS,
    Collection.TASK_ENTRIES,
    Collection.PROBLEM_REPORTS,
    Collection.PARTS,
    Collection.ASSET_HISTORY,
    Collection.METER_READINGS,
];

/** Reads Firestore with the session of `device`, bypassing its store and its faults. */
export async function readServerRecords(device) {
    const { id, siteId } = device.getState().profile;
    const recordLists = await Promise.all(
        CHECKED_COLLECTIONS.map((collection) =>
            device.backend.queryDocuments(id, buildChangesQuery({ siteId, collection }))
        )
    );
    return zipObject(CHECKED_COLLECTIONS, recordLists);
}

/** The emulator scans a whole collection for each query, so finished sites would slow a long run. */
export async function deleteServerRecords(recordsByCollection) {
    const writes = Object.entries(recordsByCollection).flatMap(([collection, records]) =>
        records.map(({ id }) => ({ delete: `${DOCUMENTS_PATH}/${collection}/${id}` }))
    );
    const response = await fetch(COMMIT_URL, {
        method: 'POST',
        // The emulator's administrator token, which the Admin SDK also sends.
        headers: { Authorization: 'Bearer owner' },
        body: JSON.stringify({ writes }),
    });
    const responseText = await response.text();
    if (!response.ok) {
        throw new Error(`POST ${COMMIT_URL} returned HTTP ${response.status}: ${responseText}`);
    }
}

/** `entries` has each entry once for every time that the CMMS counted it. */
export async function readCmmsRecords({ cmms }) {
    const [submissions, attachments, tasks, parts, requests] = await Promise.all([
        cmms.getSubmissions(),
        cmms.getAttachments(),
        cmms.getRecords(Collection.TASKS),
        cmms.getRecords(Collection.PARTS),
        cmms.getRequests(),
    ]);
    const entries = submissions.flatMap(({ taskId, userId, ...submission }) =>
        submission.entries.map((entry) => ({
            ...entry,
            taskId,
            authorId: userId,
            isDeleted: false,
        }))
    );
    const faultedRequests = requests.filter((request) => request.faultType !== null);
    return { submissions, entries, attachments, tasks, parts, faultedRequests };
}
