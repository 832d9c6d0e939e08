// Tasks that are created and assigned offline, followed to the CMMS and the assignee's device.
import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { CmmsRoute, FaultType } from '../../dev/cmms/faults';
import { selectWorkOrderLabel } from '../../src/store/selectors/displayNames';
import { selectConflictTaskIds } from '../../src/store/selectors/sync';
import { selectRefusedCreation } from '../../src/store/selectors/taskCreations';
import { selectOwnTasks } from '../../src/store/selectors/tasks';
import { getTask, getTimeEntries, runTimer } from '../support/createTaskDevice';
import { createTestDevice } from '../support/createTestDevice';
import { buildTaskInput } from '../support/planning';
import { createTestSite } from '../support/testSite';

let site;
let managerDevice;
let samDevice;
let samTask;
let queuedTask;

beforeEach(async () => {
    site = await createTestSite({ tasks: [{ assignee: 'sam' }, { assignee: null }] });
    [samTask, queuedTask] = site.tasks;
    [managerDevice, samDevice] = await Promise.all(
        [site.users.manager, site.users.sam].map((user) => createTestDevice({ user }))
    );
    managerDevice.goOffline();
});

function buildSiteTaskInput(fields) {
    return buildTaskInput({ assetId: site.assets[0].id, ...fields });
}

function createTask(fields, device = managerDevice) {
    return device.assignmentService.createTask(buildSiteTaskInput(fields));
}

async function listCreatedCmmsTasks() {
    const tasks = await site.cmms.getRecords('tasks');
    return tasks.filter(({ id }) => id !== samTask.id && id !== queuedTask.id);
}

describe('a new task', () => {
    test('gets its work order number from the CMMS after reconnecting', async () => {
        const taskId = await createTask();
        expect(selectWorkOrderLabel(managerDevice.getState(), taskId)).toBe('New work order');

        await managerDevice.goOnline();

        expect(await listCreatedCmmsTasks()).toMatchObject([{ id: taskId }]);
        expect(selectWorkOrderLabel(managerDevice.getState(), taskId)).toBe('WO-1044');
    });

    test("is created once when the CMMS's reply is lost", async () => {
        const taskId = await createTask();
        await site.cmms.injectFault({ route: CmmsRoute.TASKS, type: FaultType.DROP_REPLY });

        await managerDevice.goOnline();
        await managerDevice.syncService.syncNow();

        expect(await listCreatedCmmsTasks()).toMatchObject([{ id: taskId }]);
        expect(managerDevice.getState().outbox.getAll()).toEqual([]);
    });

    test('that was refused for a disabled assignee arrives once corrected, after a restart', async () => {
        const { alex, sam } = site.users;
        const taskId = await createTask({ assigneeId: alex.id });
        await site.cmms.disableUser(alex.id);
        await managerDevice.goOnline();
        await managerDevice.restartApp();
        expect(selectRefusedCreation(managerDevice.getState(), taskId).lastError.code).toBe(
            ErrorCode.ASSIGNEE_UNAVAILABLE
        );

        const correctedInput = buildSiteTaskInput({ assigneeId: sam.id });
        await managerDevice.assignmentService.correctTask(taskId, correctedInput);
        await managerDevice.syncService.runSync();
        await samDevice.syncService.runSync();

        expect(await listCreatedCmmsTasks()).toMatchObject([{ id: taskId, assigneeId: sam.id }]);
        expect(getTask(samDevice, taskId).assigneeId).toBe(sam.id);
    });

    test('is refused when its assignee has moved to another site', async () => {
        const taskId = await createTask({ assigneeId: site.users.alex.id });
        await site.cmms.moveUser(site.users.alex.id, (await createTestSite()).siteId);

        await managerDevice.goOnline();

        expect(selectRefusedCreation(managerDevice.getState(), taskId).lastError.code).toBe(
            ErrorCode.ASSIGNEE_UNAVAILABLE
        );
    });

    test('uploads the work that was recorded on it before it was refused and corrected', async () => {
        const taskId = await createTask();
        await runTimer(managerDevice, 20, taskId);
        await managerDevice.taskService.completeTask(taskId);
        await site.cmms.injectFault({ route: CmmsRoute.TASKS, type: FaultType.REFUSAL });
        await managerDevice.goOnline();

        const correctedInput = buildSiteTaskInput({ assigneeId: site.users.manager.id });
        await managerDevice.assignmentService.correctTask(taskId, correctedInput);
        await managerDevice.uploadService.uploadAll();

        expect(await site.cmms.getSubmittedEntries()).toMatchObject([{ taskId, minutes: 20 }]);
    });

    test("reaches the CMMS on the work order of the technician's own task", async () => {
        const { workOrderId } = samTask;

        const taskId = await createTask({ workOrderId }, samDevice);
        await samDevice.syncService.runSync();

        expect(await listCreatedCmmsTasks()).toMatchObject([
            { id: taskId, workOrderId, createdBy: site.users.sam.id },
        ]);
    });
});

describe('an offline assignment', () => {
    test("reaches the assignee's device", async () => {
        await managerDevice.assignmentService.assignTask(queuedTask.id, site.users.sam.id);

        await managerDevice.goOnline();
        await samDevice.syncService.runSync();

        expect(getTask(samDevice, queuedTask.id)).toMatchObject({
            assigneeId: site.users.sam.id,
            status: TaskStatus.ASSIGNED,
        });
    });

    test('is refused, with a notice, when someone claimed the task meanwhile', async () => {
        await managerDevice.assignmentService.assignTask(queuedTask.id, site.users.alex.id);
        await samDevice.taskService.claimTask(queuedTask.id);
        await samDevice.syncService.runSync();

        await managerDevice.goOnline();

        expect(getTask(managerDevice, queuedTask.id).assigneeId).toBe(site.users.sam.id);
        expect(managerDevice.getState().notices.getAll()).toMatchObject([
            { id: queuedTask.id, code: ErrorCode.ASSIGNMENT_CHANGED },
        ]);
    });

    describe('of a task in progress', () => {
        beforeEach(async () => {
            await runTimer(samDevice, 15, samTask.id);
            await samDevice.syncService.runSync();
            await managerDevice.assignmentService.assignTask(samTask.id, site.users.alex.id);
            await managerDevice.goOnline();
        });

        test('moves it to the colleague', async () => {
            const alexDevice = await createTestDevice({ user: site.users.alex });

            expect(selectOwnTasks(alexDevice.getState())).toMatchObject([{ id: samTask.id }]);
        });

        test("keeps the previous assignee's time for review", async () => {
            await samDevice.syncService.runSync();

            expect(selectConflictTaskIds(samDevice.getState())).toEqual([samTask.id]);
            expect(getTimeEntries(samDevice, samTask.id)).toMatchObject([{ minutes: 15 }]);
        });
    });

    test('returns a task to the queue', async () => {
        await managerDevice.assignmentService.assignTask(samTask.id, null);

        await managerDevice.goOnline();
        await samDevice.syncService.runSync();

        expect(getTask(samDevice, samTask.id).status).toBe(TaskStatus.QUEUED);
    });
});
