// The fields that Task detail, the inventory and Asset view display.
import { screen } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { ALEX, buildPart, buildTimeEntry, DEFAULT_ASSET } from '../support/builders';
import { getButton } from '../support/buttons';
import { createTaskDevice, TASK_ID } from '../support/createTaskDevice';
import { createTestServices } from '../support/createTestServices';
import { buildAssetDownload, buildHistoryItem } from '../support/catalogBuilders';
import { pressButton, renderApp } from '../support/renderApp';

describe('Task detail', () => {
    async function openTask(taskFields, records) {
        const device = await createTaskDevice(taskFields, records);
        await renderApp(device, RouteName.TASK_DETAIL, { taskId: TASK_ID });
    }

    test('shows the first line of the description as the title, and the rest below it', async () => {
        await openTask({ description: 'Repack the gland\nLock out first.' });

        expect(screen.getByRole('heading', { name: 'Repack the gland' })).toBeOnTheScreen();
        expect(screen.getByText('Lock out first.')).toBeOnTheScreen();
    });

    test('shows the asset with its location', async () => {
        await openTask();

        expect(getButton('Cooling water pump P-101')).toHaveTextContent(/Pump house/);
    });

    test('shows the work order with its number', async () => {
        await openTask();

        expect(getButton('Pump overhaul')).toHaveTextContent(/WO-1042/);
    });

    test('marks a reassigned task with unsubmitted entries as a conflict', async () => {
        const taskEntries = [buildTimeEntry({ taskId: TASK_ID })];

        await openTask({ assigneeId: ALEX.id }, { taskEntries });

        expect(screen.getByText('Needs review')).toBeOnTheScreen();
    });
});

describe('a part', () => {
    const part = buildPart({ partNumber: 'MS-35', description: 'Mechanical seal', qtyOnHand: 4 });

    async function openRoute(routeName, routeParams) {
        const device = await createTaskDevice({}, { parts: [part] });
        await device.catalogSearchService.requestUpdate();
        await renderApp(device, routeName, routeParams);
    }

    test('is listed in Add part with its number, description and quantity on hand', async () => {
        await openRoute(RouteName.ADD_PART, { taskId: TASK_ID });

        await pressButton('Search', 'radio');

        expect(getButton('MS-35')).toHaveTextContent(/Mechanical seal.*4 ea/);
    });

    test('has its description in its own view', async () => {
        await openRoute(RouteName.PART, { partId: part.id });

        expect(screen.getByText('Mechanical seal')).toBeOnTheScreen();
    });
});

describe('Asset view', () => {
    async function openAsset(records) {
        const device = await createTestServices(records);
        await renderApp(device, RouteName.ASSET, { assetId: DEFAULT_ASSET.id });
    }

    test('shows the code and location of the asset', async () => {
        await openAsset();

        expect(screen.getByText('P-101 · Pump house')).toBeOnTheScreen();
    });

    test('shows the labor of each past service', async () => {
        await openAsset({
            assetHistory: [35, 90].map((laborMinutes) => buildHistoryItem({ laborMinutes })),
            assetDownloads: [buildAssetDownload()],
        });

        expect(screen.getByText('35m')).toBeOnTheScreen();
        expect(screen.getByText('1h 30m')).toBeOnTheScreen();
    });
});
