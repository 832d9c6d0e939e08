// The choices of the filter and sort sheet, in the user's wording.
import { TaskStatus } from '@shiftwrench/functions/shared/constants';

import { STATUS_DISPLAY } from '../../../config/labels';
import { TaskListName } from '../../../domain/taskList';
import { DuePreset } from '../../../domain/taskListFilter';
import { TaskSort } from '../../../domain/taskListSort';

export const STATUS_OPTIONS = [TaskStatus.ASSIGNED, TaskStatus.IN_PROGRESS, TaskStatus.ON_HOLD].map(
    (value) => ({ value, label: STATUS_DISPLAY[value].label })
);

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
