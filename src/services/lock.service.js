import { millisecondsInMinute } from 'date-fns/constants';
import { selectPreference } from '../store/selectors/preferences';
import { hasDelayElapsed } from '../utils/elapsedTime';

const LOCK_TIMEOUT_MS = 5 * millisecondsInMinute;

/** Maintains `state.lock`. `isCovered` hides the content while the app is not active. */
export class LockService {
    constructor({ store, clock, appLifecycle, biometrics, privacyScreen, preferenceService }) {
        this.store = store;
        this.clock = clock;
        this.appLifecycle = appLifecycle;
        this.biometrics = biometrics;
        this.privacyScreen = privacyScreen;
        this.preferenceService = preferenceService;
        this.backgroundedAt = null;
        /**
         * Each lock opens one prompt by itself. A prompt takes the app out of the foreground, so
         * prompting on every return would loop.
         */
        this.isPromptDue = false;
        this.isPromptOpen = false;
        this.unsubscribe = null;
    }

    /** A user who has just typed their password is not asked again. */
    startService({ hasJustSignedIn }) {
        this.privacyScreen.setEnabled(this.isEnabled());
        if (!hasJustSignedIn) {
            this.lockApp();
        }
        this.unsubscribe = this.appLifecycle.subscribe((appState) => this.handleAppState(appState));
        this.handleAppState(this.appLifecycle.getState());
    }

    stopService() {
        this.unsubscribe();
        this.privacyScreen.setEnabled(false);
    }

    checkIsAvailable() {
        return this.biometrics.checkIsEnrolled();
    }

    /** Enabling takes one successful prompt, so that nobody sets a lock that they cannot open. */
    async setLockEnabled(lockEnabled) {
        if (lockEnabled && !(await this.biometrics.authenticateUser('Turn on the app lock'))) {
            return;
        }
        await this.preferenceService.updatePreferences({ lockEnabled });
        this.privacyScreen.setEnabled(lockEnabled);
    }

    async unlockApp() {
        this.isPromptDue = false;
        if (this.isPromptOpen) {
            return;
        }
        this.isPromptOpen = true;
        const isAuthenticated = await this.biometrics.authenticateUser('Unlock ShiftWrench');
        this.isPromptOpen = false;
        if (isAuthenticated) {
            // Android's passcode screen puts the app in the background. That time does not count.
            this.backgroundedAt &&= this.clock.getTime();
            this.updateLock({ isLocked: false, failedAttemptCount: 0 });
        } else {
            const { failedAttemptCount } = this.store.getState().lock;
            this.updateLock({ failedAttemptCount: failedAttemptCount + 1 });
        }
    }

    handleAppState(appState) {
        const now = this.clock.getTime();
        if (appState === 'background') {
            this.backgroundedAt ??= now;
        }
        if (appState !== 'active') {
            this.updateLock({ isCovered: this.isEnabled() });
            return;
        }
        const { backgroundedAt } = this;
        this.backgroundedAt = null;
        // The lock precedes the removal of the cover, so no state in between shows the content.
        if (backgroundedAt !== null && hasDelayElapsed(backgroundedAt, LOCK_TIMEOUT_MS, now)) {
            this.lockApp();
        }
        this.updateLock({ isCovered: false });
        if (backgroundedAt !== null && this.isPromptOpen) {
            // Android reports no result for a prompt whose activity had stopped or was destroyed.
            // Waiting for one would disable the Unlock button until the process ends.
            this.isPromptOpen = false;
            this.isPromptDue = false;
        } else if (this.isPromptDue) {
            this.unlockApp();
        }
    }

    lockApp() {
        if (this.isEnabled()) {
            this.isPromptDue = true;
            this.updateLock({ isLocked: true });
        }
    }

    isEnabled() {
        return selectPreference(this.store.getState(), 'lockEnabled');
    }

    updateLock(changes) {
        this.store.setState({ lock: { ...this.store.getState().lock, ...changes } });
    }
}
