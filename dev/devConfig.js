// Addresses of the local backend. Phones, the preview and Node all import this module.

/** The `demo-` prefix stops the Firebase CLI from calling any production service. */
export const FIREBASE_OPTIONS = Object.freeze({
    projectId: 'demo-shiftwrench',
    apiKey: 'demo-api-key',
    appId: 'demo-app-id',
});

export const LOOPBACK_HOST = '127.0.0.1';

/** Must equal the ports in firebase.json. */
export const EMULATOR_PORTS = Object.freeze({ auth: 9099, firestore: 8080, functions: 5001 });
export const CMMS_PORT = 8787;
export const PREVIEW_PORT = 5173;

export const CMMS_URL = `http://${LOOPBACK_HOST}:${CMMS_PORT}`;
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${FIREBASE_OPTIONS.projectId}/us-central1`;

export const CMMS_API_KEY = 'dev-cmms-api-key';
export const IMPORT_API_KEY = 'dev-import-api-key';
