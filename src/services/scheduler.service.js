import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { getNextAttemptTime } from '../domain/retrySchedule';
import { selectIsOnline } from '../store/selectors/session';
import { toDateString } from '../utils/calendarDate';

const POLL_INTERVAL_MS = 30_000;

/** Decides when sync runs, and keeps `state.today` current. */
export class SchedulerService {
    constructor({ store, clock, connectivity, appLifecycle, serverService, syncService }) {
        this.store = store;
        this.clock = clock;
        this.connectivity = connectivity;
        this.appLifecycle = appLifecycle;
        this.serverService = serverService;
        this.syncService = syncService;
        this.unsubscribeFunctions = [];
        this.cancelFunctionsByTimerName = new Map();
        this.isStopped = false;
    }

    async startService() {
        this.serverService.setConnected(await this.connectivity.checkIsConnected());
        this.serverService.checkSessionExpiry();
        this.unsubscribeFunctions = [
            this.connectivity.subscribe((isConnected) => this.handleConnectivity(isConnected)),
            this.appLifecycle.subscribe(() => this.pollServer()),
            this.store.subscribe((state, previousState) =>
                this.handleStateChange(state, previousState)
            ),
        ];
        // The timer lets Home render first.
        this.setTimer('start', () => this.startSync(), 0);
    }

    stopService() {
        this.isStopped = true;
        this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        this.cancelFunctionsByTimerName.forEach((cancelTimer) => cancelTimer());
    }

    startSync() {
        this.pollServer();
        this.syncService.loadCatalog();
    }

    handleConnectivity(isConnected) {
        if (isConnected !== this.store.getState().connection.isConnected) {
            this.serverService.setConnected(isConnected);
            this.syncService.syncNow();
        }
    }

    handleStateChange(state, previousState) {
        if (state.outbox !== previousState.outbox && state.connection.isConnected) {
            this.pushChanges();
        }
        if (selectIsOnline(previousState) && !selectIsOnline(state)) {
            this.syncService.storeSyncTime();
        }
    }

    /** Repeats while the app is in the foreground. Returning to the foreground restarts it. */
    pollServer() {
        if (this.appLifecycle.getState() !== 'active') {
            this.syncService.storeSyncTime();
            return;
        }
        this.updateToday();
        this.serverService.checkSessionExpiry();
        this.syncService.runSync();
        this.setTimer('poll', () => this.pollServer(), POLL_INTERVAL_MS);
    }

    async pushChanges() {
        await this.syncService.pushChanges();
        const now = this.clock.getTime();
        const attemptTimes = this.store
            .getState()
            .outbox.getAll()
            .map(getNextAttemptTime)
            .filter((attemptTime) => attemptTime > now);
        if (attemptTimes.length > 0) {
            this.setTimer('retry', () => this.pushChanges(), Math.min(...attemptTimes) - now);
        }
    }

    updateToday() {
        const now = this.clock.getTime();
        this.store.setState({ today: toDateString(now) });
        this.setTimer('midnight', () => this.updateToday(), startOfDay(addDays(now, 1)) - now);
    }

    setTimer(timerName, callback, delayMs) {
        if (!this.isStopped) {
            this.cancelFunctionsByTimerName.get(timerName)?.();
            const cancelTimer = this.clock.scheduleCallback(callback, delayMs);
            this.cancelFunctionsByTimerName.set(timerName, cancelTimer);
        }
    }
}
