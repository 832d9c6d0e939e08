import { spawnSync } from 'node:child_process';
import { SetupError } from './runScript.js';

const MIN_NODE_VERSION = '20.19';

const REQUIRED_COMMANDS = [
    {
        command: 'firebase',
        versionFlag: '--version',
        message:
            'The Firebase CLI does not run from PATH. Install it with "npm install -g firebase-tools".',
    },
    {
        command: 'java',
        versionFlag: '-version',
        message: 'Java does not run from PATH. Install JDK 21 or later for the Firestore emulator.',
    },
];

/** Throws a SetupError for the first prerequisite that `environment` lacks. */
export function checkPrerequisites(environment, nodeVersion = process.versions.node) {
    if (nodeVersion.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
        throw new SetupError(
            `Node.js ${nodeVersion} is too old. Install ${MIN_NODE_VERSION} or later.`
        );
    }
    for (const { command, versionFlag, message } of REQUIRED_COMMANDS) {
        // The command is run, not just located: macOS has a `java` stub that fails without a JDK.
        const result = spawnSync(command, [versionFlag], { env: environment, stdio: 'ignore' });
        const wasInterrupted = result.signal === 'SIGINT';
        if (result.status !== 0 && !wasInterrupted) {
            throw new SetupError(message);
        }
    }
}
