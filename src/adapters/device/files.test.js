import { DOCUMENTS_DIRECTORY, nativeModules } from '../../../tests/support/nativeModules';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { basename, dirname } from 'node:path';
import { files } from './files';
import { fileTransfer } from './fileTransfer';

const blobUtil = nativeModules.ReactNativeBlobUtil;
const PHOTO_PATH = `${DOCUMENTS_DIRECTORY}/media/a.jpg`;

let contentByPath;

/** A file system with the stricter platform's behavior for each call. */
beforeEach(() => {
    jest.clearAllMocks();
    contentByPath = new Map([['/cache/new photo.jpg', 'new']]);
    const directories = new Set();
    const copyContent = (source, destination, callback) => {
        if (contentByPath.has(destination) || !directories.has(dirname(destination))) {
            return callback('Destination exists or has no directory');
        }
        contentByPath.set(destination, contentByPath.get(source));
        return callback(null, true);
    };
    Object.assign(blobUtil, {
        exists: (path, callback) => callback(contentByPath.has(path) || directories.has(path)),
        cp: copyContent,
        mv(source, destination, callback) {
            copyContent(source, destination, callback);
            contentByPath.delete(source);
        },
        unlink: (path, callback) => callback(contentByPath.delete(path) ? null : 'No such file'),
        async mkdir(path) {
            if (directories.has(path)) {
                throw Object.assign(new Error('Directory exists'), { code: 'EEXIST' });
            }
            directories.add(path);
        },
        lstat(directory, callback) {
            const stats = [...contentByPath]
                .filter(([path]) => dirname(path) === directory)
                .map(([path, { length }]) => ({
                    filename: basename(path),
                    size: `${length}`,
                    type: 'file',
                }));
            callback(null, stats);
        },
        readFile: async (path) => contentByPath.get(path),
        writeFile: jest.fn(async (path, _encoding, content) => contentByPath.set(path, content)),
    });
});

describe('files', () => {
    test('moves a file, given by a percent-encoded URI, into a new directory', async () => {
        await files.moveFile('file:///cache/new%20photo.jpg', 'media/a.jpg');

        expect([...contentByPath]).toEqual([[PHOTO_PATH, 'new']]);
    });

    test('copies over an existing file', async () => {
        await files.writeBase64('media/a.jpg', 'old');

        await files.copyFile('file:///cache/new%20photo.jpg', 'media/a.jpg');

        expect(contentByPath.get(PHOTO_PATH)).toBe('new');
    });

    test('keeps the destination when the source of a move is missing', async () => {
        await files.writeBase64('media/a.jpg', 'old');

        await expect(files.moveFile('file:///cache/none.jpg', 'media/a.jpg')).rejects.toMatchObject(
            {
                code: ErrorCode.MEDIA_FILE_MISSING,
            }
        );
        expect(contentByPath.get(PHOTO_PATH)).toBe('old');
    });

    test('rejects with STORAGE_WRITE_FAILED when the disk is full', async () => {
        blobUtil.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

        await expect(files.writeBase64('media/a.png', 'AAAA')).rejects.toMatchObject({
            code: ErrorCode.STORAGE_WRITE_FAILED,
        });
    });

    test('removes a missing file without an error', async () => {
        await expect(files.removeFile('media/none.jpg')).resolves.toBeUndefined();
    });

    test('lists relative paths with numeric sizes', async () => {
        await files.writeBase64('media/a.jpg', 'AAAA');

        expect(await files.listFiles('media')).toEqual([{ path: 'media/a.jpg', sizeBytes: 4 }]);
    });

    test('lists a missing directory as empty', async () => {
        expect(await files.listFiles('media')).toEqual([]);
    });

    test('resolves an image URI only for an existing file', async () => {
        await files.writeBase64('media/a.jpg', 'AAAA');

        expect(await files.resolveImageUri('media/a.jpg')).toBe(
            'file:///app%20data/documents/media/a.jpg'
        );
        expect(await files.resolveImageUri('media/b.jpg')).toBeNull();
    });
});

describe('fileTransfer', () => {
    const buildRequest = (fields) => ({
        url: 'https://functions.invalid/transferMedia',
        headers: { Authorization: 'Bearer token' },
        signal: new AbortController().signal,
        localUri: 'file:///cache/new%20photo.jpg',
        path: 'media/a.jpg',
        ...fields,
    });

    function mockResponse(status, body) {
        blobUtil.fetchBlob.mockImplementationOnce(({ path }, ...args) => {
            if (path) {
                contentByPath.set(path, body);
            }
            const callback = args.at(-1);
            setImmediate(() => callback(null, path ? 'path' : 'utf8', path ?? body, { status }));
        });
    }

    test('uploads a file by reference', async () => {
        mockResponse(200, '{}');
        const request = buildRequest();

        expect(await fileTransfer.uploadFile(request)).toEqual({ status: 200, bodyText: '{}' });
        expect(blobUtil.fetchBlob.mock.calls[0].slice(2, 6)).toEqual([
            'PUT',
            request.url,
            request.headers,
            'ReactNativeBlobUtil-file:///cache/new photo.jpg',
        ]);
    });

    test('sends no request for a missing file', async () => {
        const upload = fileTransfer.uploadFile(buildRequest({ localUri: 'file:///none.jpg' }));

        await expect(upload).rejects.toMatchObject({ code: ErrorCode.MEDIA_FILE_MISSING });
        expect(blobUtil.fetchBlob).not.toHaveBeenCalled();
    });

    test('stores a downloaded body at the path', async () => {
        mockResponse(200, 'jpeg');

        await fileTransfer.downloadFile(buildRequest());

        expect(contentByPath.get(PHOTO_PATH)).toBe('jpeg');
    });

    test('returns an error body and leaves no file behind', async () => {
        contentByPath.clear();
        mockResponse(404, 'not found');

        const response = await fileTransfer.downloadFile(buildRequest());

        expect(response).toEqual({ status: 404, bodyText: 'not found' });
        expect(contentByPath.size).toBe(0);
    });

    test('cancels the native request on abort', async () => {
        const abortController = new AbortController();
        const download = fileTransfer.downloadFile(
            buildRequest({ signal: abortController.signal })
        );

        abortController.abort();

        await expect(download).rejects.toMatchObject({ code: ErrorCode.NETWORK_UNREACHABLE });
        expect(blobUtil.cancelRequest).toHaveBeenCalledTimes(1);
    });
});
