import { randomUUID } from 'node:crypto';
import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { CmmsRoute, FaultType } from '../../../dev/cmms/faults';
import { signInUser } from '../support/functionsClient';
import { createRecordedWork, expectSubmittedOnce } from '../support/recordedWork';
import {
    addEntry,
    completeTask,
    listDocuments,
    readDocument,
    readTask,
    WORK_DATE,
} from '../support/serverDocuments';

let site;
let task;
let session;
let entryIds;

async function setUpWork(siteOptions) {
    ({ site, task, session, entryIds } = await createRecordedWork(siteOptions));
}

function buildSubmission(overrides) {
    return {
        submissionId: randomUUID(),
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

function injectFault(type, options) {
    return site.cmms.injectFault({ route: CmmsRoute.SUBMISSIONS, type, ...options });
}

describe('an accepted completion', () => {
    let receipt;

    beforeAll(async () => {
        await setUpWork();
        await completeTask(task);
        ({ receipt } = await uploadTask());
    });

    test('returns a receipt with the totals', () => {
        expect(receipt).toMatchObject({ laborMinutes: 30, partCount: 1, photoCount: 0 });
    });

    test('submits each entry once', async () => {
        await expectSubmittedOnce(site, entryIds);
    });

    test('marks the task uploaded', async () => {
        expect(await readTask(task)).toMatchObject({
            status: 'uploaded',
            uploadedAt: receipt.acceptedAt,
            submissionId: null,
        });
    });

    test('stores the stock level that the CMMS returns', async () => {
        expect(await readDocument(Collection.PARTS, site.parts[0].id)).toMatchObject({
            qtyOnHand: 8,
        });
    });

    test('adds one history item', async () => {
        expect(await listDocuments(Collection.ASSET_HISTORY, site.siteId)).toMatchObject([
            { laborMinutes: 30, parts: ['6205-2RS'], technicianName: 'Sam Rivera' },
        ]);
    });

    test('leaves nothing for the next import to write', async () => {
        expect(await site.cmms.importAllRecords()).toMatchObject({ writtenCount: 0 });
    });
});

describe('a meter entry', () => {
    const counter = { name: 'Flow', unit: 'm³', isCounter: true };
    const gauge = { name: 'Flow', unit: 'm³/h', isCounter: false };

    beforeAll(() => setUpWork({ meterReadings: [counter, gauge] }));

    test.each([counter, gauge])(
        'in $unit becomes a reading with isCounter $isCounter',
        async ({ name, unit, isCounter }) => {
            const fields = { assetId: task.assetId, name, unit, value: 12 };
            const entryId = await addEntry(site, EntryType.METER_READING, fields);

            await uploadTask({ kind: 'entries_only', entryIds: [entryId] });

            expect(await readDocument(Collection.METER_READINGS, entryId)).toMatchObject({
                ...fields,
                isCounter,
            });
        }
    );
});

describe('a completion', () => {
    beforeEach(async () => {
        await setUpWork();
        await completeTask(task);
    });

    test.each([FaultType.DROP_REPLY, FaultType.MALFORMED_REPLY, FaultType.ERROR_STATUS])(
        'is resumed by another device after the CMMS fault %s',
        async (faultType) => {
            await injectFault(faultType);
            const { outcome, submissionId } = await uploadTask();
            expect(outcome).toBe('unknown');

            const { receipt } = await uploadTask();

            expect(receipt.submissionId).toBe(submissionId);
            await expectSubmittedOnce(site, entryIds);
        }
    );

    test('locks the task and its entries while the outcome is unknown', async () => {
        await injectFault(FaultType.ERROR_STATUS);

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
        await expectSubmittedOnce(site, entryIds);
    });

    test("returns the reason of the CMMS's refusal", async () => {
        await injectFault(FaultType.REFUSAL, { message: 'The period is closed.' });

        const { error } = await uploadTask();

        expect(error).toEqual({
            code: ErrorCode.CMMS_REFUSED,
            details: { reason: 'The period is closed.' },
        });
    });

    test('can be sent again under a new id after the CMMS refuses it', async () => {
        await injectFault(FaultType.REFUSAL);
        await uploadTask();

        await uploadTask();

        await expectSubmittedOnce(site, entryIds);
    });

    test('stays refused when a duplicate arrives after the cause is removed', async () => {
        await site.cmms.closeWorkOrder(task.workOrderId);
        const { submissionId } = await uploadTask();
        await site.cmms.reopenWorkOrder(task.workOrderId);

        const { error } = await uploadTask({ submissionId });

        expect(error.code).toBe(ErrorCode.WORK_ORDER_CLOSED);
    });

    test('does not block the next task when it is refused', async () => {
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

    test('supersedes a reassignment that the CMMS sends while it is unfinished', async () => {
        await injectFault(FaultType.DROP_REPLY);
        const { submissionId } = await uploadTask();
        await site.cmms.reassignTask(task.id, site.users.alex.id);

        await uploadTask({ submissionId });

        expect(await readTask(task)).toMatchObject({
            status: 'uploaded',
            assigneeId: site.users.sam.id,
        });
    });

    test('applies a deferred reassignment when the CMMS refuses it', async () => {
        await site.cmms.reassignTask(task.id, site.users.alex.id);
        await injectFault(FaultType.REFUSAL);

        await uploadTask();

        expect(await readTask(task)).toMatchObject({
            status: 'assigned',
            assigneeId: site.users.alex.id,
        });
    });

    test('first finishes an unfinished submission of another kind', async () => {
        await injectFault(FaultType.DROP_REPLY);
        await uploadTask({ kind: 'entries_only', entryIds: [entryIds[0]] });

        const { receipt } = await uploadTask();

        expect(receipt).toMatchObject({ kind: 'completion', entryIds: [entryIds[1]] });
        await expectSubmittedOnce(site, entryIds);
    });
});

describe('an entries-only submission', () => {
    beforeEach(() => setUpWork());

    test("leaves a colleague's task unchanged", async () => {
        await site.cmms.reassignTask(task.id, site.users.alex.id);
        const expectedTask = await readTask(task);

        await uploadTask({ kind: 'entries_only' });

        expect(await readTask(task)).toEqual(expectedTask);
        await expectSubmittedOnce(site, entryIds);
    });

    test('returns the same receipt to a second device', async () => {
        const { receipt } = await uploadTask({ kind: 'entries_only' });

        expect(await uploadTask({ kind: 'entries_only' })).toMatchObject({
            outcome: 'accepted',
            receipt,
        });
    });
});
