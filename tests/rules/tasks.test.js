import { HoldReason, Priority, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { timestampSchema } from '@shiftwrench/functions/shared/fieldSchemas';
import { MAX_NOTE_LENGTH } from '@shiftwrench/functions/shared/limits';
import { holdSchema } from '@shiftwrench/functions/shared/requestSchemas';
import { canChangeStatus } from '@shiftwrench/functions/shared/statusTransitions';
import { buildAssignmentFields } from '@shiftwrench/functions/shared/taskDocument';
import { deleteField } from 'firebase/firestore';
import { z } from 'zod';
import {
    COLLEAGUE,
    DISABLED_USER,
    EXPIRED_USER,
    MANAGER,
    OTHER_SITE_ID,
    OTHER_SITE_USER,
    OWNER,
    SIGNED_OUT_USER,
} from './support/callers';
import {
    TABLET_ID,
    WORK_DATE,
    WORK_TIME,
    buildClaim,
    buildTask,
    buildUpdate,
    seedTask,
} from './support/documents';
import {
    BOOLEAN_SAMPLES,
    TIMESTAMP_SAMPLES,
    buildEnumSamples,
    buildFieldCases,
    buildSamples,
    buildTextSamples,
} from './support/fieldSamples';
import { ALLOWED, DENIED, attemptUpdate, setUpRulesEnvironment } from './support/rulesEnvironment';

const STATUSES = Object.values(TaskStatus);

const assigneeFieldsSchema = holdSchema.extend({
    completedAt: timestampSchema.nullable(),
    pinned: z.boolean(),
    pinOrder: z.int().nonnegative(),
});

/** A changed value for each field that only the server writes. */
const SERVER_FIELD_CHANGES = {
    siteId: OTHER_SITE_ID,
    workOrderId: 'work-order-2',
    assetId: 'asset-2',
    description: 'Paint the pump',
    priority: Priority.LOW,
    dueDate: '2027-12-31',
    estimatedMinutes: 5,
    checklist: [{ id: 'step-1' }],
    createdBy: OWNER.id,
    problemReportId: 'report-1',
    releasedBy: OWNER.id,
    uploadedAt: WORK_TIME,
    submissionId: 'submission-1',
    isWorkOrderClosed: true,
    isDeleted: true,
    importVersion: 99,
    importedAssigneeId: OWNER.id,
    importedAssignmentVersion: 99,
    hasPendingAssignment: true,
    lastSubmissionId: 'submission-1',
    unknownField: 1,
};

const LOCK_CASES = [
    { field: 'submissionId', lockedValue: 'submission-1', unlockedValue: null },
    { field: 'isWorkOrderClosed', lockedValue: true, unlockedValue: false },
    { field: 'isDeleted', lockedValue: true, unlockedValue: false },
];

function seedQueuedTask(fields) {
    return seedTask({ assigneeId: null, ...fields });
}

setUpRulesEnvironment();

test('the tables list every field of a task', () => {
    const listedFields = Object.keys({
        ...SERVER_FIELD_CHANGES,
        ...assigneeFieldsSchema.shape,
        ...buildAssignmentFields(OWNER.id, 1),
    });

    expect([...listedFields, 'updatedAt', 'sequenceNumberByDeviceId', 'lastDeviceId']).toEqual(
        expect.arrayContaining(Object.keys(buildTask()))
    );
});

describe('a claim', () => {
    test.each([
        ['a technician', ALLOWED, OWNER],
        ['a manager', ALLOWED, MANAGER],
        ['a user of another site', DENIED, OTHER_SITE_USER],
        ['a disabled user', DENIED, DISABLED_USER],
        ['a user with an expired session', DENIED, EXPIRED_USER],
        ['a signed-out user', DENIED, SIGNED_OUT_USER],
    ])('by %s is %s', async (_description, expected, caller) => {
        const claim = buildClaim({ assigneeId: caller.id });

        expect(await attemptUpdate(caller, await seedQueuedTask(), claim)).toBe(expected);
    });

    test('of a task that a colleague handed over is allowed', async () => {
        const path = await seedQueuedTask({
            assignmentVersion: 3,
            holdReason: HoldReason.END_OF_SHIFT,
            holdNote: 'Guard is off',
            releasedBy: COLLEAGUE.id,
            lastDeviceId: TABLET_ID,
            sequenceNumberByDeviceId: { [TABLET_ID]: 40 },
        });

        expect(await attemptUpdate(OWNER, path, buildClaim({ assignmentVersion: 4 }))).toBe(
            ALLOWED
        );
    });

    test("of a colleague's task is denied", async () => {
        const path = await seedTask({ assigneeId: COLLEAGUE.id });

        expect(await attemptUpdate(OWNER, path, buildClaim())).toBe(DENIED);
    });

    test('by a manager on behalf of a technician is denied', async () => {
        const claim = buildClaim({ assigneeId: OWNER.id });

        expect(await attemptUpdate(MANAGER, await seedQueuedTask(), claim)).toBe(DENIED);
    });

    test('with a stale assignmentVersion is denied', async () => {
        const path = await seedQueuedTask({ assignmentVersion: 3 });

        expect(await attemptUpdate(OWNER, path, buildClaim({ assignmentVersion: 2 }))).toBe(DENIED);
    });

    test('that is delivered twice is denied the second time', async () => {
        const path = await seedQueuedTask();
        expect(await attemptUpdate(OWNER, path, buildClaim())).toBe(ALLOWED);

        expect(await attemptUpdate(OWNER, path, buildClaim())).toBe(DENIED);
    });

    test.each(
        STATUSES.map((status) => [
            status,
            canChangeStatus(TaskStatus.QUEUED, status) ? ALLOWED : DENIED,
        ])
    )('with the status %s is %s', async (status, expected) => {
        expect(await attemptUpdate(OWNER, await seedQueuedTask(), buildClaim({ status }))).toBe(
            expected
        );
    });

    test.each([
        ['assigneeId', null],
        ['assignmentVersion', 1],
        ['assignmentVersion', 3],
        ['claimedDate', 'today'],
        ['pinned', true],
        ['pinOrder', 1],
        ['completedAt', WORK_TIME],
        ['holdReason', HoldReason.NEED_HELP],
        ['holdNote', 'Guard is off'],
    ])('that sets %s to %j is denied', async (field, value) => {
        const claim = buildClaim({ [field]: value });

        expect(await attemptUpdate(OWNER, await seedQueuedTask(), claim)).toBe(DENIED);
    });

    test.each(Object.entries(SERVER_FIELD_CHANGES))(
        'that changes %s is denied',
        async (field, value) => {
            const claim = buildClaim({ [field]: value });

            expect(await attemptUpdate(OWNER, await seedQueuedTask(), claim)).toBe(DENIED);
        }
    );

    test.each(LOCK_CASES)(
        'of a task locked by $field is denied',
        async ({ field, lockedValue }) => {
            const path = await seedQueuedTask({ [field]: lockedValue });

            expect(await attemptUpdate(OWNER, path, buildClaim())).toBe(DENIED);
        }
    );

    test('is the only write that a queued task accepts', async () => {
        const update = buildUpdate({ pinned: true });

        expect(await attemptUpdate(OWNER, await seedQueuedTask(), update)).toBe(DENIED);
    });
});

describe("the assignee's update", () => {
    const transitionCases = STATUSES.filter((status) => status !== TaskStatus.QUEUED).flatMap(
        (status) =>
            STATUSES.map((nextStatus) => {
                const isAllowed =
                    status === nextStatus
                        ? status !== TaskStatus.UPLOADED
                        : canChangeStatus(status, nextStatus);
                return [status, nextStatus, isAllowed ? ALLOWED : DENIED];
            })
    );

    const fieldCases = buildFieldCases(assigneeFieldsSchema, {
        holdReason: buildEnumSamples(HoldReason),
        holdNote: buildTextSamples(MAX_NOTE_LENGTH),
        completedAt: TIMESTAMP_SAMPLES,
        pinned: BOOLEAN_SAMPLES,
        pinOrder: buildSamples(0, Number.MAX_SAFE_INTEGER, -1, 0.5, null),
    });

    test.each(transitionCases)('from %s to %s is %s', async (status, nextStatus, expected) => {
        const path = await seedTask({ status });

        expect(await attemptUpdate(OWNER, path, buildUpdate({ status: nextStatus }))).toBe(
            expected
        );
    });

    test.each(fieldCases)(
        'of $field to $label is $expected',
        async ({ field, value, expected }) => {
            const update = buildUpdate({ [field]: value });

            expect(await attemptUpdate(OWNER, await seedTask(), update)).toBe(expected);
        }
    );

    test.each(['status', ...Object.keys(assigneeFieldsSchema.shape)])(
        'that removes %s is denied',
        async (field) => {
            const update = buildUpdate({ [field]: deleteField() });

            expect(await attemptUpdate(OWNER, await seedTask(), update)).toBe(DENIED);
        }
    );

    test.each(
        Object.entries({
            ...SERVER_FIELD_CHANGES,
            assigneeId: COLLEAGUE.id,
            claimedDate: WORK_DATE,
        })
    )('that changes %s is denied', async (field, value) => {
        const update = buildUpdate({ [field]: value });

        expect(await attemptUpdate(OWNER, await seedTask(), update)).toBe(DENIED);
    });

    test('that returns the task to the queue is denied', async () => {
        const update = buildUpdate(buildAssignmentFields(null, 1));

        expect(await attemptUpdate(OWNER, await seedTask(), update)).toBe(DENIED);
    });

    test.each([
        [1, DENIED],
        [3, ALLOWED],
        [4, DENIED],
    ])(
        'that expects assignmentVersion %i of a task at version 3 is %s',
        async (assignmentVersion, expected) => {
            const path = await seedTask({ assignmentVersion: 3 });
            const update = buildUpdate({ status: TaskStatus.IN_PROGRESS, assignmentVersion });

            expect(await attemptUpdate(OWNER, path, update)).toBe(expected);
        }
    );

    describe.each(LOCK_CASES)(
        'of a task locked by $field',
        ({ field, lockedValue, unlockedValue }) => {
            test('cannot change the status', async () => {
                const path = await seedTask({ status: TaskStatus.COMPLETED, [field]: lockedValue });
                const update = buildUpdate({ status: TaskStatus.IN_PROGRESS });

                expect(await attemptUpdate(OWNER, path, update)).toBe(DENIED);
            });

            test('cannot remove the lock', async () => {
                const path = await seedTask({ [field]: lockedValue });
                const update = buildUpdate({ [field]: unlockedValue });

                expect(await attemptUpdate(OWNER, path, update)).toBe(DENIED);
            });
        }
    );
});
