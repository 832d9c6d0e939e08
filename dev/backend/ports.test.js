import { once } from 'node:events';
import net from 'node:net';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../devConfig.js';
import { checkPortsAreFree, getBackendPorts } from './ports.js';

let server;
let port;
beforeEach(async () => {
    server = net.createServer().listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
    ({ port } = server.address());
});
afterEach(() => {
    server.close();
});

test('names a busy port and the service that needs it', async () => {
    await expect(checkPortsAreFree({ preview: port })).rejects.toThrow(
        `Port ${port}, which the preview needs, is in use.`
    );
});

test('accepts a port whose server has closed', async () => {
    await once(server.close(), 'close');

    await expect(checkPortsAreFree({ preview: port })).resolves.toBeUndefined();
});

test('devConfig has the emulator ports of firebase.json', () => {
    expect(getBackendPorts()).toMatchObject({
        'Auth emulator': EMULATOR_PORTS.auth,
        'Firestore emulator': EMULATOR_PORTS.firestore,
        'Functions emulator': EMULATOR_PORTS.functions,
    });
});
