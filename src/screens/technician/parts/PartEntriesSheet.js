import { BottomSheet, ListRow, ListSection } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectCanEditEntry } from '../../../store/selectors/entries';
import { selectToday } from '../../../store/selectors/session';
import { selectColleagueName } from '../../../store/selectors/taskDetail';
import { formatTimestamp } from '../../../utils/dateFormat';
import { formatQuantity } from '../../../utils/numberFormat';
import { joinDetails } from './partText';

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

/** The entries that make up `total`, an element of `selectPartTotals`. */
const PartEntriesSheet = ({ total, onEdit, onClose }) => (
    <BottomSheet
        title={total.partNumber}
        subtitle={`${formatQuantity(total.quantity, total.unit)} in total on this task`}
        onClose={onClose}
    >
        <ListSection>
            {total.entries.map((entry) => (
                <PartEntryRow key={entry.id} entry={entry} onEdit={onEdit} />
            ))}
        </ListSection>
    </BottomSheet>
);

export default PartEntriesSheet;
