import { randomUUID } from 'node:crypto';
import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { buildAssignmentFields } from '@shiftwrench/functions/shared/taskDocument';
import { createTestSite } from '../../support/testSite';
import {
    addEntry,
    buildHandover,
    completeTask,
    listDocuments,
    readDocument,
    readTask,
    signInUser,
    WORK_DATE,
    writeDocument,
} from './functionsClient';

let site;
let task;
let session;
let entryIds;

beforeEach(async () => {
    site = await createTestSite({
        tasks: [{}, {}],
        meterReadings: [{ name: 'Run hours', isCounter: true }],
    });
    task = site.tasks[0];
    session = await signInUser(site.users.sam);
    entryIds = await Promise.all([
        addEntry(site, EntryType.TIME_ENTRY, { minutes: 30 }),
        addEntry(site, EntryType.PART_USAGE, { partId: site.parts[0].id, quantity: 2 }),
    ]);
});

function buildSubmission(overrides) {
    const submissionId = randomUUID();
    return {
        submissionId,
        taskId: task.id,
        kind: 'completion',
        date: WORK_DATE,
        entryIds,
        ...overrides,
    };
}

async function uploadTask(overrides) {
    const submissions = [buildSubmission(overrides)];
    return (await session.callFunction('uploadTasks', { submissions })).results[0];
}

function releaseTask(overrides) {
    return session.callFunction('releaseTask', buildHandover(task, overrides));
}

function injectFault(type, options) {
    return site.cmms.injectFault({ route: 'submissions', type, ...options });
}

async function expectEntriesSubmittedOnce(expectedIds = entryIds) {
    const submittedEntries = await site.cmms.getSubmittedEntries();
    expect(submittedEntries.map((entry) => entry.id).sort()).toEqual([...expectedIds].sort());
}

describe('a completion', () => {
    beforeEach(() => completeTask(task));

    test('returns a receipt and marks the task uploaded', async () => {
        const { receipt } = await uploadTask();

        expect(receipt).toMatchObject({ laborMinutes: 30, partCount: 1, photoCount: 0 });
        expect(await readTask(task)).toMatchObject({
            status: 'uploaded',
            uploadedAt: receipt.acceptedAt,
            submissionId: null,
        });
        await expectEntriesSubmittedOnce();
    });

    test('stores the stock level that the CMMS returns', async () => {
        await uploadTask();

        expect(await readDocument(Collection.PARTS, site.parts[0].id)).toMatchObject({
            qtyOnHand: 8,
        });
    });

    test('adds one history item, which a later import does not duplicate', async () => {
        const expectedHistory = [
            { laborMinutes: 30, parts: ['6205-2RS'], technicianName: 'Sam Rivera' },
        ];

        await uploadTask();
        expect(await listDocuments(Collection.ASSET_HISTORY, site.siteId)).toMatchObject(
            expectedHistory
        );

        expect(await site.cmms.importAllRecords()).toMatchObject({ writtenCount: 0 });
    });

    test('turns a meter entry into a reading of that meter', async () => {
        const meter = { assetId: task.assetId, name: 'Run hours' };
        const entryId = await addEntry(site, EntryType.METER_READING, { ...meter, value: 1200 });

        await uploadTask({ entryIds: [...entryIds, entryId] });

        expect(await readDocument(Collection.METER_READINGS, entryId)).toMatchObject({
            ...meter,
            value: 1200,
            isCounter: true,
        });
    });

    test.each(['dropReply', 'malformedReply', 'errorStatus'])(
        'is resumed by another device after the CMMS fault %s',
        async (faultType) => {
            await injectFault(faultType);
            const { outcome, submissionId } = await uploadTask();
            expect(outcome).toBe('unknown');

            const { receipt } = await uploadTask();

            expect(receipt.submissionId).toBe(submissionId);
            await expectEntriesSubmittedOnce();
        }
    );

    test('locks the task and its entries while the outcome is unknown', async () => {
        await injectFault('errorStatus');

        const { submissionId } = await uploadTask();

        expect(await readTask(task)).toMatchObject({ submissionId, status: 'completed' });
        expect(await readDocument(Collection.TASK_ENTRIES, entryIds[0])).toMatchObject({
            submissionId,
            isSubmitted: false,
        });
    });

    test('gives concurrent calls from several devices the same receipt', async () => {
        const submissionId = randomUUID();

        const results = await Promise.all([
            uploadTask({ submissionId }),
            uploadTask({ submissionId }),
            uploadTask(),
        ]);

        const expectedResult = { outcome: 'accepted', receipt: results[0].receipt };
        expect(results).toMatchObject([expectedResult, expectedResult, expectedResult]);
        await expectEntriesSubmittedOnce();
    });

    test('can be sent again under a new id after the CMMS refuses it', async () => {
        await injectFault('refusal', { message: 'The period is closed.' });
        const { error } = await uploadTask();
        expect(error).toEqual({
            code: ErrorCode.CMMS_REFUSED,
            details: { reason: 'The period is closed.' },
        });

        await uploadTask();

        await expectEntriesSubmittedOnce();
    });

    test('stays refused when a duplicate arrives after the cause is removed', async () => {
        await site.cmms.closeWorkOrder(task.workOrderId);
        const { submissionId } = await uploadTask();
        await site.cmms.reopenWorkOrder(task.workOrderId);

        const { error } = await uploadTask({ submissionId });

        expect(error.code).toBe(ErrorCode.WORK_ORDER_CLOSED);
    });

    test('does not hold back the next task when it is refused', async () => {
        const submissions = [buildSubmission({ taskId: site.tasks[1].id }), buildSubmission()];

        const { results } = await session.callFunction('uploadTasks', { submissions });

        expect(results).toMatchObject([
            { outcome: 'refused', error: { code: ErrorCode.TASK_NOT_COMPLETED } },
            { outcome: 'accepted' },
        ]);
    });

    test("does not reveal its receipt to a colleague who sends the submission's id", async () => {
        const { submissionId } = await uploadTask();
        session = await signInUser(site.users.alex);

        const result = await uploadTask({ submissionId });

        expect(result.outcome).toBe('refused');
        expect(result).not.toHaveProperty('receipt');
    });

    test('wins over a reassignment that the CMMS sends while it is unfinished', async () => {
        await injectFault('dropReply');
        const { submissionId } = await uploadTask();
        await site.cmms.reassignTask(task.id, site.users.alex.id);

        await uploadTask({ submissionId });

        expect(await readTask(task)).toMatchObject({
            status: 'uploaded',
            assigneeId: site.users.sam.id,
        });
    });

    test('yields to that reassignment when the CMMS refuses it', async () => {
        await site.cmms.reassignTask(task.id, site.users.alex.id);
        await injectFault('refusal');

        await uploadTask();

        expect(await readTask(task)).toMatchObject({
            status: 'assigned',
            assigneeId: site.users.alex.id,
        });
    });

    test('first finishes an unfinished submission of another kind', async () => {
        await injectFault('dropReply');
        await uploadTask({ kind: 'entries_only', entryIds: [entryIds[0]] });

        const { receipt } = await uploadTask();

        expect(receipt).toMatchObject({ kind: 'completion', entryIds: [entryIds[1]] });
        await expectEntriesSubmittedOnce();
    });
});

describe('an entries-only submission', () => {
    test("leaves a colleague's task unchanged", async () => {
        await site.cmms.reassignTask(task.id, site.users.alex.id);
        const expectedTask = await readTask(task);

        await uploadTask({ kind: 'entries_only' });

        expect(await readTask(task)).toEqual(expectedTask);
        await expectEntriesSubmittedOnce();
    });

    test('returns the same receipt to a second device', async () => {
        const { receipt } = await uploadTask({ kind: 'entries_only' });

        expect(await uploadTask({ kind: 'entries_only' })).toMatchObject({
            outcome: 'accepted',
            receipt,
        });
    });
});

describe('a handover', () => {
    test("submits the owner's entries and queues the task with the note", async () => {
        await releaseTask({ holdNote: 'Guard is off' });

        expect(await readTask(task)).toMatchObject({
            status: 'queued',
            assigneeId: null,
            assignmentVersion: 2,
            holdNote: 'Guard is off',
            releasedBy: site.users.sam.id,
            submissionId: null,
        });
        await expectEntriesSubmittedOnce();
    });

    test('adds no history when it has no entries', async () => {
        await releaseTask({ taskId: site.tasks[1].id });

        expect(await listDocuments(Collection.ASSET_HISTORY, site.siteId)).toEqual([]);
    });

    test('does not undo a later claim when a second device repeats it', async () => {
        const { receipt } = await releaseTask();
        await writeDocument(Collection.TASKS, task.id, buildAssignmentFields(site.users.sam.id, 2));

        expect(await releaseTask()).toEqual({ receipt });

        expect(await readTask(task)).toMatchObject({ assigneeId: site.users.sam.id });
    });

    describe('with an unknown outcome', () => {
        async function assignToAlex() {
            const manager = await signInUser(site.users.manager);
            const assignment = {
                taskId: task.id,
                assigneeId: site.users.alex.id,
                assignmentVersion: 1,
            };
            return manager.callFunction('assignTask', assignment);
        }

        beforeEach(async () => {
            await injectFault('errorStatus');
            await expect(releaseTask()).rejects.toMatchObject({ code: ErrorCode.CMMS_UNAVAILABLE });
        });

        test('blocks assignTask while the CMMS is unavailable', async () => {
            await injectFault('errorStatus');

            await expect(assignToAlex()).rejects.toMatchObject({ code: ErrorCode.TASK_LOCKED });
        });

        test('is finished by assignTask once the CMMS answers', async () => {
            await expect(assignToAlex()).rejects.toMatchObject({
                code: ErrorCode.ASSIGNMENT_CHANGED,
            });

            expect(await readTask(task)).toMatchObject({ status: 'queued', submissionId: null });
            await expectEntriesSubmittedOnce();
        });

        test("defers the CMMS's reassignment until it has finished", async () => {
            await site.cmms.reassignTask(task.id, site.users.alex.id);
            expect(await readTask(task)).toMatchObject({ assigneeId: site.users.sam.id });

            await releaseTask();

            expect(await readTask(task)).toMatchObject({ assigneeId: site.users.alex.id });
            await expectEntriesSubmittedOnce();
        });
    });
});
