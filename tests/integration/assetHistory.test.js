import { range } from 'es-toolkit';
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { selectAssetDownload, selectAssetHistory } from '../../src/store/selectors/catalog';
import { addDaysToDateString, toDateString } from '../../src/utils/calendarDate';
import { createTestDevice } from '../support/createTestDevice';
import { createTestSite } from '../support/testSite';

const TODAY = toDateString(Date.now());

/** Signs in on a site whose pump has `itemCount` services, newest first, two to a date. */
async function createServicedPump({ itemCount, intervalDays = 30 }) {
    const assetHistory = range(itemCount).map((index) => ({
        date: addDaysToDateString(TODAY, -1 - Math.ceil(index / 2) * intervalDays),
    }));
    const site = await createTestSite({ assetHistory });
    const device = await createTestDevice({ user: site.users.sam });
    const assetId = site.assets[0].id;
    return {
        site,
        device,
        assetId,
        getHistory: () => selectAssetHistory(device.getState(), assetId),
        getCursor: () => selectAssetDownload(device.getState(), assetId).olderHistoryCursor,
    };
}

describe('after an upload of parts that were recorded offline', () => {
    async function uploadBearings(quantities) {
        const pump = await createServicedPump({ itemCount: 0 });
        const { device, site } = pump;
        const taskId = site.tasks[0].id;
        const { id: partId, partNumber, unit } = site.parts[0];
        device.goOffline();
        for (const quantity of quantities) {
            const fields = { partId, partNumber, unit, quantity, scanned: true };
            await device.entryService.addEntry({ type: EntryType.PART_USAGE, taskId, fields });
        }
        await device.entryService.addManualTime({ taskId, minutes: 30, workDate: TODAY });
        await device.taskService.completeTask(taskId);
        await device.goOnline();
        await device.uploadService.uploadAll();
        await device.syncService.runSync();
        return { ...pump, partId };
    }

    test('the stock has fallen by their total', async () => {
        const { device, site, partId } = await uploadBearings([2, 1]);

        expect(await site.cmms.getStockLevel(partId)).toBe(7);
        expect(device.getState().parts.get(partId).qtyOnHand).toBe(7);
    });

    test("the asset's saved history lists them with the labor", async () => {
        const { getHistory } = await uploadBearings([2, 1]);

        expect(getHistory()).toMatchObject([
            { parts: ['6205-2RS'], laborMinutes: 30, technicianName: 'Sam Rivera' },
        ]);
    });
});

describe('asset history', () => {
    test('pages to its end with every item once, also where a page splits a date', async () => {
        const { device, assetId, getHistory, getCursor } = await createServicedPump({
            itemCount: 120,
        });
        expect(getHistory()).toHaveLength(50);

        await device.assetService.loadOlderHistory(assetId);
        await device.assetService.loadOlderHistory(assetId);

        expect(getHistory()).toHaveLength(120);
        expect(getCursor()).toBeNull();
    });

    test('loads as many pages as the 12-month chart needs', async () => {
        const { device, assetId, getHistory } = await createServicedPump({
            itemCount: 120,
            intervalDays: 10,
        });

        await device.assetService.refreshAssetOverview(assetId);

        expect(getHistory()).toHaveLength(100);
    });

    test('keeps its older pages through an offline restart and a failed refresh', async () => {
        const { device, assetId, getHistory } = await createServicedPump({ itemCount: 60 });
        await device.assetService.loadOlderHistory(assetId);
        device.goOffline();

        await device.restartApp();
        await device.catalogService.loadCatalog();

        await expect(device.assetService.refreshAsset(assetId)).rejects.toMatchObject({
            code: ErrorCode.CONNECTION_REQUIRED,
        });
        expect(getHistory()).toHaveLength(60);
    });

    test('stays complete when a refresh overlaps the request for the last page', async () => {
        const { device, assetId, getHistory, getCursor } = await createServicedPump({
            itemCount: 60,
        });

        await Promise.all([
            device.assetService.loadOlderHistory(assetId),
            device.assetService.refreshAsset(assetId),
        ]);

        expect(getHistory()).toHaveLength(60);
        expect(getCursor()).toBeNull();
    });

    test('has no gap after more than a page of new services', async () => {
        const { site, device, assetId, getHistory } = await createServicedPump({ itemCount: 2 });
        const [olderItem] = site.assetHistory;
        await site.cmms.saveRecords({
            assetHistory: range(55).map((index) => ({
                ...olderItem,
                id: `${olderItem.id}-${index}`,
                date: TODAY,
            })),
        });

        await device.assetService.refreshAsset(assetId);
        expect(getHistory()).toHaveLength(50);

        await device.assetService.loadOlderHistory(assetId);
        expect(getHistory()).toHaveLength(57);
    });

    test('removes an item that the CMMS deleted', async () => {
        const { site, device, assetId, getHistory } = await createServicedPump({ itemCount: 2 });
        await site.cmms.deleteRecord('assetHistory', site.assetHistory[0].id);

        await device.assetService.refreshAsset(assetId);

        expect(getHistory()).toMatchObject([{ id: site.assetHistory[1].id }]);
    });
});
