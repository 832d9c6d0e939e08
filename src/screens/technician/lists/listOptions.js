// The choices of the filter and sort sheet, in the user's wording.
import { TaskStatus } from '@shiftwrench/functions/shared/constants';

import { LIST_STATUS_DISPLAY } from '../../../components/task/listStatusDisplay';
import { HANDED_OVER_STATUS } from '../../../domain/listStatus';
import { TaskListName } from '../../../domain/taskList';
import { DuePreset } from '../../../domain/taskListFilter';
import { TaskSort } from '../../../domain/taskListSort';

const OWN_TASK_STATUSES = [TaskStatus.ASSIGNED, TaskStatus.IN_PROGRESS, TaskStatus.ON_HOLD];
const QUEUE_STATUSES = [TaskStatus.QUEUED, HANDED_OVER_STATUS];

const FUTURE_DUE_OPTIONS = [
    { value: DuePreset.TOMORROW, label: 'Tomorrow' },
    { value: DuePreset.NEXT_7_DAYS, label: 'Next 7 days' },
    { value: DuePreset.CUSTOM, label: 'Pick dates', icon: 'calendar-outline' },
];

const DUE_OPTIONS = [
    { value: DuePreset.OVERDUE, label: 'Overdue' },
    { value: DuePreset.TODAY, label: 'Today' },
    ...FUTURE_DUE_OPTIONS,
];

export function getStatusOptions(listName) {
    const statuses = listName === TaskListName.QUEUE ? QUEUE_STATUSES : OWN_TASK_STATUSES;
    return statuses.map((value) => ({ value, label: LIST_STATUS_DISPLAY[value].label }));
}

export function getDueOptions(listName) {
    return listName === TaskListName.UPCOMING ? FUTURE_DUE_OPTIONS : DUE_OPTIONS;
}

export function getSortOptions(listName) {
    return [
        { value: null, label: listName === TaskListName.UPCOMING ? 'Due date' : 'Suggested' },
        { value: TaskSort.LABOR, label: 'Labor' },
        { value: TaskSort.WORK_ORDER, label: 'Work order' },
        { value: TaskSort.ASSET, label: 'Asset' },
    ];
}

export function getOptionLabel(options, value) {
    return options.find((option) => option.value === value).label;
}
