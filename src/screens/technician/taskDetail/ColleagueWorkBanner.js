import { TaskStatus } from '@shiftwrench/functions/shared/constants';
import { compact, uniq } from 'es-toolkit';

import { InlineBanner } from '../../../components/common';
import { useSelector, useShallowSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectEntries } from '../../../store/selectors/entries';
import { selectCanWorkOnTask } from '../../../store/selectors/tasks';

function selectColleagueNames(state, taskId) {
    const names = selectEntries(state, taskId).map(({ authorId }) =>
        selectColleagueName(state, authorId)
    );
    return uniq(compact(names));
}

/** Names the other authors of the task's entries, so that the user does not repeat their work. */
const ColleagueWorkBanner = ({ task }) => {
    const colleagueNames = useShallowSelector(selectColleagueNames, task.id);
    const canWork = useSelector(selectCanWorkOnTask, task.id);
    if (colleagueNames.length === 0 || !canWork || task.status === TaskStatus.COMPLETED) {
        return null;
    }
    return (
        <InlineBanner
            icon="account-wrench-outline"
            title={`Worked on by ${colleagueNames.join(', ')}`}
            message="Check what they recorded first."
        />
    );
};

export default ColleagueWorkBanner;
