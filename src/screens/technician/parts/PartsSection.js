// The parts that everyone has used on a task, one row for each part.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListRow, ListSection } from '../../../components/common';
import { RouteName } from '../../../config/routeNames';
import { useSelector } from '../../../hooks/useSelector';
import { selectPartTotals } from '../../../store/selectors/partUsage';
import { selectCanWorkOnTask } from '../../../store/selectors/tasks';
import { formatNumber } from '../../../utils/numberFormat';
import EditPartSheet from './EditPartSheet';
import PartEntriesSheet from './PartEntriesSheet';
import PartTotalRow from './PartTotalRow';

const PartsSection = ({ taskId }) => {
    const navigation = useNavigation();
    const totals = useSelector(selectPartTotals, taskId);
    const canWork = useSelector(selectCanWorkOnTask, taskId);
    const [listedPartId, setListedPartId] = useState(null);
    const [editedEntry, setEditedEntry] = useState(null);
    const listedTotal = totals.find((total) => total.partId === listedPartId);
    const hasParts = totals.length > 0;

    const openAddPart = () => navigation.navigate(RouteName.ADD_PART, { taskId });
    const editEntry = (entry) => {
        setListedPartId(null);
        setEditedEntry(entry);
    };

    if (!hasParts && !canWork) {
        return null;
    }
    return (
        <>
            <ListSection
                title={hasParts ? `Parts · ${formatNumber(totals.length)}` : 'Parts'}
                actionLabel="Add"
                actionAriaLabel="Add another part"
                onAction={canWork && hasParts ? openAddPart : undefined}
            >
                {totals.map((total) => (
                    <PartTotalRow
                        key={total.partId}
                        total={total}
                        onEdit={editEntry}
                        onListEntries={setListedPartId}
                    />
                ))}
                {hasParts ? null : (
                    <ListRow
                        icon="barcode-scan"
                        tone="accent"
                        title="Scan or search for a part"
                        hasChevron={false}
                        onPress={openAddPart}
                    />
                )}
            </ListSection>
            {listedTotal ? (
                <PartEntriesSheet
                    total={listedTotal}
                    onEdit={editEntry}
                    onClose={() => setListedPartId(null)}
                />
            ) : null}
            {editedEntry ? (
                <EditPartSheet entry={editedEntry} onClose={() => setEditedEntry(null)} />
            ) : null}
        </>
    );
};

export default PartsSection;
