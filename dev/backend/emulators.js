import { closeSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { EMULATOR_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from '../devConfig.js';
import { writeFunctionsConfig } from './functionsConfig.js';
import { checkPortsAreFree, getBackendPorts } from './ports.js';
import { checkPrerequisites } from './prerequisites.js';
import { SetupError } from './runScript.js';
import { ServerProcess } from './ServerProcess.js';

export const DEV_DATA_DIRECTORY = '.dev-data';
export const EMULATOR_LOG_PATH = 'emulators-debug.log';

/** The variables with which the Admin SDK and the rules tests find the emulators. */
export const EMULATOR_CLIENT_VARIABLES = {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
    GCLOUD_PROJECT: FIREBASE_OPTIONS.projectId,
    METADATA_SERVER_DETECTION: 'none',
};

const READY_MESSAGE = 'All emulators ready';
/** The CLI reports readiness even after this error. */
const FUNCTIONS_ERROR_MESSAGE = 'Failed to load function definition';

/**
 * Gives the CLI a configuration directory of its own, without the developer's Google account. A
 * current `motd.fetched` stops it from requesting its message of the day.
 */
function createCliEnvironment() {
    const configDirectory = path.resolve(DEV_DATA_DIRECTORY, 'firebase-cli');
    const configPath = path.join(configDirectory, 'configstore', 'firebase-tools.json');
    mkdirSync(path.dirname(configPath), { recursive: true });
    writeFileSync(configPath, JSON.stringify({ motd: { fetched: Date.now() } }));
    return {
        FUNCTIONS_DISCOVERY_TIMEOUT: '90',
        // The emulator starts a worker process for each concurrent call, up to 50 by default.
        FUNCTIONS_EMULATOR_PARALLEL: '6',
        ...process.env,
        XDG_CONFIG_HOME: configDirectory,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
    };
}

/** Checks that the backend can start, writes its configuration and returns the CLI's environment. */
export async function prepareBackend(otherPortByServiceName = {}) {
    await checkPortsAreFree({ ...getBackendPorts(), ...otherPortByServiceName });
    const environment = createCliEnvironment();
    checkPrerequisites(environment);
    writeFunctionsConfig('functions');
    return environment;
}

/**
 * Starts the Auth, Firestore and Functions emulators, and returns their ServerProcess when they are
 * ready. On failure nothing is left running.
 *
 * @param {object} options
 * @param {object} options.environment The result of `prepareBackend`.
 * @param {AbortSignal} [options.signal]
 * @param {string[]} [options.flags] More flags for `firebase emulators:start`.
 */
export async function startEmulators({
    environment,
    signal,
    flags = [],
    logPath = EMULATOR_LOG_PATH,
}) {
    const logDescriptor = openSync(logPath, 'w');
    const emulators = new ServerProcess(
        `The Firebase emulators (see ${logPath})`,
        [
            'firebase',
            'emulators:start',
            '--only=auth,firestore,functions',
            `--project=${FIREBASE_OPTIONS.projectId}`,
            ...flags,
        ],
        { env: environment, stdio: ['ignore', logDescriptor, logDescriptor] }
    );
    closeSync(logDescriptor);

    const hasLogged = (message) => readFileSync(logPath, 'utf8').includes(message);
    try {
        await emulators.waitUntilReady(() => hasLogged(READY_MESSAGE), signal);
        if (hasLogged(FUNCTIONS_ERROR_MESSAGE)) {
            throw new SetupError(`The code in functions/ failed to load. See ${logPath}.`);
        }
    } catch (error) {
        await emulators.stopProcess();
        throw error;
    }
    return emulators;
}
