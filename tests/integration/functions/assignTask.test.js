import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { createTestSite } from '../../support/testSite';
import { expectErrorCode } from '../support/expectErrorCode';
import { signInUser } from '../support/functionsClient';
import { completeTask, readTask, waitForNotifications } from '../support/serverDocuments';

let site;
let managerSession;

beforeEach(async () => {
    site = await createTestSite({ tasks: [{}, { assignee: null }] });
    managerSession = await signInUser(site.users.manager);
});

function assignTask(overrides) {
    const assignment = {
        taskId: site.tasks[1].id,
        assigneeId: site.users.alex.id,
        assignmentVersion: 1,
    };
    return managerSession.callFunction('assignTask', { ...assignment, ...overrides });
}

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

        await expectErrorCode(assignTask(), ErrorCode.ASSIGNMENT_CHANGED);
    });

    test('refuses a completed task', async () => {
        await completeTask(site.tasks[0]);

        await expectErrorCode(
            assignTask({ taskId: site.tasks[0].id }),
            ErrorCode.TASK_ALREADY_COMPLETED
        );
    });

    test("refuses another site's task", async () => {
        const otherSite = await createTestSite();

        await expectErrorCode(
            assignTask({ taskId: otherSite.tasks[0].id }),
            ErrorCode.TASK_DELETED
        );
    });

    test('refuses a disabled assignee', async () => {
        await expectErrorCode(
            assignTask({ assigneeId: site.users.disabled.id }),
            ErrorCode.ASSIGNEE_UNAVAILABLE
        );
    });
});

describe('a completed task whose assignee was disabled before uploading it', () => {
    let task;
    let assigneeId;

    beforeEach(async () => {
        [task] = site.tasks;
        assigneeId = site.users.alex.id;
        await completeTask(task);
        await site.cmms.disableUser(site.users.sam.id);
    });

    test('can be reassigned by a manager', async () => {
        await assignTask({ taskId: task.id, assigneeId });

        expect(await readTask(task)).toMatchObject({ assigneeId, status: 'assigned' });
    });

    test('can be reassigned by the CMMS', async () => {
        await site.cmms.reassignTask(task.id, assigneeId);

        expect(await readTask(task)).toMatchObject({ assigneeId, status: 'assigned' });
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
