import { millisecondsInMinute } from 'date-fns/constants';
import { hasDelayElapsed } from '../domain/retrySchedule';
import { selectPreferences } from '../store/selectors/preferences';

const LOCK_TIMEOUT_MS = 5 * millisecondsInMinute;

/** Maintains `state.lock`. `isCovered` hides the content while the app is not in front. */
export class LockService {
    constructor({ store, clock, appLifecycle, biometrics, privacyScreen, preferenceService }) {
        this.store = store;
        this.clock = clock;
        this.appLifecycle = appLifecycle;
        this.biometrics = biometrics;
        this.privacyScreen = privacyScreen;
        this.preferenceService = preferenceService;
        this.backgroundedAt = null;
        this.unsubscribe = null;
    }

    /** A user who has just typed their password is not asked again. */
    startService({ hasJustSignedIn }) {
        this.privacyScreen.setEnabled(this.isEnabled());
        this.updateLock({ isLocked: this.isEnabled() && !hasJustSignedIn });
        this.unsubscribe = this.appLifecycle.subscribe((appState) => this.handleAppState(appState));
    }

    stopService() {
        this.unsubscribe();
        this.privacyScreen.setEnabled(false);
    }

    checkIsAvailable() {
        return this.biometrics.checkIsEnrolled();
    }

    async setLockEnabled(lockEnabled) {
        await this.preferenceService.updatePreferences({ lockEnabled });
        this.privacyScreen.setEnabled(lockEnabled);
    }

    async unlockApp() {
        const isAuthenticated = await this.biometrics.authenticateUser('Unlock ShiftWrench');
        const { failedAttemptCount } = this.store.getState().lock;
        this.updateLock({
            isLocked: !isAuthenticated,
            failedAttemptCount: isAuthenticated ? 0 : failedAttemptCount + 1,
        });
    }

    handleAppState(appState) {
        const now = this.clock.getTime();
        if (appState !== 'active') {
            if (appState === 'background') {
                this.backgroundedAt ??= now;
            }
            this.updateLock({ isCovered: this.isEnabled() });
            return;
        }
        const hasTimedOut =
            this.backgroundedAt !== null &&
            hasDelayElapsed(this.backgroundedAt, LOCK_TIMEOUT_MS, now);
        this.backgroundedAt = null;
        const isLocked = this.store.getState().lock.isLocked || (hasTimedOut && this.isEnabled());
        this.updateLock({ isLocked, isCovered: false });
    }

    isEnabled() {
        return selectPreferences(this.store.getState()).lockEnabled;
    }

    updateLock(changes) {
        this.store.setState({ lock: { ...this.store.getState().lock, ...changes } });
    }
}
