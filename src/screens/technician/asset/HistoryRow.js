import { ListRow } from '../../../components/common';
import { formatDayMonthYear } from '../../../utils/dateFormat';
import { formatMinutes } from '../../../utils/durationFormat';
import { joinDetails } from '../../../utils/labelFormat';

const HistoryRow = ({ historyItem, isFirst, isLast }) => {
    const { summary, date, technicianName, laborMinutes, parts } = historyItem;
    const serviceText = joinDetails([formatDayMonthYear(date), technicianName]);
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
