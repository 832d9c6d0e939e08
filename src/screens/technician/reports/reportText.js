import { selectColleagueName } from '../../../store/selectors/displayNames';
import { formatTimestamp } from '../../../utils/dateFormat';

/** "by Alex Novak · 9:41 AM" */
export function selectByline(state, userId, time) {
    const name = selectColleagueName(state, userId) ?? 'you';
    return `by ${name} · ${formatTimestamp(time, state.today)}`;
}
