import { selectColleagueName } from '../../store/selectors/displayNames';
import { selectIsOnline } from '../../store/selectors/session';
import { formatMinutes } from '../../utils/durationFormat';
import { formatNumber } from '../../utils/numberFormat';

/** "3 open · 4h 30m planned" */
export function describeWorkload({ openCount, plannedMinutes }) {
    if (openCount === 0) {
        return 'No open tasks';
    }
    const openText = `${formatNumber(openCount)} open`;
    return plannedMinutes > 0 ? `${openText} · ${formatMinutes(plannedMinutes)} planned` : openText;
}

export function formatMemberName(member, userId) {
    return member.id === userId ? `${member.name} (you)` : member.name;
}

/** The toast that confirms where a task went. */
export function describeAssignment(state, assigneeId) {
    const message =
        assigneeId === null
            ? 'Task is in the queue'
            : `Task assigned to ${selectColleagueName(state, assigneeId) ?? 'you'}`;
    return selectIsOnline(state) ? message : `${message}. It sends when you are back online.`;
}
