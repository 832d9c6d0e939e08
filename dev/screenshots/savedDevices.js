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

/** Returns the zone where `date` is in the day's first hour. Etc/GMT+N is N hours behind UTC. */
function getMidnightTimeZone(date) {
    const utcHour = date.getUTCHours();
    return utcHour <= 12 ? `Etc/GMT+${utcHour}` : `Etc/GMT-${24 - utcHour}`;
}

async function saveDevice(browser, { url, site, user, timezoneId }) {
    const idPrefix = site.siteId.slice(0, site.siteId.indexOf('-') + 1);
    const login = site.users.find(
        ({ username }) => username === idPrefix + USERNAMES_BY_USER[user]
    );
    const { context, control } = await openDevice(browser, { url, timezoneId });
    await control.startApp();
    await control.updateDeviceSettings(SCENARIO_SETTINGS);
    await control.signIn(login);
    await control.finishFirstDownload();
    const { origins } = await context.storageState({ indexedDB: true });
    await context.close();

    const savedDevice = { ...origins[0], timezoneId, savedAt: Date.now() };
    // Without the site's unique prefix, scenarios can name records by their demo ids.
    const json = JSON.stringify(savedDevice).replaceAll(idPrefix, '');
    const devicePath = getDevicePath(user);
    // The rename keeps a concurrent run from reading half of the file.
    await writeFile(`${devicePath}.tmp`, json);
    await rename(`${devicePath}.tmp`, devicePath);
}

/** Needs running emulators. The time zone makes every scenario start shortly after midnight. */
export async function saveDevices(browser, url) {
    await mkdir(DEVICE_DIRECTORY, { recursive: true });
    await startTestCmms();
    try {
        const now = new Date();
        const timezoneId = getMidnightTimeZone(now);
        // The date format of en-CA is yyyy-MM-dd.
        const today = now.toLocaleDateString('en-CA', { timeZone: timezoneId });
        const site = await createDemoSite({ today });
        await Promise.all(
            Object.keys(USERNAMES_BY_USER).map((user) =>
                saveDevice(browser, { url, site, user, timezoneId })
            )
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

/** Returns options for Playwright's `newContext`. The clock resumes from the time of saving. */
export async function loadSavedDevice(url, user, settings) {
    const {
        localStorage = [],
        indexedDB = [],
        savedAt = Date.now(),
        timezoneId,
    } = user ? JSON.parse(await readFile(getDevicePath(user), 'utf8')) : {};
    const state = { ...SCENARIO_SETTINGS, clockOffsetMs: savedAt - Date.now(), ...settings };
    const items = [
        ...localStorage.filter(({ name }) => name !== DEVICE_SETTINGS_KEY).map(preventTokenRefresh),
        { name: DEVICE_SETTINGS_KEY, value: JSON.stringify({ state }) },
    ];
    const origins = [{ origin: new URL(url).origin, localStorage: items, indexedDB }];
    return { timezoneId, storageState: { cookies: [], origins } };
}
