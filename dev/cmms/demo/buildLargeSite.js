// Benchmarks run this module on Hermes, so it and its imports use no Node API.
import { Priority } from '@shiftwrench/functions/shared/constants';
import { partition } from 'es-toolkit';
import { ASSET_TYPES } from './assetTypes.js';
import { createPlantBuilder } from './buildDemoSite.js';
import { buildAdditionalParts } from './buildParts.js';
import { PLANT_ASSETS } from './demoAssets.js';

const { URGENT, HIGH, NORMAL, LOW } = Priority;

const FIRST_ASSET_NUMBER = 400;
const FIRST_WORK_ORDER_NUMBER = 7000;
const QUEUED_PROBABILITY = 0.6;
const CHECKLIST_PROBABILITY = 0.2;
const WEIGHTED_PRIORITIES = [URGENT, HIGH, HIGH, NORMAL, NORMAL, NORMAL, NORMAL, NORMAL, LOW, LOW];
const ESTIMATED_MINUTES = [null, 15, 20, 30, 45, 60, 90, 120, 180, 240];
const FIRST_NAMES = ['Ana', 'Ben', 'Chloé', 'Dev', 'Elif', 'Femi', 'Greta', 'Hugo'];
const LAST_NAMES = ['Álvarez', 'Becker', 'Chen', 'Dubois', 'Eriksen'];

/** Returns the new technicians' usernames. */
function addTechnicians(builder) {
    const users = LAST_NAMES.flatMap((lastName) =>
        FIRST_NAMES.map((firstName) => `${firstName} ${lastName}`)
    ).map((displayName, index) => ({ username: `tech${index + 1}`, displayName }));
    users.forEach((user) => builder.addUser(user));
    return users.map((user) => user.username);
}

/** Adds assets until the site has `assetCount`, and returns the new ones. */
function addAssets(builder, assetCount) {
    const { random, site } = builder;
    const assets = Array.from({ length: assetCount - site.assets.length }, (_, index) => {
        const template = random.pickItem(PLANT_ASSETS);
        return {
            ...template,
            code: template.code.replace(/\d+$/, FIRST_ASSET_NUMBER + index),
            location: `Building ${random.getInteger(2, 24)}, ${template.location.toLowerCase()}`,
        };
    });
    assets.forEach((asset) => builder.addAsset(asset));
    return assets;
}

/** Adds work orders of one to three tasks until the site has `taskCount` tasks. */
function addWorkOrders(builder, { taskCount, assets, usernames }) {
    const { random, site } = builder;
    for (let number = FIRST_WORK_ORDER_NUMBER; site.tasks.length < taskCount; number += 1) {
        const asset = random.pickItem(assets);
        const jobCount = Math.min(
            random.pickItem([1, 1, 1, 1, 2, 3]),
            taskCount - site.tasks.length
        );
        const taskRows = random
            .sampleItems(ASSET_TYPES[asset.type].jobs, jobCount)
            .map((job) => [
                random.getFraction() < QUEUED_PROBABILITY ? null : random.pickItem(usernames),
                random.getInteger(-7, 60),
                random.pickItem(WEIGHTED_PRIORITIES),
                random.pickItem(ESTIMATED_MINUTES),
                ...job,
                { hasChecklist: random.getFraction() < CHECKLIST_PROBABILITY },
            ]);
        const title = `${asset.equipmentName} ${random.pickItem(['service', 'repair', 'overhaul'])}`;
        builder.addWorkOrder([number, title, asset.code, ...taskRows]);
    }
}

/** Returns `count` records, or more if more than that are required. */
function limitRecords(records, count, isRequired) {
    const [requiredRecords, otherRecords] = partition(records, isRequired);
    return requiredRecords.concat(
        otherRecords.slice(0, Math.max(0, count - requiredRecords.length))
    );
}

/** Applies counts below the demo plant's own, keeping Sam's tasks and every referenced record. */
function limitSite(site, { taskCount, assetCount, partCount }) {
    const tasks = limitRecords(site.tasks, taskCount, (task) =>
        task.assigneeId?.endsWith('user-sam')
    );
    const workOrderIds = new Set(tasks.map((task) => task.workOrderId));
    const taskAssetIds = new Set(tasks.map((task) => task.assetId));
    const assets = limitRecords(site.assets, assetCount, (asset) => taskAssetIds.has(asset.id));
    const assetIds = new Set(assets.map((asset) => asset.id));
    return {
        ...site,
        tasks,
        assets,
        parts: site.parts.slice(0, partCount),
        workOrders: site.workOrders.filter((workOrder) => workOrderIds.has(workOrder.id)),
        assetHistory: site.assetHistory.filter((item) => assetIds.has(item.assetId)),
        meterReadings: site.meterReadings.filter((reading) => assetIds.has(reading.assetId)),
    };
}

/**
 * Returns the demo plant resized to the given counts. Sam has the same 12 tasks at every size, and
 * equal options (with `today`) give equal records.
 */
export function buildLargeSite({
    seed = 1,
    taskCount = 5000,
    assetCount = 10_000,
    partCount = 50_000,
    today,
    idPrefix,
} = {}) {
    const builder = createPlantBuilder({ seed, today, idPrefix });
    const { random, site } = builder;

    const usernames = addTechnicians(builder);
    const assets = PLANT_ASSETS.concat(addAssets(builder, assetCount));
    addWorkOrders(builder, { taskCount, assets, usernames });
    const additionalPartCount = Math.max(0, partCount - site.parts.length);
    buildAdditionalParts(site.parts, additionalPartCount, random).forEach((part) =>
        builder.addPart(part)
    );

    return limitSite(site, { taskCount, assetCount, partCount });
}
