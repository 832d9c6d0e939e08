const TASK_ID = 'task-1042-1';
const BEARING_BARCODE = '4006381333931';
const GREASE_BARCODE = '012345678905';
const SHARED_BARCODE = '5901234123457';
const UNKNOWN_BARCODE = '036000291452';

function pressButton(page, name) {
    return page.getByRole('button', { name, exact: true }).last().click();
}

function typeQuery(page, query) {
    return page.getByRole('searchbox').last().fill(query);
}

function scrollToHeading(page, name) {
    return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

/** @type {import('../loadScenarios.js').Scenario[]} */
export const scenarios = [
    {
        name: 'part-edit',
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
            await typeQuery(page, '6205');
            await pressButton(page, /^6205-2RS/);
            await pressButton(page, 'One more');
            await control.captureScreen('add-part-above-stock');
            await pressButton(page, 'Add and scan next');
            await page.getByRole('alert').filter({ hasText: 'Added' }).click();
            await control.scanBarcode(SHARED_BARCODE);
            await control.captureScreen('add-part-shared-barcode');
            await page.getByRole('dialog').getByRole('button').first().click();
            await pressButton(page, 'Add and scan next');
            await page.getByRole('alert').filter({ hasText: 'Added' }).click();
            await control.scanBarcode(GREASE_BARCODE);
            await page.getByLabel('Quantity').fill('1,000');
            await pressButton(page, 'Add part');
            await control.captureScreen('add-part-invalid-quantity');
            await page.getByLabel('Quantity').fill('0.25');
            await pressButton(page, 'Add part');
            await control.receiveDocument('taskEntries', {
                id: 'colleague-bearing',
                type: 'partUsage',
                taskId: TASK_ID,
                authorId: 'user-alex',
                createdAt: Date.now(),
                submissionId: null,
                isSubmitted: false,
                partId: 'part-6205-2RS',
                partNumber: '6205-2RS',
                unit: 'ea',
                quantity: 1,
                scanned: true,
            });
            await scrollToHeading(page, /^Parts/);
            await control.captureScreen('parts-section');
            await pressButton(page, /^6205-2RS/);
            await control.captureScreen('part-entries');
            await pressButton(page, /^By you/);
        },
    },
    {
        name: 'inventory',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await page.getByRole('tab', { name: 'Scan' }).click();
            await control.captureScreen('scan-first-use');
            await control.scanBarcode(BEARING_BARCODE);
            await control.captureScreen('part-details');
            await control.runInApp(
                ({ userServices }, taskId) => userServices.timerService.startTimer(taskId),
                TASK_ID
            );
            await control.captureScreen('part-details-with-timer');
            await pressButton(page, 'Back');
            await page.getByRole('button', { name: 'Simulate a scan' }).waitFor();
            await page.keyboard.type('P-101\n');
            await pressButton(page, 'Back');
            await control.captureScreen('scan-recent');
            await control.scanBarcode('X-999');
            await control.captureScreen('scan-not-found');
            await typeQuery(page, 'pump');
            await control.captureScreen('scan-search');
            await pressButton(page, 'More assets');
            await control.captureScreen('asset-picker');
            await pressButton(page, 'Scan');
            await control.captureScreen('asset-picker-scanner');
            await control.scanBarcode('P-101');
            await pressButton(page, 'Back');
            await typeQuery(page, 'flux capacitor');
            await control.captureScreen('scan-no-matches');
            await pressButton(page, 'Clear search');
            await pressButton(page, 'Browse parts');
        },
    },
    {
        name: 'add-part-no-camera',
        user: 'sam',
        network: 'offline',
        settings: { cameraPermission: 'blocked' },
        async prepareScreen(page, control) {
            await page.getByRole('tab', { name: 'Scan' }).click();
            await control.captureScreen('scan-camera-denied');
            await control.updateDeviceSettings({ cameraPermission: 'granted', hasCamera: false });
            await control.runInApp(({ userServices }) =>
                userServices.catalogService.storePage('parts', [], {
                    download: { loadedCount: 8000, totalCount: 20140, isComplete: false },
                })
            );
            await control.openRoute('AddPart', { taskId: TASK_ID });
            await page.getByRole('heading', { name: 'No camera available' }).waitFor();
            await page.keyboard.type(`${UNKNOWN_BARCODE}\n`);
        },
    },
    {
        name: 'asset-missing',
        user: 'sam',
        network: 'offline',
        async prepareScreen(page, control) {
            await control.openRoute('Asset', { assetId: 'asset-P-101' });
            await control.captureScreen('asset');
            await scrollToHeading(page, /^Labor/);
            await control.captureScreen('asset-history');
            await control.openRoute('Asset', { assetId: 'asset-removed' });
        },
    },
    {
        name: 'asset-not-downloaded',
        user: 'manager',
        network: 'offline',
        prepareScreen: (_page, control) => control.openRoute('Asset', { assetId: 'asset-P-101' }),
    },
];
