import { EntryType, SubmissionOutcome } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { range, sortBy } from 'es-toolkit';
import { CmmsRoute, FaultType } from '../../dev/cmms/faults';
import { selectSendState, SendState } from '../../src/store/selectors/media';
import { selectCompletedTasks } from '../../src/store/selectors/tasks';
import { createTestDevice } from '../support/createTestDevice';
import { addPhoto, addSignature, getEntries, listCapturedFiles } from '../support/mediaEntries';
import { buildJpegBytes, SAMPLE_PNG_BASE64 } from '../support/sampleImages';
import { createTestSite } from '../support/testSite';

/** Has every byte value, so that any text encoding on the way changes it. */
const PHOTO_BYTES = buildJpegBytes(range(256));
const PHOTO_BASE64 = PHOTO_BYTES.toString('base64');

/** Returns an offline device with a photo on each of its tasks. */
async function takePhotosOffline(taskCount = 1) {
    const site = await createTestSite({ tasks: range(taskCount).map(() => ({})) });
    const device = await createTestDevice({ user: site.users.sam });
    device.goOffline();
    const entryIds = await Promise.all(
        site.tasks.map(({ id }) => addPhoto(device, { taskId: id, bytes: PHOTO_BYTES }))
    );
    return { site, device, entryIds, taskId: site.tasks[0].id };
}

async function completeAndUploadAllTasks(device, site) {
    for (const task of site.tasks) {
        await device.taskService.completeTask(task.id, { isConfirmedWithoutTime: true });
    }
    await device.goOnline();
    await device.uploadService.uploadAll();
}

async function readImageBytes(device, entry) {
    return device.files.readBytes(await device.mediaService.resolveImageUri(entry));
}

describe('a photo taken offline and uploaded', () => {
    let cmms;
    let entryId;

    beforeAll(async () => {
        const { site, device, entryIds } = await takePhotosOffline();
        await completeAndUploadAllTasks(device, site);
        cmms = site.cmms;
        [entryId] = entryIds;
    });

    test('arrives byte for byte', async () => {
        expect(await cmms.getAttachments()).toMatchObject([
            { fileName: `${entryId}.jpg`, contentType: 'image/jpeg', base64: PHOTO_BASE64 },
        ]);
    });

    test('is transferred once', async () => {
        const requests = await cmms.getRequests();

        expect(requests.filter(({ route }) => route === CmmsRoute.ATTACHMENTS)).toHaveLength(1);
    });

    test('is an entry of the submission', async () => {
        expect(await cmms.getSubmittedEntries()).toMatchObject([{ id: entryId }]);
    });
});

describe('sending', () => {
    test('a signature arrives as a PNG file', async () => {
        const { site, device, taskId } = await takePhotosOffline();
        const signatureId = await addSignature(device, { taskId });

        await device.goOnline();

        expect(await site.cmms.getAttachments()).toContainEqual(
            expect.objectContaining({ fileName: `${signatureId}.png`, base64: SAMPLE_PNG_BASE64 })
        );
    });

    test('a lost reply leaves one copy', async () => {
        const { site, device } = await takePhotosOffline();
        await site.cmms.injectFault({ route: CmmsRoute.ATTACHMENTS, type: FaultType.DROP_REPLY });

        await completeAndUploadAllTasks(device, site);

        expect(await site.cmms.getAttachments()).toMatchObject([{ base64: PHOTO_BASE64 }]);
        expect(await site.cmms.getSubmittedEntries()).toHaveLength(1);
    });

    test('a photo uploads after the cache is purged and the documents directory moves', async () => {
        const { site, device } = await takePhotosOffline();
        device.files.purgeCacheDirectory();
        device.files.moveDocumentsDirectory('file:///container-2/');
        await device.restartApp();

        await completeAndUploadAllTasks(device, site);

        expect(await site.cmms.getAttachments()).toMatchObject([{ base64: PHOTO_BASE64 }]);
    });

    test('a failed transfer leaves remoteKey null and the file in the outbox', async () => {
        const { site, device, taskId } = await takePhotosOffline();
        await site.cmms.injectFault({
            route: CmmsRoute.ATTACHMENTS,
            type: FaultType.ERROR_STATUS,
            count: null,
        });

        await device.goOnline();

        const [photo] = getEntries(device, EntryType.PHOTO, taskId);
        expect(photo.remoteKey).toBeNull();
        expect(selectSendState(device.getState(), photo)).toBe(SendState.RETRYING);
    });

    test('edited text reaches the CMMS as it was typed', async () => {
        const { site, device, taskId, entryIds } = await takePhotosOffline();
        const { entryService } = device;
        const signatureId = await addSignature(device, { taskId, signerName: 'Dana' });
        const commentId = await entryService.addEntry({
            type: EntryType.COMMENT,
            taskId,
            fields: { text: 'Pitted' },
        });
        await entryService.updateEntry({ entryId: entryIds[0], fields: { caption: 'Outer race' } });
        await entryService.updateEntry({
            entryId: signatureId,
            fields: { signerName: 'Dana Núñez' },
        });
        await entryService.updateEntry({
            entryId: commentId,
            fields: { text: 'Play < 0.1 mm\n"OK"' },
        });

        await completeAndUploadAllTasks(device, site);

        const entries = await site.cmms.getSubmittedEntries();
        expect(sortBy(entries, ['type'])).toMatchObject([
            { text: 'Play < 0.1 mm\n"OK"' },
            { caption: 'Outer race' },
            { signerName: 'Dana Núñez' },
        ]);
    });
});

test("a colleague downloads the task's photo", async () => {
    const { site, device, taskId } = await takePhotosOffline();
    await device.goOnline();

    const alexDevice = await createTestDevice({ user: site.users.alex });
    await alexDevice.snapshotService.pullTaskEntries([taskId]);

    const [photo] = getEntries(alexDevice, EntryType.PHOTO, taskId);
    expect(await readImageBytes(alexDevice, photo)).toEqual(PHOTO_BYTES);
});

describe('removing files', () => {
    test.each([
        ['a sent photo', []],
        [
            'a photo whose transfer reply was lost',
            [{ route: CmmsRoute.ATTACHMENTS, type: FaultType.DROP_REPLY, count: null }],
        ],
    ])('deleting %s removes its local and remote file', async (_, faults) => {
        const { site, device, entryIds } = await takePhotosOffline();
        await Promise.all(faults.map((fault) => site.cmms.injectFault(fault)));
        await device.goOnline();
        expect(await site.cmms.getAttachments()).toHaveLength(1);
        await site.cmms.clearFaults();

        await device.mediaService.deleteMediaEntry({ entryId: entryIds[0] });
        await device.syncService.syncNow();

        expect(await site.cmms.getAttachments()).toEqual([]);
        expect(await listCapturedFiles(device)).toEqual([]);
    });

    test('a sent file stays on the device until the receipt is stored', async () => {
        const { site, device } = await takePhotosOffline();
        await site.cmms.injectFault({
            route: CmmsRoute.SUBMISSIONS,
            type: FaultType.DROP_REPLY,
            count: null,
        });
        await completeAndUploadAllTasks(device, site);
        await device.syncService.syncNow();
        expect(await site.cmms.getSubmissions()).toHaveLength(1);
        expect(await listCapturedFiles(device)).toHaveLength(1);

        await site.cmms.clearFaults();
        await device.syncService.syncNow();

        expect(await listCapturedFiles(device)).toEqual([]);
    });
});

describe('partial upload', () => {
    async function uploadWithFailingSecondPhoto() {
        const { site, device, entryIds } = await takePhotosOffline(3);
        await site.cmms.injectFault({
            route: CmmsRoute.ATTACHMENTS,
            type: FaultType.ERROR_STATUS,
            recordId: entryIds[1],
            count: null,
        });
        await completeAndUploadAllTasks(device, site);
        return { site, device, failedTaskId: site.tasks[1].id, failedEntryId: entryIds[1] };
    }

    describe('the task whose photo failed', () => {
        let upload;
        let state;
        let capturedFiles;

        beforeAll(async () => {
            upload = await uploadWithFailingSecondPhoto();
            state = upload.device.getState();
            capturedFiles = await listCapturedFiles(upload.device);
        });

        test('is the only one left to upload', () => {
            expect(selectCompletedTasks(state)).toMatchObject([{ id: upload.failedTaskId }]);
        });

        test('is the only one that keeps its file', () => {
            expect(capturedFiles).toMatchObject([
                { path: expect.stringContaining(upload.failedEntryId) },
            ]);
        });

        test('has the cause in its result', () => {
            expect(state.uploadRun.resultsByTaskId[upload.failedTaskId]).toMatchObject({
                outcome: SubmissionOutcome.REFUSED,
                error: {
                    code: ErrorCode.MEDIA_NOT_SENT,
                    details: { cause: { code: ErrorCode.MEDIA_TRANSFER_FAILED } },
                },
            });
        });
    });

    test('the next upload sends only the remaining task', async () => {
        const { site, device } = await uploadWithFailingSecondPhoto();
        await site.cmms.clearFaults();

        await device.uploadService.uploadAll();

        expect(await site.cmms.getSubmittedEntries()).toHaveLength(3);
        expect(await site.cmms.getAttachments()).toHaveLength(3);
    });
});
