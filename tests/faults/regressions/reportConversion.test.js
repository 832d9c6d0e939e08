import { randomUUID } from 'node:crypto';
import {
    Collection,
    FunctionName,
    Priority,
    ReportStatus,
} from '@shiftwrench/functions/shared/constants';
import { CmmsRoute, FaultType } from '../../../dev/cmms/faults';
import { TEST_DATE } from '../../support/builders';
import { createTestDevice } from '../../support/createTestDevice';
import { createTestSite } from '../../support/testSite';

test('a report stays converted when the CMMS accepts one of two identical calls and refuses the other', async () => {
    const site = await createTestSite({ tasks: [] });
    const device = await createTestDevice({ user: site.users.manager });
    const reportId = randomUUID();
    const fields = { assetId: site.assets[0].id, description: 'Leak', priority: Priority.HIGH };
    await device.problemReportService.createReport({ ...fields, reportId, sourceTaskId: null });
    await device.syncService.pushChanges();
    await site.cmms.injectFault({ route: CmmsRoute.TASKS, type: FaultType.DELAY, delayMs: 3000 });
    await site.cmms.injectFault({ route: CmmsRoute.TASKS, type: FaultType.REFUSAL });
    const request = {
        ...fields,
        taskId: randomUUID(),
        workOrderId: site.workOrders[0].id,
        isNewWorkOrder: false,
        dueDate: TEST_DATE,
        assigneeId: null,
        problemReportId: reportId,
    };
    const convertReport = () =>
        device.serverService.callFunction(FunctionName.CREATE_WORK_ORDER_TASK, request);

    await Promise.allSettled([convertReport(), convertReport()]);

    const report = await device.serverService.readDocument(Collection.PROBLEM_REPORTS, reportId);
    expect(report).toMatchObject({
        status: ReportStatus.CONVERTED,
        convertedTaskId: request.taskId,
    });
});
