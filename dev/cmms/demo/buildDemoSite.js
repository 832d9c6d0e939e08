import { Role } from '@shiftwrench/functions/shared/constants';
import { buildDemoParts } from './buildParts.js';
import { DEPOT_ASSETS, PLANT_ASSETS } from './demoAssets.js';
import { PART_ROWS } from './partRows.js';
import { SiteBuilder } from './SiteBuilder.js';
import { DEPOT_WORK_ORDER_ROWS, WORK_ORDER_ROWS } from './workOrderRows.js';

const PLANT_USERS = [
    { username: 'sam', displayName: 'Sam Rivera' },
    { username: 'alex', displayName: 'Alex Novak' },
    { username: 'jo', displayName: 'Jo Okafor' },
    { username: 'kim', displayName: 'Kim Tran' },
    { username: 'morgan', displayName: 'Morgan Hale', role: Role.MANAGER },
    { username: 'pat', displayName: 'Pat Doyle', isActive: false },
];

function addEquipment(builder, assets, workOrderRows) {
    for (const asset of assets) {
        builder.addAsset(asset);
        builder.addAssetHistory(asset);
    }
    workOrderRows.forEach((row) => builder.addWorkOrder(row));
}

/** Returns a SiteBuilder that holds the demo plant. */
export function createPlantBuilder({ today, seed, idPrefix = '' } = {}) {
    const builder = new SiteBuilder({
        siteId: `${idPrefix}riverside`,
        siteName: 'Riverside plant',
        idPrefix,
        usernamePrefix: idPrefix,
        today,
        seed,
    });
    PLANT_USERS.forEach((user) => builder.addUser(user));
    buildDemoParts(builder.random).forEach((part) => builder.addPart(part));
    addEquipment(builder, PLANT_ASSETS, WORK_ORDER_ROWS);
    return builder;
}

/**
 * Returns the import records of a bottling plant. `options.idPrefix` starts every id and username,
 * so that several copies can exist at once.
 */
export function buildDemoSite(options) {
    return createPlantBuilder(options).site;
}

/** Returns a small second site, whose user sees nothing of the plant. */
export function buildDepotSite({ today } = {}) {
    const builder = new SiteBuilder({
        siteId: 'hillcrest',
        siteName: 'Hillcrest depot',
        idPrefix: 'hillcrest-',
        today,
    });
    builder.addUser({ username: 'lee', displayName: 'Lee Brandt' });
    buildDemoParts(builder.random)
        .slice(0, PART_ROWS.length)
        .forEach((part) => builder.addPart(part));
    addEquipment(builder, DEPOT_ASSETS, DEPOT_WORK_ORDER_ROWS);
    return builder.site;
}
