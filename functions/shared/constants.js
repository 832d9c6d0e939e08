// Enumerations that the app, the functions and the stored documents have in common.

export const Collection = Object.freeze({
    TASKS: 'tasks',
    TASK_ENTRIES: 'taskEntries',
    PROBLEM_REPORTS: 'problemReports',
    USERS: 'users',
    NOTIFICATIONS: 'notifications',
    WORK_ORDERS: 'workOrders',
    ASSETS: 'assets',
    PARTS: 'parts',
    ASSET_HISTORY: 'assetHistory',
    METER_READINGS: 'meterReadings',
    SUBMISSIONS: 'submissions',
});

export const FunctionName = Object.freeze({
    EXCHANGE_CREDENTIALS: 'exchangeCredentials',
    UPLOAD_TASKS: 'uploadTasks',
    RESUME_SUBMISSION: 'resumeSubmission',
    CREATE_WORK_ORDER_TASK: 'createWorkOrderTask',
    RESUME_CONVERSION: 'resumeConversion',
    ASSIGN_TASK: 'assignTask',
    RELEASE_TASK: 'releaseTask',
    DISMISS_PROBLEM_REPORT: 'dismissProblemReport',
    TRANSFER_MEDIA: 'transferMedia',
});

export const Role = Object.freeze({ TECHNICIAN: 'technician', MANAGER: 'manager' });

export const TaskStatus = Object.freeze({
    QUEUED: 'queued',
    ASSIGNED: 'assigned',
    IN_PROGRESS: 'in_progress',
    ON_HOLD: 'on_hold',
    COMPLETED: 'completed',
    UPLOADED: 'uploaded',
});

export const Priority = Object.freeze({
    URGENT: 'urgent',
    HIGH: 'high',
    NORMAL: 'normal',
    LOW: 'low',
});

export const WorkOrderStatus = Object.freeze({ OPEN: 'open', CLOSED: 'closed' });

export const HoldReason = Object.freeze({
    WAITING_FOR_PARTS: 'waiting_for_parts',
    MACHINE_IN_USE: 'machine_in_use',
    CALLED_AWAY: 'called_away',
    NEED_HELP: 'need_help',
    END_OF_SHIFT: 'end_of_shift',
});

export const EntryType = Object.freeze({
    TIME_ENTRY: 'timeEntry',
    PART_USAGE: 'partUsage',
    PHOTO: 'photo',
    COMMENT: 'comment',
    SIGNATURE: 'signature',
    CHECKLIST_ANSWER: 'checklistAnswer',
    METER_READING: 'meterReading',
    REPORT_PHOTO: 'reportPhoto',
});

const JPEG_FORMAT = Object.freeze({ extension: 'jpg', contentType: 'image/jpeg' });
const PNG_FORMAT = Object.freeze({ extension: 'png', contentType: 'image/png' });

/** The entry types that have a file, with the format of that file. */
export const MEDIA_FORMAT_BY_ENTRY_TYPE = Object.freeze({
    [EntryType.PHOTO]: JPEG_FORMAT,
    [EntryType.REPORT_PHOTO]: JPEG_FORMAT,
    [EntryType.SIGNATURE]: PNG_FORMAT,
});

export const TimeSource = Object.freeze({ TIMER: 'timer', MANUAL: 'manual' });

export const StepType = Object.freeze({
    CHECK: 'check',
    PASS_FAIL: 'pass_fail',
    NUMBER: 'number',
    TEXT: 'text',
});

export const InspectionResult = Object.freeze({
    PASS: 'pass',
    FAIL: 'fail',
    NOT_APPLICABLE: 'not_applicable',
});

export const ReportStatus = Object.freeze({
    OPEN: 'open',
    CONVERTED: 'converted',
    DISMISSED: 'dismissed',
});

export const SubmissionKind = Object.freeze({
    /** "Upload all": submits the entries and marks the task uploaded. */
    COMPLETION: 'completion',
    /** "Send anyway": submits the entries and leaves the task unchanged. */
    ENTRIES_ONLY: 'entries_only',
    /** "Return to the queue": submits the entries and unassigns the task. */
    HANDOVER: 'handover',
});

export const SubmissionOutcome = Object.freeze({
    ACCEPTED: 'accepted',
    REFUSED: 'refused',
    UNKNOWN: 'unknown',
});
