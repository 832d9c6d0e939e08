import { execFileSync } from 'node:child_process';

export const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';

/** Throws when the exit code is not 0. With `stdout: 'pipe'`, returns the standard output. */
export function runNodeScript(scriptPath, scriptArguments, { stdout = 'inherit' } = {}) {
    return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
        encoding: 'utf8',
        stdio: ['ignore', stdout, 'inherit'],
    });
}
