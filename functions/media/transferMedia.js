// Passes an entry's photo or signature to and from the CMMS. The key comes from the stored entry
// and never from the request, so a caller cannot name another entry's file.
import { z } from 'zod';
import { readDocument } from '../database/documents.js';
import { assertBodySize } from '../http/requests.js';
import { Collection, MEDIA_FORMAT_BY_ENTRY_TYPE } from '../shared/constants.js';
import { AppError, ErrorCode } from '../shared/errors.js';
import { idSchema, parseInput } from '../shared/fieldSchemas.js';
import { MAX_MEDIA_BYTES } from '../shared/limits.js';
import { buildRemoteKey } from './remoteKey.js';

const MAGIC_NUMBER_BY_CONTENT_TYPE = {
    'image/jpeg': Buffer.from('ffd8ff', 'hex'),
    'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
};

const requestSchema = z.object({ method: z.enum(['GET', 'PUT', 'DELETE']), entryId: idSchema });

async function readMediaEntry(entryId, siteId) {
    const entry = await readDocument(Collection.TASK_ENTRIES, entryId);
    if (entry?.siteId !== siteId || !(entry.type in MEDIA_FORMAT_BY_ENTRY_TYPE)) {
        throw new AppError(
            ErrorCode.ENTRY_NOT_FOUND,
            `Site ${siteId} has no media entry ${entryId}`
        );
    }
    return entry;
}

function assertWritable(entry, caller) {
    if (entry.authorId !== caller.id) {
        throw new AppError(
            ErrorCode.PERMISSION_DENIED,
            `User ${caller.id} is not the author of entry ${entry.id}`
        );
    }
    if (entry.submissionId !== null) {
        throw new AppError(
            // A lock is removed again if the CMMS refuses the submission.
            entry.isSubmitted ? ErrorCode.ENTRY_ALREADY_SUBMITTED : ErrorCode.TASK_LOCKED,
            `Entry ${entry.id} is part of submission ${entry.submissionId}`
        );
    }
}

function assertFileFormat(bytes, contentType) {
    const magicNumber = MAGIC_NUMBER_BY_CONTENT_TYPE[contentType];
    if (!bytes?.subarray(0, magicNumber.length).equals(magicNumber)) {
        throw new AppError(ErrorCode.MEDIA_TYPE_UNSUPPORTED, `Body is not of type ${contentType}`);
    }
}

export async function transferMedia(request, response, { caller, cmms }) {
    assertBodySize(request, MAX_MEDIA_BYTES, ErrorCode.MEDIA_TOO_LARGE);
    const { method, entryId } = parseInput(requestSchema, {
        method: request.method,
        entryId: request.query.entryId,
    });
    const entry = await readMediaEntry(entryId, caller.siteId);
    const { contentType } = MEDIA_FORMAT_BY_ENTRY_TYPE[entry.type];
    const remoteKey = buildRemoteKey(entry);

    if (method === 'GET') {
        const bytes = entry.isDeleted ? null : await cmms.getAttachment(remoteKey);
        if (bytes === null) {
            throw new AppError(ErrorCode.MEDIA_FILE_MISSING, `Entry ${entryId} has no stored file`);
        }
        response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
        response.type(contentType).send(bytes);
        return;
    }

    assertWritable(entry, caller);
    if (method === 'PUT') {
        assertFileFormat(request.rawBody, contentType);
        await cmms.putAttachment(remoteKey, contentType, request.rawBody);
        response.json({ remoteKey });
    } else {
        await cmms.deleteAttachment(remoteKey);
        response.json({});
    }
}
