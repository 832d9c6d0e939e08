import { useSystemState } from '../systemUi/systemState.js';

export const localNotifications = {
    displayNotification: async (notification) => useSystemState.setState({ notification }),
    cancelNotifications: async () => useSystemState.setState({ notification: null }),
    subscribeToPresses: (listener) =>
        useSystemState.subscribe(({ pressedNotification }, previousState) => {
            if (pressedNotification !== previousState.pressedNotification) {
                listener(pressedNotification.data);
            }
        }),
};
