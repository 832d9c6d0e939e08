import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const CMMS_FILE_NAME = 'cmms.json';
/** The Firebase CLI writes this file only for a complete export. */
const EXPORT_METADATA_FILE_NAME = 'firebase-export-metadata.json';

function removePath(targetPath) {
    rmSync(targetPath, { recursive: true, force: true });
}

/**
 * The dev backend's data between runs. The emulators' export and the CMMS's data are replaced
 * together, so that they always describe the same moment.
 */
export class SavedDataSet {
    constructor(directory) {
        this.directory = directory;
        this.snapshotDirectory = path.join(directory, 'snapshot');
        this.exportDirectory = path.join(directory, 'export');
        this.dirtyMarkerPath = path.join(directory, 'dirty');
    }

    deleteData() {
        removePath(this.directory);
    }

    hasSnapshot() {
        return existsSync(path.join(this.snapshotDirectory, CMMS_FILE_NAME));
    }

    /** True when the last run ended without saving, so that devices can be ahead of the snapshot. */
    isDirty() {
        return existsSync(this.dirtyMarkerPath);
    }

    markDirty() {
        writeFileSync(this.dirtyMarkerPath, '');
    }

    /**
     * Returns the argument for CmmsDatabase. It has a `dataSetId` only while the data that devices
     * have stored is still valid.
     */
    readCmmsData() {
        if (!this.hasSnapshot()) {
            return {};
        }
        const cmmsPath = path.join(this.snapshotDirectory, CMMS_FILE_NAME);
        const { dataSetId, sites } = JSON.parse(readFileSync(cmmsPath, 'utf8'));
        return this.isDirty() ? { sites } : { dataSetId, sites };
    }

    /** Discards the export of an interrupted start, and returns the flags for the Firebase CLI. */
    prepareEmulatorFlags() {
        removePath(this.exportDirectory);
        mkdirSync(this.directory, { recursive: true });
        const importFlags = this.hasSnapshot() ? ['--import', this.snapshotDirectory] : [];
        return [...importFlags, '--export-on-exit', this.exportDirectory];
    }

    /** Call after the emulators have exited. Returns false if they did not export their data. */
    saveSnapshot(cmmsData) {
        if (!existsSync(path.join(this.exportDirectory, EXPORT_METADATA_FILE_NAME))) {
            return false;
        }
        writeFileSync(path.join(this.exportDirectory, CMMS_FILE_NAME), JSON.stringify(cmmsData));
        removePath(this.snapshotDirectory);
        renameSync(this.exportDirectory, this.snapshotDirectory);
        removePath(this.dirtyMarkerPath);
        return true;
    }
}
