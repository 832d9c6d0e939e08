import { ListRow } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectCanEditEntry } from '../../../store/selectors/entries';
import { selectToday } from '../../../store/selectors/session';
import { formatTimeRange, formatWeekdayDate } from '../../../utils/dateFormat';
import { formatMinutes } from '../../../utils/durationFormat';
import { joinDetails } from '../../../utils/labelFormat';

const TimeEntryRow = ({ entry, onEdit }) => {
    const today = useSelector(selectToday);
    const canEdit = useSelector(selectCanEditEntry, entry);
    const colleagueName = useSelector(selectColleagueName, entry.authorId);
    const isTimed = entry.start !== null && entry.end !== null;
    const dateText = entry.workDate === today ? null : formatWeekdayDate(entry.workDate, today);
    const details = [colleagueName && `By ${colleagueName}`, isTimed && dateText];
    return (
        <ListRow
            icon={isTimed ? 'timer-outline' : 'pencil-outline'}
            title={
                isTimed
                    ? formatTimeRange(entry.start, entry.end)
                    : `Entered for ${dateText ?? 'today'}`
            }
            subtitle={joinDetails(details)}
            value={formatMinutes(entry.minutes)}
            onPress={canEdit ? () => onEdit(entry) : undefined}
        />
    );
};

export default TimeEntryRow;
