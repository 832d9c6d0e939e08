// A write that is delivered twice or late changes nothing.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { omit } from 'es-toolkit';
import { Timestamp, deleteField } from 'firebase/firestore';
import { OWNER } from './support/callers';
import {
    PHONE_ID,
    TABLET_ID,
    WORK_TIME,
    buildEntry,
    buildReport,
    buildUpdate,
    seedEntry,
    seedReport,
    seedTask,
} from './support/documents';
import {
    ALLOWED,
    DENIED,
    attemptCreate,
    attemptSet,
    attemptUpdate,
    generateDocumentPath,
    seedDocument,
    setUpRulesEnvironment,
} from './support/rulesEnvironment';

const PHONE_SEQUENCE_FIELD = `sequenceNumberByDeviceId.${PHONE_ID}`;
const TABLET_SEQUENCE_FIELD = `sequenceNumberByDeviceId.${TABLET_ID}`;
const DEVICE_TIMESTAMP = Timestamp.fromMillis(WORK_TIME);

setUpRulesEnvironment();

describe.each([
    ['a task', seedTask],
    ['an entry', seedEntry],
    ['a report', seedReport],
])('on %s with sequence numbers 5 (phone) and 9 (tablet)', (_description, seedOwnedDocument) => {
    let path;

    beforeEach(async () => {
        path = await seedOwnedDocument({
            lastDeviceId: TABLET_ID,
            sequenceNumberByDeviceId: { [PHONE_ID]: 5, [TABLET_ID]: 9 },
        });
    });

    test.each([
        [6, PHONE_ID, ALLOWED],
        [9, PHONE_ID, ALLOWED],
        [500, PHONE_ID, ALLOWED],
        [10, TABLET_ID, ALLOWED],
        [1, 'new-device', ALLOWED],
        [5, PHONE_ID, DENIED],
        [4, PHONE_ID, DENIED],
        [6, TABLET_ID, DENIED],
        [5.5, PHONE_ID, DENIED],
        ['6', PHONE_ID, DENIED],
        [-1, 'new-device', DENIED],
        [1, 'invalid id', DENIED],
    ])('update %j from %j is %s', async (sequenceNumber, deviceId, expected) => {
        const update = buildUpdate({}, { deviceId, sequenceNumber });

        expect(await attemptUpdate(OWNER, path, update)).toBe(expected);
    });

    test.each([
        ["increases the tablet's number", { [TABLET_SEQUENCE_FIELD]: 10 }],
        ["decreases the tablet's number", { [TABLET_SEQUENCE_FIELD]: 1 }],
        ["removes the tablet's number", { [TABLET_SEQUENCE_FIELD]: deleteField() }],
        ['sets updatedAt from its own clock', { updatedAt: DEVICE_TIMESTAMP }],
    ])('an update from the phone that %s is denied', async (_change, fields) => {
        const update = buildUpdate(fields, { sequenceNumber: 6 });

        expect(await attemptUpdate(OWNER, path, update)).toBe(DENIED);
    });

    test.each(['updatedAt', 'lastDeviceId', PHONE_SEQUENCE_FIELD])(
        'an update without %s is denied',
        async (field) => {
            const update = omit(buildUpdate({}, { sequenceNumber: 6 }), [field]);

            expect(await attemptUpdate(OWNER, path, update)).toBe(DENIED);
        }
    );
});

describe.each([
    [Collection.TASK_ENTRIES, buildEntry],
    [Collection.PROBLEM_REPORTS, buildReport],
])('a create in %s', (collectionName, buildDocument) => {
    test('is denied the second time', async () => {
        const path = generateDocumentPath(collectionName);
        expect(await attemptSet(OWNER, path, buildDocument())).toBe(ALLOWED);

        expect(await attemptSet(OWNER, path, buildDocument())).toBe(DENIED);
    });

    test.each([PHONE_ID, TABLET_ID])('is denied after an update from %s', async (deviceId) => {
        const path = await seedDocument(collectionName, buildDocument());
        expect(await attemptUpdate(OWNER, path, buildUpdate({}, { deviceId }))).toBe(ALLOWED);

        expect(await attemptSet(OWNER, path, buildDocument())).toBe(DENIED);
    });

    test.each([
        ['no sequence number', { sequenceNumberByDeviceId: {} }],
        ["two devices' numbers", { sequenceNumberByDeviceId: { [PHONE_ID]: 1, [TABLET_ID]: 1 } }],
        ["another device's id in lastDeviceId", { lastDeviceId: TABLET_ID }],
        ["updatedAt from the device's clock", { updatedAt: DEVICE_TIMESTAMP }],
    ])('with %s is denied', async (_description, fields) => {
        expect(await attemptCreate(OWNER, collectionName, buildDocument(fields))).toBe(DENIED);
    });
});
