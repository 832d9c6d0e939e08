// version1Device.json is the storage and the files of a manager's device, as release 1.0.0 wrote
// them. Do not edit it: a change of the stored format needs a migration that opens it.
import { omit } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { WRITABLE_COLLECTIONS } from '../../../src/store/initialState';
import { NUMBER_STEP } from '../../support/checklistSteps';
import { createEmulatorAdapters } from '../../support/createTestDevice';
import { TestDevice } from '../../support/TestDevice';
import { createTestSite } from '../../support/testSite';
import { writeDocument } from '../support/serverDocuments';
import FIXTURE from './version1Device.json';

/** Every id in the fixture starts with it. */
const FIXTURE_SITE_ID = 'site-v1';

/** The ids of the fixture's tasks, by what the user has done with each. */
export function getTaskIds(siteId = FIXTURE_SITE_ID) {
    return {
        timed: `${siteId}-task-0`,
        uploaded: `${siteId}-task-1`,
        handedOver: `${siteId}-task-2`,
        lost: `${siteId}-task-3`,
        claimed: `${siteId}-task-4`,
        assigned: `${siteId}-task-5`,
        refused: `${siteId}-task-6`,
        converted: `${siteId}-task-7`,
    };
}

/** Starts the app offline on a copy of the fixture whose ids start with `siteId`. */
export async function startVersion1Device(siteId = FIXTURE_SITE_ID) {
    const { time, databasesByName, base64ByPath } = JSON.parse(
        JSON.stringify(FIXTURE).replaceAll(FIXTURE_SITE_ID, siteId)
    );
    const device = new TestDevice(createEmulatorAdapters({ isConnected: false }));
    device.clock.setTime(time);
    for (const [name, textsByKey] of Object.entries(databasesByName)) {
        await device.storage.openDatabase(name).setMany(textsByKey);
    }
    for (const [path, base64] of Object.entries(base64ByPath)) {
        await device.files.writeBase64(path, base64);
    }
    await device.startApp();
    return device;
}

/** Gives Firestore the changes that the device had already sent or pulled. */
async function writeSnapshots({ store }, siteId) {
    for (const collection of WRITABLE_COLLECTIONS) {
        for (const id of store.getStoredIds(collection)) {
            await writeDocument(collection, id, {
                ...omit(store.getSnapshot(collection, id), ['id', 'updatedAtMicros']),
                siteId,
                updatedAt: FieldValue.serverTimestamp(),
            });
        }
    }
}

/** Resolves to `{ site, device }` after the device's first sync with the fixture's site. */
export async function connectVersion1Device() {
    const ownTask = { assignee: 'manager' };
    const queuedTask = { assignee: null };
    const timedTask = { ...ownTask, checklist: [NUMBER_STEP] };
    const site = await createTestSite({
        tasks: [timedTask, ownTask, ownTask, ownTask, queuedTask, queuedTask],
    });
    const device = await startVersion1Device(site.siteId);
    await writeSnapshots(device, site.siteId);
    // A phone restores its token from the keychain.
    const { username, password } = site.users.manager;
    const { installationId } = device.sessionService;
    await device.backend.signIn({ username, password, installationId });
    await device.goOnline();
    return { site, device };
}
