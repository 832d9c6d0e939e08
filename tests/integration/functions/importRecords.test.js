import { Collection } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { buildAssignmentFields } from '@shiftwrench/functions/shared/taskDocument';
import { buildTestSite, createTestSite } from '../../support/testSite';
import { postImport } from '../support/functionsClient';
import {
    readDocument,
    readTask,
    waitForNotifications,
    writeDocument,
} from '../support/serverDocuments';

test('refuses a wrong API key', async () => {
    const { siteId, parts } = buildTestSite();

    const { status } = await postImport({ siteId, parts }, 'wrong-key');

    expect(status).toBe(401);
    expect(await readDocument(Collection.PARTS, parts[0].id)).toBeUndefined();
});

test('names a malformed field and writes nothing', async () => {
    const { siteId, parts } = buildTestSite({ parts: [{}, { qtyOnHand: 'ten' }] });

    const response = await postImport({ siteId, parts });

    expect(response).toMatchObject({
        status: 400,
        body: { code: ErrorCode.INVALID_INPUT, issues: [{ path: 'parts.1.qtyOnHand' }] },
    });
    expect(await readDocument(Collection.PARTS, parts[0].id)).toBeUndefined();
});

test("refuses the id of another site's record", async () => {
    const { siteId, parts } = await createTestSite({ tasks: [] });

    const { status } = await postImport({ siteId: buildTestSite().siteId, parts });

    expect(status).toBe(400);
    expect(await readDocument(Collection.PARTS, parts[0].id)).toMatchObject({ siteId });
});

describe('a call with 500 assigned tasks', () => {
    const site = buildTestSite({ tasks: Array(500).fill({ workOrderIndex: 0 }) });
    let response;

    beforeAll(async () => {
        response = await postImport({ siteId: site.siteId, tasks: site.tasks });
    });

    test('stores all of them', () => {
        expect(response.body).toEqual({ writtenCount: 500, skippedCount: 0 });
    });

    test('writes a notification for each', async () => {
        expect(await waitForNotifications(site, site.users.sam)).toHaveLength(500);
    });
});

test('keeps updatedAt when a newer version has the same content', async () => {
    const { siteId, tasks } = await createTestSite();
    const { updatedAt } = await readTask(tasks[0]);

    const { body } = await postImport({ siteId, tasks: [{ ...tasks[0], version: 2 }] });

    expect(body).toEqual({ writtenCount: 0, skippedCount: 1 });
    expect((await readTask(tasks[0])).updatedAt).toEqual(updatedAt);
});

test('keeps the newest of several versions in one call', async () => {
    const { siteId, parts } = buildTestSite();
    const versions = [2, 3, 1].map((version) => ({ ...parts[0], version, qtyOnHand: version }));

    await postImport({ siteId, parts: versions });

    expect(await readDocument(Collection.PARTS, parts[0].id)).toMatchObject({ qtyOnHand: 3 });
});

test('keeps a claim that races with an import of the task', async () => {
    const { tasks, users, cmms } = await createTestSite({ tasks: [{ assignee: null }] });
    const [task] = tasks;

    await Promise.all([
        cmms.saveRecord('tasks', { id: task.id, priority: 'urgent' }),
        writeDocument(Collection.TASKS, task.id, buildAssignmentFields(users.sam.id, 1)),
    ]);

    expect(await readTask(task)).toMatchObject({ priority: 'urgent', assigneeId: users.sam.id });
});

test('marks the tasks of a work order that closes', async () => {
    const { tasks, cmms } = await createTestSite();

    await cmms.closeWorkOrder(tasks[0].workOrderId);

    expect(await readTask(tasks[0])).toMatchObject({ isWorkOrderClosed: true });
});

test('unmarks the tasks of a work order that reopens', async () => {
    const { tasks, cmms } = await createTestSite({ workOrders: [{ status: 'closed' }] });

    await cmms.reopenWorkOrder(tasks[0].workOrderId);

    expect(await readTask(tasks[0])).toMatchObject({ isWorkOrderClosed: false });
});

test.each([
    ['before', ['tasks', 'workOrders']],
    ['after', ['workOrders', 'tasks']],
])('marks a task that arrives %s its closed work order', async (_, collections) => {
    const site = buildTestSite({ workOrders: [{ status: 'closed' }] });

    for (const collection of collections) {
        await postImport({ siteId: site.siteId, [collection]: site[collection] });
    }

    expect(await readTask(site.tasks[0])).toMatchObject({ isWorkOrderClosed: true });
});
