import { sumBy } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';
import { EntryType, MEDIA_FORMAT_BY_ENTRY_TYPE } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_MEDIA_BYTES } from '@shiftwrench/functions/shared/limits';
import { isFileUploadItem } from '../domain/outbox';
import { getFileStem } from '../utils/fileName';

const PHOTO_FORMAT = { maxEdgePx: 1600, quality: 0.7 };

function getFileName({ id, type }) {
    return `${id}.${MEDIA_FORMAT_BY_ENTRY_TYPE[type].extension}`;
}

/** The files of photos and signatures. A file is named after its entry, so no path is stored. */
export class MediaService {
    constructor({ store, clock, files, images, mediaStore, serverService, entryService }) {
        this.store = store;
        this.clock = clock;
        this.files = files;
        this.images = images;
        this.mediaStore = mediaStore;
        this.serverService = serverService;
        this.entryService = entryService;
        const userId = store.getState().profile.id;
        /** Files captured on this device. Until it is sent, each is the only copy. */
        this.captureDirectory = `media/${userId}`;
        this.downloadDirectory = `downloads/${userId}`;
        /** The entries whose file may exist before the entry does. */
        this.unsavedEntryIds = new Set();
        this.activeDownloadsByPath = new Map();
    }

    /** Adds the image at `uri` to a task, or to a problem report. Resolves to the entry's id. */
    async addPhoto({ taskId = null, reportId, uri, caption = '' }) {
        const image = await this.images.resizeImage(uri, PHOTO_FORMAT);
        if (image.sizeBytes > MAX_MEDIA_BYTES) {
            const message = `The photo has ${image.sizeBytes} bytes; the limit is ${MAX_MEDIA_BYTES}`;
            throw new AppError(ErrorCode.MEDIA_TOO_LARGE, message);
        }
        const type = taskId === null ? EntryType.REPORT_PHOTO : EntryType.PHOTO;
        const fields = { reportId, remoteKey: null, caption, takenAt: this.clock.getTime() };
        return this.addMediaEntry({ type, taskId, fields }, (path) =>
            this.files.moveFile(image.uri, path)
        );
    }

    /** Adds each of `uris` that it can, in order. Resolves to the errors of the others. */
    async addPhotos({ uris, ...parentIds }) {
        const errors = [];
        for (const uri of uris) {
            await this.addPhoto({ ...parentIds, uri }).catch((error) => errors.push(error));
        }
        return errors;
    }

    async addSignature({ taskId, signerName, pngBase64, draftId }) {
        if (!pngBase64) {
            throw new AppError(ErrorCode.SIGNATURE_EMPTY, 'pngBase64 is empty');
        }
        const fields = { signerName, remoteKey: null, signedAt: this.clock.getTime() };
        return this.addMediaEntry({ type: EntryType.SIGNATURE, taskId, fields, draftId }, (path) =>
            this.files.writeBase64(path, pngBase64)
        );
    }

    async deleteMediaEntry({ entryId, draftId }) {
        await this.entryService.deleteEntry({ entryId, draftId });
        await this.removeUnusedFiles();
    }

    /**
     * Resolves to a URI for Image, downloading the file if this device lacks it. Resolves to null
     * when the device that captured the file has not sent it yet.
     */
    async resolveImageUri(entry) {
        const downloadPath = `${this.downloadDirectory}/${getFileName(entry)}`;
        const localUri =
            (await this.files.resolveImageUri(this.getCapturePath(entry))) ??
            (await this.files.resolveImageUri(downloadPath));
        if (localUri !== null || entry.remoteKey === null) {
            return localUri;
        }
        await this.downloadFile(entry.remoteKey, downloadPath);
        return this.files.resolveImageUri(downloadPath);
    }

    /** Concurrent calls for one `path`, such as a thumbnail's and the viewer's, share a request. */
    downloadFile(remoteKey, path) {
        if (!this.activeDownloadsByPath.has(path)) {
            const download = this.serverService
                .sendRequest(() => this.mediaStore.downloadFile(remoteKey, path))
                .finally(() => this.activeDownloadsByPath.delete(path));
            this.activeDownloadsByPath.set(path, download);
        }
        return this.activeDownloadsByPath.get(path);
    }

    /** Resolves to the remote key. */
    sendFile(entry) {
        const localUri = this.files.getUri(this.getCapturePath(entry));
        return this.serverService.sendRequest(() => this.mediaStore.put(localUri, entry.type));
    }

    removeRemoteFile(remoteKey) {
        return this.serverService.sendRequest(() => this.mediaStore.remove(remoteKey));
    }

    /**
     * Removes the captured files whose entry is submitted, is deleted or was never saved, and the
     * downloaded files whose entry is deleted or purged.
     */
    async removeUnusedFiles() {
        for (const { path } of await this.files.listFiles(this.captureDirectory)) {
            this.store.assertOpen();
            if (!this.isFileNeeded(getFileStem(path))) {
                await this.files.removeFile(path);
            }
        }
        for (const { path } of await this.files.listFiles(this.downloadDirectory)) {
            const entry = this.store.getState().taskEntries.get(getFileStem(path));
            if (entry === undefined || entry.isDeleted) {
                await this.files.removeFile(path);
            }
        }
    }

    async getDownloadSizeBytes() {
        return sumBy(await this.files.listFiles(this.downloadDirectory), (file) => file.sizeBytes);
    }

    async removeDownloads() {
        for (const { path } of await this.files.listFiles(this.downloadDirectory)) {
            await this.files.removeFile(path);
        }
    }

    isFileNeeded(entryId) {
        const { taskEntries, outbox, unreadableRecordCount } = this.store.getState();
        const entry = taskEntries.get(entryId);
        if (entry === undefined) {
            return this.unsavedEntryIds.has(entryId) || unreadableRecordCount > 0;
        }
        const isTransferPending = outbox.getGroup('entityId', entryId).some(isFileUploadItem);
        return isTransferPending || !(entry.isDeleted || entry.isSubmitted);
    }

    /** Writes the file before the entry, so that a crash never leaves an entry without a file. */
    async addMediaEntry(entryInput, writeFile) {
        const id = generateUuid();
        const path = this.getCapturePath({ id, type: entryInput.type });
        this.unsavedEntryIds.add(id);
        try {
            await writeFile(path);
            return await this.entryService.addEntry({ ...entryInput, id });
        } catch (error) {
            await this.files.removeFile(path);
            throw error;
        } finally {
            this.unsavedEntryIds.delete(id);
        }
    }

    getCapturePath(entry) {
        return `${this.captureDirectory}/${getFileName(entry)}`;
    }
}
