import { randomUUID } from 'node:crypto';
import { Priority, ReportStatus } from '@shiftwrench/functions/shared/constants';
import { selectRefusedItems } from '../../../src/store/selectors/sync';
import { TEST_DATE } from '../../support/builders';
import { createTestDevice } from '../../support/createTestDevice';
import { buildJpegBytes } from '../../support/sampleImages';
import { createTestSite } from '../../support/testSite';

test('a claim that follows an overtaken handover is dropped like any lost claim', async () => {
    const site = await createTestSite();
    const taskId = site.tasks[0].id;
    const device = await createTestDevice({ user: site.users.sam });
    device.goOffline();
    await device.taskService.releaseTask(taskId);
    await device.taskService.claimTask(taskId);
    await site.cmms.reassignTask(taskId, site.users.alex.id);

    await device.goOnline();

    expect(selectRefusedItems(device.getState())).toEqual([]);
});

describe('a report with a photo that a manager writes and converts offline', () => {
    async function convertReportOffline() {
        const site = await createTestSite({ tasks: [] });
        const device = await createTestDevice({ user: site.users.manager });
        const reportId = randomUUID();
        const fields = { assetId: site.assets[0].id, description: 'Leak', priority: Priority.HIGH };
        device.goOffline();
        await device.mediaService.addPhoto({
            reportId,
            uri: device.files.createCacheFile(buildJpegBytes()),
        });
        await device.problemReportService.createReport({ ...fields, reportId, sourceTaskId: null });
        await device.assignmentService.createTask({
            ...fields,
            dueDate: TEST_DATE,
            assigneeId: null,
            problemReportId: reportId,
        });
        await device.goOnline();
        return { site, device, reportId };
    }

    test('becomes a CMMS task with that photo', async () => {
        const { site } = await convertReportOffline();

        const [task] = await site.cmms.getRecords('tasks');

        expect(task.attachmentKeys).toHaveLength(1);
    });

    test('shows as converted before the next poll', async () => {
        const { device, reportId } = await convertReportOffline();

        expect(device.getState().problemReports.get(reportId).status).toBe(ReportStatus.CONVERTED);
    });
});
