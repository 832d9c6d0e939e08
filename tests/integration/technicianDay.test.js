import { selectCompletedTasks } from '../../src/store/selectors/tasks';
import { createTestDevice } from '../support/createTestDevice';
import { createTestSite } from '../support/testSite';

test('labor timed offline reaches the CMMS once after a restart', async () => {
    const site = await createTestSite();
    const device = await createTestDevice({ user: site.users.sam });
    const [task] = site.tasks;
    device.goOffline();
    await device.timerService.startTimer(task.id);
    device.clock.advanceMinutes(25);
    await device.taskService.completeTask(task.id);
    await device.restartApp();
    await device.goOnline();

    await device.uploadService.uploadAll();

    expect(await site.cmms.getSubmittedEntries()).toMatchObject([{ taskId: task.id, minutes: 25 }]);
    expect(selectCompletedTasks(device.getState())).toEqual([]);
});
