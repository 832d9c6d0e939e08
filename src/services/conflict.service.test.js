import { EntryType } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { ALEX, buildTimeEntry, MANAGER, SAM } from '../../tests/support/builders';
import {
    createTaskDevice,
    getTask,
    getTimeEntries,
    OTHER_TASK_ID,
    runTimer,
    TASK_ID,
} from '../../tests/support/createTaskDevice';
import { addPhoto, addSignature, buildPhoto, getEntries } from '../../tests/support/mediaEntries';
import { getOutboxItems, refuseItem, refuseLastItem } from '../../tests/support/outboxItems';
import { buildReportInput, buildTaskInput } from '../../tests/support/planning';
import { logTime } from '../../tests/support/syncControls';
import { selectConflictTaskIds } from '../store/selectors/sync';

const ENTRY = buildTimeEntry({ taskId: TASK_ID });

/** Returns a device on which the task of ENTRY belongs to a colleague. */
function createConflictDevice(otherEntries = []) {
    return createTaskDevice({ assigneeId: ALEX.id }, { taskEntries: [ENTRY, ...otherEntries] });
}

async function refuseAndDiscardLastItem(device) {
    const item = await refuseLastItem(device, ErrorCode.PERMISSION_DENIED);
    await device.conflictService.discardItem(item.id);
}

describe('reapplyEntries', () => {
    test('moves an entry once when it is called twice', async () => {
        const device = await createConflictDevice();
        const reapplyEntry = () => device.conflictService.reapplyEntries([ENTRY.id], OTHER_TASK_ID);

        await Promise.all([reapplyEntry(), reapplyEntry()]);

        expect(getOutboxItems(device)).toMatchObject([
            { entityId: ENTRY.id, payload: { taskId: OTHER_TASK_ID } },
        ]);
    });

    test('claims the same task when it is back in the queue', async () => {
        const device = await createTaskDevice({ assigneeId: null }, { taskEntries: [ENTRY] });

        await device.conflictService.reapplyEntries([ENTRY.id], TASK_ID);

        expect(getTask(device).assigneeId).toBe(SAM.id);
    });

    test('moves nothing when one entry is a signature', async () => {
        const device = await createConflictDevice();
        const entryIds = [ENTRY.id, await addSignature(device)];

        await expect(
            device.conflictService.reapplyEntries(entryIds, OTHER_TASK_ID)
        ).rejects.toMatchObject({ code: ErrorCode.ENTRY_NOT_MOVABLE });
        expect(getTimeEntries(device)).toEqual([ENTRY]);
    });

    test("keeps the target's photo limit", async () => {
        const device = await createConflictDevice(
            Array.from({ length: 19 }, () => buildPhoto({ taskId: OTHER_TASK_ID }))
        );
        const entryIds = [await addPhoto(device), await addPhoto(device)];

        await expect(
            device.conflictService.reapplyEntries(entryIds, OTHER_TASK_ID)
        ).rejects.toMatchObject({ code: ErrorCode.PHOTO_LIMIT_REACHED });
    });

    test("keeps the target's daily limit of manual time", async () => {
        const device = await createConflictDevice([
            buildTimeEntry({ taskId: OTHER_TASK_ID, minutes: 1440 }),
        ]);

        await expect(
            device.conflictService.reapplyEntries([ENTRY.id], OTHER_TASK_ID)
        ).rejects.toMatchObject({ code: ErrorCode.DAILY_MINUTES_EXCEEDED });
    });

    test('moves more unsent entries than one storage call can hold', async () => {
        const device = await createConflictDevice();
        const entryIds = await Promise.all(
            Array.from({ length: 300 }, () => logTime(device, TASK_ID, 1))
        );

        await device.conflictService.reapplyEntries(entryIds, OTHER_TASK_ID);

        expect(getTimeEntries(device, OTHER_TASK_ID)).toHaveLength(300);
    });
});

test('retryItem gives a refused handover a new submission id', async () => {
    const device = await createTaskDevice();
    await device.taskService.releaseTask(TASK_ID);
    const refusedItem = await refuseLastItem(device, ErrorCode.CMMS_REFUSED);

    await device.conflictService.retryItem(refusedItem.id);

    const [{ isRefused, call }] = getOutboxItems(device);
    expect(isRefused).toBe(false);
    expect(call.request.submissionId).not.toBe(refusedItem.call.request.submissionId);
});

describe('discardItem', () => {
    test('ignores an item that is not refused', async () => {
        const device = await createTaskDevice();
        await logTime(device, TASK_ID, 30);

        await device.conflictService.discardItem(getOutboxItems(device)[0].id);

        expect(getTimeEntries(device)).toHaveLength(1);
    });

    test('of a deletion keeps a later edit and cancels the removal of the file', async () => {
        const photo = buildPhoto({ remoteKey: 'riverside/photo.jpg' });
        const device = await createTaskDevice({}, { taskEntries: [photo] });
        await device.entryService.deleteEntry({ entryId: photo.id });
        const [deletionItem] = getOutboxItems(device);
        await refuseItem(device, deletionItem, ErrorCode.PERMISSION_DENIED);
        await device.entryService.updateEntry({
            entryId: photo.id,
            fields: { caption: 'Worn seal' },
        });

        await device.conflictService.discardItem(deletionItem.id);

        expect(getOutboxItems(device)).toMatchObject([{ payload: { caption: 'Worn seal' } }]);
    });

    test('of a file deletes its entry', async () => {
        const device = await createTaskDevice();
        await addPhoto(device);

        await refuseAndDiscardLastItem(device);

        expect(getEntries(device, EntryType.PHOTO)).toEqual([]);
    });

    test('of a new task keeps its timed work for review', async () => {
        const device = await createTaskDevice({}, { user: MANAGER });
        const taskId = await device.assignmentService.createTask(
            buildTaskInput({ assigneeId: MANAGER.id })
        );
        const item = await refuseLastItem(device, ErrorCode.CMMS_REFUSED);
        await runTimer(device, 20, taskId);

        await device.conflictService.discardItem(item.id);

        expect(getTimeEntries(device, taskId)).toMatchObject([{ minutes: 20 }]);
        expect(selectConflictTaskIds(device.getState())).toEqual([taskId]);
    });

    test('of a problem report deletes its photos', async () => {
        const device = await createTaskDevice();
        const reportId = 'report';
        await addPhoto(device, { taskId: null, reportId });
        await device.problemReportService.createReport(buildReportInput({ reportId }));

        await refuseAndDiscardLastItem(device);

        expect(getEntries(device, EntryType.REPORT_PHOTO, reportId)).toEqual([]);
    });
});
