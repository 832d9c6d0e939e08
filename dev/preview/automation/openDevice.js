import { DEVICE_PROFILES } from '../previewConfig.js';
import { createDeviceControl } from './createDeviceControl.js';

const ACTION_TIMEOUT_MS = 15_000;

// Failed requests are expected offline. The other messages concern the web renderer only.
const IGNORED_MESSAGE_PATTERNS = [
    /^Failed to load resource/,
    /props\.pointerEvents is deprecated/,
    /"(shadow|textShadow)\*" style props are deprecated/,
    /`useNativeDriver` is not supported/,
    /BackHandler is not supported on web/,
];

function collectConsoleProblems(page) {
    const consoleProblems = [];
    page.on('pageerror', (error) => consoleProblems.push(`uncaught: ${error.stack}`));
    page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (
            isProblem &&
            !IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()))
        ) {
            consoleProblems.push(`${message.type()}: ${message.text()}`);
        }
    });
    return consoleProblems;
}

/**
 * Creates a simulated device with its own storage. `control.startApp()` then loads the app.
 *
 * @param {import('playwright-core').Browser} browser
 * @param {object} options `url` of the preview, `profileName` (a key of DEVICE_PROFILES), and any
 *     option of Playwright's `newContext`.
 */
export async function openDevice(browser, { url, profileName = 'phone', ...contextOptions }) {
    const { width, height, insets } = DEVICE_PROFILES[profileName];
    const context = await browser.newContext({
        baseURL: url,
        viewport: { width, height },
        locale: 'en-US',
        ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    const devToolsSession = await context.newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    return {
        context,
        page,
        control: createDeviceControl(page),
        consoleProblems: collectConsoleProblems(page),
    };
}
