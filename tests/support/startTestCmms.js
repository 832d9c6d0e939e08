// Jest's globalSetup. The stand-in CMMS has its own process, so a busy test cannot stall it.
const { fork } = require('node:child_process');
const path = require('node:path');

const SCRIPT_PATH = path.join(__dirname, '../../dev/cmms/runTestCmms.js');

module.exports = function startTestCmms() {
    // Without the emulators, only the tests that need no server are running.
    if (!process.env.FIRESTORE_EMULATOR_HOST) {
        return undefined;
    }
    const cmmsProcess = fork(SCRIPT_PATH, { execArgv: [] });
    global.testCmmsProcess = cmmsProcess;
    return new Promise((resolve, reject) => {
        cmmsProcess.once('message', resolve);
        cmmsProcess.once('exit', (exitCode) =>
            reject(new Error(`The stand-in CMMS exited with code ${exitCode} before listening`))
        );
    });
};
