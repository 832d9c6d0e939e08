import { partition, uniq } from 'es-toolkit';
import { createSelector, weakMapMemoize } from 'reselect';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { isTaskUnfinished } from '../../domain/taskListMembership';
import { calculateWorkload, isTaskInProgress, listUnfinishedTasks } from '../../domain/workload';
import { sortNaturally } from '../../utils/naturalSort';
import { selectIsDownloadComplete } from './catalog';
import { selectToday } from './session';

/**
 * @typedef {object} TeamMember
 * @property {string} id The user's id.
 * @property {string} name
 * @property {boolean} isAssignable False for a user who is disabled, deleted or not on the device.
 * @property {object[]} tasks The user's unfinished tasks.
 * @property {import('../../domain/workload').Workload} workload
 */

function isUserAssignable(user) {
    return user !== undefined && user.isActive && !user.isDeleted;
}

/** A member keeps its identity until the user or one of their tasks changes. */
const buildTeamMember = weakMapMemoize((tasks, user, id, today) => ({
    id,
    name: user?.displayName ?? 'Unknown person',
    isAssignable: isUserAssignable(user),
    tasks: listUnfinishedTasks(tasks),
    workload: calculateWorkload(tasks, today),
}));

/** A user who is not on the device counts as assignable until all users have loaded. */
export function selectIsUserAssignable(state, userId) {
    const user = state.users.get(userId);
    return user ? isUserAssignable(user) : !selectIsDownloadComplete(state, Collection.USERS);
}

/** By name, a TeamMember for everyone who can take a task or still has one. */
export const selectTeamMembers = createSelector(
    [(state) => state.users, (state) => state.tasks, selectToday],
    (users, tasks, today) => {
        const userIds = uniq([
            ...users.getAll().map((user) => user.id),
            ...tasks.getAll().map((task) => task.assigneeId),
        ]);
        const members = userIds
            .filter((id) => id !== null)
            .map((id) =>
                buildTeamMember(tasks.getGroup('assigneeId', id), users.get(id), id, today)
            )
            .filter((member) => member.isAssignable || member.tasks.length > 0);
        return sortNaturally(members, (member) => member.name);
    }
);

/** The Workload of all assigned tasks, with `queuedCount` tasks and `workingCount` people. */
export const selectTeamMetrics = createSelector(
    [(state) => state.tasks, selectToday],
    (tasks, today) => {
        const [queuedTasks, assignedTasks] = partition(
            tasks.getAll().filter(isTaskUnfinished),
            (task) => task.assigneeId === null
        );
        const workingIds = assignedTasks.filter(isTaskInProgress).map((task) => task.assigneeId);
        return {
            ...calculateWorkload(assignedTasks, today),
            queuedCount: queuedTasks.length,
            workingCount: uniq(workingIds).length,
        };
    }
);
