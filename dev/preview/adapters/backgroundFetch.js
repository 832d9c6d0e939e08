const FETCH_INTERVAL_MS = 15 * 60_000;

/** Runs the handler every 15 minutes of clock time that the app spends in the background. */
export function createBackgroundFetch({ clock, appLifecycle }) {
    let registeredHandler = null;

    async function runHandler() {
        await registeredHandler?.();
    }

    function scheduleFetch() {
        clock.scheduleCallback(() => {
            scheduleFetch();
            if (appLifecycle.getState() === 'background') {
                runHandler();
            }
        }, FETCH_INTERVAL_MS);
    }

    return {
        runHandler,
        async registerHandler(handler) {
            registeredHandler = handler;
            scheduleFetch();
        },
    };
}
