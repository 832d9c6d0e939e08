import BackgroundFetch from 'react-native-background-fetch';

const CONFIGURATION = {
    /** In minutes. Neither platform allows less. */
    minimumFetchInterval: 15,
    // The remaining options apply to Android only.
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
};

/** The code with which iOS rejects `configure` when Background App Refresh is turned off. */
const REFRESH_DISABLED_CODE = 'configure';

/**
 * Call this while the bundle loads: Android starts the headless task of a terminated app as soon
 * as the bundle has run. `registerHandler` is called once.
 */
export function createBackgroundFetch({ crashReporter }) {
    let resolveHandler;
    const handlerPromise = new Promise((resolve) => {
        resolveHandler = resolve;
    });

    async function runTask(taskId) {
        try {
            const handler = await handlerPromise;
            await handler();
        } catch (error) {
            crashReporter.reportError(error);
        } finally {
            BackgroundFetch.finish(taskId);
        }
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) =>
        hasTimedOut ? BackgroundFetch.finish(taskId) : runTask(taskId)
    );

    return {
        async registerHandler(handler) {
            resolveHandler(handler);
            try {
                await BackgroundFetch.configure(CONFIGURATION, runTask, BackgroundFetch.finish);
            } catch (error) {
                if (error.code !== REFRESH_DISABLED_CODE) {
                    throw error;
                }
            }
        },
    };
}
