// Drives the session and the app state of a TestDevice.
import { millisecondsInHour } from 'date-fns/constants';

export const CREDENTIALS = Object.freeze({ username: 'sam', password: 'correct password' });

/** Connects a device of createTestServices, and accepts its next sign-in as `user` for 16 hours. */
export function acceptSignIn(device, user, { serverTime = device.clock.getTime() } = {}) {
    const sessionExpiresAt = serverTime + 16 * millisecondsInHour;
    device.connectivity.setConnected(true);
    device.backend.signIn.mockResolvedValueOnce({ profile: user, serverTime, sessionExpiresAt });
}

/** Sends the app to the background and resumes it. Resolves after any prompt that answers at once. */
export async function suspendApp({ appLifecycle, clock }, minutes) {
    appLifecycle.setState('inactive');
    appLifecycle.setState('background');
    clock.advanceMinutes(minutes);
    appLifecycle.setState('active');
    await new Promise((resolve) => setImmediate(resolve));
}
