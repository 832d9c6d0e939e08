import { Collection, FunctionName, TaskStatus } from '@shiftwrench/functions/shared/constants';
import { buildTask, buildTimeEntry } from '../../tests/support/builders';
import { buildOutboxItem } from '../../tests/support/outboxItems';
import { applyOutboxItems, findSendableItems, Operation, takeNextBatch, Transport } from './outbox';

const DEVICE_ID = 'phone';
const TASK_UPDATE = { entity: Collection.TASKS, entityId: 'task', assignmentVersion: 1 };
const TASK_CREATION = { ...TASK_UPDATE, op: Operation.CREATE, transport: Transport.FUNCTION };
const CLAIM = { ...TASK_UPDATE, transport: Transport.CLAIM };
const HANDOVER = {
    ...TASK_UPDATE,
    transport: Transport.FUNCTION,
    call: { functionName: FunctionName.RELEASE_TASK },
};
const ENTRY_UPDATE = { entityId: 'entry' };
const ENTRY_CREATION = { ...ENTRY_UPDATE, op: Operation.CREATE };
const ENTRY_DELETION = { ...ENTRY_UPDATE, op: Operation.DELETE };
const FILE_TRANSFER = { ...ENTRY_CREATION, transport: Transport.MEDIA };
const FILE_REMOVAL = { ...ENTRY_DELETION, transport: Transport.MEDIA };
const REPORT_PHOTO_CREATION = { ...ENTRY_CREATION, taskId: null, reportId: 'report' };
const REPORT_CREATION = {
    entity: Collection.PROBLEM_REPORTS,
    entityId: 'report',
    taskId: null,
    op: Operation.CREATE,
};

describe('applyOutboxItems', () => {
    test('applies the items in order', () => {
        const items = [40, 50].map((minutes) => buildOutboxItem({ payload: { minutes } }));

        expect(applyOutboxItems(buildTimeEntry(), items, DEVICE_ID).minutes).toBe(50);
    });

    test("keeps the snapshot's other fields", () => {
        const task = buildTask({ description: 'Edited in the CMMS' });
        const item = buildOutboxItem({ ...TASK_UPDATE, payload: { pinned: true } });

        expect(applyOutboxItems(task, [item], DEVICE_ID)).toEqual({ ...task, pinned: true });
    });

    test('keeps a refused creation visible', () => {
        const item = buildOutboxItem({
            ...ENTRY_CREATION,
            payload: { minutes: 5 },
            isRefused: true,
        });

        expect(applyOutboxItems(undefined, [item], DEVICE_ID)).toEqual({ id: 'entry', minutes: 5 });
    });

    test.each([
        ['that was refused', buildTimeEntry(), { isRefused: true }],
        [
            'that the snapshot already contains',
            buildTimeEntry({ sequenceNumberByDeviceId: { [DEVICE_ID]: 7 } }),
            { sequenceNumber: 7 },
        ],
        ['of a submitted entry', buildTimeEntry({ isSubmitted: true }), ENTRY_UPDATE],
        ['of an uploaded task', buildTask({ status: TaskStatus.UPLOADED }), TASK_UPDATE],
        ['of a reassigned task', buildTask({ assignmentVersion: 2 }), TASK_UPDATE],
        ['of a missing document', undefined, ENTRY_UPDATE],
    ])('ignores an update %s', (_title, snapshot, itemFields) => {
        const item = buildOutboxItem({ ...itemFields, payload: { isDeleted: true } });

        expect(applyOutboxItems(snapshot, [item], DEVICE_ID)).toBe(snapshot);
    });
});

describe('findSendableItems', () => {
    test.each([
        ['an edit waits for an earlier edit of its document', ENTRY_UPDATE, ENTRY_UPDATE],
        ['a status change waits for the claim', CLAIM, TASK_UPDATE],
        ["an entry waits for its task's creation", TASK_CREATION, ENTRY_CREATION],
        ["a file waits for its entry's creation", ENTRY_CREATION, FILE_TRANSFER],
        ["a file's removal waits for its entry's deletion", ENTRY_DELETION, FILE_REMOVAL],
        [
            "a conversion waits for its report's creation",
            REPORT_CREATION,
            { ...TASK_CREATION, payload: { problemReportId: 'report' } },
        ],
        ["a report waits for its photo's creation", REPORT_PHOTO_CREATION, REPORT_CREATION],
        ["a handover waits for the task's files", FILE_TRANSFER, HANDOVER],
    ])('%s', (_title, firstFields, secondFields) => {
        const items = [firstFields, secondFields].map(buildOutboxItem);

        expect(findSendableItems(items)).toEqual([items[0]]);
    });

    test.each([
        ['an entry does not wait for the claim', CLAIM, ENTRY_CREATION],
        [
            "a report does not wait for its photo's file",
            { ...REPORT_PHOTO_CREATION, transport: Transport.MEDIA },
            REPORT_CREATION,
        ],
        ['a caption does not wait for the file', FILE_TRANSFER, ENTRY_UPDATE],
        ["a handover does not wait for another task's entry", { taskId: 'other-task' }, HANDOVER],
    ])('%s', (_title, firstFields, secondFields) => {
        const items = [firstFields, secondFields].map(buildOutboxItem);

        expect(findSendableItems(items)).toEqual(items);
    });

    test('a handover waits for a remoteKey that was queued after it', () => {
        const items = [HANDOVER, ENTRY_UPDATE].map(buildOutboxItem);

        expect(findSendableItems(items)).toEqual([items[1]]);
    });

    test('a report does not wait for a refused photo', () => {
        const items = [{ ...REPORT_PHOTO_CREATION, isRefused: true }, REPORT_CREATION].map(
            buildOutboxItem
        );

        expect(findSendableItems(items)).toEqual([items[1]]);
    });

    test('a refused item blocks only its own document', () => {
        const items = [{ ...ENTRY_UPDATE, isRefused: true }, ENTRY_UPDATE, TASK_UPDATE].map(
            buildOutboxItem
        );

        expect(findSendableItems(items)).toEqual([items[2]]);
    });
});

describe('takeNextBatch', () => {
    test('takes the oldest 20 writes', () => {
        const items = Array.from({ length: 21 }, () => buildOutboxItem());

        expect(takeNextBatch(items)).toEqual(items.slice(0, 20));
    });

    test('ends before an item that is not a write', () => {
        const items = [{}, {}, CLAIM, {}].map(buildOutboxItem);

        expect(takeNextBatch(items)).toEqual(items.slice(0, 2));
    });

    test('takes a function call alone', () => {
        const items = [HANDOVER, {}].map(buildOutboxItem);

        expect(takeNextBatch(items)).toEqual([items[0]]);
    });
});
