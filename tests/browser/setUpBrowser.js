import { createDeviceControl } from '../../dev/preview/automation/createDeviceControl';
import { launchBrowser } from '../../dev/preview/automation/launchBrowser';
import { openDevice } from '../../dev/preview/automation/openDevice';
import { startPreviewServer } from '../../dev/preview/automation/startPreviewServer';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
/** Covers a sign-in on emulators that have just started and serve other tests too. */
const ACTION_TIMEOUT_MS = 90_000;

/** Registers the hooks that run the preview and Chromium for one test file. */
export function setUpBrowser() {
    let server;
    let browser;

    beforeAll(async () => {
        server = await startPreviewServer();
        browser = await launchBrowser();
    });
    afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
    afterAll(async () => {
        await browser?.close();
        server?.stopServer();
    });

    async function openTestDevice(options) {
        const device = await openDevice(browser, { url: server.url, ...options });
        device.context.setDefaultTimeout(ACTION_TIMEOUT_MS);
        return device;
    }

    /** Starts the app on a new phone, and returns the result of `openDevice`. */
    async function startDevice() {
        const device = await openTestDevice();
        await device.control.startApp();
        return device;
    }

    /** Starts the app on a new device beside the control panel. */
    async function startPanel() {
        const { page } = await openTestDevice({ viewport: DESKTOP_VIEWPORT });
        await page.goto('/?view=panel');
        await page.waitForFunction(() => window.frames.app?.previewControl !== undefined);
        const appFrame = page.frame('app');
        return { page, appFrame, control: createDeviceControl(appFrame) };
    }

    return { startDevice, startPanel };
}
