// A report made offline with a photo, followed to the managers, the CMMS and back to its author.
import { randomUUID } from 'node:crypto';
import { FunctionName, ReportStatus, Role } from '@shiftwrench/functions/shared/constants';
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

/** Sam's report is on the server and on the manager's device. */
async function setUpReport({ isFileTransferFailing = false } = {}) {
    site = await createTestSite({ tasks: [], users: { robin: { role: Role.MANAGER } } });
    [samDevice, managerDevice] = await Promise.all(
        [site.users.sam, site.users.manager].map((user) => createTestDevice({ user }))
    );
    if (isFileTransferFailing) {
        await site.cmms.injectFault({
            route: CmmsRoute.ATTACHMENTS,
            type: FaultType.ERROR_STATUS,
            count: null,
        });
    }
    reportId = await reportOffline(samDevice);
    await samDevice.goOnline();
    await managerDevice.syncService.runSync();
}

/** Resolves to the bytes of each file that the CMMS's only task refers to. */
async function readTaskFiles() {
    const [{ attachmentKeys }] = await site.cmms.getRecords('tasks');
    const attachments = await site.cmms.getAttachments();
    return attachments
        .filter(({ fileName }) => attachmentKeys.includes(`${site.siteId}/${fileName}`))
        .map(({ base64 }) => Buffer.from(base64, 'base64'));
}

describe('a report', () => {
    beforeEach(() => setUpReport());

    test("is listed on the manager's device", () => {
        expect(selectListedReports(managerDevice.getState())).toMatchObject([
            { id: reportId, status: ReportStatus.OPEN },
        ]);
    });

    test("has its photo downloaded by the manager's device", async () => {
        await managerDevice.problemReportService.refreshReport(reportId);

        const [photo] = selectEntries(managerDevice.getState(), reportId);
        const uri = await managerDevice.mediaService.resolveImageUri(photo);
        expect(Buffer.from(await managerDevice.files.readBytes(uri))).toEqual(PHOTO_BYTES);
    });

    test('that a manager writes and converts offline keeps its photo', async () => {
        await convertOffline(managerDevice, await reportOffline(managerDevice));

        await managerDevice.goOnline();

        expect(await readTaskFiles()).toEqual([PHOTO_BYTES]);
    });

    test('stays converted between the push of its task and the next pull', async () => {
        await convertOffline(managerDevice);

        managerDevice.serverService.setConnected(true);
        await managerDevice.syncService.pushChanges();

        expect(selectReport(managerDevice.getState(), reportId).status).toBe(
            ReportStatus.CONVERTED
        );
    });

    test('shows the reason of its dismissal on both devices after an offline restart', async () => {
        const dismissalReason = 'Already fixed';
        managerDevice.goOffline();
        await managerDevice.problemReportService.dismissReport({ reportId, dismissalReason });

        await managerDevice.goOnline();
        await samDevice.syncService.runSync();

        for (const device of [samDevice, managerDevice]) {
            device.goOffline();
            await device.restartApp();
            expect(selectListedReports(device.getState())).toMatchObject([
                { status: ReportStatus.DISMISSED, dismissalReason },
            ]);
        }
    });
});

describe('a conversion', () => {
    let taskId;
    let authorReports;

    beforeAll(async () => {
        await setUpReport();
        taskId = await convertOffline(managerDevice);
        await managerDevice.goOnline();
        await samDevice.syncService.runSync();
        authorReports = selectListedReports(samDevice.getState());
    });

    test('gives the CMMS a task with the photo', async () => {
        expect(await readTaskFiles()).toEqual([PHOTO_BYTES]);
    });

    test("shows the report's author its task", () => {
        expect(authorReports).toMatchObject([
            { status: ReportStatus.CONVERTED, convertedTaskId: taskId },
        ]);
    });
});

test('a photo whose file is sent after the conversion is attached to the task', async () => {
    await setUpReport({ isFileTransferFailing: true });
    await convertOffline(managerDevice);
    await managerDevice.goOnline();
    await site.cmms.clearFaults();

    await samDevice.syncService.syncNow();

    expect(await readTaskFiles()).toEqual([PHOTO_BYTES]);
});

// A CMMS that follows API 1.0.0 can reject the key of a file that it does not have yet.
describe('a conversion that the CMMS rejects before the file has arrived', () => {
    async function rejectConversionAndSendFile(faultType) {
        await setUpReport({ isFileTransferFailing: true });
        await site.cmms.injectFault({ route: CmmsRoute.TASKS, type: faultType, count: null });
        await convertOffline(managerDevice);
        await managerDevice.goOnline();
        await site.cmms.clearFaults();
        await samDevice.syncService.syncNow();
    }

    test('with a refusal creates the task with the photo on a retry', async () => {
        await rejectConversionAndSendFile(FaultType.REFUSAL);
        const [item] = selectRefusedItems(managerDevice.getState());

        await managerDevice.conflictService.retryItem(item.id);
        await managerDevice.syncService.runSync();

        expect(await readTaskFiles()).toEqual([PHOTO_BYTES]);
    });

    test('with an error status creates the task with the photo on its next attempt', async () => {
        await rejectConversionAndSendFile(FaultType.ERROR_STATUS);

        await managerDevice.syncService.syncNow();

        expect(await readTaskFiles()).toEqual([PHOTO_BYTES]);
    });
});

describe('concurrent conversions by two managers', () => {
    let cmmsTasks;
    let states;

    beforeAll(async () => {
        await setUpReport();
        const devices = [managerDevice, await createTestDevice({ user: site.users.robin })];
        await Promise.all(devices.map((device) => convertOffline(device)));
        await Promise.all(devices.map((device) => device.goOnline()));
        await Promise.all(devices.map((device) => device.syncService.runSync()));
        cmmsTasks = await site.cmms.getRecords('tasks');
        states = devices.map((device) => device.getState());
    });

    test('create one task', () => {
        expect(cmmsTasks).toHaveLength(1);
    });

    test('show one manager the reason of the refusal', () => {
        expect(states.flatMap((state) => selectRefusedItems(state))).toMatchObject([
            { lastError: { code: ErrorCode.REPORT_ALREADY_RESOLVED } },
        ]);
    });

    test('show both managers the created task', () => {
        const taskIds = states.map((state) => selectReport(state, reportId).convertedTaskId);

        expect(taskIds).toEqual([cmmsTasks[0].id, cmmsTasks[0].id]);
    });
});

describe('a report that is unsent when its author moves to another site', () => {
    let newSite;

    beforeEach(async () => {
        [site, newSite] = await Promise.all([createTestSite({ tasks: [] }), createTestSite()]);
        samDevice = await createTestDevice({ user: site.users.sam });
        reportId = await reportOffline(samDevice);
        await site.cmms.moveUser(site.users.sam.id, newSite.siteId);
        await samDevice.goOnline();
        await samDevice.signIn(site.users.sam);
    });

    test('is denied by the rules and needs attention', () => {
        expect(selectRefusedItems(samDevice.getState())).toMatchObject([
            { entityId: reportId, lastError: { code: ErrorCode.REPORT_ON_OTHER_SITE } },
        ]);
    });

    test('becomes a task with its photo after its author has moved back', async () => {
        await newSite.cmms.moveUser(site.users.sam.id, site.siteId);
        await samDevice.signIn(site.users.sam);
        managerDevice = await createTestDevice({ user: site.users.manager });

        await convertOffline(managerDevice);
        await managerDevice.goOnline();

        expect(await readTaskFiles()).toEqual([PHOTO_BYTES]);
    });
});

describe('an interrupted conversion that its device never retries', () => {
    let robinDevice;
    let taskId;

    async function resumeConversion(device) {
        await device.serverService.callFunction(FunctionName.RESUME_CONVERSION, { reportId });
        await device.syncService.runSync();
    }

    beforeEach(async () => {
        await setUpReport();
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
