import { nativeModules } from '../../../tests/support/nativeModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { createLocalNotifications } from './localNotifications';

const { displayNotification, getInitialNotification } = nativeModules.NotifeeApiModule;
const EVENT_NAME = 'app.notifee.notification-event';
const notification = { id: 'n1', title: 'New task', body: 'Pump', data: { taskId: 't1' } };
const pressEvent = { type: EventType.PRESS, detail: { notification } };
const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');

let localNotifications;
let listener;

beforeEach(() => {
    localNotifications = createLocalNotifications({ crashReporter: { reportError: jest.fn() } });
    listener = jest.fn();
});

afterEach(() => {
    const removeListener = onForegroundEvent.mock.results.at(-1).value;
    removeListener();
});

test('displays a notification with its data', async () => {
    await localNotifications.displayNotification(notification);

    expect(displayNotification.mock.lastCall[0]).toMatchObject(notification);
});

test('keeps angle brackets in a task title as text', async () => {
    await localNotifications.displayNotification({ ...notification, body: 'Gap <b & c' });

    expect(displayNotification.mock.lastCall[0].body).toBe(
        Platform.select({ android: 'Gap &lt;b &amp; c', ios: 'Gap <b & c' })
    );
});

test('reports a press in the foreground', () => {
    localNotifications.subscribeToPresses(listener);

    DeviceEventEmitter.emit(EVENT_NAME, pressEvent);

    expect(listener.mock.calls).toEqual([[notification.data]]);
});

test('ignores a dismissal', () => {
    localNotifications.subscribeToPresses(listener);

    DeviceEventEmitter.emit(EVENT_NAME, { ...pressEvent, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
});

test('keeps a press in the background until there is a subscriber', () => {
    if (Platform.OS === 'android') {
        AppRegistry.startHeadlessTask(1, EVENT_NAME, pressEvent);
    } else {
        DeviceEventEmitter.emit(`${EVENT_NAME}-background`, pressEvent);
    }

    localNotifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[notification.data]]);
});

test('reports the press that launched the app', async () => {
    getInitialNotification.mockResolvedValueOnce({ notification });

    localNotifications.subscribeToPresses(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[notification.data]]);
});

test('reports a launching press once when it also arrives as an event', async () => {
    getInitialNotification.mockResolvedValueOnce({ notification });
    DeviceEventEmitter.emit(EVENT_NAME, pressEvent);

    localNotifications.subscribeToPresses(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a press on a later notification with the same id', async () => {
    localNotifications.subscribeToPresses(listener);
    DeviceEventEmitter.emit(EVENT_NAME, pressEvent);
    await localNotifications.displayNotification(notification);

    DeviceEventEmitter.emit(EVENT_NAME, pressEvent);

    expect(listener).toHaveBeenCalledTimes(2);
});
