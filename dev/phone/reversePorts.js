// Runs after `npm run android`: makes the Firebase emulators reachable at 127.0.0.1 on every
// connected Android device and emulator.
import { execFileSync } from 'node:child_process';
import { adb, getAdbPath } from '@react-native-community/cli-platform-android';
import { EMULATOR_PORTS } from '../devConfig.js';

const adbPath = getAdbPath();
const deviceIds = adb.getDevices(adbPath);
const ports = Object.values(EMULATOR_PORTS);

if (deviceIds.length === 0) {
    console.error(
        `"${adbPath} devices" lists no device. Connect one and run "npm run postandroid".`
    );
    process.exitCode = 1;
}

for (const deviceId of deviceIds) {
    for (const port of ports) {
        execFileSync(adbPath, ['-s', deviceId, 'reverse', `tcp:${port}`, `tcp:${port}`]);
    }
    console.log(`Device ${deviceId} reaches the dev backend on ports ${ports.join(', ')}.`);
}
