// The user's wording for checklist steps and answers.
import { InspectionResult, StepType } from '@shiftwrench/functions/shared/constants';

import { formatNumber, formatQuantity } from '../../../utils/numberFormat';

export const RESULT_OPTIONS = [
    { value: InspectionResult.PASS, label: 'Pass', tone: 'success' },
    { value: InspectionResult.FAIL, label: 'Fail', tone: 'danger' },
    { value: InspectionResult.NOT_APPLICABLE, label: 'N/A' },
];

/** "Expected 6 to 8", or null for a step without limits. */
export function formatExpectedRange({ minValue, maxValue }) {
    if (minValue === null) {
        return maxValue === null ? null : `Expected at most ${formatNumber(maxValue)}`;
    }
    return maxValue === null
        ? `Expected at least ${formatNumber(minValue)}`
        : `Expected ${formatNumber(minValue)} to ${formatNumber(maxValue)}`;
}

/** `answer` must not be a cleared one. */
export function formatAnswer({ stepType, value, unit }) {
    switch (stepType) {
        case StepType.CHECK:
            return 'Done';
        case StepType.PASS_FAIL:
            return RESULT_OPTIONS.find((option) => option.value === value)?.label;
        case StepType.NUMBER:
            return formatQuantity(value, unit);
        default:
            return value;
    }
}

/** The prefilled description of a problem report for a failed or out-of-range ChecklistItem. */
export function describeProblem({ step, answer, isFailed }) {
    if (isFailed) {
        return `Failed check: ${step.label}`;
    }
    const expectedRange = `${formatExpectedRange(step)} ${step.unit}`.trim();
    return `${step.label} is ${formatAnswer(answer)}. ${expectedRange}.`;
}
