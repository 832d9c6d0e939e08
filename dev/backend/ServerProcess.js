import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SetupError } from './runScript.js';

const POLL_INTERVAL_MS = 100;
/** Covers the CLI's first download of the Firestore emulator, and the export of a large site. */
const TIMEOUT_MS = 300_000;

/**
 * A long-running child process in its own process group. The terminal's Ctrl-C therefore does not
 * reach it, which matters because the Firebase CLI skips its cleanup on a second signal.
 */
export class ServerProcess {
    /** `description` is the subject of error messages. */
    constructor(description, [command, ...commandArguments], spawnOptions) {
        this.description = description;
        this.childProcess = spawn(command, commandArguments, { ...spawnOptions, detached: true });
        this.exitPromise = once(this.childProcess, 'exit');
    }

    isRunning() {
        return this.childProcess.exitCode === null && this.childProcess.signalCode === null;
    }

    assertRunning() {
        if (!this.isRunning()) {
            throw new SetupError(`${this.description} stopped unexpectedly.`);
        }
    }

    /** Polls `isReady`. Rejects if the process exits, `signal` aborts or the timeout elapses. */
    async waitUntilReady(isReady, signal) {
        const deadline = Date.now() + TIMEOUT_MS;
        while (!(await isReady())) {
            this.assertRunning();
            if (Date.now() > deadline) {
                throw new SetupError(
                    `${this.description} did not start in ${TIMEOUT_MS / 1000} s.`
                );
            }
            await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
        }
    }

    /** Requests a clean shutdown, and kills the process group if that exceeds the timeout. */
    async stopProcess() {
        this.childProcess.kill('SIGTERM');
        await Promise.race([this.exitPromise, setTimeout(TIMEOUT_MS, undefined, { ref: false })]);
        if (this.isRunning()) {
            process.kill(-this.childProcess.pid, 'SIGKILL');
            await this.exitPromise;
        }
    }
}
