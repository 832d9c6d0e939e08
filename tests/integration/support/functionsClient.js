// Calls the emulated functions over HTTP.
import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import {
    EMULATOR_PORTS,
    FIREBASE_OPTIONS,
    FUNCTIONS_URL,
    IMPORT_API_KEY,
    LOOPBACK_HOST,
} from '../../../dev/devConfig';
import { adminApp } from './adminApp';

const AUTH_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;

async function postJson(url, value, headers) {
    const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(value),
    });
    return { status: response.status, body: await response.json() };
}

/** Resolves with the callable's result, or rejects with its `{ code, details }`. */
export async function callFunction(name, data, headers) {
    const { body } = await postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers);
    if (body.error) {
        throw Object.assign(new Error(body.error.message), body.error.details);
    }
    return body.result;
}

export function postImport(body, apiKey = IMPORT_API_KEY) {
    return postJson(`${FUNCTIONS_URL}/importRecords`, body, { 'X-Api-Key': apiKey });
}

export function exchangeCredentials({ username, password, installationId = randomUUID() }) {
    return callFunction('exchangeCredentials', { username, password, installationId });
}

async function createSession(token) {
    const url = `${AUTH_URL}/accounts:signInWithCustomToken?key=${FIREBASE_OPTIONS.apiKey}`;
    const { body } = await postJson(url, { token, returnSecureToken: true });
    const headers = { Authorization: `Bearer ${body.idToken}` };
    return {
        headers,
        claims: await getAuth(adminApp).verifyIdToken(body.idToken),
        callFunction: (name, data) => callFunction(name, data, headers),
    };
}

/** Returns `{ headers, claims, callFunction }`. */
export async function signInUser(user) {
    return createSession((await exchangeCredentials(user)).customToken);
}

export async function createExpiredSession(user) {
    await exchangeCredentials(user);
    const claims = { sessionExpiresAt: Date.now() - 1 };
    return createSession(await getAuth(adminApp).createCustomToken(user.id, claims));
}

export async function readClaims(userId) {
    return (await getAuth(adminApp).getUser(userId)).customClaims;
}
