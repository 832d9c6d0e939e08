import { createSelector } from 'reselect';
import {
    buildChecklistItems,
    findOrphanedAnswers,
    findStepNamedInText,
    isAnswerCleared,
} from '../../domain/checklist';
import { getAnswerDraftId } from '../../domain/checklistAnswer';
import { buildMeterSeries, getMeterKey } from '../../domain/meter';
import { selectEntries, selectOwnEntries } from './entries';
import { selectCanWorkOnTask, selectTask } from './tasks';

const NO_RECORDS = Object.freeze([]);

function selectChecklist(state, taskId) {
    return selectTask(state, taskId)?.checklist ?? NO_RECORDS;
}

/** `(state, taskId)` */
export const selectChecklistItems = createSelector(
    [selectChecklist, selectEntries],
    buildChecklistItems
);

/** `(state, taskId)`: the answers to steps that the CMMS changed, without the cleared ones. */
export const selectOrphanedAnswers = createSelector(
    [selectChecklist, selectEntries],
    (checklist, entries) =>
        findOrphanedAnswers(checklist, entries).filter((answer) => !isAnswerCleared(answer))
);

/** The typed answers that are not saved yet. Their `values` are `{ taskId, step, text }`. */
export function selectAnswerDrafts(state) {
    return state.drafts.getAll().filter((draft) => draft.values.step !== undefined);
}

/** Whether the draft's step is still on the checklist of a task that the user can work on. */
export function selectCanEditAnswerDraft(state, { id, values: { taskId } }) {
    return (
        selectCanWorkOnTask(state, taskId) &&
        selectChecklist(state, taskId).some((step) => getAnswerDraftId(taskId, step) === id)
    );
}

/** The task's answer drafts that no field displays. A new array on each call. */
export function selectOrphanedDrafts(state, taskId) {
    return selectAnswerDrafts(state).filter(
        (draft) => draft.values.taskId === taskId && !selectCanEditAnswerDraft(state, draft)
    );
}

/** The problem report from the task that names `step`, if any. */
export function selectStepReport(state, taskId, step) {
    const checklist = selectChecklist(state, taskId);
    return state.problemReports
        .getAll()
        .filter((report) => report.sourceTaskId === taskId)
        .find((report) => findStepNamedInText(checklist, report.description)?.label === step.label);
}

/** `(state, assetId, taskId)`: includes the user's own readings, and those on the optional task. */
export const selectMeterSeries = createSelector(
    [
        (_state, assetId) => assetId,
        (state, assetId) => state.meterReadings.getGroup('assetId', assetId),
        (state, _assetId, taskId) => (taskId ? selectEntries(state, taskId) : NO_RECORDS),
        selectOwnEntries,
    ],
    (assetId, readings, taskEntries, ownEntries) =>
        buildMeterSeries({ assetId, readings, entries: [...taskEntries, ...ownEntries] })
);

/** The asset's series with the name and unit of `meter`, if it has one. */
export function selectSeriesOfMeter(state, { assetId, taskId, meter }) {
    const meterKey = getMeterKey(meter);
    return selectMeterSeries(state, assetId, taskId).find((series) => series.key === meterKey);
}
