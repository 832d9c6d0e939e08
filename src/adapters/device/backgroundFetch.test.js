import { nativeModules } from '../../../tests/support/nativeModules';
import { waitFor } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { createBackgroundFetch } from './backgroundFetch';

const { configure, finish } = nativeModules.RNBackgroundFetch;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const crashReporter = { reportError: jest.fn() };
const handler = jest.fn();

let backgroundFetch;

beforeEach(() => {
    jest.clearAllMocks();
    backgroundFetch = createBackgroundFetch({ crashReporter });
});

function runHeadlessTask(event) {
    const [, getTask] = registerHeadlessTask.mock.lastCall;
    return getTask()({ taskId: 'task', timeout: false, ...event });
}

test('finishes a fetch event only after the handler has completed', async () => {
    let resolveHandler;
    handler.mockReturnValueOnce(new Promise((resolve) => (resolveHandler = resolve)));
    await backgroundFetch.registerHandler(handler);

    DeviceEventEmitter.emit('fetch', { taskId: 'task', timeout: false });
    await waitFor(() => expect(handler).toHaveBeenCalled());
    expect(finish).not.toHaveBeenCalled();
    resolveHandler();

    await waitFor(() => expect(finish).toHaveBeenCalledWith('task'));
});

test('finishes at once when the system reports a timeout', async () => {
    await backgroundFetch.registerHandler(handler);

    DeviceEventEmitter.emit('fetch', { taskId: 'task', timeout: true });

    expect(finish).toHaveBeenCalledWith('task');
});

test('runs a headless task that starts before the handler is registered', async () => {
    const headlessTask = runHeadlessTask();

    await backgroundFetch.registerHandler(handler);
    await headlessTask;

    expect(handler).toHaveBeenCalledTimes(1);
});

test('does not run the handler for a headless timeout', async () => {
    await backgroundFetch.registerHandler(handler);

    await runHeadlessTask({ timeout: true });

    expect(handler).not.toHaveBeenCalled();
    expect(finish).toHaveBeenCalledWith('task');
});

test('reports a failing handler and still finishes', async () => {
    const error = new Error('Sync failed');
    await backgroundFetch.registerHandler(() => Promise.reject(error));

    await runHeadlessTask();

    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
    expect(finish).toHaveBeenCalledWith('task');
});

test('registers without an error when Background App Refresh is turned off', async () => {
    configure.mockRejectedValueOnce(Object.assign(new Error('1'), { code: 'configure' }));

    await expect(backgroundFetch.registerHandler(handler)).resolves.toBeUndefined();
});
