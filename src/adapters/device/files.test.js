import { DOCUMENTS_DIRECTORY, nativeModules } from '../../../tests/support/nativeModules';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { mockFileSystem } from '../../../tests/support/mockFileSystem';
import { files } from './files';

const blobUtil = nativeModules.ReactNativeBlobUtil;
const PHOTO_PATH = `${DOCUMENTS_DIRECTORY}/media/a.jpg`;

let contentByPath;

beforeEach(() => {
    jest.clearAllMocks();
    contentByPath = new Map([['/cache/new photo.jpg', 'new']]);
    mockFileSystem(contentByPath);
});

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

    await expect(files.moveFile('file:///cache/none.jpg', 'media/a.jpg')).rejects.toMatchObject({
        code: ErrorCode.MEDIA_FILE_MISSING,
    });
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
