// Usage: node dev/runWithEmulators.js <command> [arguments]
// Runs the command against empty Firebase emulators, and exits with its exit code. When
// FIRESTORE_EMULATOR_HOST is set, it uses the emulators that are already running.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
    EMULATOR_CLIENT_VARIABLES,
    EMULATOR_LOG_PATH,
    prepareBackend,
    startEmulators,
} from './backend/emulators.js';
import { runScript, SetupError } from './backend/runScript.js';

async function runCommand([command, ...commandArguments], signal) {
    signal.throwIfAborted();
    const childProcess = spawn(command, commandArguments, {
        env: { ...EMULATOR_CLIENT_VARIABLES, ...process.env },
        stdio: 'inherit',
    });
    signal.addEventListener('abort', () => childProcess.kill());
    const [exitCode] = await once(childProcess, 'exit');
    signal.throwIfAborted();
    // The exit code is null when a signal ended the command.
    return exitCode ?? 1;
}

async function main(signal) {
    const commandLine = process.argv.slice(2);
    if (commandLine.length === 0) {
        throw new SetupError('Usage: node dev/runWithEmulators.js <command> [arguments]');
    }
    if (process.env.FIRESTORE_EMULATOR_HOST) {
        return runCommand(commandLine, signal);
    }

    const environment = await prepareBackend();
    console.log(`Starting the Firebase emulators (log: ${EMULATOR_LOG_PATH})...`);
    const emulators = await startEmulators({ environment, signal });
    try {
        return await runCommand(commandLine, signal);
    } finally {
        await emulators.stopProcess();
    }
}

await runScript(main);
