import { ReportStatus, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { MAX_DESCRIPTION_LENGTH } from '@shiftwrench/functions/shared/limits';
import {
    ALEX,
    buildAsset,
    buildTask,
    buildWorkOrder,
    DEFAULT_ASSET,
    DEFAULT_WORK_ORDER,
    MANAGER,
    SAM,
} from '../../tests/support/builders';
import { getTask, getTimeEntries, runTimer } from '../../tests/support/createTaskDevice';
import { createTestServices } from '../../tests/support/createTestServices';
import { getOutboxItems } from '../../tests/support/outboxItems';
import { buildReport, buildTaskInput, refuseNextCall } from '../../tests/support/planning';
import { selectReport } from '../store/selectors/reports';

const DISABLED_USER = { ...ALEX, id: 'pat', isActive: false };
const DELETED_ASSET = buildAsset({ isDeleted: true });
const CLOSED_WORK_ORDER = buildWorkOrder({ status: 'closed' });
const DELETED_WORK_ORDER = buildWorkOrder({ isDeleted: true });
const REPORT = buildReport();

function createDevice(options) {
    return createTestServices({
        user: MANAGER,
        users: [SAM, ALEX, MANAGER, DISABLED_USER],
        assets: [DEFAULT_ASSET, DELETED_ASSET],
        workOrders: [DEFAULT_WORK_ORDER, CLOSED_WORK_ORDER, DELETED_WORK_ORDER],
        problemReports: [REPORT],
        ...options,
    });
}

function createTask(device, fields) {
    return device.assignmentService.createTask(buildTaskInput(fields));
}

describe('createTask', () => {
    test('keeps a task saved offline across a restart', async () => {
        const device = await createDevice();
        const taskId = await createTask(device, { assigneeId: SAM.id });

        await device.restartApp();

        expect(getTask(device, taskId)).toMatchObject({
            description: 'Tighten the coupling guard',
            assigneeId: SAM.id,
            status: TaskStatus.ASSIGNED,
            isNewWorkOrder: true,
        });
    });

    test('creates one task for two calls with one taskId', async () => {
        const device = await createDevice();
        const fields = { taskId: 'task-guard' };

        await Promise.all([createTask(device, fields), createTask(device, fields)]);

        expect(getOutboxItems(device)).toHaveLength(1);
    });

    test('trims blank lines, so that the title is never empty', async () => {
        const device = await createDevice();

        const taskId = await createTask(device, { description: '\n  Fix the guard \n' });

        expect(getTask(device, taskId).description).toBe('Fix the guard');
    });

    test.each([
        ['a missing asset', 'assetId', null, ErrorCode.ASSET_REQUIRED],
        ['a deleted asset', 'assetId', DELETED_ASSET.id, ErrorCode.ASSET_NOT_FOUND],
        ['a blank description', 'description', ' \n', ErrorCode.DESCRIPTION_EMPTY],
        [
            'an overlong description',
            'description',
            'x'.repeat(MAX_DESCRIPTION_LENGTH + 1),
            ErrorCode.TEXT_TOO_LONG,
        ],
        ['an impossible date', 'dueDate', '2027-02-30', ErrorCode.INVALID_INPUT],
        ['a closed work order', 'workOrderId', CLOSED_WORK_ORDER.id, ErrorCode.WORK_ORDER_CLOSED],
        [
            'a deleted work order',
            'workOrderId',
            DELETED_WORK_ORDER.id,
            ErrorCode.WORK_ORDER_NOT_FOUND,
        ],
        [
            'an existing work order offline',
            'workOrderId',
            DEFAULT_WORK_ORDER.id,
            ErrorCode.CONNECTION_REQUIRED,
        ],
        ['a disabled assignee', 'assigneeId', DISABLED_USER.id, ErrorCode.ASSIGNEE_UNAVAILABLE],
        ["another site's assignee", 'assigneeId', 'lee', ErrorCode.ASSIGNEE_UNAVAILABLE],
    ])('refuses %s and names the field', async (_title, field, value, code) => {
        const device = await createDevice();

        await expect(createTask(device, { [field]: value })).rejects.toMatchObject({
            code,
            details: { field },
        });
    });

    test('accepts any assignee while the users are not on the device', async () => {
        const device = await createDevice();
        await device.catalogService.clearCatalog();

        const taskId = await createTask(device, { assigneeId: SAM.id });

        expect(getTask(device, taskId).assigneeId).toBe(SAM.id);
    });

    test('keeps the draft of a task that is refused', async () => {
        const device = await createDevice();
        await device.draftService.saveDraft('draft', { description: 'Fix the guard' });

        await expect(createTask(device, { draftId: 'draft', assetId: null })).rejects.toThrow();

        expect(device.getState().drafts.getAll()).toHaveLength(1);
    });

    test.each([
        ['open a work order', { workOrderId: null }],
        ['assign to a colleague', { assigneeId: ALEX.id }],
        ['convert a report', { problemReportId: REPORT.id }],
    ])('does not let a technician %s', async (_title, fields) => {
        const device = await createDevice({ user: SAM, tasks: [buildTask()] });

        await expect(
            createTask(device, { workOrderId: DEFAULT_WORK_ORDER.id, ...fields })
        ).rejects.toMatchObject({ code: ErrorCode.MANAGER_ROLE_REQUIRED });
    });

    test('does not let a technician add to a work order in which they hold no task', async () => {
        const device = await createDevice({
            user: SAM,
            tasks: [buildTask({ assigneeId: ALEX.id })],
        });

        await expect(
            createTask(device, { workOrderId: DEFAULT_WORK_ORDER.id })
        ).rejects.toMatchObject({ code: ErrorCode.PERMISSION_DENIED });
    });

    test('shows a report as converted while its task is waiting to send', async () => {
        const device = await createDevice();

        const taskId = await createTask(device, { problemReportId: REPORT.id });

        expect(selectReport(device.getState(), REPORT.id)).toMatchObject({
            status: ReportStatus.CONVERTED,
            convertedTaskId: taskId,
            resolvedBy: MANAGER.id,
        });
    });

    test('refuses a second conversion while the first is waiting to send', async () => {
        const device = await createDevice();
        await createTask(device, { problemReportId: REPORT.id });

        await expect(createTask(device, { problemReportId: REPORT.id })).rejects.toMatchObject({
            code: ErrorCode.REPORT_ALREADY_RESOLVED,
        });
    });

    test('shows a report as open again when its task is refused', async () => {
        const device = await createDevice();
        await createTask(device, { problemReportId: REPORT.id });

        await refuseNextCall(device, ErrorCode.CMMS_REFUSED);

        expect(selectReport(device.getState(), REPORT.id).status).toBe(ReportStatus.OPEN);
    });
});

describe('correctTask', () => {
    let device;

    async function correctRefusedTask(taskId, fields, code = ErrorCode.CMMS_REFUSED) {
        await refuseNextCall(device, code);
        await device.assignmentService.correctTask(taskId, buildTaskInput(fields));
    }

    beforeEach(async () => {
        device = await createDevice();
    });

    test('queues the corrected request under the same task id', async () => {
        const taskId = await createTask(device, { assigneeId: SAM.id });

        await correctRefusedTask(taskId, { assigneeId: ALEX.id });

        expect(getOutboxItems(device)).toMatchObject([
            { isRefused: false, call: { request: { taskId, assigneeId: ALEX.id } } },
        ]);
    });

    test('rejects a task that the server may already have', async () => {
        const taskId = await createTask(device);

        await expect(
            device.assignmentService.correctTask(taskId, buildTaskInput())
        ).rejects.toMatchObject({ code: ErrorCode.INVALID_INPUT });
    });

    test('supersedes an assignment that was queued behind the creation', async () => {
        const taskId = await createTask(device);
        await device.assignmentService.assignTask(taskId, SAM.id);

        await correctRefusedTask(taskId, { assigneeId: ALEX.id });

        expect(getTask(device, taskId).assigneeId).toBe(ALEX.id);
    });

    test('keeps the status of a task that the manager claimed and started', async () => {
        const taskId = await createTask(device);
        await runTimer(device, 10, taskId);

        await correctRefusedTask(taskId, { assigneeId: MANAGER.id });

        expect(getTask(device, taskId)).toMatchObject({
            status: TaskStatus.IN_PROGRESS,
            assignmentVersion: 1,
        });
    });

    test("logs the manager's running timer when the task goes to someone else", async () => {
        const taskId = await createTask(device, { assigneeId: MANAGER.id });
        await runTimer(device, 10, taskId);

        await correctRefusedTask(taskId, { assigneeId: SAM.id });

        expect(getTimeEntries(device, taskId)).toMatchObject([{ minutes: 10 }]);
    });

    test.each([
        ['keeps', ErrorCode.ASSIGNEE_UNAVAILABLE, REPORT.id],
        ['drops', ErrorCode.REPORT_ALREADY_RESOLVED, null],
    ])('%s the link to the report after %s', async (_title, code, expectedReportId) => {
        const taskId = await createTask(device, { problemReportId: REPORT.id });

        await correctRefusedTask(taskId, {}, code);

        expect(getTask(device, taskId).problemReportId).toBe(expectedReportId);
    });
});

describe('assignTask', () => {
    const TASK_ID = 'task-bearing';

    function createDeviceWithTask(taskFields, user = MANAGER) {
        return createDevice({ user, tasks: [buildTask({ id: TASK_ID, ...taskFields })] });
    }

    test('chains the expected versions of two offline assignments', async () => {
        const device = await createDeviceWithTask();

        await device.assignmentService.assignTask(TASK_ID, ALEX.id);
        await device.assignmentService.assignTask(TASK_ID, null);

        expect(getOutboxItems(device).map((item) => item.call.request)).toEqual([
            { taskId: TASK_ID, assigneeId: ALEX.id, assignmentVersion: 1 },
            { taskId: TASK_ID, assigneeId: null, assignmentVersion: 2 },
        ]);
    });

    test('queues nothing for the current assignee', async () => {
        const device = await createDeviceWithTask();

        await device.assignmentService.assignTask(TASK_ID, SAM.id);

        expect(getOutboxItems(device)).toEqual([]);
    });

    test("logs the manager's running timer before reassigning their task", async () => {
        const device = await createDeviceWithTask({ assigneeId: MANAGER.id });
        await runTimer(device, 25, TASK_ID);

        await device.assignmentService.assignTask(TASK_ID, SAM.id);

        expect(getTimeEntries(device, TASK_ID)).toMatchObject([{ minutes: 25 }]);
    });

    test.each([
        [{ status: TaskStatus.COMPLETED }, ErrorCode.TASK_ALREADY_COMPLETED],
        [{ isWorkOrderClosed: true }, ErrorCode.WORK_ORDER_CLOSED],
        [{ isDeleted: true }, ErrorCode.TASK_DELETED],
    ])('refuses a task with %j', async (taskFields, code) => {
        const device = await createDeviceWithTask(taskFields);

        await expect(device.assignmentService.assignTask(TASK_ID, ALEX.id)).rejects.toMatchObject({
            code,
        });
    });

    test('refuses a disabled assignee', async () => {
        const device = await createDeviceWithTask();

        await expect(
            device.assignmentService.assignTask(TASK_ID, DISABLED_USER.id)
        ).rejects.toMatchObject({ code: ErrorCode.ASSIGNEE_UNAVAILABLE });
    });

    test('refuses a technician', async () => {
        const device = await createDeviceWithTask({}, SAM);

        await expect(device.assignmentService.assignTask(TASK_ID, ALEX.id)).rejects.toMatchObject({
            code: ErrorCode.MANAGER_ROLE_REQUIRED,
        });
    });
});
