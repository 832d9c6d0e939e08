// The task's timer and everyone's time entries.
import { useState } from 'react';

import { ListRow, ListSection } from '../../../components/common';
import { isTimerRunning } from '../../../domain/timer';
import { useSelector } from '../../../hooks/useSelector';
import { selectTimeEntries } from '../../../store/selectors/entries';
import { selectToday } from '../../../store/selectors/session';
import { selectCanWorkOnTask } from '../../../store/selectors/tasks';
import { formatTimestamp } from '../../../utils/dateFormat';
import { formatMinutes } from '../../../utils/durationFormat';
import TimeEntryRow from './TimeEntryRow';
import TimeEntrySheet from './TimeEntrySheet';
import { useTaskTime } from './useTaskTime';

function describeTimer(timer, today) {
    return isTimerRunning(timer)
        ? `Since ${formatTimestamp(timer.startedAt, today)}`
        : `Paused since ${formatTimestamp(timer.pausedAt, today)}`;
}

const TimeSection = ({ taskId, onAddTime }) => {
    const today = useSelector(selectToday);
    const entries = useSelector(selectTimeEntries, taskId);
    const canWork = useSelector(selectCanWorkOnTask, taskId);
    const { timer, timerMinutes, totalMinutes } = useTaskTime(taskId);
    const [editedEntry, setEditedEntry] = useState(null);
    const hasTime = timer !== null || entries.length > 0;

    if (!hasTime && !canWork) {
        return null;
    }
    return (
        <>
            <ListSection
                title={hasTime ? `Time · ${formatMinutes(totalMinutes)}` : 'Time'}
                actionLabel="Add"
                actionAriaLabel="Add more time"
                onAction={canWork && hasTime ? onAddTime : undefined}
            >
                {timer ? (
                    <ListRow
                        icon="timer-outline"
                        iconTone="accent"
                        title={describeTimer(timer, today)}
                        value={formatMinutes(timerMinutes)}
                    />
                ) : null}
                {entries.map((entry) => (
                    <TimeEntryRow key={entry.id} entry={entry} onEdit={setEditedEntry} />
                ))}
                {hasTime ? null : (
                    <ListRow
                        icon="clock-plus-outline"
                        tone="accent"
                        title="Enter time by hand"
                        hasChevron={false}
                        onPress={onAddTime}
                    />
                )}
            </ListSection>
            {editedEntry ? (
                <TimeEntrySheet
                    taskId={taskId}
                    entry={editedEntry}
                    onClose={() => setEditedEntry(null)}
                />
            ) : null}
        </>
    );
};

export default TimeSection;
