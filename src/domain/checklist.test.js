import { EntryType, StepType } from '@shiftwrench/functions/shared/constants';
import {
    buildChecklistItems,
    findOpenRequiredStep,
    findOrphanedAnswers,
    findStepNamedInText,
    getChecklistProgress,
} from './checklist';

function buildStep(type, fields) {
    return {
        id: type,
        type,
        label: 'Test the valve',
        isRequired: true,
        unit: '',
        minValue: null,
        maxValue: null,
        ...fields,
    };
}

function buildAnswer(step, value, fields) {
    return {
        id: `answer-${value}`,
        type: EntryType.CHECKLIST_ANSWER,
        stepId: step.id,
        stepLabel: step.label,
        stepType: step.type,
        unit: step.unit,
        value,
        answeredAt: 1,
        isDeleted: false,
        ...fields,
    };
}

function buildItem(step, value) {
    return buildChecklistItems([step], [buildAnswer(step, value)])[0];
}

test('the latest answer applies, whoever wrote it', () => {
    const step = buildStep(StepType.PASS_FAIL);
    const latestAnswer = buildAnswer(step, 'fail', { authorId: 'alex', answeredAt: 2 });
    const entries = [latestAnswer, buildAnswer(step, 'pass', { authorId: 'sam' })];
    expect(buildChecklistItems([step], entries)[0].answer).toBe(latestAnswer);
});

test('a deleted answer leaves its step open', () => {
    const step = buildStep(StepType.CHECK);
    expect(findOpenRequiredStep([step], [buildAnswer(step, true, { isDeleted: true })])).toBe(step);
});

test.each([
    [StepType.CHECK, true, true],
    [StepType.CHECK, false, false],
    [StepType.NUMBER, 0, true],
    [StepType.NUMBER, '', false],
    [StepType.TEXT, '', false],
    [StepType.PASS_FAIL, 'not_applicable', true],
])('a %s step with the value %j has isAnswered %s', (type, value, expected) => {
    expect(buildItem(buildStep(type), value).isAnswered).toBe(expected);
});

test.each([
    [StepType.PASS_FAIL, true],
    [StepType.TEXT, false],
])('a %s step with the value "fail" has isFailed %s', (type, expected) => {
    expect(buildItem(buildStep(type), 'fail').isFailed).toBe(expected);
});

test.each([
    [5.9, 6, 8, true],
    [6, 6, 8, false],
    [8, 6, 8, false],
    [8.1, 6, 8, true],
    [-20, null, 0, false],
    [1, null, 0, true],
])('%d in the range %s to %s has isOutOfRange %s', (value, minValue, maxValue, expected) => {
    const step = buildStep(StepType.NUMBER, { minValue, maxValue });
    expect(buildItem(step, value).isOutOfRange).toBe(expected);
});

test('progress counts steps and answers', () => {
    const checklist = [StepType.CHECK, StepType.PASS_FAIL, StepType.TEXT].map((type) =>
        buildStep(type)
    );
    const entries = [buildAnswer(checklist[0], true), buildAnswer(checklist[1], 'fail')];
    expect(getChecklistProgress(checklist, entries)).toEqual({
        stepCount: 3,
        answeredCount: 2,
    });
});

test('an optional step may stay open', () => {
    expect(
        findOpenRequiredStep([buildStep(StepType.TEXT, { isRequired: false })], [])
    ).toBeUndefined();
});

describe('after the CMMS edits the checklist', () => {
    const step = buildStep(StepType.NUMBER, { unit: 'bar' });
    const answer = buildAnswer(step, 7);
    const changes = [{ type: StepType.CHECK }, { unit: 'psi' }, { label: 'Test the pump' }];

    test.each(changes)('the change %j reopens the step', (change) => {
        expect(findOpenRequiredStep([{ ...step, ...change }], [answer])).toMatchObject(change);
    });

    test.each(changes)('the change %j orphans the answer', (change) => {
        expect(findOrphanedAnswers([{ ...step, ...change }], [answer])).toEqual([answer]);
    });

    test('removing the step orphans the answer', () => {
        expect(findOrphanedAnswers([], [answer])).toEqual([answer]);
    });

    test('a new range applies to the existing answer', () => {
        expect(buildChecklistItems([{ ...step, maxValue: 5 }], [answer])).toMatchObject([
            { answer, isOutOfRange: true },
        ]);
    });
});

test.each([
    ['Failed check: Belt 1', 'Belt 1'],
    ['Failed check: Belt 12. It is frayed.', 'Belt 12'],
    ['Oil on the floor', undefined],
])('the text "%s" names the step %s', (text, expectedLabel) => {
    const checklist = [{ label: 'Belt 1' }, { label: 'Belt 12' }];
    expect(findStepNamedInText(checklist, text)?.label).toBe(expectedLabel);
});
