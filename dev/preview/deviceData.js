import { withTimeout } from 'es-toolkit';
import { deleteDB } from 'idb';
import { getDataSet } from '../cmms/CmmsControlClient.js';
import { getDeviceSettings, updateDeviceSettings } from './deviceSettings.js';
import { DEFAULT_DEVICE_SETTINGS } from './previewConfig.js';

const DATA_SET_ID_KEY = 'preview.dataSetId';
const DATA_SET_TIMEOUT_MS = 3000;

export async function eraseDeviceData() {
    const databases = await indexedDB.databases();
    // Firebase never closes its heartbeat database, so deleting that one would not finish.
    const appDatabases = databases.filter(({ name }) => !name.startsWith('firebase'));
    await Promise.all(appDatabases.map(({ name }) => deleteDB(name)));
    localStorage.clear();
    const { usesReleaseAdapters } = getDeviceSettings();
    updateDeviceSettings({ ...DEFAULT_DEVICE_SETTINGS, usesReleaseAdapters });
}

/** Erases the device if the backend has started from new data since the device last reached it. */
export async function eraseStaleDeviceData() {
    // Without a backend, the app starts offline on the data that it has.
    const dataSet = await withTimeout(getDataSet, DATA_SET_TIMEOUT_MS).catch(() => null);
    if (!dataSet) {
        return;
    }
    const storedDataSetId = localStorage.getItem(DATA_SET_ID_KEY);
    if (storedDataSetId !== null && storedDataSetId !== dataSet.dataSetId) {
        await eraseDeviceData();
    }
    localStorage.setItem(DATA_SET_ID_KEY, dataSet.dataSetId);
}
