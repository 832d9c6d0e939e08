import { memo } from 'react';

import TaskCard from '../../../components/task/TaskCard';
import { useSelector } from '../../../hooks/useSelector';
import { useTimerControls } from '../../../hooks/useTimerControls';
import { selectIsManager, selectToday } from '../../../store/selectors/session';
import { selectTaskSyncState } from '../../../store/selectors/sync';
import { selectTaskTimer } from '../../../store/selectors/taskDetail';
import { selectChecklistProgress } from '../../../store/selectors/taskLists';

function selectUserName(state, userId) {
    return userId === state.profile.id ? 'you' : state.users.get(userId)?.displayName;
}

/** Connects a TaskCard to the state of its own task. `actions` comes from useCardActions. */
const TaskListCard = ({ row, actions, ...cardProps }) => {
    const { id, task } = row;
    const today = useSelector(selectToday);
    const isManager = useSelector(selectIsManager);
    const syncState = useSelector(selectTaskSyncState, id);
    const checklistProgress = useSelector(selectChecklistProgress, task);
    const timer = useSelector(selectTaskTimer, id);
    const releasedByName = useSelector(selectUserName, task.releasedBy);
    const { toggleTimer } = useTimerControls(id);

    return (
        <TaskCard
            row={row}
            today={today}
            timer={timer}
            syncState={syncState}
            checklistProgress={checklistProgress}
            releasedByName={releasedByName}
            onOpen={() => actions.openTask(id)}
            onTogglePin={() => actions.setPinned(id, !task.pinned)}
            onToggleTimer={() => actions.runTimerAction(toggleTimer)}
            onClaim={() => actions.claimTask(id)}
            onAssign={isManager ? () => actions.openAssignSheet(id) : undefined}
            {...cardProps}
        />
    );
};

export default memo(TaskListCard);
