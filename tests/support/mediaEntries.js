import { EntryType } from '@shiftwrench/functions/shared/constants';
import { selectEntriesOfType } from '../../src/store/selectors/entries';
import { buildEntry, TEST_TIME } from './builders';
import { TASK_ID } from './createTaskDevice';
import { buildJpegBytes, SAMPLE_PNG_BASE64 } from './sampleImages';

export function getEntries(device, type, parentId = TASK_ID) {
    return selectEntriesOfType(device.getState(), parentId, type);
}

/** A photo that the server knows, whose file is not on the device. */
export function buildPhoto(fields) {
    return buildEntry({
        type: EntryType.PHOTO,
        taskId: TASK_ID,
        remoteKey: null,
        caption: '',
        takenAt: TEST_TIME,
        ...fields,
    });
}

/** Resolves to the entry's id. */
export function addPhoto(device, { bytes = buildJpegBytes(), ...input } = {}) {
    return device.mediaService.addPhoto({
        taskId: TASK_ID,
        uri: device.files.createCacheFile(bytes),
        ...input,
    });
}

/** Resolves to the entry's id. */
export function addSignature(device, input) {
    return device.mediaService.addSignature({
        taskId: TASK_ID,
        signerName: 'Dana Cole',
        pngBase64: SAMPLE_PNG_BASE64,
        ...input,
    });
}

export function listCapturedFiles(device) {
    return device.files.listFiles(device.mediaService.captureDirectory);
}

/** Stores a JPEG in the device's media store, as another device would. Resolves to its remote key. */
export function storeRemoteFile(device, bytes = buildJpegBytes()) {
    return device.mediaStore.put(device.files.createCacheFile(bytes), EntryType.PHOTO);
}
