import { randomUUID } from 'node:crypto';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { inMemoryPersistence } from 'firebase/auth';
import { EMULATOR_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../../dev/devConfig';
import { FirebaseBackend } from '../../../src/adapters/firebase/FirebaseBackend';

export async function createSignedInBackend({ username, password }) {
    const backend = new FirebaseBackend({
        firebaseOptions: FIREBASE_OPTIONS,
        authPersistence: inMemoryPersistence,
        emulator: { host: LOOPBACK_HOST, ports: EMULATOR_PORTS },
        appName: randomUUID(),
    });
    await backend.signIn({ username, password, installationId: randomUUID() });
    return backend;
}

export function createMemoryFiles() {
    const bytesByUri = new Map();
    const getUri = (path) => `memory:///${path}`;
    return {
        getUri,
        readBytes: async (uri) => bytesByUri.get(uri) ?? null,
        writeBytes: async (path, bytes) => bytesByUri.set(getUri(path), Buffer.from(bytes)),
        removeFile: async (path) => bytesByUri.delete(getUri(path)),
        async copyFile(sourceUri, path) {
            if (!bytesByUri.has(sourceUri)) {
                throw new AppError(ErrorCode.MEDIA_FILE_MISSING, `No file at "${sourceUri}"`);
            }
            bytesByUri.set(getUri(path), bytesByUri.get(sourceUri));
        },
    };
}

export function createMemoryStorage() {
    const valuesByKey = {};
    const database = {
        getAllKeys: async () => Object.keys(valuesByKey),
        getMany: async (keys) =>
            Object.fromEntries(keys.map((key) => [key, valuesByKey[key] ?? null])),
        setMany: async (values) => Object.assign(valuesByKey, values),
        removeMany: async (keys) => keys.forEach((key) => delete valuesByKey[key]),
    };
    return { openDatabase: () => database };
}
