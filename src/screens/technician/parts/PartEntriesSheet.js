import { BottomSheet, ListSection } from '../../../components/common';
import { formatQuantity } from '../../../utils/numberFormat';
import PartEntryRow from './PartEntryRow';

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
