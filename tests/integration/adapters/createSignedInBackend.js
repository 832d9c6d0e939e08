import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { EMULATOR_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../../dev/devConfig';
import { FirebaseBackend } from '../../../src/adapters/firebase/FirebaseBackend';

const backends = [];

afterAll(() => Promise.all(backends.map((backend) => backend.dispose())));

export async function createSignedInBackend({ username, password }) {
    const backend = new FirebaseBackend({
        firebaseOptions: FIREBASE_OPTIONS,
        authPersistence: inMemoryPersistence,
        emulator: { host: LOOPBACK_HOST, ports: EMULATOR_PORTS },
        appName: randomUUID(),
    });
    backends.push(backend);
    await backend.signIn({ username, password, installationId: randomUUID() });
    return backend;
}
