import { ListRow } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { formatDayMonthYear } from '../../../utils/dateFormat';
import { formatMinutes } from '../../../utils/durationFormat';
import { joinDetails } from '../../../utils/labelFormat';
import { selectIsUnfinishedWork } from './historySelectors';

const HistoryRow = ({ historyItem, isFirst, isLast }) => {
    const { summary, date, technicianName, laborMinutes, parts } = historyItem;
    const isUnfinished = useSelector(selectIsUnfinishedWork, historyItem);
    const serviceText = joinDetails([
        formatDayMonthYear(date),
        technicianName,
        isUnfinished && 'not finished',
    ]);
    const partsText = parts.length > 0 ? `Parts: ${parts.join(', ')}` : 'No parts';
    return (
        <ListRow
            title={summary || 'Service'}
            subtitle={`${serviceText}\n${partsText}`}
            value={formatMinutes(laborMinutes)}
            isFirst={isFirst}
            isLast={isLast}
        />
    );
};

export default HistoryRow;
