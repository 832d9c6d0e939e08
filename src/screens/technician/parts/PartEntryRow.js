import { ListRow } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectCanEditEntry } from '../../../store/selectors/entries';
import { selectToday } from '../../../store/selectors/session';
import { formatTimestamp } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/labelFormat';
import { formatQuantity } from '../../../utils/numberFormat';

const PartEntryRow = ({ entry, onEdit }) => {
    const today = useSelector(selectToday);
    const canEdit = useSelector(selectCanEditEntry, entry);
    const colleagueName = useSelector(selectColleagueName, entry.authorId);
    return (
        <ListRow
            title={`By ${colleagueName ?? 'you'}`}
            subtitle={joinDetails([
                formatTimestamp(entry.createdAt, today),
                entry.scanned && 'scanned',
                entry.isSubmitted && 'uploaded',
            ])}
            value={formatQuantity(entry.quantity, entry.unit)}
            onPress={canEdit ? () => onEdit(entry) : undefined}
        />
    );
};

export default PartEntryRow;
