// Records as a device stores them. A test overrides only the fields that it depends on.
import {
    EntryType,
    Priority,
    Role,
    TimeSource,
    WorkOrderStatus,
} from '@shiftwrench/functions/shared/constants';
import { buildNewTaskFields } from '@shiftwrench/functions/shared/taskDocument';

export const TEST_TIME = new Date(2027, 0, 8, 13, 0).getTime();
export const TEST_DATE = '2027-01-08';

let recordCount = 0;

/** Adds the fields that every snapshot has, and a unique id that starts with `idPrefix`. */
export function buildSnapshot(idPrefix, fields) {
    recordCount += 1;
    const id = `${idPrefix}-${recordCount}`;
    return { id, siteId: 'riverside', isDeleted: false, updatedAtMicros: 1, ...fields };
}

function buildUser(id, displayName, role) {
    const fields = { id, username: id, displayName, role, siteName: 'Riverside plant' };
    return buildSnapshot('user', { ...fields, isActive: true });
}

export const SAM = buildUser('sam', 'Sam Rivera', Role.TECHNICIAN);
export const ALEX = buildUser('alex', 'Alex Novak', Role.TECHNICIAN);
export const MANAGER = buildUser('morgan', 'Morgan Hale', Role.MANAGER);

export function buildAsset(fields) {
    const defaults = { code: 'P-101', name: 'Cooling water pump P-101', location: 'Pump house' };
    return buildSnapshot('asset', { ...defaults, ...fields });
}

export const DEFAULT_ASSET = buildAsset();

export function buildWorkOrder(fields) {
    return buildSnapshot('work-order', {
        number: 'WO-1042',
        title: 'Pump overhaul',
        assetId: DEFAULT_ASSET.id,
        status: WorkOrderStatus.OPEN,
        ...fields,
    });
}

export const DEFAULT_WORK_ORDER = buildWorkOrder();

export function buildPart(fields) {
    return buildSnapshot('part', {
        partNumber: '6205-2RS',
        barcode: '4006381333931',
        description: 'Ball bearing, sealed',
        unit: 'ea',
        qtyOnHand: 10,
        binLocation: 'A-14',
        ...fields,
    });
}

/** By default the task is assigned to SAM and due today. `assigneeId: null` queues it. */
export function buildTask(fields) {
    const taskFields = buildNewTaskFields({
        workOrderId: DEFAULT_WORK_ORDER.id,
        assetId: DEFAULT_ASSET.id,
        description: 'Replace drive-end bearing',
        priority: Priority.NORMAL,
        dueDate: TEST_DATE,
        assigneeId: SAM.id,
        createdBy: MANAGER.id,
        ...fields,
    });
    return buildSnapshot('task', taskFields);
}

/** An unsubmitted entry by SAM that the server has. `fields` needs type, taskId and their fields. */
export function buildEntry(fields) {
    return buildSnapshot('entry', {
        authorId: SAM.id,
        createdAt: TEST_TIME,
        submissionId: null,
        isSubmitted: false,
        sequenceNumberByDeviceId: {},
        ...fields,
    });
}

export function buildTimeEntry(fields) {
    return buildEntry({
        type: EntryType.TIME_ENTRY,
        start: null,
        end: null,
        minutes: 30,
        source: TimeSource.MANUAL,
        workDate: TEST_DATE,
        ...fields,
    });
}
