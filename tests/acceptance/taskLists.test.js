import { screen, waitFor, within } from '@testing-library/react-native';
import { createTestDevice } from '../support/createTestDevice';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { chooseSort, closeFilterSheet, getCard, getCardTitles } from '../support/taskLists';
import { createTestSite } from '../support/testSite';

test('check 2: a task claimed offline is pending on Home, and synced after reconnecting', async () => {
    const site = await createTestSite({ tasks: [{ assignee: null, dueDate: '2099-01-01' }] });
    const [{ id: taskId, description: title }] = site.tasks;
    const device = await createTestDevice({ user: site.users.sam });
    device.goOffline();
    await renderApp(device);

    await pressButton('Queue', 'tab');
    await pressButton(`Assign to me: ${title}`);
    await pressButton('Today', 'tab');

    expect(within(getCard(title)).getByText('Assigned')).toBeOnTheScreen();
    expect(within(getCard(title)).getByText('Pending')).toBeOnTheScreen();

    await runAndSettle(() => device.connectivity.setConnected(true));

    await waitFor(() => expect(getCard(title)).not.toHaveTextContent(/Pending/));
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(await device.serverService.readDocument('tasks', taskId)).toMatchObject({
        assigneeId: site.users.sam.id,
    });
});

test("check 12: an asset filter with the work order sort shows that asset's tasks in order", async () => {
    const site = await createTestSite({
        workOrders: ['WO-100', 'WO-11', 'WO-10', 'WO-9'].map((number) => ({ number })),
        tasks: [
            { description: 'Replace the seal', assetIndex: 0, priority: 'urgent' },
            { description: 'Track the belt', assetIndex: 1, priority: 'high' },
            { description: 'Align the coupling', assetIndex: 0, priority: 'normal' },
            { description: 'Repack the gland', assetIndex: 0, priority: 'low' },
        ].map((fields) => ({ ...fields, assignee: null })),
    });
    await renderApp(await createTestDevice({ user: site.users.sam }));
    await pressButton('Queue', 'tab');

    await pressButton('Filters');
    await pressButton('Asset');
    await pressButton(site.assets[0].name);
    await chooseSort('Work order');
    await closeFilterSheet();

    expect(getCardTitles()).toEqual(['Repack the gland', 'Align the coupling', 'Replace the seal']);
});
