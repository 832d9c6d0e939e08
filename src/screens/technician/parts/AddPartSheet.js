import { EntryType } from '@shiftwrench/functions/shared/constants';

import { ActionButton, displayToast, FooterActions } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { formatQuantity } from '../../../utils/numberFormat';
import QuantitySheet from './QuantitySheet';

/** After the save it calls `onAdded`, or `onScanNext`, which also enables "Add and scan next". */
const AddPartSheet = ({ taskId, part, isScanned = false, onAdded, onScanNext, onClose }) => {
    const { entryService } = useServices();
    const draftId = `part-${taskId}-${part.id}`;
    const partFields = { partId: part.id, partNumber: part.partNumber, unit: part.unit };

    async function addPart(quantity, onSaved) {
        const fields = { ...partFields, quantity, scanned: isScanned };
        await entryService.addEntry({ type: EntryType.PART_USAGE, taskId, fields, draftId });
        displayToast({
            message: `Added ${formatQuantity(quantity, part.unit)} of ${part.partNumber}`,
        });
        onSaved();
    }

    const renderFooter = (saveQuantity) => (
        <FooterActions>
            {onScanNext ? (
                <ActionButton
                    label="Add and scan next"
                    variant="secondary"
                    onPress={() => saveQuantity(onScanNext)}
                />
            ) : null}
            <ActionButton label="Add part" onPress={() => saveQuantity(onAdded)} />
        </FooterActions>
    );
    return (
        <QuantitySheet
            usage={{ ...partFields, taskId, quantity: 1 }}
            draftId={draftId}
            renderFooter={renderFooter}
            onSave={addPart}
            onClose={onClose}
        />
    );
};

export default AddPartSheet;
