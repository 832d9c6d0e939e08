import { selectRefusedItems } from '../../../src/store/selectors/sync';
import { createTestDevice } from '../../support/createTestDevice';
import { createTestSite } from '../../support/testSite';

test('a claim that follows an obsolete handover is dropped like any lost claim', async () => {
    const site = await createTestSite();
    const taskId = site.tasks[0].id;
    const device = await createTestDevice({ user: site.users.sam });
    device.goOffline();
    await device.taskService.releaseTask(taskId);
    await device.taskService.claimTask(taskId);
    await site.cmms.reassignTask(taskId, site.users.alex.id);

    await device.goOnline();

    expect(selectRefusedItems(device.getState())).toEqual([]);
});
