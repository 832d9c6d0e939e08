import { FunctionName, MEDIA_FORMAT_BY_ENTRY_TYPE } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { attempt } from 'es-toolkit';
import { isRefusal, isSessionError } from '../../domain/failures';
import { getFileStem } from '../../utils/fileName';

/**
 * Streams a file to or from a URL. Each request has `url`, `headers` and an abort `signal`. Both
 * methods resolve to `{ status, bodyText }` and reject with an AppError: NETWORK_UNREACHABLE when
 * no response arrives, which includes an abort.
 *
 * @typedef {object} FileTransfer
 * @property {Function} uploadFile Sends the file at `localUri` with PUT. Rejects with
 *     MEDIA_FILE_MISSING when there is none.
 * @property {Function} downloadFile Writes the body to `path`, only when the status is 200.
 */

/** Enough for a 500 kB photo at 40 kbit/s. */
const DEFAULT_TIMEOUT_MS = 120_000;

/** Returns an empty object for a body that is not JSON, such as a gateway's error page. */
function parseResponseBody({ bodyText }) {
    const [, body] = attempt(() => JSON.parse(bodyText));
    return body ?? {};
}

function buildResponseError(response, entryId) {
    const { code, details } = parseResponseBody(response);
    const message = `Media transfer for entry ${entryId} failed with HTTP status ${response.status}`;
    const serverError = new AppError(ErrorCode[code] ?? ErrorCode.SERVER_UNAVAILABLE, message, {
        details,
    });
    return isRefusal(serverError) || isSessionError(serverError)
        ? serverError
        : new AppError(ErrorCode.MEDIA_TRANSFER_FAILED, message, { cause: serverError });
}

async function sendDeleteRequest({ url, headers, signal }) {
    try {
        const response = await fetch(url, { method: 'DELETE', headers, signal });
        return { status: response.status, bodyText: await response.text() };
    } catch (cause) {
        throw new AppError(ErrorCode.NETWORK_UNREACHABLE, `DELETE ${url} failed`, { cause });
    }
}

/**
 * The MediaStore of release builds. The `transferMedia` function passes each file to or from the
 * CMMS's attachments. Local URIs and remote keys both end in `<entryId>.<extension>`. A transient
 * failure is NETWORK_UNREACHABLE or MEDIA_TRANSFER_FAILED; any other has the server's code.
 */
export class HttpMediaStore {
    constructor({ backend, fileTransfer, timeoutMs = DEFAULT_TIMEOUT_MS }) {
        this.backend = backend;
        this.fileTransfer = fileTransfer;
        this.timeoutMs = timeoutMs;
    }

    async put(localUri, kind) {
        const entryId = getFileStem(localUri);
        const { contentType } = MEDIA_FORMAT_BY_ENTRY_TYPE[kind];
        const response = await this.sendRequest(entryId, (request) =>
            this.fileTransfer.uploadFile({
                ...request,
                headers: { ...request.headers, 'Content-Type': contentType },
                localUri,
            })
        );
        const { remoteKey } = parseResponseBody(response);
        if (typeof remoteKey !== 'string') {
            throw buildResponseError(response, entryId);
        }
        return remoteKey;
    }

    async remove(remoteKey) {
        await this.sendRequest(getFileStem(remoteKey), sendDeleteRequest);
    }

    async downloadFile(remoteKey, path) {
        await this.sendRequest(getFileStem(remoteKey), (request) =>
            this.fileTransfer.downloadFile({ ...request, path })
        );
    }

    /** Calls `transport` with an authorized request, and returns its response if that is a 2xx. */
    async sendRequest(entryId, transport) {
        const idToken = await this.backend.getIdToken();
        const functionUrl = this.backend.getFunctionUrl(FunctionName.TRANSFER_MEDIA);
        const abortController = new AbortController();
        const timeoutId = setTimeout(() => abortController.abort(), this.timeoutMs);
        const response = await transport({
            url: `${functionUrl}?entryId=${encodeURIComponent(entryId)}`,
            headers: { Authorization: `Bearer ${idToken}` },
            signal: abortController.signal,
        }).finally(() => clearTimeout(timeoutId));
        if (response.status >= 200 && response.status < 300) {
            return response;
        }
        throw buildResponseError(response, entryId);
    }
}
