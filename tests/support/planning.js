// Builders and actions for the tests of task creation and problem reports.
import { Priority, ReportStatus } from '@shiftwrench/functions/shared/constants';
import { AppError } from '@shiftwrench/functions/shared/errors';
import { buildSnapshot, DEFAULT_ASSET, MANAGER, SAM, TEST_DATE, TEST_TIME } from './builders';

export function buildReportInput(fields) {
    return {
        assetId: DEFAULT_ASSET.id,
        sourceTaskId: null,
        description: 'Oil is leaking at the seal',
        priority: Priority.HIGH,
        ...fields,
    };
}

/** An open report by SAM that the server has. */
export function buildReport(fields) {
    return buildSnapshot('report', {
        ...buildReportInput(),
        authorId: SAM.id,
        createdAt: TEST_TIME,
        status: ReportStatus.OPEN,
        resolvedBy: null,
        resolvedAt: null,
        convertedTaskId: null,
        dismissalReason: '',
        sequenceNumberByDeviceId: {},
        ...fields,
    });
}

/** A report that MANAGER converted, and whose task the CMMS has not confirmed. */
export function buildUnconfirmedConversion(fields) {
    return buildReport({
        status: ReportStatus.CONVERTED,
        resolvedBy: MANAGER.id,
        resolvedAt: TEST_TIME,
        ...fields,
    });
}

/** By default the task opens a work order and goes to the queue. */
export function buildTaskInput(fields) {
    return {
        assetId: DEFAULT_ASSET.id,
        description: 'Tighten the coupling guard',
        priority: Priority.NORMAL,
        dueDate: TEST_DATE,
        assigneeId: null,
        ...fields,
    };
}

/** Connects a device from createTestServices for one push, whose first call is refused. */
export async function refuseNextCall(device, errorCode) {
    device.backend.callFunction.mockRejectedValueOnce(
        new AppError(errorCode, 'Refused by the test')
    );
    device.backend.getDocument.mockImplementation(
        async (_userId, collection, id) => device.store.getSnapshot(collection, id) ?? null
    );
    device.serverService.setConnected(true);
    await device.syncService.pushChanges();
    device.serverService.setConnected(false);
}
