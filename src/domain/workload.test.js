import { buildTask, TEST_DATE } from '../../tests/support/builders';
import { calculateWorkload, listUnfinishedTasks } from './workload';

test('a task without an estimate is open and adds no planned time', () => {
    const tasks = [buildTask({ estimatedMinutes: 45 }), buildTask({ estimatedMinutes: null })];

    expect(calculateWorkload(tasks, TEST_DATE)).toMatchObject({ openCount: 2, plannedMinutes: 45 });
});

test('a completed task is not overdue', () => {
    const tasks = [buildTask({ dueDate: '2027-01-01', status: 'completed' })];

    expect(calculateWorkload(tasks, TEST_DATE).overdueCount).toBe(0);
});

test('lists tasks in progress, then those on hold, then the rest by due date', () => {
    const expectedTasks = [
        buildTask({ status: 'in_progress', dueDate: '2027-03-01' }),
        buildTask({ status: 'on_hold', dueDate: '2027-02-01' }),
        buildTask({ dueDate: '2027-01-01' }),
        buildTask({ dueDate: '2027-01-02' }),
    ];

    expect(listUnfinishedTasks([...expectedTasks].reverse())).toEqual(expectedTasks);
});
