// Sam completes a task and is disabled before uploading it.
import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { completeTask, readTask, signInUser } from '../../integration/functions/functionsClient';
import { createTestSite } from '../../support/testSite';

let site;
let task;
let assigneeId;

beforeEach(async () => {
    site = await createTestSite();
    [task] = site.tasks;
    assigneeId = site.users.alex.id;
    await completeTask(task);
    await site.cmms.disableUser(site.users.sam.id);
});

test("the CMMS can reassign a disabled user's completed task", async () => {
    await site.cmms.reassignTask(task.id, assigneeId);

    expect(await readTask(task)).toMatchObject({ assigneeId, status: TaskStatus.ASSIGNED });
});

test("a manager can reassign a disabled user's completed task", async () => {
    const manager = await signInUser(site.users.manager);

    await manager.callFunction('assignTask', { taskId: task.id, assigneeId, assignmentVersion: 1 });

    expect(await readTask(task)).toMatchObject({ assigneeId, status: TaskStatus.ASSIGNED });
});
