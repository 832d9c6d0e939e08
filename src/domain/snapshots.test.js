import {
    Collection,
    ReportStatus,
    TaskStatus,
    WorkOrderStatus,
} from '@shiftwrench/functions/shared/constants';
import { isCatalogSnapshot, isNewerSnapshot, isOwnSnapshot } from './snapshots';

describe('isNewerSnapshot', () => {
    test('accepts the first copy of a document', () => {
        expect(isNewerSnapshot({ updatedAtMicros: 1 }, undefined, 'phone')).toBe(true);
    });

    test.each([
        [4, false],
        [5, false],
        [6, true],
    ])('compares timestamp %i with a stored 5 as %s', (updatedAtMicros, expected) => {
        expect(isNewerSnapshot({ updatedAtMicros }, { updatedAtMicros: 5 }, 'phone')).toBe(
            expected
        );
    });

    test.each([
        ['an acknowledged write', { sequenceNumberByDeviceId: { phone: 3 } }],
        ["an entry's receipt", { isSubmitted: true }],
        ["a task's receipt", { status: TaskStatus.UPLOADED }],
    ])('rejects a read with a later timestamp that lacks %s', (_title, storedFields) => {
        expect(
            isNewerSnapshot(
                { updatedAtMicros: 6 },
                { ...storedFields, updatedAtMicros: 5 },
                'phone'
            )
        ).toBe(false);
    });
});

test.each([
    [Collection.TASKS, { status: TaskStatus.COMPLETED }, true],
    [Collection.TASKS, { status: TaskStatus.UPLOADED }, false],
    [Collection.TASKS, { isWorkOrderClosed: true }, false],
    [Collection.WORK_ORDERS, { status: WorkOrderStatus.OPEN }, true],
    [Collection.WORK_ORDERS, { status: WorkOrderStatus.CLOSED }, false],
    [Collection.PROBLEM_REPORTS, { status: ReportStatus.DISMISSED }, false],
    [Collection.PARTS, { isDeleted: true }, false],
])('isCatalogSnapshot of %s with %j is %s', (collection, snapshot, expected) => {
    expect(isCatalogSnapshot(collection, snapshot)).toBe(expected);
});

test.each([
    [Collection.TASKS, { assigneeId: 'sam' }, true],
    [Collection.TASKS, { assigneeId: 'alex' }, false],
    [Collection.TASKS, { assigneeId: 'sam', status: TaskStatus.UPLOADED }, false],
    [Collection.TASK_ENTRIES, { authorId: 'sam' }, true],
    [Collection.TASK_ENTRIES, { authorId: 'alex' }, false],
])('isOwnSnapshot of %s with %j is %s for sam', (collection, snapshot, expected) => {
    expect(isOwnSnapshot(collection, snapshot, 'sam')).toBe(expected);
});
