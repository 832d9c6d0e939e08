import { buildTestRow, getIds, TODAY, YESTERDAY } from '../../tests/support/taskRows';
import { mergePinnedOrder, sortRowsByUrgency, sortTaskRows, TaskSort } from './taskListSort';

test('the default order is in progress, overdue, priority, work order number', () => {
    const rows = [
        buildTestRow('WO-10', { workOrder: { number: 'WO-10' } }),
        buildTestRow('WO-9', { workOrder: { number: 'WO-9' } }),
        buildTestRow('urgent', { priority: 'urgent' }),
        buildTestRow('overdue', { priority: 'low', dueDate: YESTERDAY }),
        buildTestRow('started', { priority: 'low', status: 'in_progress' }),
    ];
    expect(getIds(sortRowsByUrgency(rows, TODAY))).toEqual([
        'started',
        'overdue',
        'urgent',
        'WO-9',
        'WO-10',
    ]);
});

test('work order numbers sort by value', () => {
    const rows = ['WO-100', 'WO-9', 'WO-10'].map((number) =>
        buildTestRow(number, { workOrder: { number } })
    );
    expect(getIds(sortTaskRows(rows, TaskSort.WORK_ORDER))).toEqual(['WO-9', 'WO-10', 'WO-100']);
});

test('asset names sort naturally', () => {
    const rows = ['Pump 10', 'pump 9', 'Élevator'].map((name) =>
        buildTestRow(name, { asset: { name } })
    );
    expect(getIds(sortTaskRows(rows, TaskSort.ASSET))).toEqual(['Élevator', 'pump 9', 'Pump 10']);
});

test.each([TaskSort.WORK_ORDER, TaskSort.ASSET])('a row without its %s sorts last', (sort) => {
    const rows = [
        buildTestRow('missing'),
        buildTestRow('present', { workOrder: { number: 'WO-1' }, asset: { name: 'Насос' } }),
    ];
    expect(getIds(sortTaskRows(rows, sort))).toEqual(['present', 'missing']);
});

test('labor sorts by logged time, or by the estimate when none is logged', () => {
    const rows = [
        buildTestRow('none'),
        buildTestRow('logged', { loggedMinutes: 10, estimatedMinutes: 600 }),
        buildTestRow('estimated', { estimatedMinutes: 30 }),
    ];
    expect(getIds(sortTaskRows(rows, TaskSort.LABOR))).toEqual(['estimated', 'logged', 'none']);
});

test.each(Object.values(TaskSort))('ties in the %s sort do not depend on input order', (sort) => {
    expect(getIds(sortTaskRows([buildTestRow('b'), buildTestRow('a')], sort))).toEqual(['a', 'b']);
});

test('a hidden pinned task keeps its index when the others are reordered', () => {
    expect(mergePinnedOrder(['a', 'hidden', 'b'], ['b', 'a'])).toEqual(['b', 'hidden', 'a']);
});

test('a task that was unpinned during a drag stays unpinned', () => {
    expect(mergePinnedOrder(['a', 'b'], ['unpinned', 'b', 'a'])).toEqual(['b', 'a']);
});
