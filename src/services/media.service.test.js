import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_MEDIA_BYTES } from '@shiftwrench/functions/shared/limits';
import { range } from 'es-toolkit';
import { Buffer } from 'node:buffer';
import { createTaskDevice, TASK_ID } from '../../tests/support/createTaskDevice';
import {
    addPhoto,
    addSignature,
    buildPhoto,
    getEntries,
    listCapturedFiles,
    storeRemoteFile,
} from '../../tests/support/mediaEntries';
import { buildJpegBytes, SAMPLE_PNG_BASE64 } from '../../tests/support/sampleImages';

let device;

beforeEach(async () => {
    device = await createTaskDevice();
});

async function readImageBytes(entryId) {
    const entry = device.getState().taskEntries.get(entryId);
    return device.files.readBytes(await device.mediaService.resolveImageUri(entry));
}

/** Resolves to a photo that the user sent from another device. */
async function receiveSentPhoto() {
    const photo = buildPhoto({ remoteKey: await storeRemoteFile(device) });
    await device.snapshotService.storeDocuments(Collection.TASK_ENTRIES, [photo]);
    return photo;
}

describe('addPhoto', () => {
    test('resizes to a 1600 px edge at quality 0.7', async () => {
        await addPhoto(device);

        expect(device.images.resizeImage).toHaveBeenCalledWith(expect.any(String), {
            maxEdgePx: 1600,
            quality: 0.7,
        });
    });

    test('adds a photo to a problem report', async () => {
        await addPhoto(device, { taskId: undefined, reportId: 'report-1' });

        expect(getEntries(device, EntryType.REPORT_PHOTO, 'report-1')).toMatchObject([
            { taskId: null, remoteKey: null },
        ]);
    });

    test.each([
        [ErrorCode.IMAGE_UNREADABLE, () => ({ bytes: Buffer.from('%PDF-1.7') })],
        [
            ErrorCode.MEDIA_TOO_LARGE,
            () => ({ bytes: buildJpegBytes(Buffer.alloc(MAX_MEDIA_BYTES)) }),
        ],
        [ErrorCode.TEXT_TOO_LONG, () => ({ caption: 'x'.repeat(501) })],
    ])('rejects with %s and stores nothing', async (code, buildInput) => {
        await expect(addPhoto(device, buildInput())).rejects.toMatchObject({ code });

        expect(getEntries(device, EntryType.PHOTO)).toEqual([]);
        expect(await listCapturedFiles(device)).toEqual([]);
    });

    test('keeps 20 of 21 concurrent photos', async () => {
        const results = await Promise.allSettled(range(21).map(() => addPhoto(device)));

        expect(results.filter(({ reason }) => reason)).toMatchObject([
            { reason: { code: ErrorCode.PHOTO_LIMIT_REACHED } },
        ]);
        expect(await listCapturedFiles(device)).toHaveLength(20);
    });

    test('removes the file when its entry cannot be stored', async () => {
        device.storage.isFull = true;

        await expect(addPhoto(device)).rejects.toMatchObject({
            code: ErrorCode.STORAGE_WRITE_FAILED,
        });

        expect(await listCapturedFiles(device)).toEqual([]);
    });
});

test('addPhotos continues after an unreadable image', async () => {
    const uris = [Buffer.from('text'), buildJpegBytes()].map((bytes) =>
        device.files.createCacheFile(bytes)
    );

    const errors = await device.mediaService.addPhotos({ taskId: TASK_ID, uris });

    expect(errors).toMatchObject([{ code: ErrorCode.IMAGE_UNREADABLE }]);
    expect(getEntries(device, EntryType.PHOTO)).toHaveLength(1);
});

describe('addSignature', () => {
    test('stores the PNG', async () => {
        const entryId = await addSignature(device);

        expect((await readImageBytes(entryId)).toString('base64')).toBe(SAMPLE_PNG_BASE64);
    });

    test.each([
        [ErrorCode.SIGNATURE_EMPTY, { pngBase64: null }],
        [ErrorCode.SIGNER_NAME_EMPTY, { signerName: '  ' }],
    ])('rejects with %s and stores no file', async (code, input) => {
        await expect(addSignature(device, input)).rejects.toMatchObject({ code });

        expect(await listCapturedFiles(device)).toEqual([]);
    });
});

describe('resolveImageUri', () => {
    test('resolves to null for a file that another device has not sent', async () => {
        expect(await device.mediaService.resolveImageUri(buildPhoto())).toBeNull();
    });

    test('rejects a download while offline', async () => {
        const photo = await receiveSentPhoto();

        await expect(readImageBytes(photo.id)).rejects.toMatchObject({
            code: ErrorCode.CONNECTION_REQUIRED,
        });
    });

    test('concurrent calls share one download', async () => {
        const photo = await receiveSentPhoto();
        const downloadSpy = jest.spyOn(device.mediaStore, 'downloadFile');
        device.serverService.setConnected(true);

        await Promise.all([readImageBytes(photo.id), readImageBytes(photo.id)]);

        expect(downloadSpy).toHaveBeenCalledTimes(1);
    });

    test('a downloaded file resolves offline', async () => {
        const photo = await receiveSentPhoto();
        device.serverService.setConnected(true);
        await readImageBytes(photo.id);

        device.serverService.setConnected(false);

        expect(await readImageBytes(photo.id)).toEqual(buildJpegBytes());
    });

    test('a failed download is tried again by the next call', async () => {
        const photo = await receiveSentPhoto();
        device.serverService.setConnected(true);
        device.mediaStore.shouldFail = true;
        await expect(readImageBytes(photo.id)).rejects.toMatchObject({
            code: ErrorCode.MEDIA_TRANSFER_FAILED,
        });

        device.mediaStore.shouldFail = false;

        expect(await readImageBytes(photo.id)).toEqual(buildJpegBytes());
    });
});

describe('removing files', () => {
    test('deleting a photo removes only its file', async () => {
        const entryId = await addPhoto(device);
        const otherEntryId = await addPhoto(device);

        await device.mediaService.deleteMediaEntry({ entryId });

        expect(await listCapturedFiles(device)).toMatchObject([
            { path: expect.stringContaining(otherEntryId) },
        ]);
    });

    test('deleting a photo removes its downloaded copy', async () => {
        const photo = await receiveSentPhoto();
        device.serverService.setConnected(true);
        await readImageBytes(photo.id);
        device.serverService.setConnected(false);

        await device.mediaService.deleteMediaEntry({ entryId: photo.id });

        expect(await device.mediaService.getDownloadSizeBytes()).toBe(0);
    });

    test('a purge removes the download of an entry that the device no longer has', async () => {
        const photo = buildPhoto({ remoteKey: await storeRemoteFile(device) });
        device.serverService.setConnected(true);
        await device.mediaService.resolveImageUri(photo);

        await device.mediaService.removeUnusedFiles();

        expect(await device.mediaService.getDownloadSizeBytes()).toBe(0);
    });

    test('a purge keeps the download of an existing entry', async () => {
        const photo = await receiveSentPhoto();
        device.serverService.setConnected(true);
        const { length } = await readImageBytes(photo.id);

        await device.mediaService.removeUnusedFiles();

        expect(await device.mediaService.getDownloadSizeBytes()).toBe(length);
    });

    test('a purge removes a file that a crash left without an entry', async () => {
        await device.files.writeBytes(
            device.mediaService.getCapturePath(buildPhoto()),
            buildJpegBytes()
        );

        await device.mediaService.removeUnusedFiles();

        expect(await listCapturedFiles(device)).toEqual([]);
    });

    test('a purge keeps a file whose entry is still being saved', async () => {
        const addEntry = device.entryService.addEntry.bind(device.entryService);
        jest.spyOn(device.entryService, 'addEntry').mockImplementation(async (input) => {
            await device.mediaService.removeUnusedFiles();
            return addEntry(input);
        });

        await addPhoto(device);

        expect(await listCapturedFiles(device)).toHaveLength(1);
    });

    test('clearing the downloads keeps an unsent photo', async () => {
        const entryId = await addPhoto(device);

        await device.mediaService.removeDownloads();

        expect(await readImageBytes(entryId)).toEqual(buildJpegBytes());
    });
});
