import { screen, waitFor, within } from '@testing-library/react-native';
import Sortable from 'react-native-sortables';
import { ALEX, buildTask, SAM } from '../support/builders';
import { createTestDevice } from '../support/createTestDevice';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { acceptSignIn, CREDENTIALS } from '../support/sessionControls';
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

test('pinned cards keep their dragged order after a restart', async () => {
    const tasks = ['Replace the seal', 'Track the belt'].map((description, index) =>
        buildTask({ description, pinned: true, pinOrder: index + 1 })
    );
    const device = await createTestServices({ tasks });
    await renderApp(device);
    // Jest computes no layout for a drag gesture, so the test calls the grid's handler.
    const { data: rows, onDragEnd } = screen.UNSAFE_getByType(Sortable.Grid.type).props;

    await runAndSettle(() => onDragEnd({ data: [rows[1], rows[0]], toIndex: 0 }));
    screen.unmount();
    await device.restartApp();
    await renderApp(device);

    expect(getCardTitles()).toEqual(['Track the belt', 'Replace the seal']);
});

test.each([
    ['Sam', ['Replace the seal'], SAM],
    ['Alex', ['Replace the seal', 'Track the belt'], ALEX],
])("after Sam's filter and sign-out, the queue of %s is %j", async (_, expectedTitles, user) => {
    const device = await createTestServices({
        tasks: [
            buildTask({ description: 'Replace the seal', priority: 'urgent', assigneeId: null }),
            buildTask({ description: 'Track the belt', assigneeId: null }),
        ],
    });
    await renderApp(device);
    await pressButton('Queue', 'tab');
    await pressButton('Filters');
    await pressButton('Urgent', 'checkbox');
    await runAndSettle(() => device.sessionService.signOut());

    acceptSignIn(device, user);
    await runAndSettle(() => device.signIn(CREDENTIALS));
    await pressButton('Queue', 'tab');

    expect(getCardTitles()).toEqual(expectedTitles);
});
