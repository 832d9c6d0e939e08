import { EntryType, StepType } from '@shiftwrench/functions/shared/constants';
import { buildEntry, TEST_TIME } from './builders';
import { TASK_ID } from './createTaskDevice';

function buildStep(id, type, label, fields) {
    return {
        id,
        type,
        label,
        isRequired: false,
        unit: '',
        minValue: null,
        maxValue: null,
        ...fields,
    };
}

export const CHECK_STEP = buildStep('lockout', StepType.CHECK, 'Lock out the burner');
export const PASS_FAIL_STEP = buildStep('valve', StepType.PASS_FAIL, 'Relief valve lifts');
export const NUMBER_STEP = buildStep('pressure', StepType.NUMBER, 'Steam pressure', {
    unit: 'bar',
    minValue: 6,
    maxValue: 8,
});
export const TEXT_STEP = buildStep('flame', StepType.TEXT, 'Flame color');
export const CHECKLIST = [CHECK_STEP, PASS_FAIL_STEP, NUMBER_STEP, TEXT_STEP];

/** `fields` needs `value`. */
export function buildAnswer(step, fields) {
    return buildEntry({
        type: EntryType.CHECKLIST_ANSWER,
        taskId: TASK_ID,
        stepId: step.id,
        stepLabel: step.label,
        stepType: step.type,
        unit: step.unit,
        answeredAt: TEST_TIME,
        ...fields,
    });
}
