// The user's unsubmitted work after the CMMS has moved their account to another site.
import { Collection } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { buildAsset, buildTask, SAM } from '../../tests/support/builders';
import { createTaskDevice, TASK_ID } from '../../tests/support/createTaskDevice';
import { addPhoto, buildPhoto } from '../../tests/support/mediaEntries';
import { getOutboxItems } from '../../tests/support/outboxItems';
import { buildReportInput } from '../../tests/support/planning';
import { acceptSignIn, CREDENTIALS } from '../../tests/support/sessionControls';
import { buildError, logTime } from '../../tests/support/syncControls';
import { selectEntryConflictCode, selectRefusedItems } from '../store/selectors/sync';
import { selectNextNotices, selectSyncStatus, SyncStatus } from '../store/selectors/syncStatus';

const MOVED_USER = { ...SAM, siteId: 'harbor' };
const REPORT_ID = 'report-leak';

/**
 * Signs `user` in to a backend that denies every request about another site, as the rules do.
 * Resolves to the array to which the backend adds each write that it commits.
 */
async function signInOnSite(device, user) {
    const { backend } = device;
    const committedWrites = [];
    await device.sessionService.signOut();
    backend.queryDocuments.mockResolvedValue([]);
    backend.callFunction.mockRejectedValue(buildError(ErrorCode.TASK_DELETED));
    backend.getDocument.mockImplementation(async (_userId, collection, id) => {
        if (collection === Collection.USERS) {
            return user;
        }
        if (user.siteId !== SAM.siteId) {
            throw buildError(ErrorCode.PERMISSION_DENIED);
        }
        return buildTask({ id });
    });
    backend.commitWrites.mockReset().mockImplementation(async (_userId, writes) => {
        if (writes.some((write) => write.fields.siteId !== user.siteId)) {
            throw buildError(ErrorCode.PERMISSION_DENIED);
        }
        committedWrites.push(...writes);
    });
    device.clock.advanceSeconds(1);
    acceptSignIn(device, user);
    await device.signIn(CREDENTIALS);
    return committedWrites;
}

describe('an unsent entry', () => {
    let device;
    let entryId;

    beforeEach(async () => {
        device = await createTaskDevice();
        entryId = await logTime(device, TASK_ID, 30);
        await signInOnSite(device, MOVED_USER);
    });

    test('needs attention with TASK_ON_OTHER_SITE', () => {
        expect(selectEntryConflictCode(device.getState(), TASK_ID)).toBe(
            ErrorCode.TASK_ON_OTHER_SITE
        );
    });

    test('has a notice with TASK_ON_OTHER_SITE', () => {
        expect(selectNextNotices(device.getState())[0].code).toBe(ErrorCode.TASK_ON_OTHER_SITE);
    });

    test('is not created on the new site', () => {
        expect(device.backend.commitWrites).not.toHaveBeenCalled();
    });

    test('gives the sync status BLOCKED', () => {
        expect(selectSyncStatus(device.getState())).toBe(SyncStatus.BLOCKED);
    });

    test('cannot be re-applied to a task of the new site', async () => {
        const task = buildTask({ siteId: MOVED_USER.siteId });
        await device.snapshotService.storeDocuments(Collection.TASKS, [task]);

        await expect(
            device.conflictService.reapplyEntries([entryId], task.id)
        ).rejects.toMatchObject({ code: ErrorCode.TASK_ON_OTHER_SITE });
    });

    test('is created on its own site after the user is moved back', async () => {
        await signInOnSite(device, SAM);

        expect(device.backend.commitWrites.mock.calls).toMatchObject([
            [SAM.id, [{ id: entryId, fields: { siteId: SAM.siteId } }]],
        ]);
    });
});

test('the entries of an unsent handover need attention', async () => {
    const device = await createTaskDevice();
    await logTime(device, TASK_ID, 30);
    await device.taskService.releaseTask(TASK_ID);

    await signInOnSite(device, MOVED_USER);

    expect(selectEntryConflictCode(device.getState(), TASK_ID)).toBe(ErrorCode.TASK_ON_OTHER_SITE);
});

test('discarding a sent photo with an unsent edit leaves no outbox item', async () => {
    const photo = buildPhoto({ remoteKey: 'riverside/photo.jpg' });
    const device = await createTaskDevice({}, { taskEntries: [photo] });
    await device.entryService.updateEntry({ entryId: photo.id, fields: { caption: 'Worn seal' } });
    await signInOnSite(device, MOVED_USER);

    await device.conflictService.discardEntries([photo.id]);
    await device.syncService.runSync();

    expect(getOutboxItems(device)).toEqual([]);
});

describe('an unsent problem report with a photo', () => {
    let device;
    let photoId;
    let newSiteWrites;

    beforeEach(async () => {
        device = await createTaskDevice();
        photoId = await addPhoto(device, { taskId: null, reportId: REPORT_ID });
        await device.problemReportService.createReport(buildReportInput({ reportId: REPORT_ID }));
        newSiteWrites = await signInOnSite(device, MOVED_USER);
    });

    test('is not created on the new site', () => {
        expect(newSiteWrites).toEqual([]);
    });

    test('needs attention as one item, with REPORT_ON_OTHER_SITE', () => {
        expect(selectRefusedItems(device.getState())).toMatchObject([
            { entityId: REPORT_ID, lastError: { code: ErrorCode.REPORT_ON_OTHER_SITE } },
        ]);
    });

    test('is created on its own site after the user is moved back', async () => {
        const writes = await signInOnSite(device, SAM);

        expect(writes).toMatchObject([
            { id: photoId, fields: { siteId: SAM.siteId } },
            { id: REPORT_ID, fields: { siteId: SAM.siteId } },
        ]);
    });

    describe('once discarded', () => {
        beforeEach(async () => {
            const [item] = selectRefusedItems(device.getState());
            await device.conflictService.discardItem(item.id);
            await device.syncService.runSync();
        });

        test('leaves no outbox item', () => {
            expect(getOutboxItems(device)).toEqual([]);
        });

        test('has written nothing to the new site', () => {
            expect(newSiteWrites).toEqual([]);
        });
    });
});

describe('the draft of a problem report', () => {
    let device;

    function saveReport(assetId) {
        return device.problemReportService.createReport(
            buildReportInput({ reportId: REPORT_ID, draftSiteId: SAM.siteId, assetId })
        );
    }

    beforeEach(async () => {
        device = await createTaskDevice();
        await signInOnSite(device, MOVED_USER);
    });

    test('cannot be saved with an asset of the previous site', async () => {
        await expect(saveReport('asset-of-previous-site')).rejects.toMatchObject({
            code: ErrorCode.REPORT_ON_OTHER_SITE,
            details: { field: 'assetId' },
        });
    });

    test('is saved for the new site with an asset of that site', async () => {
        const asset = buildAsset({ siteId: MOVED_USER.siteId });
        await device.snapshotService.storeDocuments(Collection.ASSETS, [asset]);

        await saveReport(asset.id);

        expect(device.getState().problemReports.get(REPORT_ID).siteId).toBe(MOVED_USER.siteId);
    });
});
