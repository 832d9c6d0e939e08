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

let site;
let device;
let request;

beforeEach(async () => {
    site = await createTestSite({ tasks: [] });
    device = await createTestDevice({ user: site.users.manager });
    const reportId = randomUUID();
    const fields = { assetId: site.assets[0].id, description: 'Leak', priority: Priority.HIGH };
    await device.problemReportService.createReport({ ...fields, reportId, sourceTaskId: null });
    await device.syncService.pushChanges();
    request = {
        ...fields,
        taskId: randomUUID(),
        workOrderId: site.workOrders[0].id,
        isNewWorkOrder: false,
        dueDate: TEST_DATE,
        assigneeId: null,
        problemReportId: reportId,
    };
});

function injectFault(type, options) {
    return site.cmms.injectFault({ route: CmmsRoute.TASKS, type, ...options });
}

/** Delivers one copy of the request and ignores the reply. */
function deliverConversion() {
    return Promise.allSettled([
        device.serverService.callFunction(FunctionName.CREATE_WORK_ORDER_TASK, request),
    ]);
}

function readReport() {
    return device.serverService.readDocument(Collection.PROBLEM_REPORTS, request.problemReportId);
}

test('a report is converted when the CMMS accepts one copy of the call and refuses another', async () => {
    await injectFault(FaultType.DELAY, { delayMs: 3000 });
    await injectFault(FaultType.REFUSAL);

    await Promise.all([deliverConversion(), deliverConversion()]);

    expect(await readReport()).toMatchObject({
        status: ReportStatus.CONVERTED,
        convertedTaskId: request.taskId,
    });
});

test('a report stays open after a late duplicate of a conversion that the CMMS refused', async () => {
    await injectFault(FaultType.REFUSAL);
    await deliverConversion();
    await injectFault(FaultType.ERROR_STATUS);

    await deliverConversion();

    expect(await readReport()).toMatchObject({ status: ReportStatus.OPEN });
});

test('a report stays open after a late duplicate of a conversion that failed validation', async () => {
    await site.cmms.closeWorkOrder(request.workOrderId);
    await deliverConversion();
    await site.cmms.reopenWorkOrder(request.workOrderId);

    await deliverConversion();

    expect(await readReport()).toMatchObject({ status: ReportStatus.OPEN });
});
