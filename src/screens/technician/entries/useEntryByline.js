import { upperFirst } from 'es-toolkit';

import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectToday } from '../../../store/selectors/session';
import { formatTimestamp } from '../../../utils/dateFormat';

/** "You · 1:31 PM" */
export function useEntryByline({ authorId, createdAt }) {
    const today = useSelector(selectToday);
    const authorName = useSelector(selectColleagueName, authorId) ?? 'You';
    return `${upperFirst(authorName)} · ${formatTimestamp(createdAt, today)}`;
}
