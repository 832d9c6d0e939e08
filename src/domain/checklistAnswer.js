import { StepType } from '@shiftwrench/functions/shared/constants';
import { buildTextSchema, parseInput } from '@shiftwrench/functions/shared/fieldSchemas';
import { MAX_NOTE_LENGTH } from '@shiftwrench/functions/shared/limits';
import { buildChecklistItems } from './checklist';
import { parseReadingValue } from './meter';

const answerTextSchema = buildTextSchema(MAX_NOTE_LENGTH);

/** Returns the value for the typed `text` of a number or text step. '' clears the answer. */
export function parseAnswerText(step, text) {
    return step.type === StepType.NUMBER && text.trim() !== ''
        ? parseReadingValue(text)
        : parseInput(answerTextSchema, text);
}

/** Returns the latest of `entries` that answers `step`, or null. */
export function findLatestAnswer(step, entries) {
    return buildChecklistItems([step], entries)[0].answer;
}

/** Changes with the step's wording, so that typed text never answers a different question. */
export function getAnswerDraftId(taskId, { id, type, label, unit }) {
    return ['answer', taskId, id, type, label, unit].join('-');
}
