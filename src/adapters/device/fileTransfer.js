// The FileTransfer of HttpMediaStore. File contents stay in native code.
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';
import { files, resolveExistingPath } from './files';

async function waitForResponse(task, { url, signal }) {
    signal.addEventListener('abort', () => task.cancel());
    try {
        return await task;
    } catch (cause) {
        throw new AppError(ErrorCode.NETWORK_UNREACHABLE, `No response from ${url}`, { cause });
    }
}

export const fileTransfer = {
    async uploadFile(request) {
        const body = BlobUtil.wrap(await resolveExistingPath(request.localUri));
        const task = BlobUtil.config({}).fetch('PUT', request.url, request.headers, body);
        const response = await waitForResponse(task, request);
        return { status: response.info().status, bodyText: await response.text() };
    },

    async downloadFile(request) {
        // The body goes to a temporary file first, so `path` never holds a partial or error body.
        const temporaryPath = `${BlobUtil.fs.dirs.CacheDir}/${generateUuid()}`;
        const task = BlobUtil.config({ path: temporaryPath }).fetch(
            'GET',
            request.url,
            request.headers
        );
        const response = await waitForResponse(task, request);
        const { status } = response.info();
        if (status === 200) {
            await files.moveFile(encodeURI(`file://${temporaryPath}`), request.path);
            return { status, bodyText: '' };
        }
        const bodyText = await BlobUtil.fs.readFile(temporaryPath, 'utf8');
        await BlobUtil.fs.unlink(temporaryPath);
        return { status, bodyText };
    },
};
