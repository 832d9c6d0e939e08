import { DOCUMENTS_DIRECTORY, nativeModules } from '../../../tests/support/nativeModules';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { mockFileSystem } from '../../../tests/support/mockFileSystem';
import { fileTransfer } from './fileTransfer';

const blobUtil = nativeModules.ReactNativeBlobUtil;
const PHOTO_PATH = `${DOCUMENTS_DIRECTORY}/media/a.jpg`;

let contentByPath;

beforeEach(() => {
    jest.clearAllMocks();
    contentByPath = new Map([['/cache/new photo.jpg', 'new']]);
    mockFileSystem(contentByPath);
});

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
    const download = fileTransfer.downloadFile(buildRequest({ signal: abortController.signal }));

    abortController.abort();

    await expect(download).rejects.toMatchObject({ code: ErrorCode.NETWORK_UNREACHABLE });
    expect(blobUtil.cancelRequest).toHaveBeenCalledTimes(1);
});
