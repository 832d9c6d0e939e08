import { launchBrowser } from '../../dev/preview/automation/launchBrowser';
import { openDevice } from '../../dev/preview/automation/openDevice';
import { startPreviewServer } from '../../dev/preview/automation/startPreviewServer';

/**
 * Registers the hooks that run the preview and Chromium for one test file. The returned function
 * starts the app on a new device; its options and result are those of `openDevice`.
 */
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

    return async function startDevice(options) {
        const device = await openDevice(browser, { url: server.url, ...options });
        await device.control.startApp();
        return device;
    };
}
