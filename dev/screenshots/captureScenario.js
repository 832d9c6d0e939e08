import { openDevice } from '../preview/automation/openDevice.js';
import { createServerChanges } from './createServerChanges.js';
import { interceptBackend } from './interceptBackend.js';
import { buildStorageState } from './savedDevices.js';

export const OUTPUT_DIRECTORY = 'build/screenshots';

const ANIMATION_DURATION_MS = 450;
const SCREENSHOT_STYLE = '.preview-hint { display: none } * { outline: none !important }';

/** Runs the scenario once and captures each theme. A failed scenario is captured as it stands. */
export async function captureScenario(browser, { url, scenario, profileName, themes, scale }) {
    const { name, user, network = 'online', settings, prepareScreen } = scenario;
    const { context, page, control, consoleProblems } = await openDevice(browser, {
        url,
        profileName,
        colorScheme: themes[0],
        deviceScaleFactor: scale,
        storageState: await buildStorageState(url, user, {
            isOffline: network === 'offline',
            ...settings,
        }),
    });
    const screenshots = [];

    async function captureScreen(screenName) {
        for (const theme of themes) {
            await page.emulateMedia({ colorScheme: theme });
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            const label = `${screenName}.${profileName}.${theme}`;
            const png = await page.screenshot({
                path: `${OUTPUT_DIRECTORY}/${label}.png`,
                style: SCREENSHOT_STYLE,
            });
            screenshots.push({ label, png, width: page.viewportSize().width });
        }
    }

    try {
        const backendControl = await interceptBackend(context, network);
        await control.startApp();
        if (user) {
            await page.waitForFunction(
                () => window.previewControl.userServices.store.getState().isCatalogLoaded
            );
        }
        await prepareScreen(page, {
            ...control,
            ...backendControl,
            ...createServerChanges(control),
            captureScreen,
            profileName,
        });
        await captureScreen(name);
        return { screenshots, consoleProblems };
    } catch (error) {
        await captureScreen(`${name}.FAILED`);
        return { screenshots, consoleProblems, error };
    } finally {
        await context.close();
    }
}
