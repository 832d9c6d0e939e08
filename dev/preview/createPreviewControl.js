import { minutesToMilliseconds } from 'date-fns';
import { delay } from 'es-toolkit';
import { signInWithCustomToken } from 'firebase/auth';
import { getDeviceSettings, updateDeviceSettings } from './deviceSettings.js';
import { setAppState } from './systemUi/systemState.js';
import { scanBarcode } from './views/barcodeScans.js';
import { captureScene } from './views/cameraScenes.js';

const APP_SWITCH_DURATION_MS = 300;

function advanceClock(minutes) {
    const clockOffsetMs = getDeviceSettings().clockOffsetMs + minutesToMilliseconds(minutes);
    updateDeviceSettings({ clockOffsetMs });
}

async function suspendApp(minutes) {
    setAppState('background');
    await delay(APP_SWITCH_DURATION_MS);
    advanceClock(minutes);
    await delay(APP_SWITCH_DURATION_MS);
    setAppState('active');
}

/** Returns the operations through which the panel, screenshots and tests drive the device. */
export function createPreviewControl({ adapters, services, navigationRef }) {
    const { backend, backgroundFetch, pushChannel } = adapters;
    return {
        adapters,
        services,
        navigationRef,
        updateDeviceSettings,
        advanceClock,
        setAppState,
        suspendApp,
        scanBarcode,
        captureScene,
        runBackgroundFetch: backgroundFetch.runHandler,

        /** The signed-in user's store and services, or null. */
        get userServices() {
            return services.sessionService.getUserServices();
        },

        async finishFirstDownload() {
            const { store, syncService, workingSetService } = this.userServices;
            await syncService.syncNow();
            const { lastSyncedAt, syncError } = store.getState();
            if (lastSyncedAt === null || syncError !== null) {
                throw new Error(
                    `The first sync failed: ${JSON.stringify({ lastSyncedAt, syncError })}`
                );
            }
            await workingSetService.startWorking();
        },

        async signIn({ username, password }) {
            await services.sessionService.signIn({ username, password });
        },

        /** Replaces the token with an expired one, so that the server refuses the next request. */
        async expireSession() {
            const { userId } = await backend.getSignedInUser();
            // The Auth emulator accepts plain JSON as a custom token.
            const token = JSON.stringify({ uid: userId, claims: { sessionExpiresAt: Date.now() } });
            await signInWithCustomToken(backend.auth, token);
            await suspendApp(0);
        },

        /** `assignment` has `taskId`, `taskTitle`, `workOrderNumber` and `assetName`. */
        async emitPush(assignment) {
            const { userId } = await backend.getSignedInUser();
            return pushChannel.emitAssignment({ userId, ...assignment });
        },
    };
}
