import { TimeSource } from '@shiftwrench/functions/shared/constants';
import { screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { RouteName } from '../../src/config/routeNames';
import {
    createTaskDevice,
    getTimeEntries,
    OTHER_TASK_ID,
    runTimer,
    TASK_ID,
} from '../support/createTaskDevice';
import { createTestDevice } from '../support/createTestDevice';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { createDeferred } from '../support/promises';
import { createTestSite } from '../support/testSite';

async function signInWithTasks(taskCount) {
    const site = await createTestSite({ tasks: Array(taskCount).fill({}) });
    const device = await createTestDevice({ user: site.users.sam });
    const [taskId, otherTaskId] = site.tasks.map((task) => task.id);
    return { site, device, taskId, otherTaskId };
}

test('check 3: the timer shows 3 minutes after a force-close, and the task is in progress', async () => {
    const { device, taskId } = await signInWithTasks(1);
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
    const { device, taskId, otherTaskId } = await signInWithTasks(2);
    await runTimer(device, 12, taskId);
    const { navigationRef } = await renderApp(device, RouteName.TASK_DETAIL, {
        taskId: otherTaskId,
    });

    await pressButton('Start timer');

    expect(await screen.findByRole('timer')).toHaveTextContent('0:00:00');
    await runAndSettle(() => navigationRef.navigate(RouteName.TASK_DETAIL, { taskId }));
    expect(await screen.findByText('Time · 12m')).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
    expect(getTimeEntries(device, taskId)).toMatchObject([
        { minutes: 12, source: TimeSource.TIMER },
    ]);
});

test('check 7: a completed task leaves Home and appears on Summary', async () => {
    const { device, taskId } = await signInWithTasks(1);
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

test("starting a timer logs another task's paused timer", async () => {
    const device = await createTaskDevice();
    await runTimer(device, 12);
    await device.timerService.pauseTimer();
    device.clock.advanceMinutes(30);
    await renderApp(device, RouteName.TASK_DETAIL, { taskId: OTHER_TASK_ID });

    await pressButton('Start timer');

    expect(getTimeEntries(device)).toMatchObject([{ minutes: 12 }]);
});

test('a local save shows no spinner while it is written', async () => {
    const device = await createTaskDevice();
    await renderApp(device, RouteName.TASK_DETAIL, { taskId: TASK_ID });
    await pressButton('Time');
    await pressButton('45m', 'radio');
    const saveSpy = jest
        .spyOn(device.entryService, 'addManualTime')
        .mockReturnValue(createDeferred().promise);

    await pressButton('Save time');

    expect(saveSpy).toHaveBeenCalled();
    expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
});

test("opening a colleague's task pulls their entries", async () => {
    const { site, device, taskId } = await signInWithTasks(1);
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
