import { randomBytes } from 'node:crypto';
import {
    Collection,
    EntryType,
    MEDIA_FORMAT_BY_ENTRY_TYPE,
} from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { CmmsRoute, FaultType } from '../../../dev/cmms/faults';
import { createFetchFileTransfer } from '../../../dev/createFetchFileTransfer';
import { FakeMediaStore } from '../../../dev/FakeMediaStore';
import { HttpMediaStore } from '../../../src/adapters/firebase/HttpMediaStore';
import { MemoryFiles } from '../../support/MemoryFiles';
import { createTestSite } from '../../support/testSite';
import { expectErrorCode } from '../support/expectErrorCode';
import { addEntry, writeDocument } from '../support/serverDocuments';
import { createSignedInBackend } from './createSignedInBackend';

const MAGIC_NUMBER_BY_EXTENSION = { jpg: 'ffd8ff', png: '89504e470d0a1a0a' };
const DOWNLOAD_PATH = 'downloads/file';

let site;
let backend;
let files;

beforeAll(async () => {
    site = await createTestSite({ tasks: [{ assignee: null }] });
    backend = await createSignedInBackend(site.users.sam);
});

beforeEach(() => {
    files = new MemoryFiles();
});

/** Stores an entry on the server and its file on the device. */
async function addMediaEntry(type = EntryType.PHOTO) {
    const entryId = await addEntry(site, type);
    const { extension } = MEDIA_FORMAT_BY_ENTRY_TYPE[type];
    const path = `media/${entryId}.${extension}`;
    const bytes = Buffer.concat([
        Buffer.from(MAGIC_NUMBER_BY_EXTENSION[extension], 'hex'),
        randomBytes(2000),
    ]);
    await files.writeBytes(path, bytes);
    return { entryId, path, bytes, uri: files.getUri(path) };
}

function createHttpMediaStore(overrides) {
    return new HttpMediaStore({
        backend,
        fileTransfer: createFetchFileTransfer(files),
        ...overrides,
    });
}

async function putNewPhoto(mediaStore) {
    return mediaStore.put((await addMediaEntry()).uri, EntryType.PHOTO);
}

const readDownloadedBytes = () => files.readBytes(files.getUri(DOWNLOAD_PATH));

describe.each([
    {
        name: 'FakeMediaStore',
        createMediaStore: () => new FakeMediaStore({ files }),
        setShouldFail: (shouldFail, mediaStore) => Object.assign(mediaStore, { shouldFail }),
    },
    {
        name: 'HttpMediaStore',
        createMediaStore: createHttpMediaStore,
        setShouldFail: (shouldFail) =>
            shouldFail
                ? site.cmms.injectFault({
                      route: CmmsRoute.ATTACHMENTS,
                      type: FaultType.ERROR_STATUS,
                      count: null,
                  })
                : site.cmms.clearFaults(),
    },
])('MediaStore contract: $name', ({ createMediaStore, setShouldFail }) => {
    let mediaStore;

    beforeEach(() => {
        mediaStore = createMediaStore();
    });

    afterEach(() => site.cmms.clearFaults());

    test.each([EntryType.PHOTO, EntryType.SIGNATURE])(
        'returns a %s byte for byte',
        async (type) => {
            const { uri, path, bytes } = await addMediaEntry(type);
            const remoteKey = await mediaStore.put(uri, type);
            await files.removeFile(path);

            await mediaStore.downloadFile(remoteKey, DOWNLOAD_PATH);

            expect(Buffer.from(await readDownloadedBytes())).toEqual(bytes);
        }
    );

    test('returns a key that ends in the file name', async () => {
        const { uri, entryId } = await addMediaEntry();

        const remoteKey = await mediaStore.put(uri, EntryType.PHOTO);

        expect(remoteKey).toMatch(new RegExp(`/${entryId}\\.jpg$`));
    });

    test('returns the same key for a repeated put', async () => {
        const { uri } = await addMediaEntry();
        const remoteKey = await mediaStore.put(uri, EntryType.PHOTO);

        expect(await mediaStore.put(uri, EntryType.PHOTO)).toBe(remoteKey);
    });

    test('keeps the local file after a put', async () => {
        const { uri } = await addMediaEntry();

        await mediaStore.put(uri, EntryType.PHOTO);

        expect(await files.readBytes(uri)).not.toBeNull();
    });

    test('rejects a put of a missing local file', async () => {
        const missingUri = files.getUri('media/none.jpg');

        await expectErrorCode(
            mediaStore.put(missingUri, EntryType.PHOTO),
            ErrorCode.MEDIA_FILE_MISSING
        );
    });

    test('rejects a download of a removed file and writes nothing', async () => {
        const remoteKey = await putNewPhoto(mediaStore);

        await mediaStore.remove(remoteKey);

        await expectErrorCode(
            mediaStore.downloadFile(remoteKey, DOWNLOAD_PATH),
            ErrorCode.MEDIA_FILE_MISSING
        );
        expect(await readDownloadedBytes()).toBeNull();
    });

    test('accepts a repeated removal', async () => {
        const remoteKey = await putNewPhoto(mediaStore);
        await mediaStore.remove(remoteKey);

        await expect(mediaStore.remove(remoteKey)).resolves.toBeUndefined();
    });

    test('reports an outage as MEDIA_TRANSFER_FAILED', async () => {
        await setShouldFail(true, mediaStore);

        await expectErrorCode(putNewPhoto(mediaStore), ErrorCode.MEDIA_TRANSFER_FAILED);
    });

    test('accepts a retry after an outage', async () => {
        const { uri, entryId } = await addMediaEntry();
        await setShouldFail(true, mediaStore);
        await Promise.allSettled([mediaStore.put(uri, EntryType.PHOTO)]);

        await setShouldFail(false, mediaStore);

        expect(await mediaStore.put(uri, EntryType.PHOTO)).toContain(entryId);
    });
});

describe('HttpMediaStore', () => {
    test('leaves one copy at the CMMS when a put is retried after a lost reply', async () => {
        const { uri, entryId, bytes } = await addMediaEntry();
        const mediaStore = createHttpMediaStore();
        await site.cmms.injectFault({ route: CmmsRoute.ATTACHMENTS, type: FaultType.DROP_REPLY });
        await expectErrorCode(
            mediaStore.put(uri, EntryType.PHOTO),
            ErrorCode.MEDIA_TRANSFER_FAILED
        );

        await mediaStore.put(uri, EntryType.PHOTO);

        const attachments = await site.cmms.getAttachments();
        expect(
            attachments.filter(({ base64 }) => base64 === bytes.toString('base64'))
        ).toMatchObject([{ fileName: `${entryId}.jpg` }]);
    });

    test('rejects with NETWORK_UNREACHABLE after the timeout', async () => {
        await expectErrorCode(
            putNewPhoto(createHttpMediaStore({ timeoutMs: 0 })),
            ErrorCode.NETWORK_UNREACHABLE
        );
    });

    test("keeps the server's code for a definite refusal", async () => {
        const { uri, entryId } = await addMediaEntry();
        await writeDocument(Collection.TASK_ENTRIES, entryId, {
            submissionId: 's1',
            isSubmitted: true,
        });

        await expectErrorCode(
            createHttpMediaStore().put(uri, EntryType.PHOTO),
            ErrorCode.ENTRY_ALREADY_SUBMITTED
        );
    });

    test("keeps the server's code for a disabled account", async () => {
        const alexBackend = await createSignedInBackend(site.users.alex);
        await writeDocument(Collection.USERS, site.users.alex.id, { isActive: false });

        await expectErrorCode(
            putNewPhoto(createHttpMediaStore({ backend: alexBackend })),
            ErrorCode.ACCOUNT_DISABLED
        );
    });

    test.each([200, 403, 502])(
        'treats an HTML page with status %i as a transient failure',
        async (status) => {
            const fileTransfer = {
                uploadFile: async () => ({ status, bodyText: '<html>Wi-Fi portal' }),
            };

            await expectErrorCode(
                putNewPhoto(createHttpMediaStore({ fileTransfer })),
                ErrorCode.MEDIA_TRANSFER_FAILED
            );
        }
    );
});
