import { Collection, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { ALEX, buildTask, buildTimeEntry, SAM } from '../../tests/support/builders';
import { buildOutboxItem } from '../../tests/support/outboxItems';
import { buildError } from '../../tests/support/syncControls';
import { getDenialCode, isRefusal, isSendingPaused, serializeError } from './failures';
import { Transport } from './outbox';

const SENDER = { userId: SAM.id, deviceId: 'phone' };

function classifyError(error) {
    return { isRefusal: isRefusal(error), isSendingPaused: isSendingPaused(error) };
}

describe('classification', () => {
    test.each([
        ErrorCode.NETWORK_UNREACHABLE,
        ErrorCode.SERVER_UNAVAILABLE,
        ErrorCode.CMMS_UNAVAILABLE,
        ErrorCode.MEDIA_TRANSFER_FAILED,
        ErrorCode.TASK_LOCKED,
        ErrorCode.STORAGE_WRITE_FAILED,
    ])('%s is retried', (code) => {
        expect(classifyError(buildError(code))).toEqual({
            isRefusal: false,
            isSendingPaused: false,
        });
    });

    test.each([
        ErrorCode.SESSION_EXPIRED,
        ErrorCode.ACCOUNT_DISABLED,
        ErrorCode.SIGNED_OUT,
        ErrorCode.CONNECTION_REQUIRED,
    ])('%s pauses sending', (code) => {
        expect(classifyError(buildError(code))).toEqual({
            isRefusal: false,
            isSendingPaused: true,
        });
    });

    test.each([ErrorCode.PERMISSION_DENIED, ErrorCode.CMMS_REFUSED, ErrorCode.MEDIA_FILE_MISSING])(
        '%s is a refusal',
        (code) => {
            expect(classifyError(buildError(code))).toEqual({
                isRefusal: true,
                isSendingPaused: false,
            });
        }
    );

    test('an unexpected error is not a refusal', () => {
        expect(isRefusal(new TypeError('result is undefined'))).toBe(false);
    });
});

test('serializeError keeps the code and details, and drops the message', () => {
    const error = new AppError(ErrorCode.CMMS_REFUSED, 'HTTP 422', {
        details: { reason: 'Closed' },
    });

    expect(serializeError(error)).toEqual({
        code: ErrorCode.CMMS_REFUSED,
        details: { reason: 'Closed' },
    });
});

describe('getDenialCode', () => {
    const taskItemFields = { entity: Collection.TASKS, assignmentVersion: 1 };

    test.each([
        [null, { sequenceNumberByDeviceId: { phone: 7 }, isSubmitted: true }],
        [ErrorCode.PERMISSION_DENIED, { sequenceNumberByDeviceId: { phone: 6, tablet: 9 } }],
        [ErrorCode.TASK_LOCKED, { submissionId: 'submission' }],
        [ErrorCode.ENTRY_ALREADY_SUBMITTED, { submissionId: 'submission', isSubmitted: true }],
    ])('is %s for write 7 to an entry with %j', (expectedCode, entryFields) => {
        const item = buildOutboxItem({ sequenceNumber: 7 });

        expect(getDenialCode(item, buildTimeEntry(entryFields), SENDER)).toBe(expectedCode);
    });

    test.each([
        [ErrorCode.TASK_DELETED, { isDeleted: true }],
        [ErrorCode.WORK_ORDER_CLOSED, { isWorkOrderClosed: true }],
        [ErrorCode.TASK_ALREADY_UPLOADED, { status: TaskStatus.UPLOADED }],
        [ErrorCode.TASK_REASSIGNED, { assigneeId: ALEX.id, assignmentVersion: 2 }],
        [ErrorCode.ASSIGNMENT_CHANGED, { assignmentVersion: 3 }],
        [ErrorCode.TASK_LOCKED, { submissionId: 'submission' }],
        [ErrorCode.INVALID_STATUS_TRANSITION, { status: TaskStatus.COMPLETED }],
    ])('is %s for a hold of a task with %j', (expectedCode, taskFields) => {
        const item = buildOutboxItem({
            ...taskItemFields,
            payload: { status: TaskStatus.ON_HOLD },
        });

        expect(getDenialCode(item, buildTask(taskFields), SENDER)).toBe(expectedCode);
    });

    test.each([
        [null, { assigneeId: SAM.id, assignmentVersion: 2 }],
        [ErrorCode.TASK_ALREADY_TAKEN, { assigneeId: ALEX.id, assignmentVersion: 2 }],
        [ErrorCode.WORK_ORDER_CLOSED, { assigneeId: null, isWorkOrderClosed: true }],
    ])('is %s for a claim of a task with %j', (expectedCode, taskFields) => {
        const item = buildOutboxItem({ ...taskItemFields, transport: Transport.CLAIM });

        expect(getDenialCode(item, buildTask(taskFields), SENDER)).toBe(expectedCode);
    });

    test('treats a missing task as deleted', () => {
        expect(getDenialCode(buildOutboxItem(taskItemFields), null, SENDER)).toBe(
            ErrorCode.TASK_DELETED
        );
    });
});
