// A shell script stands in for the Firebase CLI.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
    createTemporaryDirectory,
    removeDirectory,
    writeShellCommand,
} from '../../tests/support/temporaryDirectory.js';
import { startEmulators } from './emulators.js';

const READY_SCRIPT = `
trap 'echo "Clean shutdown"; exit' TERM
echo "All emulators ready!"
while true; do sleep 0.05; done`;

let directory;
beforeEach(() => {
    directory = createTemporaryDirectory();
});
afterEach(() => removeDirectory(directory));

const getLogPath = () => path.join(directory, 'emulators.log');

function startFakeCli(script, signal) {
    writeShellCommand(directory, 'firebase', script);
    const environment = { PATH: `${directory}${path.delimiter}${process.env.PATH}` };
    return startEmulators({ environment, signal, logPath: getLogPath() });
}

test('stopping waits for the clean shutdown of the CLI', async () => {
    const emulators = await startFakeCli(READY_SCRIPT);

    await emulators.stopProcess();

    expect(readFileSync(getLogPath(), 'utf8')).toContain('Clean shutdown');
});

test('points to the log when the CLI exits before it is ready', async () => {
    await expect(startFakeCli('exit 1')).rejects.toThrow('emulators.log) stopped unexpectedly');
});

test('stops the CLI when the functions fail to load', async () => {
    const startPromise = startFakeCli(`echo "Failed to load function definition"${READY_SCRIPT}`);

    await expect(startPromise).rejects.toThrow('functions/ failed to load');
    expect(readFileSync(getLogPath(), 'utf8')).toContain('Clean shutdown');
});

test('an interrupt ends the wait for readiness', async () => {
    const controller = new AbortController();
    const startPromise = startFakeCli('exec sleep 600', controller.signal);

    controller.abort();

    await expect(startPromise).rejects.toMatchObject({ name: 'AbortError' });
});
