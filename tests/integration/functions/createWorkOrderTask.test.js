import { randomUUID } from 'node:crypto';
import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { CmmsRoute, FaultType } from '../../../dev/cmms/faults';
import { createTestSite } from '../../support/testSite';
import { expectErrorCode } from '../support/expectErrorCode';
import { signInUser } from '../support/functionsClient';
import { addEntry, readDocument, writeDocument } from '../support/serverDocuments';

let site;
let otherSite;
let managerSession;

beforeAll(async () => {
    otherSite = await createTestSite();
});

beforeEach(async () => {
    site = await createTestSite({
        tasks: [{}, { assignee: null }],
        users: { jo: { role: 'manager' } },
    });
    managerSession = await signInUser(site.users.manager);
});

async function createTask(session, overrides) {
    const input = {
        taskId: randomUUID(),
        assetId: site.assets[0].id,
        workOrderId: site.workOrders[0].id,
        isNewWorkOrder: false,
        description: 'Replace the seal\nIt leaks at the shaft.',
        priority: 'high',
        dueDate: '2027-03-10',
        assigneeId: null,
        problemReportId: null,
        ...overrides,
    };
    await session.callFunction('createWorkOrderTask', input);
    return readDocument(Collection.TASKS, input.taskId);
}

async function getTasksCreatedInCmms() {
    return (await site.cmms.getRecords('tasks')).slice(site.tasks.length);
}

describe('createWorkOrderTask', () => {
    test('stores a new work order under the number that the CMMS gives it', async () => {
        const workOrderId = randomUUID();

        await createTask(managerSession, { workOrderId, isNewWorkOrder: true });

        expect(await readDocument(Collection.WORK_ORDERS, workOrderId)).toMatchObject({
            number: 'WO-1044',
            title: 'Replace the seal',
        });
    });

    test('creates one task for two concurrent calls', async () => {
        const taskId = randomUUID();

        await Promise.all([
            createTask(managerSession, { taskId }),
            createTask(managerSession, { taskId }),
        ]);

        expect(await getTasksCreatedInCmms()).toHaveLength(1);
    });

    test('succeeds on retry after a lost reply, although the work order has closed', async () => {
        const taskId = randomUUID();
        await site.cmms.injectFault({ route: CmmsRoute.TASKS, type: FaultType.DROP_REPLY });
        await expectErrorCode(createTask(managerSession, { taskId }), ErrorCode.CMMS_UNAVAILABLE);
        await site.cmms.closeWorkOrder(site.workOrders[0].id);

        expect(await createTask(managerSession, { taskId })).toMatchObject({
            isWorkOrderClosed: true,
        });
    });

    test('accepts corrected fields under the id of a refused task', async () => {
        const taskId = randomUUID();
        await site.cmms.injectFault({ route: CmmsRoute.TASKS, type: FaultType.REFUSAL });
        await expectErrorCode(createTask(managerSession, { taskId }), ErrorCode.CMMS_REFUSED);

        const task = await createTask(managerSession, { taskId, priority: 'low', refusalCount: 1 });

        expect(task.priority).toBe('low');
    });

    test('refuses a closed work order', async () => {
        await site.cmms.closeWorkOrder(site.workOrders[0].id);

        await expectErrorCode(createTask(managerSession), ErrorCode.WORK_ORDER_CLOSED);
    });

    test.each([
        ['a blank description', () => ({ description: ' ' }), ErrorCode.DESCRIPTION_EMPTY],
        [
            "another site's asset",
            () => ({ assetId: otherSite.assets[0].id }),
            ErrorCode.ASSET_NOT_FOUND,
        ],
        [
            "another site's work order",
            () => ({ workOrderId: otherSite.workOrders[0].id, isNewWorkOrder: true }),
            ErrorCode.WORK_ORDER_NOT_FOUND,
        ],
        [
            "another site's user",
            () => ({ assigneeId: otherSite.users.sam.id }),
            ErrorCode.ASSIGNEE_UNAVAILABLE,
        ],
        [
            'a disabled assignee',
            () => ({ assigneeId: site.users.disabled.id }),
            ErrorCode.ASSIGNEE_UNAVAILABLE,
        ],
        [
            'the id of another task',
            () => ({ taskId: otherSite.tasks[0].id }),
            ErrorCode.INVALID_INPUT,
        ],
    ])('refuses %s', async (_, getOverrides, code) => {
        await expectErrorCode(createTask(managerSession, getOverrides()), code);
    });

    test('lets a technician take a new task on the work order of a task they hold', async () => {
        const { sam } = site.users;

        const task = await createTask(await signInUser(sam), { assigneeId: sam.id });

        expect(task).toMatchObject({ status: 'assigned', assigneeId: sam.id, createdBy: sam.id });
    });

    test.each([
        ['a new work order', () => ({ isNewWorkOrder: true }), ErrorCode.MANAGER_ROLE_REQUIRED],
        [
            'a task for a colleague',
            () => ({ assigneeId: site.users.alex.id }),
            ErrorCode.MANAGER_ROLE_REQUIRED,
        ],
        [
            'a work order without their task',
            () => ({ workOrderId: site.workOrders[1].id }),
            ErrorCode.PERMISSION_DENIED,
        ],
    ])('refuses a technician %s', async (_, getOverrides, code) => {
        await expectErrorCode(createTask(await signInUser(site.users.sam), getOverrides()), code);
    });
});

describe('a problem report', () => {
    let problemReportId;

    beforeEach(async () => {
        problemReportId = randomUUID();
        await writeDocument(Collection.PROBLEM_REPORTS, problemReportId, {
            siteId: site.siteId,
            authorId: site.users.sam.id,
            status: 'open',
            isDeleted: false,
        });
    });

    function readReport() {
        return readDocument(Collection.PROBLEM_REPORTS, problemReportId);
    }

    function addPhoto(overrides) {
        return addEntry(site, EntryType.REPORT_PHOTO, { reportId: problemReportId, ...overrides });
    }

    function dismissReport(session) {
        return session.callFunction('dismissProblemReport', {
            reportId: problemReportId,
            dismissalReason: 'Duplicate',
        });
    }

    test('is linked with the task that it becomes', async () => {
        const taskId = randomUUID();

        const task = await createTask(managerSession, { taskId, problemReportId });

        expect(task).toMatchObject({ problemReportId });
        expect(await readReport()).toMatchObject({ status: 'converted', convertedTaskId: taskId });
    });

    test.each([
        ['has been sent', 'sent.jpg'],
        ['is still on the device', null],
    ])('attaches a photo whose file %s to its task', async (_, remoteKey) => {
        const photoId = await addPhoto({ remoteKey });

        await createTask(managerSession, { problemReportId });

        expect(await getTasksCreatedInCmms()).toMatchObject([
            { attachmentKeys: [`${site.siteId}/${photoId}.jpg`] },
        ]);
    });

    test.each([
        ['a deleted photo', () => ({ isDeleted: true })],
        ["a colleague's photo", () => ({ authorId: site.users.alex.id })],
    ])('does not attach %s to its task', async (_, getOverrides) => {
        await addPhoto(getOverrides());

        await createTask(managerSession, { problemReportId });

        expect(await getTasksCreatedInCmms()).toMatchObject([{ attachmentKeys: [] }]);
    });

    test('becomes one task when two managers convert it at once', async () => {
        const sessions = [managerSession, await signInUser(site.users.jo)];

        const results = await Promise.allSettled(
            sessions.map((session) => createTask(session, { problemReportId }))
        );

        const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
        expect(errorCodes).toEqual([ErrorCode.REPORT_ALREADY_RESOLVED]);
        expect(await getTasksCreatedInCmms()).toHaveLength(1);
    });

    test('reopens when the CMMS refuses its task', async () => {
        await site.cmms.injectFault({ route: CmmsRoute.TASKS, type: FaultType.REFUSAL });

        await expectErrorCode(
            createTask(managerSession, { problemReportId }),
            ErrorCode.CMMS_REFUSED
        );

        expect(await readReport()).toMatchObject({ status: 'open', convertedTaskId: null });
    });

    test('is dismissed with a reason, also by a repeated call', async () => {
        await dismissReport(managerSession);
        await dismissReport(managerSession);

        expect(await readReport()).toMatchObject({
            status: 'dismissed',
            dismissalReason: 'Duplicate',
            resolvedBy: site.users.manager.id,
        });
    });

    test('cannot be dismissed once converted', async () => {
        await createTask(managerSession, { problemReportId });

        await expectErrorCode(dismissReport(managerSession), ErrorCode.REPORT_ALREADY_RESOLVED);
    });

    test('cannot be dismissed by a technician', async () => {
        await expectErrorCode(
            dismissReport(await signInUser(site.users.sam)),
            ErrorCode.MANAGER_ROLE_REQUIRED
        );
    });
});
