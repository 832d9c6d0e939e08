import { TEST_LOGINS } from '../cmms/testLogins.js';
import { LOOPBACK_HOST, PREVIEW_PORT } from '../devConfig.js';
import { EMULATOR_LOG_PATH } from './emulators.js';

const COLUMN_WIDTH = 10;

function formatLogin({ username, password, label }) {
    return `    ${username.padEnd(COLUMN_WIDTH)}${password.padEnd(COLUMN_WIDTH)}${label}`;
}

/** What `npm run dev` prints when everything is running. */
export const INSTRUCTIONS = `
ShiftWrench is running.

  Preview   http://${LOOPBACK_HOST}:${PREVIEW_PORT}/

  Test logins (username, password)
${TEST_LOGINS.map(formatLogin).join('\n')}

  On a phone    "npm run android" or "npm run ios" in another terminal (docs/building-for-phones.md)
  Start over    npm run dev -- --reset
  Large site    npm run dev -- --large
  Backend log   ${EMULATOR_LOG_PATH}

Press Ctrl-C to save the data and stop.`;
