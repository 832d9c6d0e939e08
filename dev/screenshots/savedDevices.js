// Each user signs in once against the real backend. Scenarios start from copies of that storage.
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { millisecondsInHour } from 'date-fns/constants';
import startTestCmms from '../../tests/support/startTestCmms.js';
import stopTestCmms from '../../tests/support/stopTestCmms.js';
import { createDemoSite } from '../cmms/CmmsControlClient.js';
import { openDevice } from '../preview/automation/openDevice.js';
import { DEVICE_SETTINGS_KEY } from '../preview/previewConfig.js';

const DEVICE_DIRECTORY = 'build/devices';
const USERNAMES_BY_USER = { sam: 'sam', manager: 'morgan' };
const SCENARIO_SETTINGS = { cameraPermission: 'granted', notificationsPermission: 'granted' };
const AUTH_USER_KEY_PREFIX = 'firebase:authUser:';

const getDevicePath = (user) => `${DEVICE_DIRECTORY}/${user}.json`;

async function saveDevice(browser, { url, site, user }) {
    const idPrefix = site.siteId.slice(0, site.siteId.indexOf('-') + 1);
    const login = site.users.find(
        ({ username }) => username === idPrefix + USERNAMES_BY_USER[user]
    );
    const { context, control } = await openDevice(browser, { url });
    await control.startApp();
    await control.updateDeviceSettings(SCENARIO_SETTINGS);
    await control.signIn(login);
    await control.finishFirstDownload();
    const { origins } = await context.storageState({ indexedDB: true });
    await context.close();

    // Without the site's unique prefix, scenarios can name records by their demo ids.
    const json = JSON.stringify({ ...origins[0], savedAt: Date.now() }).replaceAll(idPrefix, '');
    const devicePath = getDevicePath(user);
    // The rename keeps a concurrent run from reading half of the file.
    await writeFile(`${devicePath}.tmp`, json);
    await rename(`${devicePath}.tmp`, devicePath);
}

/** Needs running emulators. */
export async function saveDevices(browser, url) {
    await mkdir(DEVICE_DIRECTORY, { recursive: true });
    await startTestCmms();
    try {
        const site = await createDemoSite();
        await Promise.all(
            Object.keys(USERNAMES_BY_USER).map((user) => saveDevice(browser, { url, site, user }))
        );
    } finally {
        await stopTestCmms();
    }
}

/** A scenario cannot refresh its ID token, and no server ever sees it. */
function preventTokenRefresh({ name, value }) {
    if (!name.startsWith(AUTH_USER_KEY_PREFIX)) {
        return { name, value };
    }
    const authUser = JSON.parse(value);
    authUser.stsTokenManager.expirationTime = Date.now() + millisecondsInHour;
    return { name, value: JSON.stringify(authUser) };
}

/** Returns Playwright's `storageState`. The device's clock resumes from the time of saving. */
export async function buildStorageState(url, user, settings) {
    const {
        localStorage = [],
        indexedDB = [],
        savedAt = Date.now(),
    } = user ? JSON.parse(await readFile(getDevicePath(user), 'utf8')) : {};
    const state = { ...SCENARIO_SETTINGS, clockOffsetMs: savedAt - Date.now(), ...settings };
    const items = [
        ...localStorage.filter(({ name }) => name !== DEVICE_SETTINGS_KEY).map(preventTokenRefresh),
        { name: DEVICE_SETTINGS_KEY, value: JSON.stringify({ state }) },
    ];
    return {
        cookies: [],
        origins: [{ origin: new URL(url).origin, localStorage: items, indexedDB }],
    };
}
