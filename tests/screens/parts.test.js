import { screen } from '@testing-library/react-native';
import { RouteName } from '../../src/config/routeNames';
import { selectPartEntries } from '../../src/store/selectors/partUsage';
import { ALEX, buildPart, buildTask } from '../support/builders';
import { getButton, pressButtonTwice } from '../support/buttons';
import { createTestServices } from '../support/createTestServices';
import { buildHistoryItem, buildPartEntry, storePartsPage } from '../support/catalogBuilders';
import { pressButton, renderApp, runAndSettle, typeText } from '../support/renderApp';
import { scanBarcode, typeWithHardwareScanner } from '../support/scanning';
import { receiveChange } from '../support/syncControls';

const SEARCH_LABEL = 'Part number or description';
const TASK = buildTask();
const BEARING = buildPart({ qtyOnHand: 3 });
const GREASE = buildPart({
    partNumber: 'GR-EP2',
    barcode: '012345678905',
    description: 'Lithium grease',
    unit: 'kg',
});

async function openRoute(routeName, { cameraPermission = 'granted', ...records } = {}) {
    const device = await createTestServices({
        tasks: [TASK],
        parts: [BEARING, GREASE],
        ...records,
    });
    device.permissions.statusByName.camera = cameraPermission;
    await device.catalogSearchService.requestUpdate();
    await renderApp(device, routeName, { taskId: TASK.id });
    return device;
}

const openAddPart = (options) => openRoute(RouteName.ADD_PART, options);
const openTask = (options) => openRoute(RouteName.TASK_DETAIL, options);
const getEntries = (device) => selectPartEntries(device.getState(), TASK.id);
const buildBearingEntry = (fields) => buildPartEntry(BEARING, { taskId: TASK.id, ...fields });

async function openQuantitySheet(options) {
    const device = await openAddPart(options);
    await scanBarcode(BEARING.barcode);
    return device;
}

async function searchParts(query) {
    await pressButton('Search', 'radio');
    await typeText(SEARCH_LABEL, query);
}

describe('scanning a part', () => {
    test('takes 2 taps from Task detail', async () => {
        await openTask();

        await pressButton('Part');
        await scanBarcode(BEARING.barcode);
        await pressButton('Add part');

        expect(getButton('6205-2RS')).toHaveTextContent(/scanned1 ea/);
    });

    test.each([
        ['036000291452', '0036000291452'],
        ['0036000291452', '036000291452'],
        ['4006381333931', ']C1010400638133393110LOT7'],
    ])('finds the barcode %s when %s is scanned', async (barcode, scannedText) => {
        await openAddPart({ parts: [buildPart({ partNumber: 'MS-35', barcode }), GREASE] });

        await scanBarcode(scannedText);

        expect(screen.getByRole('heading', { name: 'MS-35' })).toBeOnTheScreen();
    });

    test('keeps the internal codes 00123 and 123 distinct', async () => {
        const parts = ['00123', '123'].map((barcode) =>
            buildPart({ partNumber: `Part ${barcode}`, barcode })
        );
        await openAddPart({ parts });

        await scanBarcode('123');

        expect(screen.getByRole('heading', { name: 'Part 123' })).toBeOnTheScreen();
    });

    test('prompts and vibrates once for a code reported 30 times in a second', async () => {
        const device = await openAddPart();

        for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
            await scanBarcode(BEARING.barcode);
        }

        expect(screen.getAllByLabelText('Quantity')).toHaveLength(1);
        expect(device.haptics.vibrate).toHaveBeenCalledTimes(1);
    });

    test('ignores another code while the quantity sheet is open', async () => {
        await openQuantitySheet();

        await scanBarcode(GREASE.barcode);

        expect(screen.getByRole('heading', { name: '6205-2RS' })).toBeOnTheScreen();
    });

    test('offers a choice between parts that share a barcode', async () => {
        const shieldedBearing = buildPart({ partNumber: '6205-ZZ' });
        const device = await openQuantitySheet({ parts: [BEARING, shieldedBearing] });
        expect(getButton('6205-2RS')).toBeOnTheScreen();

        await pressButton('6205-ZZ');
        await pressButton('Add part');

        expect(getEntries(device)).toMatchObject([{ partId: shieldedBearing.id, scanned: true }]);
    });

    test('"Add and scan next" records several parts in a row', async () => {
        const device = await openQuantitySheet();

        await pressButton('Add and scan next');
        await scanBarcode(GREASE.barcode);
        await pressButton('Add part');

        expect(getEntries(device)).toMatchObject([{ partId: BEARING.id }, { partId: GREASE.id }]);
    });

    test('does not prompt again for a label that stayed in view behind the sheet', async () => {
        const device = await openQuantitySheet();
        for (let second = 0; second < 5; second += 1) {
            await runAndSettle(() => device.clock.advanceSeconds(1));
            await scanBarcode(BEARING.barcode);
        }

        await pressButton('Add and scan next');
        await scanBarcode(BEARING.barcode);

        expect(screen.queryByLabelText('Quantity')).toBeNull();
    });

    test('accepts a hardware scanner with the camera denied', async () => {
        const device = await openAddPart({ cameraPermission: 'blocked' });

        await typeWithHardwareScanner(BEARING.barcode);
        await pressButton('Add part');

        expect(getEntries(device)).toMatchObject([{ partId: BEARING.id, scanned: true }]);
    });

    test('names an unknown code', async () => {
        await openAddPart();

        await scanBarcode('036000291452');

        expect(screen.getByText('No part has the code 036000291452.')).toBeOnTheScreen();
        expect(screen.queryByText(/are on this device/)).toBeNull();
    });

    test('recognizes an asset tag', async () => {
        await openAddPart();

        await scanBarcode('P-101');

        expect(screen.getByText("That is an asset tag. Scan a part's barcode.")).toBeOnTheScreen();
    });

    test('adds a note to "Part not found" while the download is unfinished', async () => {
        const device = await openAddPart();
        await runAndSettle(() => storePartsPage(device, [], 900));

        await scanBarcode('036000291452');

        expect(screen.getByText('Part not found')).toBeOnTheScreen();
        expect(screen.getByText(/2 of 900 are on this device/)).toBeOnTheScreen();
    });

    test('removes "Part not found" when the download finishes', async () => {
        const device = await openAddPart({ parts: [GREASE] });
        await runAndSettle(() => storePartsPage(device, [], 2));
        await scanBarcode(BEARING.barcode);
        expect(screen.getByText('Part not found')).toBeOnTheScreen();

        await runAndSettle(() => storePartsPage(device, [BEARING], 2));

        expect(screen.queryByText('Part not found')).toBeNull();
    });

    test('"Scan again" reads the same code again at once', async () => {
        await openAddPart();
        await scanBarcode('036000291452');
        await pressButton('Scan again');
        expect(screen.queryByText('Part not found')).toBeNull();

        await scanBarcode('036000291452');

        expect(screen.getByText('Part not found')).toBeOnTheScreen();
    });

    test("is not offered on a colleague's task", async () => {
        await openAddPart({ tasks: [{ ...TASK, assigneeId: ALEX.id }] });

        expect(screen.getByText('Parts cannot be added')).toBeOnTheScreen();
    });
});

describe('searching for a part', () => {
    const PARTS = [
        BEARING,
        buildPart({ partNumber: '6206-2RS', barcode: '' }),
        buildPart({ partNumber: 'IMP-160', barcode: '', description: 'Pump impeller' }),
        buildPart({ partNumber: 'GK-12', barcode: '', description: 'Álamos gasket' }),
    ];

    test.each([
        ['alamo', 'GK-12'],
        ['62052rs', '6205-2RS'],
        ['2rs 6205', '6205-2RS'],
        ['impaller', 'IMP-160'],
        ['6205', '6205-2RS'],
        [BEARING.barcode, '6205-2RS'],
    ])('"%s" finds only %s', async (query, expectedPartNumber) => {
        await openAddPart({ parts: PARTS });

        await searchParts(query);

        const listedParts = PARTS.filter((part) => screen.queryByText(part.partNumber));
        expect(listedParts).toMatchObject([{ partNumber: expectedPartNumber }]);
    });

    test('works with the camera denied, and records the part as not scanned', async () => {
        const device = await openAddPart({ cameraPermission: 'blocked' });

        await searchParts('grease');
        await pressButton('GR-EP2');
        await pressButton('Add part');

        expect(getEntries(device)).toMatchObject([{ partId: GREASE.id, scanned: false }]);
    });

    test('offers the parts used on this asset before the inventory', async () => {
        await openAddPart({ assetHistory: [buildHistoryItem({ parts: ['GR-EP2', 'OLD-1'] })] });

        await pressButton('Search', 'radio');

        const texts = screen.getAllByText(/^(Used on|All parts|GR-EP2|6205-2RS|OLD-1)/);
        expect(texts.map((text) => text.props.children)).toEqual([
            'Used on this asset before',
            'GR-EP2',
            'All parts',
            '6205-2RS',
            'GR-EP2',
        ]);
    });

    test('says when nothing matches', async () => {
        await openAddPart();

        await searchParts('sprocket');

        expect(screen.getByText('No matching parts')).toBeOnTheScreen();
    });

    test('shows a stock change in the open results', async () => {
        const device = await openAddPart();
        await searchParts('6205');

        await runAndSettle(() => receiveChange(device, 'parts', BEARING, { qtyOnHand: 0 }));

        expect(getButton('6205-2RS')).toHaveTextContent(/None on hand/);
    });
});

describe('the quantity sheet', () => {
    test.each([
        ['12,5', 12.5],
        ['12.5', 12.5],
        [' 2 ', 2],
        ['9999', 9999],
    ])('saves "%s" as %d', async (text, quantity) => {
        const device = await openQuantitySheet();

        await typeText('Quantity', text);
        await pressButton('Add part');

        expect(getEntries(device)).toMatchObject([{ quantity }]);
    });

    test.each([
        ['1,000', /thousands or decimals/],
        ['1,2,3', /one decimal mark/],
        ['1e3', /only digits/],
        ['0', /more than 0/],
        ['10000', /at most 9,?999/],
        ['', /Enter a number/],
    ])('refuses "%s" with its cause, and keeps the input', async (text, expectedMessage) => {
        const device = await openQuantitySheet();

        await typeText('Quantity', text);
        await pressButton('Add part');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(text);
        expect(getEntries(device)).toEqual([]);
    });

    test('steps a decimal quantity without rounding residue', async () => {
        await openQuantitySheet();
        await typeText('Quantity', '1.1');

        await pressButton('One less');

        expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0.1');
    });

    test.each([
        ['1', 'One less'],
        ['9999', 'One more'],
    ])('at %s disables "%s"', async (text, name) => {
        await openQuantitySheet();

        await typeText('Quantity', text);

        expect(screen.getByRole('button', { name })).toBeDisabled();
    });

    test('does not warn about a quantity that equals the stock', async () => {
        await openQuantitySheet();

        await typeText('Quantity', '3');

        expect(screen.queryByText(/on hand/)).toBeNull();
    });

    test('warns when the quantity and the earlier additions exceed the stock', async () => {
        await openQuantitySheet({ taskEntries: [buildBearingEntry({ quantity: 2 })] });

        await pressButton('One more');

        expect(screen.getByText('Also on this task: 2 ea')).toBeOnTheScreen();
        expect(screen.getByText('Only 3 ea on hand')).toBeOnTheScreen();
    });

    test('saves once on a double tap', async () => {
        const device = await openQuantitySheet();

        await pressButtonTwice('Add part');

        expect(getEntries(device)).toHaveLength(1);
    });

    test('reports a full disk and keeps the input', async () => {
        const device = await openQuantitySheet();
        await typeText('Quantity', '2');
        device.storage.isFull = true;

        await pressButton('Add part');

        expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
    });

    test('asks before it discards a changed quantity', async () => {
        await openQuantitySheet();
        await typeText('Quantity', '2');

        await pressButton('Close sheet');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('restores a typed quantity after a restart', async () => {
        const device = await openQuantitySheet();
        await typeText('Quantity', '7');
        screen.unmount();
        await device.restartApp();
        await device.catalogService.loadCatalog();

        await renderApp(device, RouteName.ADD_PART, { taskId: TASK.id });
        await scanBarcode(BEARING.barcode);

        expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('7');
    });

    test('still saves when the task is reassigned while it is open', async () => {
        const device = await openQuantitySheet();
        await runAndSettle(() => receiveChange(device, 'tasks', TASK, { assigneeId: ALEX.id }));

        await pressButton('Add part');

        expect(getEntries(device)).toHaveLength(1);
    });
});

describe("a task's parts", () => {
    test('show 3 in total after the same part is added as 2, then 1', async () => {
        await openTask({ taskEntries: [buildBearingEntry({ quantity: 2 })] });

        await pressButton('Add another part');
        await scanBarcode(BEARING.barcode);
        await pressButton('Add part');

        expect(getButton('6205-2RS')).toHaveTextContent(/3 ea/);
    });

    test('show an edited quantity', async () => {
        await openTask({ taskEntries: [buildBearingEntry()] });

        await pressButton('6205-2RS');
        await typeText('Quantity', '4');
        await pressButton('Save quantity');

        expect(getButton('6205-2RS')).toHaveTextContent(/4 ea/);
    });

    test('omit a deleted part', async () => {
        const device = await openTask({ taskEntries: [buildBearingEntry()] });

        await pressButton('6205-2RS');
        await pressButton('Delete');
        await pressButton('Delete part');

        expect(getEntries(device)).toEqual([]);
        expect(getButton('Scan or search for a part')).toBeOnTheScreen();
    });

    test("name a colleague's usage and keep it read-only", async () => {
        await openTask({ taskEntries: [buildBearingEntry({ authorId: ALEX.id })] });

        expect(screen.getByText(/1 ea by Alex Novak/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: '6205-2RS' })).toBeNull();
    });

    test("let the user edit only their own entry in a part's total", async () => {
        const taskEntries = [buildBearingEntry({ authorId: ALEX.id }), buildBearingEntry()];
        const device = await openTask({ taskEntries });
        await pressButton('6205-2RS');
        expect(screen.queryByRole('button', { name: 'By Alex Novak' })).toBeNull();

        await pressButton('By you');
        await pressButton('One more');
        await pressButton('Save quantity');

        expect(getEntries(device)).toMatchObject([{ quantity: 1 }, { quantity: 2 }]);
    });
});
