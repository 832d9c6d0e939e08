import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
    createTemporaryDirectory,
    removeDirectory,
} from '../../tests/support/temporaryDirectory.js';
import { SavedDataSet } from './SavedDataSet.js';

const CMMS_DATA = { dataSetId: 'first-run', sites: [{ siteId: 'riverside' }] };

let dataSet;
beforeEach(() => {
    dataSet = new SavedDataSet(createTemporaryDirectory());
});
afterEach(() => removeDirectory(dataSet.directory));

function startRun() {
    dataSet.prepareEmulatorFlags();
    dataSet.markDirty();
}

function writeEmulatorExport() {
    mkdirSync(dataSet.exportDirectory);
    writeFileSync(path.join(dataSet.exportDirectory, 'firebase-export-metadata.json'), '{}');
}

function completeRun(cmmsData) {
    startRun();
    writeEmulatorExport();
    dataSet.saveSnapshot(cmmsData);
}

test('the first run imports nothing', () => {
    expect(dataSet.prepareEmulatorFlags()).not.toContain('--import');
});

test('a later run restores the emulators and the CMMS under the same data set id', () => {
    completeRun(CMMS_DATA);

    expect(dataSet.prepareEmulatorFlags()).toContain('--import');
    expect(dataSet.readCmmsData()).toEqual(CMMS_DATA);
});

test('after a crash the last snapshot is restored without its data set id', () => {
    completeRun(CMMS_DATA);

    startRun();

    expect(dataSet.readCmmsData()).toEqual({ sites: CMMS_DATA.sites });
});

test('the CMMS data is not saved without an emulator export', () => {
    completeRun(CMMS_DATA);
    startRun();

    expect(dataSet.saveSnapshot({ sites: [] })).toBe(false);
    expect(dataSet.readCmmsData().sites).toEqual(CMMS_DATA.sites);
});

test("an interrupted start's export is not saved by the next run", () => {
    writeEmulatorExport();

    startRun();

    expect(dataSet.saveSnapshot(CMMS_DATA)).toBe(false);
});

test('deleteData discards the snapshot', () => {
    completeRun(CMMS_DATA);

    dataSet.deleteData();

    expect(dataSet.readCmmsData()).toEqual({});
});
