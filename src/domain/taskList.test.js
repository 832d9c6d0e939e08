import { buildTestRow, getIds, TODAY, TOMORROW, USER_ID } from '../../tests/support/taskRows';
import { buildTaskList, SectionKey, TaskListName } from './taskList';
import { EMPTY_TASK_FILTERS } from './taskListFilter';
import { TaskSort } from './taskListSort';

const UPCOMING_ROWS = [
    buildTestRow('later', { dueDate: '2027-02-01', estimatedMinutes: 90 }),
    buildTestRow('normal', { dueDate: TOMORROW, estimatedMinutes: 60 }),
    buildTestRow('urgent', { dueDate: TOMORROW, priority: 'urgent' }),
];

function buildList(listName, rows, options) {
    return buildTaskList({ listName, rows, userId: USER_ID, today: TODAY, ...options });
}

function getSectionIds({ sections }) {
    return sections.map(({ key, rows }) => [key, getIds(rows)]);
}

test.each([null, TaskSort.LABOR])(
    "with the sort %s, Home starts with the pins in the user's order",
    (sort) => {
        const rows = [
            buildTestRow('unpinned', { priority: 'urgent', loggedMinutes: 90 }),
            buildTestRow('second', {
                pinned: true,
                pinOrder: 2,
                priority: 'high',
                loggedMinutes: 60,
            }),
            buildTestRow('first', { pinned: true, pinOrder: 1 }),
        ];
        expect(getSectionIds(buildList(TaskListName.HOME, rows, { sort }))).toEqual([
            [SectionKey.PINNED, ['first', 'second']],
            [SectionKey.MAIN, ['unpinned']],
        ]);
    }
);

test('Upcoming is grouped by day', () => {
    expect(getSectionIds(buildList(TaskListName.UPCOMING, UPCOMING_ROWS))).toEqual([
        [TOMORROW, ['urgent', 'normal']],
        ['2027-02-01', ['later']],
    ]);
});

test('Upcoming has one section once a sort is picked', () => {
    const list = buildList(TaskListName.UPCOMING, UPCOMING_ROWS, { sort: TaskSort.LABOR });
    expect(getSectionIds(list)).toEqual([[SectionKey.MAIN, ['later', 'normal', 'urgent']]]);
});

test('counts the tasks of the list before and after filtering', () => {
    const rows = [
        buildTestRow('assigned'),
        buildTestRow('normal', { assigneeId: null }),
        buildTestRow('high', { assigneeId: null, priority: 'high' }),
    ];
    const filters = { ...EMPTY_TASK_FILTERS, priorities: ['high'] };
    expect(buildList(TaskListName.QUEUE, rows, { filters })).toMatchObject({
        matchCount: 1,
        totalCount: 2,
    });
});

test('a search without matches has no sections', () => {
    expect(
        buildList(TaskListName.HOME, [buildTestRow('task')], { query: 'boiler' }).sections
    ).toEqual([]);
});
