import { useState } from 'react';

import { ActionButton, ConfirmDialog, FooterActions } from '../../../components/common';
import { useServices } from '../../../context/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { formatQuantity } from '../../../utils/numberFormat';
import QuantitySheet from './QuantitySheet';

/** Changes the quantity of the part entry `entry`, or deletes it. */
const EditPartSheet = ({ entry, onClose }) => {
    const { entryService } = useServices();
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    const draftId = `part-${entry.id}`;

    async function updateQuantity(quantity) {
        await entryService.updateEntry({ entryId: entry.id, fields: { quantity }, draftId });
        onClose();
    }
    const { runAction: deleteEntry } = useAsyncAction(async () => {
        await entryService.deleteEntry({ entryId: entry.id, draftId });
        onClose();
    });

    const renderFooter = (saveQuantity) => (
        <FooterActions>
            <ActionButton
                label="Delete"
                variant="danger"
                onPress={() => setIsConfirmingDeletion(true)}
            />
            <ActionButton label="Save quantity" onPress={() => saveQuantity()} />
        </FooterActions>
    );
    return (
        <>
            <QuantitySheet
                usage={entry}
                draftId={draftId}
                renderFooter={renderFooter}
                onSave={updateQuantity}
                onClose={onClose}
            />
            <ConfirmDialog
                isVisible={isConfirmingDeletion}
                title={`Delete ${formatQuantity(entry.quantity, entry.unit)} of ${entry.partNumber}?`}
                message="This quantity is removed from the task."
                confirmLabel="Delete part"
                isDestructive
                onConfirm={deleteEntry}
                onCancel={() => setIsConfirmingDeletion(false)}
            />
        </>
    );
};

export default EditPartSheet;
