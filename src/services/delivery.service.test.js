import { SubmissionKind } from '@shiftwrench/functions/shared/constants';
import { buildTimeEntry } from '../../tests/support/builders';
import { createTaskDevice, TASK_ID } from '../../tests/support/createTaskDevice';
import { connectIdleBackend } from '../../tests/support/syncControls';
import { selectAcceptedUploads } from '../store/selectors/summary';

async function createDeviceAfterHandover(taskEntries) {
    const device = await createTaskDevice({}, { taskEntries });
    const entryIds = taskEntries.map((entry) => entry.id);
    device.backend.callFunction.mockResolvedValue({
        receipt: {
            submissionId: 'handover',
            kind: SubmissionKind.HANDOVER,
            receiptNumber: 'R-17',
            entryIds,
        },
    });
    await device.taskService.releaseTask(TASK_ID);
    await connectIdleBackend(device);
    return device;
}

test("stores a handover's receipt", async () => {
    const device = await createDeviceAfterHandover([buildTimeEntry({ taskId: TASK_ID })]);

    expect(selectAcceptedUploads(device.getState())).toMatchObject([
        {
            request: { taskId: TASK_ID, kind: SubmissionKind.HANDOVER },
            receipt: { receiptNumber: 'R-17' },
        },
    ]);
});

test('stores no receipt for a handover without entries', async () => {
    const device = await createDeviceAfterHandover([]);

    expect(selectAcceptedUploads(device.getState())).toEqual([]);
});
