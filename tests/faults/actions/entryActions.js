// An action writes to the ledger only after its service call resolves, which is when a screen would
// report success.
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { selectUnsubmittedEntries } from '../../../src/store/selectors/entries';
import { toDateString } from '../../../src/utils/calendarDate';
import { buildJpegBytes, SAMPLE_PNG_BASE64 } from '../../support/sampleImages';

/** Each function turns a unique number into one edit. */
const EDIT_BUILDERS_BY_ENTRY_TYPE = {
    [EntryType.TIME_ENTRY]: [
        (minutes) => ({ minutes }),
        (day) => ({ workDate: toDateString(new Date(2026, 0, day).getTime()) }),
    ],
    [EntryType.PART_USAGE]: [(quantity) => ({ quantity })],
    [EntryType.PHOTO]: [(value) => ({ caption: `Caption ${value}` })],
    [EntryType.COMMENT]: [(value) => ({ text: `Comment ${value}` })],
    [EntryType.CHECKLIST_ANSWER]: [(value) => ({ value })],
    [EntryType.METER_READING]: [(value) => ({ value })],
    [EntryType.SIGNATURE]: [],
};

/** The ledger checks `fields`. `instantFields` change their format on the way to the CMMS. */
async function addEntry(step, { id: taskId }, type, fields, instantFields) {
    step.logAction(taskId, fields);
    const id = await step.device.entryService.addEntry({
        type,
        taskId,
        fields: { ...fields, ...instantFields },
    });
    step.recordEntry(id, { ...fields, type, taskId });
}

export async function addManualTime(step) {
    const taskId = step.pickTask().id;
    const input = { taskId, minutes: step.generateValue(), workDate: step.state.today };
    step.logAction(input);
    const id = await step.device.entryService.addManualTime(input);
    step.recordEntry(id, { ...input, type: EntryType.TIME_ENTRY });
}

export function addPart(step) {
    const { id: partId, partNumber, unit } = step.pickCandidate(step.site.parts);
    const fields = { partId, partNumber, unit, quantity: step.generateValue(), scanned: false };
    return addEntry(step, step.pickTask(), EntryType.PART_USAGE, fields);
}

export function addComment(step) {
    const fields = { text: `Comment ${step.generateValue()}` };
    return addEntry(step, step.pickTask(), EntryType.COMMENT, fields);
}

export function answerChecklistStep(step) {
    const task = step.pickTask();
    const { id, label, type, unit } = step.pickCandidate(task.checklist);
    const value = step.generateValue();
    const fields = { stepId: id, stepLabel: label, stepType: type, unit, value };
    const answeredAt = step.device.clock.getTime();
    return addEntry(step, task, EntryType.CHECKLIST_ANSWER, fields, { answeredAt });
}

export function addMeterReading(step) {
    const task = step.pickTask();
    const value = -step.generateValue() / 4;
    const fields = { assetId: task.assetId, name: 'Temperature', value, unit: '°C' };
    const readAt = step.device.clock.getTime();
    return addEntry(step, task, EntryType.METER_READING, fields, { readAt });
}

/** `parent` is `{ taskId }` or `{ reportId }`. */
export async function capturePhoto(step, type, parent) {
    const { files, mediaService } = step.device;
    const caption = `Caption ${step.generateValue()}`;
    const bytes = buildJpegBytes(caption);
    const id = await mediaService.addPhoto({
        ...parent,
        caption,
        uri: files.createCacheFile(bytes),
    });
    step.recordEntry(id, { ...parent, type, caption }, bytes.toString('base64'));
}

export function addPhoto(step) {
    const taskId = step.pickTask().id;
    step.logAction(taskId);
    return capturePhoto(step, EntryType.PHOTO, { taskId });
}

export async function addSignature(step) {
    const input = { taskId: step.pickTask().id, signerName: `Signer ${step.generateValue()}` };
    step.logAction(input);
    const id = await step.device.mediaService.addSignature({
        ...input,
        pngBase64: SAMPLE_PNG_BASE64,
    });
    step.recordEntry(id, { ...input, type: EntryType.SIGNATURE }, SAMPLE_PNG_BASE64);
}

export async function editEntry(step) {
    const entry = step.pickCandidate(selectUnsubmittedEntries(step.state));
    const buildEdit = step.pickCandidate(EDIT_BUILDERS_BY_ENTRY_TYPE[entry.type]);
    const fields = buildEdit(step.generateValue());
    step.requireCondition(Object.keys(fields).every((field) => fields[field] !== entry[field]));
    step.logAction(entry.id, fields);
    await step.device.entryService.updateEntry({ entryId: entry.id, fields });
    step.ledger.addEntryChange(step.device.name, entry, fields);
}

export async function deleteEntry(step) {
    const entry = step.pickCandidate(selectUnsubmittedEntries(step.state));
    step.logAction(entry.id);
    await step.device.mediaService.deleteMediaEntry({ entryId: entry.id });
    step.ledger.addEntryChange(step.device.name, entry, { isDeleted: true });
}
