import { buildTestRow, getIds, TODAY, TOMORROW, YESTERDAY } from '../../tests/support/taskRows';
import {
    countActiveFilters,
    DuePreset,
    EMPTY_TASK_FILTERS,
    filterTaskRows,
    searchTaskRows,
} from './taskListFilter';

function filterIds(rows, filters) {
    return getIds(filterTaskRows(rows, { ...EMPTY_TASK_FILTERS, ...filters }, TODAY));
}

test.each([
    [{}, ['a', 'b', 'c']],
    [{ statuses: ['on_hold'] }, ['a']],
    [{ priorities: ['urgent', 'high'] }, ['a', 'b']],
    [{ assetId: 'pump' }, ['b', 'c']],
    [{ workOrderId: 'overhaul' }, ['c']],
    [{ assetId: 'pump', priorities: ['urgent', 'high'] }, ['b']],
])('the filters %j keep %j', (filters, expected) => {
    const rows = [
        buildTestRow('a', { status: 'on_hold', priority: 'urgent' }),
        buildTestRow('b', { assetId: 'pump', priority: 'high' }),
        buildTestRow('c', { assetId: 'pump', workOrderId: 'overhaul' }),
    ];
    expect(filterIds(rows, filters)).toEqual(expected);
});

test.each([
    [{ duePreset: DuePreset.OVERDUE }, [YESTERDAY]],
    [{ duePreset: DuePreset.TODAY }, [TODAY]],
    [{ duePreset: DuePreset.TOMORROW }, [TOMORROW]],
    [{ duePreset: DuePreset.NEXT_7_DAYS }, [TODAY, TOMORROW, '2027-01-15']],
    [{ duePreset: DuePreset.CUSTOM, dueFrom: TODAY, dueTo: TOMORROW }, [TODAY, TOMORROW]],
    [{ duePreset: DuePreset.CUSTOM, dueFrom: TOMORROW, dueTo: TODAY }, [TODAY, TOMORROW]],
    [{ duePreset: DuePreset.CUSTOM, dueFrom: '2027-01-16' }, ['2027-01-16']],
])('the due filter %j keeps %j', (filters, expected) => {
    const dueDates = [YESTERDAY, TODAY, TOMORROW, '2027-01-15', '2027-01-16'];
    const rows = dueDates.map((dueDate) => buildTestRow(dueDate, { dueDate }));
    expect(filterIds(rows, filters)).toEqual(expected);
});

test.each([
    [{ priorities: ['urgent', 'high'], duePreset: DuePreset.NEXT_7_DAYS }, 2],
    [{ duePreset: DuePreset.CUSTOM }, 0],
])('%j counts as %i filters', (filters, expected) => {
    expect(countActiveFilters({ ...EMPTY_TASK_FILTERS, ...filters })).toBe(expected);
});

test.each(['bearing', 'alignment', 'wo1042', '1042', 'alamo', 'p101', 'pump replace'])(
    'the query "%s" finds the task',
    (query) => {
        const row = buildTestRow('match', {
            description: 'Replace the bearing\nCheck the alignment',
            workOrder: { number: 'WO-1042' },
            asset: { name: 'Álamos pump', code: 'P-101' },
        });
        expect(searchTaskRows([buildTestRow('other'), row], query)).toEqual([row]);
    }
);
