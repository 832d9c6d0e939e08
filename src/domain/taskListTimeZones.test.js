/** @jest-environment ./tests/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { buildTestRow, getIds, TODAY, TOMORROW, USER_ID } from '../../tests/support/taskRows';
import { toDateString } from '../utils/calendarDate';
import { buildTaskList, TaskListName } from './taskList';
import { DuePreset, EMPTY_TASK_FILTERS } from './taskListFilter';
import { TaskSort } from './taskListSort';

/** `localTime` has no offset, so it is read in the current time zone. */
function listHomeIds(rows, localTime, options) {
    const today = toDateString(new Date(localTime).getTime());
    const listName = TaskListName.HOME;
    const { sections } = buildTaskList({ listName, rows, userId: USER_ID, today, ...options });
    return sections.flatMap((section) => getIds(section.rows));
}

describe.each(['Asia/Kolkata', 'America/Los_Angeles'])('in %s', (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each(['00:30', '23:30'])("at %s Home has today's task and not tomorrow's", (time) => {
        const rows = [TODAY, TOMORROW].map((dueDate) => buildTestRow(dueDate, { dueDate }));

        expect(listHomeIds(rows, `${TODAY}T${time}`)).toEqual([TODAY]);
    });

    test.each([
        [`${TODAY}T23:30`, []],
        [`${TOMORROW}T00:45`, ['task']],
    ])('at %s the overdue filter keeps %j', (localTime, expectedIds) => {
        const filters = { ...EMPTY_TASK_FILTERS, duePreset: DuePreset.OVERDUE };

        expect(listHomeIds([buildTestRow('task')], localTime, { filters })).toEqual(expectedIds);
    });

    test('work order numbers sort naturally', () => {
        const rows = ['WO-100', 'WO-9', 'WO-10'].map((number) =>
            buildTestRow(number, { workOrder: { number } })
        );

        const ids = listHomeIds(rows, `${TODAY}T00:30`, { sort: TaskSort.WORK_ORDER });

        expect(ids).toEqual(['WO-9', 'WO-10', 'WO-100']);
    });
});
