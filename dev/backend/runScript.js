const INTERRUPTED_EXIT_CODE = 130;

/** A failure that the developer can fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {
    name = 'SetupError';
}

/**
 * Runs a script's `main(signal)` and exits with the code that it returns. Ctrl-C aborts `signal`
 * instead of ending the process, so that `main` can stop what it started.
 */
export async function runScript(main) {
    const controller = new AbortController();
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signalName, () => controller.abort());
    }
    try {
        process.exitCode = await main(controller.signal);
    } catch (error) {
        if (error.name === 'AbortError') {
            process.exitCode = INTERRUPTED_EXIT_CODE;
        } else {
            console.error(error instanceof SetupError ? error.message : error);
            process.exitCode = 1;
        }
    }
}
