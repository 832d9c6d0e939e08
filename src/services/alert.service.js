import { selectPreferences } from '../store/selectors/preferences';

const MAX_SUMMARY_TITLE_COUNT = 3;

/** One assignment opens its task. Several make one summary, which opens Home. */
function buildNotification({ userId, assignments }) {
    const [{ id, taskId, taskTitle, workOrderNumber, assetName }] = assignments;
    if (assignments.length === 1) {
        return {
            id,
            title: `${workOrderNumber || 'New task'} assigned to you`,
            body: [taskTitle, assetName].filter(Boolean).join(' · '),
            data: { userId, taskId },
        };
    }
    const titles = assignments.slice(0, MAX_SUMMARY_TITLE_COUNT).map((item) => item.taskTitle);
    return {
        id,
        title: `${assignments.length} tasks assigned to you`,
        body: titles.join(', ') + (assignments.length > titles.length ? '…' : ''),
        data: { userId },
    };
}

/** Turns the push channel's messages into system notifications. */
export class AlertService {
    constructor({ store, pushChannel, localNotifications, crashReporter, onAssignment }) {
        this.store = store;
        this.pushChannel = pushChannel;
        this.localNotifications = localNotifications;
        this.crashReporter = crashReporter;
        this.onAssignment = onAssignment;
        this.userId = store.getState().profile.id;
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

    /** Each sync calls this, so a change of the preference or the permission takes effect. */
    async fetchNotifications() {
        this.store.assertOpen();
        if (!selectPreferences(this.store.getState()).areNotificationsEnabled) {
            await this.pushChannel.unregister();
        } else if ((await this.pushChannel.register()) !== null) {
            await this.pushChannel.fetchMessages();
        }
    }

    /** For sign-out: the next user must see none of this user's notifications. */
    async unregisterDevice() {
        await this.pushChannel.unregister();
        await this.localNotifications.cancelNotifications();
    }

    clearPressedNotification() {
        this.store.setState({ pressedNotification: null });
    }

    async handleMessage(message) {
        if (message.userId !== this.userId) {
            return;
        }
        this.onAssignment();
        try {
            await this.localNotifications.displayNotification(buildNotification(message));
        } catch (error) {
            this.crashReporter.reportError(error);
        }
    }
}
