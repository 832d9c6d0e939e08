import { Collection, EntryType, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { CmmsRoute, FaultType } from '../../../dev/cmms/faults';
import { selectTimeEntries } from '../../../src/store/selectors/entries';
import {
    selectAttentionCount,
    selectDeferredQuestions,
    selectEntryConflictCode,
} from '../../../src/store/selectors/sync';
import { selectNextNotices } from '../../../src/store/selectors/syncStatus';
import { selectOwnTasks } from '../../../src/store/selectors/tasks';
import { getTask, getTimeEntries, runTimer } from '../../support/createTaskDevice';
import { createTestDevice } from '../../support/createTestDevice';
import { addPhoto, addSignature } from '../../support/mediaEntries';
import { completeAndUpload, getSubmittedLabor, logTime } from '../../support/syncControls';
import { startShift } from './startShift';

const LOST_CLAIM = {
    title: 'a lost claim',
    code: ErrorCode.TASK_ALREADY_TAKEN,
    taskFields: { assignee: null },
    async causeConflict({ site, taskId }) {
        const alexDevice = await createTestDevice({ user: site.users.alex });
        await alexDevice.taskService.claimTask(taskId);
        await alexDevice.syncService.pushChanges();
    },
};
const REASSIGNMENT = {
    title: 'a reassigned task',
    code: ErrorCode.TASK_REASSIGNED,
    causeConflict: ({ site, taskId }) => site.cmms.reassignTask(taskId, site.users.alex.id),
};
const OTHER_UPLOAD = {
    title: 'a task uploaded from another device',
    code: ErrorCode.TASK_ALREADY_UPLOADED,
    causeConflict: async ({ site, taskId }) =>
        completeAndUpload(await createTestDevice({ user: site.users.sam }), taskId),
};
const DELETION = {
    title: 'a deleted task',
    code: ErrorCode.TASK_DELETED,
    causeConflict: ({ site, taskId }) => site.cmms.deleteRecord(Collection.TASKS, taskId),
};
const CLOSURE = {
    title: 'a closed work order',
    code: ErrorCode.WORK_ORDER_CLOSED,
    causeConflict: ({ site }) => site.cmms.closeWorkOrder(site.workOrders[0].id),
};

/** Sam's timer runs offline for 35 minutes, the conflict happens, and the device reconnects. */
async function createConflict({ taskFields, causeConflict }) {
    const shift = await startShift(taskFields);
    const { device, taskId } = shift;
    device.goOffline();
    await runTimer(device, 35, taskId);
    await causeConflict(shift);
    await device.goOnline();
    return { ...shift, entryIds: getTimeEntries(device, taskId).map((entry) => entry.id) };
}

describe.each([LOST_CLAIM, REASSIGNMENT, OTHER_UPLOAD, DELETION, CLOSURE])('$title', (cause) => {
    describe('after reconnecting', () => {
        let conflict;
        let state;

        beforeAll(async () => {
            conflict = await createConflict(cause);
            state = conflict.device.getState();
        });

        test("leaves the user's list", () => {
            expect(selectOwnTasks(state)).toMatchObject([{ id: conflict.otherTaskId }]);
        });

        test('has a notice with the cause', () => {
            expect(selectNextNotices(state)).toMatchObject([
                { id: conflict.taskId, code: cause.code },
            ]);
        });

        test('has the minutes of its timer as an entry', () => {
            expect(selectTimeEntries(state, conflict.taskId)).toMatchObject([{ minutes: 35 }]);
        });

        test('has its entries waiting for a decision', () => {
            expect(selectEntryConflictCode(state, conflict.taskId)).toBe(cause.code);
        });
    });

    test('Re-apply submits the work once, on the other task', async () => {
        const { site, device, otherTaskId, userId, entryIds } = await createConflict(cause);

        await device.conflictService.reapplyEntries(entryIds, otherTaskId);
        await completeAndUpload(device, otherTaskId);

        expect(await getSubmittedLabor(site)).toEqual([
            { taskId: otherTaskId, userId, minutes: 35 },
        ]);
        expect(selectAttentionCount(device.getState())).toBe(0);
    });

    test('Discard deletes the work on the server', async () => {
        const { device, entryIds } = await createConflict(cause);

        await device.conflictService.discardEntries(entryIds);
        await device.syncService.runSync();

        expect(
            await device.serverService.readDocument(Collection.TASK_ENTRIES, entryIds[0])
        ).toMatchObject({ isDeleted: true });
        expect(selectAttentionCount(device.getState())).toBe(0);
    });
});

describe('Send anyway', () => {
    test.each([LOST_CLAIM, REASSIGNMENT, OTHER_UPLOAD])(
        "on $title submits the work once, under its author's name",
        async (cause) => {
            const { site, device, taskId, userId, entryIds } = await createConflict(cause);

            await device.uploadService.sendEntriesAnyway(taskId, entryIds);

            expect(await getSubmittedLabor(site)).toEqual([{ taskId, userId, minutes: 35 }]);
            expect(selectAttentionCount(device.getState())).toBe(0);
        }
    );

    test.each([DELETION, CLOSURE])('on $title is refused and keeps the work', async (cause) => {
        const { device, taskId, entryIds } = await createConflict(cause);

        await expect(
            device.uploadService.sendEntriesAnyway(taskId, entryIds)
        ).rejects.toMatchObject({
            code: cause.code,
        });

        expect(selectEntryConflictCode(device.getState(), taskId)).toBe(cause.code);
    });

    test('leaves the task with its new assignee', async () => {
        const { site, device, taskId, entryIds } = await createConflict(REASSIGNMENT);

        await device.uploadService.sendEntriesAnyway(taskId, entryIds);
        await device.syncService.runSync();

        expect(getTask(device, taskId)).toMatchObject({
            assigneeId: site.users.alex.id,
            status: TaskStatus.ASSIGNED,
        });
    });

    test('submits only the selected entries, with their files', async () => {
        const { site, device, taskId } = await createConflict(REASSIGNMENT);
        const entryIds = [
            await addPhoto(device, { taskId }),
            await addSignature(device, { taskId }),
        ];

        await device.uploadService.sendEntriesAnyway(taskId, entryIds);

        const submittedTypes = (await site.cmms.getSubmittedEntries()).map((entry) => entry.type);
        expect(submittedTypes.sort()).toEqual([EntryType.PHOTO, EntryType.SIGNATURE]);
        expect(await site.cmms.getAttachments()).toHaveLength(2);
    });

    test('whose reply is lost is finished once by the sync after a restart', async () => {
        const { site, device, taskId, entryIds } = await createConflict(REASSIGNMENT);
        await site.cmms.injectFault({ route: CmmsRoute.SUBMISSIONS, type: FaultType.DROP_REPLY });
        await expect(
            device.uploadService.sendEntriesAnyway(taskId, entryIds)
        ).rejects.toMatchObject({
            code: ErrorCode.CMMS_UNAVAILABLE,
        });

        await device.restartApp();
        await device.syncService.runSync();

        expect(getTimeEntries(device, taskId)).toMatchObject([{ isSubmitted: true }]);
        expect(await getSubmittedLabor(site)).toHaveLength(1);
    });
});

test('work on a work order that reopens needs no decision', async () => {
    const { site, device, taskId, userId } = await createConflict(CLOSURE);
    await site.cmms.reopenWorkOrder(site.workOrders[0].id);

    await device.syncService.runSync();
    await completeAndUpload(device, taskId);

    expect(await getSubmittedLabor(site)).toEqual([{ taskId, userId, minutes: 35 }]);
});

test('a closed work order wins over an offline completion', async () => {
    const shift = await startShift();
    const { device, taskId } = shift;
    device.goOffline();
    await logTime(device, taskId, 30);
    await device.taskService.completeTask(taskId);
    await CLOSURE.causeConflict(shift);

    await device.goOnline();

    expect(getTask(device, taskId).status).toBe(TaskStatus.ASSIGNED);
    expect(selectEntryConflictCode(device.getState(), taskId)).toBe(ErrorCode.WORK_ORDER_CLOSED);
});

test('a 13-hour timer on a lost task becomes a deferred duration question', async () => {
    const shift = await startShift();
    const { device, taskId } = shift;
    device.goOffline();
    await runTimer(device, 13 * 60, taskId);
    await REASSIGNMENT.causeConflict(shift);

    await device.goOnline();

    expect(selectDeferredQuestions(device.getState())).toMatchObject([{ taskId }]);
    expect(getTimeEntries(device, taskId)).toEqual([]);
});
