// `npm run dev:relay -- <address>`: exposes the Firebase emulators on one network interface, for
// an iPhone, which has no equivalent of `adb reverse`. The emulators have no access control, so
// there is no default address.
import { networkInterfaces } from 'node:os';
import { EMULATOR_PORTS } from '../devConfig.js';
import { startPortRelay } from './startPortRelay.js';

function listExternalInterfaces() {
    return Object.entries(networkInterfaces()).flatMap(([name, addresses]) =>
        addresses
            .filter(({ family, internal }) => family === 'IPv4' && !internal)
            .map(({ address }) => ({ name, address }))
    );
}

const host = process.argv[2];
const externalInterfaces = listExternalInterfaces();

if (!externalInterfaces.some(({ address }) => address === host)) {
    console.error('Usage: npm run dev:relay -- <address of the USB interface>');
    externalInterfaces.forEach(({ name, address }) => console.error(`  ${address} (${name})`));
    process.exit(1);
}

const ports = Object.values(EMULATOR_PORTS);
await Promise.all(ports.map((port) => startPortRelay({ host, port, targetPort: port })));
console.log(`Relaying ports ${ports.join(', ')} on ${host}. Press Ctrl-C to stop.`);
console.log(`Set DEV_BACKEND_HOST=${host} in .env and rebuild the app.`);
