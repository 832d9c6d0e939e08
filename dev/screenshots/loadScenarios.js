import { readdir } from 'node:fs/promises';
import path from 'node:path';

/**
 * @typedef {object} Scenario
 * @property {string} name Unique; the start of the screenshot's file name.
 * @property {'sam'|'manager'|null} user Whose saved device it starts from; null is signed out.
 * @property {'online'|'pending'|'unreachable'|'offline'} [network] See interceptBackend.
 * @property {object} [settings] Overrides of DEFAULT_DEVICE_SETTINGS.
 * @property {string[]} [devices] Limits the scenario to these keys of DEVICE_PROFILES.
 * @property {(page: object, control: object) => Promise<void>} prepareScreen
 */

const SCENARIO_DIRECTORY_URL = new URL('./scenarios/', import.meta.url);

/** Each of `selectors` is a scenario's name or its file's name. Without any, all are returned. */
export async function loadScenarios(selectors = []) {
    const fileNames = await readdir(SCENARIO_DIRECTORY_URL);
    const importScenarios = async (fileName) =>
        (await import(new URL(fileName, SCENARIO_DIRECTORY_URL))).scenarios;
    const importAllScenarios = async () =>
        (await Promise.all(fileNames.map(importScenarios))).flat();

    async function selectScenarios(selector) {
        const fileName = `${path.basename(selector, '.js')}.js`;
        if (fileNames.includes(fileName)) {
            return importScenarios(fileName);
        }
        const scenario = (await importAllScenarios()).find(({ name }) => name === selector);
        if (!scenario) {
            throw new Error(`--only "${selector}" matches no scenario file and no scenario name`);
        }
        return [scenario];
    }

    return selectors.length === 0
        ? importAllScenarios()
        : (await Promise.all(selectors.map(selectScenarios))).flat();
}
