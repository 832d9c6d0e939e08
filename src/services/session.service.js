import { v4 as generateUuid } from 'uuid';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import { credentialsSchema } from '@shiftwrench/functions/shared/requestSchemas';
import { selectHasUnsentWork } from '../store/selectors/sync';
import { SessionStatus } from '../store/sessionStore';
import { UserStore } from '../store/UserStore';
import { VersionedDatabase } from '../store/VersionedDatabase';
import { createSerialQueue } from '../utils/concurrency';

function openSessionDatabase(storage) {
    return VersionedDatabase.open(storage, 'session', { keys: ['profile', 'installationId'] });
}

/**
 * Signs users in and out. Each sign-in builds a new store and services, and sign-out closes them,
 * so nothing of one user, late results included, can reach the next.
 */
export class SessionService {
    constructor({
        sessionStore,
        storage,
        clock,
        connectivity,
        backend,
        crashReporter,
        createUserServices,
    }) {
        this.sessionStore = sessionStore;
        this.storage = storage;
        this.clock = clock;
        this.connectivity = connectivity;
        this.backend = backend;
        this.crashReporter = crashReporter;
        this.createUserServices = createUserServices;
        this.runExclusive = createSerialQueue();
        this.database = null;
        this.installationId = null;
    }

    /**
     * Opens the stored profile without the network, in place of any open session. A failure becomes
     * the FAILED status.
     */
    restoreSession() {
        return this.runExclusive(async () => {
            try {
                await this.closeSession(SessionStatus.LOADING);
                const { database, valuesByKey } = await openSessionDatabase(this.storage);
                this.database = database;
                this.installationId = valuesByKey.get('installationId') ?? generateUuid();
                if (valuesByKey.has('profile')) {
                    const store = await this.openStore(valuesByKey.get('profile'));
                    await this.startSession(store, { hasJustSignedIn: false });
                } else {
                    this.sessionStore.setState({ status: SessionStatus.SIGNED_OUT });
                }
            } catch (error) {
                this.crashReporter.reportError(error);
                this.sessionStore.setState({ status: SessionStatus.FAILED, error });
            }
        });
    }

    /** Also renews an expired session, which keeps the user's store and screens. */
    signIn({ username, password }) {
        return this.runExclusive(async () => {
            const { installationId } = this;
            const credentials = parseInput(credentialsSchema, {
                username,
                password,
                installationId,
            });
            const profile = await this.requestProfile(credentials);
            const previousProfile = this.getUserServices()?.store.getState().profile;
            if (previousProfile?.id === profile.id && previousProfile.siteId === profile.siteId) {
                await this.database.writeValues({ profile });
                this.getUserServices().serverService.renewSession(profile);
            } else {
                await this.closeSession();
                // In this order, a sign-in that fails is not restored by the next launch.
                const store = await this.openStore(profile);
                await this.database.writeValues({ profile, installationId });
                await this.startSession(store, { hasJustSignedIn: true });
            }
            this.getUserServices().syncService.syncNow();
        });
    }

    /** False when the session database itself could not be read, so that nobody can sign in. */
    canSignOut() {
        return this.database !== null;
    }

    /**
     * Keeps the user's records for their next sign-in if any work is unsent, or if their store could
     * not be opened.
     */
    signOut() {
        return this.runExclusive(async () => {
            const userServices = this.getUserServices();
            await userServices?.timerService.stopTimer({ isQuestionDeferred: true });
            await this.database.removeKeys(['profile']);
            await this.closeSession();
            // The user is signed out now, and one failed step must not prevent the others.
            const outcomes = await Promise.allSettled([
                userServices?.alertService.unregisterDevice(),
                this.backend.signOut(),
                userServices && this.deleteSentRecords(userServices),
            ]);
            outcomes
                .filter((outcome) => outcome.status === 'rejected')
                .forEach((outcome) => this.crashReporter.reportError(outcome.reason));
        });
    }

    getUserServices() {
        return this.sessionStore.getState().userServices;
    }

    /** Stops the user's services and closes their store. The stored profile is unchanged. */
    async closeSession(nextStatus = SessionStatus.SIGNED_OUT) {
        await this.getUserServices()?.stopServices();
        this.sessionStore.setState({ status: nextStatus, userServices: null, error: null });
    }

    async openStore(profile) {
        const store = await UserStore.open({ storage: this.storage, clock: this.clock, profile });
        const { unreadableRecordCount } = store.getState();
        if (unreadableRecordCount > 0) {
            const message = `The user database has ${unreadableRecordCount} unreadable records`;
            this.crashReporter.reportError(new AppError(ErrorCode.STORAGE_UNREADABLE, message));
        }
        return store;
    }

    async startSession(store, { hasJustSignedIn }) {
        const userServices = this.createUserServices(store);
        await userServices.startServices({ hasJustSignedIn });
        this.sessionStore.setState({ status: SessionStatus.SIGNED_IN, userServices });
    }

    async requestProfile(credentials) {
        const offlineCode = this.getUserServices()
            ? ErrorCode.CONNECTION_REQUIRED
            : ErrorCode.FIRST_SIGN_IN_OFFLINE;
        if (!(await this.connectivity.checkIsConnected())) {
            throw new AppError(offlineCode, 'The device has no network');
        }
        try {
            const { profile, serverTime, sessionExpiresAt } =
                await this.backend.signIn(credentials);
            return {
                ...profile,
                signInServerTime: serverTime,
                sessionExpiresAt: this.clock.getTime() + (sessionExpiresAt - serverTime),
            };
        } catch (error) {
            throw error.code === ErrorCode.NETWORK_UNREACHABLE
                ? new AppError(offlineCode, error.message)
                : error;
        }
    }

    async deleteSentRecords({ store, mediaService }) {
        if (!selectHasUnsentWork(store.getState())) {
            await store.deleteRecords();
            await mediaService.removeDownloads();
        }
    }
}
