// A device with a record of every kind, so that each screen renders all of its controls.
import { EntryType, SubmissionKind, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { prepareUpload, storeReceipt } from '../../src/store/changes/uploadChanges';
import {
    ALEX,
    buildEntry,
    buildPart,
    buildSnapshot,
    buildTask,
    buildTimeEntry,
    DEFAULT_ASSET,
    MANAGER,
    TEST_TIME,
} from './builders';
import { buildAnswer, CHECKLIST, NUMBER_STEP } from './checklistSteps';
import { TASK_ID } from './createTaskDevice';
import { createTestServices } from './createTestServices';
import { addPhoto, addSignature } from './mediaEntries';
import { refuseLastItem } from './outboxItems';
import { buildAssetDownload, buildHistoryItem, buildPartEntry } from './catalogBuilders';
import { buildReport, buildTaskInput } from './planning';

export const PART = buildPart();
export const REPORT = buildReport({ sourceTaskId: TASK_ID });
export const REASSIGNED_TASK = buildTask({
    description: 'Align the coupling',
    assigneeId: ALEX.id,
});

const UPLOADED_TASK_ID = 'task-uploaded';
const COMPLETED = { status: TaskStatus.COMPLETED, completedAt: TEST_TIME };

const OWN_TASKS = [
    { id: TASK_ID, checklist: CHECKLIST, pinned: true, pinOrder: 1 },
    { description: 'Tension the belt', pinned: true, pinOrder: 2 },
    { description: 'Change intake filters', dueDate: '2027-01-12' },
    { description: 'Grease the fan', ...COMPLETED },
    { id: UPLOADED_TASK_ID, description: 'Clear the drain', ...COMPLETED },
].map((fields) => buildTask({ assigneeId: MANAGER.id, ...fields }));

const OWN_ENTRIES = [
    buildTimeEntry({ taskId: TASK_ID }),
    buildTimeEntry({ taskId: REASSIGNED_TASK.id }),
    buildPartEntry(PART, { taskId: TASK_ID }),
    buildPartEntry(PART, { taskId: REASSIGNED_TASK.id }),
    buildEntry({ type: EntryType.COMMENT, taskId: TASK_ID, text: 'Outer race is pitted.' }),
    buildAnswer(NUMBER_STEP, { value: NUMBER_STEP.maxValue + 1 }),
].map((entry) => ({ ...entry, authorId: MANAGER.id }));

const METER_READING = buildSnapshot('reading', {
    assetId: DEFAULT_ASSET.id,
    name: 'Run time',
    unit: 'h',
    value: 18240,
    readAt: TEST_TIME,
    isCounter: true,
});

function storeAcceptedUpload(transaction) {
    const kind = SubmissionKind.COMPLETION;
    const upload = prepareUpload(transaction, { taskId: UPLOADED_TASK_ID, kind });
    const receipt = { kind, entryIds: [], receiptNumber: 'R-1', acceptedAt: TEST_TIME };
    storeReceipt(transaction, upload, receipt);
}

/** Returns a manager's offline TestDevice, with a running timer on the task with TASK_ID. */
export async function createMidShiftDevice() {
    const device = await createTestServices({
        user: MANAGER,
        tasks: [
            ...OWN_TASKS,
            REASSIGNED_TASK,
            buildTask({ description: 'Repack the gland', assigneeId: null }),
        ],
        taskEntries: OWN_ENTRIES,
        parts: [PART],
        problemReports: [REPORT],
        meterReadings: [METER_READING],
        assetHistory: [buildHistoryItem({ parts: [PART.partNumber] })],
        assetDownloads: [buildAssetDownload({ olderHistoryCursor: ['2025-03-02', 'history-1'] })],
    });
    device.permissions.statusByName.notifications = 'requestable';
    await device.store.runTransaction(storeAcceptedUpload);
    device.store.setState({
        uploadRun: { taskIds: [UPLOADED_TASK_ID], resultsByTaskId: {}, isRunning: false },
    });
    await device.timerService.startTimer(TASK_ID);
    await addPhoto(device);
    await addSignature(device);
    await device.assignmentService.createTask(buildTaskInput());
    await refuseLastItem(device, ErrorCode.CMMS_REFUSED);
    await device.catalogSearchService.requestUpdate();
    return device;
}
