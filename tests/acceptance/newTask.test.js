import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../support/createTestDevice';
import { pressButton, renderApp, typeText } from '../support/renderApp';
import { scanBarcode } from '../support/scanning';
import { createTestSite } from '../support/testSite';

const TITLE = 'Guard is loose on the motor side';

test("check 9: a manager's task from an asset scan is on that asset and notifies the technician", async () => {
    const site = await createTestSite({ tasks: [] });
    const { manager, sam } = site.users;
    const asset = site.assets[1];
    const [managerDevice, samDevice] = await Promise.all(
        [manager, sam].map((user) => createTestDevice({ user }))
    );
    await renderApp(managerDevice);

    await pressButton('Scan', 'tab');
    await scanBarcode(asset.code);
    await pressButton('New task');
    await typeText('Description', TITLE);
    await pressButton(/^Assign to:/);
    await pressButton(/Sam Rivera/, 'radio');
    await pressButton('Save task');

    expect(await screen.findByText('WO-1043 · Sam Rivera')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: asset.name })).toBeOnTheScreen();
    expect(await site.cmms.getRecords('tasks')).toMatchObject([
        { description: TITLE, assetId: asset.id, assigneeId: sam.id },
    ]);
    // The trigger runs after the function has answered, so the technician's app polls for it.
    await waitFor(async () => {
        await samDevice.syncService.runSync();
        expect(samDevice.localNotifications.displayedNotifications).toMatchObject([
            { title: 'WO-1043 assigned to you' },
        ]);
    });
});
