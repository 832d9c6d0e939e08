// Creates sites with unique ids, so that tests share the emulators without clearing them.
import { randomUUID } from 'node:crypto';
import { Priority, Role, WorkOrderStatus } from '@shiftwrench/functions/shared/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { keyBy, mapValues } from 'es-toolkit';
import { CmmsControlClient, createDemoSite, createSite } from '../../dev/cmms/CmmsControlClient';
import { TEST_PASSWORD } from '../../dev/cmms/testLogins';

const DEFAULT_USERS = {
    sam: { displayName: 'Sam Rivera' },
    alex: { displayName: 'Alex Novak' },
    manager: { displayName: 'Morgan Hale', role: Role.MANAGER },
    disabled: { displayName: 'Pat Doyle', isActive: false },
};

const DEFAULT_ASSETS = [
    { code: 'P-101', name: 'Cooling water pump P-101', location: 'Pump house' },
    { code: 'CV-3', name: 'Infeed conveyor CV-3', location: 'Packing line 2' },
];

const DEFAULT_PARTS = [
    { partNumber: '6205-2RS', barcode: '4006381333931', description: 'Ball bearing, sealed' },
    { partNumber: 'GR-EP2', barcode: '012345678905', description: 'Lithium grease', unit: 'kg' },
    { partNumber: 'MS-35', barcode: 'SW-00035', description: 'Mechanical seal, 35 mm' },
];

const TASK_TITLES = [
    'Replace drive-end bearing',
    'Tension and track the belt',
    'Change intake filters',
    'Repack the gland',
    'Align the coupling',
];

function buildUsers(siteId, siteName, overridesByKey = {}) {
    return mapValues({ ...DEFAULT_USERS, ...overridesByKey }, (overrides, userKey) => ({
        id: `${siteId}-${userKey}`,
        version: 1,
        username: `${userKey}.${siteId}`,
        password: TEST_PASSWORD,
        displayName: userKey,
        role: Role.TECHNICIAN,
        siteName,
        isActive: true,
        ...DEFAULT_USERS[userKey],
        ...overrides,
    }));
}

/**
 * Returns a small site's records. Each list in `options` holds overrides, one object a record.
 *
 * Ids are generated, so a record refers to another by `assetIndex` (default 0) or `workOrderIndex`
 * (default: the task's own index), and a task to its `assignee` by a key of `users` or null.
 */
export function buildTestSite(options = {}) {
    const { siteName = 'Riverside plant', tasks: taskOverrides = [{}] } = options;
    const siteId = `site-${randomUUID().slice(0, 8)}`;
    const today = lightFormat(new Date(), 'yyyy-MM-dd');
    const buildRecords = (recordType, overridesList, buildFields) =>
        overridesList.map((overrides, index) => ({
            id: `${siteId}-${recordType}-${index}`,
            version: 1,
            ...buildFields(overrides, index),
        }));

    const users = buildUsers(siteId, siteName, options.users);
    const assets = buildRecords('asset', options.assets ?? DEFAULT_ASSETS, (overrides, index) => ({
        code: `P-${101 + index}`,
        name: `Cooling water pump P-${101 + index}`,
        location: 'Pump house',
        ...overrides,
    }));
    const parts = buildRecords('part', options.parts ?? DEFAULT_PARTS, (overrides, index) => ({
        partNumber: `${6205 + index}-2RS`,
        barcode: `SW-${6205 + index}`,
        description: 'Ball bearing, sealed',
        unit: 'ea',
        qtyOnHand: 10,
        binLocation: `A-${14 + index}`,
        ...overrides,
    }));
    const resolveAssetIndex = ({ assetIndex = 0, ...fields }) => ({
        assetId: assets[assetIndex].id,
        ...fields,
    });

    const workOrderOverrides = Array.from(
        { length: Math.max(1, taskOverrides.length, options.workOrders?.length ?? 0) },
        (_, index) => ({
            assetIndex: taskOverrides[index]?.assetIndex,
            ...options.workOrders?.[index],
        })
    );
    const workOrders = buildRecords('work-order', workOrderOverrides, (overrides, index) => ({
        number: `WO-${1042 + index}`,
        title: 'Pump overhaul',
        status: WorkOrderStatus.OPEN,
        ...resolveAssetIndex(overrides),
    }));
    const tasks = buildRecords('task', taskOverrides, (overrides, index) => {
        const { assignee = 'sam', workOrderIndex = index, assetIndex, ...fields } = overrides;
        const workOrder = workOrders[workOrderIndex];
        return {
            workOrderId: workOrder.id,
            assetId: assetIndex === undefined ? workOrder.assetId : assets[assetIndex].id,
            description: TASK_TITLES[index] ?? `Grease lubrication point ${index + 1}`,
            priority: Priority.NORMAL,
            dueDate: today,
            assigneeId: assignee === null ? null : users[assignee].id,
            ...fields,
        };
    });

    const assetHistory = buildRecords(
        'history',
        options.assetHistory ?? [],
        (overrides, index) => ({
            taskId: `${siteId}-past-task-${index}`,
            date: today,
            summary: 'Replaced the mechanical seal',
            laborMinutes: 60,
            parts: [],
            technicianName: users.alex.displayName,
            ...resolveAssetIndex(overrides),
        })
    );
    const meterReadings = buildRecords('reading', options.meterReadings ?? [], (overrides) => ({
        name: 'Vibration',
        value: 7.4,
        unit: 'mm/s',
        readAt: new Date().toISOString(),
        isCounter: false,
        ...resolveAssetIndex(overrides),
    }));

    return {
        siteId,
        siteName,
        users,
        assets,
        parts,
        workOrders,
        tasks,
        assetHistory,
        meterReadings,
    };
}

/** Creates the site of `buildTestSite(options)` in the stand-in CMMS, which imports it. */
export async function createTestSite(options) {
    const site = buildTestSite(options);
    await createSite({ ...site, users: Object.values(site.users) });
    return { ...site, cmms: new CmmsControlClient(site.siteId) };
}

/** Creates a private copy of the demo plant. `users` is keyed by the usernames of TEST_LOGINS. */
export async function createDemoTestSite(options) {
    const site = await createDemoSite(options);
    const users = keyBy(site.users, (user) => user.username.split('-').at(-1));
    return {
        ...site,
        users: { ...users, manager: users.morgan, disabled: users.pat },
        cmms: new CmmsControlClient(site.siteId),
    };
}
