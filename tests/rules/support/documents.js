// Valid documents and writes of OWNER. A test overrides only the fields that it is about.
import {
    Collection,
    EntryType,
    Priority,
    ReportStatus,
    StepType,
    TimeSource,
} from '@shiftwrench/functions/shared/constants';
import {
    buildAssignmentFields,
    buildNewTaskFields,
} from '@shiftwrench/functions/shared/taskDocument';
import { serverTimestamp } from 'firebase/firestore';
import { OWNER, SITE_ID } from './callers';
import { seedDocument } from './rulesEnvironment';

export const PHONE_ID = 'phone-1';
export const TABLET_ID = 'tablet-1';
export const WORK_DATE = '2027-03-10';
export const WORK_TIME = Date.parse('2027-03-10T09:00:00Z');

const PHOTO_FIELDS = { remoteKey: null, caption: 'Worn seal', takenAt: WORK_TIME };

const FIELDS_BY_ENTRY_TYPE = {
    [EntryType.TIME_ENTRY]: {
        start: WORK_TIME,
        end: Date.parse('2027-03-10T09:30:00Z'),
        minutes: 30,
        source: TimeSource.TIMER,
        workDate: WORK_DATE,
    },
    [EntryType.PART_USAGE]: {
        partId: 'part-1',
        partNumber: '6205-2RS',
        unit: 'each',
        quantity: 2,
        scanned: true,
    },
    [EntryType.PHOTO]: PHOTO_FIELDS,
    [EntryType.COMMENT]: { text: 'Replaced the seal' },
    [EntryType.SIGNATURE]: { signerName: 'Dana Ruiz', remoteKey: null, signedAt: WORK_TIME },
    [EntryType.CHECKLIST_ANSWER]: {
        stepId: 'step-1',
        stepLabel: 'Condition of the coupling',
        stepType: StepType.TEXT,
        unit: '',
        value: 'No wear',
        answeredAt: WORK_TIME,
    },
    [EntryType.METER_READING]: {
        assetId: 'asset-1',
        name: 'Run time',
        value: 1250.5,
        unit: 'h',
        readAt: WORK_TIME,
    },
    [EntryType.REPORT_PHOTO]: { ...PHOTO_FIELDS, reportId: 'report-1' },
};

export function buildServerDocument(fields) {
    return { siteId: SITE_ID, updatedAt: serverTimestamp(), isDeleted: false, ...fields };
}

export function buildTask(fields) {
    return buildServerDocument(
        buildNewTaskFields({
            workOrderId: 'work-order-1',
            assetId: 'asset-1',
            description: 'Replace the pump seal',
            priority: Priority.NORMAL,
            dueDate: WORK_DATE,
            createdBy: 'planner-1',
            assigneeId: OWNER.id,
            ...fields,
        })
    );
}

/** Returns a document as the phone creates it, with sequence number 1. */
function buildAuthoredDocument(fields) {
    return buildServerDocument({
        authorId: OWNER.id,
        createdAt: WORK_TIME,
        lastDeviceId: PHONE_ID,
        sequenceNumberByDeviceId: { [PHONE_ID]: 1 },
        ...fields,
    });
}

export function buildEntry({ type = EntryType.COMMENT, ...fields } = {}) {
    return buildAuthoredDocument({
        type,
        taskId: type === EntryType.REPORT_PHOTO ? null : 'task-1',
        submissionId: null,
        isSubmitted: false,
        ...FIELDS_BY_ENTRY_TYPE[type],
        ...fields,
    });
}

export function buildReport(fields) {
    return buildAuthoredDocument({
        assetId: 'asset-1',
        sourceTaskId: null,
        description: 'Oil under the gearbox',
        priority: Priority.NORMAL,
        status: ReportStatus.OPEN,
        resolvedBy: null,
        resolvedAt: null,
        convertedTaskId: null,
        dismissalReason: '',
        ...fields,
    });
}

/** Returns `fields` as the app sends an update: by default the phone's second write. */
export function buildUpdate(fields, { deviceId = PHONE_ID, sequenceNumber = 2 } = {}) {
    return {
        updatedAt: serverTimestamp(),
        lastDeviceId: deviceId,
        [`sequenceNumberByDeviceId.${deviceId}`]: sequenceNumber,
        ...fields,
    };
}

/** Returns the claim of a task whose assignmentVersion is 1. */
export function buildClaim(fields, device) {
    return buildUpdate(
        { ...buildAssignmentFields(OWNER.id, 1), claimedDate: WORK_DATE, ...fields },
        device
    );
}

export function seedTask(fields) {
    return seedDocument(Collection.TASKS, buildTask(fields));
}

export function seedEntry(fields) {
    return seedDocument(Collection.TASK_ENTRIES, buildEntry(fields));
}

export function seedReport(fields) {
    return seedDocument(Collection.PROBLEM_REPORTS, buildReport(fields));
}
