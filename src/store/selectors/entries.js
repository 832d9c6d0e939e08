import { createSelector } from 'reselect';
import { EntryType } from '@shiftwrench/functions/shared/constants';
import { filterEntriesByType, sumLoggedMinutes } from '../../domain/entries';
import { selectIsReleasePending, selectIsTaskLocked } from './tasks';

export function selectUnsortedEntries(state, parentId) {
    return state.taskEntries.getGroup('parentId', parentId);
}

/** `(state, parentId)`: everyone's entries on a task or a problem report, oldest first. */
export const selectEntries = createSelector([selectUnsortedEntries], (entries) =>
    [...entries].sort((first, second) => first.createdAt - second.createdAt)
);

/** `(state, parentId, type)` */
export const selectEntriesOfType = createSelector(
    [selectEntries, (_state, _parentId, type) => type],
    filterEntriesByType
);

export function selectTimeEntries(state, taskId) {
    return selectEntriesOfType(state, taskId, EntryType.TIME_ENTRY);
}

export function selectLoggedMinutes(state, taskId) {
    return sumLoggedMinutes(state.taskEntries.getGroup('timeEntryTaskId', taskId));
}

/** The user's entries on all tasks, including those submitted and not yet purged. */
export function selectOwnEntries(state) {
    return state.taskEntries.getGroup('authorId', state.profile.id);
}

export function selectOwnEntriesOfType(state, type) {
    return state.taskEntries.getGroup('ownType', type);
}

/** The user's work on all tasks that has not reached the CMMS. */
export const selectUnsubmittedEntries = createSelector([selectOwnEntries], (entries) =>
    entries.filter((entry) => entry.taskId !== null && !entry.isSubmitted)
);

/** `(state, taskId)`: the entries that a submission of the task would carry. */
export const selectUnsubmittedTaskEntries = createSelector(
    [selectEntries, (state) => state.profile.id],
    (entries, userId) => entries.filter((entry) => entry.authorId === userId && !entry.isSubmitted)
);

export function selectCanEditEntry(state, entry) {
    return (
        entry.authorId === state.profile.id &&
        entry.submissionId === null &&
        !selectIsTaskLocked(state, entry.taskId) &&
        !selectIsReleasePending(state, entry.taskId)
    );
}
