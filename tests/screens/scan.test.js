import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { RouteName } from '../../src/config/routeNames';
import DetailPlaceholder from '../../src/screens/technician/lists/DetailPlaceholder';
import { selectPartEntries } from '../../src/store/selectors/partUsage';
import { ALEX, buildAsset, buildPart, buildTask, DEFAULT_ASSET } from '../support/builders';
import { getButton } from '../support/buttons';
import { createTestServices } from '../support/createTestServices';
import { buildAssetDownload, buildHistoryItem, storePartsPage } from '../support/catalogBuilders';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import {
    findCameraScanner,
    queryHardwareScannerInput,
    scanBarcode,
    typeWithHardwareScanner,
} from '../support/scanning';
import { receiveChange } from '../support/syncControls';
import {
    DEFAULT_WINDOW,
    resizeWindow,
    TABLET_LANDSCAPE,
    TABLET_PORTRAIT,
} from '../support/windowSize';

const SEARCH_LABEL = 'Type a code, asset or part';
const BEARING = buildPart({ description: 'Pump bearing' });

const getHeading = (name) => screen.getByRole('heading', { name });

async function createDevice({ cameraPermission = 'granted', ...options } = {}) {
    const device = await createTestServices({ parts: [BEARING], ...options });
    device.permissions.statusByName.camera = cameraPermission;
    await device.catalogSearchService.requestUpdate();
    return device;
}

async function openScanTab(options) {
    const device = await createDevice(options);
    await renderApp(device);
    await pressButton('Scan', 'tab');
    return device;
}

describe('the Scan tab', () => {
    test("shows an asset's work and history after 1 tap and a scan", async () => {
        await openScanTab({
            tasks: [buildTask({ description: 'Repack the gland', assigneeId: ALEX.id })],
            assetHistory: [buildHistoryItem()],
            assetDownloads: [buildAssetDownload()],
        });

        await scanBarcode('P-101');

        expect(getButton('Repack the gland')).toHaveTextContent(/WO-1042 · Alex Novak/);
        expect(screen.getByText('Replaced the mechanical seal')).toBeOnTheScreen();
    });

    test('opens the asset in a URL without requesting that URL', async () => {
        await openScanTab();
        const fetchSpy = jest
            .spyOn(global, 'fetch')
            .mockRejectedValue(new Error('Unexpected fetch'));

        await scanBarcode('https://cmms.example/assets/P-101');

        expect(getHeading(DEFAULT_ASSET.name)).toBeOnTheScreen();
        expect(fetchSpy).not.toHaveBeenCalled();
        fetchSpy.mockRestore();
    });

    test('shows "Asset not found" for an unknown code', async () => {
        await openScanTab();

        await scanBarcode('X-999');

        expect(screen.getByText('Asset not found')).toBeOnTheScreen();
    });

    test('says that an unknown code may not be downloaded yet', async () => {
        const device = await openScanTab();
        await runAndSettle(() => storePartsPage(device, [], 900));

        await scanBarcode('X-999');

        expect(screen.getByRole('alert')).toHaveTextContent(/X-999\. Parts are still downloading/);
    });

    test('offers a choice when an asset and a part have the same code', async () => {
        await openScanTab({ parts: [buildPart({ barcode: 'P-101' })] });

        await scanBarcode('P-101');

        expect(getButton(DEFAULT_ASSET.name)).toBeOnTheScreen();
        expect(getButton('6205-2RS')).toBeOnTheScreen();
    });

    test('opens the details of a scanned part', async () => {
        await openScanTab();

        await scanBarcode(BEARING.barcode);

        expect(screen.getByLabelText('On hand: 10 ea')).toBeOnTheScreen();
        expect(screen.getByLabelText('Bin: A-14')).toBeOnTheScreen();
    });

    test('offers no task for a scanned part without a timer', async () => {
        await openScanTab({ tasks: [buildTask()] });

        await scanBarcode(BEARING.barcode);

        expect(screen.queryByRole('button', { name: /^Add to WO/ })).toBeNull();
    });

    test('adds a scanned part to the task that has the timer', async () => {
        const task = buildTask();
        const device = await openScanTab({ tasks: [task] });
        await runAndSettle(() => device.timerService.startTimer(task.id));

        await scanBarcode(BEARING.barcode);
        await pressButton('Add to WO-1042');
        await pressButton('Add part');

        expect(selectPartEntries(device.getState(), task.id)).toMatchObject([{ scanned: true }]);
        expect(screen.getByText('WO-1042 · 1 ea used')).toBeOnTheScreen();
    });

    test('searches assets and parts together', async () => {
        await openScanTab();

        await typeText(SEARCH_LABEL, 'pump');

        expect(getButton(DEFAULT_ASSET.name)).toBeOnTheScreen();
        expect(getButton('6205-2RS')).toBeOnTheScreen();
    });

    test('finds the asset Álamos by "alamo"', async () => {
        await openScanTab({ assets: [buildAsset({ name: 'Álamos well' })] });

        await typeText(SEARCH_LABEL, 'alamo');

        expect(getButton('Álamos well')).toBeOnTheScreen();
    });

    test('names both assets and parts when nothing matches', async () => {
        await openScanTab();

        await typeText(SEARCH_LABEL, 'sprocket');

        expect(getHeading('No matching assets or parts')).toBeOnTheScreen();
    });

    test('lists the remaining asset matches under "More assets"', async () => {
        const assets = range(1, 13).map((number) => buildAsset({ name: `Fan ${number}` }));
        await openScanTab({ assets });
        await typeText(SEARCH_LABEL, 'fan');

        await pressButton('More assets');
        await pressButton('Fan 12');

        expect(getHeading('Fan 12')).toBeOnTheScreen();
    });

    test('"Cancel" closes the list of "More assets"', async () => {
        const assets = range(1, 13).map((number) => buildAsset({ name: `Fan ${number}` }));
        await openScanTab({ assets });
        await typeText(SEARCH_LABEL, 'fan');
        await pressButton('More assets');

        await pressButton('Cancel');

        expect(screen.queryByText('Choose an asset')).toBeNull();
    });

    test('opens a code that is typed into the search box and ends with Enter', async () => {
        await openScanTab();
        const event = { nativeEvent: { text: 'p-101' } };

        await runAndSettle(() =>
            fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing', event)
        );

        expect(getHeading(DEFAULT_ASSET.name)).toBeOnTheScreen();
    });

    test('lists each recent record once, newest first', async () => {
        await openScanTab();

        for (const code of ['P-101', BEARING.barcode, 'P-101']) {
            await typeWithHardwareScanner(code);
            await pressButton('Back');
        }

        const titles = screen.getAllByText(/^(Cooling water|6205-2RS)/);
        expect(titles.map((title) => title.props.children)).toEqual([
            DEFAULT_ASSET.name,
            '6205-2RS',
        ]);
    });

    test('drops a deleted part from the recent records', async () => {
        const device = await openScanTab();
        await scanBarcode(BEARING.barcode);
        await pressButton('Back');

        await runAndSettle(() => receiveChange(device, 'parts', BEARING, { isDeleted: true }));

        expect(screen.queryByText('6205-2RS')).toBeNull();
        expect(getButton('Browse parts')).toBeOnTheScreen();
    });

    test('browses the inventory without a task', async () => {
        await openScanTab();

        await pressButton('Browse parts');
        await pressButton('6205-2RS');

        expect(screen.getByText(BEARING.barcode)).toBeOnTheScreen();
    });
});

describe('on a tablet', () => {
    beforeEach(() => resizeWindow(TABLET_LANDSCAPE));
    afterEach(() => resizeWindow(DEFAULT_WINDOW));

    async function openSearchResult(name) {
        await typeText(SEARCH_LABEL, 'pump');
        await pressButton(name);
    }

    test.each([DEFAULT_ASSET.name, '6205-2RS'])('"%s" opens beside the results', async (name) => {
        await openScanTab();

        await openSearchResult(name);

        expect(screen.getByRole('button', { name, selected: true })).toBeOnTheScreen();
        expect(getHeading(name)).toBeOnTheScreen();
    });

    test('clearing the search closes the open result', async () => {
        await openScanTab();
        await openSearchResult('6205-2RS');

        await pressButton('Clear search');

        expect(screen.queryByRole('heading', { name: '6205-2RS' })).toBeNull();
    });

    test('a typed quantity survives a rotation', async () => {
        const task = buildTask();
        const device = await openScanTab({ tasks: [task] });
        await runAndSettle(() => device.timerService.startTimer(task.id));
        await openSearchResult('6205-2RS');
        await pressButton('Add to WO-1042');
        await typeText('Quantity', '7');

        await resizeWindow(TABLET_PORTRAIT);

        expect(screen.getByDisplayValue('7')).toBeOnTheScreen();
    });

    test('a task beside its work order has no link to that work order', async () => {
        const task = buildTask({ description: 'Repack the gland' });
        await renderApp(await createDevice({ tasks: [task] }), RouteName.WORK_ORDER, {
            workOrderId: task.workOrderId,
        });

        await pressButton(/^Repack the gland/);

        expect(screen.getByText('WO-1042 · 1 open task')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /1 open task/ })).toBeNull();
    });

    test('an empty inventory has no detail pane', async () => {
        await renderApp(await createDevice({ parts: [] }), RouteName.INVENTORY);

        expect(getHeading('No parts yet')).toBeOnTheScreen();
        expect(screen.UNSAFE_queryByType(DetailPlaceholder)).toBeNull();
    });

    test('a part opens beside the inventory', async () => {
        await renderApp(await createDevice(), RouteName.INVENTORY);

        await pressButton('6205-2RS');

        expect(screen.getByRole('button', { name: '6205-2RS', selected: true })).toBeOnTheScreen();
        expect(getHeading('6205-2RS')).toBeOnTheScreen();
    });
});

describe('the scanner', () => {
    test('reads "P-101\\r\\n" from a hardware scanner with the camera denied', async () => {
        await openScanTab({ cameraPermission: 'blocked' });

        await runAndSettle(() => fireEvent.changeText(queryHardwareScannerInput(), 'P-101\r\n'));

        expect(getHeading(DEFAULT_ASSET.name)).toBeOnTheScreen();
    });

    test('does not raise the soft keyboard', async () => {
        await openScanTab();

        expect(queryHardwareScannerInput()).toHaveProp('showSoftInputOnFocus', false);
    });

    test('asks for the camera permission on first use', async () => {
        const device = await openScanTab({ cameraPermission: 'requestable' });

        expect(device.permissions.requestPermission.mock.calls).toEqual([['camera']]);
        expect(await findCameraScanner()).toHaveProp('isActive', true);
    });

    test('says when the camera is denied', async () => {
        await openScanTab({ cameraPermission: 'blocked' });

        expect(getHeading('Enable camera in settings')).toBeOnTheScreen();
    });

    test('leads to the system settings when the camera is denied', async () => {
        const device = await openScanTab({ cameraPermission: 'blocked' });

        await pressButton('Open settings');

        expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
    });

    test('starts the camera when the user returns with the permission granted', async () => {
        const device = await openScanTab({ cameraPermission: 'blocked' });

        await runAndSettle(() => device.appLifecycle.setState('background'));
        device.permissions.statusByName.camera = 'granted';
        await runAndSettle(() => device.appLifecycle.setState('active'));

        expect(await findCameraScanner()).toHaveProp('isActive', true);
    });

    test('says when the device has no camera', async () => {
        await openScanTab();
        const scanner = await findCameraScanner();

        await runAndSettle(() => fireEvent(scanner, 'unavailable'));

        expect(getHeading('No camera available')).toBeOnTheScreen();
    });

    test('switches the torch on', async () => {
        await openScanTab();

        await pressButton('Turn the light on');

        expect(await findCameraScanner()).toHaveProp('isTorchOn', true);
    });

    test('stops the camera and the torch on another tab', async () => {
        await openScanTab();
        await pressButton('Turn the light on');

        await pressButton('Today', 'tab');

        expect((await findCameraScanner()).props).toMatchObject({
            isActive: false,
            isTorchOn: false,
        });
    });

    test('stops both inputs under the app lock', async () => {
        const device = await openScanTab();
        const lock = { ...device.getState().lock, isLocked: true };
        device.biometrics.authenticateUser.mockResolvedValue(false);

        await runAndSettle(() => device.store.setState({ lock }));

        expect(await findCameraScanner()).toHaveProp('isActive', false);
        expect(queryHardwareScannerInput()).toBeNull();
    });

    test('does not reopen an asset whose tag is still in view on return', async () => {
        const device = await openScanTab();
        await scanBarcode('P-101');
        await runAndSettle(() => device.clock.advanceSeconds(10));
        await pressButton('Back');

        await scanBarcode('P-101');

        expect(getHeading('Recent')).toBeOnTheScreen();
    });

    test('reads a code again after it was out of view for 2 seconds', async () => {
        const device = await openScanTab();
        await scanBarcode('P-101');
        await pressButton('Back');
        await runAndSettle(() => device.clock.advanceSeconds(2));

        await scanBarcode('P-101');

        expect(getHeading(DEFAULT_ASSET.name)).toBeOnTheScreen();
    });
});
