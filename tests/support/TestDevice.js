import { createServices } from '../../src/createServices';

const runningDevices = new Set();

afterEach(async () => {
    for (const device of runningDevices) {
        await device.disposeDevice();
    }
});

/**
 * The app's real services on test adapters. The adapters and the current services are also
 * properties of the device: `device.clock`, `device.store`, `device.timerService`.
 */
export class TestDevice {
    constructor(adapters) {
        Object.assign(this, adapters);
        this.adapters = adapters;
        runningDevices.add(this);
    }

    async startApp() {
        this.services = createServices(this.adapters);
        this.sessionService = this.services.sessionService;
        this.services.sessionStore.subscribe(({ userServices }) =>
            Object.assign(this, userServices)
        );
        await this.services.startApp();
        this.startFirstPoll();
    }

    /** The scheduler starts its first poll from a 0 ms timer. */
    startFirstPoll() {
        this.clock.advanceSeconds(0);
    }

    /** Ends the process without signing out. */
    stopApp() {
        return this.sessionService.closeSession();
    }

    /** Starts a second set of services over the same storage. */
    async restartApp() {
        await this.stopApp();
        await this.startApp();
    }

    /** Resolves when the first download has finished. */
    async signIn({ username, password }) {
        await this.sessionService.signIn({ username, password });
        this.startFirstPoll();
        await this.syncService.runSync();
        await this.workingSetService.startWorking();
    }

    getState() {
        return this.store.getState();
    }

    goOffline() {
        this.connectivity.setConnected(false);
    }

    /** Resolves when the sync that follows has finished. */
    goOnline() {
        this.connectivity.setConnected(true);
        return this.syncService.runSync();
    }

    async disposeDevice() {
        runningDevices.delete(this);
        await this.stopApp();
        await this.backend.dispose();
    }
}
