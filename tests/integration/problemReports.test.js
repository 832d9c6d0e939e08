// A report made offline with a photo, followed to the managers, the CMMS and back to its author.
import { randomUUID } from 'node:crypto';
import { FunctionName, ReportStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { CmmsRoute, FaultType } from '../../dev/cmms/faults';
import { selectEntries } from '../../src/store/selectors/entries';
import { selectListedReports, selectReport } from '../../src/store/selectors/reports';
import { selectRefusedItems } from '../../src/store/selectors/sync';
import { createTestDevice } from '../support/createTestDevice';
import { buildReportInput, buildTaskInput } from '../support/planning';
import { buildJpegBytes } from '../support/sampleImages';
import { createTestSite } from '../support/testSite';

const PHOTO_BYTES = buildJpegBytes('leak');

let site;
let samDevice;
let managerDevice;
let reportId;

async function reportOffline(device) {
    const id = randomUUID();
    device.goOffline();
    const uri = device.files.createCacheFile(PHOTO_BYTES);
    await device.mediaService.addPhoto({ reportId: id, uri });
    await device.problemReportService.createReport(
        buildReportInput({ reportId: id, assetId: site.assets[0].id })
    );
    return id;
}

function convertOffline(device, problemReportId = reportId) {
    device.goOffline();
    return device.assignmentService.createTask(
        buildTaskInput({ problemReportId, assetId: site.assets[0].id })
    );
}

beforeEach(async () => {
    site = await createTestSite({ tasks: [], users: { robin: { role: 'manager' } } });
    [samDevice, managerDevice] = await Promise.all(
        [site.users.sam, site.users.manager].map((user) => createTestDevice({ user }))
    );
    reportId = await reportOffline(samDevice);
    await samDevice.goOnline();
    await managerDevice.syncService.runSync();
});

test("the report and its photo reach the manager's device", async () => {
    await managerDevice.problemReportService.refreshReport(reportId);

    const state = managerDevice.getState();
    const [photo] = selectEntries(state, reportId);
    const uri = await managerDevice.mediaService.resolveImageUri(photo);
    expect(selectListedReports(state)).toMatchObject([{ id: reportId, status: ReportStatus.OPEN }]);
    expect(Buffer.from(await managerDevice.files.readBytes(uri))).toEqual(PHOTO_BYTES);
});

test('a conversion gives the CMMS a task with the photo, and the author sees the outcome', async () => {
    const taskId = await convertOffline(managerDevice);

    await managerDevice.goOnline();
    await samDevice.syncService.runSync();

    expect(await site.cmms.getRecords('tasks')).toMatchObject([
        { id: taskId, attachmentKeys: [expect.stringMatching(/\.jpg$/)] },
    ]);
    expect(selectListedReports(samDevice.getState())).toMatchObject([
        { status: ReportStatus.CONVERTED, convertedTaskId: taskId },
    ]);
});

test("a manager's own report, converted before it was sent, keeps its photo", async () => {
    await convertOffline(managerDevice, await reportOffline(managerDevice));

    await managerDevice.goOnline();

    expect(await site.cmms.getRecords('tasks')).toMatchObject([
        { attachmentKeys: [expect.stringMatching(/\.jpg$/)] },
    ]);
});

test('a report stays converted between the push of its task and the next pull', async () => {
    await convertOffline(managerDevice);

    managerDevice.serverService.setConnected(true);
    await managerDevice.syncService.pushChanges();

    expect(selectReport(managerDevice.getState(), reportId).status).toBe(ReportStatus.CONVERTED);
});

test('the author and the manager see the reason of a dismissal, also after a restart', async () => {
    const outcome = { status: ReportStatus.DISMISSED, dismissalReason: 'Already fixed' };
    managerDevice.goOffline();
    await managerDevice.problemReportService.dismissReport({ reportId, ...outcome });

    await managerDevice.goOnline();
    await samDevice.syncService.runSync();

    for (const device of [samDevice, managerDevice]) {
        device.goOffline();
        await device.restartApp();
        expect(selectListedReports(device.getState())).toMatchObject([outcome]);
    }
});

test('two managers converting one report make one task, and the other is told why', async () => {
    const devices = [managerDevice, await createTestDevice({ user: site.users.robin })];
    await Promise.all(devices.map((device) => convertOffline(device)));

    await Promise.all(devices.map((device) => device.goOnline()));
    await Promise.all(devices.map((device) => device.syncService.runSync()));

    const cmmsTasks = await site.cmms.getRecords('tasks');
    const states = devices.map((device) => device.getState());
    expect(cmmsTasks).toHaveLength(1);
    expect(states.flatMap((state) => selectRefusedItems(state))).toMatchObject([
        { lastError: { code: ErrorCode.REPORT_ALREADY_RESOLVED } },
    ]);
    for (const state of states) {
        expect(selectReport(state, reportId).convertedTaskId).toBe(cmmsTasks[0].id);
    }
});

describe('an interrupted conversion that its device never retries', () => {
    let robinDevice;
    let taskId;

    async function resumeConversion(device) {
        await device.serverService.callFunction(FunctionName.RESUME_CONVERSION, { reportId });
        await device.syncService.runSync();
    }

    beforeEach(async () => {
        await site.cmms.injectFault({ route: CmmsRoute.TASKS, type: FaultType.ERROR_STATUS });
        taskId = await convertOffline(managerDevice);
        managerDevice.serverService.setConnected(true);
        await managerDevice.syncService.pushChanges();
        managerDevice.goOffline();
        robinDevice = await createTestDevice({ user: site.users.robin });
    });

    test('shows its author no task', async () => {
        await samDevice.syncService.runSync();

        expect(selectReport(samDevice.getState(), reportId)).toMatchObject({
            status: ReportStatus.CONVERTED,
            convertedTaskId: null,
        });
    });

    test('is finished by another manager', async () => {
        await resumeConversion(robinDevice);

        expect(await site.cmms.getRecords('tasks')).toMatchObject([{ id: taskId }]);
        expect(selectReport(robinDevice.getState(), reportId).convertedTaskId).toBe(taskId);
    });

    test('reopens its report when the CMMS refuses the task', async () => {
        await site.cmms.injectFault({ route: CmmsRoute.TASKS, type: FaultType.REFUSAL });

        await resumeConversion(robinDevice);

        expect(selectReport(robinDevice.getState(), reportId).status).toBe(ReportStatus.OPEN);
    });

    test('cannot be resumed by a technician', async () => {
        await expect(resumeConversion(samDevice)).rejects.toMatchObject({
            code: ErrorCode.MANAGER_ROLE_REQUIRED,
        });
    });
});
