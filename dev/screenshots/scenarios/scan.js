import { pressButton } from '../pageActions.js';

const BEARING_BARCODE = '4006381333931';
const LONG_CODE = 'https://supplier.example/catalog/items?serial=0100401234567890211234567890ABCD';

function openScanTab(page) {
    return page.getByRole('tab', { name: 'Scan' }).click();
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'scan-asset-result',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            const searchBox = page.getByRole('searchbox', { name: 'Type a code, asset or part' });
            await openScanTab(page);
            await control.captureScreen('scan-first-use');
            await control.scanBarcode(BEARING_BARCODE);
            await pressButton(page, 'Back');
            await page.getByRole('button', { name: 'Simulate a scan' }).waitFor();
            await page.keyboard.type('P-101\n');
            await pressButton(page, 'Back');
            await control.captureScreen('scan-recent');
            await control.scanBarcode('X-999');
            await control.captureScreen('scan-not-found');
            await searchBox.fill('flux capacitor');
            await control.captureScreen('scan-no-matches');
            await searchBox.fill('seal');
            await control.captureScreen('scan-search-parts');
            await searchBox.fill('pump');
            await control.captureScreen('scan-search');
            await searchBox.fill('p');
            await pressButton(page, 'More assets');
            await control.captureScreen('asset-picker');
            await pressButton(page, 'Scan');
            await control.captureScreen('asset-picker-scanner');
            await control.scanBarcode(BEARING_BARCODE);
            await control.captureScreen('asset-picker-part-barcode');
            await control.scanBarcode('P-101');
        },
    },
    {
        name: 'scan-not-downloaded',
        user: 'sam',
        network: 'offline',
        settings: { cameraPermission: 'blocked' },
        async prepareScreen(page, control) {
            await openScanTab(page);
            await control.captureScreen('scan-camera-denied');
            await control.runInApp(({ userServices }) =>
                userServices.catalogService.storePage('assets', [], {
                    download: { loadedCount: 500, totalCount: 1260, isComplete: false },
                })
            );
            await page.keyboard.type('X-999\n');
        },
    },
    {
        name: 'scan-long-code',
        user: 'sam',
        network: 'offline',
        settings: { cameraPermission: 'unavailable' },
        async prepareScreen(page, control) {
            await openScanTab(page);
            await control.captureScreen('scan-no-camera');
            await page.keyboard.insertText(LONG_CODE);
            await page.keyboard.press('Enter');
        },
    },
    {
        name: 'inventory-two-panes',
        user: 'sam',
        network: 'offline',
        devices: ['tablet-landscape', 'phone-landscape'],
        async prepareScreen(page, control) {
            await control.openRoute('Inventory');
            await page.getByRole('searchbox').fill('bearing');
            await pressButton(page, /^6205-.?2RS/);
        },
    },
];
