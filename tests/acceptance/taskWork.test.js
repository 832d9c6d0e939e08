import { TaskStatus, TimeSource } from '@shiftwrench/functions/shared/constants';
import { screen } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { getTask, getTimeEntries, runTimer } from '../support/createTaskDevice';
import { createTestDevice } from '../support/createTestDevice';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { createTestSite } from '../support/testSite';

async function signInWithTasks(taskCount) {
    const site = await createTestSite({ tasks: Array.from({ length: taskCount }, () => ({})) });
    const device = await createTestDevice({ user: site.users.sam });
    return { site, device, taskIds: site.tasks.map((task) => task.id) };
}

async function completeTasks(device, taskIds) {
    for (const taskId of taskIds) {
        await runTimer(device, 20, taskId);
        await device.taskService.completeTask(taskId);
    }
}

test('check 3: the timer shows 3 minutes after a force-close, and the task is in progress', async () => {
    const {
        device,
        taskIds: [taskId],
    } = await signInWithTasks(1);
    await renderApp(device, RouteName.TASK_DETAIL, { taskId });
    await pressButton('Start timer');

    screen.unmount();
    await device.stopApp();
    device.clock.advanceMinutes(3);
    await device.startApp();
    await renderApp(device, RouteName.TASK_DETAIL, { taskId });

    expect(await screen.findByRole('timer')).toHaveTextContent('0:03:00');
    expect(screen.getByRole('button', { name: 'Status: In progress' })).toBeOnTheScreen();
});

test("check 4: starting task B's timer logs task A's and leaves only B running", async () => {
    const {
        device,
        taskIds: [firstTaskId, secondTaskId],
    } = await signInWithTasks(2);
    await runTimer(device, 12, firstTaskId);
    const { navigationRef } = await renderApp(device, RouteName.TASK_DETAIL, {
        taskId: secondTaskId,
    });

    await pressButton('Start timer');

    expect(await screen.findByRole('timer')).toHaveTextContent('0:00:00');
    await runAndSettle(() =>
        navigationRef.navigate(RouteName.TASK_DETAIL, { taskId: firstTaskId })
    );
    expect(await screen.findByText('Time · 12m')).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
    expect(getTimeEntries(device, firstTaskId)).toMatchObject([
        { minutes: 12, source: TimeSource.TIMER },
    ]);
});

test('check 7: a completed task leaves Home and appears on Summary', async () => {
    const {
        device,
        taskIds: [taskId],
    } = await signInWithTasks(1);
    await runTimer(device, 25, taskId);
    await renderApp(device);
    expect(await screen.findByText('Replace drive-end bearing')).toBeOnTheScreen();

    await pressButton(/^Timer running on/);
    await pressButton('Status: In progress');
    await pressButton(/Completed/, 'radio');

    expect(await screen.findByRole('tab', { name: /Today/, selected: true })).toBeOnTheScreen();
    expect(screen.queryByText('Replace drive-end bearing')).not.toBeOnTheScreen();
    await pressButton(/Summary/, 'tab');
    expect(await screen.findByText('Replace drive-end bearing')).toBeOnTheScreen();
});

test('check 8: "Upload all", two taps from Home, uploads 3 tasks and empties Summary', async () => {
    const { site, device, taskIds } = await signInWithTasks(3);
    await completeTasks(device, taskIds);
    await renderApp(device);

    await pressButton(/Summary/, 'tab');
    await pressButton('Upload all');

    expect(await screen.findByText('3 of 3 uploaded')).toBeOnTheScreen();
    await pressButton('Done');
    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
    expect(taskIds.map((taskId) => getTask(device, taskId).status)).toEqual(
        Array(3).fill(TaskStatus.UPLOADED)
    );
    expect(await site.cmms.getSubmittedEntries()).toMatchObject(
        taskIds.map((taskId) => ({ taskId, minutes: 20 }))
    );
});

test('"Try again" uploads the refused task without repeating the accepted one', async () => {
    const { site, device, taskIds } = await signInWithTasks(2);
    await completeTasks(device, taskIds);
    const refusal = { type: 'refusal', message: 'The cost center is locked.' };
    await site.cmms.injectFault({ route: 'submissions', recordId: taskIds[1], ...refusal });
    await renderApp(device);
    await pressButton(/Summary/, 'tab');
    await pressButton('Upload all');
    expect(await screen.findByText('1 of 2 uploaded')).toBeOnTheScreen();
    expect(screen.getByText(/The cost center is locked/)).toBeOnTheScreen();

    await pressButton('Try again');

    expect(await screen.findByText('2 of 2 uploaded')).toBeOnTheScreen();
    expect(await site.cmms.getSubmittedEntries()).toHaveLength(2);
});

test("Receipts shows the maintenance system's receipt number", async () => {
    const { site, device, taskIds } = await signInWithTasks(1);
    await completeTasks(device, taskIds);
    await device.uploadService.uploadAll();
    await renderApp(device);
    await pressButton(/Summary/, 'tab');

    await pressButton(/Receipts/);

    const [{ receipt }] = await site.cmms.getSubmissions();
    expect(
        await screen.findByText(`Receipt ${receipt.receiptNumber}`, { exact: false })
    ).toBeOnTheScreen();
});

test("opening a colleague's task pulls their entries", async () => {
    const {
        site,
        device,
        taskIds: [taskId],
    } = await signInWithTasks(1);
    const alexDevice = await createTestDevice({ user: site.users.alex });
    await runTimer(device, 35, taskId);
    await device.timerService.stopTimer();
    await device.syncService.syncNow();

    await renderApp(alexDevice, RouteName.TASK_DETAIL, { taskId });

    expect(await screen.findByText('By Sam Rivera')).toBeOnTheScreen();
});

test('opening a task that is not on the device yet downloads it', async () => {
    const { site, device } = await signInWithTasks(1);
    const task = {
        ...site.tasks[0],
        id: `${site.siteId}-new-task`,
        description: 'Clear the drain',
    };
    await site.cmms.saveRecord('tasks', task);

    await renderApp(device, RouteName.TASK_DETAIL, { taskId: task.id });

    expect(await screen.findByRole('heading', { name: 'Clear the drain' })).toBeOnTheScreen();
});
