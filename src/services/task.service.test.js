import {
    EntryType,
    HoldReason,
    StepType,
    TaskStatus,
} from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { ALEX, buildTimeEntry, SAM, TEST_DATE } from '../../tests/support/builders';
import {
    createTaskDevice,
    getTask,
    getTimeEntries,
    OTHER_TASK_ID,
    runTimer,
    TASK_ID,
} from '../../tests/support/createTaskDevice';
import { getAnswerDraftId } from '../domain/checklistAnswer';
import { getCommentDraftId } from '../store/selectors/drafts';
import { selectEntriesOfType } from '../store/selectors/entries';
import { selectWaitingCount } from '../store/selectors/sync';

const HOLD = { holdReason: HoldReason.WAITING_FOR_PARTS, holdNote: 'Old bearing is off.' };
const IN_PROGRESS = { status: TaskStatus.IN_PROGRESS };
const CONFIRMED = { isConfirmedWithoutTime: true };

function getComments(device) {
    return selectEntriesOfType(device.getState(), TASK_ID, EntryType.COMMENT);
}

describe('claimTask', () => {
    test('assigns a queued task to the user, once on a double tap', async () => {
        const device = await createTaskDevice({ assigneeId: null });

        await Promise.all([
            device.taskService.claimTask(TASK_ID),
            device.taskService.claimTask(TASK_ID),
        ]);

        expect(getTask(device)).toMatchObject({ assigneeId: SAM.id, claimedDate: TEST_DATE });
        expect(selectWaitingCount(device.getState())).toBe(1);
    });

    test("refuses a colleague's task", async () => {
        const { taskService } = await createTaskDevice({ assigneeId: ALEX.id });

        await expect(taskService.claimTask(TASK_ID)).rejects.toMatchObject({
            code: ErrorCode.TASK_ALREADY_TAKEN,
        });
    });
});

describe('startTask', () => {
    test('reopens a completed task', async () => {
        const device = await createTaskDevice({ status: TaskStatus.COMPLETED, completedAt: 1 });

        await device.taskService.startTask(TASK_ID);

        expect(getTask(device)).toMatchObject({ ...IN_PROGRESS, completedAt: null });
    });

    test.each([
        [ErrorCode.TASK_ALREADY_UPLOADED, { status: TaskStatus.UPLOADED }],
        [ErrorCode.WORK_ORDER_CLOSED, { isWorkOrderClosed: true }],
        [ErrorCode.TASK_DELETED, { isDeleted: true }],
        [ErrorCode.TASK_LOCKED, { status: TaskStatus.COMPLETED, submissionId: 'submission-1' }],
    ])('rejects with %s for a task with %j', async (code, taskFields) => {
        const { taskService } = await createTaskDevice(taskFields);

        await expect(taskService.startTask(TASK_ID)).rejects.toMatchObject({ code });
    });
});

describe('holdTask', () => {
    test('stores the reason and the note', async () => {
        const device = await createTaskDevice(IN_PROGRESS);

        await device.taskService.holdTask(TASK_ID, HOLD);

        expect(getTask(device)).toMatchObject({ status: TaskStatus.ON_HOLD, ...HOLD });
    });

    test('logs the running timer', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 43);

        await device.taskService.holdTask(TASK_ID, HOLD);

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 43 }]);
    });

    test("leaves another task's timer running", async () => {
        const device = await createTaskDevice(IN_PROGRESS);
        await runTimer(device, 5, OTHER_TASK_ID);

        await device.taskService.holdTask(TASK_ID);

        expect(device.getState().timer.taskId).toBe(OTHER_TASK_ID);
    });

    test('keeps the note as a comment after work resumes', async () => {
        const device = await createTaskDevice(IN_PROGRESS);
        await device.taskService.holdTask(TASK_ID, HOLD);

        await device.taskService.startTask(TASK_ID);

        expect(getComments(device)).toMatchObject([{ text: HOLD.holdNote }]);
    });

    test('refuses a task that has not started, and writes nothing', async () => {
        const device = await createTaskDevice();

        await expect(device.taskService.holdTask(TASK_ID, HOLD)).rejects.toMatchObject({
            code: ErrorCode.INVALID_STATUS_TRANSITION,
        });
        expect(selectWaitingCount(device.getState())).toBe(0);
    });

    test('refuses a note of 501 characters', async () => {
        const { taskService } = await createTaskDevice(IN_PROGRESS);

        await expect(
            taskService.holdTask(TASK_ID, { holdNote: 'a'.repeat(501) })
        ).rejects.toMatchObject({ code: ErrorCode.TEXT_TOO_LONG });
    });
});

describe('releaseTask', () => {
    test('queues the task with the note', async () => {
        const device = await createTaskDevice(IN_PROGRESS);

        await device.taskService.releaseTask(TASK_ID, HOLD);

        expect(getTask(device)).toMatchObject({ assigneeId: null, releasedBy: SAM.id, ...HOLD });
    });

    test.each([
        ['an unchanged note to its author', HOLD, ALEX.id],
        ['an edited note to the user', { ...HOLD, holdNote: 'Wrong bearing ordered.' }, SAM.id],
    ])('after a claim, attributes %s', async (_title, hold, expectedUserId) => {
        const device = await createTaskDevice({ assigneeId: null, releasedBy: ALEX.id, ...HOLD });
        await device.taskService.claimTask(TASK_ID);

        await device.taskService.releaseTask(TASK_ID, hold);

        expect(getTask(device).releasedBy).toBe(expectedUserId);
    });

    test('logs the running timer', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 20);

        await device.taskService.releaseTask(TASK_ID, HOLD);

        expect(getTimeEntries(device)).toMatchObject([{ minutes: 20 }]);
    });

    test('writes one comment on a double tap', async () => {
        const device = await createTaskDevice();
        const releaseTask = () => device.taskService.releaseTask(TASK_ID, HOLD);

        await Promise.allSettled([releaseTask(), releaseTask()]);

        expect(getComments(device)).toHaveLength(1);
        expect(getTask(device).assignmentVersion).toBe(2);
    });

    test("does not repeat the comment for a held task's unchanged note", async () => {
        const device = await createTaskDevice(IN_PROGRESS);
        await device.taskService.holdTask(TASK_ID, HOLD);

        await device.taskService.releaseTask(TASK_ID, HOLD);

        expect(getComments(device)).toHaveLength(1);
    });

    test("refuses while the timer's duration is unknown", async () => {
        const device = await createTaskDevice();
        await runTimer(device, 13 * 60);

        await expect(device.taskService.releaseTask(TASK_ID)).rejects.toMatchObject({
            code: ErrorCode.TIMER_DURATION_REQUIRED,
        });
    });

    test('refuses a completed task', async () => {
        const { taskService } = await createTaskDevice({ status: TaskStatus.COMPLETED });

        await expect(taskService.releaseTask(TASK_ID)).rejects.toMatchObject({
            code: ErrorCode.TASK_ALREADY_COMPLETED,
        });
    });
});

describe('completeTask', () => {
    test.each([TaskStatus.ASSIGNED, TaskStatus.IN_PROGRESS, TaskStatus.ON_HOLD])(
        'completes a task with status %s',
        async (status) => {
            const device = await createTaskDevice({ status });

            await device.taskService.completeTask(TASK_ID, CONFIRMED);

            expect(getTask(device).status).toBe(TaskStatus.COMPLETED);
        }
    );

    test('logs the running timer once on a double tap', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 25);

        await Promise.all([
            device.taskService.completeTask(TASK_ID),
            device.taskService.completeTask(TASK_ID),
        ]);

        expect(getTask(device).status).toBe(TaskStatus.COMPLETED);
        expect(getTimeEntries(device)).toMatchObject([{ minutes: 25 }]);
    });

    test('requires confirmation when only a colleague has logged time', async () => {
        const taskEntries = [buildTimeEntry({ taskId: TASK_ID, authorId: ALEX.id })];
        const { taskService } = await createTaskDevice({}, { taskEntries });

        await expect(taskService.completeTask(TASK_ID)).rejects.toMatchObject({
            code: ErrorCode.TIME_CONFIRMATION_REQUIRED,
        });
    });

    test('claims and completes a queued task once confirmed', async () => {
        const device = await createTaskDevice({ assigneeId: null });

        await device.taskService.completeTask(TASK_ID, CONFIRMED);

        expect(getTask(device)).toMatchObject({ assigneeId: SAM.id, status: TaskStatus.COMPLETED });
    });

    test('names the open required step', async () => {
        const step = { id: 'lockout', type: StepType.CHECK, label: 'Lock out', isRequired: true };
        const { taskService } = await createTaskDevice({ checklist: [step] });

        await expect(taskService.completeTask(TASK_ID, CONFIRMED)).rejects.toMatchObject({
            code: ErrorCode.REQUIRED_STEP_OPEN,
            details: { stepId: 'lockout' },
        });
    });

    test('counts a required answer that is still being typed', async () => {
        const step = {
            id: 'flame',
            type: StepType.TEXT,
            label: 'Flame',
            isRequired: true,
            unit: '',
        };
        const device = await createTaskDevice({ checklist: [step] });
        const draftValues = { taskId: TASK_ID, step, text: 'Blue and steady' };
        await device.draftService.saveDraft(getAnswerDraftId(TASK_ID, step), draftValues);

        await device.taskService.completeTask(TASK_ID, CONFIRMED);

        expect(getTask(device).status).toBe(TaskStatus.COMPLETED);
    });

    test('changes neither the status nor the timer when the disk is full', async () => {
        const device = await createTaskDevice();
        await runTimer(device, 25);
        device.storage.isFull = true;

        await expect(device.taskService.completeTask(TASK_ID)).rejects.toMatchObject({
            code: ErrorCode.STORAGE_WRITE_FAILED,
        });
        expect(getTask(device)).toMatchObject(IN_PROGRESS);
        expect(device.getState().timer.taskId).toBe(TASK_ID);
    });
});

describe('a comment draft', () => {
    const DRAFT_TEXT = 'Outer race is pitted.';

    async function createDeviceWithDraft(taskFields, text = DRAFT_TEXT) {
        const taskEntries = [buildTimeEntry({ taskId: TASK_ID })];
        const device = await createTaskDevice(taskFields, { taskEntries });
        await device.draftService.saveDraft(getCommentDraftId(TASK_ID), { text });
        return device;
    }

    test.each([
        ['completeTask', IN_PROGRESS],
        ['releaseTask', IN_PROGRESS],
        ['saveCompletedTaskDrafts', { status: TaskStatus.COMPLETED }],
    ])('is replaced with a comment by %s', async (methodName, taskFields) => {
        const device = await createDeviceWithDraft(taskFields);

        await device.taskService[methodName](TASK_ID);

        expect(getComments(device)).toMatchObject([{ text: DRAFT_TEXT }]);
        expect(device.getState().drafts.getAll()).toEqual([]);
    });

    test('of 2001 characters becomes two comments', async () => {
        const device = await createDeviceWithDraft(IN_PROGRESS, 'a'.repeat(2001));

        await device.taskService.completeTask(TASK_ID);

        expect(getComments(device)).toHaveLength(2);
    });

    test('adds no comment to a task that a submission has locked', async () => {
        const taskFields = { status: TaskStatus.COMPLETED, submissionId: 'submission-1' };
        const device = await createDeviceWithDraft(taskFields);

        await device.taskService.saveCompletedTaskDrafts();

        expect(getComments(device)).toEqual([]);
    });
});

describe('pinning', () => {
    async function pinBothTasks() {
        const device = await createTaskDevice();
        await device.taskService.setPinned(TASK_ID, true);
        await device.taskService.setPinned(OTHER_TASK_ID, true);
        return device;
    }

    function getPinOrders(device) {
        return [getTask(device).pinOrder, getTask(device, OTHER_TASK_ID).pinOrder];
    }

    test('a newly pinned task goes last', async () => {
        expect(getPinOrders(await pinBothTasks())).toEqual([1, 2]);
    });

    test('pinning a pinned task keeps its position', async () => {
        const device = await pinBothTasks();

        await device.taskService.setPinned(TASK_ID, true);

        expect(getPinOrders(device)).toEqual([1, 2]);
    });

    test('reorderPinnedTasks applies the order of taskIds', async () => {
        const device = await pinBothTasks();

        await device.taskService.reorderPinnedTasks([OTHER_TASK_ID, TASK_ID]);

        expect(getPinOrders(device)).toEqual([2, 1]);
    });
});
