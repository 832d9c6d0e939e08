import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { storage } from './storage.js';

const DOCUMENTS_URI = 'preview-file:///documents/';

/** A documents directory on IndexedDB. Temporary files are `blob:` URLs. */
export function createFiles() {
    const database = storage.openDatabase('preview.files');
    const imageUrisByPath = new Map();

    async function readStoredBytes(path) {
        const bytesByPath = await database.getMany([path]);
        return bytesByPath[path];
    }

    async function readBytes(uri) {
        if (uri.startsWith(DOCUMENTS_URI)) {
            return readStoredBytes(uri.slice(DOCUMENTS_URI.length));
        }
        // fetch rejects for a revoked blob: URL, which is a deleted temporary file.
        return fetch(uri).then(
            (response) => response.bytes(),
            () => null
        );
    }

    async function writeBytes(path, bytes) {
        await database.setMany({ [path]: bytes });
        imageUrisByPath.delete(path);
    }

    async function copyFile(sourceUri, path) {
        const bytes = await readBytes(sourceUri);
        if (!bytes) {
            throw new AppError(ErrorCode.MEDIA_FILE_MISSING, `No file at sourceUri ${sourceUri}`);
        }
        await writeBytes(path, bytes);
    }

    async function removeFile(path) {
        await database.removeMany([path]);
        imageUrisByPath.delete(path);
    }

    return {
        readBytes,
        writeBytes,
        copyFile,
        removeFile,
        getUri: (path) => DOCUMENTS_URI + path,
        async resolveImageUri(path) {
            const bytes = await readStoredBytes(path);
            if (bytes && !imageUrisByPath.has(path)) {
                imageUrisByPath.set(path, URL.createObjectURL(new Blob([bytes])));
            }
            return imageUrisByPath.get(path) ?? null;
        },
        async moveFile(sourceUri, path) {
            await copyFile(sourceUri, path);
            if (sourceUri.startsWith(DOCUMENTS_URI)) {
                await removeFile(sourceUri.slice(DOCUMENTS_URI.length));
            } else {
                URL.revokeObjectURL(sourceUri);
            }
        },
        async writeBase64(path, base64) {
            await writeBytes(
                path,
                Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
            );
        },
        async listFiles(directory) {
            const allPaths = await database.getAllKeys();
            const paths = allPaths.filter((path) => path.startsWith(`${directory}/`));
            const bytesByPath = await database.getMany(paths);
            return paths.map((path) => ({ path, sizeBytes: bytesByPath[path].byteLength }));
        },
    };
}
