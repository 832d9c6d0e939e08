import { getDeviceSettings, subscribeToSetting } from '../deviceSettings.js';

function getIsConnected() {
    return navigator.onLine && !getDeviceSettings().isOffline;
}

export const connectivity = {
    checkIsConnected: async () => getIsConnected(),
    subscribe(listener) {
        const notifyListener = () => listener(getIsConnected());
        const unsubscribeFromSetting = subscribeToSetting('isOffline', notifyListener);
        window.addEventListener('online', notifyListener);
        window.addEventListener('offline', notifyListener);
        return () => {
            unsubscribeFromSetting();
            window.removeEventListener('online', notifyListener);
            window.removeEventListener('offline', notifyListener);
        };
    },
};

function assertIsConnected() {
    if (!getIsConnected()) {
        throw new TypeError('Failed to fetch: the simulated device is offline');
    }
}

/** Makes requests to `ports` fail while offline. A request in flight loses its response. */
export function blockRequestsWhileOffline(ports) {
    const sendRequest = window.fetch.bind(window);
    window.fetch = async (resource, options) => {
        const { port } = new URL(resource.url ?? resource, window.location.href);
        if (!ports.includes(Number(port))) {
            return sendRequest(resource, options);
        }
        assertIsConnected();
        const response = await sendRequest(resource, options);
        assertIsConnected();
        return response;
    };
}
