import { readFileSync } from 'node:fs';
import net from 'node:net';
import { CMMS_PORT, LOOPBACK_HOST } from '../devConfig.js';
import { SetupError } from './runScript.js';

/** Returns the ports of the emulators and the stand-in CMMS, keyed by the name of the service. */
export function getBackendPorts() {
    const { emulators } = JSON.parse(readFileSync('firebase.json', 'utf8'));
    return {
        'Firestore emulator': emulators.firestore.port,
        "Firestore emulator's WebSocket": emulators.firestore.websocketPort,
        'Auth emulator': emulators.auth.port,
        'Functions emulator': emulators.functions.port,
        'emulator hub': emulators.hub.port,
        'emulator log server': emulators.logging.port,
        'stand-in CMMS': CMMS_PORT,
    };
}

export function isPortInUse(port) {
    return new Promise((resolve) => {
        const socket = net.connect(port, LOOPBACK_HOST, () => {
            socket.destroy();
            resolve(true);
        });
        socket.on('error', () => resolve(false));
    });
}

/** Throws a SetupError for the first port of `portByServiceName` that is in use. */
export async function checkPortsAreFree(portByServiceName) {
    for (const [serviceName, port] of Object.entries(portByServiceName)) {
        if (await isPortInUse(port)) {
            throw new SetupError(
                `Port ${port}, which the ${serviceName} needs, is in use. ` +
                    'Stop its process, such as another "npm run dev" or "npm test".'
            );
        }
    }
}
