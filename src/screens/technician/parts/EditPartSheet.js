import { ActionButton, FooterActions } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { formatQuantity } from '../../../utils/numberFormat';
import DeleteEntryButton from '../entries/DeleteEntryButton';
import QuantitySheet from './QuantitySheet';

/** Changes the quantity of the part entry `entry`, or deletes it. */
const EditPartSheet = ({ entry, onClose }) => {
    const { entryService } = useServices();
    const draftId = `part-${entry.id}`;

    async function updateQuantity(quantity) {
        await entryService.updateEntry({ entryId: entry.id, fields: { quantity }, draftId });
        onClose();
    }

    const renderFooter = (saveQuantity) => (
        <FooterActions>
            <DeleteEntryButton
                entryId={entry.id}
                draftId={draftId}
                title={`Delete ${formatQuantity(entry.quantity, entry.unit)} of ${entry.partNumber}?`}
                message="This quantity will be removed from the task."
                confirmLabel="Delete part"
                onDeleted={onClose}
            />
            <ActionButton label="Save quantity" onPress={() => saveQuantity()} />
        </FooterActions>
    );
    return (
        <QuantitySheet
            usage={entry}
            draftId={draftId}
            renderFooter={renderFooter}
            onSave={updateQuantity}
            onClose={onClose}
        />
    );
};

export default EditPartSheet;
