import { once } from 'node:events';
import { createServer } from 'node:http';
import { startPortRelay } from './startPortRelay.js';

let targetServer;
let relayServer;
let relayUrl;

beforeEach(async () => {
    targetServer = createServer((request, response) => request.pipe(response));
    await once(targetServer.listen(0, '127.0.0.1'), 'listening');
    const targetPort = targetServer.address().port;
    relayServer = await startPortRelay({ host: '127.0.0.1', port: 0, targetPort });
    relayUrl = `http://127.0.0.1:${relayServer.address().port}`;
});

afterEach(() => {
    targetServer.close();
    relayServer.close();
});

test('forwards a request and its response', async () => {
    const response = await fetch(relayUrl, { method: 'POST', body: 'request body' });

    expect(await response.text()).toBe('request body');
});

test('closes the connection when the target is not listening', async () => {
    await once(targetServer.close(), 'close');

    await expect(fetch(relayUrl)).rejects.toThrow('fetch failed');
});
