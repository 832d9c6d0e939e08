import { once } from 'node:events';
import { createServer } from 'node:http';
import { ErrorCode } from '../shared/errors.js';
import { MAX_MEDIA_BYTES } from '../shared/limits.js';
import { CmmsClient } from './CmmsClient.js';

const ACCEPTANCE = { receiptNumber: 'R-1', acceptedAt: '2027-03-10T09:00:00+01:00' };
const REFUSAL = { code: 'PERIOD_CLOSED', message: 'The period is closed.' };
const UNAVAILABLE_ERROR = { code: ErrorCode.CMMS_UNAVAILABLE };

let server;

async function createClient(handleRequest, options) {
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const baseUrl = `http://127.0.0.1:${server.address().port}/api/`;
    return new CmmsClient({ baseUrl, apiKey: 'api-key', ...options });
}

function createHandler(status, body, headers) {
    const bodyText = typeof body === 'string' ? body : JSON.stringify(body);
    return jest.fn((request, response) => response.writeHead(status, headers).end(bodyText));
}

afterEach(() => {
    server.close();
    server.closeAllConnections();
});

test.each([
    ['to its path below the base URL', { url: '/api/submissions' }],
    ['with the API key', { headers: { authorization: 'Bearer api-key' } }],
    ['with its id as the idempotency key', { headers: { 'idempotency-key': 'submission-1' } }],
])('posts a submission %s', async (_, expectedRequest) => {
    const handleRequest = createHandler(200, ACCEPTANCE);
    const client = await createClient(handleRequest);

    await client.postSubmission('submission-1', {});

    const [{ url, headers }] = handleRequest.mock.calls[0];
    expect({ url, headers }).toMatchObject(expectedRequest);
});

test('converts the acceptance time to epoch milliseconds', async () => {
    const client = await createClient(createHandler(201, ACCEPTANCE));

    const { acceptedAt } = await client.postSubmission('id', {});

    expect(acceptedAt).toBe(Date.UTC(2027, 2, 10, 8));
});

test.each([403, 404, 409, 422])('treats status %i with a reason as a refusal', async (status) => {
    const client = await createClient(createHandler(status, REFUSAL));

    await expect(client.postSubmission('id', {})).rejects.toMatchObject({
        code: ErrorCode.CMMS_REFUSED,
        details: { reason: REFUSAL.message },
    });
});

test.each([
    ['a rejected API key', 401, REFUSAL],
    ['a rate limit', 429, REFUSAL],
    ['a server error', 500, REFUSAL],
    ["a proxy's error page", 403, '<h1>Forbidden</h1>'],
    ['a success that is not JSON', 200, '<h1>Down for maintenance</h1>'],
    ['a success without a receipt number', 200, { acceptedAt: ACCEPTANCE.acceptedAt }],
])('treats %s as an unknown outcome', async (_, status, body) => {
    const client = await createClient(createHandler(status, body));

    await expect(client.postSubmission('id', {})).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('does not follow a redirect', async () => {
    const handleRequest = createHandler(307, '', { Location: '/moved' });
    const client = await createClient(handleRequest);

    await expect(client.checkCredentials('sam', 'secret')).rejects.toMatchObject(UNAVAILABLE_ERROR);

    expect(handleRequest).toHaveBeenCalledTimes(1);
});

test.each([
    ['headers', jest.fn()],
    ['body', (request, response) => response.write('{')],
])('times out while waiting for the response %s', async (_, handleRequest) => {
    const client = await createClient(handleRequest, { timeoutMs: 100 });

    await expect(client.postSubmission('id', {})).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('stops reading a response over 10 MB', async () => {
    const client = await createClient(createHandler(200, 'x'.repeat(MAX_MEDIA_BYTES + 1)));

    await expect(client.getAttachment('site/id.jpg')).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('treats a refused credential check as an outage', async () => {
    const client = await createClient(createHandler(403, REFUSAL));

    await expect(client.checkCredentials('sam', 'secret')).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('keeps a malformed response out of the error message', async () => {
    const client = await createClient(createHandler(200, 'secret'));

    await expect(client.checkCredentials('sam', 'secret')).rejects.toMatchObject({
        message: expect.not.stringContaining('secret'),
    });
});

test('treats the deletion of a missing attachment as a success', async () => {
    const client = await createClient(createHandler(404, REFUSAL));

    await expect(client.deleteAttachment('site/id.jpg')).resolves.toBeUndefined();
});
