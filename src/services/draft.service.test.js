import {
    Collection,
    EntryType,
    ReportStatus,
    TaskStatus,
    WorkOrderStatus,
} from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_COMMENT_LENGTH } from '@shiftwrench/functions/shared/limits';
import { ALEX, buildSnapshot, buildWorkOrder } from '../../tests/support/builders';
import { createTaskDevice, OTHER_TASK_ID, TASK_ID } from '../../tests/support/createTaskDevice';
import { createTestServices } from '../../tests/support/createTestServices';
import { buildPhoto, getEntries } from '../../tests/support/mediaEntries';
import { selectDraftText } from '../store/selectors/drafts';
import { selectConflictTaskIds, selectHasUnsentWork } from '../store/selectors/sync';

const DRAFT_ID = 'comment-task-1';

test('the latest values of a draft survive a restart', async () => {
    const device = await createTestServices();
    await Promise.all(
        ['O', 'Oil', 'Oil leak'].map((text) => device.draftService.saveDraft(DRAFT_ID, { text }))
    );

    await device.restartApp();

    expect(selectDraftText(device.getState(), DRAFT_ID)).toBe('Oil leak');
});

test('a draft id may contain the separator of storage keys', async () => {
    const device = await createTestServices();
    await device.draftService.saveDraft('meter-vibration-mm/s', { text: '7.4' });

    await device.restartApp();

    expect(selectDraftText(device.getState(), 'meter-vibration-mm/s')).toBe('7.4');
});

test('a removed draft stays removed after a restart', async () => {
    const device = await createTestServices();
    await device.draftService.saveDraft(DRAFT_ID, { text: 'Oil leak' });

    await device.draftService.removeDraft(DRAFT_ID);
    await device.restartApp();

    expect(device.getState().drafts.getAll()).toEqual([]);
});

test('a draft is not queued for the server', async () => {
    const device = await createTestServices();

    await device.draftService.saveDraft(DRAFT_ID, { text: 'Oil leak' });

    expect(device.getState().outbox.getAll()).toEqual([]);
});

test('a full disk rejects the write and keeps the earlier draft', async () => {
    const device = await createTestServices();
    await device.draftService.saveDraft(DRAFT_ID, { text: 'Oil' });
    device.storage.isFull = true;

    await expect(
        device.draftService.saveDraft(DRAFT_ID, { text: 'Oil leak' })
    ).rejects.toMatchObject({ code: ErrorCode.STORAGE_WRITE_FAILED });

    expect(selectDraftText(device.getState(), DRAFT_ID)).toBe('Oil');
});

describe('purgeDrafts', () => {
    const TEXT = 'Oil leak';
    const COMMENT_SCOPE = { taskId: TASK_ID, commentField: 'text' };
    const getComments = (device) => getEntries(device, EntryType.COMMENT);
    const hasDraft = (device) => device.getState().drafts.get(DRAFT_ID) !== undefined;

    async function saveAndPurgeDraft(device, scope, text = TEXT) {
        await device.draftService.saveDraft(DRAFT_ID, { text }, scope);
        await device.draftService.purgeDrafts();
    }

    test.each([
        ['reassigned', { assigneeId: ALEX.id }],
        ['uploaded', { status: TaskStatus.UPLOADED }],
        ['deleted', { isDeleted: true }],
        ['on a closed work order', { isWorkOrderClosed: true }],
    ])('replaces the draft with a comment when its task is %s', async (_, taskFields) => {
        const device = await createTaskDevice(taskFields);

        await saveAndPurgeDraft(device, COMMENT_SCOPE);

        expect(getComments(device)).toMatchObject([{ text: TEXT }]);
        expect(hasDraft(device)).toBe(false);
    });

    test("a recovered comment needs the user's attention", async () => {
        const device = await createTaskDevice({ assigneeId: ALEX.id });
        await device.draftService.saveDraft(DRAFT_ID, { text: TEXT }, COMMENT_SCOPE);

        await device.purgeService.purgeRecords();

        expect(selectConflictTaskIds(device.getState())).toEqual([TASK_ID]);
    });

    test.each([
        ['assigned to the user', {}],
        ['queued', { assigneeId: null }],
        ['locked by an upload', { status: TaskStatus.COMPLETED, submissionId: 'submission-1' }],
    ])('keeps the draft while its task is %s', async (_, taskFields) => {
        const device = await createTaskDevice(taskFields);

        await saveAndPurgeDraft(device, COMMENT_SCOPE);

        expect(hasDraft(device)).toBe(true);
    });

    test('keeps the draft of a task that is absent from an incomplete download', async () => {
        const device = await createTestServices();
        const download = { loadedCount: 0, totalCount: 1, isComplete: false };
        await device.catalogService.storePage(Collection.TASKS, [], { download });

        await saveAndPurgeDraft(device, COMMENT_SCOPE);

        expect(hasDraft(device)).toBe(true);
    });

    test('recovers the draft of a task that is absent from a complete download', async () => {
        const device = await createTestServices();

        await saveAndPurgeDraft(device, COMMENT_SCOPE);

        expect(getComments(device)).toMatchObject([{ text: TEXT }]);
    });

    test('keeps the draft of an open form', async () => {
        const device = await createTaskDevice({ assigneeId: ALEX.id });
        device.draftService.registerOpenForm(DRAFT_ID);

        await saveAndPurgeDraft(device, COMMENT_SCOPE);

        expect(hasDraft(device)).toBe(true);
    });

    test('removes the draft once its form has closed', async () => {
        const device = await createTaskDevice({ assigneeId: ALEX.id });
        const closeForm = device.draftService.registerOpenForm(DRAFT_ID);
        await saveAndPurgeDraft(device, COMMENT_SCOPE);

        closeForm();
        await device.draftService.purgeDrafts();

        expect(hasDraft(device)).toBe(false);
    });

    test('recovers an overlong draft as several comments', async () => {
        const device = await createTaskDevice({ assigneeId: ALEX.id });
        const longText = 'x'.repeat(MAX_COMMENT_LENGTH);

        await saveAndPurgeDraft(device, COMMENT_SCOPE, `${longText} ${TEXT}`);

        expect(getComments(device)).toMatchObject([{ text: longText }, { text: TEXT }]);
    });

    test('does not duplicate a comment that the task already has', async () => {
        const device = await createTaskDevice({ assigneeId: ALEX.id });
        const fields = { text: TEXT };
        await device.entryService.addEntry({ type: EntryType.COMMENT, taskId: TASK_ID, fields });

        await saveAndPurgeDraft(device, COMMENT_SCOPE);

        expect(getComments(device)).toHaveLength(1);
    });

    test('an unreachable draft without a commentField leaves no unsent work', async () => {
        const device = await createTaskDevice({ assigneeId: ALEX.id });

        await saveAndPurgeDraft(device, { taskId: TASK_ID });

        expect(selectHasUnsentWork(device.getState())).toBe(false);
    });

    test.each([
        ['editable', {}, { hasDraft: true, commentCount: 0 }],
        ['submitted', { isSubmitted: true }, { hasDraft: false, commentCount: 1 }],
        ['deleted', { isDeleted: true }, { hasDraft: false, commentCount: 0 }],
    ])('for an entry that is %s, the result is %j', async (_, photoFields, expected) => {
        const photo = buildPhoto(photoFields);
        const device = await createTaskDevice({}, { taskEntries: [photo] });

        await saveAndPurgeDraft(device, { ...COMMENT_SCOPE, entryId: photo.id });

        expect(hasDraft(device)).toBe(expected.hasDraft);
        expect(getComments(device)).toHaveLength(expected.commentCount);
    });

    test("recovers the draft of a re-applied entry on the entry's new task", async () => {
        const photo = buildPhoto({ taskId: OTHER_TASK_ID, isSubmitted: true });
        const device = await createTaskDevice({}, { taskEntries: [photo] });

        await saveAndPurgeDraft(device, { ...COMMENT_SCOPE, entryId: photo.id });

        expect(getEntries(device, EntryType.COMMENT, OTHER_TASK_ID)).toHaveLength(1);
    });

    test.each([
        [WorkOrderStatus.OPEN, true],
        [WorkOrderStatus.CLOSED, false],
    ])('for a work order that is %s, hasDraft is %s', async (status, expected) => {
        const workOrder = buildWorkOrder({ status });
        const device = await createTestServices({ workOrders: [workOrder] });

        await saveAndPurgeDraft(device, { workOrderId: workOrder.id });

        expect(hasDraft(device)).toBe(expected);
    });

    test.each([
        [ReportStatus.OPEN, true],
        [ReportStatus.DISMISSED, false],
    ])('for a problem report that is %s, hasDraft is %s', async (status, expected) => {
        const report = buildSnapshot('report', { status, authorId: ALEX.id });
        const device = await createTestServices({ problemReports: [report] });

        await saveAndPurgeDraft(device, { problemReportId: report.id });

        expect(hasDraft(device)).toBe(expected);
    });

    test('removes the draft of a refused task that has left the outbox', async () => {
        const device = await createTestServices();

        await saveAndPurgeDraft(device, { refusedTaskId: TASK_ID });

        expect(hasDraft(device)).toBe(false);
    });

    test('keeps a draft without a scope', async () => {
        const device = await createTestServices();

        await saveAndPurgeDraft(device);

        expect(hasDraft(device)).toBe(true);
    });
});
