import { openDevice } from '../preview/automation/openDevice.js';
import { createServerChanges } from './createServerChanges.js';
import { findLayoutProblems } from './findLayoutProblems.js';
import { interceptBackend } from './interceptBackend.js';
import { loadSavedDevice } from './savedDevices.js';

export const OUTPUT_DIRECTORY = 'build/screenshots';

/** Concurrent scenarios compete for the CPU, above all while each one evaluates the bundle. */
const ACTION_TIMEOUT_MS = 60_000;
const ANIMATION_DURATION_MS = 450;
const SCREENSHOT_STYLE = '.preview-hint { display: none } * { outline: none !important }';

async function applyTheme(page, theme) {
    await page.emulateMedia({ colorScheme: theme });
    // The first frame dispatches the media query's change event, and the second has its render.
    await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
    );
}

/** Runs the scenario once and captures each theme. A failed scenario is captured as it stands. */
export async function captureScenario(browser, { url, scenario, profileName, themes, scale }) {
    const { name, user, network = 'online', settings, prepareScreen } = scenario;
    const { context, page, control, consoleProblems } = await openDevice(browser, {
        url,
        profileName,
        colorScheme: themes[0],
        deviceScaleFactor: scale,
        ...(await loadSavedDevice(url, user, { isOffline: network === 'offline', ...settings })),
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const screenshots = [];
    const layoutProblems = [];
    // A theme change renders the whole app, so each capture starts with the theme that is active.
    const themeOrder = [...themes];

    async function captureTheme(screenName, theme) {
        await applyTheme(page, theme);
        const label = `${screenName}.${profileName}.${theme}`;
        const png = await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${label}.png`,
            style: SCREENSHOT_STYLE,
        });
        return { label, png };
    }

    async function captureScreen(screenName) {
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        const screenshotsByTheme = {};
        for (const theme of themeOrder) {
            screenshotsByTheme[theme] = await captureTheme(screenName, theme);
        }
        themeOrder.reverse();
        screenshots.push(...themes.map((theme) => screenshotsByTheme[theme]));
        const screenProblems = await findLayoutProblems(page);
        layoutProblems.push(...screenProblems.map((problem) => `${screenName}: ${problem}`));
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
        return { screenshots, consoleProblems, layoutProblems };
    } catch (error) {
        await captureScreen(`${name}.FAILED`);
        return { screenshots, consoleProblems, layoutProblems, error };
    } finally {
        await context.close();
    }
}
