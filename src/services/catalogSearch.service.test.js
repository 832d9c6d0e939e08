import { range } from 'es-toolkit';
import { buildPart } from '../../tests/support/builders';
import { createTestServices } from '../../tests/support/createTestServices';
import { storePartsPage } from '../../tests/support/catalogBuilders';
import { receiveChange } from '../../tests/support/syncControls';
import { searchCatalogIndex } from '../domain/catalogIndex';

const BEARING = buildPart();

async function createIndexedDevice(parts) {
    const device = await createTestServices({ parts });
    await device.catalogSearchService.requestUpdate();
    return device;
}

/** Returns a device whose download of parts has started and has no page yet. */
async function createDownloadingDevice() {
    const device = await createIndexedDevice([]);
    await storePartsPage(device, [], 900);
    return device;
}

/** Returns an array that receives the record count of each later build of the part index. */
function recordPartBuilds({ catalogSearchService }) {
    const recordCounts = [];
    catalogSearchService.indexStore.subscribe(({ parts }, previousIndexes) => {
        if (parts !== previousIndexes.parts) {
            recordCounts.push(parts.records.length);
        }
    });
    return recordCounts;
}

function searchPartNumbers({ catalogSearchService }, query) {
    const index = catalogSearchService.getIndex('parts');
    return searchCatalogIndex(index, query).map((part) => part.partNumber);
}

function waitForBuild({ catalogSearchService }) {
    return new Promise((resolve) => catalogSearchService.indexStore.subscribe(resolve));
}

test('lists the inventory in the natural order of its part numbers', async () => {
    const parts = ['V-100', 'V-9', 'V-10'].map((partNumber) => buildPart({ partNumber }));
    const device = await createIndexedDevice(parts);

    expect(searchPartNumbers(device, '')).toEqual(['V-9', 'V-10', 'V-100']);
});

test('builds once for a stored catalog of several chunks', async () => {
    const device = await createIndexedDevice(range(800).map(() => buildPart()));
    await device.restartApp();
    const recordCounts = recordPartBuilds(device);

    await device.catalogService.loadCatalog();
    await device.catalogSearchService.requestUpdate();

    expect(recordCounts).toEqual([800]);
});

test('starts no update for the pages of an unfinished download', async () => {
    const device = await createDownloadingDevice();
    const updateSpy = jest.spyOn(device.catalogSearchService, 'updateIndexes');

    await storePartsPage(device, [buildPart()], 3);
    await storePartsPage(device, [buildPart()], 3);

    expect(updateSpy).not.toHaveBeenCalled();
});

test('builds when the last page of a download arrives', async () => {
    const device = await createDownloadingDevice();
    await storePartsPage(device, [buildPart()], 2);

    await storePartsPage(device, [buildPart()], 2);
    await waitForBuild(device);

    expect(searchPartNumbers(device, '6205')).toHaveLength(2);
});

test('indexes the parts of an unfinished download after 30 seconds', async () => {
    const device = await createDownloadingDevice();
    await storePartsPage(device, [BEARING], 900);

    device.clock.advanceSeconds(30);
    await waitForBuild(device);

    expect(searchPartNumbers(device, '6205')).toEqual(['6205-2RS']);
});

test('finds a scanned part that is not indexed yet', async () => {
    const device = await createDownloadingDevice();

    await storePartsPage(device, [BEARING], 900);

    expect(device.catalogSearchService.findScannedRecords('parts', BEARING.barcode)).toEqual([
        BEARING,
    ]);
});

test('a scan returns the current stock level', async () => {
    const device = await createIndexedDevice([BEARING]);

    await receiveChange(device, 'parts', BEARING, { qtyOnHand: 4 });
    await device.catalogSearchService.requestUpdate();

    const matches = device.catalogSearchService.findScannedRecords('parts', BEARING.barcode);
    expect(matches).toMatchObject([{ qtyOnHand: 4 }]);
});

test('a changed stock level causes no new build', async () => {
    const device = await createIndexedDevice([BEARING]);
    const recordCounts = recordPartBuilds(device);

    await receiveChange(device, 'parts', BEARING, { qtyOnHand: 4 });
    await device.catalogSearchService.requestUpdate();

    expect(recordCounts).toEqual([]);
});

test('answers from the old index until the new one is built', async () => {
    const device = await createIndexedDevice([BEARING]);

    await receiveChange(device, 'parts', BEARING, { partNumber: '6305-2RS' });
    expect(searchPartNumbers(device, 'bearing')).toEqual(['6205-2RS']);

    await waitForBuild(device);
    expect(searchPartNumbers(device, 'bearing')).toEqual(['6305-2RS']);
});

test('rebuilds when one part replaces another', async () => {
    const device = await createIndexedDevice([BEARING]);
    const tombstone = { ...BEARING, isDeleted: true, updatedAtMicros: 2 };

    await device.catalogService.storePage(
        'parts',
        [tombstone, buildPart({ partNumber: '6305' })],
        {}
    );
    await waitForBuild(device);

    expect(searchPartNumbers(device, 'bearing')).toEqual(['6305']);
});
