import { compact, groupBy } from 'es-toolkit';

import { ListRow } from '../../../components/common';
import { useSelector } from '../../../hooks/useSelector';
import { selectColleagueName } from '../../../store/selectors/displayNames';
import { selectCanEditEntry } from '../../../store/selectors/entries';
import { sumEntryQuantities } from '../../../store/selectors/partUsage';
import { joinDetails } from '../../../utils/labelFormat';
import { formatQuantity } from '../../../utils/numberFormat';

/** "1 ea by Alex Novak" for each colleague who has an entry in the total. */
function selectColleagueUsageText(state, { entries, unit }) {
    const colleagueEntries = entries.filter((entry) => entry.authorId !== state.profile.id);
    const entriesByAuthorId = groupBy(colleagueEntries, (entry) => entry.authorId);
    return joinDetails(
        Object.entries(entriesByAuthorId).map(([authorId, authorEntries]) => {
            const quantityText = formatQuantity(sumEntryQuantities(authorEntries), unit);
            return `${quantityText} by ${selectColleagueName(state, authorId)}`;
        })
    );
}

/** A press edits the total's only entry, or lists its entries when it has several. */
const PartTotalRow = ({ total, onEdit, onListEntries }) => {
    const { partId, partNumber, quantity, unit, entries } = total;
    const description = useSelector((state) => state.parts.get(partId)?.description);
    const colleagueUsageText = useSelector(selectColleagueUsageText, total);
    const canEdit = useSelector(selectCanEditEntry, entries[0]);
    const isScanned = entries.every((entry) => entry.scanned);
    const partText = joinDetails([description, isScanned && 'scanned']);
    const editEntry = canEdit ? () => onEdit(entries[0]) : undefined;
    return (
        <ListRow
            title={partNumber}
            subtitle={compact([partText, colleagueUsageText]).join('\n')}
            value={formatQuantity(quantity, unit)}
            onPress={entries.length > 1 ? () => onListEntries(partId) : editEntry}
        />
    );
};

export default PartTotalRow;
