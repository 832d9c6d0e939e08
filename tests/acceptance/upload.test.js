import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { screen } from '@testing-library/react-native';
import { getTask, runTimer } from '../support/createTaskDevice';
import { createTestDevice } from '../support/createTestDevice';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestSite } from '../support/testSite';

/** Each task gets 20 timed minutes. */
async function signInAndCompleteTasks(taskCount) {
    const site = await createTestSite({ tasks: Array(taskCount).fill({}) });
    const device = await createTestDevice({ user: site.users.sam });
    const taskIds = site.tasks.map((task) => task.id);
    for (const taskId of taskIds) {
        await runTimer(device, 20, taskId);
        await device.taskService.completeTask(taskId);
    }
    return { site, device, taskIds };
}

test('check 8: "Upload all", two taps from Home, uploads 3 tasks and empties Summary', async () => {
    const { site, device, taskIds } = await signInAndCompleteTasks(3);
    await renderApp(device);

    await pressButton(/Summary/, 'tab');
    await pressButton('Upload all');

    expect(await screen.findByText('3 of 3 uploaded')).toBeOnTheScreen();
    await pressButton('Done');
    expect(await screen.findByText('Completed tasks are uploaded')).toBeOnTheScreen();
    expect(taskIds.map((taskId) => getTask(device, taskId).status)).toEqual(
        Array(3).fill(TaskStatus.UPLOADED)
    );
    expect(await site.cmms.getSubmittedEntries()).toMatchObject(
        taskIds.map((taskId) => ({ taskId, minutes: 20 }))
    );
});

test('"Try again" uploads the refused task without repeating the accepted one', async () => {
    const { site, device, taskIds } = await signInAndCompleteTasks(2);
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
    const { site, device } = await signInAndCompleteTasks(1);
    await device.uploadService.uploadAll();
    await renderApp(device);
    await pressButton(/Summary/, 'tab');

    await pressButton(/Receipts/);

    const [{ receipt }] = await site.cmms.getSubmissions();
    expect(
        await screen.findByText(`Receipt ${receipt.receiptNumber}`, { exact: false })
    ).toBeOnTheScreen();
});
