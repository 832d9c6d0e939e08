import { basename } from 'node:path';
import {
    Collection,
    EntryType,
    MEDIA_FORMAT_BY_ENTRY_TYPE,
    TaskStatus,
} from '@shiftwrench/functions/shared/constants';
import { omit } from 'es-toolkit';
import { deleteField } from 'firebase/firestore';
import { COLLEAGUE, OTHER_SITE_ID, OWNER } from './support/callers';
import { WORK_TIME, buildEntry, buildUpdate, seedEntry, seedTask } from './support/documents';
import {
    ALLOWED,
    DENIED,
    attemptCreate,
    attemptSet,
    attemptUpdate,
    setUpRulesEnvironment,
} from './support/rulesEnvironment';

const {
    TIME_ENTRY,
    PART_USAGE,
    PHOTO,
    COMMENT,
    SIGNATURE,
    CHECKLIST_ANSWER,
    METER_READING,
    REPORT_PHOTO,
} = EntryType;

function attemptCreateEntry(entry) {
    return attemptCreate(OWNER, Collection.TASK_ENTRIES, entry);
}

setUpRulesEnvironment();

describe('a new entry', () => {
    test.each([
        ["is a colleague's", { assigneeId: COLLEAGUE.id }],
        ['is queued', { assigneeId: null }],
        ['is uploaded', { status: TaskStatus.UPLOADED }],
        ['is deleted', { isDeleted: true }],
        ['has a closed work order', { isWorkOrderClosed: true }],
    ])('is allowed on a task that %s', async (_description, taskFields) => {
        const taskId = basename(await seedTask(taskFields));

        expect(await attemptCreateEntry(buildEntry({ taskId }))).toBe(ALLOWED);
    });

    test('is allowed on a task that does not exist', async () => {
        expect(await attemptCreateEntry(buildEntry({ taskId: 'missing-task' }))).toBe(ALLOWED);
    });

    test.each([
        ['siteId', 'another-site'],
        ['authorId', 'another-user'],
        ['type', 'invoice'],
        ['taskId', null],
        ['taskId', 'tasks/task-1'],
        ['createdAt', '2027-03-10'],
        ['isDeleted', true],
        ['submissionId', 'submission-1'],
        ['isSubmitted', true],
    ])('whose %s is %j is denied', async (field, value) => {
        expect(await attemptCreateEntry(buildEntry({ [field]: value }))).toBe(DENIED);
    });

    test.each(Object.keys(buildEntry()))('without %s is denied', async (field) => {
        expect(await attemptCreateEntry(omit(buildEntry(), [field]))).toBe(DENIED);
    });

    test('with a field of another type is denied', async () => {
        expect(await attemptCreateEntry(buildEntry({ type: PHOTO, reportId: 'report-1' }))).toBe(
            DENIED
        );
    });

    test('of type reportPhoto with a taskId is denied', async () => {
        expect(await attemptCreateEntry(buildEntry({ type: REPORT_PHOTO, taskId: 'task-1' }))).toBe(
            DENIED
        );
    });

    test('with an id that is not a safe file name is denied', async () => {
        const path = `${Collection.TASK_ENTRIES}/..\\photo`;

        expect(await attemptSet(OWNER, path, buildEntry())).toBe(DENIED);
    });
});

describe("the author's update", () => {
    describe.each([
        { type: TIME_ENTRY, field: 'minutes', validValue: 45, invalidValue: 0 },
        { type: PART_USAGE, field: 'quantity', validValue: 2.5, invalidValue: -1 },
        { type: PHOTO, field: 'caption', validValue: 'New seal', invalidValue: null },
        { type: COMMENT, field: 'text', validValue: 'Checked for leaks', invalidValue: '' },
        { type: SIGNATURE, field: 'signerName', validValue: 'Dana R.', invalidValue: '' },
        { type: CHECKLIST_ANSWER, field: 'value', validValue: 'Worn', invalidValue: null },
        { type: METER_READING, field: 'value', validValue: 1251, invalidValue: '1251' },
        { type: REPORT_PHOTO, field: 'caption', validValue: 'Oil', invalidValue: null },
    ])('of a $type', ({ type, field, validValue, invalidValue }) => {
        test.each([
            [`with a valid ${field}`, ALLOWED, { [field]: validValue }],
            [`with an invalid ${field}`, DENIED, { [field]: invalidValue }],
            [`that removes ${field}`, DENIED, { [field]: deleteField() }],
            ['that adds an unknown field', DENIED, { unknownField: 1 }],
            ['that sets the tombstone', ALLOWED, { isDeleted: true }],
        ])('%s is %s', async (_description, expected, fields) => {
            const path = await seedEntry({ type });

            expect(await attemptUpdate(OWNER, path, buildUpdate(fields))).toBe(expected);
        });
    });

    test.each(
        Object.values(EntryType).map((type) => [
            type,
            [SIGNATURE, REPORT_PHOTO].includes(type) ? DENIED : ALLOWED,
        ])
    )('that moves a %s to another task is %s', async (type, expected) => {
        const path = await seedEntry({ type });

        expect(await attemptUpdate(OWNER, path, buildUpdate({ taskId: 'task-2' }))).toBe(expected);
    });

    // A media transfer can finish after its entry was deleted.
    test.each(Object.keys(MEDIA_FORMAT_BY_ENTRY_TYPE))(
        'that sets remoteKey on a deleted %s is allowed',
        async (type) => {
            const path = await seedEntry({ type, isDeleted: true });
            const update = buildUpdate({ remoteKey: 'site-1/entry-1.jpg' });

            expect(await attemptUpdate(OWNER, path, update)).toBe(ALLOWED);
        }
    );

    test('that restores a deleted entry is denied', async () => {
        const path = await seedEntry({ isDeleted: true });

        expect(await attemptUpdate(OWNER, path, buildUpdate({ isDeleted: false }))).toBe(DENIED);
    });

    test.each([
        ['siteId', OTHER_SITE_ID],
        ['authorId', COLLEAGUE.id],
        ['createdAt', WORK_TIME + 1],
        ['submissionId', 'submission-1'],
        ['isSubmitted', true],
    ])('that changes %s is denied', async (field, value) => {
        expect(await attemptUpdate(OWNER, await seedEntry(), buildUpdate({ [field]: value }))).toBe(
            DENIED
        );
    });

    test.each([
        ['taskId', null],
        ['isDeleted', 'true'],
    ])('that sets %s to %j is denied', async (field, value) => {
        expect(await attemptUpdate(OWNER, await seedEntry(), buildUpdate({ [field]: value }))).toBe(
            DENIED
        );
    });

    test('that changes the type is denied, even with valid fields for the new type', async () => {
        const path = await seedEntry({ type: PHOTO });
        const update = buildUpdate({ type: REPORT_PHOTO, taskId: null, reportId: 'report-1' });

        expect(await attemptUpdate(OWNER, path, update)).toBe(DENIED);
    });
});

test('a colleague cannot take over an entry by writing their own authorId', async () => {
    const update = buildUpdate({ authorId: COLLEAGUE.id });

    expect(await attemptUpdate(COLLEAGUE, await seedEntry(), update)).toBe(DENIED);
});

describe.each([
    ['locked by an unfinished submission', { submissionId: 'submission-1' }],
    ['submitted', { submissionId: 'submission-1', isSubmitted: true }],
])('an entry that is %s', (_state, storedFields) => {
    test.each([
        ['edited', { text: 'Checked for leaks' }],
        ['deleted', { isDeleted: true }],
        ['moved', { taskId: 'task-2' }],
        ['unlocked', { submissionId: null, isSubmitted: false }],
    ])('cannot be %s', async (_operation, fields) => {
        const path = await seedEntry(storedFields);

        expect(await attemptUpdate(OWNER, path, buildUpdate(fields))).toBe(DENIED);
    });
});
