import { buildTestRow, TODAY, TOMORROW, USER_ID, YESTERDAY } from '../../tests/support/taskRows';
import { isHomeTask, isQueueTask, isTaskOverdue, isUpcomingTask } from './taskListMembership';

function getListNames(task) {
    return [
        isHomeTask(task, USER_ID, TODAY) && 'home',
        isUpcomingTask(task, USER_ID, TODAY) && 'upcoming',
        isQueueTask(task) && 'queue',
    ].filter(Boolean);
}

test.each([
    [{ dueDate: YESTERDAY }, ['home']],
    [{ dueDate: TODAY }, ['home']],
    [{ dueDate: TOMORROW }, ['upcoming']],
    [{ dueDate: TOMORROW, status: 'in_progress' }, ['home', 'upcoming']],
    [{ dueDate: TOMORROW, status: 'on_hold' }, ['home', 'upcoming']],
    [{ dueDate: TOMORROW, pinned: true }, ['home', 'upcoming']],
    [{ dueDate: TOMORROW, claimedDate: TODAY }, ['home', 'upcoming']],
    [{ dueDate: TOMORROW, claimedDate: YESTERDAY }, ['upcoming']],
    [{ assigneeId: null }, ['queue']],
    [{ assigneeId: null, isWorkOrderClosed: true }, []],
    [{ assigneeId: 'alex' }, []],
    [{ status: 'completed', pinned: true }, []],
    [{ status: 'uploaded', dueDate: TOMORROW }, []],
    [{ isDeleted: true }, []],
])('a task with %j is in the lists %j', (fields, expected) => {
    expect(getListNames(buildTestRow('task', fields).task)).toEqual(expected);
});

test('a completed task is not overdue', () => {
    const { task } = buildTestRow('task', { dueDate: YESTERDAY, status: 'completed' });
    expect(isTaskOverdue(task, TODAY)).toBe(false);
});
