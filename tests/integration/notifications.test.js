// From an assignment in the CMMS, through the trigger and PollingPushChannel, to a notification.
import { selectOwnTasks } from '../../src/store/selectors/tasks';
import { createTestDevice } from '../support/createTestDevice';
import { createTestSite } from '../support/testSite';
import { waitForNotifications } from './support/serverDocuments';

let site;
let device;

beforeEach(async () => {
    const tasks = [{ assignee: null }, { assignee: null }, { assignee: null }];
    [site, device] = await Promise.all([createTestSite({ tasks }), createTestDevice()]);
});

/** Assigns `tasks` to Sam in one import, and waits for the trigger. */
async function assignInCmms(tasks) {
    const { sam } = site.users;
    await site.cmms.saveRecords({ tasks: tasks.map(({ id }) => ({ id, assigneeId: sam.id })) });
    await waitForNotifications(site, sam);
}

async function syncAndListNotifications() {
    await device.syncService.runSync();
    return device.localNotifications.displayedNotifications;
}

test('an assignment in the CMMS notifies the assignee once', async () => {
    const [task] = site.tasks;
    await device.signIn(site.users.sam);

    await assignInCmms([task]);
    await device.syncService.runSync();
    await device.restartApp();

    expect(await syncAndListNotifications()).toMatchObject([
        { title: 'WO-1042 assigned to you', data: { taskId: task.id } },
    ]);
});

test('a bulk assignment makes one summary', async () => {
    await device.signIn(site.users.sam);

    await assignInCmms(site.tasks);

    expect(await syncAndListNotifications()).toMatchObject([{ title: '3 tasks assigned to you' }]);
});

test('a background fetch notifies while the app is in the background', async () => {
    await device.signIn(site.users.sam);
    device.appLifecycle.setState('background');
    await device.restartApp();
    await assignInCmms([site.tasks[0]]);

    const [runBackgroundFetch] = device.backgroundFetch.registerHandler.mock.lastCall;
    await runBackgroundFetch();

    expect(device.localNotifications.displayedNotifications).toHaveLength(1);
});

test('a new device is notified only of the assignments after its sign-in', async () => {
    const [newTask, ...oldTasks] = site.tasks;
    await assignInCmms(oldTasks);
    await device.signIn(site.users.sam);

    await assignInCmms([newTask]);

    expect(await syncAndListNotifications()).toMatchObject([{ data: { taskId: newTask.id } }]);
});

test('with the permission refused, the task arrives without a notification or an error', async () => {
    const [task] = site.tasks;
    device.permissions.statusByName.notifications = 'blocked';
    await device.signIn(site.users.sam);

    await assignInCmms([task]);

    expect(await syncAndListNotifications()).toEqual([]);
    expect(selectOwnTasks(device.getState())).toMatchObject([{ id: task.id }]);
    expect(device.getState().syncError).toBeNull();
});

test('sign-out unregisters, so an assignment before the next sign-in does not notify', async () => {
    await device.signIn(site.users.sam);
    await device.sessionService.signOut();

    await assignInCmms([site.tasks[0]]);
    await device.signIn(site.users.sam);

    expect(await syncAndListNotifications()).toEqual([]);
});

test("the next user of the device gets none of the previous user's notifications", async () => {
    const [firstTask, secondTask] = site.tasks;
    await device.signIn(site.users.sam);
    await assignInCmms([firstTask]);
    await device.syncService.runSync();
    await device.sessionService.signOut();
    await device.signIn(site.users.alex);

    await assignInCmms([secondTask]);

    expect(await syncAndListNotifications()).toEqual([]);
});
