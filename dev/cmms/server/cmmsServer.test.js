import { CmmsClient } from '../../../functions/cmms/CmmsClient.js';
import { buildTestSite } from '../../../tests/support/testSite.js';
import { CMMS_API_KEY } from '../../devConfig.js';
import { CmmsControlClient, createSite } from '../CmmsControlClient.js';
import { CmmsRoute, FaultType } from '../faults.js';
import { CmmsDatabase } from './CmmsDatabase.js';
import { buildImportBatches } from './importRecords.js';
import { startCmmsServer } from './startCmmsServer.js';

const REFUSED = { code: 'CMMS_REFUSED' };
const UNAVAILABLE = { code: 'CMMS_UNAVAILABLE' };
const IMAGE_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

let database, server, importRecords, site, control, client;

async function startServer(cmmsData) {
    database = new CmmsDatabase(cmmsData);
    server = await startCmmsServer({ database, importRecords, port: 0 });
    control = new CmmsControlClient(site.siteId, server.url);
    client = new CmmsClient({ baseUrl: server.url, apiKey: CMMS_API_KEY });
}

beforeEach(async () => {
    importRecords = jest.fn(async () => ({}));
    site = buildTestSite();
    await startServer();
    await createSite({ ...site, users: Object.values(site.users) }, server.url);
});
afterEach(() => server.stopServer());

function submitTwoBearings(submissionId) {
    const { id: partId, partNumber } = site.parts[0];
    const createdAt = '2027-03-10T08:00:00.000Z';
    return client.postSubmission(submissionId, {
        siteId: site.siteId,
        taskId: site.tasks[0].id,
        userId: site.users.sam.id,
        kind: 'completion',
        date: '2027-03-10',
        entries: [{ id: 'entry-1', type: 'partUsage', createdAt, partId, partNumber, quantity: 2 }],
    });
}

function putTask(overrides) {
    return client.putTask('new-task', {
        ...site.tasks[0],
        siteId: site.siteId,
        workOrderId: 'new-work-order',
        isNewWorkOrder: true,
        workOrderTitle: 'Loose guard',
        createdBy: site.users.manager.id,
        ...overrides,
    });
}

const getBearingStock = () => control.getStockLevel(site.parts[0].id);
const injectSubmissionFault = (type, options) =>
    control.injectFault({ route: CmmsRoute.SUBMISSIONS, type, ...options });

describe('credential checks', () => {
    test('return the user and the site', async () => {
        const { password, ...expectedUser } = site.users.sam;

        const result = await client.checkCredentials(expectedUser.username, password);

        expect(result).toMatchObject({
            outcome: 'valid',
            user: { ...expectedUser, siteId: site.siteId },
        });
    });

    test('reveal a disabled account only to its password', async () => {
        const { username, password } = site.users.disabled;

        expect(await client.checkCredentials(username, password)).toEqual({ outcome: 'disabled' });
        expect(await client.checkCredentials(username, 'wrong')).toEqual({ outcome: 'invalid' });
    });

    test('need the API key', async () => {
        client = new CmmsClient({ baseUrl: server.url, apiKey: 'wrong' });

        await expect(client.checkCredentials('sam', 'wrench')).rejects.toThrow('status 401');
    });
});

describe('submissions', () => {
    test('a repeated key returns the first receipt and lowers stock once', async () => {
        const receipt = await submitTwoBearings('key-1');

        expect(await submitTwoBearings('key-1')).toEqual(receipt);
        expect(await getBearingStock()).toBe(8);
    });

    test('one entry under two keys is counted twice', async () => {
        await submitTwoBearings('key-1');
        await submitTwoBearings('key-2');

        expect(await getBearingStock()).toBe(6);
    });

    test('the history item has the submission id', async () => {
        await submitTwoBearings('key-1');

        expect(await control.getRecords('assetHistory')).toMatchObject([
            { id: 'key-1', parts: ['6205-2RS'] },
        ]);
    });

    test('a deleted task is refused', async () => {
        await control.deleteRecord('tasks', site.tasks[0].id);

        await expect(submitTwoBearings('key-1')).rejects.toMatchObject(REFUSED);
    });

    test('a key refused for a closed work order stays refused after it reopens', async () => {
        await control.closeWorkOrder(site.workOrders[0].id);
        await expect(submitTwoBearings('key-1')).rejects.toMatchObject(REFUSED);

        await control.reopenWorkOrder(site.workOrders[0].id);

        await expect(submitTwoBearings('key-1')).rejects.toMatchObject(REFUSED);
    });

    test('a key is still known after a restart from saved data', async () => {
        const receipt = await submitTwoBearings('key-1');
        await server.stopServer();

        await startServer(JSON.parse(JSON.stringify(database)));

        expect(await submitTwoBearings('key-1')).toEqual(receipt);
    });
});

describe('new tasks', () => {
    test('a new work order gets the next number, also when the request is repeated', async () => {
        await putTask();

        expect((await putTask()).workOrder.number).toBe('WO-1043');
    });

    test('a closed work order is refused', async () => {
        const { id: workOrderId } = await control.closeWorkOrder(site.workOrders[0].id);

        await expect(putTask({ workOrderId, isNewWorkOrder: false })).rejects.toMatchObject(
            REFUSED
        );
    });
});

describe('attachments', () => {
    const getRemoteKey = () => `${site.siteId}/entry-1.jpg`;
    beforeEach(() => client.putAttachment(getRemoteKey(), 'image/jpeg', IMAGE_BYTES));

    test('are returned unchanged', async () => {
        expect(await client.getAttachment(getRemoteKey())).toEqual(IMAGE_BYTES);
    });

    test('are missing once deleted', async () => {
        await client.deleteAttachment(getRemoteKey());

        expect(await client.getAttachment(getRemoteKey())).toBeNull();
    });
});

describe('faults', () => {
    test.each([
        [FaultType.ERROR_STATUS, 10, UNAVAILABLE],
        [FaultType.REFUSAL, 10, REFUSED],
        [FaultType.MALFORMED_REPLY, 8, UNAVAILABLE],
        [FaultType.DROP_REPLY, 8, UNAVAILABLE],
    ])('%s fails the call and leaves a stock of %d', async (type, expectedStock, expectedError) => {
        await injectSubmissionFault(type);

        await expect(submitTwoBearings('key-1')).rejects.toMatchObject(expectedError);
        expect(await getBearingStock()).toBe(expectedStock);
    });

    test('noReply lets the caller time out', async () => {
        client = new CmmsClient({ baseUrl: server.url, apiKey: CMMS_API_KEY, timeoutMs: 200 });
        await injectSubmissionFault(FaultType.NO_REPLY);

        await expect(submitTwoBearings('key-1')).rejects.toThrow('TimeoutError');
    });

    test('a fault ends after its count', async () => {
        await injectSubmissionFault(FaultType.ERROR_STATUS, { count: 2 });

        await Promise.allSettled(['key-1', 'key-2', 'key-3'].map(submitTwoBearings));

        expect(await control.getSubmissions()).toHaveLength(1);
    });

    test('a fault for another task does not apply', async () => {
        await injectSubmissionFault(FaultType.ERROR_STATUS, { recordId: 'another-task' });

        await expect(submitTwoBearings('key-1')).resolves.toHaveProperty('receiptNumber');
    });

    test('a refusal does not apply to a committed key', async () => {
        const receipt = await submitTwoBearings('key-1');
        await injectSubmissionFault(FaultType.REFUSAL);

        expect(await submitTwoBearings('key-1')).toEqual(receipt);
    });
});

describe('the control API', () => {
    const getBatches = () =>
        importRecords.mock.calls.flatMap((call) => buildImportBatches(...call));

    test('imports a test site in one call', () => {
        expect(getBatches()).toHaveLength(1);
    });

    test('imports users without their passwords', () => {
        expect(getBatches()[0].users[0]).not.toHaveProperty('password');
    });

    test('imports a changed record with its next version', async () => {
        await control.reassignTask(site.tasks[0].id, null);

        expect(importRecords).toHaveBeenLastCalledWith(site.siteId, {
            tasks: [{ ...site.tasks[0], assigneeId: null, version: 2 }],
        });
    });

    test.each([
        ['http://localhost:5173', 200],
        ['https://example.com', 403],
    ])('replies to the origin %s with status %d', async (origin, expectedStatus) => {
        const response = await fetch(`${server.url}/control/data-set`, { headers: { origin } });

        expect(response.status).toBe(expectedStatus);
    });
});
