import {
    EntryType,
    HoldReason,
    SubmissionKind,
    TaskStatus,
} from '@shiftwrench/functions/shared/constants';
import { CmmsRoute, FaultType } from '../../dev/cmms/faults';
import { getChecklistProgress } from '../../src/domain/checklist';
import { filterEntriesByType } from '../../src/domain/entries';
import { selectEntries } from '../../src/store/selectors/entries';
import { selectHasUnsentWork } from '../../src/store/selectors/sync';
import { CHECK_STEP } from '../support/checklistSteps';
import { getTask, getTimeEntries, runTimer } from '../support/createTaskDevice';
import { createTestDevice } from '../support/createTestDevice';
import { createTestSite } from '../support/testSite';

const HOLD = { holdReason: HoldReason.END_OF_SHIFT, holdNote: 'Pump is still locked out.' };

/** Returns a site with one task, and Sam's device after it has gone offline. */
async function startOfflineShift(taskFields = {}) {
    const site = await createTestSite({ tasks: [taskFields] });
    const samDevice = await createTestDevice({ user: site.users.sam });
    samDevice.goOffline();
    return { site, samDevice, taskId: site.tasks[0].id };
}

async function getSubmittedEntries(site, type) {
    return filterEntriesByType(await site.cmms.getSubmittedEntries(), type);
}

describe('hold', () => {
    test("an offline hold reaches the manager's device with its reason and note", async () => {
        const { site, samDevice, taskId } = await startOfflineShift();
        await runTimer(samDevice, 20, taskId);
        await samDevice.taskService.holdTask(taskId, HOLD);

        await samDevice.goOnline();

        const managerDevice = await createTestDevice({ user: site.users.manager });
        expect(getTask(managerDevice, taskId)).toMatchObject({
            status: TaskStatus.ON_HOLD,
            ...HOLD,
        });
    });

    describe('after the task is resumed and uploaded', () => {
        let entries;

        beforeAll(async () => {
            const { site, samDevice, taskId } = await startOfflineShift();
            await runTimer(samDevice, 20, taskId);
            await samDevice.taskService.holdTask(taskId, HOLD);
            await runTimer(samDevice, 15, taskId);
            await samDevice.taskService.completeTask(taskId);
            await samDevice.goOnline();
            await samDevice.uploadService.uploadAll();
            entries = await site.cmms.getSubmittedEntries();
        });

        test('the CMMS has the labor before and after the hold', () => {
            expect(filterEntriesByType(entries, EntryType.TIME_ENTRY)).toMatchObject([
                { minutes: 20 },
                { minutes: 15 },
            ]);
        });

        test('the CMMS has the note as a comment', () => {
            expect(filterEntriesByType(entries, EntryType.COMMENT)).toMatchObject([
                { text: HOLD.holdNote },
            ]);
        });
    });
});

describe("after a handover, a colleague's device", () => {
    let samId;
    let task;
    let entries;

    beforeAll(async () => {
        const { site, samDevice, taskId } = await startOfflineShift({ checklist: [CHECK_STEP] });
        await runTimer(samDevice, 40, taskId);
        await samDevice.checklistService.saveAnswer({ taskId, step: CHECK_STEP, value: true });
        await samDevice.taskService.releaseTask(taskId, HOLD);
        await samDevice.goOnline();
        const alexDevice = await createTestDevice({ user: site.users.alex });
        samId = site.users.sam.id;
        task = getTask(alexDevice, taskId);
        entries = selectEntries(alexDevice.getState(), taskId);
    });

    test('has the task in the queue with the note', () => {
        expect(task).toMatchObject({ status: TaskStatus.QUEUED, releasedBy: samId, ...HOLD });
    });

    test('has the logged time', () => {
        expect(filterEntriesByType(entries, EntryType.TIME_ENTRY)).toMatchObject([{ minutes: 40 }]);
    });

    test('has the checklist progress', () => {
        expect(getChecklistProgress(task.checklist, entries).answeredCount).toBe(1);
    });
});

describe('handover', () => {
    test("the CMMS has each person's labor once, under their own name", async () => {
        const { site, samDevice, taskId } = await startOfflineShift();
        await runTimer(samDevice, 40, taskId);
        await samDevice.taskService.releaseTask(taskId, HOLD);
        await samDevice.restartApp();
        await samDevice.goOnline();
        const alexDevice = await createTestDevice({ user: site.users.alex });
        await runTimer(alexDevice, 25, taskId);
        await alexDevice.taskService.completeTask(taskId);

        await alexDevice.uploadService.uploadAll();

        expect(await getSubmittedEntries(site, EntryType.TIME_ENTRY)).toMatchObject([
            { userId: site.users.sam.id, minutes: 40 },
            { userId: site.users.alex.id, minutes: 25 },
        ]);
    });

    test('a handover whose reply is lost is submitted once', async () => {
        const { site, samDevice, taskId } = await startOfflineShift();
        await runTimer(samDevice, 40, taskId);
        await samDevice.taskService.releaseTask(taskId, HOLD);
        await site.cmms.injectFault({ route: CmmsRoute.SUBMISSIONS, type: FaultType.DROP_REPLY });
        await samDevice.goOnline();

        await samDevice.syncService.syncNow();

        expect(await site.cmms.getSubmissions()).toMatchObject([{ kind: SubmissionKind.HANDOVER }]);
        expect(selectHasUnsentWork(samDevice.getState())).toBe(false);
    });

    test('taking a task back offline submits the labor before and after once each', async () => {
        const { site, samDevice, taskId } = await startOfflineShift();
        await runTimer(samDevice, 40, taskId);
        await samDevice.taskService.releaseTask(taskId);
        await runTimer(samDevice, 10, taskId);
        await samDevice.taskService.completeTask(taskId);
        await samDevice.goOnline();

        await samDevice.uploadService.uploadAll();

        expect(getTask(samDevice, taskId).status).toBe(TaskStatus.UPLOADED);
        expect(await getSubmittedEntries(site, EntryType.TIME_ENTRY)).toMatchObject([
            { minutes: 40 },
            { minutes: 10 },
        ]);
    });

    test("a claim made by mistake returns to a colleague's queue", async () => {
        const { site, samDevice, taskId } = await startOfflineShift({ assignee: null });
        await samDevice.taskService.claimTask(taskId);
        await samDevice.taskService.releaseTask(taskId);

        await samDevice.goOnline();

        const alexDevice = await createTestDevice({ user: site.users.alex });
        expect(getTask(alexDevice, taskId)).toMatchObject({
            assigneeId: null,
            releasedBy: site.users.sam.id,
        });
    });

    test('a timed entry moved to another day reaches the CMMS as edited', async () => {
        const { site, samDevice, taskId } = await startOfflineShift();
        await runTimer(samDevice, 40, taskId);
        await samDevice.timerService.stopTimer();
        await samDevice.goOnline();
        const [{ id: entryId }] = getTimeEntries(samDevice, taskId);
        const editedFields = { minutes: 55, workDate: '2026-12-31' };
        await samDevice.entryService.updateTimeEntry({ entryId, ...editedFields });
        await samDevice.taskService.releaseTask(taskId);

        await samDevice.syncService.syncNow();

        expect(await site.cmms.getSubmittedEntries()).toMatchObject([editedFields]);
    });
});
