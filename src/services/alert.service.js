import { selectPreference } from '../store/selectors/preferences';
import { createSerialQueue } from '../utils/concurrency';
import { joinDetails } from '../utils/labelFormat';
import { formatNumber } from '../utils/numberFormat';

const MAX_SUMMARY_TITLE_COUNT = 3;

/** One assignment opens its task. Several make one summary, which opens Home. */
function buildNotification({ userId, assignments }) {
    const [{ id, taskId, taskTitle, workOrderNumber, assetName }] = assignments;
    if (assignments.length === 1) {
        return {
            id,
            title: `${workOrderNumber || 'New task'} assigned to you`,
            body: joinDetails([taskTitle, assetName]),
            data: { userId, taskId },
        };
    }
    const titles = assignments.slice(0, MAX_SUMMARY_TITLE_COUNT).map((item) => item.taskTitle);
    return {
        id,
        title: `${formatNumber(assignments.length)} tasks assigned to you`,
        body: titles.join(', ') + (assignments.length > titles.length ? '…' : ''),
        data: { userId },
    };
}

/** Turns the push channel's messages into system notifications. */
export class AlertService {
    constructor(dependencies) {
        this.store = dependencies.store;
        this.pushChannel = dependencies.pushChannel;
        this.localNotifications = dependencies.localNotifications;
        this.permissions = dependencies.permissions;
        this.crashReporter = dependencies.crashReporter;
        this.preferenceService = dependencies.preferenceService;
        this.onAssignment = dependencies.onAssignment;
        this.userId = this.store.getState().profile.id;
        /** Orders a registration in progress before the unregistration of a sign-out. */
        this.runOnChannel = createSerialQueue();
        this.pendingDisplay = null;
        this.unsubscribeFunctions = [];
    }

    startService() {
        this.unsubscribeFunctions = [
            this.pushChannel.onMessage((message) => this.handleMessage(message)),
            this.localNotifications.subscribeToPresses((data) => {
                if (data.userId === this.userId) {
                    this.store.setState({ pressedNotification: data });
                }
            }),
        ];
    }

    stopService() {
        this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    }

    /** Stores the user's choice. Enabling also asks for the system's permission. */
    async setNotificationsEnabled(areNotificationsEnabled) {
        await this.preferenceService.updatePreferences({
            areNotificationsEnabled,
            hasAnsweredNotificationPrompt: true,
        });
        if (areNotificationsEnabled) {
            await this.permissions.requestPermission('notifications');
        }
    }

    /** Each sync calls this, so a change of the preference or the permission takes effect. */
    fetchNotifications() {
        return this.runOnChannel(async () => {
            this.store.assertOpen();
            if (!this.isEnabled()) {
                await this.pushChannel.unregister();
            } else if ((await this.pushChannel.register()) !== null) {
                await this.pushChannel.fetchMessages();
                // The system may suspend the app as soon as a background sync resolves.
                await this.pendingDisplay;
            }
        });
    }

    /** For sign-out: the next user must see none of this user's notifications. */
    async unregisterDevice() {
        await this.pendingDisplay;
        await Promise.all([
            this.localNotifications.cancelNotifications(),
            this.runOnChannel(() => this.pushChannel.unregister()),
        ]);
    }

    clearPressedNotification() {
        this.store.setState({ pressedNotification: null });
    }

    handleMessage(message) {
        if (message.userId !== this.userId) {
            return;
        }
        this.onAssignment();
        if (this.isEnabled()) {
            this.pendingDisplay = this.localNotifications
                .displayNotification(buildNotification(message))
                .catch((error) => this.crashReporter.reportError(error));
        }
    }

    isEnabled() {
        return selectPreference(this.store.getState(), 'areNotificationsEnabled');
    }
}
