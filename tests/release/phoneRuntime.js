// Mocks the globals and native modules of a phone. Import this file before the entry point.
import '../support/nativeModules';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// The camera libraries reach their native code through Nitro instead of NativeModules.
jest.mock('react-native-nitro-modules', () => ({
    NitroModules: {
        createHybridObject: jest.fn(() => ({
            createDeviceFactory: async () => ({
                cameraDevices: [],
                addOnCameraDevicesChangedListener: jest.fn(),
            }),
        })),
    },
    getHostComponent: (name) => name,
}));

/** The first render transforms the modules that React Native loads lazily. */
const RENDER_TIMEOUT_MS = 60_000;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Replaces `fetch`, `XMLHttpRequest` and `WebSocket`. */
export const sendRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
});

Object.assign(global, {
    fetch: sendRequest,
    XMLHttpRequest: sendRequest,
    WebSocket: sendRequest,
    // Sentry and react-native-get-random-values detect a device's runtime by these two.
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() },
    nativeCallSyncHook: jest.fn(),
});
// Globals of Node that the app cannot rely on under Hermes.
['crypto', 'structuredClone', 'TextDecoder'].forEach((name) => delete global[name]);

/** Renders the component that MainActivity and SceneDelegate request by name. */
export async function renderRegisteredApp() {
    const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === 'ShiftWrench');
    const Root = getRoot();
    await renderAsync(<Root />);
}

export function findSignInTitle() {
    return screen.findByText('Sign in to ShiftWrench', {}, { timeout: RENDER_TIMEOUT_MS });
}

/** Submits the sign-in form and returns the URL of its request, which fails. */
export async function captureSignInUrl() {
    await findSignInTitle();
    fireEvent.changeText(screen.getByLabelText('Username'), 'user');
    fireEvent.changeText(screen.getByLabelText('Password'), 'password');
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await screen.findByText(/^No network/, {}, { timeout: RENDER_TIMEOUT_MS });
    const [url] = sendRequest.mock.lastCall;
    return url;
}
