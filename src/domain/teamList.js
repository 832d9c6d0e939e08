// Flattens the team into the items of one virtualized list.
import { buildSearchText, matchesSearchTerms, parseSearchQuery } from '../utils/textSearch';
import { isTaskOverdue } from './taskListMembership';
import { isTaskHeld, isTaskInProgress } from './workload';

export const TeamFilter = Object.freeze({
    IN_PROGRESS: 'inProgress',
    ON_HOLD: 'onHold',
    OVERDUE: 'overdue',
});

export const TeamItemType = Object.freeze({ MEMBER: 'member', TASK: 'task', TOGGLE: 'toggle' });

const COLLAPSED_TASK_COUNT = 3;

const PREDICATE_BY_FILTER = {
    [TeamFilter.IN_PROGRESS]: isTaskInProgress,
    [TeamFilter.ON_HOLD]: isTaskHeld,
    [TeamFilter.OVERDUE]: isTaskOverdue,
};

function buildMemberItems(member, tasks, isExpanded) {
    // A toggle that hides a single task would save no space.
    const isCollapsible = tasks.length > COLLAPSED_TASK_COUNT + 1;
    const visibleTasks =
        isCollapsible && !isExpanded ? tasks.slice(0, COLLAPSED_TASK_COUNT) : tasks;
    const hiddenCount = tasks.length - visibleTasks.length;
    const items = [
        { type: TeamItemType.MEMBER, id: member.id, member },
        ...visibleTasks.map((task) => ({ type: TeamItemType.TASK, id: task.id, task })),
        ...(isCollapsible ? [{ type: TeamItemType.TOGGLE, id: member.id, hiddenCount }] : []),
    ];
    return items.map((item, index) => ({ ...item, isLast: index === items.length - 1 }));
}

/**
 * `query` matches members' names. `filter` is a TeamFilter or null, and omits the members that have
 * no matching task. An item's `isLast` marks the end of its member's group.
 */
export function buildTeamItems({ members, today, query, filter, expandedMemberIds }) {
    const terms = parseSearchQuery(query);
    return members
        .filter((member) => matchesSearchTerms(buildSearchText([member.name]), terms))
        .flatMap((member) => {
            const tasks = filter
                ? member.tasks.filter((task) => PREDICATE_BY_FILTER[filter](task, today))
                : member.tasks;
            return filter && tasks.length === 0
                ? []
                : buildMemberItems(member, tasks, expandedMemberIds.includes(member.id));
        });
}
