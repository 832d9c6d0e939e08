import { createTestDevice } from '../../support/createTestDevice';
import { createTestSite } from '../../support/testSite';

/** Creates a site with two tasks, and a device on which Sam has downloaded it. */
export async function startShift(firstTaskFields = {}) {
    const site = await createTestSite({ tasks: [firstTaskFields, {}] });
    const device = await createTestDevice({ user: site.users.sam });
    const [taskId, otherTaskId] = site.tasks.map((task) => task.id);
    return { site, device, taskId, otherTaskId, userId: site.users.sam.id };
}
