import { pressButton, scrollToHeading } from '../pageActions.js';

const TASK_ID = 'task-1042-1';
const BEARING_ID = 'part-6205-2RS';
const GREASE_BARCODE = '012345678905';
const SHARED_BARCODE = '5901234123457';
const UNKNOWN_BARCODE = '036000291452';
const LONG_TEXT_PART = {
    id: 'part-long-text',
    partNumber: 'CARTRIDGE-SEAL-5610Q-SIC/SIC-FKM-316SS-048MM',
    barcode: 'SEAL-5610Q',
    description:
        'Single cartridge mechanical seal with quench and drain, silicon carbide faces, for the cooling water pumps',
    unit: 'complete sets',
    qtyOnHand: 1250.5,
    binLocation: 'North mezzanine cage 12-B-04',
};

function typeQuery(page, query) {
    return page.getByRole('searchbox').last().fill(query);
}

async function addPart(page, buttonName) {
    await pressButton(page, buttonName);
    await page.getByRole('alert').filter({ hasText: 'Added' }).click();
    await page.getByLabel('Quantity').waitFor({ state: 'detached' });
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'part-delete',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('TaskDetail', { taskId: TASK_ID });
            await pressButton(page, 'Part');
            await control.captureScreen('add-part-scanner');
            await control.scanBarcode(UNKNOWN_BARCODE);
            await control.captureScreen('add-part-not-found');
            await pressButton(page, 'Search parts');
            await control.captureScreen('add-part-used-before');
            await typeQuery(page, 'flux capacitor');
            await control.captureScreen('add-part-no-matches');
            await typeQuery(page, '6205');
            await pressButton(page, /^6205-.?2RS/);
            await pressButton(page, 'One more');
            await control.captureScreen('add-part-above-stock');
            await addPart(page, 'Add and scan next');
            await control.scanBarcode(SHARED_BARCODE);
            await control.captureScreen('add-part-shared-barcode');
            await page.getByRole('dialog').getByRole('button').first().click();
            await addPart(page, 'Add and scan next');
            await control.scanBarcode(GREASE_BARCODE);
            await page.getByLabel('Quantity').fill('1,000');
            await pressButton(page, 'Add part');
            await control.captureScreen('add-part-invalid-quantity');
            await page.getByLabel('Quantity').fill('0.25');
            await addPart(page, 'Add part');
            await control.receiveDocument('taskEntries', {
                id: 'colleague-bearing',
                type: 'partUsage',
                taskId: TASK_ID,
                authorId: 'user-alex',
                createdAt: await control.runInApp(({ adapters }) => adapters.clock.getTime()),
                submissionId: null,
                isSubmitted: false,
                partId: BEARING_ID,
                partNumber: '6205-2RS',
                unit: 'ea',
                quantity: 1,
                scanned: true,
            });
            await scrollToHeading(page, /^Parts/);
            await control.captureScreen('parts-section');
            await pressButton(page, /^6205-.?2RS/);
            await control.captureScreen('part-entries');
            await pressButton(page, /^By you/);
            await control.captureScreen('part-edit');
            await pressButton(page, 'Delete');
        },
    },
    {
        name: 'add-part-long-text',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('Inventory');
            await control.captureScreen('inventory');
            await control.openRoute('Part', { partId: 'part-deleted' });
            await control.captureScreen('part-deleted');
            await control.openRoute('Part', { partId: BEARING_ID });
            await control.captureScreen('part-details');
            await pressButton(page, 'Back');
            await control.receiveDocument('parts', LONG_TEXT_PART);
            await control.runInApp(async ({ userServices }, taskId) => {
                await userServices.catalogSearchService.requestUpdate();
                await userServices.timerService.startTimer(taskId);
            }, TASK_ID);
            await typeQuery(page, 'mechanical seal');
            await control.captureScreen('inventory-long-text');
            await pressButton(page, /^CARTRIDGE/);
            await control.captureScreen('part-details-with-timer');
            await pressButton(page, /^Add to/);
        },
    },
    {
        name: 'add-part-read-only',
        user: 'sam',
        network: 'offline',
        settings: { cameraPermission: 'blocked' },
        async prepareScreen(page, control) {
            await control.openRoute('AddPart', { taskId: TASK_ID });
            await control.captureScreen('add-part-camera-denied');
            await pressButton(page, 'Close');
            await control.updateDeviceSettings({ cameraPermission: 'granted', hasCamera: false });
            await control.runInApp(({ userServices }) =>
                userServices.catalogService.storePage('parts', [], {
                    download: { loadedCount: 8000, totalCount: 20140, isComplete: false },
                })
            );
            await control.openRoute('AddPart', { taskId: TASK_ID });
            await page.getByRole('heading', { name: 'No camera available' }).waitFor();
            await page.keyboard.type(`${UNKNOWN_BARCODE}\n`);
            await control.captureScreen('add-part-no-camera');
            await pressButton(page, 'Search parts');
            await control.captureScreen('add-part-downloading');
            await control.openRoute('Part', { partId: 'part-not-downloaded' });
            await control.captureScreen('part-not-downloaded');
            await pressButton(page, 'Go back');
            await control.receiveDocument('tasks', { id: TASK_ID, submissionId: 'submission-1' });
        },
    },
    {
        name: 'inventory-loading',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('Inventory');
            await typeQuery(page, 'mm');
            const footer = page.getByText(/^These are the best matches/);
            await footer.scrollIntoViewIfNeeded();
            // The footer moves when FlashList has measured the last rows.
            await page.getByRole('button', { name: /^CYL/ }).last().waitFor();
            await footer.evaluate((element) => element.scrollIntoView());
            await control.captureScreen('inventory-best-matches');
            await typeQuery(page, '');
            await control.runInApp(async ({ userServices }) => {
                await userServices.catalogService.clearCatalog();
                await userServices.catalogSearchService.requestUpdate();
            });
            await control.captureScreen('inventory-empty');
            await control.runInApp(({ userServices: { store, catalogSearchService } }) => {
                store.setState({ isCatalogLoaded: false });
                catalogSearchService.indexStore.setState({ parts: undefined });
            });
        },
    },
];
