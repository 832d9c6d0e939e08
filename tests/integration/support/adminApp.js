import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { FIREBASE_OPTIONS } from '../../../dev/devConfig';

/** The Admin SDK's connection to the emulators. It bypasses the rules. */
export const adminApp = initializeApp({ projectId: FIREBASE_OPTIONS.projectId }, randomUUID());

afterAll(async () => {
    // deleteApp does not close Firestore's gRPC channel.
    await getFirestore(adminApp).terminate();
    await deleteApp(adminApp);
});
