// In this module, `entries` are one task's entries, of any type and by any author.
import { EntryType, InspectionResult, StepType } from '@shiftwrench/functions/shared/constants';
import { maxBy, sortBy } from 'es-toolkit';

/**
 * @typedef {object} ChecklistItem
 * @property {ChecklistStep} step
 * @property {TaskEntry|null} answer The latest answer to the step as it now reads.
 * @property {boolean} isAnswered False for a cleared check box or text.
 * @property {boolean} isFailed
 * @property {boolean} isOutOfRange
 */

function getAnswersNewestFirst(entries) {
    const answers = entries.filter(
        (entry) => entry.type === EntryType.CHECKLIST_ANSWER && !entry.isDeleted
    );
    // The id breaks ties, so that every device selects the same answer.
    return sortBy(answers, ['answeredAt', 'id']).reverse();
}

/** An answer stops applying when the CMMS changes the step's label, type or unit. */
function isAnswerToStep(answer, step) {
    return (
        answer.stepId === step.id &&
        answer.stepType === step.type &&
        answer.stepLabel === step.label.trim() &&
        answer.unit === step.unit.trim()
    );
}

/** The limits are inclusive, and either may be null. */
function isValueOutOfRange(step, value) {
    return value < (step.minValue ?? -Infinity) || value > (step.maxValue ?? Infinity);
}

/** An unchecked box or an emptied field, which supersedes the earlier answers to its step. */
export function isAnswerCleared({ value }) {
    return value === false || value === '';
}

function buildChecklistItem(step, answer) {
    const isAnswered = answer !== null && !isAnswerCleared(answer);
    return {
        step,
        answer,
        isAnswered,
        isFailed: step.type === StepType.PASS_FAIL && answer?.value === InspectionResult.FAIL,
        isOutOfRange:
            step.type === StepType.NUMBER && isAnswered && isValueOutOfRange(step, answer.value),
    };
}

/** @returns {ChecklistItem[]} One item for each step, in the checklist's order. */
export function buildChecklistItems(checklist, entries) {
    const answers = getAnswersNewestFirst(entries);
    return checklist.map((step) =>
        buildChecklistItem(step, answers.find((answer) => isAnswerToStep(answer, step)) ?? null)
    );
}

export function getChecklistProgress(checklist, entries) {
    const items = buildChecklistItems(checklist, entries);
    return {
        stepCount: items.length,
        answeredCount: items.filter((item) => item.isAnswered).length,
    };
}

/** Returns the first required step that has no answer, or undefined. */
export function findOpenRequiredStep(checklist, entries) {
    const items = buildChecklistItems(checklist, entries);
    return items.find((item) => item.step.isRequired && !item.isAnswered)?.step;
}

/** Returns the answers whose step the CMMS removed or changed, newest first. */
export function findOrphanedAnswers(checklist, entries) {
    return getAnswersNewestFirst(entries).filter(
        (answer) => !checklist.some((step) => isAnswerToStep(answer, step))
    );
}

/** The longest label wins, so that a `text` about "Belt 12" does not match the step "Belt 1". */
export function findStepNamedInText(checklist, text) {
    const namedSteps = checklist.filter((step) => text.includes(step.label));
    return maxBy(namedSteps, (step) => step.label.length);
}
