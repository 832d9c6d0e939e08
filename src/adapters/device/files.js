import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

function getAbsolutePath(path) {
    return `${fs.dirs.DocumentDir}/${path}`;
}

function getUri(path) {
    return encodeURI(`file://${getAbsolutePath(path)}`);
}

/** Returns the absolute path of the file at `uri`. On iOS, blob-util accepts paths only. */
export async function resolveExistingPath(uri) {
    const absolutePath = decodeURIComponent(uri.replace(/^file:\/\//, ''));
    if (!(await fs.exists(absolutePath))) {
        throw new AppError(ErrorCode.MEDIA_FILE_MISSING, `No file at "${absolutePath}"`);
    }
    return absolutePath;
}

async function createParentDirectory(absolutePath) {
    try {
        await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    } catch (error) {
        if (error.code !== 'EEXIST') {
            throw error;
        }
    }
}

async function removeFile(path) {
    const absolutePath = getAbsolutePath(path);
    // On Android, `unlink` rejects when the file does not exist.
    if (await fs.exists(absolutePath)) {
        await fs.unlink(absolutePath);
    }
}

/** Calls `writeContent` with an unused absolute path: on iOS, `mv` and `cp` do not overwrite. */
async function createFile(path, writeContent) {
    const absolutePath = getAbsolutePath(path);
    try {
        await createParentDirectory(absolutePath);
        await removeFile(path);
        await writeContent(absolutePath);
    } catch (cause) {
        throw new AppError(ErrorCode.STORAGE_WRITE_FAILED, `Cannot write "${path}"`, { cause });
    }
}

async function listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    if (!(await fs.exists(absolutePath))) {
        return [];
    }
    const children = await fs.lstat(absolutePath);
    const filesByChild = await Promise.all(
        children.map(({ filename, size, type }) => {
            const path = `${directory}/${filename}`;
            return type === 'directory' ? listFiles(path) : [{ path, sizeBytes: Number(size) }];
        })
    );
    return filesByChild.flat();
}

export const files = {
    getUri,
    removeFile,
    listFiles,

    async resolveImageUri(path) {
        return (await fs.exists(getAbsolutePath(path))) ? getUri(path) : null;
    },

    async moveFile(sourceUri, path) {
        const sourcePath = await resolveExistingPath(sourceUri);
        await createFile(path, (absolutePath) => fs.mv(sourcePath, absolutePath));
    },

    async copyFile(sourceUri, path) {
        const sourcePath = await resolveExistingPath(sourceUri);
        await createFile(path, (absolutePath) => fs.cp(sourcePath, absolutePath));
    },

    async writeBase64(path, base64) {
        await createFile(path, (absolutePath) => fs.writeFile(absolutePath, base64, 'base64'));
    },
};
