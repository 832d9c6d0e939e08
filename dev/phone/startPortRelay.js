import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '../devConfig.js';

/** Listens on `host`:`port` and forwards each TCP connection to 127.0.0.1:`targetPort`. */
export async function startPortRelay({ host, port, targetPort }) {
    const server = createServer((clientSocket) => {
        const targetSocket = connect(targetPort, LOOPBACK_HOST);
        // The app handles a closed connection as it does any network failure.
        pipeline(clientSocket, targetSocket, clientSocket, () => targetSocket.destroy());
    });
    await once(server.listen(port, host), 'listening');
    return server;
}
