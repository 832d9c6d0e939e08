// Captures the scenarios in ./scenarios into build/screenshots/. See dev/preview/README.md.
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { compact, difference, kebabCase, mapAsync, uniq } from 'es-toolkit';
import { launchBrowser } from '../preview/automation/launchBrowser.js';
import { startPreviewServer } from '../preview/automation/startPreviewServer.js';
import { DEVICE_PROFILES } from '../preview/previewConfig.js';
import { captureScenario, OUTPUT_DIRECTORY } from './captureScenario.js';
import { writeContactSheets } from './contactSheet.js';
import { loadScenarios } from './loadScenarios.js';
import { saveDevices } from './savedDevices.js';

const FULL_RUN_DEFAULTS = {
    devices: 'phone,small-phone,tablet-portrait,tablet-landscape',
    themes: 'light,dark',
    concurrency: availableParallelism(),
};
/** `--only` is for iterating on a screen. */
const PARTIAL_RUN_DEFAULTS = { devices: 'phone', themes: 'light', concurrency: 1 };

function parseList(optionName, text, allowedValues) {
    const values = text.split(',');
    if (difference(values, allowedValues).length > 0) {
        throw new Error(
            `--${optionName} is "${text}"; allowed values: ${allowedValues.join(', ')}`
        );
    }
    return values;
}

function parsePositiveNumber(optionName, text) {
    if (!(Number(text) > 0)) {
        throw new Error(`--${optionName} is "${text}"; expected a positive number`);
    }
    return Number(text);
}

function reportResult(label, { consoleProblems, layoutProblems, error }) {
    const problems = uniq(compact([...consoleProblems, ...layoutProblems, error?.message]));
    console.log(`${problems.length > 0 ? 'FAILED' : 'ok'} ${label}`);
    problems.forEach((problem) => console.log(`    ${problem}`));
    if (problems.length > 0) {
        process.exitCode = 1;
    }
}

const { values: givenOptions } = parseArgs({
    options: {
        only: { type: 'string' },
        devices: { type: 'string' },
        themes: { type: 'string' },
        scale: { type: 'string', default: '1' },
        concurrency: { type: 'string' },
        'reuse-devices': { type: 'boolean', default: false },
    },
});
const defaults = givenOptions.only ? PARTIAL_RUN_DEFAULTS : FULL_RUN_DEFAULTS;
const options = { ...defaults, ...givenOptions };
const profileNames = parseList('devices', options.devices, Object.keys(DEVICE_PROFILES));
const themes = parseList('themes', options.themes, ['light', 'dark']);
const scale = parsePositiveNumber('scale', options.scale);
const concurrency = parsePositiveNumber('concurrency', options.concurrency);
const selectors = options.only?.split(',');
const scenarios = await loadScenarios(selectors);

const [{ url, stopServer }, browser] = await Promise.all([startPreviewServer(), launchBrowser()]);

async function captureDevice(profileName) {
    const screenshotsByScenario = await mapAsync(
        scenarios.filter(({ devices }) => !devices || devices.includes(profileName)),
        async (scenario) => {
            const result = await captureScenario(browser, {
                url,
                scenario,
                profileName,
                themes,
                scale,
            });
            reportResult(`${scenario.name} (${profileName})`, result);
            return result.screenshots;
        },
        { concurrency }
    );
    const sheetPaths = await writeContactSheets(browser, {
        screenshots: screenshotsByScenario.flat(),
        deviceProfile: DEVICE_PROFILES[profileName],
        pathPrefix: `${OUTPUT_DIRECTORY}/contact-sheets/${kebabCase(selectors?.[0] ?? 'all')}.${profileName}`,
    });
    sheetPaths.forEach((sheetPath) => console.log(`Contact sheet: ${sheetPath}`));
}

try {
    if (!options['reuse-devices']) {
        await saveDevices(browser, url);
    }
    for (const profileName of profileNames) {
        await captureDevice(profileName);
    }
} finally {
    await browser.close();
    stopServer();
}
