import { randomUUID } from 'node:crypto';
import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { createTestSite } from '../../support/testSite';
import {
    addEntry,
    completeTask,
    readDocument,
    readTask,
    signInUser,
    waitForNotifications,
    writeDocument,
} from './functionsClient';

let site;
let otherSite;
let manager;

beforeAll(async () => {
    otherSite = await createTestSite();
});

beforeEach(async () => {
    site = await createTestSite({
        tasks: [{}, { assignee: null }],
        users: { jo: { role: 'manager' } },
    });
    manager = await signInUser(site.users.manager);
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

function assignTask(overrides) {
    const assignment = {
        taskId: site.tasks[1].id,
        assigneeId: site.users.alex.id,
        assignmentVersion: 1,
    };
    return manager.callFunction('assignTask', { ...assignment, ...overrides });
}

async function getTasksCreatedInCmms() {
    return (await site.cmms.getRecords('tasks')).slice(site.tasks.length);
}

function expectRefusal(call, code) {
    return expect(call).rejects.toMatchObject({ code });
}

describe('createWorkOrderTask', () => {
    test('stores a new work order under the number that the CMMS gives it', async () => {
        const workOrderId = randomUUID();

        await createTask(manager, { workOrderId, isNewWorkOrder: true });

        expect(await readDocument(Collection.WORK_ORDERS, workOrderId)).toMatchObject({
            number: 'WO-1044',
            title: 'Replace the seal',
        });
    });

    test('creates one task for two concurrent calls', async () => {
        const taskId = randomUUID();

        await Promise.all([createTask(manager, { taskId }), createTask(manager, { taskId })]);

        expect(await getTasksCreatedInCmms()).toHaveLength(1);
    });

    test('succeeds on retry after a lost reply, although the work order has closed', async () => {
        const taskId = randomUUID();
        await site.cmms.injectFault({ route: 'tasks', type: 'dropReply' });
        await expectRefusal(createTask(manager, { taskId }), ErrorCode.CMMS_UNAVAILABLE);
        await site.cmms.closeWorkOrder(site.workOrders[0].id);

        expect(await createTask(manager, { taskId })).toMatchObject({ isWorkOrderClosed: true });
    });

    test('accepts corrected fields under the id of a refused task', async () => {
        const taskId = randomUUID();
        await site.cmms.injectFault({ route: 'tasks', type: 'refusal' });
        await expectRefusal(createTask(manager, { taskId }), ErrorCode.CMMS_REFUSED);

        const task = await createTask(manager, { taskId, priority: 'low', refusalCount: 1 });

        expect(task.priority).toBe('low');
    });

    test('refuses a closed work order', async () => {
        await site.cmms.closeWorkOrder(site.workOrders[0].id);

        await expectRefusal(createTask(manager), ErrorCode.WORK_ORDER_CLOSED);
    });

    test.each([
        ['a blank description', () => ({ description: ' ' }), 'DESCRIPTION_EMPTY'],
        ["another site's asset", () => ({ assetId: otherSite.assets[0].id }), 'ASSET_NOT_FOUND'],
        [
            "another site's work order",
            () => ({ workOrderId: otherSite.workOrders[0].id, isNewWorkOrder: true }),
            'WORK_ORDER_NOT_FOUND',
        ],
        [
            "another site's user",
            () => ({ assigneeId: otherSite.users.sam.id }),
            'ASSIGNEE_UNAVAILABLE',
        ],
        [
            'a disabled assignee',
            () => ({ assigneeId: site.users.disabled.id }),
            'ASSIGNEE_UNAVAILABLE',
        ],
        ['the id of another task', () => ({ taskId: otherSite.tasks[0].id }), 'INVALID_INPUT'],
    ])('refuses %s', async (_, getOverrides, code) => {
        await expectRefusal(createTask(manager, getOverrides()), code);
    });

    test('lets a technician take a new task on the work order of a task they hold', async () => {
        const { sam } = site.users;

        const task = await createTask(await signInUser(sam), { assigneeId: sam.id });

        expect(task).toMatchObject({ status: 'assigned', assigneeId: sam.id, createdBy: sam.id });
    });

    test.each([
        ['a new work order', () => ({ isNewWorkOrder: true }), 'MANAGER_ROLE_REQUIRED'],
        [
            'a task for a colleague',
            () => ({ assigneeId: site.users.alex.id }),
            'MANAGER_ROLE_REQUIRED',
        ],
        [
            'a work order without their task',
            () => ({ workOrderId: site.workOrders[1].id }),
            'PERMISSION_DENIED',
        ],
    ])('refuses a technician %s', async (_, getOverrides, code) => {
        await expectRefusal(createTask(await signInUser(site.users.sam), getOverrides()), code);
    });
});

describe('assignTask', () => {
    test('applies a repeated assignment once', async () => {
        await assignTask();
        await assignTask();

        expect(await readTask(site.tasks[1])).toMatchObject({
            status: 'assigned',
            assigneeId: site.users.alex.id,
            assignmentVersion: 2,
        });
    });

    test('refuses a task whose assignee changed meanwhile', async () => {
        await site.cmms.reassignTask(site.tasks[1].id, site.users.sam.id);

        await expectRefusal(assignTask(), ErrorCode.ASSIGNMENT_CHANGED);
    });

    test('refuses a completed task', async () => {
        await completeTask(site.tasks[0]);

        await expectRefusal(
            assignTask({ taskId: site.tasks[0].id }),
            ErrorCode.TASK_ALREADY_COMPLETED
        );
    });

    test("refuses another site's task", async () => {
        await expectRefusal(assignTask({ taskId: otherSite.tasks[0].id }), ErrorCode.TASK_DELETED);
    });

    test('refuses a disabled assignee', async () => {
        await expectRefusal(
            assignTask({ assigneeId: site.users.disabled.id }),
            ErrorCode.ASSIGNEE_UNAVAILABLE
        );
    });
});

describe('notifyAssignee', () => {
    test("announces a manager's assignment", async () => {
        await assignTask();

        expect(await waitForNotifications(site, site.users.alex)).toMatchObject([
            {
                id: `${site.tasks[1].id}_2`,
                taskTitle: 'Tension and track the belt',
                workOrderNumber: 'WO-1043',
                assetName: site.assets[0].name,
                assignedBy: site.users.manager.id,
            },
        ]);
    });

    test("announces the CMMS's assignment once, however often it is imported", async () => {
        await site.cmms.importAllRecords();

        expect(await waitForNotifications(site, site.users.sam)).toMatchObject([
            { taskId: site.tasks[0].id, assignedBy: null },
        ]);
    });

    test('does not announce a self-assignment', async () => {
        await assignTask({ assigneeId: site.users.manager.id });

        expect(await waitForNotifications(site, site.users.manager)).toEqual([]);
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

    function dismissReport(session) {
        return session.callFunction('dismissProblemReport', {
            reportId: problemReportId,
            dismissalReason: 'Duplicate',
        });
    }

    test('is linked with the task that it becomes', async () => {
        const taskId = randomUUID();

        const task = await createTask(manager, { taskId, problemReportId });

        expect(task).toMatchObject({ problemReportId });
        expect(await readReport()).toMatchObject({ status: 'converted', convertedTaskId: taskId });
    });

    test('passes its sent photos to the CMMS', async () => {
        const reportId = problemReportId;
        const entryId = await addEntry(site, EntryType.REPORT_PHOTO, {
            reportId,
            remoteKey: 'sent.jpg',
        });
        await addEntry(site, EntryType.REPORT_PHOTO, { reportId, remoteKey: null });

        await createTask(manager, { problemReportId });

        expect(await getTasksCreatedInCmms()).toMatchObject([
            { attachmentKeys: [`${site.siteId}/${entryId}.jpg`] },
        ]);
    });

    test('becomes one task when two managers convert it at once', async () => {
        const sessions = [manager, await signInUser(site.users.jo)];

        const results = await Promise.allSettled(
            sessions.map((session) => createTask(session, { problemReportId }))
        );

        const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
        expect(errorCodes).toEqual([ErrorCode.REPORT_ALREADY_RESOLVED]);
        expect(await getTasksCreatedInCmms()).toHaveLength(1);
    });

    test('reopens when the CMMS refuses its task', async () => {
        await site.cmms.injectFault({ route: 'tasks', type: 'refusal' });

        await expectRefusal(createTask(manager, { problemReportId }), ErrorCode.CMMS_REFUSED);

        expect(await readReport()).toMatchObject({ status: 'open', convertedTaskId: null });
    });

    test('is dismissed with a reason, also by a repeated call', async () => {
        await dismissReport(manager);
        await dismissReport(manager);

        expect(await readReport()).toMatchObject({
            status: 'dismissed',
            dismissalReason: 'Duplicate',
            resolvedBy: site.users.manager.id,
        });
    });

    test('cannot be dismissed once converted', async () => {
        await createTask(manager, { problemReportId });

        await expectRefusal(dismissReport(manager), ErrorCode.REPORT_ALREADY_RESOLVED);
    });

    test('cannot be dismissed by a technician', async () => {
        await expectRefusal(
            dismissReport(await signInUser(site.users.sam)),
            ErrorCode.MANAGER_ROLE_REQUIRED
        );
    });
});
