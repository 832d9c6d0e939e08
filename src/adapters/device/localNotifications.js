import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';

const ANDROID_CHANNEL = {
    id: 'assignments',
    name: 'New assignments',
    importance: AndroidImportance.HIGH,
    sound: 'default',
};

/** On Android, the library parses a notification's title and body as HTML. */
function formatText(text) {
    return Platform.OS === 'android' ? escape(text).replaceAll('\n', '<br>') : text;
}

/** Call this while the bundle loads: a press can arrive before any component has mounted. */
export function createLocalNotifications({ crashReporter }) {
    const listeners = new Set();
    const pressedIds = new Set();
    let undeliveredNotification = null;

    function handlePress(notification) {
        // The press that launches the app can be both an event and the initial notification.
        if (pressedIds.has(notification.id)) {
            return;
        }
        pressedIds.add(notification.id);
        undeliveredNotification = notification;
        deliverPress();
    }

    function deliverPress() {
        if (undeliveredNotification && listeners.size > 0) {
            const { data = {} } = undeliveredNotification;
            undeliveredNotification = null;
            listeners.forEach((listener) => listener(data));
        }
    }

    async function handleEvent({ type, detail }) {
        if (type === EventType.PRESS) {
            handlePress(detail.notification);
        }
    }

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);

    return {
        async displayNotification({ id, title, body, data }) {
            pressedIds.delete(id);
            await notifee.createChannel(ANDROID_CHANNEL);
            await notifee.displayNotification({
                id,
                title: formatText(title),
                body: formatText(body),
                data,
                android: {
                    channelId: ANDROID_CHANNEL.id,
                    smallIcon: 'ic_notification',
                    pressAction: { id: 'default', launchActivity: 'default' },
                },
                ios: { sound: 'default' },
            });
        },

        subscribeToPresses(listener) {
            listeners.add(listener);
            deliverPress();
            notifee
                .getInitialNotification()
                .then((initial) => initial && handlePress(initial.notification))
                .catch(crashReporter.reportError);
            return () => listeners.delete(listener);
        },

        async cancelNotifications() {
            undeliveredNotification = null;
            await notifee.cancelAllNotifications();
        },
    };
}
