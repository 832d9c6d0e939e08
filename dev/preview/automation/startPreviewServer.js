import { fork } from 'node:child_process';

const SCRIPT_PATH = 'dev/preview/automation/runPreviewServer.js';

/** Resolves to `{ url, stopServer }`. Vite runs in a child process because Jest cannot load it. */
export function startPreviewServer() {
    // React logs its warnings only in development builds.
    const env = { ...process.env, NODE_ENV: 'development' };
    const serverProcess = fork(SCRIPT_PATH, { env, execArgv: [] });

    function stopServer() {
        // Ctrl-C has already ended the whole process group.
        if (serverProcess.connected) {
            serverProcess.disconnect();
        }
    }

    return new Promise((resolve, reject) => {
        serverProcess.once('message', (url) => resolve({ url, stopServer }));
        serverProcess.once('exit', (exitCode) =>
            reject(new Error(`${SCRIPT_PATH} exited with code ${exitCode} before listening`))
        );
    });
}
