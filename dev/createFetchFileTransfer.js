import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';

async function fetchBytes(url, options) {
    try {
        const response = await fetch(url, options);
        return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
    } catch (cause) {
        throw new AppError(ErrorCode.NETWORK_UNREACHABLE, `${options.method} ${url} failed`, {
            cause,
        });
    }
}

/**
 * Returns the FileTransfer of HttpMediaStore for the browser and for Node.
 *
 * @param {object} files
 * @param {(uri: string) => Promise<Uint8Array|Blob|null>} files.readBytes Null for a missing file.
 * @param {(path: string, bytes: Uint8Array) => Promise<void>} files.writeBytes
 */
export function createFetchFileTransfer(files) {
    return {
        async uploadFile({ url, headers, localUri, signal }) {
            const body = await files.readBytes(localUri);
            if (!body) {
                throw new AppError(ErrorCode.MEDIA_FILE_MISSING, `No file at "${localUri}"`);
            }
            const { status, bytes } = await fetchBytes(url, {
                method: 'PUT',
                headers,
                body,
                signal,
            });
            return { status, bodyText: new TextDecoder().decode(bytes) };
        },

        async downloadFile({ url, headers, path, signal }) {
            const { status, bytes } = await fetchBytes(url, { method: 'GET', headers, signal });
            if (status !== 200) {
                return { status, bodyText: new TextDecoder().decode(bytes) };
            }
            await files.writeBytes(path, bytes);
            return { status, bodyText: '' };
        },
    };
}
