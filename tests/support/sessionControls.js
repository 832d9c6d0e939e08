// Drives the session and the app state of a TestDevice.
import { millisecondsInHour } from 'date-fns/constants';
import { flushPromises } from './promises';

export const SESSION_DURATION_MS = 16 * millisecondsInHour;
export const CREDENTIALS = Object.freeze({ username: 'sam', password: 'correct password' });

/** Connects a device of createTestServices, and accepts its next sign-in as `user`. */
export function acceptSignIn(device, user, { serverTime = device.clock.getTime() } = {}) {
    const sessionExpiresAt = serverTime + SESSION_DURATION_MS;
    device.connectivity.setConnected(true);
    device.backend.signIn.mockResolvedValueOnce({ profile: user, serverTime, sessionExpiresAt });
}

/** Sends the app to the background and resumes it. Resolves after any prompt that answers at once. */
export async function suspendApp({ appLifecycle, clock }, minutes) {
    appLifecycle.setState('inactive');
    appLifecycle.setState('background');
    clock.advanceMinutes(minutes);
    appLifecycle.setState('active');
    await flushPromises();
}
