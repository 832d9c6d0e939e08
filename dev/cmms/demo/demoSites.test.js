import { StepType } from '@shiftwrench/functions/shared/constants';
import { countBy, uniq } from 'es-toolkit';
import { RECORD_SCHEMA_BY_COLLECTION } from '../../../functions/cmms/recordSchemas.js';
import { RECORD_COLLECTIONS } from '../server/Site.js';
import { TEST_LOGINS } from '../testLogins.js';
import { buildDemoSite, buildDepotSite } from './buildDemoSite.js';
import { buildLargeSite } from './buildLargeSite.js';
import { appendCheckDigit } from './buildParts.js';
import { SHARED_BARCODE } from './sampleCodes.js';

const today = '2027-03-10';
const demoSite = buildDemoSite({ today });
const depotSite = buildDepotSite({ today });
const largeSite = buildLargeSite({ today });
const smallSite = buildLargeSite({ today, taskCount: 50, assetCount: 50, partCount: 50 });

const listIds = (site) =>
    RECORD_COLLECTIONS.flatMap((collection) => site[collection].map((record) => record.id));
const listSamTasks = (site) => site.tasks.filter((task) => task.assigneeId === 'user-sam');

function findDuplicates(values) {
    const countByValue = countBy(values, (value) => value);
    return Object.keys(countByValue).filter((value) => countByValue[value] > 1);
}

describe.each([
    ['demo', demoSite],
    ['depot', depotSite],
    ['large', largeSite],
    ['50-task', smallSite],
])('the %s site', (_, site) => {
    test('has only records that importRecords accepts', () => {
        const invalidRecords = RECORD_COLLECTIONS.flatMap((collection) =>
            site[collection].filter(
                (record) => !RECORD_SCHEMA_BY_COLLECTION[collection].safeParse(record).success
            )
        );

        expect(invalidRecords).toEqual([]);
    });

    test('has unique ids', () => {
        expect(findDuplicates(listIds(site))).toEqual([]);
    });

    test('has every record that its tasks refer to', () => {
        const ids = new Set([null, ...listIds(site)]);
        const referencedIds = site.tasks.flatMap((task) => [
            task.workOrderId,
            task.assetId,
            task.assigneeId,
        ]);

        expect(referencedIds.filter((id) => !ids.has(id))).toEqual([]);
    });

    test('has one shared barcode', () => {
        expect(findDuplicates(site.parts.map((part) => part.barcode))).toEqual([SHARED_BARCODE]);
    });
});

describe('buildDemoSite', () => {
    test('gives Sam 1 overdue task, 5 due today and 6 upcoming', () => {
        const countByOrder = countBy(listSamTasks(demoSite), (task) =>
            task.dueDate.localeCompare(today)
        );

        expect(countByOrder).toEqual({ '-1': 1, 0: 5, 1: 6 });
    });

    test('queues 14 tasks', () => {
        expect(demoSite.tasks.filter((task) => task.assigneeId === null)).toHaveLength(14);
    });

    test('uses every step type in the boiler inspection', () => {
        const { checklist } = demoSite.tasks.find((task) => task.id === 'task-1058-1');

        expect(uniq(checklist.map((step) => step.type))).toEqual(Object.values(StepType));
    });

    test('stocks every part that the history mentions', () => {
        const usedPartNumbers = uniq(demoSite.assetHistory.flatMap((item) => item.parts));

        expect(demoSite.parts.map((part) => part.partNumber)).toEqual(
            expect.arrayContaining(usedPartNumbers)
        );
    });

    test('shares no id with a prefixed copy or the second site', () => {
        const sites = [demoSite, depotSite, buildDemoSite({ idPrefix: 'copy-' })];

        expect(findDuplicates(sites.flatMap(listIds))).toEqual([]);
    });

    test('has, with the second site, an account for each test login', () => {
        const expectedAccounts = TEST_LOGINS.map(({ username, password }) => ({
            username,
            password,
        }));

        expect([...demoSite.users, ...depotSite.users]).toMatchObject(expectedAccounts);
    });
});

describe('buildLargeSite', () => {
    test.each([
        [[5000, 10_000, 50_000], largeSite],
        [[50, 50, 50], smallSite],
    ])('builds %j tasks, assets and parts', (expectedCounts, site) => {
        expect([site.tasks.length, site.assets.length, site.parts.length]).toEqual(expectedCounts);
    });

    test('gives Sam the same tasks at every size', () => {
        expect(listSamTasks(largeSite)).toEqual(listSamTasks(demoSite));
        expect(listSamTasks(smallSite)).toEqual(listSamTasks(demoSite));
    });

    const buildSite = (seed) =>
        buildLargeSite({ seed, today, taskCount: 100, assetCount: 100, partCount: 400 });

    test('builds the same records from the same seed', () => {
        expect(buildSite(7)).toEqual(buildSite(7));
    });

    test('builds other tasks from another seed', () => {
        expect(buildSite(7).tasks).not.toEqual(buildSite(8).tasks);
    });
});

test.each(['036000291452', '4006381333931', SHARED_BARCODE])(
    'appendCheckDigit completes %s',
    (barcode) => {
        expect(appendCheckDigit(barcode.slice(0, -1))).toBe(barcode);
    }
);
