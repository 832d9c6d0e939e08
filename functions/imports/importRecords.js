import { createHash, timingSafeEqual } from 'node:crypto';
import { updateClaims } from '../auth/authUsers.js';
import { assertBodySize } from '../http/requests.js';
import { MAX_IMPORT_BODY_BYTES } from '../serverLimits.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { parseImportBody } from './parseImportBody.js';
import { propagateWorkOrderStatus } from './propagateWorkOrderStatus.js';
import { storeRecords } from './storeRecords.js';

/** Digests have the equal lengths that timingSafeEqual requires. */
function computeDigest(text) {
    return createHash('sha256').update(text).digest();
}

function assertApiKey(apiKey, expectedApiKey) {
    if (!apiKey || !timingSafeEqual(computeDigest(apiKey), computeDigest(expectedApiKey))) {
        throw new AppError(ErrorCode.INVALID_CREDENTIALS, 'Header X-Api-Key is missing or invalid');
    }
}

/** Handles the CMMS's HTTP request and returns the response body. */
export async function importRecords(request, expectedApiKey) {
    assertApiKey(request.get('X-Api-Key'), expectedApiKey);
    if (request.method !== 'POST' || !request.is('application/json')) {
        throw new AppError(
            ErrorCode.INVALID_INPUT,
            'Expected method POST with Content-Type application/json'
        );
    }
    assertBodySize(request, MAX_IMPORT_BODY_BYTES);
    const { siteId, recordsByCollection, recordCount } = parseImportBody(request.body);

    const { writtenCount, documents } = await storeRecords(siteId, recordsByCollection);
    // These also run for unchanged records, so that a retry completes an interrupted import.
    await Promise.all([
        updateClaims(documents.users),
        propagateWorkOrderStatus(documents.workOrders),
    ]);
    return { writtenCount, skippedCount: recordCount - writtenCount };
}

export function buildImportErrorBody({ code, message, details }) {
    return { code, issues: details.issues ?? [{ path: '', message }] };
}
