import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { RouteName } from '../../src/config/routeNames';
import { formatDayMonth, formatMonthYear, formatTime } from '../../src/utils/dateFormat';
import {
    ALEX,
    buildAsset,
    buildTask,
    DEFAULT_ASSET,
    MANAGER,
    TEST_DATE,
    TEST_TIME,
} from '../support/builders';
import { getButton } from '../support/buttons';
import { createTestServices } from '../support/createTestServices';
import { buildAssetDownload, buildHistoryItem } from '../support/catalogBuilders';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { scanBarcode } from '../support/scanning';
import { receiveChange } from '../support/syncControls';

const getHeading = (name) => screen.getByRole('heading', { name });

async function openAsset(options) {
    const device = await createTestServices(options);
    const routeParams = { assetId: DEFAULT_ASSET.id };
    return { device, ...(await renderApp(device, RouteName.ASSET, routeParams)) };
}

describe('Asset view', () => {
    const HISTORY_RECORDS = {
        assetHistory: [
            buildHistoryItem({ date: '2025-03-02', summary: 'Aligned the coupling' }),
            buildHistoryItem({ date: '2026-10-14', laborMinutes: 35, parts: ['MS-35', 'OR-220'] }),
        ],
        assetDownloads: [buildAssetDownload()],
    };

    test('sums up the history', async () => {
        await openAsset(HISTORY_RECORDS);

        const lastServiceText = formatDayMonth('2026-10-14', TEST_DATE);
        expect(screen.getByLabelText('Services: 2')).toBeOnTheScreen();
        expect(screen.getByLabelText('Labor: 1h 35m')).toBeOnTheScreen();
        expect(screen.getByLabelText(`Last service: ${lastServiceText}`)).toBeOnTheScreen();
    });

    test('names the technician and the parts of a service', async () => {
        await openAsset(HISTORY_RECORDS);

        expect(screen.getByText(/Alex Novak\sParts: MS-35, OR-220/)).toBeOnTheScreen();
    });

    test('charts only the labor of the last 12 months', async () => {
        await openAsset(HISTORY_RECORDS);

        const expectedLabel = `Labor by month. ${formatMonthYear('2026-10-01')}: 35 minutes`;
        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });

    test('says when the history was saved', async () => {
        await openAsset(HISTORY_RECORDS);

        expect(getHeading(`History · saved at ${formatTime(TEST_TIME)}`)).toBeOnTheScreen();
    });

    describe('with work on a task that is still open', () => {
        beforeEach(async () => {
            const task = buildTask();
            const handoverItem = buildHistoryItem({ taskId: task.id, date: TEST_DATE });
            const assetHistory = [...HISTORY_RECORDS.assetHistory, handoverItem];
            await openAsset({ ...HISTORY_RECORDS, tasks: [task], assetHistory });
        });

        test('keeps the date of the last finished service', () => {
            const lastServiceText = formatDayMonth('2026-10-14', TEST_DATE);

            expect(screen.getByLabelText(`Last service: ${lastServiceText}`)).toBeOnTheScreen();
        });

        test('marks that work in the history', () => {
            expect(screen.getByText(/not finished/)).toBeOnTheScreen();
        });
    });

    test('counts a task that was handed over and then finished as one service', async () => {
        const assetHistory = range(2).map(() => buildHistoryItem({ taskId: 'task-finished' }));

        await openAsset({ ...HISTORY_RECORDS, assetHistory });

        expect(screen.getByLabelText('Services: 1')).toBeOnTheScreen();
    });

    test('marks a partial history, whose older pages need a connection', async () => {
        const download = buildAssetDownload({ olderHistoryCursor: ['2026-10-14', 'history-1'] });
        await openAsset({ assetHistory: [buildHistoryItem()], assetDownloads: [download] });

        expect(screen.getByLabelText('Services: 1+')).toBeOnTheScreen();
        expect(screen.getByText(/earlier months are not fully downloaded/)).toBeOnTheScreen();
        expect(getButton('Show older history')).toBeDisabled();
    });

    test('says when the history is not downloaded', async () => {
        await openAsset();

        expect(getHeading('History not downloaded')).toBeOnTheScreen();
    });

    test('says why the history failed to load', async () => {
        const { device } = await openAsset();
        const serverError = new AppError(ErrorCode.SERVER_UNAVAILABLE, 'HTTP 500');
        device.backend.queryDocuments.mockRejectedValue(serverError);

        await runAndSettle(() => device.serverService.setConnected(true));

        expect(screen.getByText('The server has a problem right now.')).toBeOnTheScreen();
    });

    test('refreshes once for reconnections in quick succession', async () => {
        const { device } = await openAsset();
        const refreshSpy = jest
            .spyOn(device.assetService, 'refreshAssetOverview')
            .mockResolvedValue();

        for (const isConnected of [true, false, true]) {
            await runAndSettle(() => device.serverService.setConnected(isConnected));
        }

        expect(refreshSpy).toHaveBeenCalledTimes(1);
    });

    test('says when the asset has never been serviced', async () => {
        await openAsset({ assetDownloads: [buildAssetDownload()] });

        expect(getHeading('No services yet')).toBeOnTheScreen();
    });

    test('says when the asset was deleted', async () => {
        const { device } = await openAsset();

        await runAndSettle(() =>
            receiveChange(device, 'assets', DEFAULT_ASSET, { isDeleted: true })
        );

        expect(getHeading('Asset not found')).toBeOnTheScreen();
    });

    test('claims a queued task offline', async () => {
        await openAsset({
            tasks: [buildTask({ description: 'Repack the gland', assigneeId: null })],
        });

        await pressButton('Assign to me: Repack the gland');

        expect(getButton('Repack the gland')).toHaveTextContent(/WO-1042 · You.*Pending/);
    });

    test('lists the tasks beyond the first 5 on request', async () => {
        await openAsset({ tasks: range(7).map(() => buildTask({ assigneeId: ALEX.id })) });

        await pressButton('Show more tasks');

        expect(screen.getAllByText('WO-1042 · Alex Novak')).toHaveLength(7);
    });

    test.each([
        ['Report a problem', ALEX, RouteName.NEW_PROBLEM_REPORT],
        ['New task', MANAGER, RouteName.NEW_TASK],
    ])('opens "%s" with the asset filled in', async (label, user, name) => {
        const { navigationRef } = await openAsset({ user });

        await pressButton(label);

        const params = { assetId: DEFAULT_ASSET.id };
        expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
    });
});

describe('the asset field', () => {
    const CONVEYOR = buildAsset({ code: 'CV-3', name: 'Conveyor', location: 'Packing hall' });

    async function openForm() {
        const device = await createTestServices({ assets: [DEFAULT_ASSET, CONVEYOR] });
        await device.catalogSearchService.requestUpdate();
        await renderApp(device, RouteName.NEW_PROBLEM_REPORT, {});
    }

    test('takes an asset that is found by its location', async () => {
        await openForm();

        await pressButton('Asset: Choose or scan');
        await typeText('Asset name, code or location', 'packing');
        await pressButton('Conveyor');

        expect(getButton('Asset: Conveyor')).toBeOnTheScreen();
    });

    test('takes a scanned asset', async () => {
        await openForm();

        await pressButton('Scan an asset tag');
        await scanBarcode('CV-3');

        expect(getButton('Asset: Conveyor')).toBeOnTheScreen();
    });
});
