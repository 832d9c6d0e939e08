import { CMMS_ATTACHMENT_TIMEOUT_MS, CMMS_TIMEOUT_MS } from '../serverLimits.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { MAX_MEDIA_BYTES, MAX_NOTE_LENGTH } from '../shared/limits.js';
import { truncateText } from '../truncateText.js';
import {
    acceptanceSchema,
    buildCreatedTaskSchema,
    credentialCheckSchema,
    refusalSchema,
} from './responseSchemas.js';

const NOT_FOUND_STATUS = 404;
const REFUSAL_STATUSES = [403, NOT_FOUND_STATUS, 409, 422];

function buildUnavailableError(requestLine, reason) {
    return new AppError(ErrorCode.CMMS_UNAVAILABLE, `CMMS request "${requestLine}" ${reason}`);
}

async function readBody(response) {
    const chunks = [];
    let byteCount = 0;
    for await (const chunk of response.body ?? []) {
        byteCount += chunk.length;
        if (byteCount > MAX_MEDIA_BYTES) {
            throw new RangeError(`Response body exceeds ${MAX_MEDIA_BYTES} bytes`);
        }
        chunks.push(chunk);
    }
    return Buffer.concat(chunks);
}

function parseBody({ requestLine, status, body }, schema) {
    try {
        return schema.parse(JSON.parse(new TextDecoder().decode(body)));
    } catch (error) {
        const location = error.issues?.[0].path.join('.') || 'body';
        throw buildUnavailableError(requestLine, `returned ${status} with an invalid ${location}`);
    }
}

/** A refusal needs the documented body: a proxy's error page leaves the outcome unknown. */
function assertSuccess(response, refusalStatuses = REFUSAL_STATUSES) {
    const { requestLine, status, ok } = response;
    if (refusalStatuses.includes(status)) {
        const reason = truncateText(parseBody(response, refusalSchema).message, MAX_NOTE_LENGTH);
        throw new AppError(
            ErrorCode.CMMS_REFUSED,
            `CMMS request "${requestLine}" was refused with status ${status}`,
            { details: { reason } }
        );
    }
    if (!ok) {
        throw buildUnavailableError(requestLine, `returned status ${status}`);
    }
}

/**
 * The client of docs/cmms-api.openapi.yaml. A method rejects with CMMS_REFUSED when the CMMS
 * definitely did not apply the request, and with CMMS_UNAVAILABLE when the outcome is unknown.
 */
export class CmmsClient {
    constructor({ baseUrl, apiKey, timeoutMs = CMMS_TIMEOUT_MS }) {
        this.baseUrl = baseUrl.replace(/\/$/, '');
        this.apiKey = apiKey;
        this.timeoutMs = timeoutMs;
    }

    async checkCredentials(username, password) {
        const response = await this.sendJson('POST', '/credential-checks', { username, password });
        // Every CredentialOutcome has status 200, so any other status is an outage.
        assertSuccess(response, []);
        return parseBody(response, credentialCheckSchema);
    }

    async postSubmission(submissionId, submission) {
        const headers = { 'Idempotency-Key': submissionId };
        const response = await this.sendJson('POST', '/submissions', submission, headers);
        assertSuccess(response);
        return parseBody(response, acceptanceSchema);
    }

    async putTask(taskId, task) {
        const response = await this.sendJson('PUT', `/tasks/${taskId}`, task);
        assertSuccess(response);
        return parseBody(response, buildCreatedTaskSchema(taskId, task.workOrderId));
    }

    async putAttachment(remoteKey, contentType, body) {
        const response = await this.sendRequest('PUT', `/attachments/${remoteKey}`, {
            headers: { 'Content-Type': contentType },
            body,
            timeoutMs: CMMS_ATTACHMENT_TIMEOUT_MS,
        });
        assertSuccess(response);
    }

    /** Returns the file's bytes, or null if the CMMS has no such file. */
    async getAttachment(remoteKey) {
        const response = await this.sendRequest('GET', `/attachments/${remoteKey}`, {
            timeoutMs: CMMS_ATTACHMENT_TIMEOUT_MS,
        });
        if (response.status === NOT_FOUND_STATUS) {
            return null;
        }
        assertSuccess(response);
        return response.body;
    }

    async deleteAttachment(remoteKey) {
        const response = await this.sendRequest('DELETE', `/attachments/${remoteKey}`);
        if (response.status !== NOT_FOUND_STATUS) {
            assertSuccess(response);
        }
    }

    sendJson(method, path, value, headers = {}) {
        return this.sendRequest(method, path, {
            headers: { ...headers, 'Content-Type': 'application/json' },
            body: JSON.stringify(value),
        });
    }

    async sendRequest(method, path, { headers, body, timeoutMs = this.timeoutMs } = {}) {
        const requestLine = `${method} ${path}`;
        try {
            const response = await fetch(`${this.baseUrl}${path}`, {
                method,
                headers: { ...headers, Authorization: `Bearer ${this.apiKey}` },
                body,
                // Following a redirect would send passwords and recorded work to another address.
                redirect: 'manual',
                signal: AbortSignal.timeout(timeoutMs),
            });
            const { ok, status } = response;
            return { requestLine, ok, status, body: await readBody(response) };
        } catch (error) {
            const errorType = error.cause?.code ?? error.name;
            throw buildUnavailableError(requestLine, `failed with ${errorType}`);
        }
    }
}
