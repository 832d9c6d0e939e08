// What a device holds after a sign-in and an offline restart, without any choice by the user.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { createTestDevice } from '../support/createTestDevice';
import { createTestSite } from '../support/testSite';

let site;
let offlineState;

function getSortedIds(records) {
    return records.map((record) => record.id).sort();
}

beforeAll(async () => {
    const recordsOfBothAssets = [{ assetIndex: 0 }, { assetIndex: 1 }];
    site = await createTestSite({
        tasks: [
            { assignee: 'sam', assetIndex: 0 },
            { assignee: 'alex', assetIndex: 1 },
            { assignee: null, assetIndex: 1 },
        ],
        assetHistory: recordsOfBothAssets,
        meterReadings: recordsOfBothAssets,
    });
    const device = await createTestDevice({ user: site.users.sam });
    device.goOffline();
    await device.restartApp();
    await device.catalogService.loadCatalog();
    offlineState = device.getState();
});

test.each([
    Collection.TASKS,
    Collection.WORK_ORDERS,
    Collection.ASSETS,
    Collection.PARTS,
    Collection.USERS,
])('holds all %s of the site', (collection) => {
    expect(getSortedIds(offlineState[collection].getAll())).toEqual(
        getSortedIds(Object.values(site[collection]))
    );
});

test.each([Collection.ASSET_HISTORY, Collection.METER_READINGS])(
    "holds the %s of the assets of the user's own tasks",
    (collection) => {
        expect(offlineState[collection].getAll()).toMatchObject([{ assetId: site.assets[0].id }]);
    }
);
