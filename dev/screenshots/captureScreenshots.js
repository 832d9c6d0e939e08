// Captures the scenarios in ./scenarios into build/screenshots/. See dev/preview/README.md.
import { parseArgs } from 'node:util';
import { difference, kebabCase } from 'es-toolkit';
import { launchBrowser } from '../preview/automation/launchBrowser.js';
import { startPreviewServer } from '../preview/automation/startPreviewServer.js';
import { DEVICE_PROFILES } from '../preview/previewConfig.js';
import { captureScenario, OUTPUT_DIRECTORY } from './captureScenario.js';
import { writeContactSheet } from './contactSheet.js';
import { loadScenarios } from './loadScenarios.js';
import { saveDevices } from './savedDevices.js';

function parseList(optionName, text, allowedValues) {
    const values = text.split(',');
    if (difference(values, allowedValues).length > 0) {
        throw new Error(
            `--${optionName} is "${text}"; allowed values: ${allowedValues.join(', ')}`
        );
    }
    return values;
}

const { values: options } = parseArgs({
    options: {
        only: { type: 'string' },
        devices: { type: 'string', default: 'phone' },
        themes: { type: 'string', default: 'light' },
        scale: { type: 'string', default: '1' },
        'reuse-devices': { type: 'boolean', default: false },
    },
});
const profileNames = parseList('devices', options.devices, Object.keys(DEVICE_PROFILES));
const themes = parseList('themes', options.themes, ['light', 'dark']);
const scale = Number(options.scale);
const scenarios = await loadScenarios(options.only?.split(','));

const [{ url, stopServer }, browser] = await Promise.all([startPreviewServer(), launchBrowser()]);
try {
    if (!options['reuse-devices']) {
        await saveDevices(browser, url);
    }
    const screenshots = [];
    for (const profileName of profileNames) {
        for (const scenario of scenarios.filter(
            ({ devices }) => !devices || devices.includes(profileName)
        )) {
            const result = await captureScenario(browser, {
                url,
                scenario,
                profileName,
                themes,
                scale,
            });
            console.log(`${result.error ? 'FAILED' : 'ok'} ${scenario.name} (${profileName})`);
            new Set(result.consoleProblems).forEach((problem) => console.log(`    ${problem}`));
            if (result.error) {
                console.log(`    ${result.error.message}`);
                process.exitCode = 1;
            }
            screenshots.push(...result.screenshots);
        }
    }
    const sheetPath = `${OUTPUT_DIRECTORY}/contact-sheet-${kebabCase(options.only ?? 'all')}.png`;
    await writeContactSheet(browser, screenshots, sheetPath);
    console.log(`Contact sheet: ${sheetPath}`);
} finally {
    await browser.close();
    stopServer();
}
