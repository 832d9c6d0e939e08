import { randomBytes } from 'node:crypto';
import { Collection, EntryType } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_MEDIA_BYTES } from '@shiftwrench/functions/shared/limits';
import { FUNCTIONS_URL } from '../../../dev/devConfig';
import { buildJpegBytes } from '../../support/sampleImages';
import { createTestSite } from '../../support/testSite';
import { signInUser } from '../support/functionsClient';
import { addEntry, writeDocument } from '../support/serverDocuments';

const JPEG_BYTES = buildJpegBytes(randomBytes(2000));

let site;
let author;
let entryId;

beforeEach(async () => {
    site = await createTestSite({ tasks: [{ assignee: null }] });
    author = await signInUser(site.users.sam);
    entryId = await addEntry(site, EntryType.PHOTO);
});

function transferMedia(session, method, body) {
    const headers = { ...session.headers, ...(body && { 'Content-Type': 'image/jpeg' }) };
    return fetch(`${FUNCTIONS_URL}/transferMedia?entryId=${entryId}`, { method, headers, body });
}

async function expectRefusal(response, status, code) {
    expect({ status: response.status, ...(await response.json()) }).toMatchObject({ status, code });
}

test('stores one copy of a photo that is sent twice', async () => {
    await transferMedia(author, 'PUT', JPEG_BYTES);
    const response = await transferMedia(author, 'PUT', JPEG_BYTES);

    expect(await response.json()).toEqual({ remoteKey: `${site.siteId}/${entryId}.jpg` });
    expect(await site.cmms.getAttachments()).toMatchObject([
        { base64: JPEG_BYTES.toString('base64') },
    ]);
});

test('returns the same bytes to a colleague', async () => {
    await transferMedia(author, 'PUT', JPEG_BYTES);

    const response = await transferMedia(await signInUser(site.users.alex), 'GET');

    expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG_BYTES);
});

test('deletes the file of a deleted entry', async () => {
    await transferMedia(author, 'PUT', JPEG_BYTES);
    await writeDocument(Collection.TASK_ENTRIES, entryId, { isDeleted: true });

    await transferMedia(author, 'DELETE');

    expect(await site.cmms.getAttachments()).toEqual([]);
});

test('reports a file that was never sent as missing', async () => {
    await expectRefusal(await transferMedia(author, 'GET'), 404, ErrorCode.MEDIA_FILE_MISSING);
});

test('refuses an invalid token', async () => {
    const response = await transferMedia({ headers: { Authorization: 'Bearer invalid' } }, 'GET');

    await expectRefusal(response, 401, ErrorCode.SESSION_EXPIRED);
});

test('refuses a read from another site', async () => {
    const otherSite = await createTestSite({ tasks: [] });

    const response = await transferMedia(await signInUser(otherSite.users.sam), 'GET');

    await expectRefusal(response, 404, ErrorCode.ENTRY_NOT_FOUND);
});

test('refuses a write by a colleague', async () => {
    const response = await transferMedia(await signInUser(site.users.alex), 'PUT', JPEG_BYTES);

    await expectRefusal(response, 403, ErrorCode.PERMISSION_DENIED);
});

test('refuses to delete the file of a submitted entry', async () => {
    await writeDocument(Collection.TASK_ENTRIES, entryId, {
        submissionId: 'id',
        isSubmitted: true,
    });

    const response = await transferMedia(author, 'DELETE');

    await expectRefusal(response, 400, ErrorCode.ENTRY_ALREADY_SUBMITTED);
});

test('refuses a JPEG file for a signature', async () => {
    entryId = await addEntry(site, EntryType.SIGNATURE);

    const response = await transferMedia(author, 'PUT', JPEG_BYTES);

    await expectRefusal(response, 415, ErrorCode.MEDIA_TYPE_UNSUPPORTED);
});

test('refuses a file over 10 MB', async () => {
    const bytes = Buffer.concat([JPEG_BYTES], MAX_MEDIA_BYTES + 1);

    await expectRefusal(await transferMedia(author, 'PUT', bytes), 413, ErrorCode.MEDIA_TOO_LARGE);
});
