import { Collection, EntryType, InspectionResult } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { ALEX, SAM, TEST_TIME } from '../../tests/support/builders';
import {
    buildAnswer,
    CHECKLIST,
    NUMBER_STEP,
    PASS_FAIL_STEP,
    TEXT_STEP,
} from '../../tests/support/checklistSteps';
import { createTaskDevice, getTask, TASK_ID } from '../../tests/support/createTaskDevice';
import { getEntries } from '../../tests/support/mediaEntries';
import { findLatestAnswer, getAnswerDraftId } from '../domain/checklistAnswer';

const { PASS, FAIL } = InspectionResult;

function createChecklistDevice({ taskEntries, ...taskFields } = {}) {
    return createTaskDevice({ checklist: CHECKLIST, ...taskFields }, { taskEntries });
}

function getAnswers(device) {
    return getEntries(device, EntryType.CHECKLIST_ANSWER);
}

function saveResult(device, value) {
    return device.checklistService.saveAnswer({ taskId: TASK_ID, step: PASS_FAIL_STEP, value });
}

function saveText(device, step, text) {
    return device.checklistService.saveAnswerText({ taskId: TASK_ID, step, text });
}

function saveDraft(device, step, text) {
    return device.draftService.saveDraft(getAnswerDraftId(TASK_ID, step), {
        taskId: TASK_ID,
        step,
        text,
    });
}

describe('saveAnswer', () => {
    test('concurrent answers to a step leave one entry with the last value', async () => {
        const device = await createChecklistDevice();

        await Promise.all([PASS, PASS, FAIL].map((value) => saveResult(device, value)));

        expect(getAnswers(device)).toMatchObject([{ stepId: PASS_FAIL_STEP.id, value: FAIL }]);
    });

    test('repeating an answer queues nothing', async () => {
        const device = await createChecklistDevice({
            taskEntries: [buildAnswer(PASS_FAIL_STEP, { value: PASS })],
        });

        await saveResult(device, PASS);

        expect(device.getState().outbox.getAll()).toEqual([]);
    });

    test.each([
        ["a colleague's answer", { authorId: ALEX.id }],
        ['a submitted answer', { submissionId: 'submission-1', isSubmitted: true }],
    ])('adds an entry beside %s', async (_, fields) => {
        const device = await createChecklistDevice({
            taskEntries: [buildAnswer(PASS_FAIL_STEP, { value: PASS, ...fields })],
        });

        await saveResult(device, FAIL);

        expect(getAnswers(device)).toMatchObject([
            { value: PASS },
            { value: FAIL, authorId: SAM.id },
        ]);
    });

    test('supersedes an answer from a device whose clock is ahead', async () => {
        const answer = buildAnswer(PASS_FAIL_STEP, {
            value: PASS,
            authorId: ALEX.id,
            answeredAt: TEST_TIME + 3_600_000,
        });
        const device = await createChecklistDevice({ taskEntries: [answer] });

        await saveResult(device, FAIL);

        expect(findLatestAnswer(PASS_FAIL_STEP, getAnswers(device)).value).toBe(FAIL);
    });

    test("keeps the answer to a step's earlier wording", async () => {
        const answer = buildAnswer(
            { ...PASS_FAIL_STEP, label: 'Valve is sealed' },
            { value: PASS }
        );
        const device = await createChecklistDevice({ taskEntries: [answer] });

        await saveResult(device, FAIL);

        expect(getAnswers(device)).toMatchObject([
            { stepLabel: 'Valve is sealed', value: PASS },
            { stepLabel: PASS_FAIL_STEP.label, value: FAIL },
        ]);
    });

    test('claims a queued task', async () => {
        const device = await createChecklistDevice({ assigneeId: null });

        await saveResult(device, PASS);

        expect(getTask(device).assigneeId).toBe(SAM.id);
    });

    test('rejects while the task is being uploaded', async () => {
        const device = await createChecklistDevice({ submissionId: 'submission-1' });

        await expect(saveResult(device, PASS)).rejects.toMatchObject({
            code: ErrorCode.TASK_LOCKED,
        });
    });
});

describe('saveAnswerText', () => {
    test.each([
        ['7,3', 7.3],
        [' -12.5 ', -12.5],
        ['0', 0],
    ])('reads "%s" as %d', async (text, value) => {
        const device = await createChecklistDevice();

        await saveText(device, NUMBER_STEP, text);

        expect(getAnswers(device)).toMatchObject([{ value, unit: 'bar' }]);
    });

    test.each([
        [ErrorCode.NUMBER_INVALID, NUMBER_STEP, 'seven'],
        [ErrorCode.NUMBER_AMBIGUOUS, NUMBER_STEP, '1,000'],
        [ErrorCode.TEXT_TOO_LONG, TEXT_STEP, 'x'.repeat(501)],
    ])('rejects with %s and names the step', async (code, step, text) => {
        const device = await createChecklistDevice();

        await expect(saveText(device, step, text)).rejects.toMatchObject({
            code,
            details: { stepId: step.id },
        });
    });

    test('empty text clears an answer', async () => {
        const device = await createChecklistDevice();
        await saveText(device, NUMBER_STEP, '7');

        await saveText(device, NUMBER_STEP, ' ');

        expect(getAnswers(device)).toMatchObject([{ value: '' }]);
    });

    test('empty text adds no entry to an open step', async () => {
        const device = await createChecklistDevice();

        await saveText(device, TEXT_STEP, '');

        expect(getAnswers(device)).toEqual([]);
    });
});

describe('drafts', () => {
    test('saveTaskDrafts includes a keystroke that is still being written', async () => {
        const device = await createChecklistDevice();

        await Promise.all([
            saveDraft(device, NUMBER_STEP, '7.3'),
            device.checklistService.saveTaskDrafts(TASK_ID),
        ]);

        expect(getAnswers(device)).toMatchObject([{ value: 7.3 }]);
        expect(device.getState().drafts.getAll()).toEqual([]);
    });

    test('saveTaskDrafts accepts and keeps an invalid draft of a removed step', async () => {
        const device = await createChecklistDevice();
        await saveDraft(device, NUMBER_STEP, '7..3');
        await device.snapshotService.storeDocuments(Collection.TASKS, [
            { ...getTask(device), checklist: [], updatedAtMicros: 2 },
        ]);

        await device.checklistService.saveTaskDrafts(TASK_ID);

        expect(device.getState().drafts.getAll()).toHaveLength(1);
    });

    test('a restart saves the valid drafts and keeps the others', async () => {
        const device = await createChecklistDevice();
        await saveDraft(device, NUMBER_STEP, '7..3');
        await saveDraft(device, TEXT_STEP, 'Blue');

        await device.restartApp();

        expect(getAnswers(device)).toMatchObject([{ value: 'Blue' }]);
        expect(device.getState().drafts.getAll()).toMatchObject([{ values: { text: '7..3' } }]);
    });

    test('returning the task to the queue saves a typed answer first', async () => {
        const device = await createChecklistDevice();
        await saveDraft(device, TEXT_STEP, 'Blue');

        await device.taskService.releaseTask(TASK_ID);

        expect(getAnswers(device)).toMatchObject([{ value: 'Blue' }]);
    });
});
