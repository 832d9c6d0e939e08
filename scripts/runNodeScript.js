import { execFileSync } from 'node:child_process';

export const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';

/** Returns the script's standard output. Throws when its exit code is not 0. */
export function runNodeScript(scriptPath, scriptArguments) {
    return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
        encoding: 'utf8',
        stdio: ['ignore', 'pipe', 'inherit'],
    });
}
