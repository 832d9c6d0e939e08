import { screen } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { selectPartEntries } from '../../src/store/selectors/partUsage';
import { createTestDevice } from '../support/createTestDevice';
import { createTestServices } from '../support/createTestServices';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { scanBarcode } from '../support/scanning';
import { createTestSite } from '../support/testSite';

async function openAddPartOffline(site) {
    const device = await createTestDevice({ user: site.users.sam });
    device.goOffline();
    await renderApp(device, RouteName.TASK_DETAIL, { taskId: site.tasks[0].id });
    await pressButton('Part');
    return device;
}

test('check 5: a scanned part with quantity 2 is listed on the task', async () => {
    const site = await createTestSite();
    const [bearing] = site.parts;
    const device = await openAddPartOffline(site);

    await scanBarcode(bearing.barcode);
    await typeText('Quantity', '2');
    await pressButton('Add part');

    const row = await screen.findByRole('button', { name: bearing.partNumber });
    expect(row).toHaveTextContent(/scanned2 ea/);
    expect(selectPartEntries(device.getState(), site.tasks[0].id)).toMatchObject([
        { partId: bearing.id, quantity: 2, scanned: true },
    ]);
});

test('check 6: an unknown barcode shows "Part not found" with manual search', async () => {
    const site = await createTestSite();
    await openAddPartOffline(site);

    await scanBarcode('036000291452');
    expect(screen.getByText('Part not found')).toBeOnTheScreen();

    await pressButton('Search parts');
    await typeText('Part number or description', '6205');
    expect(await screen.findByRole('button', { name: '6205-2RS' })).toBeOnTheScreen();
});

test('check 10: a technician has no "New task" button on Asset view', async () => {
    const site = await createTestSite();
    const [pump] = site.assets;
    await renderApp(await createTestDevice({ user: site.users.sam }));

    await pressButton('Scan', 'tab');
    await scanBarcode(pump.code);

    expect(await screen.findByRole('heading', { name: pump.name })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Report a problem' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New task' })).toBeNull();
});

test('a quantity above the stock is saved after its warning', async () => {
    const site = await createTestSite({ parts: [{ qtyOnHand: 3 }] });
    const device = await openAddPartOffline(site);
    await scanBarcode(site.parts[0].barcode);
    await typeText('Quantity', '5');
    expect(screen.getByText('Only 3 ea on hand')).toBeOnTheScreen();

    await pressButton('Add part');

    expect(selectPartEntries(device.getState(), site.tasks[0].id)).toMatchObject([{ quantity: 5 }]);
});

test('"Asset not found" mentions an unfinished download of the assets', async () => {
    const device = await createTestServices();
    const download = { loadedCount: 1, totalCount: 900, isComplete: false };
    await device.catalogService.storePage('assets', [], { download });
    await renderApp(device, RouteName.SCAN);

    await scanBarcode('X-999');

    expect(screen.getByText('Asset not found')).toBeOnTheScreen();
    expect(screen.getByText(/Assets are still downloading/)).toBeOnTheScreen();
});

test('Asset view downloads a missing history when the connection returns', async () => {
    const site = await createTestSite({
        assetHistory: [{ assetIndex: 1, summary: 'Spliced the belt' }],
    });
    const device = await createTestDevice({ user: site.users.sam });
    device.goOffline();
    await renderApp(device, RouteName.ASSET, { assetId: site.assets[1].id });
    expect(screen.getByText('History not downloaded')).toBeOnTheScreen();

    await runAndSettle(() => device.connectivity.setConnected(true));

    expect(await screen.findByText('Spliced the belt')).toBeOnTheScreen();
});

test('"Show older history" completes the history of an asset', async () => {
    const assetHistory = Array.from({ length: 53 }, () => ({ date: '2020-05-01' }));
    const site = await createTestSite({ assetHistory });
    const device = await createTestDevice({ user: site.users.sam });
    await renderApp(device, RouteName.ASSET, { assetId: site.assets[0].id });
    expect(screen.getByLabelText('Services: 50+')).toBeOnTheScreen();

    await pressButton('Show older history');

    expect(await screen.findByLabelText('Services: 53')).toBeOnTheScreen();
});
