import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';

const CACHE_DIRECTORY_URI = 'file:///cache/';

/** A Files adapter over a Map of URI to Buffer. */
export class MemoryFiles {
    constructor() {
        this.documentsUri = 'file:///container-1/';
        this.bytesByUri = new Map();
        this.cacheFileCount = 0;
    }

    getUri(path) {
        return this.documentsUri + path;
    }

    async resolveImageUri(path) {
        return this.bytesByUri.has(this.getUri(path)) ? this.getUri(path) : null;
    }

    async copyFile(sourceUri, path) {
        if (!this.bytesByUri.has(sourceUri)) {
            throw new AppError(ErrorCode.MEDIA_FILE_MISSING, `No file at "${sourceUri}"`);
        }
        await this.writeBytes(path, this.bytesByUri.get(sourceUri));
    }

    async moveFile(sourceUri, path) {
        await this.copyFile(sourceUri, path);
        this.bytesByUri.delete(sourceUri);
    }

    writeBase64(path, base64) {
        return this.writeBytes(path, Buffer.from(base64, 'base64'));
    }

    async removeFile(path) {
        this.bytesByUri.delete(this.getUri(path));
    }

    async listFiles(directory) {
        return this.findFiles(this.getUri(`${directory}/`)).map(([uri, bytes]) => ({
            path: uri.slice(this.documentsUri.length),
            sizeBytes: bytes.length,
        }));
    }

    async readBytes(uri) {
        return this.bytesByUri.get(uri) ?? null;
    }

    async writeBytes(path, bytes) {
        this.bytesByUri.set(this.getUri(path), Buffer.from(bytes));
    }

    /** Returns the URI of a new file in the cache directory, where cameras and resizers write. */
    createCacheFile(bytes) {
        this.cacheFileCount += 1;
        const uri = `${CACHE_DIRECTORY_URI}${this.cacheFileCount}.jpg`;
        this.bytesByUri.set(uri, bytes);
        return uri;
    }

    purgeCacheDirectory() {
        this.findFiles(CACHE_DIRECTORY_URI).forEach(([uri]) => this.bytesByUri.delete(uri));
    }

    /** Moves the documents directory, as an app update does on iOS. */
    moveDocumentsDirectory(documentsUri) {
        for (const [uri, bytes] of this.findFiles(this.documentsUri)) {
            this.bytesByUri.delete(uri);
            this.bytesByUri.set(uri.replace(this.documentsUri, documentsUri), bytes);
        }
        this.documentsUri = documentsUri;
    }

    findFiles(uriPrefix) {
        return [...this.bytesByUri].filter(([uri]) => uri.startsWith(uriPrefix));
    }
}
