import { FakePushChannel } from '../../../dev/FakePushChannel';
import { selectSessionErrorCode } from '../../../src/store/selectors/session';
import { createEmulatorAdapters } from '../../support/createTestDevice';
import { TestDevice } from '../../support/TestDevice';
import { AppProcess } from './AppProcess';
import { FaultyNetwork } from './FaultyNetwork';

/** A TestDevice whose network and process fail. `users` are the people who sign in on it. */
export class SimulatedDevice extends TestDevice {
    constructor({ name, users, random, ledger, report }) {
        const adapters = createEmulatorAdapters();
        super({
            ...adapters,
            pushChannel: new FakePushChannel(adapters),
            crashReporter: { reportError: (error) => report.checkError(name, error) },
        });
        this.name = name;
        this.users = users;
        this.ledger = ledger;
        this.hardwareAdapters = this.adapters;
        this.recordFault = (type, detail) => report.addFault(name, type, detail);
        this.network = new FaultyNetwork({
            random,
            getUserId: () => this.getTokenUserId(),
            onFault: this.recordFault,
        });
    }

    async startApp() {
        this.appProcess = new AppProcess({
            adapters: this.hardwareAdapters,
            network: this.network,
            onFault: this.recordFault,
            onRecordSent: (id, userId = this.getTokenUserId()) =>
                this.ledger.addTransmission(id, userId),
        });
        this.adapters = this.appProcess.adapters;
        // The services exist as soon as startApp is called, and the session opens later.
        const launch = super.startApp();
        this.services.sessionStore.subscribe(({ userServices }) => {
            if (userServices !== null) {
                this.observeTimer(userServices.store);
            }
        });
        await launch;
    }

    /** Unlike `signIn`, this does not wait for the sync, whose replies a fault can delay. */
    async startSession(user) {
        await this.sessionService.signIn(user);
        this.startFirstPoll();
    }

    observeTimer(store) {
        const recordTimer = ({ profile, timer }) =>
            this.ledger.timers.observeTimer({
                deviceName: this.name,
                userId: profile.id,
                timer,
                now: this.clock.getTime(),
            });
        recordTimer(store.getState());
        store.subscribe((state) => {
            // A late reply still changes the state of a closed store, which no screen shows.
            if (!store.isClosed) {
                recordTimer(state);
            }
        });
    }

    /** The user whose screens the app shows, or undefined. */
    getUserId() {
        return this.sessionService.getUserServices()?.store.getState().profile.id;
    }

    getTokenUserId() {
        return this.backend.auth.currentUser?.uid;
    }

    hasValidSession() {
        return this.getUserId() !== undefined && selectSessionErrorCode(this.getState()) === null;
    }
}
