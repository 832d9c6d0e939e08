import { Collection, TaskStatus } from '../shared/constants.js';
import { buildAssignmentFields } from '../shared/taskDocument.js';
import { hasContentChanges, mergeRecord } from './mergeRecord.js';

const PART_RECORD = { id: 'part-1', version: 5, description: 'Bearing', qtyOnHand: 10 };

function importRecord(collection, document, record) {
    return { ...document, ...mergeRecord(collection, document, record) };
}

function importTask(task, fields) {
    const version = (task?.importVersion ?? 0) + 1;
    return importRecord(Collection.TASKS, task, { id: 'task-1', version, ...fields });
}

function assignInApp(task, assigneeId) {
    return { ...task, ...buildAssignmentFields(assigneeId, task.assignmentVersion) };
}

describe('a part', () => {
    const part = importRecord(Collection.PARTS, null, PART_RECORD);

    test('ignores an older version', () => {
        const record = { ...PART_RECORD, version: 4, qtyOnHand: 3 };

        expect(mergeRecord(Collection.PARTS, part, record)).toEqual({});
    });

    test('records a newer version of the same content without a content change', () => {
        const changes = mergeRecord(Collection.PARTS, part, { ...PART_RECORD, version: 7 });

        expect(changes.importVersion).toBe(7);
        expect(hasContentChanges(changes)).toBe(false);
    });

    test("keeps a receipt's newer stock level while taking the other fields", () => {
        const usedPart = { ...part, qtyOnHand: 8, stockVersion: 7 };
        const record = { ...PART_RECORD, version: 6, description: 'Ball bearing' };

        expect(importRecord(Collection.PARTS, usedPart, record)).toMatchObject({
            qtyOnHand: 8,
            description: 'Ball bearing',
        });
    });
});

test('a deleted user is inactive', () => {
    const record = { id: 'sam', version: 1, isActive: true, isDeleted: true };

    expect(mergeRecord(Collection.USERS, null, record).isActive).toBe(false);
});

describe('a task', () => {
    const queuedTask = importTask(null, { assigneeId: null });
    const assignedTask = importTask(null, { assigneeId: 'sam' });
    const startedTask = { ...assignedTask, status: TaskStatus.IN_PROGRESS, pinned: true };

    test('keeps its status and pin when another field changes', () => {
        expect(importTask(startedTask, { assigneeId: 'sam', priority: 'high' })).toMatchObject({
            status: TaskStatus.IN_PROGRESS,
            pinned: true,
            priority: 'high',
        });
    });

    test('keeps a claim that the CMMS does not know of', () => {
        const task = importTask(assignInApp(queuedTask, 'sam'), { assigneeId: null });

        expect(task.assigneeId).toBe('sam');
    });

    test("keeps a manager's assignment that the CMMS does not know of", () => {
        const task = importTask(assignInApp(assignedTask, 'alex'), { assigneeId: 'sam' });

        expect(task.assigneeId).toBe('alex');
    });

    test('keeps a later assignment when the CMMS clears its own', () => {
        const task = importTask(assignInApp(assignedTask, 'alex'), { assigneeId: null });

        expect(task.assigneeId).toBe('alex');
    });

    test('keeps its assignment version when the CMMS names the current assignee', () => {
        const claimedTask = assignInApp(queuedTask, 'sam');

        const task = importTask(claimedTask, { assigneeId: 'sam' });

        expect(task.assignmentVersion).toBe(claimedTask.assignmentVersion);
    });

    test('starts a new assignment when the CMMS changes the assignee', () => {
        expect(importTask(startedTask, { assigneeId: 'alex' })).toMatchObject({
            assigneeId: 'alex',
            status: TaskStatus.ASSIGNED,
            assignmentVersion: 2,
            pinned: false,
        });
    });

    test('returns to the queue when the CMMS clears its current assignment', () => {
        expect(importTask(startedTask, { assigneeId: null }).status).toBe(TaskStatus.QUEUED);
    });

    test.each([
        ['locked', { submissionId: 'submission-1' }],
        ['completed', { status: TaskStatus.COMPLETED }],
        ['uploaded', { status: TaskStatus.UPLOADED }],
    ])('keeps its assignee while it is %s', (_, fields) => {
        const task = importTask({ ...assignedTask, ...fields }, { assigneeId: 'alex' });

        expect(task).toMatchObject({ ...fields, assigneeId: 'sam' });
    });

    test('takes a deferred assignee at the first import after it is reopened', () => {
        const completedTask = { ...assignedTask, status: TaskStatus.COMPLETED };
        const deferredTask = importTask(completedTask, { assigneeId: 'alex' });
        const reopenedTask = { ...deferredTask, status: TaskStatus.IN_PROGRESS };

        expect(importTask(reopenedTask, { assigneeId: 'alex' }).assigneeId).toBe('alex');
    });
});
