import { ListRow } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectCanEditEntry } from '../../../store/selectors/entries';
import { formatQuantity } from '../../../utils/numberFormat';
import { useEntryByline } from '../entries/useEntryByline';

/** A meter reading that was recorded on the task. */
const ReadingRow = ({ entry, onEdit }) => {
    const byline = useEntryByline(entry);
    const canEdit = useSelector(selectCanEditEntry, entry);
    const valueText = formatQuantity(entry.value, entry.unit);
    const editProps = {
        onPress: onEdit,
        'aria-label': `Edit your reading: ${entry.name}, ${valueText}`,
    };
    return (
        <ListRow
            title={entry.name}
            subtitle={byline}
            value={valueText}
            {...(canEdit && editProps)}
        />
    );
};

export default ReadingRow;
